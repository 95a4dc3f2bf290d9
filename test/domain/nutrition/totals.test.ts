import type { FieldErrors } from '@/domain/fieldError';
import type { SourceForm } from '@/domain/nutrition/sourceForm';
import { evaluateNutrition } from '@/domain/nutrition/totals';

import { buildSettings, buildSource } from '../../support/builders';
import { calculateTotals, listWarningCodes } from '../../support/results';

const pnBag = buildSource('pn', '100', { glucosePct: '10', aminoGPer100: '3' });
const breastMilk = buildSource('breastMilk', '60');

function getRowErrors(source: SourceForm): FieldErrors | undefined {
  return evaluateNutrition({ sources: [source] }, '1', buildSettings()).error?.row?.fields;
}

describe('validation', () => {
  it('requires the glucose of a PN bag', () => {
    expect(getRowErrors(buildSource('pn', '100', { aminoGPer100: '3' }))).toEqual({
      glucosePct: { code: 'missingField' },
    });
  });

  it('applies the PN range to the amino acids of a PN bag', () => {
    expect(
      getRowErrors(buildSource('pn', '100', { glucosePct: '10', aminoGPer100: '11' })),
    ).toEqual({
      aminoGPer100: { code: 'outOfRange', quantity: 'pnAminoGPer100' },
    });
  });

  it('requires the volume of a per-feed entry', () => {
    expect(
      getRowErrors(buildSource('standard', '', { entryMode: 'mL/feed', intervalH: '2' })),
    ).toEqual({ volume: { code: 'missingField' } });
  });

  it('applies the per-kg limit to a per-feed entry', () => {
    const errors = getRowErrors(
      buildSource('standard', '50', { entryMode: 'mL/feed', intervalH: '2' }),
    );

    expect(errors?.volume?.code).toBe('volumePerKgTooHigh');
  });

  it('ignores intervalH unless the entry is per feed', () => {
    expect(getRowErrors(buildSource('standard', '150', { intervalH: 'abc' }))).toBeUndefined();
  });
});

describe('totals', () => {
  it('count the fluid of a PN bag once', () => {
    expect(calculateTotals([pnBag]).total.fluidMlKgDay.toString()).toBe('100');
  });

  it('count the energy of both nutrients of a PN bag', () => {
    expect(calculateTotals([pnBag]).total.kcalKgDay.toString()).toBe('46');
  });

  it('count the glucose of a drug infusion in the IV GIR', () => {
    const drug = buildSource('drug', '0.6', { entryMode: 'mL/h', glucosePct: '5' });

    expect(calculateTotals([drug]).iv.girMgKgMin.toString()).toBe('0.5');
  });

  it.each([
    {
      source: buildSource('ivGlucose', '100', { glucosePct: '10' }),
      setting: { glucoseLabelling: 'anhydrous' },
      expectedKcal: '40',
    },
    { source: buildSource('amino', '100'), setting: { aminoGPer100: '6.5' }, expectedKcal: '26' },
    { source: buildSource('lipid', '10'), setting: { lipidPct: '30' }, expectedKcal: '30' },
  ] as const)('use the setting $setting', ({ source, setting, expectedKcal }) => {
    expect(calculateTotals([source], '1', buildSettings(setting)).total.kcalKgDay.toString()).toBe(
      expectedKcal,
    );
  });

  it('give the share of fluid that is feeds', () => {
    expect(calculateTotals([pnBag, breastMilk]).feedSharePct.toString()).toBe('37.5');
  });

  it.each([
    { sources: [pnBag], hasFeeds: false },
    { sources: [pnBag, breastMilk], hasFeeds: true },
  ])('set hasFeeds to $hasFeeds', ({ sources, hasFeeds }) => {
    expect(calculateTotals(sources).hasFeeds).toBe(hasFeeds);
  });
});

describe('route and warnings', () => {
  it('gives no route for a feed with more carbohydrate than the peripheral limit', () => {
    const feed = buildSource('fortified', '50', { kcalPer100: '100', carbPer100: '14' });

    expect(calculateTotals([feed]).route).toBeNull();
  });

  it('omits the caution for GIR with feeds when the IV GIR is high', () => {
    const totals = calculateTotals([
      buildSource('ivGlucose', '100', { glucosePct: '20' }),
      breastMilk,
    ]);

    expect(listWarningCodes(totals)).toEqual(['highGir']);
  });
});
