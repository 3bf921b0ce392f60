import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { launchOptions } from '../scripts/chromium.mjs';
import { button, expect, open, test } from './support/app.mjs';
import { storage, storedRows } from './support/storage.mjs';

test.use({ launchOptions: launchOptions('--use-fake-device-for-media-stream'), permissions: ['camera', 'microphone'] });

const rows = (page) => storedRows(page, 'recording/');

/** Leaves a private file in `window.file`. */
const fetchFile = (page, name) =>
  page.evaluate(async (key) => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('eyekit'));
    const pieces = database.transaction('pieces').objectStore('pieces');
    window.file = new Blob(await result(pieces.getAll(IDBKeyRange.bound([key, 0], [key, Infinity]))));
  }, name);

/** What ffprobe makes of a stored video, once the browser has shown that it can seek in it and play it to its end. */
async function probe(page, { fileUri }) {
  await fetchFile(page, fileUri);
  const { base64, durationS, soughtS } = await page.evaluate(async () => {
    const video = Object.assign(document.createElement('video'), {
      muted: true,
      src: URL.createObjectURL(window.file),
    });
    const once = (name) =>
      new Promise((resolve, reject) => {
        video.addEventListener(name, resolve);
        video.onerror = () => reject(new Error(video.error.message));
      });
    await once('loadedmetadata');
    video.currentTime = video.duration * 0.8;
    await once('seeked');
    const soughtS = video.currentTime;
    await Promise.all([video.play(), once('ended')]);
    return { base64: new Uint8Array(await window.file.arrayBuffer()).toBase64(), durationS: video.duration, soughtS };
  });
  expect(soughtS).toBeCloseTo(durationS * 0.8, 0);
  const path = test.info().outputPath('video.mp4');
  writeFileSync(path, Buffer.from(base64, 'base64'));
  const { format, streams } = JSON.parse(
    execFileSync('ffprobe', [...'-v error -of json -show_format -show_streams'.split(' '), path]),
  );
  return { durationS: Number(format.duration), kinds: streams.map((stream) => stream.codec_type).sort() };
}

async function openDrum(page) {
  await open(page, '/optokinetic', { lockOffered: true });
  await button(page, 'Start').click();
  await button(page, 'Exit').waitFor({ state: 'attached' });
  await page.keyboard.press('Space');
}

const recordedFor = (page, seconds) =>
  expect
    .poll(async () => Number((await page.getByRole('timer').textContent()).slice(2)), { intervals: [100] })
    .toBeGreaterThanOrEqual(seconds);

const saved = (page) => expect(page.getByRole('heading', { name: 'Recording saved' })).toBeVisible();

test('a reload in mid-recording loses at most 2 s, and another tab leaves the recording alone', async ({
  page,
  context,
}) => {
  await page.addInitScript(() => {
    const { start } = MediaRecorder.prototype;
    MediaRecorder.prototype.start = function (...rest) {
      const startedMs = performance.now();
      addEventListener('beforeunload', () => (sessionStorage.recordedS = (performance.now() - startedMs) / 1000));
      // As in a crash, the page gets no chance to finish the file.
      this.stop = () => {};
      start.apply(this, rest);
    };
  });
  await openDrum(page);
  await button(page, 'Record').click();
  await recordedFor(page, 1);
  await button(page, 'Move up').click();

  const other = await context.newPage();
  await other.goto('/recordings');
  await expect(other.getByText(/No recordings/)).toBeVisible();
  await recordedFor(page, 4);
  expect(await rows(other)).toEqual([]);
  await other.close();

  await page.reload();
  await page.goto('/recordings');
  await expect
    .poll(() => rows(page))
    .toMatchObject([{ tool: 'optokinetic', damaged: false, thumbUri: expect.any(String) }]);
  const [row] = await rows(page);
  const video = await probe(page, row);
  expect(video.kinds).toEqual(['audio', 'video']);
  expect(Number(await page.evaluate(() => sessionStorage.recordedS)) - video.durationS).toBeLessThanOrEqual(2);
  expect(row.durationS).toBeCloseTo(video.durationS, 0);

  await fetchFile(page, `logs/${row.id}.json`);
  const { events } = JSON.parse(await page.evaluate(() => window.file.text())).data;
  expect(events.map(({ type }) => type)).toEqual(['start', 'pause', 'input']);
});

test('a double tap and an immediate Stop, a hidden tab, and leaving each save one video that plays', async ({
  page,
}) => {
  await openDrum(page);
  await button(page, 'Record').dblclick();
  await button(page, 'Stop recording').click();
  await button(page, 'Skip').click();

  await button(page, 'Record').click();
  await recordedFor(page, 0);
  await page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
  await button(page, 'Skip').click();

  await button(page, 'Record').click();
  await recordedFor(page, 0);
  await page.goBack();
  await button(page, 'Skip').click();
  await expect(button(page, 'Start')).toBeVisible();

  const all = await rows(page);
  expect(all).toHaveLength(3);
  for (const row of all) expect((await probe(page, row)).kinds).toContain('video');
});

test('with the microphone denied and little space, it warns, records in silence and saves when the disk fills', async ({
  page,
  context,
  baseURL,
}) => {
  await context.clearPermissions();
  await context.grantPermissions(['camera']);
  await page.addInitScript(() => (navigator.storage.estimate = async () => ({ quota: 150e6, usage: 0 })));
  // The real limit comes long before the one that the page is told of.
  const session = await context.newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 250_000 });
  await openDrum(page);
  await button(page, 'Record').click();
  await expect(page.getByText(/Less than 200 MB is free/)).toBeVisible();
  await expect(page.getByText(/no sound/)).toBeVisible();
  await saved(page);
  await expect(page.getByText(/Space ran out/)).toBeVisible();
  // Not even its row may have fitted, and it is listed all the same.
  const [fileUri] = (await storage(page, 'videos/')).files;
  expect((await probe(page, { fileUri })).kinds).toEqual(['video']);
  await page.goto('/recordings');
  await expect(button(page, /^Optokinetic, /)).toBeVisible();
});

test('a permission prompt that ends full screen cancels neither the stage nor Record', async ({ page }) => {
  await page.addInitScript(() => {
    const { mediaDevices, permissions } = navigator;
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    permissions.query = async () => ({ state: 'prompt' });
    mediaDevices.getUserMedia = async (constraints) => {
      if (document.fullscreenElement) {
        await document.exitFullscreen();
        await new Promise((resolve) => setTimeout(resolve, 200));
      }
      return getUserMedia(constraints);
    };
  });
  await openDrum(page);
  await page.waitForFunction(() => document.fullscreenElement);
  await button(page, 'Record').click();
  await button(page, 'Stop recording').click();
  await saved(page);
});

test('with the camera denied, it explains and the stimulus runs', async ({ page, context }) => {
  await context.clearPermissions();
  await openDrum(page);
  await button(page, 'Record').click();
  await button(page, 'Browser settings').click();
  await expect(page.getByText(/open the site's settings/)).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Resume').click();
  await expect(button(page, 'Stimulus, running')).toBeVisible();
});
