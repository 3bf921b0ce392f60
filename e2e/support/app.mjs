// What the browser tests share: starting the app in a known state, stepping time, touching, and reading pixels.
import { PNG } from 'pngjs';

import { uncovered } from './doubleTap.mjs';
import { test as base, expect } from './engines/test.mjs';

export { freezeTime, installClock } from './clock.mjs';
export { EVERY_ENGINE, expect, FIREFOX, WEBKIT } from './engines/test.mjs';
export { stored } from './storage.mjs';

/** Fails a test if the page throws, or asks anything of another origin. */
export const test = base.extend({
  page: async ({ page, baseURL }, run) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.stack));
    page.on(
      'request',
      (request) =>
        /^https?:/.test(request.url()) &&
        new URL(request.url()).origin !== new URL(baseURL).origin &&
        faults.push(request.url()),
    );
    await run(page);
    expect(faults).toEqual([]);
  },
});

/** Opens a link with the notice accepted. `pxPerMm` calibrates; other `settings` are stored as they are. A reload keeps changes. */
export async function open(page, link = '/', { pxPerMm = null, ...settings } = {}) {
  await page.addInitScript(
    ([scale, rest]) => {
      if (window !== top || !location.host || sessionStorage.getItem('seeded')) return;
      sessionStorage.setItem('seeded', 'yes');
      const [shortPx, longPx] = [screen.width, screen.height].sort((a, b) => a - b);
      const at = '2027-01-01T09:00:00.000Z';
      const calibration = scale && {
        pxPerMm: scale,
        calibratedAt: at,
        calibratedScreen: { shortPx, longPx, ratio: devicePixelRatio },
      };
      const data = { disclaimerAcceptedAt: at, ...calibration, ...rest };
      if (!localStorage.getItem('eyekit/settings'))
        localStorage.setItem('eyekit/settings', JSON.stringify({ format: 1, data }));
    },
    [pxPerMm, settings],
  );
  await page.goto(link);
}

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
export const radio = (page, name) => page.getByRole('radio', { name, exact: true });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

export const pixels = async (target) => PNG.sync.read(await target.screenshot());

/** Gives the browser on-device voices for these languages. Returns a function that resolves to what was said. */
export async function listen(page, languages = ['en-GB']) {
  await page.addInitScript((langs) => {
    window.spoken = [];
    window.SpeechSynthesisUtterance = class {};
    const speech = Object.getPrototypeOf(speechSynthesis);
    speech.getVoices = () => langs.map((lang) => ({ lang, voiceURI: lang, name: lang, localService: true }));
    speech.speak = ({ text, lang }) => window.spoken.push({ text, lang, atMs: performance.now() });
  }, languages);
  return () => page.evaluate(() => window.spoken);
}

/** With a finger, or outside Chromium with the mouse. */
export async function tap(page, x, y) {
  await uncovered(page);
  await (page.touchscreen ? page.touchscreen.tap(x, y) : page.mouse.click(x, y));
}

/** One for each page, and never detached: that would also remove the page's virtual authenticator. */
const touchSessions = new WeakMap();

/** Draws one finger through a list of `[x, y]` with real touch events. Outside Chromium it is the mouse. */
export async function drag(page, points) {
  await uncovered(page);
  if (!page.context) {
    await page.mouse.move(...points[0]);
    await page.mouse.down();
    for (const point of points.slice(1)) await page.mouse.move(...point);
    return page.mouse.up();
  }
  if (!touchSessions.has(page)) touchSessions.set(page, await page.context().newCDPSession(page));
  const session = touchSessions.get(page);
  for (const [index, [x, y]] of points.entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Two fingers, level and either side of `[x, y]`, at each of these distances apart. Chromium only. */
export async function pinch(page, [x, y], spansPx) {
  if (!touchSessions.has(page)) touchSessions.set(page, await page.context().newCDPSession(page));
  const send = (type, touchPoints) => touchSessions.get(page).send('Input.dispatchTouchEvent', { type, touchPoints });
  for (const [index, px] of spansPx.entries()) {
    await send(index === 0 ? 'touchStart' : 'touchMove', [
      { x: x - px / 2, y },
      { x: x + px / 2, y },
    ]);
  }
  await send('touchEnd', []);
}

/** Evenly spaced points from one place to another, for `drag`. */
export const line = ([x0, y0], [x1, y1], steps = 8) =>
  Array.from({ length: steps + 1 }, (_, i) => [x0 + ((x1 - x0) * i) / steps, y0 + ((y1 - y0) * i) / steps]);
