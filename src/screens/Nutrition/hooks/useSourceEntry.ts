import type { FieldErrors } from '@/domain/fieldError';
import { parseSource } from '@/domain/nutrition/source';
import type { SourceForm } from '@/domain/nutrition/sourceForm';
import { formatFieldsPrompt } from '@/format/prompts';
import { useDeferredWeightKg } from '@/hooks/useDeferredWeightKg';
import { useAppSelector } from '@/store/StoreContext';

import { formatSourceEntry } from '../nutritionText';

interface SourceEntry {
  /** What was entered, or what is missing. */
  entryText: string;
  errors: FieldErrors | undefined;
}

/** Validates one source on its own, so that an edit of another row does not re-render it. */
export function useSourceEntry(source: SourceForm): SourceEntry {
  const settings = useAppSelector((state) => state.settings);
  const weightKg = useDeferredWeightKg();
  const { ok, value, error: errors } = parseSource(source, weightKg, settings);

  return {
    entryText: ok
      ? formatSourceEntry(value, weightKg)
      : `Incomplete. ${formatFieldsPrompt(errors)}`,
    errors,
  };
}
