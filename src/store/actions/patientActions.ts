import { DEFAULT_STATE, type StateStore } from '../appState';

export interface PatientActions {
  setWeight: (weightKg: string) => void;
  confirmWeight: () => void;
  /** Resets the weight and the three calculators, and offers Undo. */
  startNewBaby: () => void;
}

export function createPatientActions({ getState, setState }: StateStore): PatientActions {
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
      setState({
        // Copies count as changes, so a slice that was unreadable at launch is overwritten too.
        patient: { ...DEFAULT_STATE.patient },
        gir: { ...DEFAULT_STATE.gir },
        mixer: { ...DEFAULT_STATE.mixer },
        nutrition: { ...DEFAULT_STATE.nutrition },
        toast: {
          text: 'Cleared for a new baby',
          onUndo: () => setState({ patient, gir, mixer, nutrition }),
        },
      });
    },
  };
}
