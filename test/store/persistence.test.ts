import { DEFAULT_STATE, hasEntries } from '@/store/appState';
import { hydrateStore, startAutosave } from '@/store/persistence';

import { createMemoryStorage } from '../fakes/memoryStorage';
import formatOneSample from '../fixtures/storage-v1.json';
import {
  buildGirForm,
  buildMakeForm,
  buildPatient,
  buildSettings,
  buildSource,
  buildStorageItems,
} from '../support/builders';

const SAVE_DEBOUNCE_MS = 300;
const patient = buildPatient('1.2');

function wrapInEnvelope(data: unknown, version = 1): string {
  return JSON.stringify({ version, data });
}

describe('hydrateStore', () => {
  it('loads the defaults without a failure on a first launch', async () => {
    const store = await hydrateStore(createMemoryStorage());

    expect(store.getState()).toEqual({ ...DEFAULT_STATE, unreadableSlices: [], toast: null });
  });

  it('has no entry on a first launch', async () => {
    const store = await hydrateStore(createMemoryStorage());

    expect(hasEntries(store.getState())).toBe(false);
  });

  // Never edit the sample: a later format must open it through a migration.
  it('opens the whole of a format 1 sample', async () => {
    const items = Object.entries(formatOneSample).map(([key, envelope]) => [
      key,
      JSON.stringify(envelope),
    ]);

    const store = await hydrateStore(createMemoryStorage(Object.fromEntries(items)));

    expect(store.getState()).toEqual({
      settings: formatOneSample['cotside.settings'].data,
      patient: formatOneSample['cotside.patient'].data,
      gir: formatOneSample['cotside.gir'].data,
      mixer: formatOneSample['cotside.mixer'].data,
      nutrition: formatOneSample['cotside.nutrition'].data,
      unreadableSlices: [],
      toast: null,
    });
  });

  it.each(['system', 'light', 'dark'] as const)(
    'opens the stored default state with theme "%s"',
    async (theme) => {
      const items = buildStorageItems({ ...DEFAULT_STATE, settings: buildSettings({ theme }) });

      const store = await hydrateStore(createMemoryStorage(items));

      expect(store.getState().unreadableSlices).toEqual([]);
    },
  );

  it.each([
    ['invalid JSON', '{"version":1,'],
    ['null', 'null'],
    ['no envelope', JSON.stringify(buildSettings())],
    ['an unknown version', wrapInEnvelope(buildSettings(), 2)],
    ['an unsupported limit', wrapInEnvelope({ ...buildSettings(), peripheralLimitPct: 50 })],
    ['no stock bag', wrapInEnvelope(buildSettings({ stockBags: [] }))],
    ['an out-of-range value', wrapInEnvelope(buildSettings({ lipidPct: '2' }))],
    ['non-canonical text', wrapInEnvelope(buildSettings({ lipidPct: '20,5' }))],
  ])('resets settings alone when they hold %s', async (_description, json) => {
    const storage = createMemoryStorage({
      ...buildStorageItems({ patient }),
      'cotside.settings': json,
    });

    const store = await hydrateStore(storage);

    expect(store.getState()).toMatchObject({
      settings: DEFAULT_STATE.settings,
      patient,
      unreadableSlices: ['settings'],
    });
  });

  it('resets only the slice whose read rejects', async () => {
    const storage = createMemoryStorage(buildStorageItems({ patient, gir: buildGirForm() }));
    storage.failingKeys.add('cotside.gir');

    const store = await hydrateStore(storage);

    expect(store.getState()).toMatchObject({
      gir: DEFAULT_STATE.gir,
      patient,
      unreadableSlices: ['gir'],
    });
  });

  it.each([
    [
      'an inverted pair',
      { mixer: buildMakeForm({ pickedPair: { lowBagPct: 20, highBagPct: 10 } }) },
    ],
    ['a timestamp outside the Date range', { patient: buildPatient('1', 9e15) }],
    ['a repeated row id', { nutrition: { sources: Array(2).fill(buildSource('lipid', '10')) } }],
    [
      'an IV source entered per feed',
      { nutrition: { sources: [buildSource('lipid', '1', { entryMode: 'mL/feed' })] } },
    ],
  ])('rejects %s', async (_description, state) => {
    const store = await hydrateStore(createMemoryStorage(buildStorageItems(state)));

    expect(store.getState().unreadableSlices).toEqual(Object.keys(state));
  });
});

describe('startAutosave', () => {
  async function startStore(storage = createMemoryStorage()) {
    const store = await hydrateStore(storage);
    return { storage, store, ...startAutosave(store, storage) };
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('writes only the changed slice', async () => {
    const { storage, store } = await startStore();

    store.actions.setWeight('1');
    jest.advanceTimersByTime(SAVE_DEBOUNCE_MS);

    expect([...storage.items.keys()]).toEqual(['cotside.patient']);
  });

  it('restarts the debounce at each change', async () => {
    const { storage, store } = await startStore();

    store.actions.setWeight('1');
    jest.advanceTimersByTime(SAVE_DEBOUNCE_MS - 1);
    store.actions.setWeight('1.2');
    jest.advanceTimersByTime(SAVE_DEBOUNCE_MS - 1);

    expect(storage.items.size).toBe(0);
  });

  it('writes at once on flushPendingWrites', async () => {
    const { storage, store, flushPendingWrites } = await startStore();

    store.actions.updateGir({ volume: '7,5' });
    flushPendingWrites();

    expect((await hydrateStore(storage)).getState().gir.volume).toBe('7,5');
  });

  it('leaves an unreadable key untouched until its slice changes', async () => {
    const { storage, store, flushPendingWrites } = await startStore(
      createMemoryStorage({ 'cotside.settings': '{' }),
    );

    store.actions.setWeight('1');
    flushPendingWrites();

    expect(storage.items.get('cotside.settings')).toBe('{');
  });

  it("overwrites the previous baby's unreadable slice on startNewBaby", async () => {
    const storage = createMemoryStorage(buildStorageItems({ gir: buildGirForm() }));
    storage.failingKeys.add('cotside.gir');
    const { store, flushPendingWrites } = await startStore(storage);
    storage.failingKeys.clear();

    store.actions.startNewBaby();
    flushPendingWrites();

    expect((await hydrateStore(storage)).getState().gir).toEqual(DEFAULT_STATE.gir);
  });

  it('keeps the in-memory state, and reports nothing, when a write rejects', async () => {
    const { storage, store } = await startStore();
    storage.failingKeys.add('cotside.patient');

    store.actions.setWeight('1');
    await jest.advanceTimersByTimeAsync(SAVE_DEBOUNCE_MS);

    expect(store.getState()).toMatchObject({ patient: { weightKg: '1' }, toast: null });
  });
});
