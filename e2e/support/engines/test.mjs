// Playwright's `test` and `expect`, with a `page` in whichever engine the project names.
import { writeFile } from 'node:fs/promises';

import { test as base, expect as baseExpect } from '@playwright/test';

import { Locator } from './locator.mjs';
import { withPage } from './page.mjs';

/** Give one as a test's or a group's second argument. A test without one runs in Chromium alone. */
export const EVERY_ENGINE = { tag: '@every-engine' };
export const FIREFOX = { tag: '@only-firefox' };
export const WEBKIT = { tag: '@only-webkit' };

export const expect = new Proxy(baseExpect, {
  apply: (_, __, [value, ...rest]) => (value instanceof Locator ? value.assertions() : baseExpect(value, ...rest)),
});

export const test = base.extend({
  firefoxPrefs: [{}, { option: true }],

  // Both are null in the other engines.
  browser: [
    async ({ playwright, browserName, launchOptions, headless }, run) => {
      const browser =
        browserName === 'chromium' ? await playwright.chromium.launch({ headless, ...launchOptions }) : null;
      await run(browser);
      await browser?.close();
    },
    { scope: 'worker', timeout: 0 },
  ],
  context: async ({ browser }, run) => {
    const context = (await browser?.newContext()) ?? null;
    await run(context);
    await context?.close();
  },

  page: async (
    { browserName, context, baseURL, viewport, deviceScaleFactor, permissions, locale, serviceWorkers, firefoxPrefs },
    run,
    testInfo,
  ) => {
    if (context) return run(await context.newPage());
    const options = { baseURL, viewport, locale, serviceWorkers, firefoxPrefs };
    const defaulted = { deviceScaleFactor: deviceScaleFactor ?? 1, permissions: permissions ?? [] };
    await withPage(browserName, { ...options, ...defaulted }, async (page) => {
      await run(page);
      if (testInfo.status === testInfo.expectedStatus) return;
      await writeFile(testInfo.outputPath('failure.png'), await page.screenshot());
    });
  },
});
