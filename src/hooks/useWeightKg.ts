import type { Fraction } from 'fraction.js';

import { parseWeight } from '@/domain/parseField';
import { useAppSelector } from '@/store/StoreContext';

/** Returns the shared weight, or undefined while it is empty or invalid. */
export function useWeightKg(): Fraction | undefined {
  const weightText = useAppSelector((state) => state.patient.weightKg);
  return parseWeight(weightText).value;
}
