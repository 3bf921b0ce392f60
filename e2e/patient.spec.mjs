import { readFileSync } from 'node:fs';

import { PNG } from 'pngjs';

import { findPupils, litSide, wayFrom } from '../test/support/modelEyes.mjs';
import { button, drag, expect, installClock, line, open, pixels, radio, test } from './support/app.mjs';
import { catalogue } from './support/catalogues.mjs';

// The patient is still until the first touch, so the first picture is of a known moment.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });

/** A place in an element, by shares of its width and height. */
async function placeIn(element, x, y) {
  const box = await element.boundingBox();
  return [box.x + x * box.width, box.y + y * box.height];
}

/** Resolves to a check of where each pupil has gone since now, from the viewer's left. */
async function watchPupils(face, slackPx = 9) {
  const before = findPupils(await pixels(face));
  const ways = async () => findPupils(await pixels(face)).map((pupil, i) => wayFrom(before[i], pupil, slackPx));
  return (...expected) => expect.poll(ways).toEqual(expected);
}

for (const language of ['en', 'ar']) {
  test(`the model patient in ${language}: target, palsy, labels, torch and occluder are on the true sides`, async ({
    page,
  }) => {
    const words = catalogue(language);
    await open(page, '/patient?lesions=nerve6.R.1', { language });
    const [face, pad] = [shown(page, 'face'), shown(page, 'pad')];
    await expect(shown(page, 'target')).toBeInViewport({ ratio: 1 });
    await expect(page.locator('html')).toHaveAttribute('dir', language === 'ar' ? 'rtl' : 'ltr');

    // Their right eye, on the viewer's left, is turned in.
    const atRest = await pixels(face);
    const [right, left] = findPupils(atRest);
    expect(right.x - (atRest.width - left.x)).toBeGreaterThan(0.02 * atRest.width);
    const labels = await Promise.all(['right-eye', 'left-eye'].map((id) => shown(page, id).boundingBox()));
    expect(labels[0].x).toBeLessThan(labels[1].x);
    await expect(shown(page, 'right-eye')).toHaveText(words.model.eye.right);

    // To their right, it stops short of the middle while the left eye goes all the way.
    await drag(page, line(await placeIn(pad, 0.5, 0.5), await placeIn(pad, 0.17, 0.5)));
    await expect(async () => {
      const [weak, sound] = findPupils(await pixels(face));
      expect(left.x - sound.x).toBeGreaterThan(0.04 * atRest.width);
      expect(weak.x).toBeGreaterThan(atRest.width - left.x - 0.01 * atRest.width);
    }).toPass();
    await button(page, words.model.position.centre).click();

    await radio(page, words.patient.tool.torch).click();
    await expect(pad).toHaveCount(0);
    await radio(page, words.patient.room.dim).click();
    await drag(page, line(await placeIn(face, 0.8, 0.8), await placeIn(face, 0.2, 0.8)));
    await expect(radio(page, words.model.eye.right)).toBeChecked();
    await expect.poll(async () => litSide(await pixels(face), 0.55)).toBe('left');
    await radio(page, words.patient.room.bright).click();

    // With the left eye covered, the right one comes out to fix.
    await radio(page, words.patient.tool.cover).click();
    await radio(page, words.model.eye.left).click();
    await expect(async () => {
      const pupils = findPupils(await pixels(face));
      expect(pupils).toHaveLength(1);
      expect(pupils[0].x).toBeLessThan(right.x - 0.01 * atRest.width);
    }).toPass();
  });
}

test('a mouse and the keys move the target, which stays where a drag leaves it', async ({ page }) => {
  await page.setViewportSize({ width: 1100, height: 640 });
  await open(page, '/patient');
  const [face, pad] = [shown(page, 'face'), shown(page, 'pad')];
  await expect(shown(page, 'target')).toBeVisible();
  const expectWays = await watchPupils(face);

  await page.mouse.move(...(await placeIn(pad, 0.5, 0.5)));
  await page.mouse.down();
  await page.mouse.move(...(await placeIn(pad, 0.83, 0.17)), { steps: 6 });
  await page.mouse.up();
  await expectWays([1, -1], [1, -1]);
  await page.keyboard.press('ArrowDown');
  await expectWays([1, 0], [1, 0]);
  await button(page, 'Down and to their right').press('Enter');
  await expectWays([-1, 1], [-1, 1]);
  await page.mouse.click(...(await placeIn(face, 0.5, 0.5)));
  await expectWays([0, 0], [0, 0]);
  for (let i = 0; i < 7; i++) await page.keyboard.press('+');
  await expectWays([1, 0], [-1, 0]);

  await page.keyboard.press('2');
  await page.keyboard.press('ArrowLeft');
  await expect(radio(page, 'Right eye')).toBeChecked();
  await expect(radio(page, 'Target, in use')).toBeVisible();
});

test('the H button takes the eyes to their right first, then up and down that side', async ({ page }) => {
  await open(page, '/patient');
  const bead = shown(page, 'target');
  const start = await bead.boundingBox();
  const expectWays = await watchPupils(shown(page, 'face'), 4);
  await installClock(page);
  await page.clock.pauseAt(Date.now() + 5000);
  await button(page, 'Trace an H').click();
  for (const [ms, way] of [
    [1900, [-1, 0]],
    [1800, [-1, -1]],
    [2800, [-1, 1]],
  ]) {
    await page.clock.runFor(ms);
    expect(wayFrom(start, await bead.boundingBox(), 9)).toEqual(way);
    await expectWays(way, way);
  }
});

test('a drag turns and lifts the head until it lets go', async ({ page }) => {
  await open(page, '/patient');
  await radio(page, 'Head').click();
  const face = shown(page, 'face');
  await page.mouse.move(...(await placeIn(face, 0.6, 0.6)));
  await page.mouse.down();
  await page.mouse.move(...(await placeIn(face, 0.2, 0.3)), { steps: 12 });
  await expect(radio(page, 'Turn to their right')).toBeChecked();
  await expect(radio(page, 'Chin up')).toBeChecked();
  await page.mouse.up();
  await expect(radio(page, 'Face straight ahead')).toBeChecked();
});

test('a large face that makes frames late is painted coarsely, and sharp again at rest', async ({ page }) => {
  await page.setViewportSize({ width: 1920, height: 1080 });
  await open(page, '/patient?lesions=vestibular.R.1');
  await button(page, 'Present').click();
  const eyes = shown(page, 'face').locator('canvas').last();
  await expect(eyes).toHaveAttribute('width', '1920');
  await page.evaluate(() =>
    requestAnimationFrame(function holdUp(startMs) {
      while (performance.now() < startMs + 35);
      requestAnimationFrame(holdUp);
    }),
  );
  await page.keyboard.press('ArrowLeft');
  await expect(eyes).toHaveAttribute('width', '1280');
  await page.keyboard.press('Space');
  await expect(eyes).toHaveAttribute('width', '1920');
});

test('Present fills a projector, hides every word, and keeps the place both ways', async ({ page }) => {
  await page.setViewportSize({ width: 1920, height: 1080 });
  await open(page, '/patient?lesions=nerve4.R.1');
  await radio(page, 'Head').click();
  await radio(page, 'Tilt to their right shoulder').click();
  await radio(page, '¼×').click();
  await button(page, 'Present').click();
  const stage = page.getByRole('main').filter({ has: button(page, 'Exit') });
  await expect(stage).toContainText(/fourth/i);
  await expect.poll(async () => (await shown(page, 'face').boundingBox())?.width).toBe(1920);
  const [right, left] = findPupils(await pixels(shown(page, 'face')));
  expect(right.y - left.y).toBeGreaterThan(300);

  await page.keyboard.press('PageUp');
  await expect(stage).toHaveText('');
  expect(await stage.ariaSnapshot()).not.toMatch(/fourth/i);
  await page.keyboard.press('PageDown');
  await button(page, 'Show the controls').click();
  await expect(radio(page, '¼×')).toBeChecked();
  await radio(page, 'Tilt to their left shoulder').click();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Present')).toBeVisible();
  await expect(radio(page, 'Tilt to their left shoulder')).toBeChecked();
});

test('a screen reader hears the findings, the address follows the face, and the nine positions export', async ({
  page,
}) => {
  await open(page, '/patient?lesions=mlf.L.1');
  await button(page, 'To their right').press('Enter');
  await expect(page.getByTestId('spoken')).toContainText('Left eye');
  await button(page, 'Help and face').click();
  await radio(page, 'Olive skin, hazel irises').click();
  await button(page, 'Done').click();
  await expect(page).toHaveURL(/lesions=mlf\.L\.1&face=hazel$/);
  await button(page, 'Nine positions').click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export a picture').click()]);
  expect(download.suggestedFilename()).toMatch(/^nine-positions-.*\.png$/);
  const slide = PNG.sync.read(readFileSync(await download.path()));
  expect([slide.width, slide.height]).toEqual([1920, 1080]);
  // The line that marks it as an illustration.
  expect(slide.data.subarray(4 * 1920 * 1030).filter((value) => value < 100).length).toBeGreaterThan(3000);
});
