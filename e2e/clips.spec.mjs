import { readFileSync } from 'node:fs';

import { launchOptions } from '../scripts/chromium.mjs';
import {
  CASE,
  caseFilm,
  FIRST_FRAME,
  FRAME_OF_TRAVEL,
  LAST_FRAME,
  readExport,
  TRIM,
} from '../test/support/clipCase.mjs';
import { FRAMES_S, decodeSound, markedPixels, numberedFilm, numberIn, SECRET } from '../test/support/numberedFilm.mjs';
import { button, drag, EVERY_ENGINE, expect, line, open, pixels, radio, stored, test } from './support/app.mjs';
import { withPage } from './support/engines/page.mjs';
import { storedRows } from './support/storage.mjs';
import { ffprobe, storeFilm, videoState } from './support/video.mjs';

test.use({ launchOptions: launchOptions('--use-fake-device-for-media-stream'), permissions: ['camera', 'microphone'] });

const toggle = (page, name) => page.getByRole('switch', { name }).click();
const crop = (page) => page.getByTestId('crop').filter({ visible: true }).last();
const shows = (page, frame) => expect.poll(async () => numberIn(await pixels(crop(page)))).toBe(frame);
/** WebKitGTK without a GPU decodes a paused video's frame, but often leaves the screen black. */
const standsOn = (page, frame) =>
  expect
    .poll(async () => Math.floor(FRAMES_S * (await page.evaluate(() => document.querySelector('video')?.currentTime))))
    .toBe(frame);

async function openCase(page, changes, film = caseFilm({ turned: true })) {
  const item = await storeFilm(page, film, { ...CASE, ...changes });
  await open(page, `/recording?id=${item.id}`);
  return item;
}

async function exported(page) {
  const download = page.waitForEvent('download');
  await button(page, 'Export').click();
  const file = await download;
  return { name: file.suggestedFilename(), path: await file.path() };
}

function expectNothingPrivate(path) {
  const { format, streams } = ffprobe(path);
  const told = JSON.stringify([format, ...streams].map(({ tags }) => tags));
  expect(told).not.toMatch(/creation_time|location|title|date/i);
  const bytes = readFileSync(path);
  expect([SECRET, 'Case A', 'Private note'].filter((text) => bytes.includes(text))).toEqual([]);
}

/** Where the player's replay has its target, as `readExport` measures it. */
const replayedTarget = (page) =>
  page.getByTestId('stimulus').evaluate((target) => {
    const [box, screen] = [target, target.parentElement.parentElement].map((each) => each.getBoundingClientRect());
    return (box.x + box.width / 2 - screen.x - screen.width / 2) / screen.width;
  });

const kindsIn = (path) => ffprobe(path).streams.map((stream) => stream.codec_type);

test(
  "a clip holds the trim, the crop and the replay's stimulus, and nothing else",
  EVERY_ENGINE,
  async ({ page, browserName }) => {
    // Firefox records WebM, and has H.264 only where the system does.
    await openCase(page, {}, caseFilm(browserName === 'firefox' ? { name: 'film.webm' } : {}));
    const replayed = [];
    for (let step = 0; step < 3; step++) {
      await (browserName === 'webkit' ? standsOn : shows)(page, FIRST_FRAME + 5 * step);
      replayed.push(await replayedTarget(page));
      for (let press = 0; press < 5; press++) await page.keyboard.press('ArrowRight');
    }
    await button(page, 'Export').click();
    const { name, path } = await exported(page);

    expect(name).toMatch(/^target-clip\.(mp4|webm)$/);
    const frames = readExport(path);
    expect(frames.map(({ number }) => number)).toEqual(Array.from({ length: 45 }, (_, at) => FIRST_FRAME + at));
    expect(frames.filter(({ marked }) => marked > 0)).toEqual([]);
    expect(Math.abs(replayed[1] - replayed[0])).toBeGreaterThan(FRAME_OF_TRAVEL);
    replayed.forEach((target, step) =>
      expect(Math.abs(frames[5 * step].target - target)).toBeLessThan(FRAME_OF_TRAVEL / 2),
    );
    expect(kindsIn(path)).toEqual(['video']);
    expect(Number(ffprobe(path).format.duration)).toBeCloseTo(TRIM.toS - TRIM.fromS, 1);
    expectNothingPrivate(path);
  },
);

/** Runs in a page: the size of a picture or a video, once it has been decoded. */
async function sizeOf([base64, name]) {
  const src = URL.createObjectURL(new Blob([Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0))]));
  const isPicture = /\.(png|gif)$/.test(name);
  const element = Object.assign(document.createElement(isPicture ? 'img' : 'video'), { src, muted: true });
  await new Promise((resolve, reject) => {
    Object.assign(element, { onload: resolve, onended: resolve, onerror: () => reject(new Error(name)) });
    element.play?.();
  });
  return isPicture ? [element.naturalWidth, element.naturalHeight] : [element.videoWidth, element.videoHeight];
}

test('sound, slow motion, a still and each fallback keep to the choice, and Firefox reads them', async ({
  page,
  baseURL,
  viewport,
}) => {
  const { id } = await openCase(page);
  await shows(page, FIRST_FRAME);
  await button(page, 'Next frame').click();
  await shows(page, FIRST_FRAME + 1);
  await button(page, 'Export').click();
  const files = [];
  async function exportAs(name) {
    const file = await exported(page);
    expect(file.name).toBe(name);
    const frames = readExport(file.path);
    expect(frames.filter(({ marked }) => marked > 0)).toEqual([]);
    expectNothingPrivate(file.path);
    files.push({ ...file, size: [frames[0].width, frames[0].height] });
    return { ...file, numbers: frames.map(({ number }) => number) };
  }
  function expectSound({ path }) {
    const { durationS, peak } = decodeSound(path);
    expect(Math.abs(durationS - (TRIM.toS - TRIM.fromS))).toBeLessThan(0.05);
    expect(peak).toBeGreaterThan(0.05);
    expect(peak).toBeLessThan(0.2);
  }

  await toggle(page, 'Include the sound');
  expectSound(await exportAs('target-clip.mp4'));
  await radio(page, '½×').click();
  const slow = await exportAs('target-clip.mp4');
  expect(slow.numbers).toEqual(Array.from({ length: 90 }, (_, at) => FIRST_FRAME + (at >> 1)));
  expect(kindsIn(slow.path)).toEqual(['video']);
  await radio(page, 'Still').click();
  expect((await exportAs('target-still.png')).numbers).toEqual([FIRST_FRAME + 1]);

  await page.addInitScript(() => {
    const supports = VideoEncoder.isConfigSupported;
    VideoEncoder.isConfigSupported = async (config) =>
      /^avc/.test(config.codec) ? { supported: false } : supports(config);
  });
  await page.goto(`/export?id=${id}`);
  await toggle(page, 'Include the sound');
  const webm = await exportAs('target-clip.webm');
  expect([webm.numbers[0], webm.numbers.at(-1)]).toEqual([FIRST_FRAME, LAST_FRAME]);
  expectSound(webm);

  await page.addInitScript(() => ['VideoEncoder', 'VideoDecoder'].forEach((name) => delete window[name]));
  await page.reload();
  const gif = await exportAs('target-clip.gif');
  expect(gif.numbers).toEqual(Array.from({ length: 23 }, (_, at) => FIRST_FRAME + 2 * at));

  await withPage(
    'firefox',
    { baseURL, viewport, deviceScaleFactor: 1, permissions: [], firefoxPrefs: {} },
    async (firefox) => {
      await firefox.goto('/');
      for (const { name, path, size } of files) {
        expect(await firefox.evaluate(sizeOf, [readFileSync(path, 'base64'), name]), name).toEqual(size);
      }
    },
  );
});

test('an export shows its progress, and can be cancelled', async ({ page }) => {
  await openCase(page, { trim: null, durationS: 30 }, numberedFilm({ durationS: 30 }));
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await button(page, 'Export').click();
  await radio(page, '¼×').click();
  await button(page, 'Export').click();
  await expect(page.getByRole('progressbar', { name: 'Exporting' })).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await button(page, 'Cancel').click();
  await expect(button(page, 'Export')).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();
  expect(downloads).toEqual([]);
});

test('a crop is dragged into place, and Present shows that and the trim alone', async ({ page }) => {
  const { id } = await openCase(page, { crop: null, trim: null });
  await button(page, 'Crop and trim').click();
  await toggle(page, 'Crop to the eyes');
  const room = await page.getByRole('img', { name: /part that is kept/ }).boundingBox();
  const height = (room.width * 2) / 3;
  const at = (x, y) => [room.x + x * room.width, room.y + (room.height - height) / 2 + y * height];
  const row = () => stored(page, `recording/${id}`);
  await expect.poll(async () => (await row()).crop).toBeTruthy();
  const first = (await row()).crop;
  await drag(page, line(at(first.x, first.y), at(0.26, 0.27)));
  await drag(page, line(at(first.x + first.width, first.y + first.height), at(0.74, 0.48)));
  const near = (value) => expect.closeTo(value, 1.7);
  await expect
    .poll(async () => (await row()).crop)
    .toEqual({ x: near(0.26), y: near(0.27), width: near(0.48), height: near(0.21) });

  const position = page.getByRole('slider', { name: 'Position' });
  for (const [frame, end] of [
    [FIRST_FRAME, 'Start here'],
    [LAST_FRAME, 'End here'],
  ]) {
    await position.focus();
    await page.keyboard.press('Home');
    for (let step = 0; step < frame; step++) await page.keyboard.press('ArrowRight');
    await button(page, end).click();
  }
  await button(page, 'Done').click();
  await button(page, 'Present').click();
  await shows(page, FIRST_FRAME);
  expect(markedPixels(await pixels(page))).toBe(0);
  await expect(page.getByText(/Case A|Private note|2026/).filter({ visible: true })).toHaveCount(0);

  await page.keyboard.press('Space');
  await expect(page.getByTestId('present-controls')).toHaveCSS('opacity', '0');
  await expect.poll(() => videoState(page)).toMatchObject({ paused: true, seeking: false });
  await shows(page, LAST_FRAME);
  await page.keyboard.press('Escape');
  // The player underneath took none of those keys.
  await shows(page, FIRST_FRAME);
});

test("Pupil Reflex's digital zoom becomes the recording's first crop", async ({ page }) => {
  await page.addInitScript(() => (MediaStreamTrack.prototype.getCapabilities = () => ({})));
  await open(page, '/reflex', { lockOffered: true });
  await page.getByRole('slider', { name: 'Zoom' }).fill('0.5');
  await button(page, 'Record').click();
  await expect(page.getByRole('timer')).toContainText('0:01');
  await button(page, 'Stop recording').click();
  await expect
    .poll(() => storedRows(page, 'recording/'))
    .toMatchObject([{ crop: { x: 0.25, y: 0.25, width: 0.5, height: 0.5 } }]);
});
