import type { MixerForm } from '@/domain/mixer/mixerForm';
import { formatSummary } from '@/format/summary';
import { buildMixerSummary } from '@/screens/Mixer/mixerSummary';

import { buildAdjustForm, buildMakeForm, buildSettings, NOW_MS } from '../../support/builders';
import { calculateRecipe } from '../../support/results';

function listSummaryLines(form: MixerForm): string[] {
  return formatSummary(buildMixerSummary(calculateRecipe(form), buildSettings()), NOW_MS).split(
    /\n+/,
  );
}

it('summarises an adjustment', () => {
  expect(listSummaryLines(buildAdjustForm())).toEqual([
    'Cotside: Glucose mixer, adjust existing bag',
    '08 Jan 2027 08:15',
    'Current strength: 10%',
    'Current volume: 100 mL',
    'Target strength: 12.5%',
    'Additive: 50% glucose',
    'Peripheral limit: 12.5%',
    'Step 1: Remove 6.3 mL from the 10% bag',
    'Step 2: Add 6.3 mL of 50% glucose',
    'Makes 100 mL of 12.5% glucose',
    'Route: Peripheral OK',
    'The route considers glucose only, not additives or drugs.',
    'Bag overfill is not counted, and any additives in the bag are diluted.',
    'Check against local guidelines',
  ]);
});

it('summarises a hypotonic new bag without a route', () => {
  expect(
    listSummaryLines(
      buildMakeForm({ targetPct: '2.5', pickedPair: { lowBagPct: 0, highBagPct: 10 } }),
    ),
  ).toEqual([
    'Cotside: Glucose mixer, make new bag',
    '08 Jan 2027 08:15',
    'Target strength: 2.5%',
    'Target volume: 150 mL',
    'Weaker bag: sterile water',
    'Stronger bag: 10% glucose',
    'Peripheral limit: 12.5%',
    'Step 1: Draw up 112.5 mL of sterile water',
    'Step 2: Add 37.5 mL of 10% glucose',
    'Makes 150 mL of 2.5% glucose',
    'Caution: This bag is weaker than 5%. It is hypotonic without added electrolytes.',
    'Check against local guidelines',
  ]);
});
