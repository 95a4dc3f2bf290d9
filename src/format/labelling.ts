import { GLUCOSE_FACTORS } from '@/domain/glucose';
import type { GlucoseLabelling } from '@/domain/settings';

import { formatExactQuantity } from './figures';

export const LABELLING_NAMES: Record<GlucoseLabelling, string> = {
  monohydrate: 'Monohydrate',
  anhydrous: 'Anhydrous',
};

/** States the factors that `labelling` selects: "3.4 kcal/g and 50.5 mOsm/L per 1%". */
export function describeGlucoseFactors(labelling: GlucoseLabelling): string {
  const { kcalPerG, osmolarityPerPct } = GLUCOSE_FACTORS[labelling];
  return `${formatExactQuantity(kcalPerG, 'kcal/g')} and ${formatExactQuantity(osmolarityPerPct, 'mOsm/L')} per 1%`;
}
