// Nothing of the app's ever covers a target: in pixels, from the first frame, both ways up.
import { blobs } from '../test/support/measure.mjs';
import { button, expect, freezeTime, installClock, open, pixels, test } from './support/app.mjs';

const PX_PER_MM = 6;
const LOOK = 'color=FFFF00&bg=0000FF';
const RING_PX = 5;

/** Fails unless the target is a whole disc of its colour, in a ring of nothing but its background. */
async function expectTargetClear(page, { sizeMm = 6, colour = '255,255,0', ground = '0,0,255' } = {}) {
  const box = await page.getByTestId('stimulus').last().boundingBox();
  const { width, height, data } = await pixels(page);
  const [centreX, centreY, radius] = [box.x + box.width / 2, box.y + box.height / 2, (sizeMm * PX_PER_MM) / 2];
  const [inside, around] = [new Set(), new Set()];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const outPx = Math.hypot(x + 0.5 - centreX, y + 0.5 - centreY) - radius;
      if (outPx > RING_PX || Math.abs(outPx) < 2) continue;
      (outPx < 0 ? inside : around).add(data.subarray(4 * (y * width + x), 4 * (y * width + x) + 3).join());
    }
  }
  expect([[...inside], [...around]]).toEqual([[colour], [ground]]);
}

async function start(page, link, names = ['Start']) {
  await installClock(page);
  await open(page, link, { pxPerMm: PX_PER_MM });
  for (const name of names.slice(0, -1)) await button(page, name).click();
  await button(page, names.at(-1)).waitFor();
  await freezeTime(page);
  await page.clock.runFor(500);
  await button(page, names.at(-1)).click();
  await page.clock.runFor(16);
}

for (const [way, viewport] of Object.entries({
  upright: { width: 390, height: 844 },
  turned: { width: 844, height: 390 },
})) {
  test.describe(way, () => {
    test.use({ viewport });

    for (const path of ['v', 'h']) {
      test(`a saccade along ${path} is clear while the controls linger, on pause and on resuming`, async ({ page }) => {
        await start(page, `/target?mode=saccade&path=${path}&${LOOK}`);
        for (let jumps = 0; jumps < 2; jumps++) {
          await expectTargetClear(page);
          await page.clock.runFor(1000);
        }
        for (let jumps = 0; jumps < 2; jumps++) {
          await page.keyboard.press('Space');
          await expect(button(page, 'Resume')).toBeInViewport({ ratio: 1 });
          await expectTargetClear(page);
          await page.keyboard.press('Space');
          await expect(button(page, 'Resume')).toBeHidden();
          await page.clock.fastForward(1000);
          await page.clock.runFor(32);
          await expectTargetClear(page);
        }
      });
    }

    test('a 20 mm target is clear of its cue at all nine positions', async ({ page }) => {
      await start(page, `/gaze?auto=false&sizeMm=20&${LOOK}`);
      for (let position = 0; position < 9; position++) {
        await expect(page.getByText(/^Look /)).toBeInViewport({ ratio: 1 });
        await expectTargetClear(page, { sizeMm: 20 });
        await page.keyboard.press('PageDown');
        await page.clock.runFor(32);
      }
    });

    test('paused, all nine positions are clear, and Next stays under the finger', async ({ page }) => {
      await start(page, `/gaze?${LOOK}`);
      await page.keyboard.press('Space');
      const { x, y, width, height } = await button(page, 'Next position').boundingBox();
      await page.clock.runFor(500);
      for (let position = 1; position < 9; position++) {
        await page.touchscreen.tap(x + width / 2, y + height / 2);
        await page.clock.runFor(32);
        await expectTargetClear(page);
      }
      await expect(page.getByText('Look up and left')).toBeInViewport({ ratio: 1 });
    });

    test("a lesson's vertical saccades are clear, running and paused", async ({ page }) => {
      const steps = ['Eye movements in three minutes', 'Start', ...Array(4).fill('Next step'), 'Begin now'];
      await start(page, '/lessons', steps);
      const look = { colour: '255,210,63', ground: '0,0,0' };
      await expectTargetClear(page, look);
      await page.clock.runFor(1600);
      await expectTargetClear(page, look);
      await page.keyboard.press('Space');
      await expect(button(page, 'Resume')).toBeInViewport({ ratio: 1 });
      await expectTargetClear(page, look);
    });

    test('the Amsler chart is clear of its controls and questions, and the first question shows at once', async ({
      page,
    }) => {
      /** Every cell is there, round a dot at the screen's centre. */
      async function expectChartClear() {
        const picture = await pixels(page);
        const isLine = (red, green, blue) => red > 90 && green < 0.3 * red && blue < 0.3 * red;
        const [grid] = blobs(picture, isLine).sort((a, b) => b.width * b.height - a.width * a.height);
        expect(Math.hypot(grid.x - viewport.width / 2, grid.y - viewport.height / 2)).toBeLessThan(1.5);
        let foreign = 0;
        for (let y = Math.ceil(grid.y - grid.height / 2); y < grid.y + grid.height / 2; y++) {
          for (let x = Math.ceil(grid.x - grid.width / 2); x < grid.x + grid.width / 2; x++) {
            const [red, green] = picture.data.subarray(4 * (y * picture.width + x));
            if (green > 0.4 * red + 2 && Math.hypot(x - grid.x, y - grid.y) > 10) foreign++;
          }
        }
        expect(foreign).toBe(0);
      }

      await start(page, '/amsler?pattern=red', ['Show chart']);
      await expectChartClear();
      await page.clock.runFor(500);
      await button(page, 'Ask the questions').click();
      const clip = await page.getByText(/^Cover your left eye/).boundingBox();
      const atOnce = await page.screenshot({ clip });
      await expectChartClear();
      await page.clock.runFor(3000);
      expect(atOnce.equals(await page.screenshot({ clip }))).toBe(true);
      await page.keyboard.press('Space');
      await expect(button(page, 'Exit')).toBeInViewport({ ratio: 1 });
      await expectChartClear();
    });
  });
}
