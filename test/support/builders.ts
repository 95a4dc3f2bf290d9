import {
  EMPTY_GIR_FORM,
  createOtherFluid,
  type GirForm,
  type OtherFluidForm,
} from '@/domain/gir/girForm';
import { EMPTY_MIXER_FORM, type MixerForm } from '@/domain/mixer/mixerForm';
import { createSource, type SourceForm, type SourceType } from '@/domain/nutrition/sourceForm';
import type { Patient } from '@/domain/patient';
import { DEFAULT_SETTINGS, type UnitSettings } from '@/domain/settings';
import type { PersistedState } from '@/store/appState';

/** 08 Jan 2027 08:15 in the local time zone. */
export const NOW_MS = new Date(2027, 0, 8, 8, 15).getTime();

export const HOUR_MS = 3_600_000;

let rowCount = 0;

export function createRowId(): string {
  rowCount += 1;
  return `row-${rowCount}`;
}

export function buildSettings(overrides: Partial<UnitSettings> = {}): UnitSettings {
  return { ...DEFAULT_SETTINGS, ...overrides };
}

export function buildPatient(weightKg: string, enteredAtMs = NOW_MS): Patient {
  return { weightKg, enteredAtMs, confirmedAtMs: enteredAtMs };
}

/** Defaults to 60 mL/kg/day with a target of 6, or with 10% running in reverse mode. */
export function buildGirForm(overrides: Partial<GirForm> = {}): GirForm {
  return { ...EMPTY_GIR_FORM, volume: '60', targetGir: '6', runningPct: '10', ...overrides };
}

export function buildOtherFluid(rateMlH: string, glucosePct: string, label = ''): OtherFluidForm {
  return { ...createOtherFluid(createRowId()), rateMlH, glucosePct, label };
}

/** Defaults to making 150 mL of 12%. */
export function buildMakeForm(overrides: Partial<MixerForm> = {}): MixerForm {
  return { ...EMPTY_MIXER_FORM, targetPct: '12', targetVolumeMl: '150', ...overrides };
}

/** Defaults to adjusting 100 mL of 10% to 12.5%. */
export function buildAdjustForm(overrides: Partial<MixerForm> = {}): MixerForm {
  return {
    ...EMPTY_MIXER_FORM,
    mode: 'adjust',
    currentPct: '10',
    currentVolumeMl: '100',
    targetPct: '12.5',
    ...overrides,
  };
}

/** `amount` is in mL/kg/day unless `overrides` sets entryMode. */
export function buildSource(
  type: SourceType,
  amount: string,
  overrides: Record<string, string> = {},
): SourceForm {
  return { ...createSource(createRowId(), type), entryMode: 'mL/kg/day', amount, ...overrides };
}

/** Serialises `state` to the keys and values that the app stores. */
export function buildStorageItems(state: Partial<PersistedState>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(state).map(([name, data]) => [
      `cotside.${name}`,
      JSON.stringify({ version: 1, data }),
    ]),
  );
}
