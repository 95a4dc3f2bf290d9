import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, TextInput } from 'react-native';

import { buildAdjustForm, buildGirForm, buildPatient } from '../support/builders';
import { getField, getOption, getResults, openTab } from '../support/queries';
import { advanceTime, renderApp } from '../support/renderApp';

const WEIGHT_RANGE_ERROR = 'Weight must be 0.3 to 10 kg';
const TYPING_PAUSE_MS = 800;

function listAnnouncements(): string[] {
  const { announceForAccessibility, announceForAccessibilityWithOptions } =
    jest.mocked(AccessibilityInfo);
  const announceMock =
    Platform.OS === 'ios' ? announceForAccessibilityWithOptions : announceForAccessibility;
  return announceMock.mock.calls.map(([message]) => message);
}

describe('typed text', () => {
  it.each(['1.05', '1,2', '.50', '1.2kg'])('stays %j when typed key by key', async (text) => {
    const { user } = await renderApp();

    await user.type(getField('Weight'), text);

    expect(getField('Weight')).toHaveDisplayValue(text);
  });

  it('is not refilled after being deleted key by key', async () => {
    const { user } = await renderApp({
      state: { gir: buildGirForm({ mode: 'reverse', runningPct: '12.5' }) },
    });

    await user.type(getField('Running concentration'), `${'{Backspace}'.repeat(4)}10`);

    expect(getField('Running concentration')).toHaveDisplayValue('10');
  });

  it('is kept when its unit changes', async () => {
    const { user } = await renderApp({ state: { gir: buildGirForm({ volume: '60' }) } });

    await user.press(getOption('Volume unit', 'mL/day'));

    expect(screen.getByLabelText('Glucose volume, millilitres per day')).toHaveDisplayValue('60');
  });

  it('requests no selection while it is empty', async () => {
    await renderApp();

    expect(getField('Weight')).toHaveProp('selectTextOnFocus', false);
  });

  it('is selected on focus, but not after the first keystroke', async () => {
    await renderApp({ state: { patient: buildPatient('2') } });
    expect(getField('Weight')).toHaveProp('selectTextOnFocus', true);

    fireEvent.changeText(getField('Weight'), '1');

    expect(getField('Weight')).toHaveProp('selectTextOnFocus', false);
  });

  it('is selected explicitly on iOS, where Next ignores selectTextOnFocus', async () => {
    await renderApp({ state: { patient: buildPatient('1.2') } });

    fireEvent(getField('Weight'), 'focus');

    const expectedCalls = Platform.select({ ios: [[0, 3]], android: [] });
    expect(jest.mocked(TextInput.prototype.setSelection).mock.calls).toEqual(expectedCalls);
  });
});

describe('a field error', () => {
  it('appears at once for text that is not a number', async () => {
    await renderApp();

    fireEvent.changeText(getField('Weight'), '1.2.');

    expect(screen.getByText('Enter a number with one point or comma at most')).toBeVisible();
  });

  it.each([
    ['0.', WEIGHT_RANGE_ERROR],
    ['.', 'Enter digits with the decimal point'],
  ])('for %j waits for an 800 ms pause', async (text, expectedError) => {
    await renderApp();

    fireEvent.changeText(getField('Weight'), text);
    await advanceTime(TYPING_PAUSE_MS - 1);
    expect(screen.queryByText(expectedError)).toBeNull();

    await advanceTime(1);
    expect(screen.getByText(expectedError)).toBeVisible();
  });

  it('appears on blur without a pause', async () => {
    await renderApp();

    fireEvent.changeText(getField('Weight'), '0');
    fireEvent(getField('Weight'), 'blur');

    expect(screen.getByText(WEIGHT_RANGE_ERROR)).toBeVisible();
  });

  it('does not delay the blanking of the result', async () => {
    await renderApp({ state: { patient: buildPatient('1'), gir: buildGirForm() } });

    fireEvent.changeText(getField('Weight'), '0');

    expect(getResults('gir').getByText('— % glucose')).toBeVisible();
  });

  it('waits while a half-typed value in another field causes it', async () => {
    await renderApp({
      path: '/mixer',
      state: { mixer: buildAdjustForm({ targetPct: '7.5', pickedAdditivePct: 0 }) },
    });

    fireEvent.changeText(getField('Current strength'), '1');
    expect(screen.queryByText(/needs a stronger stock bag/)).toBeNull();

    await advanceTime(TYPING_PAUSE_MS);
    expect(screen.getByText(/needs a stronger stock bag/)).toBeVisible();
  });

  it('stays while another field is edited', async () => {
    await renderApp({ state: { patient: buildPatient('0') } });

    fireEvent.changeText(getField('Glucose volume'), '6');

    expect(screen.getByText(WEIGHT_RANGE_ERROR)).toBeVisible();
  });

  it('is announced once, although a hidden tab shows the same field', async () => {
    const { user } = await renderApp();
    await openTab(user, 'Nutrition');

    await user.type(getField('Weight'), 'x');

    expect(listAnnouncements()).toEqual(['Weight: Enter a number, without letters or symbols']);
  });
});
