import { screen } from '@testing-library/react-native';

import { buildSettings } from '../../support/builders';
import { getButton, getOption } from '../../support/queries';
import { renderApp } from '../../support/renderApp';

it('uses and names the glucose labelling', async () => {
  const { user } = await renderApp({ path: '/settings' });

  await user.press(getOption('Glucose labelling', 'Anhydrous'));
  await user.press(getButton('Formulas and references'));

  expect(screen.getByText('glucose % × 55.5')).toBeVisible();
  expect(screen.getAllByText(/Glucose labelling is set to Anhydrous/)).toHaveLength(2);
});

it('shows the peripheral limit in force', async () => {
  const { user } = await renderApp({
    path: '/settings',
    state: { settings: buildSettings({ peripheralLimitPct: 15 }) },
  });

  await user.press(getButton('Formulas and references'));

  expect(screen.getByText('above 15%')).toBeVisible();
});
