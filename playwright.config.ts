import { defineConfig } from '@playwright/test';
import { findChromium } from './test/support/findChromium';
import type { PhoneOptions } from './test/support/phoneTest';

const PREVIEW_PORT = 5174;
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

const LARGE_PHONE = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
};
const SMALL_PHONE = {
  viewport: { width: 360, height: 640 },
  safeAreaInsets: { top: 24, bottom: 0 },
};

export default defineConfig<PhoneOptions>({
  timeout: 120_000,
  expect: { timeout: 30_000 },
  // Tests that measure audio output need an otherwise idle browser.
  workers: 1,
  forbidOnly: true,
  reporter: 'list',
  use: {
    ...LARGE_PHONE,
    baseURL: PREVIEW_URL,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'benchmarks', testDir: 'test/benchmarks' },
    ...(['dark', 'light'] as const).flatMap(appearance =>
      [LARGE_PHONE, SMALL_PHONE].map(phone => ({
        name: `screenshots-${appearance}-${phone.viewport.width}`,
        testDir: 'test/screenshots',
        use: { ...phone, appearance, deviceScaleFactor: 2 },
      })),
    ),
  ],
  webServer: {
    command: `npm run preview -- --port ${PREVIEW_PORT}`,
    url: PREVIEW_URL,
    reuseExistingServer: !process.env.CI,
  },
});
