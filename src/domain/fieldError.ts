import type { Fraction } from 'fraction.js';

import type { Quantity } from './limits';
import type { Outcome } from './outcome';
import type { VolumeEntry, VolumeUnit } from './volume';

export type InvalidNumberCause = 'tooLong' | 'sign' | 'nonDigit' | 'space' | 'separators';

/** Why the text of one field gives no result, with the values that its message names. */
export type FieldError =
  | { code: 'missingField' }
  | { code: 'loneSeparator' }
  | { code: 'invalidNumber'; cause: InvalidNumberCause }
  | { code: 'ambiguousComma'; asThousands: Fraction; asDecimal: Fraction }
  | { code: 'outOfRange'; quantity: Quantity }
  | { code: 'weightInGrams'; weightG: Fraction; weightKg: Fraction }
  | { code: 'volumeOutOfRange' }
  | { code: 'volumePerKgTooHigh'; volume: VolumeEntry; volumeMlKgDay: Fraction }
  | { code: 'otherFluidsMeetTarget'; girMgKgMin: Fraction }
  | { code: 'otherFluidsUseAllVolume'; amount: Fraction; unit: VolumeUnit }
  | { code: 'concentrationAbove50'; minAmount: Fraction; unit: VolumeUnit }
  | { code: 'volumeTooPrecise' }
  | { code: 'volumeBelowResolution' }
  | { code: 'targetIsZero' }
  | { code: 'targetOutsideBags'; lowBagPct: number; highBagPct: number; hasStrongerBag: boolean }
  | { code: 'targetNeedsWater' }
  | { code: 'targetNeedsStrongerAdditive'; hasStrongerBag: boolean };

export type ParseResult<Value> = Outcome<Value, FieldError>;

/** Every number field, in the order in which a prompt names them. */
export const FIELD_NAMES = [
  'weight',
  'currentPct',
  'targetPct',
  'volume',
  'targetGir',
  'runningPct',
  'rateMlH',
  'intervalH',
  'glucosePct',
  'aminoGPer100',
  'kcalPer100',
  'carbPer100',
  'proteinPer100',
  'fatPer100',
] as const;
export type FieldName = (typeof FIELD_NAMES)[number];

export type FieldErrors = Partial<Record<FieldName, FieldError>>;

export interface RowErrors {
  rowIndex: number;
  fields: FieldErrors;
}

/** The errors of a form's own fields, and of the first of its rows that has any. */
export interface FormErrors {
  fields: FieldErrors;
  row?: RowErrors;
}
