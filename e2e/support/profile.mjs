// A Chromium whose profile is on the disk, and which can be killed as a crash or a flat battery would.
import { chromium } from '@playwright/test';

import { launchOptions } from '../../scripts/chromium.mjs';

/** Resolves to `{ page, context, kill }`. */
export async function startBrowser(folder, baseURL) {
  const context = await chromium.launchPersistentContext(folder, {
    ...launchOptions('--use-fake-device-for-media-stream=fps=5'),
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    serviceWorkers: 'block',
    permissions: ['camera', 'microphone'],
  });
  const session = await context.browser().newBrowserCDPSession();
  const { id } = (await session.send('SystemInfo.getProcessInfo')).processInfo.find(({ type }) => type === 'browser');
  async function kill() {
    const closed = context.waitForEvent('close');
    // Playwright makes it the leader of a process group, so its storage service goes at the same instant.
    process.kill(process.platform === 'win32' ? id : -id, 'SIGKILL');
    await closed;
  }
  return { page: context.pages()[0], context, kill };
}

/**
 * Runs in the page. Halts it, with an alert, just before the `count`th call of a method, such as `Storage.setItem`.
 * With `argument`, only the calls count that are given something that starts so.
 */
export function haltAt({ method, count, argument }) {
  const [type, name] = method.split('.');
  const { prototype } = window[type];
  const original = prototype[name];
  let calls = 0;
  prototype[name] = function (...given) {
    if ((argument === undefined || given.some((each) => String(each).startsWith(argument))) && ++calls === count)
      alert('Halted');
    return original.apply(this, given);
  };
}
