import axe from 'axe-core';

import { rowOf, stripeShift } from '../test/support/measure.mjs';
import { button, expect, freezeTime, installClock, open, pixels, radio, test } from './support/app.mjs';
import { catalogue, LANGUAGES } from './support/catalogues.mjs';
import { findCrampedParts, findFaults } from './support/faults.mjs';
import { openWithSample, settled, tour, WITH_CAMERA } from './support/screens.mjs';

const PHONE = { width: 360, height: 780 };
test.use({ ...WITH_CAMERA, viewport: PHONE, actionTimeout: 30_000, contextOptions: { reducedMotion: 'reduce' } });

const [en, de, ar] = ['en', 'de', 'ar'].map(catalogue);
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

/** Changes the browser's language, which the app follows until one is chosen. It is far quicker than a reload. */
async function speak(page, language) {
  await page.evaluate(async (code) => {
    Object.defineProperty(navigator, 'languages', { value: [code], configurable: true });
    dispatchEvent(new Event('languagechange'));
    do await new Promise(requestAnimationFrame);
    while (document.documentElement.lang !== code);
  }, language);
}

const RULES = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** What axe finds in the screen or dialog in front. */
async function violations(page, runOnly = RULES) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async (only) => {
    const front = (selector) => [...document.querySelectorAll(selector)].findLast((found) => found.checkVisibility());
    const options = { runOnly: only, resultTypes: ['violations'], preload: false, selectors: false };
    const result = await window.axe.run(front('[aria-modal]') ?? front('main'), options);
    return result.violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  }, runOnly);
}

/** Visits every screen in each language, and expects `inspect` to find nothing. */
async function expectNothing(page, languages, inspect) {
  test.setTimeout(900_000);
  const found = [];
  await openWithSample(page);
  for await (const screen of tour(page)) {
    for (const language of languages) {
      await speak(page, language);
      // A view that measures itself follows new words a few frames later, so only a fault that stays counts.
      let faults = await inspect(language);
      if (faults.length > 0) faults = await page.waitForTimeout(1000).then(() => inspect(language));
      found.push(...faults.map((fault) => `${screen}, ${language}: ${fault}`));
    }
    await speak(page, 'en');
  }
  expect(found).toEqual([]);
}

test('every screen fits a small phone in all ten languages, and axe finds nothing', async ({ page }) => {
  await expectNothing(page, LANGUAGES, async (language) => {
    const found = await page.evaluate(findFaults);
    if (language === 'en' || language === 'ar') found.push(...(await violations(page)));
    if (language === 'en') {
      await page.emulateMedia({ colorScheme: 'dark' });
      await settled(page);
      found.push(...(await violations(page, ['color-contrast'])));
      await page.emulateMedia({ colorScheme: 'light' });
    }
    return found;
  });
});

const SHORT_SCREENS = [
  [360, 640],
  [375, 553],
  [640, 360],
];

test('at 200% text every screen fits a small phone in German and Arabic, and a short one both ways up in German', async ({
  page,
  context,
}) => {
  const session = await context.newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  // The screen is as wide as the widest of its upright windows.
  const whole = { ...PHONE, width: 375 };
  await page.setViewportSize(whole);
  // A window in full screen cannot be resized, and a new screen would clear the calibration.
  await page.addInitScript(() => Object.defineProperty(document, 'fullscreenEnabled', { value: false }));
  async function resize([width, height]) {
    const screen = { screenWidth: whole.width, screenHeight: whole.height, deviceScaleFactor: 1, mobile: false };
    await session.send('Emulation.setDeviceMetricsOverride', { width, height, ...screen });
    await settled(page);
  }
  await expectNothing(page, ['de', 'ar'], async (language) => {
    await resize([PHONE.width, PHONE.height]);
    const found = await page.evaluate(findFaults);
    for (const size of language === 'de' ? SHORT_SCREENS : []) {
      await resize(size);
      const faults = [
        ...(await page.evaluate(findFaults)),
        ...(await page.evaluate(findCrampedParts, de.reflex.timeline.split('{')[0])),
      ];
      found.push(...faults.map((fault) => `${size.join(' × ')}: ${fault}`));
    }
    return found;
  });
  await expect(page.getByText(en.lock.lockedText)).toHaveCSS('font-size', '32px');
});

test('the checks notice each kind of fault', async ({ page }) => {
  await open(page, '/settings');
  const row = button(page, 'Calibration');
  for (const [css, fault] of [
    ['min-height: 0; height: 30px', 'Too small'],
    ['margin-top: -30px', 'Overlap'],
    ['width: 500px', 'Clipped'],
    ['width: 80px', 'Broken word'],
    ['width: 100px; height: 44px', 'Spills out'],
    ['opacity: 0.3', 'color-contrast'],
  ]) {
    await row.evaluate((element, text) => (element.style.cssText = text), css);
    expect([...(await page.evaluate(findFaults)), ...(await violations(page))].join()).toContain(fault);
  }
});

test.describe('an Arabic browser', () => {
  test.use({ locale: 'ar-EG' });

  test('starts in Arabic, and a change applies at once and keeps the place', async ({ page }) => {
    await page.goto('/settings');
    await button(page, ar.notice.accept).click();
    expect((await button(page, ar.common.back).boundingBox()).x).toBeGreaterThan(300);
    await page.evaluate(() => (window.sameVisit = true));

    await button(page, ar.language.label).click();
    await radio(page, 'English').click();
    await expect(heading(page, 'Settings')).toBeVisible();
    await expect(button(page, 'Language')).toBeFocused();
    expect((await button(page, 'Back').boundingBox()).x).toBeLessThan(20);
    expect(await page.evaluate(() => window.sameVisit)).toBe(true);
  });

  test('"left" is the left button, and moves the stripes to the left of the screen', async ({ page }) => {
    await installClock(page);
    await open(page, '/optokinetic?direction=R', { pxPerMm: 5 });
    const [left, right] = [radio(page, ar.direction.L), radio(page, ar.direction.R)];
    await left.click();
    expect((await left.boundingBox()).x).toBeLessThan((await right.boundingBox()).x);
    await freezeTime(page);
    await button(page, ar.setUp.start).click();
    await expect(button(page, ar.stage.exit)).toBeVisible();
    await page.clock.runFor(96);
    const before = await pixels(page);
    await page.clock.runFor(96);
    // 15°/s at 40 cm and 5 px/mm is 535.9 px/s.
    expect(stripeShift(rowOf(before, 100), rowOf(await pixels(page), 100), 200)).toBeCloseTo(-535.9 * 0.096, 0);
  });

  test('"≈ 4.1 mm" keeps its order, at the start of its sentence', async ({ page }) => {
    await openWithSample(page);
    await tour(page, { language: 'ar', names: ['reflexPlayer'] }).next();
    const places = await page.getByText(/≈/).evaluate(({ firstChild: text }) =>
      [/\p{sc=Arab}{2}/u, /≈/, /4/, /1/, /m/].map((part) => {
        const range = document.createRange();
        range.setStart(text, text.data.search(part));
        range.setEnd(text, text.data.search(part) + 1);
        return range.getBoundingClientRect().x;
      }),
    );
    expect(places).toEqual(places.toSorted((a, b) => a - b));
  });
});

test('the focus follows screens and dialogs, and Tab calls back the faded controls', async ({ page }) => {
  const enter = (name) => button(page, name).press('Enter');
  await open(page);
  await enter('Open a link');
  await expect(page.getByRole('textbox')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Open a link')).toBeFocused();
  await expect(button(page, 'Optokinetic')).toHaveAccessibleDescription(en.optokinetic.summary);

  await enter('Optokinetic');
  await expect(heading(page, 'Optokinetic')).toBeFocused();
  await enter('Start');
  await expect(button(page, 'Stimulus, running')).toBeVisible();
  await expect(button(page, 'Exit')).toBeHidden();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Exit')).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Exit')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(button(page, 'Start')).toBeFocused();
  await enter('Back');
  await expect(button(page, 'Optokinetic')).toBeFocused();
});
