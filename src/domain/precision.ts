import type { Fraction } from 'fraction.js';

export type Unit =
  | '%'
  | 'g'
  | 'g/100 mL'
  | 'g/kg/day'
  | 'h'
  | 'kcal'
  | 'kcal/100 mL'
  | 'kcal/g'
  | 'kcal/kg/day'
  | 'kg'
  | 'mg/h'
  | 'mg/kg/min'
  | 'mL'
  | 'mL/day'
  | 'mL/h'
  | 'mL/kg/day'
  | 'mOsm/L';

export const TWO_DECIMAL_RATE_BELOW_ML_H = 10;

/** Returns the number of decimals with which `value` is displayed and prescribed. */
export function getDecimalCount(value: Fraction, unit: Unit): number {
  if (unit === 'mOsm/L') return 0;
  if (unit === 'mL/h' && value.lt(TWO_DECIMAL_RATE_BELOW_ML_H)) return 2;
  return 1;
}

/** Rounds half up to one decimal, the precision of every unit except mL/h and mOsm/L. */
export function roundToTenth(value: Fraction): Fraction {
  return value.round(1);
}
