import * as v from 'valibot';

import { GIR_MODES } from '@/domain/gir/girForm';
import { MAX_OTHER_FLUID_COUNT, MAX_SOURCE_COUNT, type Quantity } from '@/domain/limits';
import { MIXER_MODES } from '@/domain/mixer/mixerForm';
import { WATER_PCT } from '@/domain/mixer/stock';
import { FEED_ENTRY_MODES, listEntryModes } from '@/domain/nutrition/sourceForm';
import { parseSetting } from '@/domain/parseField';
import {
  GLUCOSE_LABELLINGS,
  PERIPHERAL_LIMITS_PCT,
  PRESET_FEED_TYPES,
  STOCK_BAGS_PCT,
  THEME_PREFERENCES,
} from '@/domain/settings';
import { VOLUME_UNITS } from '@/domain/volume';

import type { PersistedState, SliceName } from './appState';

/** The largest timestamp that Date represents. */
const MAX_TIME_MS = 8.64e15;

function hasUniqueIds(rows: readonly { id: string }[]): boolean {
  return new Set(rows.map((row) => row.id)).size === rows.length;
}

function createSettingSchema(quantity: Quantity): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check((text) => parseSetting(text, quantity).value === text),
  );
}

const feedValuesSchema = v.object({
  kcalPer100: createSettingSchema('kcalPer100'),
  carbPer100: createSettingSchema('carbPer100'),
  proteinPer100: createSettingSchema('proteinPer100'),
  fatPer100: createSettingSchema('fatPer100'),
});

const settingsSchema = v.object({
  peripheralLimitPct: v.picklist(PERIPHERAL_LIMITS_PCT),
  stockBags: v.pipe(
    v.array(v.picklist(STOCK_BAGS_PCT)),
    v.nonEmpty(),
    v.transform((stockBags) => STOCK_BAGS_PCT.filter((pct) => stockBags.includes(pct))),
  ),
  glucoseLabelling: v.picklist(GLUCOSE_LABELLINGS),
  aminoGPer100: createSettingSchema('aminoGPer100'),
  lipidPct: createSettingSchema('lipidPct'),
  feeds: v.object(v.entriesFromList(PRESET_FEED_TYPES, feedValuesSchema)),
  theme: v.picklist(THEME_PREFERENCES),
});

const timeSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_TIME_MS));

const patientSchema = v.object({
  weightKg: v.string(),
  enteredAtMs: timeSchema,
  confirmedAtMs: timeSchema,
});

const girSchema = v.object({
  mode: v.picklist(GIR_MODES),
  volume: v.string(),
  volumeUnit: v.picklist(VOLUME_UNITS),
  targetGir: v.string(),
  runningPct: v.string(),
  otherFluids: v.pipe(
    v.array(
      v.object({ id: v.string(), label: v.string(), rateMlH: v.string(), glucosePct: v.string() }),
    ),
    v.maxLength(MAX_OTHER_FLUID_COUNT),
    v.check((fluids) => hasUniqueIds(fluids)),
  ),
  volumeIncludesOtherFluids: v.boolean(),
});

const solutionPctSchema = v.picklist([WATER_PCT, ...STOCK_BAGS_PCT]);

const mixerSchema = v.object({
  mode: v.picklist(MIXER_MODES),
  targetPct: v.string(),
  targetVolumeMl: v.string(),
  pickedPair: v.nullable(
    v.pipe(
      v.object({ lowBagPct: solutionPctSchema, highBagPct: solutionPctSchema }),
      v.check((pair) => pair.lowBagPct < pair.highBagPct),
    ),
  ),
  currentPct: v.string(),
  currentVolumeMl: v.string(),
  pickedAdditivePct: v.nullable(solutionPctSchema),
});

const sourceEntries = {
  id: v.string(),
  label: v.string(),
  entryMode: v.picklist([...VOLUME_UNITS, ...FEED_ENTRY_MODES]),
  amount: v.string(),
  intervalH: v.string(),
};

const sourceSchema = v.pipe(
  v.variant('type', [
    v.object({ ...sourceEntries, type: v.picklist(['amino', 'lipid', ...PRESET_FEED_TYPES]) }),
    v.object({ ...sourceEntries, type: v.picklist(['ivGlucose', 'drug']), glucosePct: v.string() }),
    v.object({
      ...sourceEntries,
      type: v.literal('pn'),
      glucosePct: v.string(),
      aminoGPer100: v.string(),
    }),
    v.object({
      ...sourceEntries,
      type: v.literal('fortified'),
      kcalPer100: v.string(),
      carbPer100: v.string(),
      proteinPer100: v.string(),
      fatPer100: v.string(),
    }),
  ]),
  v.check((source) => listEntryModes(source.type).includes(source.entryMode)),
);

const nutritionSchema = v.object({
  sources: v.pipe(
    v.array(sourceSchema),
    v.maxLength(MAX_SOURCE_COUNT),
    v.check((sources) => hasUniqueIds(sources)),
  ),
});

/** Calculator fields are stored as typed, valid or not. Settings must be valid. */
export const SLICE_SCHEMAS: {
  [Name in SliceName]: v.GenericSchema<unknown, PersistedState[Name]>;
} = {
  settings: settingsSchema,
  patient: patientSchema,
  gir: girSchema,
  mixer: mixerSchema,
  nutrition: nutritionSchema,
};
