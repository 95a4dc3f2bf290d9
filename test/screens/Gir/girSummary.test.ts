import type { GirForm } from '@/domain/gir/girForm';
import { formatSummary } from '@/format/summary';
import { buildGirSummary } from '@/screens/Gir/girSummary';

import { buildOtherFluid, buildSettings, NOW_MS } from '../../support/builders';
import { calculateGirResult } from '../../support/results';

function listSummaryLines(overrides: Partial<GirForm>, settings = buildSettings()): string[] {
  return formatSummary(
    buildGirSummary(calculateGirResult(overrides, '1', settings), settings),
    NOW_MS,
  ).split('\n');
}

it('includes the high GIR warning', () => {
  expect(listSummaryLines({ targetGir: '13' })).toContain(
    'WARNING: GIR is above 12 mg/kg/min. Check the entries and your local guideline.',
  );
});

it('includes a caution', () => {
  expect(listSummaryLines({ targetGir: '1' })).toContain(
    'Caution: This bag is weaker than 5%. It is hypotonic without added electrolytes.',
  );
});

it('qualifies a peripheral route', () => {
  expect(listSummaryLines({ mode: 'reverse' })).toEqual(
    expect.arrayContaining([
      'Route: Peripheral OK',
      'The route considers glucose only, not additives or drugs.',
    ]),
  );
});

it('names the main bag too when it and an other fluid need a central line', () => {
  expect(listSummaryLines({ otherFluids: [buildOtherFluid('0.1', '20', 'Dopamine')] })).toContain(
    'Glucose in the main bag and Dopamine is above the 12.5% peripheral limit',
  );
});

it('labels the volume as a total when it includes other fluids', () => {
  const lines = listSummaryLines({
    volumeIncludesOtherFluids: true,
    otherFluids: [buildOtherFluid('0.5', '0')],
  });

  expect(lines).toContain('Total volume, including other fluids: 60 mL/kg/day');
});

it('names anhydrous labelling', () => {
  expect(listSummaryLines({}, buildSettings({ glucoseLabelling: 'anhydrous' }))).toContain(
    'Glucose labelling: Anhydrous (4 kcal/g and 55.5 mOsm/L per 1%)',
  );
});

it('keeps a row name readable without angle brackets', () => {
  expect(
    listSummaryLines({ otherFluids: [buildOtherFluid('.50', '0', '<b>Héparine $&')] }),
  ).toContain('Other fluid: ‹b›Héparine $&, 0.5 mL/h, 0% glucose');
});
