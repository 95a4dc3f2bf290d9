import type { KeyboardBarProps } from '@/components/layout/KeyboardBar';
import { evaluateNutrition, type NutritionTotals } from '@/domain/nutrition/totals';
import { formatFormPrompt } from '@/format/prompts';
import { addSourceNames } from '@/format/rowNames';
import { listWarningHeadlines } from '@/format/warningMessages';
import { useAppSelector } from '@/store/StoreContext';

import { formatTotalsHeadline } from '../nutritionText';

const FEED_GIR_NOTE =
  'GIR with feeds is an estimate that counts all feed carbohydrate as absorbed glucose.';

interface NutritionCalculator {
  totals: NutritionTotals | undefined;
  status: KeyboardBarProps;
  footnotes: string[];
}

/** Derives everything that the Nutrition screen shows from the current entries. */
export function useNutritionCalculator(): NutritionCalculator {
  const nutrition = useAppSelector((state) => state.nutrition);
  const weightText = useAppSelector((state) => state.patient.weightKg);
  const settings = useAppSelector((state) => state.settings);
  const { ok, value: totals, error } = evaluateNutrition(nutrition, weightText, settings);

  if (!ok) {
    const rows = nutrition.sources.map((form) => ({ form }));
    const rowNames = addSourceNames(rows, settings).map((row) => row.name);
    return {
      totals,
      status: { text: formatFormPrompt(error, rowNames) || 'Add a source' },
      footnotes: [],
    };
  }

  const [warning] = listWarningHeadlines(totals.warnings, totals.route);
  return {
    totals,
    status: { text: formatTotalsHeadline(totals), warning },
    footnotes: totals.hasFeeds ? [FEED_GIR_NOTE] : [],
  };
}
