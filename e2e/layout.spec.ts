import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { getButton, getField, test } from './support/app';
import { DEVICES, SCENES, showScene } from './support/scenes';

const MIN_TOUCH_TARGET = 44;
const RESIZE_DELAY_MS = 300;

/** Lists visible text that extends past the window or its own box, and number fields that clip. */
function listOverflowingText(page: Page): Promise<string[]> {
  return page
    .locator('[dir="auto"]:not(input):visible, input[inputmode="decimal"]:visible')
    .evaluateAll((elements) =>
      elements
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          return left < 0 || right > innerWidth || element.scrollWidth > element.clientWidth + 1;
        })
        .map((element) => element.textContent || element.outerHTML),
    );
}

function listSmallControls(page: Page): Promise<(string | null)[]> {
  const controls = page.locator(
    '[role="button"], [role="radio"], [role="checkbox"], [role="switch"], [role="tab"]',
  );
  return controls
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
          .map((element) => element.ariaLabel),
      MIN_TOUCH_TARGET,
    );
}

async function listAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`),
  );
}

for (const [name, scene] of Object.entries(SCENES)) {
  test(`${name} has no axe violation in either theme`, async ({ page }) => {
    // Without motion, axe cannot sample the contrast of a toast while it fades out.
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await showScene(page, scene, DEVICES.phone);
    expect(await listAxeViolations(page)).toEqual([]);

    await page.emulateMedia({ colorScheme: 'dark' });
    expect(await listAxeViolations(page)).toEqual([]);
  });

  test(`${name} has no overflow at any width`, async ({ page }) => {
    await showScene(page, scene, DEVICES.smallPhone);

    for (const { viewport } of Object.values(DEVICES)) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(RESIZE_DELAY_MS);

      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(viewport.width);
      expect(await listOverflowingText(page), `at ${viewport.width} pt`).toEqual([]);
    }
  });

  test(`${name} has no control under ${MIN_TOUCH_TARGET} pt`, async ({ page }) => {
    await showScene(page, scene, DEVICES.smallPhone);

    expect(await listSmallControls(page)).toEqual([]);
  });
}

test('fits the GIR inputs, result and actions on a phone without scrolling', async ({ page }) => {
  await showScene(page, SCENES['gir-result'], DEVICES.phone);

  await expect(getButton(page, 'Copy summary')).toBeInViewport({ ratio: 1 });
});

for (const [name, device] of Object.entries(DEVICES)) {
  test(`does not move the weight field at the first keystroke on ${name}`, async ({ page }) => {
    await showScene(page, SCENES['gir-empty'], device);
    const initialBox = await getField(page, 'Weight').boundingBox();

    await getField(page, 'Weight').pressSequentially('1');

    await expect(getButton(page, 'New baby')).toBeVisible();
    expect(await getField(page, 'Weight').boundingBox()).toEqual(initialBox);
  });
}
