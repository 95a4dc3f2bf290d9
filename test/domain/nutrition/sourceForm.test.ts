import { createSource, listEntryModes } from '@/domain/nutrition/sourceForm';

describe('createSource', () => {
  it.each([
    ['ivGlucose', { entryMode: 'mL/kg/day', glucosePct: '' }],
    ['drug', { entryMode: 'mL/h', glucosePct: '0' }],
    ['pn', { entryMode: 'mL/kg/day', glucosePct: '', aminoGPer100: '' }],
    ['lipid', { entryMode: 'mL/kg/day' }],
    ['breastMilk', { entryMode: 'mL/feed' }],
    [
      'fortified',
      { entryMode: 'mL/feed', kcalPer100: '', carbPer100: '', proteinPer100: '', fatPer100: '' },
    ],
  ] as const)('gives a new %s row its initial fields', (type, expectedFields) => {
    expect(createSource('a', type)).toEqual({
      id: 'a',
      type,
      label: '',
      amount: '',
      intervalH: '',
      ...expectedFields,
    });
  });
});

describe('listEntryModes', () => {
  it('offers a rate for an IV source', () => {
    expect(listEntryModes('amino')).toEqual(['mL/kg/day', 'mL/day', 'mL/h']);
  });

  it('offers a volume per feed for a feed', () => {
    expect(listEntryModes('preterm')).toEqual(['mL/feed', 'mL/kg/day', 'mL/day']);
  });
});
