import type { Fraction } from 'fraction.js';

import type { FieldErrors, ParseResult, RowErrors } from './fieldError';
import {
  MAX_TYPED_VOLUME,
  MAX_VOLUME_ML_KG_DAY,
  RANGES,
  type Quantity,
  type Range,
} from './limits';
import { createFailure, createSuccess, type Outcome } from './outcome';
import { convertToDecimalText, hasAmbiguousComma, parseDecimal } from './parseDecimal';
import {
  convertToMlKgDay,
  type ContinuousVolume,
  type VolumeEntry,
  type VolumeUnit,
} from './volume';

const GRAMS_PER_KG = 1000;

function isInRange(value: Fraction, { min, max }: Range): boolean {
  return value.gte(min) && value.lte(max);
}

/** Parses `text` and checks it against the absolute range of `quantity`. */
export function parseQuantity(text: string, quantity: Quantity): ParseResult<Fraction> {
  const parsed = parseDecimal(text);
  if (!parsed.ok || isInRange(parsed.value, RANGES[quantity])) return parsed;
  return createFailure({ code: 'outOfRange', quantity });
}

/** Parses a typed setting to the canonical text that UnitSettings holds: ",5" gives "0.5". */
export function parseSetting(text: string, quantity: Quantity): ParseResult<string> {
  const parsed = parseQuantity(text, quantity);
  return parsed.ok ? createSuccess(convertToDecimalText(parsed.value)) : parsed;
}

/** Parses a weight in kg. A value that is valid only as grams is reported, never converted. */
export function parseWeight(text: string): ParseResult<Fraction> {
  const parsed = parseDecimal(text);
  if (!parsed.ok) return parsed;

  const convertedKg = parsed.value.div(GRAMS_PER_KG);
  if (isInRange(convertedKg, RANGES.weightKg)) {
    return createFailure({ code: 'weightInGrams', weightG: parsed.value, weightKg: convertedKg });
  }
  return parseQuantity(text, 'weightKg');
}

/** Parses the number in a volume field, whatever its unit. */
export function parseVolumeAmount(text: string): ParseResult<Fraction> {
  const parsed = parseDecimal(text);
  if (!parsed.ok) return parsed;

  const amount = parsed.value;
  if (hasAmbiguousComma(text)) {
    return createFailure({
      code: 'ambiguousComma',
      asThousands: amount.mul(1000),
      asDecimal: amount,
    });
  }
  if (amount.equals(0) || amount.gt(MAX_TYPED_VOLUME)) {
    return createFailure({ code: 'volumeOutOfRange' });
  }
  return parsed;
}

/** Checks `volume` against the per-kg limit, which applies only once `weightKg` is valid. */
export function validateVolumePerKg<Volume extends VolumeEntry>(
  volume: Volume,
  weightKg: Fraction | undefined,
): ParseResult<Volume> {
  const volumeMlKgDay = weightKg && convertToMlKgDay(volume, weightKg);
  if (volumeMlKgDay?.gt(MAX_VOLUME_ML_KG_DAY)) {
    return createFailure({ code: 'volumePerKgTooHigh', volume, volumeMlKgDay });
  }
  return createSuccess(volume);
}

export function parseVolume(
  text: string,
  unit: VolumeUnit,
  weightKg: Fraction | undefined,
): ParseResult<ContinuousVolume> {
  const amount = parseVolumeAmount(text);
  return amount.ok ? validateVolumePerKg({ amount: amount.value, unit }, weightKg) : amount;
}

/** Parses every row, or reports the first that fails: an incomplete row never counts as zero. */
export function parseRows<Row, Value>(
  rows: readonly Row[],
  parseRow: (row: Row) => Outcome<Value, FieldErrors>,
): Outcome<Value[], RowErrors> {
  const values: Value[] = [];
  for (const [rowIndex, row] of rows.entries()) {
    const parsed = parseRow(row);
    if (!parsed.ok) return createFailure({ rowIndex, fields: parsed.error });
    values.push(parsed.value);
  }
  return createSuccess(values);
}
