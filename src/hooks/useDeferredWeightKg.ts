import type { Fraction } from 'fraction.js';
import { useDeferredValue } from 'react';

import { parseWeight } from '@/domain/parseField';
import { useAppSelector } from '@/store/StoreContext';

/**
 * Returns the shared weight for a list row, or undefined while it is empty or invalid. It is
 * deferred, so that a weight edit renders the result before it renders every row.
 */
export function useDeferredWeightKg(): Fraction | undefined {
  const weightText = useAppSelector((state) => state.patient.weightKg);
  const deferredText = useDeferredValue(weightText);
  return parseWeight(deferredText).value;
}
