import { screen } from '@testing-library/react-native';

import type { MixerForm } from '@/domain/mixer/mixerForm';

import { buildAdjustForm, buildGirForm, buildMakeForm, buildPatient } from '../../support/builders';
import {
  getButton,
  getField,
  getOption,
  getResults,
  openTab,
  replaceText,
} from '../../support/queries';
import { renderApp } from '../../support/renderApp';

const TEN_AND_FIFTY = { lowBagPct: 10, highBagPct: 50 };

function renderMixer(mixer: MixerForm): ReturnType<typeof renderApp> {
  return renderApp({ path: '/mixer', state: { mixer } });
}

describe('the stock pickers', () => {
  it('keep a pick when the target is edited', async () => {
    const { user } = await renderMixer(buildMakeForm({ targetPct: '12' }));

    await user.press(getOption('Stronger bag', '50%'));
    await replaceText(user, 'Target strength', '25');

    expect(getOption('Weaker bag', '10%')).toBeChecked();
    expect(getOption('Stronger bag', '50%')).toBeChecked();
  });

  it('follow the target again after "Use nearest bags"', async () => {
    const { user } = await renderMixer(buildMakeForm({ pickedPair: TEN_AND_FIFTY }));

    await user.press(getButton('Use nearest bags'));

    expect(getOption('Stronger bag', '20%')).toBeChecked();
  });

  it('move to the nearest bag when a picked bag is deselected in Settings', async () => {
    const { user } = await renderMixer(buildMakeForm({ pickedPair: TEN_AND_FIFTY }));

    await openTab(user, 'Settings');
    await user.press(getOption('Glucose stock bags', '50%'));
    await openTab(user, 'Mixer');

    expect(getOption('Stronger bag', '20%')).toBeChecked();
  });
});

it('does not reselect an additive that stopped being offered', async () => {
  const { user } = await renderMixer(buildAdjustForm({ pickedAdditivePct: 20 }));

  await replaceText(user, 'Current strength', '25');
  await replaceText(user, 'Current strength', '10');

  expect(getOption('Additive', '50%')).toBeChecked();
});

describe('the result', () => {
  it.each([
    ['10% is a stock bag. No mixing needed', buildMakeForm({ targetPct: '10' })],
    ['No change needed', buildAdjustForm({ targetPct: '10' })],
    ['Enter current strength and volume', buildAdjustForm({ currentPct: '', currentVolumeMl: '' })],
  ])('can be the note "%s"', async (expectedNote, form) => {
    await renderMixer(form);

    expect(getResults('mixer').getByText(expectedNote)).toBeVisible();
  });

  it('dilutes only after water is picked', async () => {
    const { user } = await renderMixer(buildAdjustForm({ targetPct: '7.5' }));
    expect(screen.getByText('A weaker target needs sterile water')).toBeVisible();

    await user.press(getOption('Additive', 'Water'));

    expect(screen.getByLabelText('Step 2: Add 25 mL of sterile water')).toBeVisible();
  });

  it('replaces "Peripheral OK" with a caution for a hypotonic bag', async () => {
    await renderMixer(buildAdjustForm({ targetPct: '2.5', pickedAdditivePct: 0 }));

    expect(screen.getByText('This bag is weaker than 5%')).toBeVisible();
    expect(screen.queryByText('Peripheral OK')).toBeNull();
  });

  it('is copied by "Copy summary"', async () => {
    const { user, clipboard } = await renderMixer(buildMakeForm());

    await user.press(getButton('Copy summary'));

    expect(clipboard.text).toContain('Makes 150 mL of 12% glucose');
  });
});

describe('"Make this bag"', () => {
  const prescription = { patient: buildPatient('1'), gir: buildGirForm() };

  it('selects make mode and the nearest bags for the 24-hour volume', async () => {
    const { user } = await renderApp({
      state: { ...prescription, mixer: buildAdjustForm({ pickedPair: TEN_AND_FIFTY }) },
    });

    await user.press(getButton('Make this bag'));

    expect(screen.getByLabelText('Step 2: Add 26.4 mL of 20% glucose')).toBeVisible();
    expect(screen.getByText('Makes 60 mL of 14.4% glucose')).toBeVisible();
  });

  it('applies again after Mixer was edited', async () => {
    const { user } = await renderApp({ state: prescription });
    await user.press(getButton('Make this bag'));
    await replaceText(user, 'Target strength', '15');
    await openTab(user, 'GIR');

    await user.press(getButton('Make this bag'));

    expect(getField('Target strength')).toHaveDisplayValue('14.4');
  });

  it('does not apply again when the tab is merely revisited', async () => {
    const { user } = await renderApp({ state: prescription });
    await user.press(getButton('Make this bag'));
    await replaceText(user, 'Target strength', '15');

    await openTab(user, 'GIR');
    await openTab(user, 'Mixer');

    expect(getField('Target strength')).toHaveDisplayValue('15');
  });

  it.each([
    ['targetPct=abc&targetVolumeMl=60', 'Enter a number, without letters or symbols'],
    ['targetPct=12&targetVolumeMl=-60', 'Enter a number, without a plus or minus sign'],
    ['targetPct=99', 'Concentration must be 0 to 50%'],
    ['targetPct=12&targetPct=5&targetVolumeMl=60', 'Enter a number, without spaces in it'],
  ])('shows a field error for the parameters %s', async (query, expectedError) => {
    await renderApp({ path: `/mixer?${query}` });

    expect(screen.getByText(expectedError)).toBeVisible();
  });
});
