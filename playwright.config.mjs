import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { launchOptions } from './scripts/chromium.mjs';

const port = process.env.E2E_PORT ?? 4719;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: availableParallelism(),
  // The camera and the walk run in real time. A test that needed its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  webServer: { command: `node scripts/serve.mjs ${port}`, url: `http://localhost:${port}` },
  // The tags are those of e2e/support/engines/test.mjs.
  projects: [
    { name: 'chromium', grepInvert: /@only-/ },
    { name: 'firefox', grep: /@every-engine|@only-firefox/, use: { browserName: 'firefox' } },
    { name: 'webkit', grep: /@every-engine|@only-webkit/, use: { browserName: 'webkit' } },
  ],
  use: {
    baseURL: `http://localhost:${port}`,
    launchOptions: launchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    serviceWorkers: 'block',
  },
});
