import * as fc from 'fast-check';

import type { FormErrors } from '@/domain/fieldError';
import { evaluateGir } from '@/domain/gir/girResult';
import { evaluateMixer } from '@/domain/mixer/recipe';
import { evaluateNutrition } from '@/domain/nutrition/totals';
import { describeFieldError } from '@/format/fieldMessages';
import { formatFormPrompt } from '@/format/prompts';
import { formatSummary } from '@/format/summary';
import { buildGirSummary } from '@/screens/Gir/girSummary';
import { buildMixerSummary } from '@/screens/Mixer/mixerSummary';
import { describeNote } from '@/screens/Mixer/recipeText';
import { buildNutritionSummary } from '@/screens/Nutrition/nutritionSummary';
import type { PersistedState } from '@/store/appState';
import { hydrateStore } from '@/store/persistence';

import {
  checkProperty,
  generateAnyText,
  generateGirForm,
  generateMixerForm,
  generateSources,
  PROPERTY_PARAMETERS,
  settingsArbitrary,
} from './arbitraries';
import { createMemoryStorage } from '../fakes/memoryStorage';
import { buildPatient, buildStorageItems, NOW_MS } from '../support/builders';

const INVALID_FIGURE_PATTERN = /NaN|Infinity|undefined|null|-\d|\de[-+]?\d/;
const JSON_PRIMITIVE_PATTERN =
  /(?<!"label":)(?<=[:[,])("(?:[^"\\]|\\.)*"|[\d.]+|true|false|null)(?=[,\]}])/g;

const jsonArbitrary = fc.json({ maxDepth: 3 });

const stateArbitrary: fc.Arbitrary<PersistedState> = fc.record({
  settings: settingsArbitrary,
  patient: generateAnyText(0.3, 10).map((text) => buildPatient(text)),
  gir: generateGirForm(generateAnyText),
  mixer: generateMixerForm(generateAnyText),
  nutrition: fc.record({ sources: generateSources(generateAnyText) }),
});

function describeErrors(errors: FormErrors): string {
  const fieldErrors = Object.values({ ...errors.fields, ...errors.row?.fields });
  return [
    formatFormPrompt(errors, []),
    ...fieldErrors.map((error) => describeFieldError(error)?.text),
  ].join('\n');
}

function describeGir({ gir, patient, settings }: PersistedState): string {
  const { ok, value, error } = evaluateGir(gir, patient.weightKg, settings);
  return ok ? formatSummary(buildGirSummary(value, settings), NOW_MS) : describeErrors(error);
}

function describeMixer({ mixer, settings }: PersistedState): string {
  const { ok, value, error } = evaluateMixer(mixer, settings);
  if (ok) return formatSummary(buildMixerSummary(value, settings), NOW_MS);
  return error.note ? describeNote(error.note) : describeErrors(error);
}

function describeNutrition({ nutrition, patient, settings }: PersistedState): string {
  const { ok, value, error } = evaluateNutrition(nutrition, patient.weightKg, settings);
  return ok ? formatSummary(buildNutritionSummary(value, settings), NOW_MS) : describeErrors(error);
}

/** Replaces one primitive of `json`, other than a row's name, with `replacementJson`. */
function replacePrimitive(json: string, primitiveIndex: number, replacementJson: string): string {
  let index = 0;
  return json.replace(JSON_PRIMITIVE_PATTERN, (primitive) =>
    index++ === primitiveIndex ? replacementJson : primitive,
  );
}

describe.each([
  ['GIR', describeGir],
  ['Mixer', describeMixer],
  ['Nutrition', describeNutrition],
])('%s, with any text in any field,', (_name, describeOutcome) => {
  it('gives a summary or names a cause', () => {
    checkProperty(stateArbitrary, (state) => {
      expect(describeOutcome(state)).toMatch(
        /^Cotside: |Enter \w|Check the \w|No (mixing|change) needed/,
      );
    });
  });

  it('shows no invalid or negative figure', () => {
    checkProperty(stateArbitrary, (state) => {
      expect(describeOutcome(state)).not.toMatch(INVALID_FIGURE_PATTERN);
    });
  });

  it('writes an ASCII summary', () => {
    checkProperty(stateArbitrary, (state) => {
      const text = describeOutcome(state);
      fc.pre(text.startsWith('Cotside: '));

      expect(text).not.toMatch(/[^\n -~]/);
    });
  });
});

describe('storage', () => {
  it('returns any state unchanged after a round trip', async () => {
    const property = fc.asyncProperty(stateArbitrary, async (state) => {
      const store = await hydrateStore(createMemoryStorage(buildStorageItems(state)));

      expect(store.getState()).toEqual({ ...state, unreadableSlices: [], toast: null });
    });

    await fc.assert(property, PROPERTY_PARAMETERS);
  });

  it('turns any stored JSON into a state that shows no invalid figure', async () => {
    const itemsArbitrary = stateArbitrary.chain((state) => {
      const entries = Object.entries(buildStorageItems(state)).map(([key, json]) => {
        const corruptJson = fc
          .tuple(fc.nat(30), jsonArbitrary)
          .map(([index, value]) => replacePrimitive(json, index, value));
        return [key, fc.oneof({ arbitrary: corruptJson, weight: 5 }, jsonArbitrary)] as const;
      });
      return fc.record(Object.fromEntries(entries));
    });
    const property = fc.asyncProperty(itemsArbitrary, async (items) => {
      const state = (await hydrateStore(createMemoryStorage(items))).getState();

      expect(
        [describeGir(state), describeMixer(state), describeNutrition(state)].join(),
      ).not.toMatch(INVALID_FIGURE_PATTERN);
    });

    await fc.assert(property, PROPERTY_PARAMETERS);
  });
});
