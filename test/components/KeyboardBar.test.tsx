import { screen, within } from '@testing-library/react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

import { buildGirForm, buildMakeForm, buildPatient, buildSource } from '../support/builders';
import { getButton, getField, openTab } from '../support/queries';
import { renderApp } from '../support/renderApp';

const TAB_BAR_HEIGHT = 58;
const patient = buildPatient('1');

function setKeyboardHeight(height: number): void {
  jest.mocked(useKeyboardState).mockReturnValue({ height, isVisible: height > 0 });
}

function getBar(): ReturnType<typeof within> {
  return within(screen.getByTestId('keyboard-bar'));
}

beforeEach(() => setKeyboardHeight(300));

it('is absent while the keyboard is hidden', async () => {
  setKeyboardHeight(0);

  await renderApp();

  expect(screen.queryByTestId('keyboard-bar')).toBeNull();
});

it('names the missing fields while there is no result', async () => {
  await renderApp({ state: { patient } });

  expect(getBar().getByText('Enter volume and target GIR')).toBeVisible();
});

it('shows the result while the last field still has the focus', async () => {
  const { user } = await renderApp({ state: { patient, gir: buildGirForm({ targetGir: '' }) } });

  await user.type(getField('Target GIR'), '6', { skipBlur: true });

  expect(getBar().getByText('14.4% at 2.5 mL/h')).toBeVisible();
  expect(getBar().getByText('Central line needed')).toBeVisible();
});

it('shows only the most severe warning', async () => {
  await renderApp({ state: { patient, gir: buildGirForm({ targetGir: '13' }) } });

  expect(getBar().getByText('GIR is above 12 mg/kg/min')).toBeVisible();
  expect(getBar().queryByText('Central line needed')).toBeNull();
});

it.each([
  ['/mixer', 'Draw up 120 mL of 10% Add 30 mL of 20%'],
  ['/nutrition', '20 kcal/kg/day 10 mL/kg/day'],
  ['/settings', 'Tap Done to save'],
])('shows the status of %s', async (path, expectedText) => {
  await renderApp({
    path,
    state: {
      patient,
      mixer: buildMakeForm(),
      nutrition: { sources: [buildSource('lipid', '10')] },
    },
  });

  expect(getBar().getByText(expectedText)).toBeVisible();
});

it('moves the focus on Next', async () => {
  const { user } = await renderApp();

  await user.press(getButton('Next'));

  expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('next');
});

it('dismisses the keyboard on Done', async () => {
  const { user } = await renderApp();

  await user.press(getButton('Done'));

  expect(KeyboardController.dismiss).toHaveBeenCalledTimes(1);
});

it('is rendered by the focused tab only', async () => {
  const { user } = await renderApp();

  await openTab(user, 'Mixer');

  expect(screen.getAllByTestId('keyboard-bar', { includeHiddenElements: true })).toHaveLength(1);
});

it.each([
  [300, TAB_BAR_HEIGHT],
  [40, 40],
])('is offset, for a keyboard of height %d, by %d', async (keyboardHeight, expectedOffset) => {
  setKeyboardHeight(keyboardHeight);

  await renderApp();

  expect(screen.getByTestId('keyboard-bar')).toHaveProp('offset', { opened: expectedOffset });
});
