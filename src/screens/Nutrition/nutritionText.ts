import type { Fraction } from 'fraction.js';

import type { NutrientIntake } from '@/domain/nutrition/intake';
import type { NutritionSource } from '@/domain/nutrition/source';
import type { SourceType } from '@/domain/nutrition/sourceForm';
import type { NutritionTotals, SourceIntake } from '@/domain/nutrition/totals';
import { roundToTenth } from '@/domain/precision';
import type { UnitSettings } from '@/domain/settings';
import { convertToMlKgDay } from '@/domain/volume';
import {
  appendPer100Ml,
  formatExact,
  formatExactQuantity,
  formatFigure,
  formatPct,
  formatQuantity,
  formatVolumeEntry,
  NO_BREAK_SPACE,
} from '@/format/figures';
import { formatList } from '@/format/lists';
import { describeCentralFluids } from '@/format/routeMessages';

export interface NamedSource extends SourceIntake {
  name: string;
}

export const NUTRIENT_NAMES = {
  carbohydrate: 'Carbohydrate',
  protein: 'Amino acids / protein',
  lipid: 'Lipid',
};

/** Formats a nutrient without its unit. */
export function formatNutrientFigure({ gKgDay, isLowerBound }: NutrientIntake): string {
  return isLowerBound
    ? `at least ${formatExact(roundToTenth(gKgDay))}`
    : formatFigure(gKgDay, 'g/kg/day');
}

/** Formats the totals on two short lines, for the keyboard bar. */
export function formatTotalsHeadline({ total }: NutritionTotals): string {
  return `${formatQuantity(total.kcalKgDay, 'kcal/kg/day')}\n${formatQuantity(total.fluidMlKgDay, 'mL/kg/day')}`;
}

/** Returns the one value that characterises a source, unless its name or its type implies it. */
function formatStrength({ form, composition: { kcal, grams } }: NutritionSource): string | null {
  switch (form.type) {
    case 'pn':
    case 'drug':
      return grams.carbohydrate.gt(0)
        ? `${formatPct(grams.carbohydrate)}${NO_BREAK_SPACE}glucose`
        : null;
    case 'amino':
      return grams.protein && appendPer100Ml(formatExactQuantity(grams.protein, 'g'));
    case 'fortified':
      return appendPer100Ml(formatExactQuantity(kcal, 'kcal'));
    default:
      return null;
  }
}

/** Formats a row's volume as typed, its mL/kg/day when the unit differs, and its strength. */
export function formatSourceEntry(source: NutritionSource, weightKg: Fraction | undefined): string {
  const { volume } = source;
  const volumePerKg =
    weightKg && volume.unit !== 'mL/kg/day'
      ? formatQuantity(convertToMlKgDay(volume, weightKg), 'mL/kg/day')
      : null;
  return [formatVolumeEntry(volume), volumePerKg, formatStrength(source)]
    .filter(Boolean)
    .join(' · ');
}

export function describeSourceType(type: SourceType, settings: UnitSettings): string {
  switch (type) {
    case 'ivGlucose':
      return 'Any strength';
    case 'amino':
      return `${appendPer100Ml(formatExactQuantity(settings.aminoGPer100, 'g'))}, from Settings`;
    case 'lipid':
      return `${formatPct(settings.lipidPct)} emulsion, from Settings`;
    case 'pn':
      return 'Glucose and amino acids in one bag';
    case 'drug':
      return 'Counts as fluid, with any glucose';
    case 'breastMilk':
    case 'standard':
    case 'preterm':
      return `${appendPer100Ml(formatExactQuantity(settings.feeds[type].kcalPer100, 'kcal'))}, from Settings`;
    case 'fortified':
      return 'Values from the label';
  }
}

/** Names the sources that need a central line. Returns null when none does. */
export function describeCentralSources(
  sources: readonly NamedSource[],
  limitPct: number,
): string | null {
  const names = sources.filter((source) => source.needsCentralLine).map((source) => source.name);
  return describeCentralFluids(names, limitPct);
}

/** Explains each "at least" total by naming the feed that left a nutrient blank. */
export function listLowerBoundNotes(sources: readonly NamedSource[]): string[] {
  return sources.flatMap(({ name, intake }) => {
    const blankFields = [
      ...(intake.protein.isLowerBound ? ['protein'] : []),
      ...(intake.lipid.isLowerBound ? ['fat'] : []),
    ];
    return blankFields.length > 0
      ? [`${name}: ${formatList(blankFields)} left blank, so not counted.`]
      : [];
  });
}
