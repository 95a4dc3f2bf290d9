import type { Fraction } from 'fraction.js';

import { calculateContent, needsCentralLine, type Route } from '../glucose';
import { createFailure, createSuccess, type Outcome } from '../outcome';
import { roundToTenth } from '../precision';
import type { PeripheralLimitPct, UnitSettings } from '../settings';
import { checkHypotonic, type Warning } from '../warnings';
import type { MixerForm } from './mixerForm';
import { parseMixerForm, type MixerErrors, type MixerInput } from './mixerInput';

/** One of the two solutions in the finished bag. volumeMl is a multiple of 0.1. */
export interface BagPart {
  concentrationPct: Fraction;
  volumeMl: Fraction;
  glucoseG: Fraction;
}

export interface Recipe {
  input: MixerInput;
  base: BagPart;
  additive: BagPart;
  unroundedAdditiveMl: Fraction;
  /** The concentration that the rounded volumes make. */
  actualPct: Fraction;
  route: Route;
  warnings: Warning[];
}

type MixerOutcome = Outcome<Recipe, MixerErrors>;

function calculateAdditiveMl({ basePct, additivePct, targetPct, volumeMl }: MixerInput): Fraction {
  return volumeMl.mul(targetPct.sub(basePct)).div(additivePct.sub(basePct));
}

function createBagPart(concentrationPct: Fraction, volumeMl: Fraction): BagPart {
  return { concentrationPct, volumeMl, glucoseG: calculateContent(concentrationPct, volumeMl) };
}

function checkRoundingMismatch(
  { targetPct, volumeMl }: MixerInput,
  actualPct: Fraction,
): Warning[] {
  if (roundToTenth(actualPct).equals(roundToTenth(targetPct))) return [];
  return [{ code: 'roundingMismatch', actualPct, targetPct, volumeMl }];
}

function calculateRecipe(input: MixerInput, limitPct: PeripheralLimitPct): Recipe {
  // Round the additive first so that the two volumes add up to input.volumeMl.
  const unroundedAdditiveMl = calculateAdditiveMl(input);
  const additive = createBagPart(input.additivePct, roundToTenth(unroundedAdditiveMl));
  const base = createBagPart(input.basePct, input.volumeMl.sub(additive.volumeMl));

  const actualPct = base.glucoseG.add(additive.glucoseG).mul(100).div(input.volumeMl);
  const roundedPcts = [input.targetPct, actualPct].map(roundToTenth);
  const isCentral = roundedPcts.some((pct) => needsCentralLine(pct, limitPct));

  return {
    input,
    base,
    additive,
    unroundedAdditiveMl,
    actualPct,
    route: isCentral ? 'central' : 'peripheral',
    warnings: [...checkRoundingMismatch(input, actualPct), ...checkHypotonic(actualPct)],
  };
}

/** Validates the typed text and calculates the recipe of the Mixer screen. */
export function evaluateMixer(form: MixerForm, settings: UnitSettings): MixerOutcome {
  const input = parseMixerForm(form, settings.stockBags);
  if (!input.ok) return input;

  const recipe = calculateRecipe(input.value, settings.peripheralLimitPct);
  if (recipe.base.volumeMl.equals(0) || recipe.additive.volumeMl.equals(0)) {
    return createFailure({ fields: { volume: { code: 'volumeBelowResolution' } } });
  }
  return createSuccess(recipe);
}
