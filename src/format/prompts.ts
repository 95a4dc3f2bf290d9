import {
  FIELD_NAMES,
  type FieldErrors,
  type FieldName,
  type FormErrors,
} from '@/domain/fieldError';

import { formatList } from './lists';

const FIELD_NOUNS: Record<FieldName, string> = {
  weight: 'weight',
  currentPct: 'current strength',
  targetPct: 'target strength',
  volume: 'volume',
  targetGir: 'target GIR',
  runningPct: 'concentration',
  rateMlH: 'rate',
  intervalH: 'feed interval',
  glucosePct: 'glucose %',
  aminoGPer100: 'amino acids',
  kcalPer100: 'energy',
  carbPer100: 'carbohydrate',
  proteinPer100: 'protein',
  fatPer100: 'fat',
};

function formatFieldList(fieldNames: FieldName[]): string {
  return formatList(fieldNames.map((fieldName) => FIELD_NOUNS[fieldName]));
}

/** Names the invalid fields, else the empty ones. Returns "" when `errors` has neither. */
export function formatFieldsPrompt(errors: FieldErrors): string {
  const failedFields = FIELD_NAMES.filter((fieldName) => errors[fieldName]);
  const invalidFields = failedFields.filter(
    (fieldName) => errors[fieldName]?.code !== 'missingField',
  );
  if (invalidFields.length > 0) return `Check the ${formatFieldList(invalidFields)}`;
  if (failedFields.length > 0) return `Enter ${formatFieldList(failedFields)}`;
  return '';
}

/** Says why a form has no result: its own fields first, then its first incomplete row. */
export function formatFormPrompt({ fields, row }: FormErrors, rowNames: readonly string[]): string {
  const fieldsPrompt = formatFieldsPrompt(fields);
  if (fieldsPrompt || !row) return fieldsPrompt;
  return [rowNames[row.rowIndex], formatFieldsPrompt(row.fields)].join(': ');
}
