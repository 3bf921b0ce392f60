import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { launchOptions } from '../../scripts/chromium.mjs';
import { button, expect, field, open, radio, test } from '../support/app.mjs';

test.use({ launchOptions: launchOptions('--use-fake-device-for-media-stream'), permissions: ['camera', 'microphone'] });

const videoState = (page) =>
  page.locator('video:visible').evaluate(({ currentTime, paused, seeking, playbackRate, duration }) => ({
    currentTime,
    paused,
    seeking,
    playbackRate,
    duration,
  }));

/** The names in each of the browser's two stores of files. */
const storedFiles = (page) =>
  page.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const reading = (await result(indexedDB.open('eyekit'))).transaction(['files', 'pieces']);
    const keys = ['files', 'pieces'].map((name) => result(reading.objectStore(name).getAllKeys()));
    return (await Promise.all(keys)).flat();
  });

async function exported(page) {
  await button(page, 'Export').click();
  const download = page.waitForEvent('download');
  await button(page.getByRole('dialog'), 'Export').click();
  return download;
}

test('check 10, recordings: 10 s of the drum as "Case A" is listed, plays, and is deleted with its file', async ({
  page,
}) => {
  await open(page, '/optokinetic?direction=L', { pxPerMm: 5, lockOffered: true });
  await page.getByRole('switch', { name: 'Record from the start' }).click();
  await button(page, 'Start').click();
  await page.getByLabel(/^Recording, 0:[1-5]\d/).waitFor({ timeout: 60_000 });
  await button(page, 'Stimulus, running').tap();
  await button(page, 'Stop recording').click();
  await field(page, 'Name or ID (optional)').fill('Case A');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.goto('/recordings');
  await expect(page.getByText(/may clear stored data/)).toBeVisible();
  await button(page, /^Case A, .*Optokinetic · 0:\d\d/).click();
  await radio(page, '½×').click();
  await button(page, 'Play').click();
  await expect.poll(async () => (await videoState(page)).currentTime).toBeGreaterThan(0.3);
  expect(await videoState(page)).toMatchObject({ paused: false, playbackRate: 0.5 });

  const picture = () => page.locator('video:visible').screenshot();
  async function seek(atS) {
    await page.getByRole('slider', { name: 'Position' }).evaluate((slider, value) => {
      Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value').set.call(slider, value);
      slider.dispatchEvent(new Event('input', { bubbles: true }));
    }, atS);
    await expect
      .poll(() => videoState(page))
      .toMatchObject({ currentTime: expect.closeTo(atS, 1), paused: true, seeking: false });
  }
  await seek(2);
  const early = await picture();
  await seek(7);
  await expect.poll(async () => early.equals(await picture())).toBe(false);

  // Stripes that went to the person's left go right as the examiner sees them. A step may cross the pattern's repeat.
  const stripesX = async () => (await page.getByTestId('stimulus').boundingBox()).x;
  const steps = [];
  for (let frame = 0; frame < 3; frame++) {
    const before = await stripesX();
    await button(page, 'Next frame').click();
    await expect.poll(stripesX).not.toBe(before);
    steps.push((await stripesX()) - before);
  }
  expect(steps.filter((px) => px > 0).length).toBeGreaterThanOrEqual(2);

  const download = await exported(page);
  expect(download.suggestedFilename()).toMatch(/^optokinetic-\d{4}-\d\d-\d\d-\d{4}\.mp4$/);
  const probe = ['-v', 'error', '-of', 'json', '-show_format', '-show_streams', await download.path()];
  const { format, streams } = JSON.parse(execFileSync('ffprobe', probe));
  expect(streams.map((stream) => stream.codec_type).sort()).toEqual(['audio', 'video']);
  expect(Number(format.duration)).toBeGreaterThan(9);
  expect((await videoState(page)).duration).toBeCloseTo(Number(format.duration), 0);

  expect(await storedFiles(page)).toContainEqual(expect.stringMatching(/^videos\//));
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(page.getByText(/No recordings yet/)).toBeVisible();
  expect(await storedFiles(page)).toEqual([]);
  await page.reload();
  await expect(page.getByText(/No recordings yet/)).toBeVisible();
});

test('a legacy video with no duration in it is imported once, plays, zooms, and is exported byte for byte', async ({
  page,
}) => {
  const film = '-v error -f lavfi -i testsrc=d=3:s=160x120:r=10 -c:v libvpx -live 1 -f webm -';
  const buffer = execFileSync('ffmpeg', film.split(' '));
  const record = { id: 'r1', kind: 'video', label: '<b>Old</b>', fileUri: '/old/a.webm', createdAt: '2021-02-03' };
  const chosen = [
    { name: 'a.webm', mimeType: 'video/webm', buffer },
    { name: 'index.json', mimeType: 'application/json', buffer: Buffer.from(JSON.stringify([record])) },
  ];
  await page.addInitScript(() => (navigator.storage.persist = async () => true));
  await open(page, '/recordings');
  await radio(page, 'Legacy records').click();
  for (const report of ['Imported: 1. Already here: 0.', 'Imported: 0. Already here: 1.']) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Import').click();
    await (await chooser).setFiles(chosen);
    await expect(page.getByText(report)).toBeVisible();
    await page.reload();
  }
  const row = button(page, /^<b>Old<\/b>, .*2021/);
  await expect(row).toBeVisible();
  await expect(page.getByText(/may clear stored data/)).toBeHidden();
  await row.click();
  await expect(page.getByText(/^0.00 of (2.9|3.0) s/)).toBeVisible();
  await expect.poll(() => videoState(page)).toMatchObject({ currentTime: 0, seeking: false });

  const video = page.locator('video');
  const { x, y, width, height } = await video.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (const gap of [20, 30, 45, 60, 80, 100, 120]) {
    const touchPoints = [-1, 1].map((side, id) => ({ id, x: x + width / 2 + side * gap, y: y + height / 3 }));
    await session.send('Input.dispatchTouchEvent', { type: gap === 20 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(async () => (await video.boundingBox()).width / width).toBeGreaterThan(1.5);
  await expect(button(page, 'Zoom out')).toBeVisible();

  const download = await exported(page);
  expect(download.suggestedFilename()).toBe('legacy-video-2021-02-03-1200.webm');
  expect(readFileSync(await download.path()).equals(buffer)).toBe(true);
});
