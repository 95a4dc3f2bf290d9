export const PERIPHERAL_LIMITS_PCT = [10, 12.5, 15] as const;
export type PeripheralLimitPct = (typeof PERIPHERAL_LIMITS_PCT)[number];

export const STOCK_BAGS_PCT = [5, 10, 20, 50] as const;
export type StockBagPct = (typeof STOCK_BAGS_PCT)[number];

export const GLUCOSE_LABELLINGS = ['monohydrate', 'anhydrous'] as const;
export type GlucoseLabelling = (typeof GLUCOSE_LABELLINGS)[number];

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

/** The feeds whose composition is a setting. */
export const PRESET_FEED_TYPES = ['breastMilk', 'standard', 'preterm'] as const;
export type PresetFeedType = (typeof PRESET_FEED_TYPES)[number];

/** A feed's composition per 100 mL, as decimal text. */
export interface FeedValues {
  kcalPer100: string;
  carbPer100: string;
  proteinPer100: string;
  fatPer100: string;
}

/** Typed settings are validated, canonical decimal text, which converts to an exact rational. */
export interface UnitSettings {
  peripheralLimitPct: PeripheralLimitPct;
  /** Ascending and never empty. */
  stockBags: readonly StockBagPct[];
  glucoseLabelling: GlucoseLabelling;
  aminoGPer100: string;
  lipidPct: string;
  feeds: Record<PresetFeedType, FeedValues>;
  theme: ThemePreference;
}

export const DEFAULT_SETTINGS: UnitSettings = {
  peripheralLimitPct: 12.5,
  stockBags: STOCK_BAGS_PCT,
  glucoseLabelling: 'monohydrate',
  aminoGPer100: '10',
  lipidPct: '20',
  feeds: {
    breastMilk: { kcalPer100: '67', carbPer100: '7.3', proteinPer100: '1.3', fatPer100: '3.5' },
    standard: { kcalPer100: '66', carbPer100: '7.2', proteinPer100: '1.3', fatPer100: '3.6' },
    preterm: { kcalPer100: '80', carbPer100: '8.4', proteinPer100: '2.9', fatPer100: '3.9' },
  },
  theme: 'system',
};

/** Adds or removes `bagPct`. The last remaining bag is never removed. */
export function toggleStockBag(
  stockBags: readonly StockBagPct[],
  bagPct: StockBagPct,
): readonly StockBagPct[] {
  const toggledBags = STOCK_BAGS_PCT.filter((pct) =>
    pct === bagPct ? !stockBags.includes(pct) : stockBags.includes(pct),
  );
  return toggledBags.length > 0 ? toggledBags : stockBags;
}
