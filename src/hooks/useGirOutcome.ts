import { useIsFocused } from 'expo-router';
import { useDeferredValue } from 'react';

import { evaluateGir, type GirOutcome } from '@/domain/gir/girResult';
import { useAppSelector } from '@/store/StoreContext';

/** Derives the GIR result, or its errors, from the current entries. */
export function useGirOutcome(): GirOutcome {
  const form = useAppSelector((state) => state.gir);
  const weightText = useAppSelector((state) => state.patient.weightKg);
  const settings = useAppSelector((state) => state.settings);

  // A weight typed on Nutrition renders there before it renders on the hidden GIR tab.
  const deferredWeightText = useDeferredValue(weightText);
  const visibleWeightText = useIsFocused() ? weightText : deferredWeightText;
  return evaluateGir(form, visibleWeightText, settings);
}
