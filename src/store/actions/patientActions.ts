import { DEFAULT_STATE, type StateStore } from '../appState';

export interface PatientActions {
  setWeight: (weightKg: string) => void;
  confirmWeight: () => void;
  /** Resets the weight and the three calculators, and offers Undo. */
  startNewBaby: () => void;
}

export function createPatientActions({
  getState,
  setState,
  subscribe,
}: StateStore): PatientActions {
  return {
    setWeight: (weightKg) => {
      const nowMs = Date.now();
      setState({ patient: { weightKg, enteredAtMs: nowMs, confirmedAtMs: nowMs } });
    },

    confirmWeight: () => {
      setState(({ patient }) => ({ patient: { ...patient, confirmedAtMs: Date.now() } }));
    },

    startNewBaby: () => {
      const { patient, gir, mixer, nutrition } = getState();
      const toast = {
        text: 'Cleared for a new baby',
        onUndo: (): void => setState({ patient, gir, mixer, nutrition }),
      };
      setState({
        // Copies count as changes, so a slice that was unreadable at launch is overwritten too.
        patient: { ...DEFAULT_STATE.patient },
        gir: { ...DEFAULT_STATE.gir },
        mixer: { ...DEFAULT_STATE.mixer },
        nutrition: { ...DEFAULT_STATE.nutrition },
        toast,
      });

      // The next change ends the offer, because Undo would then discard the new baby's entries.
      const unsubscribe = subscribe((state) => {
        unsubscribe();
        if (state.toast === toast) setState({ toast: null });
      });
    },
  };
}
