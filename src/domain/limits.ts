/** Inclusive bounds. */
export interface Range {
  min: number;
  max: number;
}

/** Absolute bounds: a typed value outside its range blocks the calculation. */
export const RANGES = {
  weightKg: { min: 0.3, max: 10 },
  targetGir: { min: 0.5, max: 25 },
  concentrationPct: { min: 0, max: 50 },
  intervalH: { min: 1, max: 24 },
  kcalPer100: { min: 20, max: 200 },
  carbPer100: { min: 0, max: 30 },
  proteinPer100: { min: 0, max: 10 },
  fatPer100: { min: 0, max: 15 },
  lipidPct: { min: 10, max: 30 },
  aminoGPer100: { min: 1, max: 20 },
  pnAminoGPer100: { min: 0.5, max: 10 },
} satisfies Record<string, Range>;

export type Quantity = keyof typeof RANGES;

/** Applies to the typed number, whatever its unit. */
export const MAX_TYPED_VOLUME = 5000;
export const MAX_VOLUME_ML_KG_DAY = 500;

export const MAX_NUMBER_LENGTH = 12;
export const MAX_LABEL_LENGTH = 40;
export const MAX_OTHER_FLUID_COUNT = 20;
export const MAX_SOURCE_COUNT = 30;

// Advisory bounds: a result beyond one is shown, with a warning.
export const HIGH_GIR_MG_KG_MIN = 12;
export const HIGH_FLUIDS_ML_KG_DAY = 200;
export const LOW_FLUIDS_ML_KG_DAY = 20;
export const HIGH_IV_LIPID_G_KG_DAY = 4;
export const HYPOTONIC_BELOW_PCT = 5;

/** The peripheral option is offered up to this total IV volume. */
export const MAX_PERIPHERAL_OPTION_ML_KG_DAY = 150;

/** From this bag volume, rounding to 0.1 mL changes the concentration by at most 0.05%. */
export const ACCURATE_MIX_VOLUME_ML = 50;

export const WEIGHT_CONFIRMATION_INTERVAL_H = 4;
