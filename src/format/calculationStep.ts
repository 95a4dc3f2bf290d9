import type { Fraction } from 'fraction.js';

import { formatExact } from './figures';

/** The same arithmetic expression written twice: with names, and with figures. */
export interface Expression {
  formula: string;
  figures: string;
}

/** One line of Working. Evaluating expression.figures and rounding gives `result`. */
export interface CalculationStep {
  name: string;
  expression: Expression;
  result: string;
}

/** Creates a named operand. `value` must be typed, prescribed or exact: it is never rounded. */
export function createOperand(name: string, value: Fraction): Expression {
  return { formula: name, figures: formatExact(value) };
}

/** Joins expressions, constants and operators with spaces. */
export function joinTerms(...terms: (Expression | number | '+' | '−' | '×' | '÷')[]): Expression {
  const joinText = (key: keyof Expression): string =>
    terms.map((term) => (typeof term === 'object' ? term[key] : term)).join(' ');
  return { formula: joinText('formula'), figures: joinText('figures') };
}

/** Adds or subtracts `term`, unless it is null. */
export function appendTerm(
  base: Expression,
  operator: '+' | '−',
  term: Expression | null,
): Expression {
  return term ? joinTerms(base, operator, term) : base;
}

export function hasOperator({ figures }: Expression): boolean {
  return /[+−×÷]/.test(figures);
}

/** Wraps `expression` in parentheses, unless it is a single operand. */
export function addParentheses(expression: Expression): Expression {
  if (!hasOperator(expression)) return expression;
  return { formula: `(${expression.formula})`, figures: `(${expression.figures})` };
}
