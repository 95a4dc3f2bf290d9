import { screen } from '@testing-library/react-native';

import { buildGirForm, buildPatient } from '../support/builders';
import { getButton } from '../support/queries';
import { advanceTime, renderApp } from '../support/renderApp';

const PRESCRIPTION = { patient: buildPatient('1'), gir: buildGirForm() };

it('is hidden while there is nothing to clear', async () => {
  await renderApp();

  expect(screen.queryByRole('button', { name: 'New baby' })).toBeNull();
});

it('clears the entries', async () => {
  const { user } = await renderApp({ state: PRESCRIPTION });

  await user.press(getButton('New baby'));

  expect(screen.getByText('Enter weight, volume and target GIR')).toBeVisible();
});

it('is reverted by Undo', async () => {
  const { user } = await renderApp({ state: PRESCRIPTION });

  await user.press(getButton('New baby'));
  await user.press(getButton('Undo'));

  expect(screen.getByText('14.4% glucose')).toBeVisible();
});

it('confirms an Undo', async () => {
  const { user } = await renderApp({ state: PRESCRIPTION });

  await user.press(getButton('New baby'));
  await user.press(getButton('Undo'));

  expect(screen.getByText('Restored')).toBeVisible();
});

it('offers Undo for 8 s', async () => {
  const { user } = await renderApp({ state: PRESCRIPTION });
  await user.press(getButton('New baby'));

  await advanceTime(7500);
  expect(getButton('Undo')).toBeVisible();

  await advanceTime(500);
  expect(screen.queryByText('Undo')).toBeNull();
});
