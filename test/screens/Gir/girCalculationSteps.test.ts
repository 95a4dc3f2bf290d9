import type { GirForm } from '@/domain/gir/girForm';
import { listGirSteps } from '@/screens/Gir/girCalculationSteps';

import { buildOtherFluid } from '../../support/builders';
import { calculateGirResult, formatStepFigures } from '../../support/results';

function listLines(overrides: Partial<GirForm>, weightKg: string): string[] {
  return listGirSteps(calculateGirResult(overrides, weightKg), 'monohydrate').map(
    formatStepFigures,
  );
}

it('ends forward mode with the GIR that the rounded concentration delivers', () => {
  expect(listLines({ volume: '180', targetGir: '6.2' }, '0.7')).toEqual([
    '6.2 × 144 ÷ 180 = 5%',
    '180 × 0.7 ÷ 24 = 5.25 mL/h',
    '5 × 180 ÷ 100 = 9 g/kg/day',
    '5 × 50.5 = 253 mOsm/L',
    '5 × 180 ÷ 144 = 6.3 mg/kg/min',
  ]);
});

it('substitutes the typed rate, not a rounded mL/kg/day', () => {
  expect(listLines({ mode: 'reverse', volume: '2', volumeUnit: 'mL/h' }, '0.7')[0]).toBe(
    '10 × (2 × 24 ÷ 0.7) ÷ 144 = 4.8 mg/kg/min',
  );
});

it('sums the other fluids exactly before it uses them', () => {
  const otherFluids = [buildOtherFluid('0.39', '0'), buildOtherFluid('0.125', '5')];

  expect(
    listLines({ volume: '120', otherFluids, volumeIncludesOtherFluids: true }, '0.62').slice(0, 3),
  ).toEqual([
    '0.39 + 0.125 = 0.515 mL/h',
    '(0.125 × 5 × 10) = 6.25 mg/h',
    '(6 − (6.25 ÷ 60 ÷ 0.62)) × 144 ÷ (120 − (0.515 × 24 ÷ 0.62)) = 8.4%',
  ]);
});
