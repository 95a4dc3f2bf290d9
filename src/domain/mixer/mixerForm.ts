import { parseDecimal } from '../parseDecimal';
import { parseQuantity } from '../parseField';
import {
  findNearestPair,
  listAdditiveOptions,
  restrictPairToStock,
  WATER_PCT,
  type StockPair,
} from './stock';

export const MIXER_MODES = ['make', 'adjust'] as const;
export type MixerMode = (typeof MIXER_MODES)[number];

/** The Mixer screen's entries as typed. */
export interface MixerForm {
  mode: MixerMode;
  targetPct: string;
  targetVolumeMl: string;
  /** Null while the pickers follow the target. */
  pickedPair: StockPair | null;
  currentPct: string;
  currentVolumeMl: string;
  /** Null while the picker follows the strongest stock bag. */
  pickedAdditivePct: number | null;
}

export const EMPTY_MIXER_FORM: MixerForm = {
  mode: 'make',
  targetPct: '',
  targetVolumeMl: '',
  pickedPair: null,
  currentPct: '',
  currentVolumeMl: '',
  pickedAdditivePct: null,
};

interface AdditiveSelection {
  options: number[];
  additivePct: number;
}

export function hasPicks(form: MixerForm): boolean {
  return form.pickedPair !== null || form.pickedAdditivePct !== null;
}

/** Returns the pair that the pickers show and the recipe uses. */
export function selectStockPair(form: MixerForm, stockBags: readonly number[]): StockPair {
  if (form.pickedPair) return restrictPairToStock(stockBags, form.pickedPair);
  return findNearestPair(stockBags, parseDecimal(form.targetPct).value);
}

/** Returns the additive picker's options, and the one that it shows and the recipe uses. */
export function selectAdditive(form: MixerForm, stockBags: readonly number[]): AdditiveSelection {
  const currentPct = parseQuantity(form.currentPct, 'concentrationPct');
  const options = listAdditiveOptions(stockBags, currentPct.value);
  const additivePct = options.find((pct) => pct === form.pickedAdditivePct) ?? Math.max(...options);
  return { options, additivePct };
}

/** Discards picks that are not in `stockBags`, so that restocking a bag does not reselect it. */
export function restrictPicksToStock(form: MixerForm, stockBags: readonly number[]): MixerForm {
  return {
    ...form,
    pickedPair: form.pickedPair && restrictPairToStock(stockBags, form.pickedPair),
    pickedAdditivePct:
      [WATER_PCT, ...stockBags].find((pct) => pct === form.pickedAdditivePct) ?? null,
  };
}
