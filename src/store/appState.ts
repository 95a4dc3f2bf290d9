import type { StoreApi } from 'zustand';

import { EMPTY_GIR_FORM, type GirForm } from '@/domain/gir/girForm';
import { EMPTY_MIXER_FORM, hasPicks, type MixerForm } from '@/domain/mixer/mixerForm';
import { EMPTY_NUTRITION_FORM, type NutritionForm } from '@/domain/nutrition/sourceForm';
import { EMPTY_PATIENT, type Patient } from '@/domain/patient';
import { DEFAULT_SETTINGS, type UnitSettings } from '@/domain/settings';

/** The state that survives a restart. Each property has its own storage key. */
export interface PersistedState {
  settings: UnitSettings;
  patient: Patient;
  gir: GirForm;
  mixer: MixerForm;
  nutrition: NutritionForm;
}

export type SliceName = keyof PersistedState;

export const DEFAULT_STATE: PersistedState = {
  settings: DEFAULT_SETTINGS,
  patient: EMPTY_PATIENT,
  gir: EMPTY_GIR_FORM,
  mixer: EMPTY_MIXER_FORM,
  nutrition: EMPTY_NUTRITION_FORM,
};

export interface ToastMessage {
  text: string;
  isFailure?: boolean;
  onUndo?: () => void;
}

export interface AppState extends PersistedState {
  /** The slices that fell back to their defaults at launch, until the banner is dismissed. */
  unreadableSlices: readonly SliceName[];
  toast: ToastMessage | null;
}

export type StateStore = StoreApi<AppState>;

/** True when "New baby" has something to clear. */
export function hasEntries({ patient, gir, mixer, nutrition }: PersistedState): boolean {
  const fieldTexts = [
    patient.weightKg,
    gir.volume,
    gir.targetGir,
    gir.runningPct,
    mixer.targetPct,
    mixer.targetVolumeMl,
    mixer.currentPct,
    mixer.currentVolumeMl,
  ];
  const hasRows = gir.otherFluids.length > 0 || nutrition.sources.length > 0;
  return fieldTexts.some((text) => text !== '') || hasRows || hasPicks(mixer);
}
