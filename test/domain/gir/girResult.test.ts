import { Fraction } from 'fraction.js';

import type { FormErrors } from '@/domain/fieldError';
import { createOtherFluid, EMPTY_GIR_FORM, type GirForm } from '@/domain/gir/girForm';
import { evaluateGir } from '@/domain/gir/girResult';

import { buildGirForm, buildOtherFluid, buildSettings } from '../../support/builders';
import { calculateGirResult, listWarningCodes } from '../../support/results';

function getErrors(overrides: Partial<GirForm>, weightKg = '1'): FormErrors | undefined {
  return evaluateGir(buildGirForm(overrides), weightKg, buildSettings()).error;
}

describe('validation', () => {
  it('reports every required field of the empty form as missing', () => {
    const missing = { code: 'missingField' };

    expect(getErrors(EMPTY_GIR_FORM, '')).toEqual({
      fields: { weight: missing, volume: missing, targetGir: missing },
    });
  });

  it('ignores runningPct in forward mode', () => {
    expect(getErrors({ mode: 'forward', runningPct: 'abc' })).toBeUndefined();
  });

  it('ignores targetGir in reverse mode', () => {
    expect(getErrors({ mode: 'reverse', targetGir: 'abc' })).toBeUndefined();
  });

  it('reports the index of the first incomplete other fluid', () => {
    const otherFluids = [
      buildOtherFluid('0.5', '0'),
      buildOtherFluid('', '0'),
      buildOtherFluid('1', ''),
    ];

    expect(getErrors({ otherFluids })?.row).toEqual({
      rowIndex: 1,
      fields: { rateMlH: { code: 'missingField' } },
    });
  });

  it('starts a new other fluid with no rate and 0% glucose', () => {
    expect(createOtherFluid('a')).toEqual({ id: 'a', label: '', rateMlH: '', glucosePct: '0' });
  });
});

describe('forward mode', () => {
  it('returns route "peripheral" at exactly the limit, where binary floats exceed it', () => {
    expect(calculateGirResult({ volume: '2.4', volumeUnit: 'mL/h', targetGir: '5' }).route).toBe(
      'peripheral',
    );
  });

  it('takes the route from the rounded concentration: 12.528 is prescribed as 12.5', () => {
    expect(calculateGirResult({ volume: '100', targetGir: '8.7' }).route).toBe('peripheral');
  });

  it('tests the target against 12, although the rounded concentration delivers more', () => {
    const result = calculateGirResult({ volume: '100', targetGir: '12' });

    expect(result.deliveredGirMgKgMin.toFixed(3)).toBe('12.014');
    expect(result.warnings).toEqual([]);
  });

  it('reports the GIR of other fluids that meet the target', () => {
    const errors = getErrors({ targetGir: '2', otherFluids: [buildOtherFluid('1.5', '10')] });

    expect(errors).toEqual({
      fields: { targetGir: { code: 'otherFluidsMeetTarget', girMgKgMin: new Fraction('2.5') } },
    });
  });

  it('accepts a concentration that rounds to 50%', () => {
    expect(
      calculateGirResult({ volume: '28.78', targetGir: '10' }).concentrationPct.toString(),
    ).toBe('50');
  });

  it.each([
    ['mL/kg/day', '20.5'],
    ['mL/day', '14.4'],
    ['mL/h', '0.6'],
  ] as const)(
    'reports the smallest volume in %s, rounded up, for more than 50%%',
    (unit, expectedAmount) => {
      const errors = getErrors({ volume: '0.1', volumeUnit: unit, targetGir: '7.1' }, '0.7');

      expect(errors?.fields.volume).toEqual({
        code: 'concentrationAbove50',
        minAmount: new Fraction(expectedAmount),
        unit,
      });
    },
  );
});

describe('reverse mode', () => {
  it('returns no warning at exactly GIR 12, where binary floats exceed it', () => {
    expect(
      calculateGirResult({ mode: 'reverse', volume: '10.8', volumeUnit: 'mL/h' }, '1.5').warnings,
    ).toEqual([]);
  });

  it('does not call a running bag hypotonic', () => {
    expect(listWarningCodes(calculateGirResult({ mode: 'reverse', runningPct: '2.5' }))).toEqual(
      [],
    );
  });
});

describe('both modes', () => {
  it('returns route "central" for one strong other fluid, however much the line dilutes it', () => {
    const result = calculateGirResult({
      volume: '150',
      otherFluids: [buildOtherFluid('0.01', '20')],
    });

    expect(result.route).toBe('central');
  });

  it('rounds dailyBagVolumeMl up to 0.1 mL', () => {
    expect(calculateGirResult({ volume: '61' }, '0.71').dailyBagVolumeMl.toString()).toBe('43.4');
  });

  it('uses 55.5 mOsm/L per 1% for anhydrous glucose', () => {
    const result = calculateGirResult(
      { mode: 'reverse' },
      '1',
      buildSettings({ glucoseLabelling: 'anhydrous' }),
    );

    expect(result.osmolarity.toString()).toBe('555');
  });
});

describe('volumeIncludesOtherFluids', () => {
  const allowance = { volumeIncludesOtherFluids: true, otherFluids: [buildOtherFluid('1', '0')] };

  it('gives the main bag the remainder of the allowance', () => {
    const otherFluids = [
      buildOtherFluid('0.39', '0'),
      buildOtherFluid('0.5', '0'),
      buildOtherFluid('0.1', '5'),
      buildOtherFluid('0.2', '10'),
    ];

    const result = calculateGirResult(
      { ...allowance, otherFluids, volume: '120', targetGir: '6' },
      '0.62',
    );

    expect(result.concentrationPct.toString()).toBe('10.4');
    expect(result.rateMlH.toString()).toBe('1.91');
  });

  it('keeps total fluids equal to the allowance', () => {
    expect(calculateGirResult({ ...allowance, volume: '120' }).totalFluidsMlKgDay.toString()).toBe(
      '120',
    );
  });

  it.each(['1', '0.9'])('rejects an allowance of %s mL/h that leaves no volume', (volume) => {
    expect(getErrors({ ...allowance, volume, volumeUnit: 'mL/h' })).toEqual({
      fields: {
        volume: { code: 'otherFluidsUseAllVolume', amount: new Fraction(1), unit: 'mL/h' },
      },
    });
  });

  it.each([
    [true, '52.8'],
    [false, '28.8'],
  ])(
    'when %s, gives %s mL/kg/day as the smallest volume to type',
    (volumeIncludesOtherFluids, expectedAmount) => {
      const errors = getErrors({
        ...allowance,
        volumeIncludesOtherFluids,
        volume: '25',
        targetGir: '10',
      });

      expect(errors?.fields.volume).toMatchObject({ minAmount: new Fraction(expectedAmount) });
    },
  );

  it('is ignored without other fluids', () => {
    expect(
      calculateGirResult({ ...allowance, otherFluids: [] }).input.volumeIncludesOtherFluids,
    ).toBe(false);
  });
});
