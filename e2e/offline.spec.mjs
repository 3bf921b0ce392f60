import { appendFileSync, cpSync, statSync } from 'node:fs';

import { LINKS } from '../scripts/links.mjs';
import { serve } from '../scripts/serve.mjs';
import { button, drag, expect, field, line, open, radio, stored, test as base } from './support/app.mjs';
import { catalogue, LANGUAGES } from './support/catalogues.mjs';
import { watchPolicy } from './support/policy.mjs';
import { WITH_CAMERA } from './support/screens.mjs';
import { exported } from './support/video.mjs';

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

test.use(WITH_CAMERA);

const heading = (page, name) => page.getByRole('heading', { name, exact: true, level: 1 });
const installed = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);
const inDialog = (page, name) => button(page.getByRole('dialog'), name);
const recordedS = async (page) => Number((await page.getByRole('timer').textContent()).slice(2));

async function saveRecording(page, label) {
  await button(page, 'Stop recording').click();
  await field(page, 'Name or ID (optional)').fill(label);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function expectToPlay(page, label) {
  await page.goto('recordings');
  await expect.poll(() => page.locator('img').evaluateAll((all) => all[0]?.naturalWidth)).toBeGreaterThan(0);
  await button(page, new RegExp(`^${label}, `)).click();
  await button(page, 'Play').click();
  await expect.poll(() => page.locator('video').evaluate((video) => video.currentTime)).toBeGreaterThan(0.3);
}

async function exportedBytes(page) {
  await button(page, 'Export').click();
  const download = page.waitForEvent('download');
  await inDialog(page, 'Export').click();
  return statSync(await (await download).path()).size;
}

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
  await page.goto(baseURL.slice(0, -1));
  await expect(heading(page, catalogue('en').app.name)).toBeVisible();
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
    for (const [address, title] of [
      ['signs', 'Signs'],
      ['sign?id=horner', 'Horner syndrome'],
      ['technique', 'Technique'],
      ['guide?tool=near', 'Near response'],
      ['checklist?exam=pupils', 'Pupils'],
    ]) {
      await page.goto(address);
      await expect(heading(page, title)).toBeVisible();
    }
    await page.goto('cases?seed=7');
    await expect(heading(page, 'Case 1 of 10')).toBeVisible();
    await page.goto('settings');
    let words = catalogue('en');
    for (const language of LANGUAGES) {
      await button(page, words.language.label).click();
      words = catalogue(language);
      await radio(page, words.language.names[language]).click();
      await expect(heading(page, words.settings.name)).toBeVisible();
    }
  });

  test('recording, playing, exporting, the Estimate and printing work offline and within the policy', async ({
    page,
    site,
  }) => {
    const refused = await watchPolicy(page);
    await page.addInitScript(
      () => (window.print = () => (top.printedPaths = document.querySelectorAll('path').length)),
    );
    await open(page, '', { lockOffered: true });
    await installed(page);
    site.close();

    await page.goto('reflex');
    await button(page, 'Record').click();
    await expect.poll(() => recordedS(page)).toBeGreaterThanOrEqual(1);
    await saveRecording(page, 'Case A');
    await button(page, 'Estimate').click();
    await page.getByRole('img', { name: 'Frozen frame' }).tap();
    await button(page, 'Larger').click();
    await radio(page, 'Pupil').click();
    await button(page, 'Larger').click();
    await expect(page.getByText(/mm, educational estimate/)).toBeVisible();

    await expectToPlay(page, 'Case A');
    expect(statSync(await (await exported(page, { recording: true })).path()).size).toBeGreaterThan(1000);

    await page.goto('amsler');
    await button(page, 'Draw').click();
    const { x, y, width, height } = await page.getByTestId('amsler-pad').boundingBox();
    await drag(page, line([x + width / 3, y + height / 2], [x + width / 2, y + height / 3]));
    await button(page, 'Save').click();
    await field(page, 'Name or ID (optional)').fill('Case B');
    await inDialog(page, 'Save').click();
    await expect(page.getByText('Saved in Recordings.')).toBeVisible();
    await page.goto('recordings?section=amsler');
    await button(page, /^Case B, /).click();
    expect(await exportedBytes(page)).toBeGreaterThan(1000);
    await button(page, 'Print').click();
    await inDialog(page, 'Print').click();
    await expect.poll(() => page.evaluate(() => window.printedPaths)).toBeGreaterThan(1);
    expect(refused).toEqual([]);
  });

  test('an update interrupts no recording, waits for the app to close, and leaves stored data alone', async ({
    page,
    site,
  }) => {
    await open(page, 'optokinetic', { pxPerMm: 5, lockOffered: true });
    await installed(page);
    await page.getByRole('switch', { name: 'Record from the start' }).click();
    await button(page, 'Start').click();
    // The stripes wait for the recording to begin.
    await button(page, 'Stimulus, running').waitFor();
    const beganMs = Date.now();
    await page.evaluate(() => (window.before = navigator.serviceWorker.controller));
    const waiting = () => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state);

    appendFileSync(`${site.folder}/sw.js`, '\n// A later release.');
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect.poll(waiting).toBe('installed');
    const updatedS = (Date.now() - beganMs) / 1000;
    await page.waitForTimeout(2000);
    expect(await page.evaluate(() => window.before === navigator.serviceWorker.controller)).toBe(true);
    await button(page, 'Stimulus, running').tap();
    await saveRecording(page, 'Case A');

    await expect(async () => {
      await page.goto('about:blank');
      await page.goto('');
      expect(await waiting()).toBeUndefined();
    }).toPass();
    await expectToPlay(page, 'Case A');
    expect(await page.locator('video').evaluate((video) => video.duration)).toBeGreaterThan(updatedS);
    expect((await stored(page, 'settings')).pxPerMm).toBe(5);
  });
});
