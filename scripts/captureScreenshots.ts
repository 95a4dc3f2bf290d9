import type { Page } from '@playwright/test';

import { test } from '../e2e/support/app';
import { DEVICES, SCENES, showScene } from '../e2e/support/scenes';

const RESIZE_DELAY_MS = 200;

const README_IMAGES = [
  { name: 'gir', scene: SCENES['gir-result'], device: DEVICES.phone, colorScheme: 'light' },
  { name: 'mixer', scene: SCENES['mixer-make'], device: DEVICES.phone, colorScheme: 'dark' },
  {
    name: 'nutrition',
    scene: SCENES['nutrition-totals'],
    device: DEVICES.phone,
    colorScheme: 'light',
  },
  {
    name: 'tablet',
    scene: SCENES['gir-result'],
    device: DEVICES.landscapeTablet,
    colorScheme: 'light',
  },
] as const;

/** Makes the viewport as tall as the scrolled content, unless a modal is open. */
async function expandViewport(
  page: Page,
  { width, height }: { width: number; height: number },
): Promise<void> {
  if (await page.getByRole('dialog').isVisible()) return;

  const hiddenHeight = await page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto',
    );
    return Math.max(...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
  });
  await page.setViewportSize({ width, height: height + hiddenHeight });
  await page.waitForTimeout(RESIZE_DELAY_MS);
}

test.describe('README', () => {
  test.use({ deviceScaleFactor: 2 });

  for (const { name, scene, device, colorScheme } of README_IMAGES) {
    test(name, async ({ page }) => {
      await page.emulateMedia({ colorScheme });
      await showScene(page, scene, device);
      await page.screenshot({ path: `docs/images/${name}.png` });
    });
  }
});

for (const [name, scene] of Object.entries(SCENES)) {
  for (const device of Object.values(DEVICES)) {
    for (const colorScheme of ['light', 'dark'] as const) {
      const fileName = `${device.viewport.width}-${colorScheme}/${name}.png`;

      test(fileName, async ({ page }) => {
        await page.emulateMedia({ colorScheme });
        await showScene(page, scene, device);
        await expandViewport(page, device.viewport);
        await page.screenshot({ path: `build/screenshots/${fileName}` });
      });
    }
  }
}
