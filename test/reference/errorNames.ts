import type { FieldError, FormErrors } from '@/domain/fieldError';
import type { Quantity } from '@/domain/limits';

const RANGE_ERROR_NAMES: Partial<Record<Quantity, string>> = {
  weightKg: 'weightOutOfRange',
  targetGir: 'targetGirOutOfRange',
  concentrationPct: 'concentrationOutOfRange',
  intervalH: 'intervalOutOfRange',
};

function getErrorName(error: FieldError): string {
  if (['targetNeedsWater', 'targetNeedsStrongerAdditive'].includes(error.code))
    return 'additiveCannotReachTarget';
  if (error.code !== 'outOfRange') return error.code;
  return RANGE_ERROR_NAMES[error.quantity] ?? 'labelValueOutOfRange';
}

/** Joins the names that the reference cases give to `errors`. A case has exactly one. */
export function formatErrorNames({ fields, row }: FormErrors): string {
  return [...Object.values(fields), ...Object.values(row?.fields ?? {})]
    .filter((error) => error !== undefined)
    .map(getErrorName)
    .join();
}
