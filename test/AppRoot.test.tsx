import { screen, userEvent } from '@testing-library/react-native';
import { Slot } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import type { ReactElement } from 'react';
import { StatusBar, Text } from 'react-native';

import { CrashScreen } from '@/screens/Crash/CrashScreen';

import { createMemoryStorage, type MemoryStorage } from './fakes/memoryStorage';
import { buildSettings, buildStorageItems } from './support/builders';
import { getButton, getField, getOption } from './support/queries';
import { advanceTime, renderApp, restartApp } from './support/renderApp';

jest.mock('expo-splash-screen');
jest.mock('expo-system-ui');

describe('with storage that answers after 2 s', () => {
  const READ_DELAY_MS = 2000;
  const storedItems = buildStorageItems({ settings: buildSettings({ peripheralLimitPct: 10 }) });

  function createSlowStorage(): MemoryStorage {
    const storage = createMemoryStorage(storedItems);
    return {
      ...storage,
      getItem: (key) =>
        new Promise((resolve) => setTimeout(() => resolve(storage.getItem(key)), READ_DELAY_MS)),
    };
  }

  it('never shows the default limit', async () => {
    await renderApp({ storage: createSlowStorage() });
    await advanceTime(READ_DELAY_MS - 1);
    expect(screen.queryByText(/^Peripheral limit/)).toBeNull();

    await advanceTime(1);
    expect(screen.getByText('Peripheral limit 10%')).toBeVisible();
  });

  it('holds the splash until the state is ready', async () => {
    await renderApp({ storage: createSlowStorage() });
    expect(SplashScreen.hide).not.toHaveBeenCalled();

    await advanceTime(READ_DELAY_MS);
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  it('writes nothing during the launch', async () => {
    const { storage } = await renderApp({ storage: createSlowStorage() });

    await advanceTime(READ_DELAY_MS);
    await advanceTime(READ_DELAY_MS);

    expect(Object.fromEntries(storage.items)).toEqual(storedItems);
  });
});

it('restores entries typed just before the app left the foreground', async () => {
  const { user, storage } = await renderApp();
  await user.type(getField('Weight'), '1');
  await user.type(getField('Glucose volume'), '60');
  await user.type(getField('Target GIR'), '6');

  await restartApp(storage);

  expect(screen.getByText('14.4% glucose')).toBeVisible();
});

describe('the "Defaults loaded" banner', () => {
  it('names each key that could not be read', async () => {
    const storage = createMemoryStorage({ 'cotside.gir': '{' });
    storage.failingKeys.add('cotside.settings');

    await renderApp({ storage });

    expect(screen.getByRole('alert')).toHaveTextContent(
      /^Defaults loaded.*settings and GIR entries could not be read/,
    );
  });

  it('can be dismissed', async () => {
    const { user } = await renderApp({ storage: createMemoryStorage({ 'cotside.gir': '[]' }) });

    await user.press(getButton('Dismiss'));

    expect(screen.queryByText('Defaults loaded')).toBeNull();
  });
});

it('applies the dark theme to the status bar, the root view and the keyboard', async () => {
  const { user } = await renderApp({ path: '/settings' });

  await user.press(getOption('Theme', 'Dark'));

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith('#110D10');
  expect(getField('Lipid emulsion')).toHaveProp('keyboardAppearance', 'dark');
});

it('leads from an unknown route to GIR', async () => {
  const { user } = await renderApp({ path: '/unknown' });

  await user.press(getButton('Go to GIR'));

  expect(screen.getByRole('heading', { name: 'Glucose infusion' })).toBeVisible();
});

it('renders the route again on "Try again" after a render error', async () => {
  const FailingRoute = jest.fn((): ReactElement => {
    throw new Error('Render failed');
  });
  renderRouter({
    _layout: { default: () => <Slot />, ErrorBoundary: CrashScreen },
    index: FailingRoute,
  });
  // React logs every error that a boundary catches.
  jest.mocked(console.error).mockClear();
  FailingRoute.mockReturnValue(<Text>Recovered</Text>);

  await userEvent.press(getButton('Try again'));

  expect(screen.getByText('Recovered')).toBeVisible();
});
