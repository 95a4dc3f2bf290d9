import { RANGES, type Quantity } from '@/domain/limits';
import type { Unit } from '@/domain/precision';

import { formatExact, formatExactQuantity } from './figures';

export const QUANTITY_LABELS = {
  weightKg: { name: 'Weight', unit: 'kg' },
  targetGir: { name: 'Target GIR', unit: 'mg/kg/min' },
  concentrationPct: { name: 'Concentration', unit: '%' },
  intervalH: { name: 'Feed interval', unit: 'h' },
  kcalPer100: { name: 'Energy', unit: 'kcal/100 mL' },
  carbPer100: { name: 'Carbohydrate', unit: 'g/100 mL' },
  proteinPer100: { name: 'Protein', unit: 'g/100 mL' },
  fatPer100: { name: 'Fat', unit: 'g/100 mL' },
  lipidPct: { name: 'Lipid emulsion', unit: '%' },
  aminoGPer100: { name: 'Amino acids', unit: 'g/100 mL' },
  pnAminoGPer100: { name: 'Amino acids', unit: 'g/100 mL' },
} as const satisfies Record<Quantity, { name: string; unit: Unit }>;

/** Formats the absolute range of `quantity`: "0.3 to 10 kg". */
export function formatRange(quantity: Quantity): string {
  const { min, max } = RANGES[quantity];
  return `${formatExact(min)} to ${formatExactQuantity(max, QUANTITY_LABELS[quantity].unit)}`;
}
