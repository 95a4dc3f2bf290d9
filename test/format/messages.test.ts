import { Fraction } from 'fraction.js';

import type { FieldError } from '@/domain/fieldError';
import { describeError, describeFieldError } from '@/format/fieldMessages';
import { formatFormPrompt } from '@/format/prompts';
import { describeCentralFluids } from '@/format/routeMessages';
import { describeWarning, listWarningHeadlines } from '@/format/warningMessages';

import { normalizeSpaces } from '../support/results';

const MISSING = { code: 'missingField' } as const;
const INVALID = { code: 'volumeOutOfRange' } as const;

describe('field errors', () => {
  it.each<[string, FieldError]>([
    [
      'Enter 1250 or 1.25',
      { code: 'ambiguousComma', asThousands: new Fraction(1250), asDecimal: new Fraction('1.25') },
    ],
    ['Target GIR must be 0.5 to 25 mg/kg/min', { code: 'outOfRange', quantity: 'targetGir' }],
    [
      '60 mL/h is 1440 mL/kg/day. Check the number and its unit',
      {
        code: 'volumePerKgTooHigh',
        volume: { amount: new Fraction(60), unit: 'mL/h' },
        volumeMlKgDay: new Fraction(1440),
      },
    ],
    [
      '600 mL/kg/day is too high. Check the number and its unit',
      {
        code: 'volumePerKgTooHigh',
        volume: { amount: new Fraction(600), unit: 'mL/kg/day' },
        volumeMlKgDay: new Fraction(600),
      },
    ],
    [
      'Other fluids already give 3 mg/kg/min, which meets this target',
      { code: 'otherFluidsMeetTarget', girMgKgMin: new Fraction(3) },
    ],
    [
      'This needs glucose above 50%. The target takes at least 1.2 mL/h',
      { code: 'concentrationAbove50', minAmount: new Fraction('1.2'), unit: 'mL/h' },
    ],
    [
      'Target must be between 5% and 10% — choose other bags. No bag above the target is ticked in Settings',
      { code: 'targetOutsideBags', lowBagPct: 5, highBagPct: 10, hasStrongerBag: false },
    ],
  ])('include "%s"', (expectedText, error) => {
    expect(normalizeSpaces(describeError(error).text)).toBe(expectedText);
  });

  it('are absent for an empty calculator field', () => {
    expect(describeFieldError(MISSING)).toBeUndefined();
  });
});

describe('the prompt', () => {
  it('names every empty field', () => {
    expect(
      formatFormPrompt({ fields: { weight: MISSING, volume: MISSING, targetGir: MISSING } }, []),
    ).toBe('Enter weight, volume and target GIR');
  });

  it('names an invalid field before an empty one', () => {
    expect(formatFormPrompt({ fields: { weight: MISSING, volume: INVALID } }, [])).toBe(
      'Check the volume',
    );
  });

  it('names the incomplete row once the other fields are valid', () => {
    const errors = { fields: {}, row: { rowIndex: 1, fields: { rateMlH: MISSING } } };

    expect(formatFormPrompt(errors, ['Heparin', 'Morphine'])).toBe('Morphine: Enter rate');
  });
});

describe('warnings', () => {
  it('say "just above" for a GIR that is displayed as 12', () => {
    const { title } = describeWarning({ code: 'highGir', roundsToThreshold: true });

    expect(normalizeSpaces(title)).toBe('GIR is just above 12 mg/kg/min');
  });

  it('are ordered as danger, central line, caution', () => {
    const headlines = listWarningHeadlines(
      [{ code: 'highFluids' }, { code: 'highGir', roundsToThreshold: false }],
      'central',
    );

    expect(headlines.map(({ title }) => normalizeSpaces(title))).toEqual([
      'GIR is above 12 mg/kg/min',
      'Central line needed',
      'Total fluids are above 200 mL/kg/day',
    ]);
  });

  it('name three central fluids and count the rest', () => {
    expect(describeCentralFluids(['A', 'B', 'C', 'D', 'E'], 10)).toBe(
      'Glucose in A, B, C and 2 more is above the 10% peripheral limit',
    );
  });
});
