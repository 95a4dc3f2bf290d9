import type { MixerForm } from '@/domain/mixer/mixerForm';
import { listMixerSteps } from '@/screens/Mixer/mixerCalculationSteps';

import { buildAdjustForm } from '../../support/builders';
import { calculateRecipe, formatStepFigures } from '../../support/results';

function listLines(form: MixerForm): string[] {
  return listMixerSteps(calculateRecipe(form)).map(formatStepFigures);
}

it('shows the unrounded volume and the glucose in each part', () => {
  expect(listLines(buildAdjustForm())).toEqual([
    '100 × (12.5 − 10) ÷ (50 − 10) = 6.25 mL, rounded to 6.3 mL',
    '100 − 6.3 = 93.7 mL',
    '93.7 × 10 ÷ 100 = 9.37 g',
    '6.3 × 50 ÷ 100 = 3.15 g',
    '(9.37 + 3.15) × 100 ÷ 100 = 12.5%',
  ]);
});

it('writes a dilution without a negative difference', () => {
  const [firstLine] = listLines(
    buildAdjustForm({ currentPct: '15', targetPct: '10', pickedAdditivePct: 0 }),
  );

  expect(firstLine).toBe('100 × (15 − 10) ÷ (15 − 0) = 33.3333… mL, rounded to 33.3 mL');
});
