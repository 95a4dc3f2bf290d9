import { evaluateGir } from '@/domain/gir/girResult';
import { evaluateMixer } from '@/domain/mixer/recipe';
import { evaluateNutrition } from '@/domain/nutrition/totals';
import { describeFieldError } from '@/format/fieldMessages';
import { formatFigure } from '@/format/figures';
import { formatSummary } from '@/format/summary';
import { buildGirSummary } from '@/screens/Gir/girSummary';
import { formatInstruction, listInstructions } from '@/screens/Mixer/recipeText';
import { hydrateStore } from '@/store/persistence';

import { createMemoryStorage } from './fakes/memoryStorage';
import {
  buildAdjustForm,
  buildGirForm,
  buildMakeForm,
  buildSettings,
  buildSource,
  buildStorageItems,
  NOW_MS,
} from './support/builders';
import {
  calculateGirResult,
  calculateRecipe,
  calculateTotals,
  listWarningCodes,
  normalizeSpaces,
} from './support/results';

const TEN_AND_TWENTY = { lowBagPct: 10, highBagPct: 20 };
const breastMilk = buildSource('breastMilk', '5', { entryMode: 'mL/feed', intervalH: '2' });

it('1: prescribes 14.4% by a central line for 1 kg, 60 mL/kg/day and target 6', () => {
  const result = calculateGirResult({ volume: '60', targetGir: '6' }, '1');

  expect(result.concentrationPct.toString()).toBe('14.4');
  expect(result.route).toBe('central');
});

it('2: allows that prescription by a peripheral line when the limit is 15%', () => {
  const result = calculateGirResult(
    { volume: '60', targetGir: '6' },
    '1',
    buildSettings({ peripheralLimitPct: 15 }),
  );

  expect(result.route).toBe('peripheral');
});

it('3: finds GIR 6.3 for 2 kg with 10% at 7.5 mL/h', () => {
  const result = calculateGirResult(
    { mode: 'reverse', runningPct: '10', volume: '7.5', volumeUnit: 'mL/h' },
    '2',
  );

  expect(formatFigure(result.totalFluidsMlKgDay, 'mL/kg/day')).toBe('90');
  expect(formatFigure(result.girMgKgMin, 'mg/kg/min')).toBe('6.3');
  expect(formatFigure(result.rateMlH, 'mL/h')).toBe('7.5');
  expect(formatFigure(result.osmolarity, 'mOsm/L')).toBe('505');
});

it('4: warns of GIR 13.9 for 1 kg with 20% at 100 mL/kg/day', () => {
  const result = calculateGirResult({ mode: 'reverse', runningPct: '20', volume: '100' }, '1');

  expect(formatFigure(result.girMgKgMin, 'mg/kg/min')).toBe('13.9');
  expect(listWarningCodes(result)).toEqual(['highGir']);
});

it('5: makes 150 mL of 12% from 120 mL of 10% and 30 mL of 20%', () => {
  const recipe = calculateRecipe(
    buildMakeForm({ targetPct: '12', targetVolumeMl: '150', pickedPair: TEN_AND_TWENTY }),
  );

  expect(listInstructions(recipe).map(formatInstruction).map(normalizeSpaces)).toEqual([
    'Draw up 120 mL of 10% glucose',
    'Add 30 mL of 20% glucose',
  ]);
});

it('6: rejects a target of 25% from 10% and 20%', () => {
  const outcome = evaluateMixer(
    buildMakeForm({ targetPct: '25', pickedPair: TEN_AND_TWENTY }),
    buildSettings(),
  );

  expect(describeFieldError(outcome.error?.fields.targetPct)?.text).toBe(
    'Target must be between 10% and 20% — choose other bags',
  );
});

// 100 × (12.5 − 10) ÷ (50 − 10) = 6.25, so the volume is 6.3 mL and not 6.7 mL. 6.7 mL is the
// volume to add without removing any (100 × 2.5 ÷ 37.5). Removing and adding it makes 12.68%,
// which is above the peripheral limit.
it('7: adjusts 100 mL of 10% to 12.5% by exchanging 6.3 mL for 50%', () => {
  const recipe = calculateRecipe(
    buildAdjustForm({
      currentVolumeMl: '100',
      currentPct: '10',
      targetPct: '12.5',
      pickedAdditivePct: 50,
    }),
  );

  expect(listInstructions(recipe).map(formatInstruction).map(normalizeSpaces)).toEqual([
    'Remove 6.3 mL from the 10% bag',
    'Add 6.3 mL of 50% glucose',
  ]);
});

it('8: totals 60 mL/kg/day and 40.2 kcal/kg/day for 5 mL of breast milk every 2 h', () => {
  const { total } = calculateTotals([breastMilk], '1');

  expect(total.fluidMlKgDay.toString()).toBe('60');
  expect(total.kcalKgDay.toString()).toBe('40.2');
});

it('9: adds 2 g/kg/day of IV lipid and 20 kcal/kg/day for 10 mL/kg/day of 20% lipid', () => {
  const { iv, total } = calculateTotals([breastMilk, buildSource('lipid', '10')], '1');

  expect(iv.lipid.gKgDay.toString()).toBe('2');
  expect(total.kcalKgDay.toString()).toBe('60.2');
});

it('10: stores one weight, which both the GIR and the Nutrition calculation accept', async () => {
  const items = buildStorageItems({ gir: buildGirForm(), nutrition: { sources: [breastMilk] } });
  const store = await hydrateStore(createMemoryStorage(items));

  store.actions.setWeight('1.2');

  const { gir, nutrition, patient, settings } = store.getState();
  expect(evaluateGir(gir, patient.weightKg, settings).value?.rateMlH.toString()).toBe('3');
  expect(
    evaluateNutrition(nutrition, patient.weightKg, settings).value?.total.fluidMlKgDay.toString(),
  ).toBe('50');
});

it('11: gives a weight error and no result for "abc"', () => {
  const outcome = evaluateGir(buildGirForm(), 'abc', buildSettings());

  expect(outcome).toEqual({
    ok: false,
    error: { fields: { weight: { code: 'invalidNumber', cause: 'nonDigit' } } },
  });
});

it('12: writes a summary with the time, units and the disclaimer', () => {
  const summary = buildGirSummary(calculateGirResult(), buildSettings());

  expect(formatSummary(summary, NOW_MS).split('\n')).toEqual([
    'Cotside: Glucose infusion',
    '08 Jan 2027 08:15',
    '',
    'Weight: 1 kg',
    'Glucose volume: 60 mL/kg/day',
    'Target GIR: 6 mg/kg/min',
    '',
    'Peripheral limit: 12.5%',
    'Glucose labelling: Monohydrate (3.4 kcal/g and 50.5 mOsm/L per 1%)',
    '',
    'Prescribe: 14.4% glucose',
    'Glucose bag rate: 2.5 mL/h',
    'Glucose: 8.6 g/kg/day',
    'Total fluids: 60 mL/kg/day',
    'Osmolarity (approximate): 727 mOsm/L',
    'Route: Central line needed',
    '',
    'Check against local guidelines',
  ]);
});
