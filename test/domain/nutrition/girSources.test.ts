import { convertGirToSources } from '@/domain/nutrition/girSources';

import { buildOtherFluid, createRowId } from '../../support/builders';
import { calculateGirResult } from '../../support/results';

const otherFluids = [buildOtherFluid('0,5', '0', 'Heparin')];

it('copies the main bag with its typed volume and its prescribed concentration', () => {
  const sources = convertGirToSources(
    calculateGirResult({ volume: '60', targetGir: '6' }),
    () => 'a',
  );

  expect(sources).toEqual([
    {
      id: 'a',
      type: 'ivGlucose',
      label: '',
      entryMode: 'mL/kg/day',
      amount: '60',
      intervalH: '',
      glucosePct: '14.4',
    },
  ]);
});

it('copies an other fluid as a named drug row', () => {
  const [, source] = convertGirToSources(calculateGirResult({ otherFluids }), createRowId);

  expect(source).toMatchObject({
    type: 'drug',
    label: 'Heparin',
    entryMode: 'mL/h',
    amount: '0.5',
    glucosePct: '0',
  });
});

it('copies the remainder of an allowance exactly, in mL/day', () => {
  const result = calculateGirResult(
    { volume: '120', otherFluids, volumeIncludesOtherFluids: true },
    '0.7',
  );

  const [source] = convertGirToSources(result, createRowId);

  expect(source).toMatchObject({ entryMode: 'mL/day', amount: '72' });
});
