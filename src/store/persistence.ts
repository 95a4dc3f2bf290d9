import * as v from 'valibot';

import type { KeyValueStorage } from '@/services/storage';

import { DEFAULT_STATE, type PersistedState, type SliceName, type StateStore } from './appState';
import { createAppStore, type AppStore } from './appStore';
import { SLICE_SCHEMAS } from './schemas';

const FORMAT_VERSION = 1;
const SAVE_DEBOUNCE_MS = 300;
const SLICE_NAMES: readonly SliceName[] = ['settings', 'patient', 'gir', 'mixer', 'nutrition'];

const envelopeSchema = v.object({ version: v.literal(FORMAT_VERSION), data: v.unknown() });

interface Autosave {
  flushPendingWrites: () => void;
  stopAutosave: () => void;
}

function getStorageKey(name: SliceName): string {
  return `cotside.${name}`;
}

/** Resolves to the default for a key that was never written, and to null for an unreadable one. */
async function readSlice<Name extends SliceName>(
  storage: KeyValueStorage,
  name: Name,
): Promise<PersistedState[Name] | null> {
  try {
    const json = await storage.getItem(getStorageKey(name));
    if (json === null) return DEFAULT_STATE[name];

    const schema: v.GenericSchema<unknown, PersistedState[Name]> = SLICE_SCHEMAS[name];
    return v.parse(schema, v.parse(envelopeSchema, JSON.parse(json)).data);
  } catch {
    return null;
  }
}

async function writeSlice(
  storage: KeyValueStorage,
  name: SliceName,
  state: PersistedState,
): Promise<void> {
  const json = JSON.stringify({ version: FORMAT_VERSION, data: state[name] });
  try {
    await storage.setItem(getStorageKey(name), json);
  } catch {
    // A failed write is not reported: the in-memory state stays in use.
  }
}

/** Creates the store from `storage`. An unreadable slice falls back to its default alone. */
export async function hydrateStore(storage: KeyValueStorage): Promise<AppStore> {
  const [settings, patient, gir, mixer, nutrition] = await Promise.all([
    readSlice(storage, 'settings'),
    readSlice(storage, 'patient'),
    readSlice(storage, 'gir'),
    readSlice(storage, 'mixer'),
    readSlice(storage, 'nutrition'),
  ]);
  const slices = { settings, patient, gir, mixer, nutrition };

  return createAppStore({
    settings: settings ?? DEFAULT_STATE.settings,
    patient: patient ?? DEFAULT_STATE.patient,
    gir: gir ?? DEFAULT_STATE.gir,
    mixer: mixer ?? DEFAULT_STATE.mixer,
    nutrition: nutrition ?? DEFAULT_STATE.nutrition,
    unreadableSlices: SLICE_NAMES.filter((name) => slices[name] === null),
  });
}

/** Writes each changed slice to `storage`, SAVE_DEBOUNCE_MS after the last change. */
export function startAutosave(store: StateStore, storage: KeyValueStorage): Autosave {
  let savedState = store.getState();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function flushPendingWrites(): void {
    clearTimeout(timeoutId);
    const state = store.getState();
    for (const name of SLICE_NAMES) {
      if (state[name] !== savedState[name]) void writeSlice(storage, name, state);
    }
    savedState = state;
  }

  const unsubscribe = store.subscribe(() => {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(flushPendingWrites, SAVE_DEBOUNCE_MS);
  });

  function stopAutosave(): void {
    unsubscribe();
    flushPendingWrites();
  }

  return { flushPendingWrites, stopAutosave };
}
