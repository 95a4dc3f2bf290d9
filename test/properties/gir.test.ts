import * as fc from 'fast-check';
import { Fraction } from 'fraction.js';

import type { GirForm } from '@/domain/gir/girForm';
import { evaluateGir, type GirOutcome } from '@/domain/gir/girResult';
import { findPeripheralOption } from '@/domain/gir/peripheralOption';
import { buildRateTable } from '@/domain/gir/rateTable';
import { formatExact, formatFigure } from '@/format/figures';

import { checkProperty, generateDecimalText, girCaseArbitrary } from './arbitraries';
import { calculateGirResult } from '../support/results';

function getDistance(first: Fraction, second: Fraction): number {
  return first.sub(second).abs().valueOf();
}

/** Enters a displayed strength and volume in Find GIR, and returns the displayed GIR. */
function findDisplayedGir(
  { form, weightKg }: { form: GirForm; weightKg: string },
  concentrationPct: Fraction | number,
  volumeMlKgDay: Fraction,
): Fraction {
  const reverseForm: Partial<GirForm> = {
    mode: 'reverse',
    runningPct: formatExact(concentrationPct),
    volume: formatFigure(volumeMlKgDay, 'mL/kg/day'),
    otherFluids: form.otherFluids,
  };
  return calculateGirResult(reverseForm, weightKg).girMgKgMin.round(1);
}

it('returns the target from forward then reverse, to within the 0.05% rounding of the bag', () => {
  checkProperty(girCaseArbitrary, ({ form, weightKg, result }) => {
    fc.pre(form.mode === 'forward');
    const runningPct = formatExact(result.concentrationPct);
    const tolerance = result.mainBag.volumeMlKgDay.mul('0.05').div(144).valueOf();

    const reverseResult = calculateGirResult({ ...form, mode: 'reverse', runningPct }, weightKg);

    expect(getDistance(reverseResult.girMgKgMin, new Fraction(form.targetGir))).toBeLessThanOrEqual(
      tolerance,
    );
  });
});

it('gives the same figures for one volume in each of the three units', () => {
  const omitInput = ({ value }: GirOutcome): object => ({ ...value, input: undefined });

  checkProperty(
    fc.tuple(girCaseArbitrary, generateDecimalText(1, 8)),
    ([{ form, weightKg, settings }, rateMlKgH]) => {
      const rateMlH = new Fraction(rateMlKgH).mul(weightKg);
      const evaluateInUnit = (volumeUnit: GirForm['volumeUnit'], amount: Fraction): GirOutcome =>
        evaluateGir({ ...form, volumeUnit, volume: amount.toString() }, weightKg, settings);
      const expected = evaluateInUnit('mL/h', rateMlH);
      fc.pre(expected.ok);

      expect(omitInput(evaluateInUnit('mL/day', rateMlH.mul(24)))).toEqual(omitInput(expected));
      expect(omitInput(evaluateInUnit('mL/kg/day', new Fraction(rateMlKgH).mul(24)))).toEqual(
        omitInput(expected),
      );
    },
  );
});

it('delivers the displayed GIR, to within 0.1, from the peripheral option', () => {
  checkProperty(girCaseArbitrary, (girCase) => {
    const option = findPeripheralOption(girCase.result, girCase.settings.peripheralLimitPct);
    fc.pre(option !== null);

    const gir = findDisplayedGir(girCase, option.concentrationPct, option.volumeMlKgDay);

    expect(getDistance(gir, girCase.result.girMgKgMin.round(1))).toBeLessThanOrEqual(0.1);
  });
});

it('delivers the displayed GIR, to within 0.1, from every rate table cell', () => {
  checkProperty(girCaseArbitrary, (girCase) => {
    const { rows } = buildRateTable(girCase.result, girCase.settings.peripheralLimitPct);

    const distances = rows.flatMap(({ cells, volumeMlKgDay }) =>
      cells.map(({ column, girMgKgMin }) =>
        getDistance(
          findDisplayedGir(girCase, column.concentrationPct, volumeMlKgDay),
          girMgKgMin.round(1),
        ),
      ),
    );

    expect(Math.max(...distances)).toBeLessThanOrEqual(0.1);
  });
});
