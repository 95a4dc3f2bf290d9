import { DEFAULT_STATE, type PersistedState } from '@/store/appState';
import { createAppStore, type AppStore } from '@/store/appStore';

import {
  buildGirForm,
  buildMakeForm,
  buildPatient,
  buildSettings,
  buildSource,
} from '../support/builders';

const amino = buildSource('amino', '20');
const lipid = buildSource('lipid', '10');
const milk = buildSource('breastMilk', '60');

const FILLED_STATE: PersistedState = {
  settings: buildSettings({ peripheralLimitPct: 10 }),
  patient: buildPatient('1'),
  gir: buildGirForm({ mode: 'reverse' }),
  mixer: buildMakeForm({ pickedPair: { lowBagPct: 10, highBagPct: 50 } }),
  nutrition: { sources: [amino, lipid, milk] },
};

function createFilledStore(): AppStore {
  return createAppStore({ ...FILLED_STATE, unreadableSlices: [] });
}

function undoLastAction(store: AppStore): void {
  store.getState().toast?.onUndo?.();
}

describe('startNewBaby', () => {
  it('resets everything except settings', () => {
    const store = createFilledStore();

    store.actions.startNewBaby();

    expect(store.getState()).toMatchObject({ ...DEFAULT_STATE, settings: FILLED_STATE.settings });
  });

  it('is reverted by Undo, including the time of the weight', () => {
    const store = createFilledStore();

    store.actions.startNewBaby();
    undoLastAction(store);

    expect(store.getState()).toMatchObject(FILLED_STATE);
  });

  it('stops offering Undo once the next weight is typed', () => {
    const store = createFilledStore();

    store.actions.startNewBaby();
    store.actions.setWeight('3');

    expect(store.getState().toast).toBeNull();
  });
});

describe('row actions', () => {
  it('restore consecutively removed rows with one Undo', () => {
    const store = createFilledStore();

    store.actions.sources.removeRow(amino.id, 'Amino acids');
    store.actions.sources.removeRow(lipid.id, 'Lipid');
    undoLastAction(store);

    expect(store.getState().nutrition.sources).toEqual([amino, lipid, milk]);
  });

  it('restore a removed row at its index, and keep later edits of other rows', () => {
    const store = createFilledStore();
    const editedMilk = { ...milk, amount: '80' };

    store.actions.sources.removeRow(lipid.id, 'Lipid');
    store.actions.sources.replaceRow(editedMilk);
    undoLastAction(store);

    expect(store.getState().nutrition.sources).toEqual([amino, lipid, editedMilk]);
  });

  it('keep the first Undo when the same row is removed twice', () => {
    const store = createFilledStore();

    store.actions.sources.removeRow(lipid.id, 'Lipid');
    store.actions.sources.removeRow(lipid.id, 'Lipid');
    undoLastAction(store);

    expect(store.getState().nutrition.sources).toEqual([amino, lipid, milk]);
  });

  it('restore cleared rows with Undo', () => {
    const store = createFilledStore();

    store.actions.sources.clearRows();
    undoLastAction(store);

    expect(store.getState().nutrition.sources).toEqual([amino, lipid, milk]);
  });

  it('cancel a pending Undo when a row is appended', () => {
    const store = createFilledStore();

    store.actions.sources.clearRows();
    store.actions.sources.appendRows([milk]);

    expect(store.getState().toast).toBeNull();
  });
});

describe('settings actions', () => {
  it('do not reselect a picked bag when it is restocked', () => {
    const store = createFilledStore();

    store.actions.toggleStockBag(50);
    store.actions.toggleStockBag(50);

    expect(store.getState().mixer.pickedPair).toEqual({ lowBagPct: 10, highBagPct: 20 });
  });

  it('restore the default settings and keep the entries', () => {
    const store = createFilledStore();

    store.actions.restoreDefaultSettings();

    expect(store.getState()).toMatchObject({ ...FILLED_STATE, settings: DEFAULT_STATE.settings });
  });
});
