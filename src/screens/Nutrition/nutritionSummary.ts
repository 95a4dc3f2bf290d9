import { NUTRIENTS, type Composition } from '@/domain/nutrition/composition';
import type { Intake } from '@/domain/nutrition/intake';
import type { NutritionTotals } from '@/domain/nutrition/totals';
import type { UnitSettings } from '@/domain/settings';
import {
  appendPer100Ml,
  appendUnit,
  formatExactQuantity,
  formatPct,
  formatQuantity,
  formatVolumeEntry,
} from '@/format/figures';
import { addSourceNames, SOURCE_TYPE_NAMES } from '@/format/rowNames';
import {
  formatLabellingLine,
  formatLimitLine,
  formatRouteLines,
  type Summary,
} from '@/format/summary';

import {
  describeCentralSources,
  formatNutrientFigure,
  listLowerBoundNotes,
  NUTRIENT_NAMES,
  type NamedSource,
} from './nutritionText';

function formatFeedComposition({ kcal, grams }: Composition): string {
  const values = [
    formatExactQuantity(kcal, 'kcal'),
    `${formatExactQuantity(grams.carbohydrate, 'g')} carbohydrate`,
    ...(grams.protein ? [`${formatExactQuantity(grams.protein, 'g')} protein`] : []),
    ...(grams.lipid ? [`${formatExactQuantity(grams.lipid, 'g')} fat`] : []),
  ];
  return appendPer100Ml(values.join(', '));
}

/** Lists the composition that was typed in the row, unless the row's name already states it. */
function listTypedComposition({ form, composition }: NamedSource): string[] {
  const { carbohydrate, protein } = composition.grams;
  const glucose = `${formatPct(carbohydrate)} glucose`;
  if (form.type === 'drug') return [glucose];
  if (form.type === 'pn' && protein)
    return [glucose, `amino acids ${formatExactQuantity(protein, 'g/100 mL')}`];
  return form.type === 'fortified' ? [formatFeedComposition(composition)] : [];
}

function formatSourceLine(source: NamedSource): string {
  return `${source.name}: ${[formatVolumeEntry(source.volume), ...listTypedComposition(source)].join(', ')}`;
}

function listSettingLines({ form, composition }: NamedSource, settings: UnitSettings): string[] {
  switch (form.type) {
    case 'ivGlucose':
    case 'pn':
    case 'drug':
      return composition.grams.carbohydrate.gt(0)
        ? [formatLimitLine(settings), formatLabellingLine(settings)]
        : [];
    case 'amino':
      return [`Amino acid solution: ${formatExactQuantity(settings.aminoGPer100, 'g/100 mL')}`];
    case 'lipid':
      return [`Lipid emulsion: ${formatPct(settings.lipidPct)}`];
    case 'breastMilk':
    case 'standard':
    case 'preterm':
      return [`${SOURCE_TYPE_NAMES[form.type]} values: ${formatFeedComposition(composition)}`];
    case 'fortified':
      return [];
  }
}

function listNutrientLines(intake: Intake, scope: string): string[] {
  return NUTRIENTS.map(
    (nutrient) =>
      `${NUTRIENT_NAMES[nutrient]}, ${scope}: ${appendUnit(formatNutrientFigure(intake[nutrient]), 'g/kg/day')}`,
  );
}

function listTotalLines({ iv, total, hasFeeds }: NutritionTotals): string[] {
  const withFeedsLines = [
    `GIR, with feeds (estimate): ${formatQuantity(total.girMgKgMin, 'mg/kg/min')}`,
    ...listNutrientLines(total, 'with feeds'),
  ];
  return [
    `Energy: ${formatQuantity(total.kcalKgDay, 'kcal/kg/day')}`,
    `Fluids: ${formatQuantity(total.fluidMlKgDay, 'mL/kg/day')}`,
    `GIR, IV only: ${formatQuantity(iv.girMgKgMin, 'mg/kg/min')}`,
    ...listNutrientLines(iv, 'IV only'),
    ...(hasFeeds ? withFeedsLines : []),
  ];
}

export function buildNutritionSummary(totals: NutritionTotals, settings: UnitSettings): Summary {
  const sources = addSourceNames(totals.sources, settings);
  const centralSourcesLine = describeCentralSources(sources, settings.peripheralLimitPct);

  return {
    title: 'Nutrition',
    inputs: [
      `Weight: ${formatExactQuantity(totals.weightKg, 'kg')}`,
      ...sources.map(formatSourceLine),
    ],
    settings: [...new Set(sources.flatMap((source) => listSettingLines(source, settings)))],
    results: [
      ...listTotalLines(totals),
      ...listLowerBoundNotes(sources),
      ...formatRouteLines(totals.route),
      ...(centralSourcesLine ? [centralSourcesLine] : []),
    ],
    warnings: totals.warnings,
  };
}
