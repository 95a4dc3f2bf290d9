import type { Fraction } from 'fraction.js';

import { sumValues } from '../arithmetic';
import type { FieldErrors, FormErrors } from '../fieldError';
import {
  calculateConcentrationPct,
  calculateContent,
  calculateGir,
  calculateOsmolarity,
  calculateVolumeMlKgDay,
  needsCentralLine,
  type Route,
} from '../glucose';
import { RANGES } from '../limits';
import { createFailure, createSuccess, type Outcome } from '../outcome';
import { getDecimalCount, roundToTenth } from '../precision';
import type { UnitSettings } from '../settings';
import { convertFromMlKgDay, convertToMlKgDay } from '../volume';
import {
  checkHighFluids,
  checkHighGir,
  checkHypotonic,
  checkLowFluids,
  type Warning,
} from '../warnings';
import { parseGirForm, type GirForm, type GirInput, type OtherFluid } from './girForm';

/** What one fluid delivers, or several together. */
interface Infusion {
  volumeMlKgDay: Fraction;
  girMgKgMin: Fraction;
  glucoseGKgDay: Fraction;
}

export interface GirResult {
  input: GirInput;
  /** The main bag: rounded to 0.1% in forward mode, as typed in reverse mode. */
  concentrationPct: Fraction;
  mainBag: Infusion;
  otherFluidsTotal: Infusion;
  /** The GIR that is shown and tested: the target in forward mode, else deliveredGirMgKgMin. */
  girMgKgMin: Fraction;
  deliveredGirMgKgMin: Fraction;
  rateMlH: Fraction;
  /** The main bag's 24-hour volume, rounded up to 0.1 mL. */
  dailyBagVolumeMl: Fraction;
  osmolarity: Fraction;
  glucoseGKgDay: Fraction;
  totalFluidsMlKgDay: Fraction;
  isMainBagCentral: boolean;
  /** The elements of input.otherFluids that are above the peripheral limit. */
  centralOtherFluids: OtherFluid[];
  route: Route;
  warnings: Warning[];
}

export type GirOutcome = Outcome<GirResult, FormErrors>;

function calculateInfusion(concentrationPct: Fraction, volumeMlKgDay: Fraction): Infusion {
  return {
    volumeMlKgDay,
    girMgKgMin: calculateGir(concentrationPct, volumeMlKgDay),
    glucoseGKgDay: calculateContent(concentrationPct, volumeMlKgDay),
  };
}

function sumInfusions(infusions: Infusion[]): Infusion {
  return {
    volumeMlKgDay: sumValues(infusions.map((infusion) => infusion.volumeMlKgDay)),
    girMgKgMin: sumValues(infusions.map((infusion) => infusion.girMgKgMin)),
    glucoseGKgDay: sumValues(infusions.map((infusion) => infusion.glucoseGKgDay)),
  };
}

function sumOtherFluids({ otherFluids, weightKg }: GirInput): Infusion {
  return sumInfusions(
    otherFluids.map(({ glucosePct, rateMlH }) =>
      calculateInfusion(glucosePct, convertToMlKgDay({ amount: rateMlH, unit: 'mL/h' }, weightKg)),
    ),
  );
}

function solveMainBagVolume(
  input: GirInput,
  otherFluidsTotal: Infusion,
): Outcome<Fraction, FieldErrors> {
  const typedMlKgDay = convertToMlKgDay(input.volume, input.weightKg);
  if (!input.volumeIncludesOtherFluids) return createSuccess(typedMlKgDay);

  const remainingMlKgDay = typedMlKgDay.sub(otherFluidsTotal.volumeMlKgDay);
  if (remainingMlKgDay.gt(0)) return createSuccess(remainingMlKgDay);

  const { unit } = input.volume;
  const amount = convertFromMlKgDay(otherFluidsTotal.volumeMlKgDay, unit, input.weightKg);
  return createFailure({ volume: { code: 'otherFluidsUseAllVolume', amount, unit } });
}

/** Returns the volume to type, rounded up, at which the strongest bag delivers `mainBagGir`. */
function calculateMinAmount(
  input: GirInput,
  otherFluidsTotal: Infusion,
  mainBagGir: Fraction,
): Fraction {
  const mainBagMlKgDay = calculateVolumeMlKgDay(mainBagGir, RANGES.concentrationPct.max);
  const typedMlKgDay = input.volumeIncludesOtherFluids
    ? mainBagMlKgDay.add(otherFluidsTotal.volumeMlKgDay)
    : mainBagMlKgDay;
  const amount = convertFromMlKgDay(typedMlKgDay, input.volume.unit, input.weightKg);
  return amount.ceil(getDecimalCount(amount, input.volume.unit));
}

function solveConcentration(
  input: GirInput,
  otherFluidsTotal: Infusion,
  volumeMlKgDay: Fraction,
): Outcome<Fraction, FieldErrors> {
  if (input.mode === 'reverse') return createSuccess(input.runningPct);

  const mainBagGir = input.targetGir.sub(otherFluidsTotal.girMgKgMin);
  const concentrationPct = roundToTenth(calculateConcentrationPct(mainBagGir, volumeMlKgDay));
  if (concentrationPct.lte(0)) {
    const { girMgKgMin } = otherFluidsTotal;
    return createFailure({ targetGir: { code: 'otherFluidsMeetTarget', girMgKgMin } });
  }
  if (concentrationPct.gt(RANGES.concentrationPct.max)) {
    const minAmount = calculateMinAmount(input, otherFluidsTotal, mainBagGir);
    return createFailure({
      volume: { code: 'concentrationAbove50', minAmount, unit: input.volume.unit },
    });
  }
  return createSuccess(concentrationPct);
}

function buildGirResult(
  input: GirInput,
  solution: Pick<GirResult, 'concentrationPct' | 'mainBag' | 'otherFluidsTotal'>,
  settings: UnitSettings,
): GirResult {
  const { concentrationPct, mainBag, otherFluidsTotal } = solution;
  const total = sumInfusions([mainBag, otherFluidsTotal]);
  const girMgKgMin = input.mode === 'forward' ? input.targetGir : total.girMgKgMin;

  // Each fluid is tested undiluted, because the pump that dilutes it can stop.
  const isCentral = (pct: Fraction): boolean => needsCentralLine(pct, settings.peripheralLimitPct);
  const isMainBagCentral = isCentral(concentrationPct);
  const centralOtherFluids = input.otherFluids.filter((fluid) => isCentral(fluid.glucosePct));

  return {
    ...solution,
    input,
    girMgKgMin,
    deliveredGirMgKgMin: total.girMgKgMin,
    rateMlH: convertFromMlKgDay(mainBag.volumeMlKgDay, 'mL/h', input.weightKg),
    dailyBagVolumeMl: convertFromMlKgDay(mainBag.volumeMlKgDay, 'mL/day', input.weightKg).ceil(1),
    osmolarity: calculateOsmolarity(concentrationPct, settings.glucoseLabelling),
    glucoseGKgDay: total.glucoseGKgDay,
    totalFluidsMlKgDay: total.volumeMlKgDay,
    isMainBagCentral,
    centralOtherFluids,
    route: isMainBagCentral || centralOtherFluids.length > 0 ? 'central' : 'peripheral',
    warnings: [
      ...checkHighGir(girMgKgMin),
      ...checkHighFluids(total.volumeMlKgDay),
      ...checkLowFluids(total.volumeMlKgDay),
      ...(input.mode === 'forward' ? checkHypotonic(concentrationPct) : []),
    ],
  };
}

/** Validates the typed text and calculates every figure of the GIR screen. */
export function evaluateGir(form: GirForm, weightText: string, settings: UnitSettings): GirOutcome {
  const input = parseGirForm(form, weightText);
  if (!input.ok) return input;

  const otherFluidsTotal = sumOtherFluids(input.value);
  const volumeMlKgDay = solveMainBagVolume(input.value, otherFluidsTotal);
  if (!volumeMlKgDay.ok) return createFailure({ fields: volumeMlKgDay.error });

  const concentrationPct = solveConcentration(input.value, otherFluidsTotal, volumeMlKgDay.value);
  if (!concentrationPct.ok) return createFailure({ fields: concentrationPct.error });

  const mainBag = calculateInfusion(concentrationPct.value, volumeMlKgDay.value);
  const solution = { concentrationPct: concentrationPct.value, mainBag, otherFluidsTotal };
  return createSuccess(buildGirResult(input.value, solution, settings));
}
