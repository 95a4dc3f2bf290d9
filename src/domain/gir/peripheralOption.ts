import type { Fraction } from 'fraction.js';

import { calculateVolumeMlKgDay } from '../glucose';
import { MAX_PERIPHERAL_OPTION_ML_KG_DAY } from '../limits';
import type { PeripheralLimitPct } from '../settings';
import { convertFromMlKgDay } from '../volume';
import type { GirResult } from './girResult';

/** The main bag at the peripheral limit, run fast enough to give the same GIR. */
export interface PeripheralOption {
  concentrationPct: PeripheralLimitPct;
  volumeMlKgDay: Fraction;
  rateMlH: Fraction;
  totalFluidsMlKgDay: Fraction;
}

/** Returns null unless the main bag alone needs a central line and the volume is within bounds. */
export function findPeripheralOption(
  result: GirResult,
  limitPct: PeripheralLimitPct,
): PeripheralOption | null {
  const { input, otherFluidsTotal } = result;
  if (!result.isMainBagCentral || result.centralOtherFluids.length > 0) return null;

  const mainBagGir = result.girMgKgMin.sub(otherFluidsTotal.girMgKgMin);
  const volumeMlKgDay = calculateVolumeMlKgDay(mainBagGir, limitPct);
  const totalFluidsMlKgDay = volumeMlKgDay.add(otherFluidsTotal.volumeMlKgDay);
  if (totalFluidsMlKgDay.gt(MAX_PERIPHERAL_OPTION_ML_KG_DAY)) return null;

  return {
    concentrationPct: limitPct,
    volumeMlKgDay,
    rateMlH: convertFromMlKgDay(volumeMlKgDay, 'mL/h', input.weightKg),
    totalFluidsMlKgDay,
  };
}
