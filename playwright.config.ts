import { defineConfig } from '@playwright/test';

import { launchOptions } from './scripts/chromium';

const ORIGIN = 'http://127.0.0.1:4173';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL: ORIGIN,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/London',
    locale: 'en-GB',
    launchOptions,
  },
  webServer: {
    command: 'serve dist --listen tcp://127.0.0.1:4173 --no-clipboard --no-request-logging',
    env: { NO_UPDATE_CHECK: '1' },
    url: ORIGIN,
    reuseExistingServer: !process.env.CI,
  },
});
