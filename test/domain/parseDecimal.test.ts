import { Fraction } from 'fraction.js';

import { convertToDecimalText, hasAmbiguousComma, parseDecimal } from '@/domain/parseDecimal';

describe('parseDecimal', () => {
  it.each([
    ['1.05', '1.05'],
    ['1,05', '1.05'],
    ['.05', '0.05'],
    [',05', '0.05'],
    ['5.', '5'],
    ['007', '7'],
    [' 1.2\t', '1.2'],
    ['\u00A01.2\n', '1.2'],
    ['1,250', '1.25'],
    ['١٫٠٩', '1.09'],
    ['۱٫۰۹', '1.09'],
    ['１．０９', '1.09'],
    ['1.0000000001', '1.0000000001'],
  ])('reads %j as %s', (text, expected) => {
    expect(parseDecimal(text)).toEqual({ ok: true, value: new Fraction(expected) });
  });

  it.each([
    ['abc', 'nonDigit'],
    ['1.2kg', 'nonDigit'],
    ['1e1', 'nonDigit'],
    ['0x10', 'nonDigit'],
    ['Infinity', 'nonDigit'],
    ['1/2', 'nonDigit'],
    ['1_0', 'nonDigit'],
    ['1.(3)', 'nonDigit'],
    ['1²', 'nonDigit'],
    ['1-2', 'nonDigit'],
    ['-1', 'sign'],
    ['+1', 'sign'],
    ['−1', 'sign'],
    ['1 2', 'space'],
    ['1.2.3', 'separators'],
    ['1,250.3', 'separators'],
    ['1..2', 'separators'],
    ['1.00000000001', 'tooLong'],
  ])('rejects %j with cause %s', (text, cause) => {
    expect(parseDecimal(text)).toEqual({ ok: false, error: { code: 'invalidNumber', cause } });
  });

  it.each(['', '  '])('reports %j as missing', (text) => {
    expect(parseDecimal(text).error).toEqual({ code: 'missingField' });
  });

  it.each(['.', ',', '٫'])('reports %j as a lone separator', (text) => {
    expect(parseDecimal(text).error).toEqual({ code: 'loneSeparator' });
  });
});

describe('hasAmbiguousComma', () => {
  it.each(['1,250', ' 12,500 ', '١,٢٥٠'])('is true for %j', (text) => {
    expect(hasAmbiguousComma(text)).toBe(true);
  });

  it.each(['0,250', '01,250', ',250', '1,25', '1,2500', '1.250', '١٫٢٥٠'])(
    'is false for %j',
    (text) => {
      expect(hasAmbiguousComma(text)).toBe(false);
    },
  );
});

describe('convertToDecimalText', () => {
  it('writes a leading zero and no trailing zero', () => {
    expect(convertToDecimalText(new Fraction('.850'))).toBe('0.85');
  });

  it('keeps every decimal of a 12-character value', () => {
    expect(convertToDecimalText(new Fraction('9.9999999999'))).toBe('9.9999999999');
  });

  it('drops the decimals that exceed the field length', () => {
    expect(convertToDecimalText(new Fraction('123.456789019999'))).toBe('123.45678901');
  });
});
