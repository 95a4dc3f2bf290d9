import type { FieldError, InvalidNumberCause } from '@/domain/fieldError';
import { MAX_NUMBER_LENGTH, MAX_TYPED_VOLUME, RANGES } from '@/domain/limits';

import {
  formatExact,
  formatExactQuantity,
  formatPct,
  formatQuantity,
  formatVolumeEntry,
} from './figures';
import { formatRange, QUANTITY_LABELS } from './ranges';

interface FieldMessage {
  text: string;
  isImmediate: boolean;
}

const INVALID_NUMBER_MESSAGES: Record<InvalidNumberCause, string> = {
  nonDigit: 'Enter a number, without letters or symbols',
  sign: 'Enter a number, without a plus or minus sign',
  space: 'Enter a number, without spaces in it',
  separators: 'Enter a number with one point or comma at most',
  tooLong: `Enter a number of ${MAX_NUMBER_LENGTH} characters at most`,
};

function appendSettingsHint(message: string, hasStrongerBag: boolean): string {
  return hasStrongerBag ? message : `${message}. No bag above the target is ticked in Settings`;
}

function formatErrorText(error: FieldError): string {
  switch (error.code) {
    case 'missingField':
      return 'Enter a number';
    case 'loneSeparator':
      return 'Enter digits with the decimal point';
    case 'invalidNumber':
      return INVALID_NUMBER_MESSAGES[error.cause];
    case 'ambiguousComma':
      return `Enter ${formatExact(error.asThousands)} or ${formatExact(error.asDecimal)}`;
    case 'outOfRange':
      return `${QUANTITY_LABELS[error.quantity].name} must be ${formatRange(error.quantity)}`;
    case 'weightInGrams':
      return `Weight must be ${formatRange('weightKg')}. Did you mean ${formatExactQuantity(error.weightG, 'g')}?`;
    case 'volumeOutOfRange':
      return `Volume must be above 0 and at most ${MAX_TYPED_VOLUME}`;
    case 'volumePerKgTooHigh': {
      const isTypedPerKg = error.volume.unit === 'mL/kg/day';
      const size = isTypedPerKg ? 'too high' : formatQuantity(error.volumeMlKgDay, 'mL/kg/day');
      return `${formatVolumeEntry(error.volume)} is ${size}. Check the number and its unit`;
    }
    case 'otherFluidsMeetTarget':
      return `Other fluids already give ${formatQuantity(error.girMgKgMin, 'mg/kg/min')}, which meets this target`;
    case 'otherFluidsUseAllVolume':
      return `Other fluids take ${formatQuantity(error.amount, error.unit)}, which leaves none for the glucose bag`;
    case 'concentrationAbove50': {
      const minVolume = formatExactQuantity(error.minAmount, error.unit);
      return `This needs glucose above ${formatPct(RANGES.concentrationPct.max)}. The target takes at least ${minVolume}`;
    }
    case 'volumeTooPrecise':
      return 'Enter the volume with one decimal place at most';
    case 'volumeBelowResolution':
      return 'Too small to measure to 0.1 mL. Use a larger volume';
    case 'targetIsZero':
      return 'Target must be above 0%';
    case 'targetOutsideBags':
      return appendSettingsHint(
        `Target must be between ${formatPct(error.lowBagPct)} and ${formatPct(error.highBagPct)} — choose other bags`,
        error.hasStrongerBag,
      );
    case 'targetNeedsWater':
      return 'A weaker target needs sterile water';
    case 'targetNeedsStrongerAdditive':
      return appendSettingsHint(
        'This target needs a stronger stock bag as the additive',
        error.hasStrongerBag,
      );
  }
}

/** Returns the message for `error`. Only text that is not a number is reported without a delay. */
export function describeError(error: FieldError): FieldMessage {
  return { text: formatErrorText(error), isImmediate: error.code === 'invalidNumber' };
}

/** describeError for a calculator field. An empty one has no message: the result card names it. */
export function describeFieldError(error: FieldError | undefined): FieldMessage | undefined {
  return error && error.code !== 'missingField' ? describeError(error) : undefined;
}
