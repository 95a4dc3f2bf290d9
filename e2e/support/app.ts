import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';

import type { PersistedState } from '@/store/appState';

import { buildStorageItems } from '../../test/support/builders';

export interface LaunchOptions {
  path?: string;
  state?: Partial<PersistedState>;
  /** Raw storage values, for corrupt data. */
  storageItems?: Record<string, string>;
}

/** A test that also fails on a console error or warning, or a request that leaves localhost. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) problems.push(message.text());
    });
    await page.route(
      (url) => url.hostname !== 'localhost',
      async (route) => {
        problems.push(`Blocked request to ${route.request().url()}`);
        await route.abort();
      },
    );

    await runTest(page);

    expect(problems).toEqual([]);
  },
});

/** Opens the app. Storage is seeded once, so a reload reads what the app wrote. */
export async function launchApp(
  page: Page,
  { path = '/', state = {}, storageItems }: LaunchOptions = {},
): Promise<void> {
  await page.addInitScript(
    (items) => {
      if (localStorage.length === 0) Object.assign(localStorage, items);
    },
    { ...buildStorageItems(state), ...storageItems },
  );
  await page.goto(path);
  await page.getByRole('heading').first().waitFor();
}

/** Emulates the status bar and the home indicator of a phone. */
export async function setSafeAreaInsets(
  page: Page,
  insets: { top: number; bottom: number },
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

export function getField(page: Page, label: string): Locator {
  return page.getByRole('textbox', { name: new RegExp(`^${label},`) });
}

export function getButton(page: Page | Locator, label: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${label}`) });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}
