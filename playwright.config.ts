import { defineConfig } from '@playwright/test';
import { execFileSync } from 'node:child_process';

const PORT = 4173;

function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  );
}

export default defineConfig({
  outputDir: 'build/playwright',
  tsconfig: 'tsconfig.json',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'dot',
  timeout: 90_000,
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: findChromium() },
  },
  webServer: { command: `sirv build/web --dev --single --quiet --port ${PORT}`, port: PORT },
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.ts', timeout: 600_000 },
    { name: 'screenshots', testDir: 'scripts', testMatch: 'captureScreenshots.ts' },
    { name: 'icons', testDir: 'scripts', testMatch: 'renderIcons.ts' },
  ],
});
