import { readFileSync } from 'node:fs';

import { launchOptions } from '../scripts/chromium.mjs';
import { BARS, COUNTING, film, withSound } from '../test/support/films.mjs';
import { button, EVERY_ENGINE, expect, FIREFOX, open, pixels, radio, test, WEBKIT } from './support/app.mjs';
import { uncovered } from './support/doubleTap.mjs';
import { chooseFiles, importFiles } from './support/importFiles.mjs';
import { exported, ffprobe, recordDrum, videoLoaded, videoState } from './support/video.mjs';

test.use({ launchOptions: launchOptions('--use-fake-device-for-media-stream'), permissions: ['camera', 'microphone'] });

const rowOf = (page, { name }) => button(page, new RegExp(`^${name.replace(/\.\w+$/, '')}(\\.\\w+)?,`));

/** The number on a counting film's frame, read off the screen. */
async function shownFrame(page) {
  const { data, width, height } = await pixels(page.locator('video'));
  const isLit = (bar) => data[4 * (Math.floor(height / 2) * width + Math.floor(((bar + 0.5) * width) / BARS))] > 128;
  return [...Array(BARS).keys()].reduce((sum, bar) => sum + (isLit(bar) ? 2 ** bar : 0), 0);
}

test(
  'one press is one frame, at 15 and 60 a second and at an uneven rate',
  EVERY_ENGINE,
  async ({ page, browserName }) => {
    // WebKitGTK plays through GStreamer, which Safari does not. It seeks as if frames came at the stated rate.
    const films = COUNTING.filter(({ steady }) => steady || browserName !== 'webkit');
    await importFiles(
      page,
      films.map(({ make }) => make()),
    );
    for (const counting of films) {
      await rowOf(page, counting).click();
      await videoLoaded(page);
      const shows = (frame) =>
        expect.poll(() => shownFrame(page), { message: counting.name, intervals: [50, 250] }).toBe(frame);
      for (const frame of [1, 2, 3]) {
        await button(page, 'Next frame').click();
        await shows(frame);
      }
      // Presses that come faster than the frames all count.
      for (let press = 0; press < 4; press++) await page.keyboard.press('ArrowRight');
      await shows(7);
      // The timeline has the focus once it has been used.
      await page.getByRole('slider').evaluate((timeline) => timeline.focus());
      for (const frame of [6, 5]) {
        await page.keyboard.press('ArrowLeft');
        await shows(frame);
      }
      const held = { key: 'ArrowLeft', repeat: true };
      await page.evaluate((key) => document.activeElement.dispatchEvent(new KeyboardEvent('keydown', key)), held);
      await shows(4);
      await button(page, 'Back').click();
    }
  },
);

test(
  'a picture that the browser cannot decode is named as that, and can be exported',
  EVERY_ENGINE,
  async ({ page, browserName }) => {
    const divx = withSound('divx.mp4', 'mpeg4');
    const hevc = withSound('hevc.mov', 'libx265 -x265-params log-level=0 -tag:v hvc1');
    // The others take their codecs from the system, which may have those two. None has this one.
    const renamed = hevc.buffer.toString('latin1').replaceAll(/hvc[1C]/g, 'none');
    const unknown = { ...hevc, name: 'unknown.mov', buffer: Buffer.from(renamed, 'latin1') };
    const films = browserName === 'chromium' ? [hevc, divx, unknown] : [unknown];
    const damaged = { ...divx, name: 'damaged.mp4', buffer: divx.buffer.subarray(0, 2000) };
    await importFiles(page, [...films, damaged]);
    for (const chosen of [...films, damaged]) {
      await rowOf(page, chosen).click();
      await expect(
        page.getByText(chosen === damaged ? /It may be damaged/ : /picture cannot be shown here/),
      ).toBeVisible();
      await expect(button(page, 'Play')).toBeHidden();
      expect(readFileSync(await (await exported(page)).path()).equals(chosen.buffer)).toBe(true);
      await button(page, 'Back').click();
    }
  },
);

test('a recording is listed at its full length, and its export has a duration', FIREFOX, async ({ page }) => {
  await recordDrum(page, 5);
  await page.goto('/recordings');
  // The thumbnail is stored with the duration that the file gives.
  const row = button(page, /^Case A/);
  await expect(row.locator('img')).toHaveCount(1);
  const listed = await row.evaluate((element) => element.getAttribute('aria-label').match(/· 0:(\d\d)/)[1]);
  await row.click();
  const path = await (await exported(page, { recording: true })).path();
  const { format, streams } = ffprobe(path);
  expect(streams.map((stream) => stream.codec_name).sort()).toEqual(['opus', 'vp8']);
  expect(Number(format.duration)).toBeGreaterThan(4.5);
  expect(Math.abs(listed - format.duration)).toBeLessThan(1);
});

test('a recording asks for AAC where the browser offers it', async ({ page }) => {
  // Chromium has AAC on Windows and macOS, but not on Linux.
  await page.addInitScript(() => {
    window.MediaRecorder = class extends MediaRecorder {
      static isTypeSupported = (type) => super.isTypeSupported(type.replace('mp4a.40.2', 'opus'));
      constructor(stream, settings) {
        super(stream, { ...settings, mimeType: settings.mimeType.replace('mp4a.40.2', 'opus') });
        window.askedFor = settings.mimeType;
      }
    };
  });
  await recordDrum(page, 1);
  expect(await page.evaluate(() => window.askedFor)).toBe('video/mp4;codecs=avc1,mp4a.40.2');
});

test('a private window imports a video, keeps it over a reload and exports it whole', WEBKIT, async ({ page }) => {
  const chosen = film(
    'large.mp4',
    '-f lavfi -i nullsrc=d=1:s=320x240,noise=alls=100:allf=t -c:v libx264 -preset ultrafast',
  );
  expect(chosen.buffer.length).toBeGreaterThan(1 << 20);
  await importFiles(page, [chosen]);
  await page.reload();
  await rowOf(page, chosen).click();
  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 320);
  expect(readFileSync(await (await exported(page)).path()).equals(chosen.buffer)).toBe(true);
});

test('the library that reads videos is fetched only when one is opened, and says so if it cannot be', async ({
  page,
}) => {
  const fetched = [];
  await page.route(/\/codecs\b/, (route) => fetched.push(route.request().url()) && route.abort());
  await importFiles(page, [COUNTING[0].make()]);
  expect(fetched).toEqual([]);
  await rowOf(page, COUNTING[0]).click();
  await expect(page.getByRole('alert')).toContainText('Connect and try again');
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await videoLoaded(page);
});

test('a legacy video with no duration in it is imported once, plays, zooms, and is exported byte for byte', async ({
  page,
}) => {
  const { buffer } = film('a.webm', '-f lavfi -i testsrc=d=3:s=160x120:r=10 -c:v libvpx -live 1');
  const record = { id: 'r1', kind: 'video', label: '<b>Old</b>', fileUri: '/old/a.webm', createdAt: '2021-02-03' };
  const chosen = [
    { name: 'a.webm', mimeType: 'video/webm', buffer },
    { name: 'index.json', mimeType: 'application/json', buffer: Buffer.from(JSON.stringify([record])) },
  ];
  await page.addInitScript(() => (navigator.storage.persist = async () => true));
  await open(page, '/recordings');
  await radio(page, 'Legacy records').click();
  for (const report of ['Imported: 1. Already here: 0.', 'Imported: 0. Already here: 1.']) {
    await chooseFiles(page, 'Import', chosen);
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
  await uncovered(page);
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
