import { Fraction } from 'fraction.js';

import type { InvalidNumberCause, ParseResult } from './fieldError';
import { MAX_NUMBER_LENGTH } from './limits';
import { createFailure, createSuccess } from './outcome';

/** Arabic-Indic, Persian and full-width digits. Each zero has a code point divisible by 16. */
const NON_ASCII_DIGITS = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;
/** The Arabic decimal separator and the full-width full stop. */
const NON_ASCII_POINTS = /[\u066B\uFF0E]/g;
const THOUSANDS_COMMA_PATTERN = /^[1-9]\d*,\d{3}$/;

function convertToAscii(text: string): string {
  return text
    .trim()
    .replace(NON_ASCII_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(NON_ASCII_POINTS, '.');
}

function findInvalidCause(decimalText: string): InvalidNumberCause | null {
  if (/^[-+\u2212]/.test(decimalText)) return 'sign';
  if (/[^\d.\s]/.test(decimalText)) return 'nonDigit';
  if (/\s/.test(decimalText)) return 'space';
  if (/\..*\./.test(decimalText)) return 'separators';
  if (decimalText.length > MAX_NUMBER_LENGTH) return 'tooLong';
  return null;
}

/** Parses typed text to an exact non-negative value. A comma is a decimal separator. */
export function parseDecimal(text: string): ParseResult<Fraction> {
  const decimalText = convertToAscii(text).replaceAll(',', '.');
  if (decimalText === '') return createFailure({ code: 'missingField' });
  if (decimalText === '.') return createFailure({ code: 'loneSeparator' });

  // Validate first: Fraction also accepts "1/2", "1e3" and "1.(3)".
  const cause = findInvalidCause(decimalText);
  if (cause) return createFailure({ code: 'invalidNumber', cause });
  return createSuccess(new Fraction(decimalText));
}

/** True for text such as "1,250", whose comma can be a thousands or a decimal separator. */
export function hasAmbiguousComma(text: string): boolean {
  return THOUSANDS_COMMA_PATTERN.test(convertToAscii(text));
}

/** The inverse of parseDecimal. `value` is a terminating decimal; excess decimals are dropped. */
export function convertToDecimalText(value: Fraction): string {
  const integerDigitCount = value.floor().toString().length;
  return value.floor(MAX_NUMBER_LENGTH - integerDigitCount - '.'.length).toString();
}
