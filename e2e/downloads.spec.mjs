import { gzipSync } from 'node:zlib';

import { button, expect, installClock, open, radio, test } from './support/app.mjs';
import { catalogue } from './support/catalogues.mjs';
import { openWithSample } from './support/screens.mjs';

const LATER_CODE = /\/(__shared|module|afterHome)-[^/]*\.js$/;
const GERMAN = /\/de-\w+\.js$/;

const progressBar = (page) => page.locator('[role=progressbar][aria-valuemax="100"]');

for (const [link, ready] of [
  ['/optokinetic', 'Start'],
  ['/reflex', 'Run'],
  ['/model', 'Present'],
]) {
  test(`${link} is ready within 1,000 kB`, async ({ page }) => {
    const bodies = [];
    page.on('response', (response) => response.ok() && bodies.push(response.body()));
    await open(page, link);
    await expect(button(page, ready)).toBeVisible();
    const sizes = (await Promise.all(bodies)).map((body) => gzipSync(body).length);
    expect(sizes.reduce((sum, size) => sum + size)).toBeGreaterThan(100_000);
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(1_000_000);
  });
}

test('Home needs no later code; a failed download says to connect, and a slow one shows progress', async ({ page }) => {
  let held = null;
  await page.route(LATER_CODE, (route) => (held ? held.push(route) : route.abort()));
  await open(page);
  await button(page, 'Nine Gaze').click();
  await expect(page.getByRole('alert')).toContainText('Connect and try again');
  await expect(page.getByText('stopped working')).toHaveCount(0);

  held = [];
  await button(page, 'Try again').click();
  const bar = progressBar(page);
  await expect(bar).toHaveAttribute('aria-valuenow', '0');
  await expect.poll(() => held.length).toBeGreaterThan(2);
  const last = held.findLast((route) => route.request().url().includes('__shared'));
  await Promise.all(held.filter((route) => route !== last).map((route) => route.continue()));
  await expect(bar).not.toHaveAttribute('aria-valuenow', '0');
  await last.continue();
  await expect(button(page, 'Start')).toBeVisible();
});

test("a host's own page in place of the code counts as a failed download", async ({ page }) => {
  await page.route(LATER_CODE, (route) => route.fulfill({ contentType: 'text/javascript', body: '' }));
  await open(page, '/gaze');
  await expect(page.getByRole('alert')).toContainText('Connect and try again');
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(button(page, 'Start')).toBeVisible();
});

test.describe('the very first download', () => {
  test.use({ locale: 'de-AT' });

  test("shows progress, and says in the browser's language when it fails", async ({ page }) => {
    const { common, error, setUp } = catalogue('de');
    const held = [];
    await page.route(/\/index-\w+\.js$/, (route) => held.push(route));
    const opened = open(page, '/optokinetic?direction=U');
    await expect(page.getByRole('progressbar', { name: common.loading })).toBeVisible();
    await held[0].abort();
    await opened;
    await expect(page.getByRole('alert')).toContainText(error.download);
    await page.unrouteAll();
    await button(page, common.retry).click();
    await expect(button(page, setUp.start)).toBeEnabled();
    await expect(radio(page, catalogue('de').direction.U)).toBeChecked();
    await expect(page.locator('#first-download')).toHaveCount(0);
  });
});

test('a language that hangs leaves the app in English until it comes', async ({ page }) => {
  const held = [];
  await page.route(GERMAN, (route) => held.push(route));
  const opened = open(page, '/', { language: 'de' });
  await expect(button(page, 'Settings')).toBeVisible();
  await held[0].continue();
  await expect(button(page, 'Einstellungen')).toBeVisible();
  await opened;
});

test('a chosen language that hangs or fails says so, and can be chosen again', async ({ page }) => {
  const held = [];
  await page.route(GERMAN, (route) => held.push(route));
  await installClock(page);
  await open(page, '/settings');
  await button(page, 'Language').click();
  await radio(page, 'Deutsch').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await page.clock.fastForward(10_000);
  await expect(page.getByText('This language could not be downloaded')).toBeVisible();

  await held[0].abort();
  await page.unrouteAll();
  await radio(page, 'Deutsch').click();
  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
});

test('the code that reads a video shows its progress, and Play counts meanwhile', async ({ page }) => {
  const held = [];
  await page.route(/\/codecs-\w+\.js$/, (route) => held.push(route));
  await openWithSample(page);
  await button(page, 'Recordings').click();
  await button(page, /^Case B,/).click();
  await button(page, 'Play').click();
  await expect(page.locator('video')).toHaveCount(0);
  await expect(progressBar(page)).toBeVisible();
  await held[0].continue();
  await expect.poll(() => page.locator('video').evaluate((video) => video.currentTime)).toBeGreaterThan(0);
});
