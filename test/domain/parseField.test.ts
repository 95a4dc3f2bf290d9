import { Fraction } from 'fraction.js';

import type { Quantity } from '@/domain/limits';
import {
  parseQuantity,
  parseSetting,
  parseVolume,
  parseVolumeAmount,
  parseWeight,
} from '@/domain/parseField';

describe.each<[Quantity, string, string, string, string]>([
  ['weightKg', '0.29', '0.3', '10', '10.01'],
  ['targetGir', '0.49', '0.5', '25', '25.01'],
  ['intervalH', '0.99', '1', '24', '24.01'],
  ['kcalPer100', '19.9', '20', '200', '200.1'],
  ['lipidPct', '9.9', '10', '30', '30.1'],
  ['aminoGPer100', '0.9', '1', '20', '20.1'],
  ['pnAminoGPer100', '0.49', '0.5', '10', '10.1'],
])('parseQuantity for %s', (quantity, belowMin, min, max, aboveMax) => {
  it.each([min, max])('accepts the bound %s', (text) => {
    expect(parseQuantity(text, quantity).value).toEqual(new Fraction(text));
  });

  it.each([belowMin, aboveMax])('rejects %s', (text) => {
    expect(parseQuantity(text, quantity).error).toEqual({ code: 'outOfRange', quantity });
  });
});

describe('parseSetting', () => {
  it('returns canonical text', () => {
    expect(parseSetting(' 06,50 ', 'aminoGPer100').value).toBe('6.5');
  });

  it('returns the range error of its quantity', () => {
    expect(parseSetting('2', 'lipidPct').error).toEqual({
      code: 'outOfRange',
      quantity: 'lipidPct',
    });
  });
});

describe('parseWeight', () => {
  it.each([
    ['300', '0.3'],
    ['850', '0.85'],
    ['10000', '10'],
  ])('reports %s as grams, equal to %s kg', (text, expectedKg) => {
    expect(parseWeight(text).error).toEqual({
      code: 'weightInGrams',
      weightG: new Fraction(text),
      weightKg: new Fraction(expectedKg),
    });
  });

  it.each(['299', '10001'])('reports %s as out of range', (text) => {
    expect(parseWeight(text).error).toEqual({ code: 'outOfRange', quantity: 'weightKg' });
  });

  it('reads "1,250" as 1.25', () => {
    expect(parseWeight('1,250').value).toEqual(new Fraction('1.25'));
  });
});

describe('parseVolumeAmount', () => {
  it('reports both readings of "1,250"', () => {
    expect(parseVolumeAmount('1,250').error).toEqual({
      code: 'ambiguousComma',
      asThousands: new Fraction(1250),
      asDecimal: new Fraction('1.25'),
    });
  });

  it.each(['0.001', '5000'])('accepts %s', (text) => {
    expect(parseVolumeAmount(text).value).toEqual(new Fraction(text));
  });

  it.each(['0', '5000.1'])('rejects %s', (text) => {
    expect(parseVolumeAmount(text).error).toEqual({ code: 'volumeOutOfRange' });
  });
});

describe('parseVolume', () => {
  it('reports the converted volume when it is above 500 mL/kg/day', () => {
    expect(parseVolume('60', 'mL/h', new Fraction(1)).error).toEqual({
      code: 'volumePerKgTooHigh',
      volume: { amount: new Fraction(60), unit: 'mL/h' },
      volumeMlKgDay: new Fraction(1440),
    });
  });

  it('skips the per-kg limit while weightKg is undefined', () => {
    expect(parseVolume('60', 'mL/h', undefined).value).toEqual({
      amount: new Fraction(60),
      unit: 'mL/h',
    });
  });
});
