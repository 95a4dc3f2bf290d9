import { expect, type Page } from '@playwright/test';

import { getButton, getField, launchApp, openTab, test } from './support/app';
import { buildGirForm, buildPatient, buildSource } from '../test/support/builders';

const patient = buildPatient('1', Date.now());

async function copySummary(page: Page): Promise<string> {
  await getButton(page, 'Copy summary').click();
  await expect(page.getByRole('status')).toHaveText('Copied');
  return page.evaluate(() => navigator.clipboard.readText());
}

async function tapAndType(page: Page, label: string, text: string): Promise<void> {
  await getField(page, label).click();
  // react-native-web selects a field's text in a timer, after the focus event.
  await expect(getField(page, label)).toHaveJSProperty('selectionStart', 0);
  await page.keyboard.type(text);
}

async function swipeLeft(page: Page, rowName: string, distance: number): Promise<void> {
  const startX = 330;
  await getButton(page, rowName).hover({ position: { x: startX, y: 20 } });
  const rowBox = await getButton(page, rowName).evaluate((element) =>
    element.getBoundingClientRect(),
  );
  await page.mouse.down();
  await page.mouse.move(rowBox.x + startX - distance, rowBox.y + 20, { steps: 20 });
  await page.mouse.up();
}

test('reaches a bag recipe from a first launch in four taps and three numbers', async ({
  page,
}) => {
  await launchApp(page);

  await tapAndType(page, 'Weight', '1');
  await tapAndType(page, 'Glucose volume', '60');
  await tapAndType(page, 'Target GIR', '6');
  await getButton(page, 'Make this bag').click();

  await expect(page.getByTestId('mixer-results')).toContainText('Makes 60 mL of 14.4% glucose');
});

test('applies "Make this bag" again after Mixer was edited', async ({ page }) => {
  await launchApp(page, { state: { patient, gir: buildGirForm() } });
  await getButton(page, 'Make this bag').click();
  await tapAndType(page, 'Target strength', '15');
  await openTab(page, 'GIR');

  await getButton(page, 'Make this bag').click();

  await expect(getField(page, 'Target strength')).toHaveValue('14.4');
});

test('keeps an edit of a linked bag after a reload', async ({ page }) => {
  await launchApp(page, { path: '/mixer?targetPct=12&targetVolumeMl=150' });
  await tapAndType(page, 'Target strength', '15');

  await page.reload();

  await expect(page.getByTestId('mixer-results')).toContainText('Makes 150 mL of 15% glucose');
});

test('replaces the text of a field that is focused and typed in', async ({ page }) => {
  await launchApp(page, { state: { patient } });

  await tapAndType(page, 'Weight', '0.7');

  await expect(getField(page, 'Weight')).toHaveValue('0.7');
});

test('copies the GIR of a running infusion to the clipboard', async ({ page }) => {
  await launchApp(page, { state: { patient } });
  await page.getByRole('radio', { name: 'Find GIR' }).click();
  await tapAndType(page, 'Glucose volume', '100');
  await tapAndType(page, 'Running concentration', '20');

  expect(await copySummary(page)).toMatch(
    /GIR delivered: 13\.9 mg\/kg\/min.*Check against local guidelines$/s,
  );
});

test('copies a bag adjustment to the clipboard', async ({ page }) => {
  await launchApp(page, { path: '/mixer' });
  await page.getByRole('radio', { name: 'Adjust existing bag' }).click();
  await tapAndType(page, 'Current strength', '10');
  await tapAndType(page, 'Current volume', '100');
  await tapAndType(page, 'Target strength', '12,5');

  expect(await copySummary(page)).toContain('Step 1: Remove 6.3 mL from the 10% bag');
});

test('copies the totals of a feed, typed into the field that its new row focuses', async ({
  page,
}) => {
  await launchApp(page, { path: '/nutrition', state: { patient } });
  await getButton(page, 'Add source').click();
  await getButton(page, 'Breast milk').click();
  await expect(getField(page, 'Volume per feed')).toBeFocused();
  await page.keyboard.type('5');
  await tapAndType(page, 'Feed interval', '2');

  expect(await copySummary(page)).toContain('Energy: 40.2 kcal/kg/day');
});

for (const viewport of [
  { width: 412, height: 915 },
  { width: 915, height: 412 },
]) {
  test(`stays cleared after a double tap on "New baby" at ${viewport.width} pt`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await launchApp(page, { state: { patient } });

    await getButton(page, 'New baby').dblclick({ delay: 100 });

    await expect(getField(page, 'Weight')).toHaveValue('');
  });
}

test.describe('a swipe on a source', () => {
  const sources = [buildSource('amino', '20'), buildSource('lipid', '10')];

  test.beforeEach(({ page }) =>
    launchApp(page, { path: '/nutrition', state: { patient, nutrition: { sources } } }),
  );

  test('removes it until Undo', async ({ page }) => {
    await swipeLeft(page, 'Lipid', 220);
    await expect(page.getByText('8 kcal/kg/day', { exact: true })).toBeVisible();

    await getButton(page, 'Undo').click();

    await expect(page.getByText('28 kcal/kg/day', { exact: true })).toBeVisible();
  });

  test('keeps it when the swipe is short', async ({ page }) => {
    const initialBox = await getButton(page, 'Lipid').boundingBox();

    await swipeLeft(page, 'Lipid', 50);

    await expect.poll(() => getButton(page, 'Lipid').boundingBox()).toEqual(initialBox);
  });
});

test('keeps entries and settings after a reload', async ({ page }) => {
  await launchApp(page, { state: { gir: buildGirForm() } });
  await tapAndType(page, 'Weight', '1');
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: '15%' }).click();
  await openTab(page, 'GIR');

  await page.reload();

  await expect(page.getByTestId('gir-results')).toContainText(/Peripheral OK.*14\.4% glucose/);
});

test('shows the banner for corrupt storage, and keeps the other keys', async ({ page }) => {
  await launchApp(page, {
    state: { patient },
    storageItems: { 'cotside.settings': '{"version":' },
  });

  await expect(page.getByRole('alert')).toContainText('Defaults loaded');
  await expect(getField(page, 'Weight')).toHaveValue('1');
});
