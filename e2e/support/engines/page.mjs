// Playwright drives only its own builds of Firefox and WebKit. This gives the installed ones the same `page`, as far
// as the tests use it, so that a test is written once.
import { EventEmitter, once } from 'node:events';
import { mkdtempSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { startFirefox } from './firefox.mjs';
import { Locator, toSource } from './locator.mjs';
import { createPrograms } from './programs.mjs';
import { startSite } from './site.mjs';
import { startWebKit } from './webkit.mjs';

const ENGINES = { firefox: startFirefox, webkit: startWebKit };

/** WebDriver's codes for the keys that are not characters. */
const KEYS = {
  ...{ Tab: '\uE004', Enter: '\uE007', Escape: '\uE00C', Space: ' ', PageUp: '\uE00E', PageDown: '\uE00F' },
  ...{ ArrowLeft: '\uE012', ArrowUp: '\uE013', ArrowRight: '\uE014', ArrowDown: '\uE015' },
};

const callOf = (action, argument) => (typeof action === 'string' ? action : `(${action})(${toSource(argument)})`);

function inputOf(browser) {
  const mouse = (...actions) => browser.act({ type: 'pointer', id: 'mouse', actions });
  const to = (x, y) => ({ type: 'pointerMove', x: Math.round(x), y: Math.round(y), duration: 0 });
  const [down, up] = ['pointerDown', 'pointerUp'].map((type) => ({ type, button: 0 }));
  const stroke = (value) => ['keyDown', 'keyUp'].map((type) => ({ type, value }));
  return {
    mouse: {
      move: (x, y) => mouse(to(x, y)),
      down: () => mouse(down),
      up: () => mouse(up),
      click: (x, y) => mouse(to(x, y), down, up),
    },
    keyboard: { press: (key) => browser.act({ type: 'key', id: 'keys', actions: stroke(KEYS[key] ?? key) }) },
  };
}

const clockOf = (page) => ({
  install: () => page.addInitScript('driver.installClock()'),
  pauseAt: (atMs) =>
    page.evaluate((ms) => {
      const { clock } = window.driver;
      clock.setTickMode({ mode: 'manual' });
      clock.jump(ms - clock.now);
    }, atMs),
  fastForward: (ms) => page.evaluate(`driver.clock.jump(${ms})`),
  runFor: (ms) => page.evaluate(`driver.clock.tickAsync(${ms})`),
});

function pageOf(browser, site, events, { viewport }) {
  const { locator, getByRole, getByText, getByLabel, getByTestId } = new Locator({
    evaluate: (source) => page.evaluate(source),
    screenshot: () => page.screenshot(),
    ...inputOf(browser),
  });
  const page = {
    ...{ locator, getByRole, getByText, getByLabel, getByTestId },
    ...inputOf(browser),
    display: browser.display,
    goto: (link) => browser.goto(new URL(link, site.url).href),
    reload: browser.reload,
    goBack: () => page.evaluate('history.back()'),
    goForward: () => page.evaluate('history.forward()'),
    content: () => page.evaluate('document.documentElement.outerHTML'),
    addInitScript: async (action, argument) => void site.addScript(callOf(action, argument)),
    async evaluate(action, argument) {
      // As JSON, since the two protocols pack values differently.
      const packed = `Promise.resolve(${callOf(action, argument)}).then((value) => JSON.stringify({ value }))`;
      return JSON.parse(await browser.evaluate(packed)).value;
    },
    screenshot: async () => Buffer.from(await browser.screenshot(), 'base64'),
    viewportSize: () => viewport,
    /** Firefox only. */
    setViewportSize: (size) => browser.resize((viewport = size)),
    on: (kind, listener) => events.on(kind, listener),
    waitForEvent: async (kind) => (await once(events, kind))[0],
  };
  page.clock = clockOf(page);
  return page;
}

/** Starts a browser with a new profile, lends its page to `run`, and stops it. */
export async function withPage(engine, options, run) {
  const programs = createPrograms();
  const events = new EventEmitter();
  let browser;

  function save({ name, buffer }) {
    const path = join(mkdtempSync(join(programs.folder, 'file-')), name);
    writeFileSync(path, buffer);
    return path;
  }
  const pathsOf = (files) => [files].flat().map((file) => (typeof file === 'string' ? file : save(file)));
  const EVENTS = {
    pageerror: (stack) => ({ stack }),
    download: (name, buffer) => ({ suggestedFilename: () => name, path: async () => save({ name, buffer }) }),
    filechooser: () => ({ setFiles: (files) => browser.setFiles('driver.fileInput', pathsOf(files)) }),
  };

  const site = await startSite(options.baseURL, (kind, ...told) => events.emit(kind, EVENTS[kind](...told)));
  try {
    browser = await ENGINES[engine](programs, options);
    const page = pageOf(browser, site, events, options);
    if (browser.initScript) await page.addInitScript(browser.initScript);
    if (options.serviceWorkers === 'block') await page.addInitScript('delete Navigator.prototype.serviceWorker');
    await run(page);
  } finally {
    site.stop();
    await programs.stop();
  }
}
