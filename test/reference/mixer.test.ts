import type { MixerForm } from '@/domain/mixer/mixerForm';
import { evaluateMixer, type Recipe } from '@/domain/mixer/recipe';
import type { PeripheralLimitPct, StockBagPct } from '@/domain/settings';
import { formatExact, formatFigure } from '@/format/figures';
import { listInstructions } from '@/screens/Mixer/recipeText';

import { formatErrorNames } from './errorNames';
import adjustCases from '../fixtures/mixer-adjust.json';
import makeCases from '../fixtures/mixer-make.json';
import { buildAdjustForm, buildMakeForm, buildSettings } from '../support/builders';

interface CaseSettings {
  peripheralLimitPct: string;
  stockBags: string[];
}

function formatModeFigures(recipe: Recipe): object {
  const { mode, basePct, additivePct } = recipe.input;
  const [firstVolume, secondVolume] = listInstructions(recipe).map(({ volumeMl }) =>
    formatFigure(volumeMl, 'mL'),
  );
  if (mode === 'adjust') {
    return { additivePct: formatExact(additivePct), removeMl: firstVolume, addMl: secondVolume };
  }
  return {
    lowBagPct: formatExact(basePct),
    highBagPct: formatExact(additivePct),
    lowVolumeMl: firstVolume,
    highVolumeMl: secondVolume,
  };
}

function runCase(form: MixerForm, { peripheralLimitPct, stockBags }: CaseSettings): object {
  const settings = buildSettings({
    peripheralLimitPct: Number(peripheralLimitPct) as PeripheralLimitPct,
    stockBags: stockBags.map(Number) as StockBagPct[],
  });
  const { ok, value: recipe, error } = evaluateMixer(form, settings);
  if (!ok) return { error: error.note?.code ?? formatErrorNames(error) };

  return {
    ...formatModeFigures(recipe),
    actualVolumeMl: formatFigure(recipe.base.volumeMl.add(recipe.additive.volumeMl), 'mL'),
    actualConcentrationPct: formatFigure(recipe.actualPct, '%'),
    route: recipe.route,
    cautions: recipe.warnings.map((warning) => warning.code),
  };
}

it.each(makeCases)('matches make reference case %#', ({ input, expected }) => {
  const { targetPct, targetVolumeMl, lowBagPct, highBagPct } = input;
  const pickedPair = lowBagPct
    ? { lowBagPct: Number(lowBagPct), highBagPct: Number(highBagPct) }
    : null;

  expect(runCase(buildMakeForm({ targetPct, targetVolumeMl, pickedPair }), input)).toEqual(
    expected,
  );
});

it.each(adjustCases)('matches adjust reference case %#', ({ input, expected }) => {
  const { currentPct, currentVolumeMl, targetPct, additivePct } = input;
  const pickedAdditivePct = additivePct ? Number(additivePct) : null;
  const form = buildAdjustForm({ currentPct, currentVolumeMl, targetPct, pickedAdditivePct });

  expect(runCase(form, input)).toEqual(expected);
});
