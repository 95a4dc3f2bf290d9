import { screen } from '@testing-library/react-native';

import { buildGirForm, buildOtherFluid, buildPatient } from '../../support/builders';
import { getButton, getField } from '../../support/queries';
import { renderApp } from '../../support/renderApp';

it('lists the GIR of each strength at the current rate', async () => {
  const { user } = await renderApp({
    state: { patient: buildPatient('2'), gir: buildGirForm({ mode: 'reverse', volume: '90' }) },
  });

  await user.press(getButton('Rate table'));

  expect(
    screen.getByLabelText(
      '7.5 mL/h, 90 mL/kg/day, current rate: 5% gives 3.1, 10% gives 6.3, 12.5% gives 7.8, 15% gives 9.4, 20% gives 12.5 (above 12)',
    ),
  ).toBeVisible();
});

it('says when other fluids are counted', async () => {
  const { user } = await renderApp({
    state: {
      patient: buildPatient('1'),
      gir: buildGirForm({ otherFluids: [buildOtherFluid('0.2', '5')] }),
    },
  });

  await user.press(getButton('Rate table'));

  expect(
    screen.getByText('GIR in mg/kg/min for 1 kg, with the other fluids counted'),
  ).toBeVisible();
});

it('says what to enter when there is no result', async () => {
  await renderApp({ path: '/rate-table' });

  expect(screen.getByText('Enter weight, volume and target GIR on the GIR screen.')).toBeVisible();
});

it('leads back to GIR when it was opened directly', async () => {
  const { user } = await renderApp({ path: '/rate-table' });

  await user.press(getButton('Back to GIR'));

  expect(getField('Weight')).toBeVisible();
});
