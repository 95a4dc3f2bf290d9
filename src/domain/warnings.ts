import type { Fraction } from 'fraction.js';

import { isHighGir } from './glucose';
import {
  HIGH_FLUIDS_ML_KG_DAY,
  HIGH_IV_LIPID_G_KG_DAY,
  HYPOTONIC_BELOW_PCT,
  LOW_FLUIDS_ML_KG_DAY,
} from './limits';
import { roundToTenth } from './precision';

/** `highGir` tests the exact value. The others are cautions, which test the displayed figure. */
export type Warning =
  | { code: 'highGir'; roundsToThreshold: boolean }
  | { code: 'highGirWithFeeds' }
  | { code: 'highFluids' }
  | { code: 'lowFluids' }
  | { code: 'highLipid' }
  | { code: 'hypotonic' }
  | { code: 'roundingMismatch'; actualPct: Fraction; targetPct: Fraction; volumeMl: Fraction };

export function checkHighGir(girMgKgMin: Fraction): Warning[] {
  if (!isHighGir(girMgKgMin)) return [];
  return [{ code: 'highGir', roundsToThreshold: !isHighGir(roundToTenth(girMgKgMin)) }];
}

export function checkHighGirWithFeeds(girMgKgMin: Fraction): Warning[] {
  return isHighGir(roundToTenth(girMgKgMin)) ? [{ code: 'highGirWithFeeds' }] : [];
}

export function checkHighFluids(fluidsMlKgDay: Fraction): Warning[] {
  return roundToTenth(fluidsMlKgDay).gt(HIGH_FLUIDS_ML_KG_DAY) ? [{ code: 'highFluids' }] : [];
}

export function checkLowFluids(fluidsMlKgDay: Fraction): Warning[] {
  return roundToTenth(fluidsMlKgDay).lt(LOW_FLUIDS_ML_KG_DAY) ? [{ code: 'lowFluids' }] : [];
}

export function checkHighLipid(ivLipidGKgDay: Fraction): Warning[] {
  return roundToTenth(ivLipidGKgDay).gt(HIGH_IV_LIPID_G_KG_DAY) ? [{ code: 'highLipid' }] : [];
}

export function checkHypotonic(concentrationPct: Fraction): Warning[] {
  return roundToTenth(concentrationPct).lt(HYPOTONIC_BELOW_PCT) ? [{ code: 'hypotonic' }] : [];
}
