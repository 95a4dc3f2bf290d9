import type { MixerInput } from '@/domain/mixer/mixerInput';
import type { Recipe } from '@/domain/mixer/recipe';
import type { UnitSettings } from '@/domain/settings';
import { formatExactQuantity, formatPct } from '@/format/figures';
import { formatLimitLine, formatRouteLines, type Summary } from '@/format/summary';

import {
  ADJUSTMENT_NOTE,
  formatBackCheck,
  formatInstruction,
  formatSolutionName,
  getDisplayedRoute,
  listInstructions,
} from './recipeText';

function listInputLines({ mode, basePct, additivePct, targetPct, volumeMl }: MixerInput): string[] {
  const targetLine = `Target strength: ${formatPct(targetPct)}`;
  if (mode === 'make') {
    return [
      targetLine,
      `Target volume: ${formatExactQuantity(volumeMl, 'mL')}`,
      `Weaker bag: ${formatSolutionName(basePct)}`,
      `Stronger bag: ${formatSolutionName(additivePct)}`,
    ];
  }
  return [
    `Current strength: ${formatPct(basePct)}`,
    `Current volume: ${formatExactQuantity(volumeMl, 'mL')}`,
    targetLine,
    `Additive: ${formatSolutionName(additivePct)}`,
  ];
}

export function buildMixerSummary(recipe: Recipe, settings: UnitSettings): Summary {
  const isAdjustment = recipe.input.mode === 'adjust';
  return {
    title: isAdjustment ? 'Glucose mixer, adjust existing bag' : 'Glucose mixer, make new bag',
    inputs: listInputLines(recipe.input),
    settings: [formatLimitLine(settings)],
    results: [
      ...listInstructions(recipe).map(
        (instruction, index) => `Step ${index + 1}: ${formatInstruction(instruction)}`,
      ),
      formatBackCheck(recipe),
      ...formatRouteLines(getDisplayedRoute(recipe)),
      ...(isAdjustment ? [ADJUSTMENT_NOTE] : []),
    ],
    warnings: recipe.warnings,
  };
}
