import { Fraction } from 'fraction.js';

import type { GirForm } from '@/domain/gir/girForm';
import { findPeripheralOption, type PeripheralOption } from '@/domain/gir/peripheralOption';

import { buildOtherFluid } from '../../support/builders';
import { calculateGirResult } from '../../support/results';

function findOption(overrides: Partial<GirForm>): PeripheralOption | null {
  return findPeripheralOption(calculateGirResult(overrides), 12.5);
}

it('returns the rate at which the limit gives the target GIR', () => {
  expect(findOption({ volume: '60', targetGir: '6' })).toEqual({
    concentrationPct: 12.5,
    rateMlH: new Fraction('2.88'),
    volumeMlKgDay: new Fraction('69.12'),
    totalFluidsMlKgDay: new Fraction('69.12'),
  });
});

it('counts the glucose and the volume of other fluids', () => {
  expect(
    findOption({ volume: '50', targetGir: '6', otherFluids: [buildOtherFluid('0.6', '10')] }),
  ).toMatchObject({
    volumeMlKgDay: new Fraction('57.6'),
    totalFluidsMlKgDay: new Fraction('72'),
  });
});

it('returns null when the main bag is within the limit', () => {
  expect(findOption({ mode: 'reverse', runningPct: '12.5' })).toBeNull();
});

it('returns null when an other fluid also needs a central line', () => {
  expect(
    findOption({ otherFluids: [buildOtherFluid('0.1', '0'), buildOtherFluid('0.1', '20')] }),
  ).toBeNull();
});

it('is offered at exactly 150 mL/kg/day', () => {
  expect(
    findOption({ mode: 'reverse', runningPct: '25', volume: '75' })?.totalFluidsMlKgDay.toString(),
  ).toBe('150');
});

it('returns null above 150 mL/kg/day', () => {
  expect(findOption({ mode: 'reverse', runningPct: '25', volume: '75.1' })).toBeNull();
});
