import { button, EVERY_ENGINE, expect, field, open, radio, test } from './support/app.mjs';
import { catalogue } from './support/catalogues.mjs';
import { importFiles } from './support/importFiles.mjs';
import { openWithSample } from './support/screens.mjs';

const heading = (page, name) => page.getByRole('heading', { name, level: 1 });
const dialog = (page) => page.getByRole('dialog');
const travel = (page, by) => page.evaluate((steps) => history.go(steps), by);
const expectAddress = (page, address) =>
  expect.poll(() => page.evaluate(() => location.pathname + location.search)).toBe(address);

test('a deep link has its parents under it, for Back, Forward and a reload', EVERY_ENGINE, async ({ page }) => {
  await open(page, '/guide?tool=gaze');
  await expect(button(page, 'Try it')).toBeVisible();
  await travel(page, -1);
  await expect(heading(page, 'Technique')).toBeVisible();
  await expectAddress(page, '/technique');
  await travel(page, 1);
  await button(page, 'Try it').click();
  await expectAddress(page, '/gaze');

  await page.reload();
  await expect(button(page, 'Start')).toBeVisible();
  await travel(page, -1);
  await expect(button(page, 'Try it')).toBeVisible();
  await expectAddress(page, '/guide?tool=gaze');
});

test('Back closes a dialog first, on Home too', EVERY_ENGINE, async ({ page }) => {
  await open(page, '/gaze');
  await button(page, 'Share this set-up').click();
  await expect(dialog(page)).toBeVisible();
  await travel(page, -1);
  await expect(dialog(page)).toHaveCount(0);
  await expectAddress(page, '/gaze');
  await expect(button(page, 'Start')).toBeVisible();

  await travel(page, -1);
  await button(page, 'Open a link').click();
  await expect(dialog(page)).toBeVisible();
  await travel(page, -1);
  await expect(dialog(page)).toHaveCount(0);
  await expect(button(page, 'Settings')).toBeVisible();
});

test("a running stage's address opens its set-up, and Forward does not start it again", async ({ page }) => {
  await open(page, '/optokinetic');
  await button(page, 'Start').click();
  await expect(button(page, 'Stimulus, running')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Start')).toBeVisible();
  await expect.poll(() => page.evaluate(() => window.navigation.canGoForward)).toBe(true);
  await page.evaluate(() => window.navigation.forward().finished);
  await expect.poll(() => page.evaluate(() => window.navigation.canGoForward)).toBe(true);
  await expect(button(page, 'Start')).toBeVisible();
});

test('stored items reload at addresses that hold no label', async ({ page }) => {
  await openWithSample(page);
  await button(page, 'Recordings').click();
  for (const [list, address] of [
    ['Videos', 'recording'],
    ['Amsler charts', 'chart'],
    ['Legacy records', 'legacy'],
  ]) {
    await radio(page, list).click();
    await button(page, /^(Case [AB]|Old case),/)
      .first()
      .click();
    await expect(page).toHaveURL(new RegExp(`/${address}\\?id=[\\da-f-]+$`));
    await expect(button(page, 'Export')).toBeVisible();
    await page.reload();
    await expect(button(page, 'Export')).toBeVisible();
    await page.goBack();
    await expect(radio(page, list)).toBeChecked();
  }
});

test('after a deep link, Back still asks before it drops unsaved work', async ({ page }) => {
  await openWithSample(page);
  await button(page, 'Learn').click();
  await button(page, 'Lessons').click();
  await button(page, 'Morning class').click();
  await button(page, 'Add a step').click();
  await expect(page).toHaveURL(/\/step\?id=/);
  const tab = await page.context().newPage();
  await tab.goto(page.url());
  await field(tab, 'Instruction, shown and spoken').fill('Look at my nose');

  await travel(tab, -1);
  await expect(dialog(tab)).toContainText('This step is not saved');
  await expect(tab).toHaveURL(page.url());
  await travel(tab, -1);
  await expect(dialog(tab)).toHaveCount(0);
  await expect(field(tab, 'Instruction, shown and spoken')).toHaveValue('Look at my nose');
  await expect(tab).toHaveURL(page.url());

  await travel(tab, -1);
  await button(dialog(tab), 'Discard').click();
  await expect(tab).toHaveURL(/\/lesson\?id=/);
});

test('a link opens as mail delivers it', async ({ page }) => {
  await open(page, '/target?mode=saccade&amp;path=v&amp;interv%0D%0AalMs=800%E2%80%8B&utm_source=mail]');
  await expect(radio(page, 'Vertical')).toBeChecked();
  await expect(field(page, 'Interval')).toHaveValue('800');
  await expect(page.getByText(/no such setting|bad value/)).toHaveCount(0);
});

test('Back shows a long list as it was left, from the first frame', EVERY_ENGINE, async ({ page, browserName }) => {
  const texts = [...Array(60).keys()].map((n) => ({
    name: `note${n}.txt`,
    mimeType: 'text/plain',
    buffer: Buffer.from(`${n}`),
  }));
  await importFiles(page, texts);
  // This note comes late there, and moves the rows.
  if (browserName === 'firefox') await expect(page.getByText(catalogue('en').recordings.notPersistent)).toBeVisible();
  const { left, frames } = await page.evaluate(async () => {
    const shown = (selector) => [...document.querySelectorAll(selector)].filter((found) => found.checkVisibility());
    const rowAt = (y) => document.elementFromPoint(100, y).closest('[aria-label^=note]');
    const inView = () => [300, 450, 600].map((y) => rowAt(y)?.ariaLabel);
    async function until(holds) {
      do await new Promise((resolve) => setTimeout(resolve, 200));
      while (!holds());
    }
    await until(() => rowAt(600));
    shown('main *').find((view) => view.scrollHeight > view.clientHeight + 2000).scrollTop = 2000;
    let left;
    await until(() => String(left) === String((left = inView())) && left.every(Boolean));
    rowAt(450).click();
    await until(() => shown('h1')[0]?.textContent.startsWith('note'));
    shown('[aria-label=Back]')[0].click();
    const frames = [];
    while (frames.length < 4) frames.push(await new Promise(requestAnimationFrame).then(inView));
    return { left, frames };
  });
  expect(frames).toEqual([left, left, left, left]);
});
