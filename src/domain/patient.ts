import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import { WEIGHT_CONFIRMATION_INTERVAL_H } from './limits';

/** The shared weight as typed. The timestamps are Unix time, and 0 before the first edit. */
export interface Patient {
  weightKg: string;
  enteredAtMs: number;
  confirmedAtMs: number;
}

export const EMPTY_PATIENT: Patient = { weightKg: '', enteredAtMs: 0, confirmedAtMs: 0 };

export function needsWeightConfirmation(patient: Patient, nowMs: number): boolean {
  // The absolute value covers a device clock that was set back after the confirmation.
  const elapsedMs = Math.abs(nowMs - patient.confirmedAtMs);
  return elapsedMs >= hoursToMilliseconds(WEIGHT_CONFIRMATION_INTERVAL_H);
}
