import { Fraction } from 'fraction.js';

import { getDecimalCount, type Unit } from '@/domain/precision';
import type { VolumeEntry } from '@/domain/volume';

/** Stands in for a figure while there is no result. */
export const NO_FIGURE = '—';

/** Keeps a figure on the same line as its unit. */
export const NO_BREAK_SPACE = '\u00A0';

/** Enough for the product of two typed values, so that formatExact never rounds. */
const EXACT_DECIMAL_COUNT = 24;

/** Formats a typed value, a constant or another terminating decimal without rounding it. */
export function formatExact(value: Fraction | number | string): string {
  return new Fraction(value).toFixed(EXACT_DECIMAL_COUNT, { trailingZeros: false });
}

/** Rounds a calculated value half up to the precision of `unit`. Only 0 is shown as "0". */
export function formatFigure(value: Fraction, unit: Unit): string {
  const decimalCount = getDecimalCount(value, unit);
  const figure = value.toFixed(decimalCount, { trailingZeros: false });
  if (figure !== '0' || value.equals(0)) return figure;
  return `less than ${formatExact(new Fraction(1, 10 ** decimalCount))}`;
}

export function appendUnit(figure: string, unit: Unit): string {
  return unit === '%' ? `${figure}%` : `${figure}${NO_BREAK_SPACE}${unit}`;
}

/** Appends "per 100 mL", on the same line as the last word of `text`. */
export function appendPer100Ml(text: string): string {
  return [text, 'per', '100', 'mL'].join(NO_BREAK_SPACE);
}

/** formatFigure, with the unit. */
export function formatQuantity(value: Fraction, unit: Unit): string {
  return appendUnit(formatFigure(value, unit), unit);
}

/** formatExact, with the unit. */
export function formatExactQuantity(value: Fraction | number | string, unit: Unit): string {
  return appendUnit(formatExact(value), unit);
}

/** Formats a typed, stocked or prescribed concentration. */
export function formatPct(value: Fraction | number | string): string {
  return formatExactQuantity(value, '%');
}

/** Formats a bag and its pump rate: "14.4% at 2.5 mL/h". */
export function formatInfusion(concentrationPct: Fraction, rateMlH: Fraction): string {
  return `${formatPct(concentrationPct)} at ${formatQuantity(rateMlH, 'mL/h')}`;
}

/** Echoes a volume as it was typed: "60 mL/kg/day" or "5 mL every 2 h". */
export function formatVolumeEntry(volume: VolumeEntry): string {
  if (volume.unit !== 'mL/feed') return formatExactQuantity(volume.amount, volume.unit);
  return `${formatExactQuantity(volume.amount, 'mL')} every ${formatExactQuantity(volume.intervalH, 'h')}`;
}

/** Marks an estimate. The no-break space keeps "≈" full size, so it is not read as a minus sign. */
export function markApproximate(figure: string): string {
  return `≈${NO_BREAK_SPACE}${figure}`;
}
