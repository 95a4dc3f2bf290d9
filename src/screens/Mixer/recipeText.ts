import type { Fraction } from 'fraction.js';

import type { Route } from '@/domain/glucose';
import type { MixerNote } from '@/domain/mixer/mixerInput';
import type { BagPart, Recipe } from '@/domain/mixer/recipe';
import { WATER_PCT } from '@/domain/mixer/stock';
import { formatPct, formatQuantity } from '@/format/figures';

const WATER_NAME = 'sterile water';

export const ADJUSTMENT_NOTE =
  'Bag overfill is not counted, and any additives in the bag are diluted.';

/** One numbered instruction, read as "<action> <volume> <object>". */
export interface RecipeInstruction {
  action: string;
  volumeMl: Fraction;
  object: string;
}

export function formatSolutionName(concentrationPct: Fraction): string {
  return concentrationPct.equals(WATER_PCT) ? WATER_NAME : `${formatPct(concentrationPct)} glucose`;
}

export function listInstructions({
  input,
  base,
  additive,
}: Recipe): [RecipeInstruction, RecipeInstruction] {
  const { volumeMl } = additive;
  const firstInstruction =
    input.mode === 'make'
      ? {
          action: 'Draw up',
          volumeMl: base.volumeMl,
          object: `of ${formatSolutionName(input.basePct)}`,
        }
      : { action: 'Remove', volumeMl, object: `from the ${formatPct(input.basePct)} bag` };
  return [
    firstInstruction,
    { action: 'Add', volumeMl, object: `of ${formatSolutionName(input.additivePct)}` },
  ];
}

export function formatInstruction({ action, volumeMl, object }: RecipeInstruction): string {
  return `${action} ${formatQuantity(volumeMl, 'mL')} ${object}`;
}

function formatBagPart({ concentrationPct, volumeMl }: BagPart): string {
  const solution = concentrationPct.equals(WATER_PCT) ? WATER_NAME : formatPct(concentrationPct);
  return `${formatQuantity(volumeMl, 'mL')} of ${solution}`;
}

/** Formats the recipe on two short lines, for the keyboard bar. */
export function formatRecipeHeadline({ input, base, additive }: Recipe): string {
  const firstLine =
    input.mode === 'make'
      ? `Draw up ${formatBagPart(base)}`
      : `Remove ${formatQuantity(additive.volumeMl, 'mL')}`;
  return `${firstLine}\nAdd ${formatBagPart(additive)}`;
}

/** States what the rounded volumes make. */
export function formatBackCheck({ base, additive, actualPct }: Recipe): string {
  const volumeMl = base.volumeMl.add(additive.volumeMl);
  return `Makes ${formatQuantity(volumeMl, 'mL')} of ${formatQuantity(actualPct, '%')} glucose`;
}

export function describeNote(note: MixerNote): string {
  if (note.code === 'noChangeNeeded') return 'No change needed';
  return `${formatPct(note.targetPct)} is a stock bag. No mixing needed`;
}

/** Returns null for a hypotonic bag, which "Peripheral OK" would appear to endorse. */
export function getDisplayedRoute({ route, warnings }: Recipe): Route | null {
  return warnings.some((warning) => warning.code === 'hypotonic') ? null : route;
}
