import { screen } from '@testing-library/react-native';

import type { GirForm } from '@/domain/gir/girForm';

import { buildGirForm, buildOtherFluid, buildPatient } from '../../support/builders';
import { getButton, getField, getResults, replaceText } from '../../support/queries';
import { renderApp } from '../../support/renderApp';

function renderGir(overrides: Partial<GirForm> = {}, weightKg = '1'): ReturnType<typeof renderApp> {
  return renderApp({ state: { patient: buildPatient(weightKg), gir: buildGirForm(overrides) } });
}

describe('the result', () => {
  it('reads comma decimals: 1,2 kg at 7,5 mL/h', async () => {
    await renderGir({ volume: '7,5', volumeUnit: 'mL/h' }, '1,2');

    expect(getResults('gir').getByText('150 mL/kg/day')).toBeVisible();
  });

  it('is recalculated when the weight changes', async () => {
    const { user } = await renderGir();

    await replaceText(user, 'Weight', '2');

    expect(getResults('gir').getAllByText('5 mL/h')).toHaveLength(2);
  });

  it.each(['1200', '1.2.3', '1.2kg', '1e1', '-1', '0'])(
    'has no pump rate for weight %j',
    async (weightKg) => {
      await renderGir({}, weightKg);

      expect(getResults('gir').queryByText(/\d mL\/h/)).toBeNull();
      expect(getResults('gir').getByText('Check the weight')).toBeVisible();
    },
  );

  it.each(['Copy summary', 'Make this bag'])('is required by "%s"', async (label) => {
    await renderGir({ targetGir: '' });

    expect(getButton(label)).toBeDisabled();
  });

  it('qualifies "Peripheral OK" in the footnote', async () => {
    await renderGir({ targetGir: '4' });

    expect(
      screen.getByText('The route considers glucose only, not additives or drugs.'),
    ).toBeVisible();
  });

  it('offers the same GIR by a peripheral line', async () => {
    await renderGir();

    expect(
      screen.getByText(
        '12.5% glucose at 2.88 mL/h. IV fluids rise to 69.1 mL/kg/day, feeds not counted.',
      ),
    ).toBeVisible();
  });

  it('shows its working on request', async () => {
    const { user } = await renderGir();
    expect(screen.queryByText('6 × 144 ÷ 60 = 14.4%')).toBeNull();

    await user.press(getButton('Working'));

    expect(screen.getByText('6 × 144 ÷ 60 = 14.4%')).toBeVisible();
  });
});

describe('other fluids', () => {
  it('blank the result while a new row is incomplete', async () => {
    const { user } = await renderGir();

    await user.press(getButton('Add other fluid'));

    expect(getResults('gir').getByText('Fluid 1: Enter rate')).toBeVisible();
  });

  it('add a rate typed as ".05" to total fluids', async () => {
    const { user } = await renderGir({ otherFluids: [buildOtherFluid('', '0')] });

    await user.type(getField('Rate'), '.05');

    expect(getResults('gir').getByText('Total 61.2 mL/kg/day')).toBeVisible();
  });

  it('are named when they need a central line', async () => {
    const { user } = await renderGir({
      volume: '120',
      otherFluids: [buildOtherFluid('0.1', '20')],
    });

    await user.type(screen.getByLabelText(/^Name/), 'KCl');

    expect(screen.getByText('Glucose in KCl is above the 12.5% peripheral limit')).toBeVisible();
  });

  it('are restored by Undo after removal', async () => {
    const { user } = await renderGir({ otherFluids: [buildOtherFluid('0.2', '5', 'Morphine')] });

    await user.press(getButton('Remove Morphine'));
    await user.press(getButton('Undo'));

    expect(getField('Rate, Morphine')).toHaveDisplayValue('0.2');
  });

  it('cannot exceed 20, and say why', async () => {
    await renderGir({ otherFluids: Array.from({ length: 20 }, () => buildOtherFluid('0.1', '0')) });

    expect(screen.getByLabelText('Add other fluid')).toBeDisabled();
    expect(screen.getByText(/^The limit is 20 other fluids/)).toBeVisible();
  });

  it('show the switch off again after the list was empty', async () => {
    const { user } = await renderGir({ volumeIncludesOtherFluids: true });

    await user.press(getButton('Add other fluid'));

    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  it('take their share of the volume when the switch is on', async () => {
    const { user } = await renderGir({ otherFluids: [buildOtherFluid('0.5', '0')] });

    await user.press(screen.getByRole('switch', { name: 'Volume includes other fluids' }));

    expect(getResults('gir').getByText('18% glucose')).toBeVisible();
  });
});

describe('"Copy summary"', () => {
  it.each([
    ['returns false', () => Promise.resolve(false)],
    ['rejects', () => Promise.reject(new Error('Clipboard unavailable'))],
  ])('reports a failure when the clipboard %s', async (_description, writeText) => {
    const { user, clipboard } = await renderGir();
    clipboard.writeText = writeText;

    await user.press(getButton('Copy summary'));

    expect(screen.getByText('Could not copy')).toBeVisible();
  });
});
