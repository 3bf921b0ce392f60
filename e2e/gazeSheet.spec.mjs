import { readFileSync } from 'node:fs';

import { PNG } from 'pngjs';

import { launchOptions } from '../scripts/chromium.mjs';
import { extraChunks, secondsIn, secondsOnSheet, STEPS_ON_SHEET, tourEvents } from '../test/support/gazeSheet.mjs';
import { EYES, markedPixels, numberedFilm } from '../test/support/numberedFilm.mjs';
import { button, drag, EVERY_ENGINE, expect, line, open, pixels, test } from './support/app.mjs';
import { catalogue } from './support/catalogues.mjs';
import { makeSheet } from './support/gazeSheet.mjs';
import { storedRows } from './support/storage.mjs';
import { ffprobe, storeFilm } from './support/video.mjs';

test.use({ launchOptions: launchOptions('--use-fake-device-for-media-stream'), permissions: ['camera', 'microphone'] });

const FROM_S = 2;
const stepAt = (seconds) => Math.floor(seconds - FROM_S);

async function openSheet(page, { language = 'en', ...facts } = {}) {
  const film = numberedFilm({ durationS: 12, turned: true });
  const { id } = await storeFilm(page, film, { durationS: 12, events: tourEvents({ fromS: FROM_S }), ...facts });
  await open(page, `/gaze-sheet?id=${id}`, { language });
  await expect(page.locator('button canvas')).toHaveCount(9);
}

async function exportedPath(page, name = 'Export') {
  await button(page, name).click();
  const download = page.waitForEvent('download');
  await button(page.getByRole('dialog'), name).click();
  expect((await download).suggestedFilename()).toBe('nine-gaze.png');
  return (await download).path();
}

test('six touches lead from Home to an exported sheet, cropped to the guides', async ({ page }) => {
  await open(page, '/gaze?dwellS=1');
  await button(page, 'Back').click();
  await page.evaluate(() => {
    window.touches = 0;
    addEventListener('pointerdown', () => window.touches++, true);
  });
  const download = await makeSheet(page);
  expect(await page.evaluate(() => window.touches)).toBe(6);
  expect(ffprobe(await download.path()).streams).toMatchObject([{ codec_name: 'png', width: 2024 }]);
  await expect(page.locator('button canvas')).toHaveCount(9);
  const [{ crop }] = await storedRows(page, 'recording/');
  expect(crop.height).toBeCloseTo(1 / 6);
});

for (const [language, engines] of Object.entries({ en: {}, ar: EVERY_ENGINE })) {
  test(`in ${language}, each dwell is in its place on screen and in the file`, engines, async ({ page }) => {
    const words = catalogue(language);
    await openSheet(page, { language, crop: EYES });
    const boxes = await page.evaluate(() =>
      [...document.querySelectorAll('button canvas')].map((canvas) => canvas.getBoundingClientRect().toJSON()),
    );
    const [shown, ratio] = [await pixels(page), await page.evaluate(() => devicePixelRatio)];
    const inPixels = (box) => Object.fromEntries(Object.entries(box).map(([name, px]) => [name, px * ratio]));
    boxes.sort((a, b) => a.y - b.y || a.x - b.x);
    expect(boxes.map((box) => stepAt(secondsIn(shown, inPixels(box))))).toEqual(STEPS_ON_SHEET);
    const xOf = async (text) => (await page.getByText(text, { exact: true }).boundingBox()).x;
    expect(await xOf(words.player.theirRight)).toBeLessThan(await xOf(words.player.theirLeft));

    const path = await exportedPath(page, words.recordings.export);
    const bytes = readFileSync(path);
    const picture = PNG.sync.read(bytes);
    expect(secondsOnSheet(picture).map(stepAt)).toEqual(STEPS_ON_SHEET);
    expect([markedPixels(picture), extraChunks(bytes), ffprobe(path).format.tags]).toEqual([0, [], undefined]);
  });
}

test('one drag puts all nine on the eyes, and a frame keeps its new time through a reload', async ({ page }) => {
  await openSheet(page, { crop: { ...EYES, x: 0.3, y: 0.5, width: 0.4, height: 0.15 } });
  await button(page, 'Up').click();
  const { x, y, width, height } = await page.getByTestId('crop-box').boundingBox();
  const middle = [x + width / 2, y + height / 2];
  await drag(page, line(middle, [middle[0], middle[1] - (height * 0.2) / 0.15]));
  await page.getByRole('slider').fill('3.2');
  await expect.poll(async () => (await storedRows(page, 'recording/'))[0].sheet?.up.atS).toBe(3.2);
  await page.reload();
  expect(markedPixels(PNG.sync.read(readFileSync(await exportedPath(page))))).toBe(0);
  await button(page, 'Up').click();
  await expect(page.getByText('3.2 of 12.0 s · Look up')).toBeVisible();
});

test('the printed page holds the picture, within the paper and without the label', async ({ page }) => {
  await page.addInitScript(() => (window.print = () => (top.printed = document.documentElement.outerHTML)));
  await openSheet(page, { crop: { x: 0.4, y: 0, width: 0.2, height: 1 } });
  await button(page, 'Print').click();
  await button(page.getByRole('dialog'), 'Print').click();
  const html = await (await page.waitForFunction(() => window.printed)).jsonValue();
  expect(html.includes('Case A')).toBe(false);
  expect(
    await page
      .frameLocator('iframe')
      .locator('img')
      .evaluate((image) => image.naturalWidth),
  ).toBeGreaterThan(0);
  const paper = await page.context().newPage();
  await paper.setContent(html);
  expect(String(await paper.pdf({ format: 'Letter' })).match(/\/Type \/Page\b/g)).toHaveLength(1);
});
