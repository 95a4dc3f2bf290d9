import {
  hasPicks,
  restrictPicksToStock,
  selectAdditive,
  selectStockPair,
} from '@/domain/mixer/mixerForm';

import { buildAdjustForm, buildMakeForm } from '../../support/builders';

const ALL_BAGS = [5, 10, 20, 50];

it.each([
  [{}, false],
  [{ pickedAdditivePct: 0 }, true],
  [{ pickedPair: { lowBagPct: 5, highBagPct: 10 } }, true],
])('hasPicks for %j is %s', (picks, expected) => {
  expect(hasPicks(buildMakeForm(picks))).toBe(expected);
});

describe('selectStockPair', () => {
  it('restricts a picked pair to the current stock', () => {
    const form = buildMakeForm({ pickedPair: { lowBagPct: 10, highBagPct: 50 } });

    expect(selectStockPair(form, [5, 20])).toEqual({ lowBagPct: 5, highBagPct: 20 });
  });
});

describe('selectAdditive', () => {
  it('offers water and the bags stronger than currentPct, starting at the strongest', () => {
    expect(selectAdditive(buildAdjustForm({ currentPct: '10' }), ALL_BAGS)).toEqual({
      options: [0, 20, 50],
      additivePct: 50,
    });
  });

  it.each(['', '125'])('offers every bag while currentPct is %j', (currentPct) => {
    expect(selectAdditive(buildAdjustForm({ currentPct }), ALL_BAGS).options).toEqual([
      0, 5, 10, 20, 50,
    ]);
  });

  it('returns to the strongest bag when the pick is not offered', () => {
    expect(
      selectAdditive(buildAdjustForm({ currentPct: '25', pickedAdditivePct: 20 }), ALL_BAGS)
        .additivePct,
    ).toBe(50);
  });

  it('selects water when no bag is stronger than currentPct', () => {
    expect(selectAdditive(buildAdjustForm({ currentPct: '10' }), [5, 10]).additivePct).toBe(0);
  });
});

describe('restrictPicksToStock', () => {
  it.each([
    [0, 0],
    [20, 20],
    [50, null],
  ])('turns pickedAdditivePct %s into %s for stock [10, 20]', (pickedAdditivePct, expectedPct) => {
    expect(
      restrictPicksToStock(buildAdjustForm({ pickedAdditivePct }), [10, 20]).pickedAdditivePct,
    ).toBe(expectedPct);
  });

  it('leaves a null pickedPair null', () => {
    expect(restrictPicksToStock(buildMakeForm(), [10]).pickedPair).toBeNull();
  });
});
