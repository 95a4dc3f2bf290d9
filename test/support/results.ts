import { inspect } from 'node:util';

import type { GirForm } from '@/domain/gir/girForm';
import { evaluateGir, type GirResult } from '@/domain/gir/girResult';
import type { MixerForm } from '@/domain/mixer/mixerForm';
import { evaluateMixer, type Recipe } from '@/domain/mixer/recipe';
import type { SourceForm } from '@/domain/nutrition/sourceForm';
import { evaluateNutrition, type NutritionTotals } from '@/domain/nutrition/totals';
import type { Outcome } from '@/domain/outcome';
import type { Warning } from '@/domain/warnings';
import type { CalculationStep } from '@/format/calculationStep';

import { buildGirForm, buildSettings } from './builders';

export function unwrapOutcome<Value>(outcome: Outcome<Value, unknown>): Value {
  if (!outcome.ok)
    throw new Error(`Expected a value, received ${inspect(outcome.error, { depth: 4 })}`);
  return outcome.value;
}

export function calculateGirResult(
  overrides: Partial<GirForm> = {},
  weightKg = '1',
  settings = buildSettings(),
): GirResult {
  return unwrapOutcome(evaluateGir(buildGirForm(overrides), weightKg, settings));
}

export function calculateRecipe(form: MixerForm, settings = buildSettings()): Recipe {
  return unwrapOutcome(evaluateMixer(form, settings));
}

export function calculateTotals(
  sources: SourceForm[],
  weightKg = '1',
  settings = buildSettings(),
): NutritionTotals {
  return unwrapOutcome(evaluateNutrition({ sources }, weightKg, settings));
}

export function listWarningCodes({ warnings }: { warnings: Warning[] }): string[] {
  return warnings.map((warning) => warning.code);
}

/** Replaces no-break spaces, so that expected text can be written with plain ones. */
export function normalizeSpaces(text: string): string {
  return text.replaceAll('\u00A0', ' ');
}

export function formatStepFigures({ expression, result }: CalculationStep): string {
  return normalizeSpaces(`${expression.figures} = ${result}`);
}
