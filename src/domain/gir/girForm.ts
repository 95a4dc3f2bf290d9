import type { Fraction } from 'fraction.js';

import type { FieldErrors, FormErrors } from '../fieldError';
import { createFailure, createSuccess, type Outcome } from '../outcome';
import { parseQuantity, parseRows, parseVolume, parseWeight } from '../parseField';
import type { ContinuousVolume, VolumeUnit } from '../volume';

export const GIR_MODES = ['forward', 'reverse'] as const;
export type GirMode = (typeof GIR_MODES)[number];

export interface OtherFluidForm {
  id: string;
  label: string;
  rateMlH: string;
  glucosePct: string;
}

/** The GIR screen's entries as typed. */
export interface GirForm {
  mode: GirMode;
  volume: string;
  volumeUnit: VolumeUnit;
  targetGir: string;
  runningPct: string;
  otherFluids: readonly OtherFluidForm[];
  volumeIncludesOtherFluids: boolean;
}

export const EMPTY_GIR_FORM: GirForm = {
  mode: 'forward',
  volume: '',
  volumeUnit: 'mL/kg/day',
  targetGir: '',
  runningPct: '',
  otherFluids: [],
  volumeIncludesOtherFluids: false,
};

export interface OtherFluid {
  label: string;
  rateMlH: Fraction;
  glucosePct: Fraction;
}

type ModeInput =
  { mode: 'forward'; targetGir: Fraction } | { mode: 'reverse'; runningPct: Fraction };

export type GirInput = ModeInput & {
  weightKg: Fraction;
  volume: ContinuousVolume;
  otherFluids: OtherFluid[];
  volumeIncludesOtherFluids: boolean;
};

export function createOtherFluid(id: string): OtherFluidForm {
  return { id, label: '', rateMlH: '', glucosePct: '0' };
}

/** The switch is hidden, and therefore ignored, while otherFluids is empty. */
export function isVolumeAnAllowance(form: GirForm): boolean {
  return form.volumeIncludesOtherFluids && form.otherFluids.length > 0;
}

export function parseOtherFluid(
  form: OtherFluidForm,
  weightKg: Fraction | undefined,
): Outcome<OtherFluid, FieldErrors> {
  const rate = parseVolume(form.rateMlH, 'mL/h', weightKg);
  const glucosePct = parseQuantity(form.glucosePct, 'concentrationPct');
  if (!rate.ok || !glucosePct.ok) {
    return createFailure({ rateMlH: rate.error, glucosePct: glucosePct.error });
  }
  return createSuccess({
    label: form.label,
    rateMlH: rate.value.amount,
    glucosePct: glucosePct.value,
  });
}

/** Parses the field that `form.mode` shows, and ignores the other. */
function parseModeInput({ mode, targetGir, runningPct }: GirForm): Outcome<ModeInput, FieldErrors> {
  if (mode === 'forward') {
    const parsed = parseQuantity(targetGir, 'targetGir');
    if (!parsed.ok) return createFailure({ targetGir: parsed.error });
    return createSuccess({ mode, targetGir: parsed.value });
  }
  const parsed = parseQuantity(runningPct, 'concentrationPct');
  if (!parsed.ok) return createFailure({ runningPct: parsed.error });
  return createSuccess({ mode, runningPct: parsed.value });
}

export function parseGirForm(form: GirForm, weightText: string): Outcome<GirInput, FormErrors> {
  const weightKg = parseWeight(weightText);
  const volume = parseVolume(form.volume, form.volumeUnit, weightKg.value);
  const modeInput = parseModeInput(form);
  const otherFluids = parseRows(form.otherFluids, (fluid) =>
    parseOtherFluid(fluid, weightKg.value),
  );

  if (!weightKg.ok || !volume.ok || !modeInput.ok || !otherFluids.ok) {
    return createFailure({
      fields: { weight: weightKg.error, volume: volume.error, ...modeInput.error },
      row: otherFluids.error,
    });
  }
  return createSuccess({
    ...modeInput.value,
    weightKg: weightKg.value,
    volume: volume.value,
    otherFluids: otherFluids.value,
    volumeIncludesOtherFluids: isVolumeAnAllowance(form),
  });
}
