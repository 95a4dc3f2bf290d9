import { screen } from '@testing-library/react-native';

import { buildGirForm, buildPatient, HOUR_MS, NOW_MS } from '../support/builders';
import { getButton, getField, getResults } from '../support/queries';
import { advanceTime, emitAppStateChange, renderApp } from '../support/renderApp';

const QUESTION = 'Still the same baby?';
const OLD_WEIGHT = { patient: buildPatient('1', NOW_MS - 5 * HOUR_MS) };

describe('a weight in grams', () => {
  it('gives no result', async () => {
    await renderApp({ state: { patient: buildPatient('850'), gir: buildGirForm() } });

    expect(getResults('gir').getByText('Check the weight')).toBeVisible();
  });

  it('is converted by the suggestion button', async () => {
    const { user } = await renderApp();

    await user.type(getField('Weight'), '850');
    await user.press(getButton('Use 0.85 kg'));

    expect(getField('Weight')).toHaveDisplayValue('0.85');
  });
});

describe('the age of the weight', () => {
  it('is shown as its entry time', async () => {
    const { user } = await renderApp();

    await user.type(getField('Weight'), '1');

    expect(screen.getByText('Entered today 08:15')).toBeVisible();
  });

  it('is rechecked when the app returns to the foreground', async () => {
    await renderApp({ state: { patient: buildPatient('1') } });
    expect(screen.queryByText(QUESTION)).toBeNull();

    jest.setSystemTime(NOW_MS + 5 * HOUR_MS);
    emitAppStateChange('active');

    expect(screen.getByText(QUESTION)).toBeVisible();
  });

  it('is rechecked every minute while the app is open', async () => {
    await renderApp({ state: { patient: buildPatient('1', NOW_MS - 4 * HOUR_MS + 30_000) } });

    await advanceTime(60_000);

    expect(screen.getByText(QUESTION)).toBeVisible();
  });

  it('is accepted by "Same baby" without a new entry time', async () => {
    const { user } = await renderApp({ state: OLD_WEIGHT });

    await user.press(getButton('Same baby'));

    expect(screen.queryByText(QUESTION)).toBeNull();
    expect(screen.getByText('Entered today 03:15')).toBeVisible();
  });

  it('is reset by an edit', async () => {
    const { user } = await renderApp({ state: OLD_WEIGHT });

    await user.type(getField('Weight'), '.1');

    expect(screen.queryByText(QUESTION)).toBeNull();
  });
});
