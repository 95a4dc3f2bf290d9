import type { Fraction } from 'fraction.js';

import type { FormErrors } from '../fieldError';
import { isHighGir, needsCentralLine } from '../glucose';
import { createFailure, createSuccess, type Outcome } from '../outcome';
import { parseRows, parseWeight } from '../parseField';
import type { UnitSettings } from '../settings';
import {
  checkHighFluids,
  checkHighGir,
  checkHighGirWithFeeds,
  checkHighLipid,
  type Warning,
} from '../warnings';
import { calculateEnergySplit, type EnergyShare } from './energySplit';
import { calculateIntake, sumIntakes, type Intake } from './intake';
import { parseSource, type NutritionSource } from './source';
import { isFeedType, type NutritionForm } from './sourceForm';

export interface SourceIntake extends NutritionSource {
  intake: Intake;
  /** True for an IV source whose glucose is above the peripheral limit. */
  needsCentralLine: boolean;
}

export interface NutritionTotals {
  weightKg: Fraction;
  sources: SourceIntake[];
  iv: Intake;
  total: Intake;
  hasFeeds: boolean;
  /** The feeds' share of total.fluidMlKgDay. */
  feedSharePct: Fraction;
  energySplit: EnergyShare[] | null;
  /** Never 'peripheral': amino acids and electrolytes add osmolarity that is not counted. */
  route: 'central' | null;
  warnings: Warning[];
}

type NutritionOutcome = Outcome<NutritionTotals, FormErrors>;

function listWarnings(iv: Intake, total: Intake): Warning[] {
  const girWarnings = isHighGir(iv.girMgKgMin)
    ? checkHighGir(iv.girMgKgMin)
    : checkHighGirWithFeeds(total.girMgKgMin);
  return [
    ...girWarnings,
    ...checkHighFluids(total.fluidMlKgDay),
    ...checkHighLipid(iv.lipid.gKgDay),
  ];
}

function calculateTotals(
  parsedSources: NutritionSource[],
  weightKg: Fraction,
  settings: UnitSettings,
): NutritionTotals {
  const sources = parsedSources.map((source) => ({
    ...source,
    intake: calculateIntake(source, weightKg),
    needsCentralLine:
      !isFeedType(source.form.type) &&
      needsCentralLine(source.composition.grams.carbohydrate, settings.peripheralLimitPct),
  }));
  const ivSources = sources.filter((source) => !isFeedType(source.form.type));
  const feedSources = sources.filter((source) => isFeedType(source.form.type));

  const iv = sumIntakes(ivSources.map((source) => source.intake));
  const feeds = sumIntakes(feedSources.map((source) => source.intake));
  const total = sumIntakes([iv, feeds]);

  return {
    weightKg,
    sources,
    iv,
    total,
    hasFeeds: feedSources.length > 0,
    feedSharePct: feeds.fluidMlKgDay.mul(100).div(total.fluidMlKgDay),
    energySplit: calculateEnergySplit(iv, feeds, settings.glucoseLabelling),
    route: sources.some((source) => source.needsCentralLine) ? 'central' : null,
    warnings: listWarnings(iv, total),
  };
}

/** Validates the typed text and totals the sources. A form with no source has no totals. */
export function evaluateNutrition(
  form: NutritionForm,
  weightText: string,
  settings: UnitSettings,
): NutritionOutcome {
  const weightKg = parseWeight(weightText);
  const sources = parseRows(form.sources, (source) =>
    parseSource(source, weightKg.value, settings),
  );
  if (!weightKg.ok || !sources.ok || form.sources.length === 0) {
    return createFailure({ fields: { weight: weightKg.error }, row: sources.error });
  }
  return createSuccess(calculateTotals(sources.value, weightKg.value, settings));
}
