import type { GirResult } from '@/domain/gir/girResult';
import { GIR_DIVISOR, GLUCOSE_FACTORS } from '@/domain/glucose';
import type { GlucoseLabelling } from '@/domain/settings';
import {
  addParentheses,
  appendTerm,
  createOperand,
  hasOperator,
  joinTerms,
  type CalculationStep,
} from '@/format/calculationStep';
import { formatExact, formatExactQuantity, formatPct, formatQuantity } from '@/format/figures';

import {
  buildGirOperands,
  getOtherGlucoseMgH,
  getOtherRateMlH,
  type GirOperands,
} from './girOperands';

const MG_PER_ML_PER_PCT = 10;

/** Both sums are terminating decimals, so they are shown unrounded and reused by later steps. */
function listOtherFluidSteps(result: GirResult): CalculationStep[] {
  const { otherFluids } = result.input;
  const rates = otherFluids.map((fluid) => formatExact(fluid.rateMlH));
  const glucoseProducts = otherFluids
    .filter((fluid) => fluid.glucosePct.gt(0))
    .map(
      (fluid) =>
        `(${formatExact(fluid.rateMlH)} × ${formatExact(fluid.glucosePct)} × ${MG_PER_ML_PER_PCT})`,
    );

  const rateStep = {
    name: 'Other mL/h',
    expression: { formula: 'sum of the other fluids’ rates', figures: rates.join(' + ') },
    result: formatExactQuantity(getOtherRateMlH(result), 'mL/h'),
  };
  const glucoseStep = {
    name: 'Other mg/h',
    expression: {
      formula: `sum of (rate × glucose % × ${MG_PER_ML_PER_PCT})`,
      figures: glucoseProducts.join(' + '),
    },
    result: formatExactQuantity(getOtherGlucoseMgH(result), 'mg/h'),
  };
  return [
    ...(rates.length > 1 ? [rateStep] : []),
    ...(glucoseProducts.length > 0 ? [glucoseStep] : []),
  ];
}

function buildConcentrationStep(
  result: GirResult,
  { volume, otherGir }: GirOperands,
): CalculationStep {
  const targetGir = createOperand('GIR', result.girMgKgMin);
  const mainBagGir = addParentheses(appendTerm(targetGir, '−', otherGir));
  return {
    name: 'Concentration',
    expression: joinTerms(mainBagGir, '×', GIR_DIVISOR, '÷', volume),
    result: formatPct(result.concentrationPct),
  };
}

function buildGirStep(
  result: GirResult,
  { concentration, volume, otherGir }: GirOperands,
): CalculationStep {
  return {
    name: 'GIR delivered',
    expression: appendTerm(joinTerms(concentration, '×', volume, '÷', GIR_DIVISOR), '+', otherGir),
    result: formatQuantity(result.deliveredGirMgKgMin, 'mg/kg/min'),
  };
}

function listSupportingSteps(
  result: GirResult,
  operands: GirOperands,
  labelling: GlucoseLabelling,
): CalculationStep[] {
  const { concentration, volume, rate, totalFluids, otherGlucose } = operands;
  const steps = [
    { name: 'Rate', expression: rate, result: formatQuantity(result.rateMlH, 'mL/h') },
    {
      name: 'Glucose',
      expression: appendTerm(joinTerms(concentration, '×', volume, '÷', 100), '+', otherGlucose),
      result: formatQuantity(result.glucoseGKgDay, 'g/kg/day'),
    },
    {
      name: 'Total fluids',
      expression: totalFluids,
      result: formatQuantity(result.totalFluidsMlKgDay, 'mL/kg/day'),
    },
    {
      name: 'Osmolarity',
      expression: joinTerms(concentration, '×', GLUCOSE_FACTORS[labelling].osmolarityPerPct),
      result: formatQuantity(result.osmolarity, 'mOsm/L'),
    },
  ];
  // A step without an operator would only repeat the typed volume.
  return steps.filter((step) => hasOperator(step.expression));
}

/** Lists the lines of Working. Forward mode ends with the GIR of the rounded concentration. */
export function listGirSteps(result: GirResult, labelling: GlucoseLabelling): CalculationStep[] {
  const operands = buildGirOperands(result);
  const otherFluidSteps = listOtherFluidSteps(result);
  const supportingSteps = listSupportingSteps(result, operands, labelling);
  const girStep = buildGirStep(result, operands);

  return result.input.mode === 'forward'
    ? [...otherFluidSteps, buildConcentrationStep(result, operands), ...supportingSteps, girStep]
    : [...otherFluidSteps, girStep, ...supportingSteps];
}
