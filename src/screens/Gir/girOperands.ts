import type { Fraction } from 'fraction.js';

import type { GirInput } from '@/domain/gir/girForm';
import type { GirResult } from '@/domain/gir/girResult';
import { convertFromMlKgDay, HOURS_PER_DAY } from '@/domain/volume';
import {
  addParentheses,
  appendTerm,
  createOperand,
  joinTerms,
  type Expression,
} from '@/format/calculationStep';

const MINUTES_PER_HOUR = 60;
const MG_PER_G = 1000;

/** The quantities that Working uses, each written out from typed or exact values. */
export interface GirOperands {
  concentration: Expression;
  /** The main bag, in mL/kg/day. */
  volume: Expression;
  /** The main bag, in mL/h. */
  rate: Expression;
  totalFluids: Expression;
  /** In mg/kg/min. Null when the other fluids hold no glucose. */
  otherGir: Expression | null;
  /** In g/kg/day. Null when the other fluids hold no glucose. */
  otherGlucose: Expression | null;
}

export function getOtherRateMlH({ otherFluidsTotal, input }: GirResult): Fraction {
  return convertFromMlKgDay(otherFluidsTotal.volumeMlKgDay, 'mL/h', input.weightKg);
}

export function getOtherGlucoseMgH({ otherFluidsTotal, input }: GirResult): Fraction {
  return otherFluidsTotal.girMgKgMin.mul(MINUTES_PER_HOUR).mul(input.weightKg);
}

function expressTypedVolume(
  { volume }: GirInput,
  weight: Expression,
): { mlKgDay: Expression; mlH: Expression } {
  const amount = createOperand(volume.unit, volume.amount);
  switch (volume.unit) {
    case 'mL/kg/day':
      return { mlKgDay: amount, mlH: joinTerms(amount, '×', weight, '÷', HOURS_PER_DAY) };
    case 'mL/day':
      return {
        mlKgDay: joinTerms(amount, '÷', weight),
        mlH: joinTerms(amount, '÷', HOURS_PER_DAY),
      };
    case 'mL/h':
      return { mlKgDay: joinTerms(amount, '×', HOURS_PER_DAY, '÷', weight), mlH: amount };
  }
}

export function buildGirOperands(result: GirResult): GirOperands {
  const { input, otherFluidsTotal } = result;
  const weight = createOperand('weight', input.weightKg);
  const typedVolume = expressTypedVolume(input, weight);

  const otherRate = createOperand('other mL/h', getOtherRateMlH(result));
  const otherMgH = createOperand('other mg/h', getOtherGlucoseMgH(result));
  const otherVolume = addParentheses(joinTerms(otherRate, '×', HOURS_PER_DAY, '÷', weight));
  const otherGir = addParentheses(joinTerms(otherMgH, '÷', MINUTES_PER_HOUR, '÷', weight));
  const otherGlucose = addParentheses(
    joinTerms(otherMgH, '×', HOURS_PER_DAY, '÷', MG_PER_G, '÷', weight),
  );
  const hasOtherGlucose = otherFluidsTotal.girMgKgMin.gt(0);

  const commonOperands = {
    concentration: createOperand('glucose %', result.concentrationPct),
    otherGir: hasOtherGlucose ? otherGir : null,
    otherGlucose: hasOtherGlucose ? otherGlucose : null,
  };
  if (input.volumeIncludesOtherFluids) {
    return {
      ...commonOperands,
      volume: addParentheses(joinTerms(typedVolume.mlKgDay, '−', otherVolume)),
      rate: joinTerms(typedVolume.mlH, '−', otherRate),
      totalFluids: typedVolume.mlKgDay,
    };
  }
  return {
    ...commonOperands,
    volume: addParentheses(typedVolume.mlKgDay),
    rate: typedVolume.mlH,
    totalFluids: appendTerm(
      typedVolume.mlKgDay,
      '+',
      input.otherFluids.length > 0 ? otherVolume : null,
    ),
  };
}
