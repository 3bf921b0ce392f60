// A stimulus is what the screen says it is, whatever the browser does to the page.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { FIRST } from '../test/support/amslerCells.mjs';
import { blobs, findTarget, risingEdges, rowOf } from '../test/support/measure.mjs';
import { cellsOf, dialog, draw, panes, save, startDrawing } from './support/amsler.mjs';
import { button, expect, FIREFOX, freezeTime, installClock, open, pixels, test, WEBKIT } from './support/app.mjs';
import { catalogue } from './support/catalogues.mjs';

const TOOLS = ['optokinetic', 'target', 'gaze', 'amsler', 'gauge'];
const TRUE_SIZE = /A cell is 5 mm|True size, in mm/;
const across = (page) => page.getByRole('group', { name: /^Across/ }).last();

/** The angle that a paused Nine Gaze stage delivers. */
async function startAndRead(page) {
  await button(page, 'Start').click();
  await expect(page.getByText('Look straight ahead')).toBeVisible();
  await page.keyboard.press('Space');
  await expect(button(page, 'Resume')).toBeVisible();
  return across(page).textContent();
}

/** Every tool names the cause, none states a size or an angle, and no calibration can be made. */
async function expectNoSizes(page, cause) {
  for (const tool of TOOLS) {
    await page.goto(`/${tool}`);
    await expect(page.getByText(cause)).toBeVisible();
    await expect(page.getByText(TRUE_SIZE)).toHaveCount(0);
    const figures = await page.evaluate(() =>
      [...document.querySelectorAll('[role=group]')].map((each) => each.ariaLabel),
    );
    expect(figures.join()).not.toMatch(/\d\s*(°|mm)/);
  }
  await page.goto('/calibration');
  await expect(page.getByText(cause)).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
}

test.describe("Safari's page zoom", WEBKIT, () => {
  test.use({ viewport: { width: 820, height: 1180 } });

  test('is named, no size is stated, and the calibration returns at 100%', async ({ page }) => {
    const press = (key) => execFileSync('xdotool', ['key', key], { env: { ...process.env, DISPLAY: page.display } });
    await open(page, '/amsler', { pxPerMm: 5.2 });
    await expect(page.getByText(TRUE_SIZE)).toBeVisible();
    press('ctrl+plus');
    await expect(page.getByText(/^Page zoom/)).toBeVisible();
    await expectNoSizes(page, /^Page zoom/);
    await page.goto('/gauge');
    press('ctrl+0');
    await expect(page.getByText(TRUE_SIZE)).toBeVisible();
  });
});

test.describe('on a phone', () => {
  test.use({ isMobile: true });

  test('"Desktop site" is named, and no size is stated', async ({ page }) => {
    // It is how a browser does it: the page's own width is ignored.
    await page.route(/\/[a-z]*\/?$/, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, body: (await response.text()).replace(/<meta name="viewport"[^>]*>/, '') });
    });
    await open(page, '/', { pxPerMm: 5 });
    await expectNoSizes(page, /Desktop site/);
  });

  for (const zoom of [0.85, 1.15]) {
    test(`an iPhone's page zoom of ${zoom} is named, where it shows as the page's scale`, async ({ page }) => {
      await page.addInitScript((scale) => {
        window.webkitConvertPointFromNodeToPage = null;
        Object.defineProperty(visualViewport, 'scale', { value: scale });
      }, zoom);
      await open(page, '/gauge', { pxPerMm: 5 });
      await expect(page.getByText(/^Page zoom/)).toBeVisible();
    });
  }

  test('a window that Safari has zoomed is told from one beside a sidebar', async ({ page }) => {
    await page.addInitScript(() => (window.webkitConvertPointFromNodeToPage = null));
    await open(page, '/gauge', { pxPerMm: 5 });
    const surround = (outerWidth, outerHeight) =>
      page.evaluate((outer) => Object.assign(window, outer).dispatchEvent(new Event('resize')), {
        outerWidth,
        outerHeight,
      });
    await surround(390 * 1.25, 844 * 1.25 + 130);
    await expect(page.getByText(/^Page zoom/)).toBeVisible();
    await surround(390 * 1.25, 844 + 130);
    await expect(page.getByText(TRUE_SIZE)).toBeVisible();
  });
});

test.describe('in a window smaller than its screen', () => {
  test.use({ viewport: { width: 900, height: 600 }, screen: { width: 1920, height: 1080 } });

  const answering = (answer) => `Element.prototype.requestFullscreen = () => ${answer}`;
  for (const [how, script] of [
    ['is refused', answering("Promise.reject(new TypeError('Refused'))")],
    ['is never answered', answering('new Promise(() => {})')],
    // This window keeps its size.
    ['gives less than the screen', ''],
  ]) {
    test(`once full screen ${how}, the set-up states what is delivered, on the next visit too`, async ({ page }) => {
      await page.addInitScript({ content: `${script};` });
      await open(page, '/gaze?auto=false', { pxPerMm: 3.61 });
      const ofScreen = await across(page).textContent();
      const delivered = await startAndRead(page);
      expect(delivered).not.toBe(ofScreen);
      await page.keyboard.press('Escape');
      await expect(button(page, 'Start')).toBeVisible();
      await expect(across(page)).toHaveText(delivered);
      await page.reload();
      await expect(across(page)).toHaveText(delivered);
    });
  }

  test('a browser that refused full screen is asked again', async ({ page }) => {
    await page.addInitScript(`sessionStorage.allowed || (${answering("Promise.reject(new TypeError('Refused'))")})`);
    await open(page, '/gaze?auto=false', { pxPerMm: 3.61 });
    await startAndRead(page);
    await page.evaluate(() => (sessionStorage.allowed = 'yes'));
    await page.reload();
    await button(page, 'Start').click();
    await expect.poll(() => page.evaluate(() => document.fullscreenElement !== null)).toBe(true);
  });

  test("with no full screen, as on an iPhone, the set-up states the window's angles at once", async ({ page }) => {
    await page.addInitScript(() => Object.defineProperty(document, 'fullscreenEnabled', { value: false }));
    await open(page, '/gaze?auto=false', { pxPerMm: 3.61 });
    const stated = await across(page).textContent();
    expect(await startAndRead(page)).toBe(stated);
  });

  test("under Chrome's page zoom, the set-up states the angles of the zoomed screen", async ({ browser, baseURL }) => {
    async function stated(options, outer) {
      const page = await browser.newPage({
        baseURL,
        viewport: { width: 960, height: 570 },
        hasTouch: false,
        ...options,
      });
      await page.addInitScript((size) => Object.assign(window, size), outer);
      await open(page, '/gaze?auto=false', { pxPerMm: 3.61 });
      return across(page)
        .textContent()
        .finally(() => page.close());
    }
    // What Chrome gives for a window of 1200 × 800 at 125%.
    const zoomed = await stated({ deviceScaleFactor: 1.25 }, { outerWidth: 1200, outerHeight: 800 });
    const besideSidebar = await stated({}, { outerWidth: 1200, outerHeight: 660 });
    expect(zoomed).toBe(await stated({ screen: { width: 1536, height: 864 } }, {}));
    expect(besideSidebar).toBe(await stated({}, {}));
    expect(zoomed).not.toBe(besideSidebar);
  });
});

test.describe("Safari's fingerprint protection", () => {
  /** It gives the page's size for the window's. A phone's screen is one of a few; any other is the page's size too. */
  function protect(hidesScreen) {
    window.webkitConvertPointFromNodeToPage = null;
    for (const [side, inner] of Object.entries({ Width: () => innerWidth, Height: () => innerHeight })) {
      Object.defineProperty(window, `outer${side}`, { get: inner });
      const fixed = side === 'Width' ? 414 : 896;
      Object.defineProperty(screen, side.toLowerCase(), { get: hidesScreen ? inner : () => fixed });
    }
  }

  test('keeps the calibration of a tablet whose window is resized', async ({ page }) => {
    await page.addInitScript(protect, true);
    await open(page, '/gaze?auto=false', { pxPerMm: 5 });
    const stated = await across(page).textContent();
    expect(await startAndRead(page)).toBe(stated);
    await page.setViewportSize({ width: 600, height: 700 });
    await page.goto('/gauge');
    await expect(page.getByText(TRUE_SIZE)).toBeVisible();
  });

  test("clears a phone's calibration when the page is zoomed, but not when it is turned", async ({ page }) => {
    await page.addInitScript(protect, false);
    await open(page, '/gauge', { pxPerMm: 5 });
    await expect(page.getByText(TRUE_SIZE)).toBeVisible();
    await page.setViewportSize({ width: 844, height: 390 });
    await page.reload();
    await expect(page.getByText(TRUE_SIZE)).toBeVisible();
    await page.setViewportSize({ width: Math.round(844 / 1.15), height: Math.round(390 / 1.15) });
    await expect(page.getByText(TRUE_SIZE)).toBeHidden();
    await button(page, 'Back').click();
    await expect(page.getByText(/its zoom or its display size changed/)).toBeVisible();
  });
});

const REPAINTERS = {
  'high-contrast mode': (page) => page.emulateMedia({ forcedColors: 'active', colorScheme: 'dark' }),
  async 'Dark Reader'(page) {
    await page.evaluate(readFileSync('node_modules/darkreader/darkreader.js', 'utf8'));
    await page.evaluate(() => window.DarkReader.enable({}));
  },
};

for (const [name, repaint] of Object.entries(REPAINTERS)) {
  test(`stimuli keep their colours under ${name}, and a slider shows`, async ({ page }) => {
    const visit = async (link, ready) => {
      await page.goto(link);
      await button(page, ready).waitFor();
      await repaint(page);
    };
    const colourAt = async (x, y) => {
      const { data, width } = await pixels(page);
      return [...data.subarray(4 * (y * width + x)).subarray(0, 3)];
    };
    await open(page, '/', { pxPerMm: 5 });

    await visit('/amsler?inverted=true', 'Show chart');
    await expect(async () => {
      const chart = await pixels(page.getByTestId('amsler-chart'));
      expect(risingEdges(rowOf(chart, chart.height / 2 + 12)).length).toBeGreaterThan(10);
    }).toPass();

    await visit('/gaze?auto=false&bg=203040', 'Start');
    const slider = await pixels(page.getByRole('slider').first());
    const thumb = blobs(slider, (red) => Math.abs(red - slider.data[0]) > 50);
    expect(Math.max(...thumb.map(({ height }) => height))).toBeGreaterThan(18);
    await button(page, 'Start').click();
    await expect.poll(async () => findTarget(await pixels(page))).toBeDefined();
    await expect.poll(() => colourAt(5, 400)).toEqual([0x20, 0x30, 0x40]);

    await installClock(page);
    await visit('/reflex?type=lightDark&onMs=5000', 'Run');
    await page
      .getByText(/^The camera|^No camera/)
      .first()
      .waitFor();
    await freezeTime(page);
    await button(page, 'Run').click();
    await page.getByTestId('flash').waitFor();
    await page.clock.fastForward(3500);
    await expect.poll(() => colourAt(195, 200)).toEqual([255, 255, 255]);
  });
}

test.describe("Firefox's fingerprint protection", FIREFOX, () => {
  // It gives the pixel ratio as 2, whatever it is.
  test.use({
    firefoxPrefs: { 'privacy.resistFingerprinting': true },
    deviceScaleFactor: 2,
    permissions: ['camera', 'microphone'],
  });

  test('keeps the calibration through Start and a resized window', async ({ page }) => {
    await open(page, '/gaze?auto=false', { pxPerMm: 5 });
    const stated = await across(page).textContent();
    expect(stated).toContain('°');
    expect(await startAndRead(page)).toBe(stated);
    await page.setViewportSize({ width: 600, height: 700 });
    await page.goto('/gauge');
    await expect(page.getByText(TRUE_SIZE)).toBeVisible();
  });

  test('is named in place of a scrambled export or frozen frame, and a chart is saved without a thumbnail', async ({
    page,
  }) => {
    await startDrawing(page);
    await draw(page, FIRST);
    await save(page, 'Case A');
    await button(page, 'Compare').click();
    await expect(button(page, /^Case A/)).toBeVisible();
    await expect(
      button(page, /^Case A/)
        .locator('svg')
        .first(),
    ).toBeVisible();
    await expect(page.locator('img')).toHaveCount(0);
    await button(page, /^Case A/).click();
    await expect.poll(() => cellsOf(panes(page))).toEqual(FIRST.cells);
    await button(page, 'Export').click();
    await button(dialog(page), 'Export').click();
    await expect(dialog(page)).toContainText('fingerprint protection');

    await page.goto('/reflex');
    await button(page, 'Estimate').click();
    await expect(page.getByText(/fingerprint protection/).first()).toBeVisible();
  });
});

for (const [width, height] of [
  [360, 640],
  [375, 553],
  [640, 360],
]) {
  test.describe(`at ${width} × ${height}`, () => {
    test.use({ viewport: { width, height } });

    test('the gauge keeps all its circles in German at 200% text', async ({ page, context }) => {
      await (await context.newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
      await open(page, '/gauge', { pxPerMm: 6.42, language: 'de' });
      await expect(button(page, catalogue('de').calibration.calibrate)).toBeInViewport({ ratio: 1 });
      await expect(async () => {
        // Labels are fainter than circles.
        const discs = blobs(await pixels(page.getByTestId('gauge')), (red) => red > 200);
        const sizesMm = discs.filter((disc) => Math.abs(disc.width - disc.height) < 2).map((disc) => disc.width / 6.42);
        expect(sizesMm.map(Math.round).sort()).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9]);
      }).toPass({ timeout: 20_000 });
    });
  });
}
