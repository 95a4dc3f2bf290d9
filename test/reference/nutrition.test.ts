import type { SourceForm, SourceType } from '@/domain/nutrition/sourceForm';
import { evaluateNutrition } from '@/domain/nutrition/totals';
import type { PeripheralLimitPct } from '@/domain/settings';
import { formatFigure } from '@/format/figures';
import { formatNutrientFigure } from '@/screens/Nutrition/nutritionText';

import { formatErrorNames } from './errorNames';
import cases from '../fixtures/nutrition.json';
import { buildSettings, buildSource } from '../support/builders';

const ENTRY_MODES = { perFeed: 'mL/feed', mlKgDay: 'mL/kg/day', mlDay: 'mL/day', mlH: 'mL/h' };

type CaseInput = (typeof cases)[number]['input'];

function buildCaseSource({
  type,
  amount,
  entryMode,
  ...fields
}: CaseInput['sources'][number]): SourceForm {
  return buildSource(type as SourceType, amount, {
    ...(fields as Record<string, string>),
    entryMode: ENTRY_MODES[entryMode as keyof typeof ENTRY_MODES],
  });
}

function runCase({ weightKg, peripheralLimitPct, sources }: CaseInput): object {
  const settings = buildSettings({
    peripheralLimitPct: Number(peripheralLimitPct) as PeripheralLimitPct,
  });
  const outcome = evaluateNutrition({ sources: sources.map(buildCaseSource) }, weightKg, settings);
  if (!outcome.ok) return { error: formatErrorNames(outcome.error) || 'noSources' };

  const { iv, total, route, warnings } = outcome.value;
  const warningCodes = warnings.map((warning) => warning.code);
  return {
    gir: formatFigure(iv.girMgKgMin, 'mg/kg/min'),
    girWithFeeds: formatFigure(total.girMgKgMin, 'mg/kg/min'),
    fluidMlKgDay: formatFigure(total.fluidMlKgDay, 'mL/kg/day'),
    kcalKgDay: formatFigure(total.kcalKgDay, 'kcal/kg/day'),
    carbGKgDay: formatNutrientFigure(total.carbohydrate),
    proteinGKgDay: formatNutrientFigure(total.protein),
    lipidGKgDay: formatNutrientFigure(total.lipid),
    ivCarbGKgDay: formatNutrientFigure(iv.carbohydrate),
    ivProteinGKgDay: formatNutrientFigure(iv.protein),
    ivLipidGKgDay: formatNutrientFigure(iv.lipid),
    route,
    highGir: warningCodes.includes('highGir'),
    cautions: warningCodes.filter((code) => code !== 'highGir'),
  };
}

it.each(cases)('matches nutrition reference case %#', ({ input, expected }) => {
  expect(runCase(input)).toEqual(expected);
});
