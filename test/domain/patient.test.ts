import { needsWeightConfirmation } from '@/domain/patient';

import { buildPatient, HOUR_MS, NOW_MS } from '../support/builders';

describe('needsWeightConfirmation', () => {
  it('is false until 4 hours have passed', () => {
    expect(needsWeightConfirmation(buildPatient('1'), NOW_MS + 4 * HOUR_MS - 1)).toBe(false);
  });

  it('is true after 4 hours', () => {
    expect(needsWeightConfirmation(buildPatient('1'), NOW_MS + 4 * HOUR_MS)).toBe(true);
  });

  it('counts from confirmedAtMs, not from enteredAtMs', () => {
    const patient = { ...buildPatient('1', NOW_MS - 9 * HOUR_MS), confirmedAtMs: NOW_MS };

    expect(needsWeightConfirmation(patient, NOW_MS)).toBe(false);
  });

  it('is true when the clock has been set back by a day', () => {
    expect(needsWeightConfirmation(buildPatient('1'), NOW_MS - 24 * HOUR_MS)).toBe(true);
  });
});
