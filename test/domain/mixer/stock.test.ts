import { Fraction } from 'fraction.js';

import {
  findNearestPair,
  listWeakerOptions,
  pickHighBag,
  pickLowBag,
  restrictPairToStock,
  type StockPair,
} from '@/domain/mixer/stock';
import { STOCK_BAGS_PCT, toggleStockBag } from '@/domain/settings';

const ALL_BAGS = [5, 10, 20, 50];

/** Every non-empty subset of the four bags, one per bit mask. */
const STOCK_SETS = Array.from({ length: 15 }, (_, index) => ({
  stockBags: STOCK_BAGS_PCT.filter((_pct, bit) => (index + 1) & (1 << bit)),
}));

function createPair([lowBagPct, highBagPct]: readonly [number, number]): StockPair {
  return { lowBagPct, highBagPct };
}

function listValidPairs(stockBags: readonly number[]): StockPair[] {
  return [0, ...stockBags].flatMap((lowBagPct) =>
    stockBags.filter((pct) => pct > lowBagPct).map((highBagPct) => ({ lowBagPct, highBagPct })),
  );
}

it('offers water and all but the strongest bag as the weaker option', () => {
  expect(listWeakerOptions(ALL_BAGS)).toEqual([0, 5, 10, 20]);
});

describe('findNearestPair', () => {
  it.each([
    ['12', [10, 20]],
    ['10', [5, 20]],
    ['35', [20, 50]],
    ['1.25', [5, 10]],
    ['50', [20, 50]],
  ] as const)('selects for target %s the bags %j', (targetPct, expectedPair) => {
    expect(findNearestPair(ALL_BAGS, new Fraction(targetPct))).toEqual(createPair(expectedPair));
  });

  it('selects the two weakest bags without a target', () => {
    expect(findNearestPair(ALL_BAGS, undefined)).toEqual(createPair([5, 10]));
  });

  it('selects water when there is one stock bag', () => {
    expect(findNearestPair([50], new Fraction(9))).toEqual(createPair([0, 50]));
  });
});

describe('a pick, starting from 10% and 20%', () => {
  it.each([
    [5, [5, 20]],
    [20, [20, 50]],
  ] as const)('of weaker bag %d gives %j', (pct, expectedPair) => {
    expect(pickLowBag(ALL_BAGS, createPair([10, 20]), pct)).toEqual(createPair(expectedPair));
  });

  it.each([
    [50, [10, 50]],
    [10, [5, 10]],
    [5, [0, 5]],
  ] as const)('of stronger bag %d gives %j', (pct, expectedPair) => {
    expect(pickHighBag(ALL_BAGS, createPair([10, 20]), pct)).toEqual(createPair(expectedPair));
  });
});

describe('restrictPairToStock', () => {
  it.each([
    { pair: [10, 20], stockBags: [5, 10, 20], expectedPair: [10, 20] },
    { pair: [10, 20], stockBags: [5, 20, 50], expectedPair: [5, 20] },
    { pair: [10, 20], stockBags: [5, 10, 50], expectedPair: [5, 10] },
    { pair: [10, 20], stockBags: [20, 50], expectedPair: [20, 50] },
    { pair: [10, 20], stockBags: [10], expectedPair: [0, 10] },
    { pair: [0, 20], stockBags: [5, 10], expectedPair: [0, 10] },
  ] as const)(
    'turns $pair into $expectedPair for stock $stockBags',
    ({ pair, stockBags, expectedPair }) => {
      expect(restrictPairToStock(stockBags, createPair(pair))).toEqual(createPair(expectedPair));
    },
  );
});

describe.each(STOCK_SETS)('with stock $stockBags', ({ stockBags }) => {
  const validPairs = listValidPairs(stockBags);

  it('follows any target with a valid pair', () => {
    const pairs = Array.from({ length: 52 }, (_, pct) =>
      findNearestPair(stockBags, new Fraction(pct)),
    );

    expect(validPairs).toEqual(expect.arrayContaining(pairs));
  });

  it('keeps the pair valid after any pick', () => {
    const pairs = validPairs.flatMap((pair) => [
      ...listWeakerOptions(stockBags).map((pct) => pickLowBag(stockBags, pair, pct)),
      ...stockBags.map((pct) => pickHighBag(stockBags, pair, pct)),
    ]);

    expect(validPairs).toEqual(expect.arrayContaining(pairs));
  });

  it.each(stockBags)('keeps the pair valid after bag %d is deselected', (bagPct) => {
    const remainingBags = toggleStockBag(stockBags, bagPct);

    const pairs = validPairs.map((pair) => restrictPairToStock(remainingBags, pair));

    expect(listValidPairs(remainingBags)).toEqual(expect.arrayContaining(pairs));
  });
});
