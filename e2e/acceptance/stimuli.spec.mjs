import { blobs, findTarget, risingEdges, rowOf, stripeShift } from '../../test/support/measure.mjs';
import {
  button,
  EVERY_ENGINE,
  expect,
  field,
  freezeTime,
  installClock,
  listen,
  open,
  pixels,
  radio,
  test,
} from '../support/app.mjs';

async function startFrozen(page) {
  await freezeTime(page);
  await button(page, 'Start').click();
  await expect(button(page, 'Exit')).toBeVisible();
  await expect.poll(() => page.evaluate(() => document.fullscreenElement && innerHeight)).toBe(844);
  // The app hears of a size from a timer, which the browser's next frame sets. A screenshot waits for that frame.
  await expect(async () => {
    await page.screenshot();
    await page.clock.runFor(0);
    expect(
      await page.getByTestId('stimulus').evaluateAll((all) => all.at(-1)?.offsetParent.offsetParent.offsetHeight),
    ).toBe(844);
  }).toPass({ timeout: 20_000 });
  await page.screenshot();
}

/** Moves time on, drawing only the last few frames. */
async function skip(page, ms) {
  await page.clock.fastForward(ms - 48);
  await page.clock.runFor(48);
}

test('check 1, first run: the notice, then Home with six tools and no recordings', EVERY_ENGINE, async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText(/not a medical device/)).toBeVisible();
  await button(page, 'I understand').click();
  for (const name of ['Optokinetic', 'Pursuit/Saccade', 'Nine Gaze', 'Pupil Reflex', 'Pupil Gauge', 'Amsler'])
    await expect(button(page, name)).toBeVisible();

  await page.reload();
  await expect(button(page, /Calibrate this screen/)).toBeVisible();
  await expect(button(page, 'I understand')).toBeHidden();
  await button(page, 'Recordings').click();
  await expect(page.getByText(/^No recordings yet/)).toBeVisible();
});

test.describe(() => {
  test.use({ deviceScaleFactor: 3 });

  test('check 2, calibration: a 428 px card gives 5 px/mm and a 45 px circle', EVERY_ENGINE, async ({ page }) => {
    await open(page);
    await button(page, /Calibrate this screen/).click();
    await field(page, 'Card length').fill('428');
    await expect.poll(async () => (await page.getByTestId('card').boundingBox()).height).toBe(428);
    await button(page, 'Save').click();
    await button(page, 'Settings').click();
    await expect(page.getByText(/^\W?5(\.00?)? px\/mm/)).toBeVisible();
    await page.goto('/gauge');

    await expect(page.getByRole('img', { name: 'Circles of 1 to 9 mm' })).toBeVisible();
    await expect(async () => {
      const discs = blobs(await pixels(page.getByTestId('gauge')), (red) => red > 130);
      const sizesAt = (isThere) => discs.filter(isThere).map(({ width, height }) => [width / 3, height / 3]);
      const expected = (share) =>
        [1, 2, 3, 4, 5, 6, 7, 8, 9].map((mm) => [expect.closeTo(5 * mm * share, 0), expect.closeTo(5 * mm, 0)]);
      expect(sizesAt(({ x }) => Math.abs(x - 585) < 3)).toEqual(expected(1));
      expect(sizesAt(({ x, width }) => x === width / 2)).toEqual(expected(0.5));
      expect(sizesAt(({ x, width }) => x + width / 2 === 1170)).toEqual(expected(0.5));
    }).toPass({ timeout: 20_000 });
  });
});

test('check 3, degree display: 10°/s at 57 cm and 5 px/mm is 503 px/s', EVERY_ENGINE, async ({ page }) => {
  await open(page, '/optokinetic', { pxPerMm: 5 });
  await field(page, 'Viewing distance').fill('57');
  await field(page, 'Speed').fill('10');
  await expect(page.getByText('503 px/s')).toBeVisible();
});

test(
  'check 4, drum direction: bars move left over the whole screen, which stays awake',
  EVERY_ENGINE,
  async ({ page, context, browserName }) => {
    await context?.grantPermissions(['screen-wake-lock']);
    await page.addInitScript(() => {
      const { request } = WakeLock.prototype;
      WakeLock.prototype.request = async function (type) {
        return (window.wakeLock = await request.call(this, type));
      };
    });
    await installClock(page);
    await open(page, '/optokinetic', { pxPerMm: 5 });
    await radio(page, 'Bars').click();
    await radio(page, 'Left').click();
    await startFrozen(page);
    await skip(page, 3000);
    await skip(page, 120_000);

    // A busy browser may be a frame behind at first. Time stands still meanwhile, so each try measures the same.
    await expect(async () => {
      const before = await pixels(page);
      await page.clock.runFor(96);
      const after = await pixels(page);
      // 15°/s at 40 cm and 5 px/mm is 535.9 px/s. Firefox moves a picture by whole pixels.
      const shiftPx = stripeShift(rowOf(before, 400), rowOf(after, 400), 200);
      expect(Math.abs(shiftPx + 535.9 * 0.096)).toBeLessThan(browserName === 'firefox' ? 1 : 0.5);
      expect(risingEdges(rowOf(after, 0))).toEqual(risingEdges(rowOf(after, 843)));
    }).toPass({ timeout: 20_000 });
    expect(await page.evaluate(() => [window.wakeLock?.released, !!document.fullscreenElement])).toEqual([false, true]);

    await page.keyboard.press('Escape');
    await expect.poll(() => page.evaluate(() => window.wakeLock.released)).toBe(true);
  },
);

test('check 5, saccades: the target changes sides once a second', EVERY_ENGINE, async ({ page }) => {
  await installClock(page);
  await open(page, '/target', { pxPerMm: 5 });
  await radio(page, 'Saccade').click();
  await radio(page, 'Horizontal').click();
  await field(page, 'Interval').fill('1000');
  await startFrozen(page);

  const sides = [];
  for (const ms of [950, 100, 900, 100, 900, 100]) {
    await skip(page, ms);
    sides.push(findTarget(await pixels(page)));
  }
  const [left, right] = [15, 375].map((x) => ({ x, y: 422, width: 30, height: 30 }));
  expect(sides).toEqual([left, right, right, left, left, right]);
});

test(
  'check 6, nine gaze: nine positions in order within 18 s, each with a spoken cue',
  EVERY_ENGINE,
  async ({ page }) => {
    const spoken = await listen(page);
    await installClock(page);
    await open(page, '/gaze', { pxPerMm: 5 });
    await radio(page, 'Automatic').click();
    await field(page, 'Dwell').fill('2');
    await startFrozen(page);

    const visited = [];
    for (let step = 0; step < 9; step++) {
      await skip(page, 1000);
      const { x, y } = findTarget(await pixels(page));
      visited.push(`${Math.sign(x - 195)} ${Math.sign(y - 422)}`);
      await skip(page, 1000);
    }

    expect(visited).toEqual(['0 0', '0 -1', '1 -1', '1 0', '1 1', '0 1', '-1 1', '-1 0', '-1 -1']);
    const cues = await spoken();
    const places = [
      'straight ahead',
      'up',
      'up and right',
      'right',
      'down and right',
      'down',
      'down and left',
      'left',
      'up and left',
    ];
    expect(cues.map(({ text }) => text)).toEqual([...places.map((place) => `Look ${place}`), 'Finished']);
    expect(cues.map(({ atMs }) => Math.round(atMs - cues[0].atMs))).toEqual(cues.map((_, i) => 2000 * i));
  },
);
