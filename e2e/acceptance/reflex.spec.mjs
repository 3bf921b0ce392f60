import { mkdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { launchOptions } from '../../scripts/chromium.mjs';
import { button, drag, expect, field, freezeTime, line, listen, open, pixels, radio, test } from '../support/app.mjs';
import { cameraFlags, giveTorch, writeCameraFile } from '../support/drawnCamera.mjs';

const BLINKS = '/reflex?type=lightDark&onMs=1000&offMs=1000&cycles=3';
const FOUND = '≈ 4.1 mm, educational estimate';

const folder = join(tmpdir(), `eyekit-camera-${process.pid}`);
const cameraFile = join(folder, 'eye.y4m');

test.use({ launchOptions: launchOptions(...cameraFlags(cameraFile)), viewport: { width: 360, height: 780 } });
test.beforeEach(() => {
  mkdirSync(folder, { recursive: true });
  showEye({ width: 640, height: 480, iris: { cx: 320, cy: 240, r: 100 } });
});
test.afterAll(() => rmSync(folder, { recursive: true, force: true }));

/** A 70 px pupil, if the iris is 200 px. */
function showEye(eye) {
  writeCameraFile(cameraFile, { pupilMm: 11.7 * 0.35, glints: [{ x: 0.15, y: -0.1, r: 0.06 }], ...eye });
}

/** Chromium would scale the picture to the size that the app asks for. This camera has a single size. */
async function allowCamera(page) {
  await page.context().grantPermissions(['camera', 'microphone']);
  await giveTorch(page);
  await page.addInitScript(() => {
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = (asked) =>
      getUserMedia({ ...asked, video: asked.video && { resizeMode: 'none' } });
  });
  return () => page.evaluate(() => window.torch.map(({ on }) => on));
}

/** Freezes a frame and taps the iris. At first the picture's shorter side fills the view's. */
async function freezeAndTap(page, { width, height, iris }, lastToAppear = 'Done') {
  await button(page, 'Estimate').click();
  // The picture takes the room that the buttons leave.
  await button(page, lastToAppear).waitFor();
  const frame = page.getByRole('img', { name: 'Frozen frame' });
  const box = await frame.boundingBox();
  const scale = Math.min(box.width, box.height) / Math.min(width, height);
  await page.touchscreen.tap(
    box.x + box.width / 2 + (iris.cx - width / 2) * scale,
    box.y + box.height / 2 + (iris.cy - height / 2) * scale,
  );
  await expect(page.getByText('Fit the circle to the edge of the iris')).toBeHidden();
  return frame;
}

test('check 7, reflex without camera: it explains, offers the settings, and flashes the screen instead', async ({
  page,
}) => {
  await page.clock.install();
  await open(page, BLINKS);
  await expect(page.getByText('The camera is not allowed')).toBeVisible();
  await button(page, /settings/).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await button(page, 'Close').click();

  await freezeTime(page);
  await button(page, 'Run').click();
  await expect(page.getByTestId('flash')).toContainText('Turn the screen to the person. It lights both eyes.');
  for (const [ms, cue, level] of [
    [3500, 'Light on', 255],
    [1000, 'Light off', 0],
  ]) {
    await page.clock.fastForward(ms);
    await expect(page.getByText(cue)).toBeVisible();
    const { data, width } = await pixels(page);
    expect([data[0], data[4 * (300 * width + 180)]]).toEqual([level, level]);
  }
  await page.keyboard.press('Escape');
  await expect(button(page, 'Run')).toBeVisible();
});

test('check 8, light/dark sequence: the torch toggles six times after the countdown', async ({ page }) => {
  const torch = await allowCamera(page);
  const spoken = await listen(page);
  await page.clock.install();
  await open(page, '/reflex');
  await radio(page, 'Light/dark').click();
  await button(page, 'Timing and light').click();
  for (const [name, value] of Object.entries({ 'On time': '1', 'Off time': '1', Cycles: '3' })) {
    await field(page, name).fill(value);
  }
  await button(page, 'Done').click();
  for (const name of ['Run', 'Estimate']) await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  await expect(radio(page, 'Direct')).toBeInViewport({ ratio: 1 });

  await freezeTime(page);
  await button(page, 'Run').click();
  const cues = ['3', '2', '1', ...Array(3).fill(['Light on', 'Light off']).flat(), 'Finished'];
  const toggles = [true, false, true, false, true, false];
  for (const [second, cue] of cues.entries()) {
    await expect(page.getByText(cue, { exact: true })).toBeVisible();
    await expect.poll(torch).toEqual(toggles.slice(0, Math.max(0, second - 2)));
    await page.clock.fastForward(1000);
  }
  expect((await spoken()).map(({ text }) => text)).toEqual(cues);
});

/** Stores each still as an upright phone does: on its side, with an EXIF tag that says "turn a quarter clockwise". */
function turnStills() {
  const { convertToBlob } = OffscreenCanvas.prototype;
  const tag = 'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000';
  OffscreenCanvas.prototype.convertToBlob = async function (options) {
    const turned = new OffscreenCanvas(this.height, this.width);
    const context = turned.getContext('2d');
    context.setTransform(0, -1, 1, 0, 0, this.width);
    context.drawImage(this, 0, 0);
    const jpeg = await convertToBlob.call(turned, options);
    const exif = Uint8Array.from(tag.match(/../g), (byte) => parseInt(byte, 16));
    return new Blob([jpeg.slice(0, 2), exif, jpeg.slice(2)], { type: jpeg.type });
  };
}

for (const [name, eye, diameter, prepare] of [
  ['a webcam', { width: 1280, height: 720, iris: { cx: 640, cy: 360, r: 100 } }, '200'],
  ['a rotated still', { width: 720, height: 1280, iris: { cx: 250, cy: 500, r: 100 } }, '200', turnStills],
  ['a 12 MP camera', { width: 4000, height: 3000, iris: { cx: 2300, cy: 1300, r: 100 } }, '102.4'],
]) {
  test(`check 9, pupil estimate: a 70 px pupil in a 200 px iris reads 4.1 mm, from ${name}`, async ({ page }) => {
    showEye(eye);
    if (prepare) await page.addInitScript(prepare);
    await allowCamera(page);
    await open(page, '/reflex');
    await expect(page.locator('video')).toHaveJSProperty('videoWidth', eye.width);
    const frame = await freezeAndTap(page, eye);
    await field(page, 'Diameter').fill(diameter);
    await expect(page.getByText(FOUND)).toBeVisible();

    // On the screen, the vermilion outline has black just inside it and brown just outside.
    await expect(async () => {
      const { data, width } = await pixels(frame);
      const red = (x, y) => data[4 * (y * width + x)];
      const outline = [...Array(data.length / 4).keys()].filter((at) => data[4 * at] - data[4 * at + 1] > 70);
      const [left, right] = [Math.min, Math.max].map((end) => end(...outline.map((at) => at % width)));
      const y = Math.round((outline[0] + outline.at(-1)) / 2 / width);
      expect(right - left).toBeGreaterThan(50);
      expect(Math.max(red(left + 6, y), red(right - 6, y))).toBeLessThan(35);
      expect(Math.min(red(left - 5, y), red(right + 5, y))).toBeGreaterThan(70);
    }).toPass({ timeout: 20_000 });
  });
}

test('zoom is digital, and the frozen frame with it, until a camera with its own is chosen', async ({ page }) => {
  await allowCamera(page);
  await page.addInitScript(() => {
    const { mediaDevices } = navigator;
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.enumerateDevices = async () =>
      ['Lid', 'Desk'].map((label) => ({ kind: 'videoinput', deviceId: label, label }));
    mediaDevices.getUserMedia = async (asked) => {
      const stream = await getUserMedia(asked);
      if (asked.video.deviceId?.exact !== 'Desk') return stream;
      // Kept, or the browser may drop the track's wrapper and these with it.
      window.desk = Object.assign(stream.getVideoTracks()[0], {
        getCapabilities: () => ({ zoom: { min: 100, max: 400 } }),
        applyConstraints: async ({ advanced: [{ zoom }] }) => void (window.deskZoom = zoom),
      });
      return stream;
    };
  });
  await open(page, '/reflex');
  const [slider, video] = [page.getByRole('slider', { name: 'Zoom' }), page.locator('video')];
  await slider.fill('0.5');
  await expect(video).toHaveCSS('transform', 'matrix(2, 0, 0, 2, 0, 0)');
  await button(page, 'Estimate').click();
  await expect(page.locator('img[src^="data:image/jpeg"]')).toHaveJSProperty('naturalWidth', 320);
  await button(page, 'Done').click();

  await button(page, 'Timing and light').click();
  await radio(page, 'Desk').click();
  await expect.poll(() => page.evaluate(() => window.deskZoom)).toBe(200);
  await expect(video).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
});

test('an estimate follows the circle, and one that is attached shows in the player', async ({ page }) => {
  await allowCamera(page);
  await open(page, '/reflex');
  await button(page, 'Record').click();
  await expect(page.getByRole('timer')).not.toHaveText('0:00');
  await freezeAndTap(page, { width: 640, height: 480, iris: { cx: 320, cy: 240 } }, 'Attach to recording');
  await field(page, 'Diameter').fill('180');
  await expect(page.getByText(/^≈ 4\.[56] mm/)).toBeVisible();
  // Attach is pressed before the search has caught up with the circle.
  await button(page, 'Attach to recording').evaluate((attach) =>
    addEventListener('input', () => queueMicrotask(() => attach.click())),
  );
  await field(page, 'Diameter').fill('200');
  await expect(button(page, 'Attached')).toBeDisabled();

  await drag(page, line([180, 70], [180, 330]));
  await expect(page.getByText('Outline not found, adjust the circle')).toBeVisible();
  await button(page, 'Done').click();
  await page.getByRole('textbox', { name: /Name or ID/ }).fill('Case A');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.locator('img[src^="data:"]')).toHaveCount(0);

  await page.goto('/recordings');
  await button(page, /^Case A/).click();
  await expect(page.getByText(FOUND)).toBeVisible();
});
