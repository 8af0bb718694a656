import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { launchOptions } from './scripts/chromium';

const ADDRESS = `127.0.0.1:${process.env.PREVIEW_PORT ?? 4173}`;
const ORIGIN = `http://${ADDRESS}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: Math.max(2, Math.min(4, availableParallelism())),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL: ORIGIN,
    viewport: { width: 393, height: 852 },
    timezoneId: 'Europe/London',
    locale: 'en-GB',
    launchOptions,
  },
  webServer: {
    command: `serve dist --listen tcp://${ADDRESS} --no-clipboard --no-request-logging`,
    env: { NO_UPDATE_CHECK: '1' },
    url: ORIGIN,
    reuseExistingServer: !process.env.CI,
  },
});
