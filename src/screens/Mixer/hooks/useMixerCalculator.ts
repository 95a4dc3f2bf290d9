import type { KeyboardBarProps } from '@/components/layout/KeyboardBar';
import type { MixerErrors } from '@/domain/mixer/mixerInput';
import { evaluateMixer, type Recipe } from '@/domain/mixer/recipe';
import { formatFieldsPrompt } from '@/format/prompts';
import { PERIPHERAL_ROUTE_NOTE } from '@/format/routeMessages';
import { listWarningHeadlines } from '@/format/warningMessages';
import { useAppSelector } from '@/store/StoreContext';

import {
  ADJUSTMENT_NOTE,
  describeNote,
  formatRecipeHeadline,
  getDisplayedRoute,
} from '../recipeText';

interface MixerCalculator {
  recipe: Recipe | undefined;
  errors: MixerErrors | undefined;
  status: KeyboardBarProps;
  footnotes: string[];
}

/** Derives everything that the Mixer screen shows from the current entries. */
export function useMixerCalculator(): MixerCalculator {
  const form = useAppSelector((state) => state.mixer);
  const settings = useAppSelector((state) => state.settings);
  const { ok, value: recipe, error: errors } = evaluateMixer(form, settings);

  if (!ok) {
    const text = errors.note ? describeNote(errors.note) : formatFieldsPrompt(errors.fields);
    return { recipe, errors, status: { text }, footnotes: [] };
  }

  const [warning] = listWarningHeadlines(recipe.warnings, recipe.route);
  return {
    recipe,
    errors,
    status: { text: formatRecipeHeadline(recipe), warning },
    footnotes: [
      ...(form.mode === 'adjust' ? [ADJUSTMENT_NOTE] : []),
      ...(getDisplayedRoute(recipe) === 'peripheral' ? [PERIPHERAL_ROUTE_NOTE] : []),
    ],
  };
}
