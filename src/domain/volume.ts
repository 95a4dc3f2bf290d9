import type { Fraction } from 'fraction.js';

export const HOURS_PER_DAY = 24;

export const VOLUME_UNITS = ['mL/kg/day', 'mL/day', 'mL/h'] as const;
export type VolumeUnit = (typeof VOLUME_UNITS)[number];

export interface ContinuousVolume {
  amount: Fraction;
  unit: VolumeUnit;
}

interface FeedVolume {
  amount: Fraction;
  unit: 'mL/feed';
  intervalH: Fraction;
}

/** A volume in the unit in which it was typed. */
export type VolumeEntry = ContinuousVolume | FeedVolume;

export function convertToMlKgDay(volume: VolumeEntry, weightKg: Fraction): Fraction {
  switch (volume.unit) {
    case 'mL/kg/day':
      return volume.amount;
    case 'mL/day':
      return volume.amount.div(weightKg);
    case 'mL/h':
      return volume.amount.mul(HOURS_PER_DAY).div(weightKg);
    case 'mL/feed':
      return volume.amount.mul(HOURS_PER_DAY).div(volume.intervalH).div(weightKg);
  }
}

export function convertFromMlKgDay(
  volumeMlKgDay: Fraction,
  unit: VolumeUnit,
  weightKg: Fraction,
): Fraction {
  switch (unit) {
    case 'mL/kg/day':
      return volumeMlKgDay;
    case 'mL/day':
      return volumeMlKgDay.mul(weightKg);
    case 'mL/h':
      return volumeMlKgDay.mul(weightKg).div(HOURS_PER_DAY);
  }
}
