import { Fraction } from 'fraction.js';

import type { MixerForm } from '@/domain/mixer/mixerForm';
import type { MixerErrors } from '@/domain/mixer/mixerInput';
import { evaluateMixer } from '@/domain/mixer/recipe';
import type { StockBagPct } from '@/domain/settings';

import { buildAdjustForm, buildMakeForm, buildSettings } from '../../support/builders';
import { calculateRecipe, listWarningCodes } from '../../support/results';

const TEN_AND_FIFTY = { lowBagPct: 10, highBagPct: 50 };

function getErrors(
  form: MixerForm,
  stockBags: StockBagPct[] = [5, 10, 20, 50],
): MixerErrors | undefined {
  return evaluateMixer(form, buildSettings({ stockBags })).error;
}

describe('make mode', () => {
  it('rounds the stronger volume and gives the weaker bag the remainder', () => {
    const { base, additive } = calculateRecipe(
      buildMakeForm({ targetPct: '12.5', targetVolumeMl: '100', pickedPair: TEN_AND_FIFTY }),
    );

    expect([base.volumeMl.toString(), additive.volumeMl.toString()]).toEqual(['93.7', '6.3']);
  });

  it('notes a target that is a stock bag, even without a volume', () => {
    expect(getErrors(buildMakeForm({ targetPct: '20', targetVolumeMl: '' }))?.note).toEqual({
      code: 'targetIsStockBag',
      targetPct: new Fraction(20),
    });
  });

  it('mixes a stock strength from two other picked bags', () => {
    const recipe = calculateRecipe(buildMakeForm({ targetPct: '20', pickedPair: TEN_AND_FIFTY }));

    expect(recipe.additive.volumeMl.toString()).toBe('37.5');
  });

  it.each([
    ['1.25', true],
    ['12', false],
  ])('rejects target %s with stock [5, 10] and hasStrongerBag %s', (targetPct, hasStrongerBag) => {
    expect(getErrors(buildMakeForm({ targetPct }), [5, 10])?.fields.targetPct).toEqual({
      code: 'targetOutsideBags',
      lowBagPct: 5,
      highBagPct: 10,
      hasStrongerBag,
    });
  });

  it('rejects a volume with two decimals', () => {
    expect(getErrors(buildMakeForm({ targetVolumeMl: '50.25' }))?.fields.volume).toEqual({
      code: 'volumeTooPrecise',
    });
  });

  it.each(['10.1', '49.9'])('rejects 1 mL of %s, where one part rounds to 0 mL', (targetPct) => {
    const form = buildMakeForm({ targetPct, targetVolumeMl: '1', pickedPair: TEN_AND_FIFTY });

    expect(getErrors(form)).toEqual({ fields: { volume: { code: 'volumeBelowResolution' } } });
  });
});

describe('adjust mode', () => {
  it('dilutes with water', () => {
    const recipe = calculateRecipe(buildAdjustForm({ targetPct: '7.5', pickedAdditivePct: 0 }));

    expect(recipe.additive.volumeMl.toString()).toBe('25');
  });

  it('does not select water for a weaker target', () => {
    expect(getErrors(buildAdjustForm({ targetPct: '1.25' }))?.fields.targetPct).toEqual({
      code: 'targetNeedsWater',
    });
  });

  it.each([
    { targetPct: '12.5', pickedAdditivePct: 0, hasStrongerBag: true },
    { targetPct: '20', pickedAdditivePct: 20, hasStrongerBag: true },
    { targetPct: '50', pickedAdditivePct: 50, hasStrongerBag: false },
  ])(
    'rejects target $targetPct with additive $pickedAdditivePct',
    ({ hasStrongerBag, ...fields }) => {
      expect(getErrors(buildAdjustForm(fields))?.fields.targetPct).toEqual({
        code: 'targetNeedsStrongerAdditive',
        hasStrongerBag,
      });
    },
  );
});

describe('the back-check', () => {
  it('cautions when the rounded volumes miss the target', () => {
    const recipe = calculateRecipe(buildAdjustForm({ currentVolumeMl: '1' }));

    expect(recipe.warnings).toEqual([
      {
        code: 'roundingMismatch',
        actualPct: new Fraction(14),
        targetPct: new Fraction('12.5'),
        volumeMl: new Fraction(1),
      },
    ]);
  });

  it('returns route "central" when rounding takes the bag above the limit', () => {
    expect(
      calculateRecipe(buildAdjustForm({ currentVolumeMl: '1', targetPct: '12.5' })).route,
    ).toBe('central');
  });

  it('returns route "central" when rounding takes a central target below the limit', () => {
    expect(
      calculateRecipe(buildAdjustForm({ currentVolumeMl: '2', targetPct: '12.6' })).route,
    ).toBe('central');
  });

  it('cautions when rounding makes the bag hypotonic', () => {
    const form = buildMakeForm({
      targetPct: '5.5',
      targetVolumeMl: '1.2',
      pickedPair: { lowBagPct: 0, highBagPct: 50 },
    });

    expect(listWarningCodes(calculateRecipe(form))).toEqual(['roundingMismatch', 'hypotonic']);
  });
});
