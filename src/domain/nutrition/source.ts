import type { Fraction } from 'fraction.js';

import type { FieldErrors } from '../fieldError';
import { createFailure, createSuccess, type Outcome } from '../outcome';
import { parseQuantity, parseVolume, parseVolumeAmount, validateVolumePerKg } from '../parseField';
import type { UnitSettings } from '../settings';
import type { VolumeEntry } from '../volume';
import { parseComposition, type Composition } from './composition';
import type { SourceForm } from './sourceForm';

/** A source of any type, reduced to a volume and a composition. */
export interface NutritionSource {
  form: SourceForm;
  volume: VolumeEntry;
  composition: Composition;
}

function parseSourceVolume(
  form: SourceForm,
  weightKg: Fraction | undefined,
): Outcome<VolumeEntry, FieldErrors> {
  if (form.entryMode !== 'mL/feed') {
    const volume = parseVolume(form.amount, form.entryMode, weightKg);
    return volume.ok ? volume : createFailure({ volume: volume.error });
  }

  const amount = parseVolumeAmount(form.amount);
  const intervalH = parseQuantity(form.intervalH, 'intervalH');
  if (!amount.ok || !intervalH.ok) {
    return createFailure({ volume: amount.error, intervalH: intervalH.error });
  }
  const feedVolume = { amount: amount.value, unit: form.entryMode, intervalH: intervalH.value };
  const volume = validateVolumePerKg(feedVolume, weightKg);
  return volume.ok ? volume : createFailure({ volume: volume.error });
}

export function parseSource(
  form: SourceForm,
  weightKg: Fraction | undefined,
  settings: UnitSettings,
): Outcome<NutritionSource, FieldErrors> {
  const volume = parseSourceVolume(form, weightKg);
  const composition = parseComposition(form, settings);
  if (!volume.ok || !composition.ok)
    return createFailure({ ...volume.error, ...composition.error });
  return createSuccess({ form, volume: volume.value, composition: composition.value });
}
