import type { SourceForm } from '@/domain/nutrition/sourceForm';
import { formatSummary } from '@/format/summary';
import { buildNutritionSummary } from '@/screens/Nutrition/nutritionSummary';

import { buildSettings, buildSource, NOW_MS } from '../../support/builders';
import { calculateTotals } from '../../support/results';

function listSummaryLines(sources: SourceForm[]): string[] {
  return formatSummary(
    buildNutritionSummary(calculateTotals(sources), buildSettings()),
    NOW_MS,
  ).split(/\n+/);
}

it('summarises IV sources and feeds with the settings that they use', () => {
  const sources = [
    buildSource('pn', '60', { glucosePct: '15', aminoGPer100: '3' }),
    buildSource('lipid', '10'),
    buildSource('breastMilk', '5', { entryMode: 'mL/feed', intervalH: '2' }),
  ];

  expect(listSummaryLines(sources)).toEqual([
    'Cotside: Nutrition',
    '08 Jan 2027 08:15',
    'Weight: 1 kg',
    'PN bag: 60 mL/kg/day, 15% glucose, amino acids 3 g/100 mL',
    'Lipid 20%: 10 mL/kg/day',
    'Breast milk: 5 mL every 2 h',
    'Peripheral limit: 12.5%',
    'Glucose labelling: Monohydrate (3.4 kcal/g and 50.5 mOsm/L per 1%)',
    'Lipid emulsion: 20%',
    'Breast milk values: 67 kcal, 7.3 g carbohydrate, 1.3 g protein, 3.5 g fat per 100 mL',
    'Energy: 98 kcal/kg/day',
    'Fluids: 130 mL/kg/day',
    'GIR, IV only: 6.3 mg/kg/min',
    'Carbohydrate, IV only: 9 g/kg/day',
    'Amino acids / protein, IV only: 1.8 g/kg/day',
    'Lipid, IV only: 2 g/kg/day',
    'GIR, with feeds (estimate): 9.3 mg/kg/min',
    'Carbohydrate, with feeds: 13.4 g/kg/day',
    'Amino acids / protein, with feeds: 2.6 g/kg/day',
    'Lipid, with feeds: 4.1 g/kg/day',
    'Route: Central line needed',
    'Glucose in PN bag is above the 12.5% peripheral limit',
    'Check against local guidelines',
  ]);
});

it('has no with-feeds line without a feed', () => {
  expect(listSummaryLines([buildSource('amino', '20')]).join('\n')).not.toContain('with feeds');
});

it('explains a total that is a lower bound', () => {
  const feed = buildSource('fortified', '100', {
    label: 'EBM + fortifier',
    kcalPer100: '80',
    carbPer100: '9',
    fatPer100: '4',
  });

  expect(listSummaryLines([feed])).toEqual(
    expect.arrayContaining([
      'Amino acids / protein, with feeds: at least 0 g/kg/day',
      'EBM + fortifier: protein left blank, so not counted.',
    ]),
  );
});
