import * as fc from 'fast-check';

import { GIR_MODES, type GirForm } from '@/domain/gir/girForm';
import { evaluateGir } from '@/domain/gir/girResult';
import { MIXER_MODES, type MixerForm } from '@/domain/mixer/mixerForm';
import { evaluateMixer } from '@/domain/mixer/recipe';
import {
  FEED_SOURCE_TYPES,
  IV_SOURCE_TYPES,
  listEntryModes,
  type SourceForm,
} from '@/domain/nutrition/sourceForm';
import { GLUCOSE_LABELLINGS, PERIPHERAL_LIMITS_PCT, STOCK_BAGS_PCT } from '@/domain/settings';
import { VOLUME_UNITS } from '@/domain/volume';

import { buildOtherFluid, buildSettings, buildSource } from '../support/builders';
import { unwrapOutcome } from '../support/results';

/** Generates the text of a field whose usual values are between `min` and `max`. */
type TextGenerator = (min: number, max: number) => fc.Arbitrary<string>;

/** The seed is fixed, so that a failure is repeatable. */
export const PROPERTY_PARAMETERS = { seed: 144, numRuns: 300 };

export function checkProperty<Value>(
  arbitrary: fc.Arbitrary<Value>,
  assertion: (value: Value) => void,
): void {
  fc.assert(fc.property(arbitrary, assertion), PROPERTY_PARAMETERS);
}

export function generateDecimalText(min: number, max: number): fc.Arbitrary<string> {
  const hundredths = fc
    .integer({ min: Math.round(min * 100), max: max * 100 })
    .map((count) => count / 100);
  const tenths = fc.integer({ min: Math.ceil(min * 10), max: max * 10 }).map((count) => count / 10);
  return fc.oneof(tenths, hundredths).map(String);
}

const unusualTextArbitrary = fc.oneof(
  fc.stringMatching(/^[0-9.,\- e]{0,13}$/),
  fc.stringMatching(/^\d?\.0{0,9}\d$/),
  fc.string({ unit: 'binary' }),
);

/** Mostly usual values, so that some forms still reach a result, mixed with arbitrary text. */
export function generateAnyText(min: number, max: number): fc.Arbitrary<string> {
  return fc.oneof(
    { arbitrary: generateDecimalText(min, max), weight: 9 },
    { arbitrary: unusualTextArbitrary, weight: 2 },
  );
}

export const settingsArbitrary = fc
  .record({
    peripheralLimitPct: fc.constantFrom(...PERIPHERAL_LIMITS_PCT),
    stockBags: fc.subarray([...STOCK_BAGS_PCT], { minLength: 1 }),
    glucoseLabelling: fc.constantFrom(...GLUCOSE_LABELLINGS),
  })
  .map(buildSettings);

export function generateGirForm(generateText: TextGenerator): fc.Arbitrary<GirForm> {
  const otherFluid = fc
    .tuple(generateText(0.01, 1), generateText(0, 13))
    .map(([rateMlH, glucosePct]) => buildOtherFluid(rateMlH, glucosePct));

  return fc.constantFrom(...VOLUME_UNITS).chain((volumeUnit) =>
    fc.record({
      mode: fc.constantFrom(...GIR_MODES),
      volume: volumeUnit === 'mL/h' ? generateText(0.5, 20) : generateText(20, 250),
      volumeUnit: fc.constant(volumeUnit),
      targetGir: generateText(0.5, 25),
      runningPct: generateText(0, 50),
      otherFluids: fc.array(otherFluid, { maxLength: 3 }),
      volumeIncludesOtherFluids: fc.boolean(),
    }),
  );
}

export function generateMixerForm(generateText: TextGenerator): fc.Arbitrary<MixerForm> {
  const solutionPct = fc.constantFrom<number>(0, ...STOCK_BAGS_PCT);
  const pair = fc
    .record({ lowBagPct: solutionPct, highBagPct: solutionPct })
    .filter(({ lowBagPct, highBagPct }) => lowBagPct < highBagPct);

  return fc.record({
    mode: fc.constantFrom(...MIXER_MODES),
    targetPct: generateText(0, 50),
    targetVolumeMl: generateText(0.1, 1000),
    pickedPair: fc.option(pair),
    currentPct: generateText(0, 50),
    currentVolumeMl: generateText(0.1, 1000),
    pickedAdditivePct: fc.option(solutionPct),
  });
}

export function generateSources(generateText: TextGenerator): fc.Arbitrary<SourceForm[]> {
  const source = fc.constantFrom(...IV_SOURCE_TYPES, ...FEED_SOURCE_TYPES).chain((type) =>
    fc
      .record({
        entryMode: fc.constantFrom(...listEntryModes(type)),
        amount: generateText(0.01, 6),
        intervalH: generateText(1, 24),
        glucosePct: generateText(0, 50),
        aminoGPer100: generateText(0.5, 10),
        kcalPer100: generateText(20, 200),
        carbPer100: generateText(0, 30),
        proteinPer100: fc.oneof(generateText(0, 10), fc.constant('')),
        fatPer100: generateText(0, 15),
      })
      .map((fields) => {
        const blankSource = buildSource(type, '');
        const applicableFields = Object.entries(fields).filter(([name]) => name in blankSource);
        return { ...blankSource, ...Object.fromEntries(applicableFields) };
      }),
  );
  return fc.array(source, { minLength: 1, maxLength: 6 });
}

export const weightArbitrary = generateDecimalText(0.3, 10);

/** GIR entries that have a result, with that result. */
export const girCaseArbitrary = fc
  .record({
    form: generateGirForm(generateDecimalText),
    weightKg: weightArbitrary,
    settings: settingsArbitrary,
  })
  .map((entries) => ({
    ...entries,
    outcome: evaluateGir(entries.form, entries.weightKg, entries.settings),
  }))
  .filter(({ outcome }) => outcome.ok)
  .map(({ outcome, ...entries }) => ({ ...entries, result: unwrapOutcome(outcome) }));

export const recipeArbitrary = fc
  .tuple(generateMixerForm(generateDecimalText), settingsArbitrary)
  .map(([form, settings]) => evaluateMixer(form, settings))
  .filter((outcome) => outcome.ok)
  .map(unwrapOutcome);
