import { Fraction } from 'fraction.js';

import type { Unit } from '@/domain/precision';
import { formatExact, formatFigure, formatQuantity } from '@/format/figures';

describe('formatFigure', () => {
  it.each<[string, Unit, string]>([
    ['6.25', 'mg/kg/min', '6.3'],
    ['6.249', 'mg/kg/min', '6.2'],
    ['6.04', 'mg/kg/min', '6'],
    ['0.05', 'g/kg/day', '0.1'],
    ['1200', 'mL', '1200'],
    ['727.5', 'mOsm/L', '728'],
    ['9.994', 'mL/h', '9.99'],
    ['9.995', 'mL/h', '10'],
    ['10.45', 'mL/h', '10.5'],
    ['0', 'g/kg/day', '0'],
  ])('rounds %s %s to %s', (value, unit, expected) => {
    expect(formatFigure(new Fraction(value), unit)).toBe(expected);
  });

  it.each<[string, Unit, string]>([
    ['0.049', 'g/kg/day', 'less than 0.1'],
    ['0.004', 'mL/h', 'less than 0.01'],
    ['0.4', 'mOsm/L', 'less than 1'],
  ])('never shows %s %s as 0', (value, unit, expected) => {
    expect(formatFigure(new Fraction(value), unit)).toBe(expected);
  });
});

it('echoes a typed value unrounded', () => {
  expect(formatExact(new Fraction('0.0000000001'))).toBe('0.0000000001');
});

it('joins a figure to its unit with a no-break space', () => {
  expect(formatQuantity(new Fraction('2.5'), 'mL/h')).toBe('2.5\u00A0mL/h');
});
