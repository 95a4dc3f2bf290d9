import { addSourceNames, formatOtherFluidName } from '@/format/rowNames';

import { buildSettings, buildSource } from '../support/builders';

it('numbers an unnamed other fluid from 1', () => {
  expect(formatOtherFluidName({ label: '  ' }, 1)).toBe('Fluid 2');
});

it('keeps a pasted name on one line', () => {
  expect(formatOtherFluidName({ label: ' Morphine\r\n10 µg ' }, 0)).toBe('Morphine 10 µg');
});

it('numbers sources that have the same name', () => {
  const rows = ['10', '5', '10,0'].map((glucosePct) => ({
    form: buildSource('ivGlucose', '60', { glucosePct }),
  }));

  expect(addSourceNames(rows, buildSettings()).map((row) => row.name)).toEqual([
    'IV glucose 10%',
    'IV glucose 5%',
    'IV glucose 10% (2)',
  ]);
});
