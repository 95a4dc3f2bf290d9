import type { Fraction } from 'fraction.js';

import type { GirResult } from '../gir/girResult';
import { convertToDecimalText } from '../parseDecimal';
import { convertFromMlKgDay, type ContinuousVolume } from '../volume';
import type { SourceForm } from './sourceForm';

function getMainBagVolume({ input, mainBag }: GirResult): ContinuousVolume {
  if (!input.volumeIncludesOtherFluids) return input.volume;

  // The remainder of an allowance is a terminating decimal in mL/day, but not in every unit.
  return {
    amount: convertFromMlKgDay(mainBag.volumeMlKgDay, 'mL/day', input.weightKg),
    unit: 'mL/day',
  };
}

/** Converts the GIR screen's main bag and other fluids to Nutrition rows with the same GIR. */
export function convertGirToSources(result: GirResult, createId: () => string): SourceForm[] {
  const createRow = (
    type: 'ivGlucose' | 'drug',
    label: string,
    volume: ContinuousVolume,
    glucosePct: Fraction,
  ): SourceForm => ({
    id: createId(),
    type,
    label,
    entryMode: volume.unit,
    amount: convertToDecimalText(volume.amount),
    intervalH: '',
    glucosePct: convertToDecimalText(glucosePct),
  });

  return [
    createRow('ivGlucose', '', getMainBagVolume(result), result.concentrationPct),
    ...result.input.otherFluids.map(({ label, rateMlH, glucosePct }) =>
      createRow('drug', label, { amount: rateMlH, unit: 'mL/h' }, glucosePct),
    ),
  ];
}
