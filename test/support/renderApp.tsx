import { act, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, Dimensions, type AppStateStatus } from 'react-native';

import { AppRoot } from '@/AppRoot';
import type { PersistedState } from '@/store/appState';

import { buildStorageItems, NOW_MS } from './builders';
import { createFakeClipboard, type FakeClipboard } from '../fakes/fakeClipboard';
import { createMemoryStorage, type MemoryStorage } from '../fakes/memoryStorage';

export type User = ReturnType<typeof userEvent.setup>;

interface RenderOptions {
  path?: string;
  state?: Partial<PersistedState>;
  storage?: MemoryStorage;
}

interface RenderedApp {
  user: User;
  storage: MemoryStorage;
  clipboard: FakeClipboard;
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes on a phone-sized window at NOW_MS, with fake services. */
export async function renderApp({
  path = '/',
  state = {},
  storage = createMemoryStorage(buildStorageItems(state)),
}: RenderOptions = {}): Promise<RenderedApp> {
  const services = { storage, clipboard: createFakeClipboard() };
  jest.useFakeTimers({ now: NOW_MS });
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

  renderRouter(
    { appDir: 'src/app', overrides: { _layout: () => <AppRoot services={services} /> } },
    { initialUrl: path },
  );
  await advanceTime(0);

  return { ...services, user: userEvent.setup() };
}

export function emitAppStateChange(status: AppStateStatus): void {
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  act(() => subscriptions.forEach(([, listener]) => listener(status)));
}

/** Launches a new app from what was stored when the running one left the foreground. */
export async function restartApp(storage: MemoryStorage, path?: string): Promise<RenderedApp> {
  emitAppStateChange('background');
  const storedItems = Object.fromEntries(storage.items);
  screen.unmount();
  return renderApp({ path, storage: createMemoryStorage(storedItems) });
}
