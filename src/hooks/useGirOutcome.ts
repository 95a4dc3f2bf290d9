import { evaluateGir, type GirOutcome } from '@/domain/gir/girResult';
import { useAppSelector } from '@/store/StoreContext';

/** Derives the GIR result, or its errors, from the current entries. */
export function useGirOutcome(): GirOutcome {
  const form = useAppSelector((state) => state.gir);
  const weightText = useAppSelector((state) => state.patient.weightKg);
  const settings = useAppSelector((state) => state.settings);
  return evaluateGir(form, weightText, settings);
}
