import { appendFileSync, cpSync, readdirSync } from 'node:fs';

import { serve } from '../scripts/serve.mjs';
import { button, expect, field, open, radio, stored, test as base } from './support/app.mjs';
import { catalogue, LANGUAGES, LINKS } from './support/catalogues.mjs';

/** A copy of the site under /teaching/kit/ on a host of its own. */
const test = base.extend({
  site: async ({ browserName: _ }, run, info) => {
    const folder = info.outputPath('host/teaching/kit');
    cpSync('dist', folder, { recursive: true });
    const { server, url } = await serve(0, info.outputPath('host'));
    const close = () => server.close().closeAllConnections();
    await run({ folder, url, close });
    close();
  },
  baseURL: ({ site }, run) => run(`${site.url}/teaching/kit/`),
});

const heading = (page, name) => page.getByRole('heading', { name, exact: true, level: 1 });
const installed = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test('every link opens under a sub-path, however the host spells it, and the address follows', async ({
  page,
  baseURL,
}) => {
  await open(page, 'optokinetic?stripeWidthMm=12', { pxPerMm: 5 });
  await expect(field(page, 'Stripe width')).toHaveValue('12');
  await button(page, 'Share this set-up').click();
  expect(await field(page, 'Link').inputValue()).toContain(`${baseURL}optokinetic?`);

  for (const [index, link] of LINKS.entries()) {
    await page.goto(index % 2 ? link : `${link}/`);
    await expect(heading(page, catalogue('en')[link].name)).toBeVisible();
  }
  await button(page, 'Back').click();
  await expect(page).toHaveURL(baseURL);
});

test('the policy lets the page reach no other origin', async ({ page }) => {
  await open(page, '');
  const other = await serve();
  let reached = 0;
  other.server.on('request', () => reached++);
  const outcome = await page.evaluate(
    (url) =>
      fetch(url, { mode: 'no-cors' }).then(
        () => 'fetched',
        () => 'refused',
      ),
    other.url,
  );
  other.server.close();
  expect([outcome, reached]).toEqual(['refused', 0]);
});

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('after one visit, every link and language works with the host gone', async ({ page, site }) => {
    await open(page, '');
    await installed(page);
    const session = await page.context().newCDPSession(page);
    const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
    site.close();

    for (const [index, link] of LINKS.entries()) {
      await page.goto(index % 2 ? `${link}?a=b` : `${link}/`);
      await expect(heading(page, catalogue('en')[link].name)).toBeVisible();
    }
    await page.goto('settings');
    let words = catalogue('en');
    for (const language of LANGUAGES) {
      await button(page, words.language.label).click();
      words = catalogue(language);
      await radio(page, words.language.names[language]).click();
      await expect(heading(page, words.settings.name)).toBeVisible();
    }
  });

  test('an update waits for the app to close, and leaves stored data alone', async ({ page, site }) => {
    await open(page, 'optokinetic', { pxPerMm: 5 });
    await installed(page);
    await button(page, 'Start').click();
    await page.evaluate(() => (window.before = navigator.serviceWorker.controller));

    appendFileSync(`${site.folder}/sw.js`, '\n// A later release.');
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect
      .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
      .toBe('installed');

    await expect(button(page, 'Stimulus, running')).toBeVisible();
    expect(await page.evaluate(() => window.before === navigator.serviceWorker.controller)).toBe(true);
    expect((await stored(page, 'settings')).pxPerMm).toBe(5);
  });
});

test('Home works without CanvasKit, another language or any later code, and a failed download can be retried', async ({
  page,
  site,
}) => {
  const later = readdirSync(`${site.folder}/_expo/static/js/web`).filter((file) => !/^(index|__)/.test(file));
  await page.route(
    ({ pathname }) => pathname.endsWith('.wasm') || later.some((file) => pathname.endsWith(file)),
    (route) => route.abort(),
  );
  await open(page, '');
  await button(page, 'Nine Gaze').click();
  await expect(button(page, 'Back to Home')).toBeVisible();

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(button(page, 'Start')).toBeVisible();
});
