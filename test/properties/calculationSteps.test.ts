import { Fraction } from 'fraction.js';

import type { CalculationStep } from '@/format/calculationStep';
import { listGirSteps } from '@/screens/Gir/girCalculationSteps';
import { listMixerSteps } from '@/screens/Mixer/mixerCalculationSteps';

import { checkProperty, girCaseArbitrary, recipeArbitrary } from './arbitraries';

const OPERATIONS = { '+': 'add', '−': 'sub', '×': 'mul', '÷': 'div' } as const;
const INNERMOST_PARENTHESES = /\(([^()]*)\)/;

/** Evaluates as a pocket calculator does: parentheses first, then strictly left to right. */
function evaluateFigures(figures: string): Fraction {
  if (INNERMOST_PARENTHESES.test(figures)) {
    return evaluateFigures(
      figures.replace(INNERMOST_PARENTHESES, (_, inner) => evaluateFigures(inner).toFraction()),
    );
  }
  return [...`+ ${figures}`.matchAll(/(\S) (\S+)/g)].reduce(
    (value, [, operator, operand = '']) =>
      value[OPERATIONS[operator as keyof typeof OPERATIONS]](operand),
    new Fraction(0),
  );
}

/** Returns the decimals to compare: those printed, and at least those that the unit promises. */
function countDecimals(result: string, figure: string): number {
  const printedCount = figure.split('.')[1]?.length ?? 0;
  if (result.endsWith('mOsm/L')) return printedCount;
  return Math.max(printedCount, result.endsWith('mL/h') && Number(figure) < 10 ? 2 : 1);
}

function isReproducible({ expression, result }: CalculationStep): boolean {
  const value = evaluateFigures(expression.figures);
  const [figure = ''] = /[\d.]+/.exec(result) ?? [];
  const decimalCount = countDecimals(result, figure);

  if (result.startsWith('less than')) return value.gt(0) && value.lt(figure);
  if (result.includes('…')) return value.floor(decimalCount).equals(figure);
  return value.round(decimalCount).equals(figure);
}

it('detects a line that does not reproduce', () => {
  const expression = { formula: '', figures: '6 × 144 ÷ (70 − 10)' };

  expect(isReproducible({ name: '', expression, result: '14%' })).toBe(false);
});

it('reproduces every GIR line from its printed figures', () => {
  checkProperty(girCaseArbitrary, ({ result, settings }) => {
    expect(
      listGirSteps(result, settings.glucoseLabelling).filter((step) => !isReproducible(step)),
    ).toEqual([]);
  });
});

it('reproduces every Mixer line from its printed figures', () => {
  checkProperty(recipeArbitrary, (recipe) => {
    expect(listMixerSteps(recipe).filter((step) => !isReproducible(step))).toEqual([]);
  });
});
