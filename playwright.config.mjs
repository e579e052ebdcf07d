import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './scripts/chromium.mjs';

const port = process.env.PREVIEW_PORT ?? '5199';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  timeout: 240_000,
  expect: { timeout: 30_000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL,
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `npm run dev -- --port ${port} --strictPort`,
    url: `${baseURL}/app.html`,
    reuseExistingServer: !process.env.CI,
    timeout: 120_000,
  },
});
