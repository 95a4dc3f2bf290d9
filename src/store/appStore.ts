import { createStore } from 'zustand/vanilla';

import { createCalculatorActions, type CalculatorActions } from './actions/calculatorActions';
import { createPatientActions, type PatientActions } from './actions/patientActions';
import { createSettingsActions, type SettingsActions } from './actions/settingsActions';
import type { AppState, StateStore, ToastMessage } from './appState';

export interface AppActions extends CalculatorActions, PatientActions, SettingsActions {
  showToast: (toast: ToastMessage) => void;
  dismissToast: () => void;
  dismissStorageBanner: () => void;
}

export interface AppStore extends StateStore {
  actions: AppActions;
}

export function createAppStore(initialState: Omit<AppState, 'toast'>): AppStore {
  const store = createStore<AppState>(() => ({ ...initialState, toast: null }));
  return {
    ...store,
    actions: {
      ...createCalculatorActions(store),
      ...createPatientActions(store),
      ...createSettingsActions(store),
      showToast: (toast) => store.setState({ toast }),
      dismissToast: () => store.setState({ toast: null }),
      dismissStorageBanner: () => store.setState({ unreadableSlices: [] }),
    },
  };
}
