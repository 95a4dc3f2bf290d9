import { test } from '@playwright/test';
import { readFileSync } from 'node:fs';

const LOGO_SVG = readFileSync('assets/logo.svg', 'utf8');

/** Each image is assets/logo.svg with a style sheet applied. */
const IMAGES = [
  { name: 'icon', size: 1024, css: '' },
  { name: 'adaptive-background', size: 1024, css: '#mark { display: none }' },
  // Android shows the central two thirds of a layer. This one is also the monochrome icon.
  {
    name: 'adaptive-foreground',
    size: 1024,
    css: '#background { display: none } #mark { scale: 0.667; transform-origin: center }',
  },
  { name: 'splash', size: 1024, css: '#background { rx: 50% }' },
  { name: 'favicon', size: 64, css: '#background { rx: 22% }' },
];

for (const { name, size, css } of IMAGES) {
  test(name, async ({ page }) => {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block } ${css}</style>${LOGO_SVG}`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  });
}
