import type { BagPart, Recipe } from '@/domain/mixer/recipe';
import {
  addParentheses,
  createOperand,
  joinTerms,
  type CalculationStep,
} from '@/format/calculationStep';
import { appendUnit, formatExact, formatExactQuantity, formatQuantity } from '@/format/figures';

const UNROUNDED_DECIMAL_COUNT = 4;

const PART_NAMES = {
  make: { base: 'weaker', additive: 'stronger' },
  adjust: { base: 'current', additive: 'additive' },
};

/** Formats the additive's volume before and after rounding: "6.25 mL, rounded to 6.3 mL". */
function formatRounding({ unroundedAdditiveMl, additive }: Recipe): string {
  const roundedVolume = formatQuantity(additive.volumeMl, 'mL');
  if (unroundedAdditiveMl.equals(additive.volumeMl)) return roundedVolume;

  const truncatedMl = unroundedAdditiveMl.floor(UNROUNDED_DECIMAL_COUNT);
  const figure = truncatedMl.equals(unroundedAdditiveMl)
    ? formatExact(truncatedMl)
    : `${truncatedMl.toFixed(UNROUNDED_DECIMAL_COUNT)}…`;
  return `${appendUnit(figure, 'mL')}, rounded to ${roundedVolume}`;
}

function buildAdditiveStep(recipe: Recipe): CalculationStep {
  const { mode, basePct, additivePct, targetPct, volumeMl } = recipe.input;
  const base = createOperand(PART_NAMES[mode].base, basePct);
  const additive = createOperand(PART_NAMES[mode].additive, additivePct);
  const target = createOperand('target', targetPct);

  // For a dilution both differences are reversed, so that neither is negative.
  const isDilution = additivePct.lt(basePct);
  const change = isDilution ? joinTerms(base, '−', target) : joinTerms(target, '−', base);
  const range = isDilution ? joinTerms(base, '−', additive) : joinTerms(additive, '−', base);
  return {
    name: mode === 'make' ? 'Stronger part' : 'Remove and add',
    expression: joinTerms(
      createOperand('volume', volumeMl),
      '×',
      addParentheses(change),
      '÷',
      addParentheses(range),
    ),
    result: formatRounding(recipe),
  };
}

function buildGlucoseStep(name: string, part: BagPart): CalculationStep {
  const volume = createOperand('mL', part.volumeMl);
  return {
    name,
    expression: joinTerms(volume, '×', createOperand('glucose %', part.concentrationPct), '÷', 100),
    result: formatExactQuantity(part.glucoseG, 'g'),
  };
}

/** Lists the lines of Working: the two volumes, the glucose in each, and the back-check. */
export function listMixerSteps(recipe: Recipe): CalculationStep[] {
  const { input, base, additive } = recipe;
  const isMake = input.mode === 'make';
  const volume = createOperand('volume', input.volumeMl);
  const totalGlucose = {
    formula: 'total grams',
    figures: `(${formatExact(base.glucoseG)} + ${formatExact(additive.glucoseG)})`,
  };

  return [
    buildAdditiveStep(recipe),
    {
      name: isMake ? 'Weaker part' : 'Left in the bag',
      expression: joinTerms(
        volume,
        '−',
        createOperand(isMake ? 'stronger part' : 'removed', additive.volumeMl),
      ),
      result: formatQuantity(base.volumeMl, 'mL'),
    },
    buildGlucoseStep(isMake ? 'Glucose in weaker part' : 'Glucose left', base),
    buildGlucoseStep(isMake ? 'Glucose in stronger part' : 'Glucose added', additive),
    {
      name: 'Strength',
      expression: joinTerms(totalGlucose, '×', 100, '÷', volume),
      result: formatQuantity(recipe.actualPct, '%'),
    },
  ];
}
