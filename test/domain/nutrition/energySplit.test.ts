import type { SourceForm } from '@/domain/nutrition/sourceForm';

import { buildSource } from '../../support/builders';
import { calculateTotals } from '../../support/results';

function listRoundedShares(sources: SourceForm[]): number[] | undefined {
  return calculateTotals(sources).energySplit?.map((share) => share.roundedPct);
}

function buildFeed(carbPer100: string, proteinPer100: string, fatPer100: string): SourceForm {
  return buildSource('fortified', '100', {
    kcalPer100: '80',
    carbPer100,
    proteinPer100,
    fatPer100,
  });
}

it('weights IV glucose, amino acids and lipid at 3.4, 4 and 10 kcal/g', () => {
  const sources = [
    buildSource('ivGlucose', '100', { glucosePct: '10' }),
    buildSource('amino', '40'),
    buildSource('lipid', '25'),
  ];

  expect(listRoundedShares(sources)).toEqual([34, 16, 50]);
});

it('weights feed carbohydrate, protein and fat at 4, 4 and 9 kcal/g', () => {
  expect(listRoundedShares([buildFeed('10', '6', '4')])).toEqual([40, 24, 36]);
});

it('adds IV energy to feed energy', () => {
  expect(listRoundedShares([buildFeed('15', '5', '0'), buildSource('lipid', '10')])).toEqual([
    60, 20, 20,
  ]);
});

it('rounds up the largest remainders, so that 20.6, 20.7 and 58.7 add up to 100', () => {
  expect(listRoundedShares([buildFeed('4.635', '4.6575', '5.87')])).toEqual([20, 21, 59]);
});

it('is null when a feed leaves a nutrient blank', () => {
  expect(calculateTotals([buildFeed('8', '2', '')]).energySplit).toBeNull();
});

it('is null when the sources hold no energy', () => {
  expect(calculateTotals([buildSource('drug', '10')]).energySplit).toBeNull();
});
