import { screen } from '@testing-library/react-native';
import { Alert } from 'react-native';

import { buildGirForm, buildPatient, buildSource } from './support/builders';
import { addSource, getButton, getField, getOption, getResults, openTab } from './support/queries';
import { renderApp } from './support/renderApp';

const PRESCRIPTION = {
  patient: buildPatient('1'),
  gir: buildGirForm({ volume: '60', targetGir: '6' }),
};

it('1: shows 14.4% by a central line for 1 kg, 60 mL/kg/day and target 6', async () => {
  const { user } = await renderApp();

  await user.type(getField('Weight'), '1');
  await user.type(getField('Glucose volume'), '60');
  await user.type(getField('Target GIR'), '6');

  expect(getResults('gir').getByText('14.4% glucose')).toBeVisible();
  expect(getResults('gir').getByText('Central line needed')).toBeVisible();
});

it('2: shows "Peripheral OK" after the limit is changed to 15%', async () => {
  const { user } = await renderApp({ state: PRESCRIPTION });

  await openTab(user, 'Settings');
  await user.press(getOption('Peripheral line limit', '15%'));
  await openTab(user, 'GIR');

  expect(getResults('gir').getByText('Peripheral OK')).toBeVisible();
});

it('3: shows GIR 6.3 for 2 kg with 10% at 7.5 mL/h', async () => {
  const { user } = await renderApp();

  await user.press(getOption('Calculation', 'Find GIR'));
  await user.press(getOption('Volume unit', 'mL/h'));
  await user.type(getField('Weight'), '2');
  await user.type(getField('Glucose volume'), '7.5');
  await user.type(getField('Running concentration'), '10');

  expect(getResults('gir').getAllByText('6.3 mg/kg/min')).toHaveLength(2);
  expect(getResults('gir').getAllByText('7.5 mL/h')).toHaveLength(2);
  expect(getResults('gir').getByText('90 mL/kg/day')).toBeVisible();
  expect(getResults('gir').getByText('≈ 505 mOsm/L')).toBeVisible();
});

it('4: shows GIR 13.9 and the warning for 1 kg with 20% at 100 mL/kg/day', async () => {
  const { user } = await renderApp();

  await user.press(getOption('Calculation', 'Find GIR'));
  await user.type(getField('Weight'), '1');
  await user.type(getField('Glucose volume'), '100');
  await user.type(getField('Running concentration'), '20');

  expect(getResults('gir').getAllByText('13.9 mg/kg/min')).toHaveLength(2);
  expect(getResults('gir').getByRole('alert')).toHaveTextContent(/^GIR is above 12 mg\/kg\/min/);
});

it('5: shows 120 mL of 10% and 30 mL of 20% for 150 mL of 12%', async () => {
  const { user } = await renderApp({ path: '/mixer' });

  await user.type(getField('Target strength'), '12');
  await user.type(getField('Target volume'), '150');

  expect(screen.getByLabelText('Step 1: Draw up 120 mL of 10% glucose')).toBeVisible();
  expect(screen.getByLabelText('Step 2: Add 30 mL of 20% glucose')).toBeVisible();
});

it('6: shows an error and no recipe for 25% from 10% and 20%', async () => {
  const { user } = await renderApp({ path: '/mixer' });

  await user.press(getOption('Weaker bag', '10%'));
  await user.type(getField('Target strength'), '25');
  await user.type(getField('Target volume'), '150');

  expect(screen.getByText('Target must be between 10% and 20% — choose other bags')).toBeVisible();
  expect(getResults('mixer').getByText('— mL')).toBeVisible();
});

// acceptance.test.ts explains why the volume is 6.3 mL and not 6.7 mL.
it('7: shows an exchange of 6.3 mL for 100 mL of 10% adjusted to 12.5%', async () => {
  const { user } = await renderApp({ path: '/mixer' });

  await user.press(getOption('Task', 'Adjust existing bag'));
  await user.type(getField('Current strength'), '10');
  await user.type(getField('Current volume'), '100');
  await user.type(getField('Target strength'), '12.5');

  expect(screen.getByLabelText('Step 1: Remove 6.3 mL from the 10% bag')).toBeVisible();
  expect(screen.getByLabelText('Step 2: Add 6.3 mL of 50% glucose')).toBeVisible();
});

it('8: shows 60 mL/kg/day and 40.2 kcal/kg/day for 5 mL of breast milk every 2 h', async () => {
  const { user } = await renderApp({ path: '/nutrition' });

  await user.type(getField('Weight'), '1');
  await addSource(user, 'Breast milk');
  await user.type(getField('Volume per feed'), '5');
  await user.type(getField('Feed interval'), '2');

  expect(getResults('nutrition').getByText('40.2 kcal/kg/day')).toBeVisible();
  expect(getResults('nutrition').getByText('Fluids 60 mL/kg/day')).toBeVisible();
});

it('9: adds 2 g/kg/day of IV lipid and 20 kcal/kg/day for 10 mL/kg/day of 20% lipid', async () => {
  const sources = [buildSource('breastMilk', '5', { entryMode: 'mL/feed', intervalH: '2' })];
  const { user } = await renderApp({
    path: '/nutrition',
    state: { patient: buildPatient('1'), nutrition: { sources } },
  });

  await addSource(user, 'Lipid');
  await user.type(getField('Volume'), '10');

  expect(screen.getByLabelText('Lipid, g/kg/day: IV only 2, With feeds 4.1')).toBeVisible();
  expect(getResults('nutrition').getByText('60.2 kcal/kg/day')).toBeVisible();
});

it('10: shows the weight entered on GIR on the Nutrition screen', async () => {
  const { user } = await renderApp();

  await user.type(getField('Weight'), '1.2');
  await openTab(user, 'Nutrition');

  expect(getField('Weight')).toHaveDisplayValue('1.2');
});

it('11: shows a field error, no alert and no figure for weight "abc"', async () => {
  const alertSpy = jest.spyOn(Alert, 'alert');
  const { user } = await renderApp({ state: { gir: PRESCRIPTION.gir } });

  await user.type(getField('Weight'), 'abc');

  expect(screen.getByText('Enter a number, without letters or symbols')).toBeVisible();
  expect(getResults('gir').getByText('— % glucose')).toBeVisible();
  expect(alertSpy).not.toHaveBeenCalled();
});

it('12: copies a summary with units and the disclaimer, and shows a toast', async () => {
  const { user, clipboard } = await renderApp({ state: PRESCRIPTION });

  await user.press(getButton('Copy summary'));

  expect(screen.getByText('Copied')).toBeVisible();
  expect(clipboard.text).toMatch(
    /08 Jan 2027 08:15.*Weight: 1 kg.*2\.5 mL\/h.*Check against local guidelines$/s,
  );
});
