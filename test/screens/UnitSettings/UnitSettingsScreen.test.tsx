import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { buildPatient, buildSettings, buildSource } from '../../support/builders';
import {
  getButton,
  getField,
  getOption,
  getResults,
  openTab,
  pressAndWaitForModal,
  replaceText,
} from '../../support/queries';
import { renderApp, restartApp } from '../../support/renderApp';

/** With the default settings, the sources total 40 + 67 = 107 kcal/kg/day. */
function renderSettings(settings = buildSettings()): ReturnType<typeof renderApp> {
  const sources = [buildSource('amino', '100'), buildSource('breastMilk', '100')];
  return renderApp({
    path: '/settings',
    state: { settings, patient: buildPatient('1'), nutrition: { sources } },
  });
}

describe('a numeric setting', () => {
  it('reaches the totals after blur', async () => {
    const { user } = await renderSettings();

    await replaceText(user, 'Energy', '70,5');
    await openTab(user, 'Nutrition');

    expect(getResults('nutrition').getByText('110.5 kcal/kg/day')).toBeVisible();
  });

  it('is saved when the screen is left without a blur', async () => {
    const { user } = await renderSettings();

    await user.type(getField('Amino acids'), '.5', { skipBlur: true });
    await openTab(user, 'Nutrition');

    expect(getResults('nutrition').getByText('109 kcal/kg/day')).toBeVisible();
  });

  it('is saved when its row collapses without a blur', async () => {
    const { user } = await renderSettings();

    await user.type(getField('Energy'), '.5', { skipBlur: true });
    await user.press(getButton('Breast milk'));

    expect(screen.getByText('67.5 kcal, 7.3 g carbohydrate per 100 mL')).toBeVisible();
  });

  it('is saved when the keyboard hides without a blur', async () => {
    const { user } = await renderSettings();

    await user.type(getField('Energy'), '.5', { skipBlur: true });
    act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

    expect(screen.getByText('67.5 kcal, 7.3 g carbohydrate per 100 mL')).toBeVisible();
  });

  it('keeps its error in view when its row collapses', async () => {
    const { user } = await renderSettings();

    await replaceText(user, 'Protein', '15');
    await user.press(getButton('Breast milk'));

    expect(screen.getByText(/Still using 1.3 g\/100 mL$/)).toBeVisible();
  });

  it('is not saved while half-typed, even when the app is closed', async () => {
    const { user, storage } = await renderSettings();

    await user.type(getField('Amino acids'), '{Backspace}', { skipBlur: true });
    await restartApp(storage, '/settings');

    expect(getField('Amino acids')).toHaveDisplayValue('10');
  });

  it('keeps its value when "10" is deleted key by key', async () => {
    const { user } = await renderSettings();

    await user.type(getField('Amino acids'), '{Backspace}{Backspace}');
    await openTab(user, 'Nutrition');

    expect(getResults('nutrition').getByText('107 kcal/kg/day')).toBeVisible();
  });

  it('names the value in force when the draft is invalid', async () => {
    const { user } = await renderSettings();

    await replaceText(user, 'Lipid emulsion', '200');

    expect(screen.getByText('Lipid emulsion must be 10 to 30%. Still using 20%')).toBeVisible();
  });
});

it('keeps the last stock bag selected, and says why', async () => {
  const { user } = await renderSettings(buildSettings({ stockBags: [10] }));

  await user.press(getOption('Glucose stock bags', '10%'));

  expect(getOption('Glucose stock bags', '10%')).toBeChecked();
  expect(screen.getByText(/^The last bag stays ticked/)).toBeVisible();
});

describe('"Restore defaults"', () => {
  it('changes nothing until it is confirmed', async () => {
    const { user } = await renderSettings(buildSettings({ peripheralLimitPct: 10 }));

    await pressAndWaitForModal(user, 'Restore defaults');
    expect(getOption('Peripheral line limit', '10%')).toBeChecked();

    await pressAndWaitForModal(user, 'Restore');
    expect(getOption('Peripheral line limit', '12.5%')).toBeChecked();
  });

  it('discards a draft', async () => {
    const { user } = await renderSettings();
    await user.type(getField('Lipid emulsion'), '.5', { skipBlur: true });

    await pressAndWaitForModal(user, 'Restore defaults');
    await pressAndWaitForModal(user, 'Restore');

    expect(getField('Lipid emulsion')).toHaveDisplayValue('20');
  });
});
