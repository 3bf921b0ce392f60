import { mkdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { launchOptions } from '../scripts/chromium.mjs';
import { button, drag, expect, field, line, open, pinch, radio, test } from './support/app.mjs';
import { catalogue } from './support/catalogues.mjs';
import { cameraFlags, giveTorch, writeCameraFile } from './support/drawnCamera.mjs';
import { expectOutline, FOUND, freezeAndTap, PUPIL } from './support/estimate.mjs';

const folder = join(tmpdir(), `eyekit-camera-${process.pid}`);
const cameraFile = join(folder, 'eye.y4m');

test.use({ launchOptions: launchOptions(...cameraFlags(cameraFile)), viewport: { width: 360, height: 780 } });
test.beforeEach(() => {
  mkdirSync(folder, { recursive: true });
  showEye({ width: 640, height: 480, iris: { cx: 320, cy: 240, r: 100 } });
});
test.afterAll(() => rmSync(folder, { recursive: true, force: true }));

function showEye(eye) {
  writeCameraFile(cameraFile, { ...PUPIL, ...eye });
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
}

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
  ['a rotated still', { width: 720, height: 1280, iris: { cx: 250, cy: 500, r: 100 } }, '200', turnStills],
  ['a 12 MP camera', { width: 4000, height: 3000, iris: { cx: 2300, cy: 1300, r: 100 } }, '102.4'],
]) {
  test(`a 70 px pupil in a 200 px iris reads 4.1 mm, from ${name}`, async ({ page }) => {
    showEye(eye);
    if (prepare) await page.addInitScript(prepare);
    await allowCamera(page);
    await open(page, '/reflex');
    await expect(page.locator('video')).toHaveJSProperty('videoWidth', eye.width);
    const frame = await freezeAndTap(page, eye);
    await field(page, 'Diameter').fill(diameter);
    await expect(page.getByText(FOUND)).toBeVisible();
    await expectOutline(frame);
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

test('an estimate follows the circle, and the player shows each eye’s, one at a time', async ({ page }) => {
  await allowCamera(page);
  await open(page, '/reflex');
  await button(page, 'Record').click();
  await expect(page.getByRole('timer')).not.toHaveText('0:00');
  await freezeAndTap(page, { width: 640, height: 480, iris: { cx: 320, cy: 240 } }, 'Attach to recording');
  await field(page, 'Diameter').fill('180');
  await expect(page.getByText(/^≈ 4\.[56] mm/)).toBeVisible();
  // Attach is pressed before the search has caught up with the circle.
  await button(page, 'Attach to recording').evaluate((attach) =>
    addEventListener('input', () => queueMicrotask(() => attach.click()), { once: true }),
  );
  await field(page, 'Diameter').fill('200');
  await expect(page.getByRole('dialog')).toContainText('No name yet');
  await radio(page, 'Right eye').click();
  await button(page, 'Attach').click();
  await expect(button(page, 'Attached')).toBeDisabled();

  await field(page, 'Diameter').fill('210');
  await expect(page.getByText(/^≈ 3\.9 mm/)).toBeVisible();
  await button(page, 'Attach to recording').click();
  await radio(page, 'Right eye').click();
  await expect(button(page, 'Replace')).toBeVisible();
  await radio(page, 'Left eye').click();
  await button(page, 'Attach').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await drag(page, line([180, 70], [180, 330]));
  await expect(page.getByText('Outline not found, adjust the circle')).toBeVisible();
  await button(page, 'Done').click();
  await page.getByRole('textbox', { name: /Name or ID/ }).fill('Case A');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.locator('img[src^="data:"]')).toHaveCount(0);

  await button(page, 'Record').click();
  await expect(page.getByRole('timer')).toBeVisible();
  await button(page, 'Stop recording').click();
  await expect(button(page, 'Use “Case A”')).toBeVisible();
  await expect(page.getByRole('textbox', { name: /Name or ID/ })).toHaveValue('');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.goto('/recordings');
  await button(page, /^Case A/).click();
  await expect(page.getByText(/≈/)).toHaveText([FOUND]);
  await radio(page, 'Left eye').click();
  await expect(page.getByText(/≈/)).toHaveText([/3\.9 mm/]);
});

test('there is no figure until the iris has been sized, which a small pinch does', async ({ page }) => {
  await allowCamera(page);
  await open(page, '/reflex');
  await freezeAndTap(page, { width: 640, height: 480, iris: { cx: 320, cy: 240 } });
  await radio(page, 'Pupil').click();
  await button(page, 'Larger').click();
  await expect(page.getByText('Choose Iris and match its size first.')).toBeVisible();
  await expect(page.getByText(/≈/)).toBeHidden();

  await radio(page, 'Iris').click();
  await field(page, 'Diameter').fill('190');
  await field(page, 'Diameter').blur();
  // Off the iris, where a tap would take the circle.
  await pinch(page, [180, 100], [114, 116, 118, 120]);
  await expect(field(page, 'Diameter')).toHaveValue('200');
  await expect(page.getByText(FOUND)).toBeVisible();
  await expect(page.getByText(/^To keep a figure/)).toBeVisible();
});

test('an unanswered camera prompt is named, and the screen can still flash', async ({ page }) => {
  await page.addInitScript(() => (navigator.mediaDevices.getUserMedia = () => new Promise(() => {})));
  await open(page, '/reflex');
  await expect(page.getByText('Waiting for permission')).toBeVisible();
  await button(page, 'Run').click();
  await expect(page.getByTestId('flash')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
});

test('at 200% text in German, the frozen frame keeps a usable size on the smallest screens', async ({
  page,
  context,
}) => {
  const de = catalogue('de');
  await allowCamera(page);
  await (await context.newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await open(page, '/reflex', { language: 'de' });
  await button(page, de.estimate.name).click();
  const frame = page.getByRole('img', { name: de.estimate.frame });
  for (const [width, height] of [
    [360, 640],
    [640, 360],
    [375, 553],
  ]) {
    await page.setViewportSize({ width, height });
    await expect(async () => {
      const box = await frame.boundingBox();
      expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(200);
      expect(box.y + box.height).toBeLessThanOrEqual(height);
    }).toPass();
    for (const name of [de.estimate.larger, de.common.done])
      await expect(button(page, name)).toBeInViewport({ ratio: 0.9 });
  }
});
