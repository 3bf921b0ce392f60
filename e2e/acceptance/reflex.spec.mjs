import { launchOptions } from '../../scripts/chromium.mjs';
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
import { filmEye, giveTorch } from '../support/drawnCamera.mjs';
import { expectOutline, FOUND, freezeAndTap, PUPIL } from '../support/estimate.mjs';

const BLINKS = '/reflex?type=lightDark&onMs=1000&offMs=1000&cycles=3';

test.use({ launchOptions: launchOptions('--use-fake-device-for-media-stream'), viewport: { width: 360, height: 780 } });

test(
  'check 7, reflex without camera: it explains, offers the settings, and flashes the screen instead',
  EVERY_ENGINE,
  async ({ page }) => {
    await installClock(page);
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
      await expect(async () => {
        const { data, width } = await pixels(page);
        expect([data[0], data[4 * (300 * width + 180)]]).toEqual([level, level]);
      }).toPass({ timeout: 20_000 });
    }
    await page.keyboard.press('Escape');
    await expect(button(page, 'Run')).toBeVisible();
  },
);

test.describe('with the camera allowed', EVERY_ENGINE, () => {
  test.use({ permissions: ['camera', 'microphone'] });

  test('check 8, light/dark sequence: the torch toggles six times after the countdown', async ({ page }) => {
    await giveTorch(page);
    const torch = () => page.evaluate(() => window.torch.map(({ on }) => on));
    const spoken = await listen(page);
    await installClock(page);
    await open(page, '/reflex');
    await expect.poll(() => page.locator('video').evaluate((video) => video.readyState)).toBeGreaterThan(1);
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

  test('check 9, pupil estimate: a 70 px pupil in a 200 px iris reads 4.1 mm', async ({ page }) => {
    const eye = { width: 1280, height: 720, iris: { cx: 640, cy: 360, r: 100 }, ...PUPIL };
    await filmEye(page, eye);
    await open(page, '/reflex');
    await expect(page.locator('video')).toHaveJSProperty('videoWidth', eye.width);
    const frame = await freezeAndTap(page, eye);
    await field(page, 'Diameter').fill('200');
    await expect(page.getByText(FOUND)).toBeVisible();
    await expectOutline(frame);
  });
});
