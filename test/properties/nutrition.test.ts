import * as fc from 'fast-check';

import { convertGirToSources } from '@/domain/nutrition/girSources';

import {
  checkProperty,
  generateDecimalText,
  generateSources,
  girCaseArbitrary,
  weightArbitrary,
} from './arbitraries';
import { createRowId } from '../support/builders';
import { calculateTotals } from '../support/results';

const sourcesArbitrary = generateSources(generateDecimalText);

it('gives the same totals for the sources in any order', () => {
  const permutationArbitrary = sourcesArbitrary.chain((sources) =>
    fc.tuple(
      fc.constant(sources),
      fc.shuffledSubarray(sources, { minLength: sources.length }),
      weightArbitrary,
    ),
  );

  checkProperty(permutationArbitrary, ([sources, shuffledSources, weightKg]) => {
    const expected = calculateTotals(sources, weightKg);

    expect(calculateTotals(shuffledSources, weightKg)).toEqual({
      ...expected,
      sources: expect.any(Array),
    });
  });
});

it('splits energy into shares that add up to 100', () => {
  checkProperty(sourcesArbitrary, (sources) => {
    const { energySplit } = calculateTotals(sources);
    fc.pre(energySplit !== null);

    expect(energySplit.reduce((sum, share) => sum + share.roundedPct, 0)).toBe(100);
  });
});

it('gives an infusion copied from the GIR screen exactly the same GIR and volume', () => {
  checkProperty(girCaseArbitrary, ({ result, weightKg }) => {
    const { iv } = calculateTotals(convertGirToSources(result, createRowId), weightKg);

    expect(iv).toMatchObject({
      girMgKgMin: result.deliveredGirMgKgMin,
      fluidMlKgDay: result.totalFluidsMlKgDay,
    });
  });
});
