// At the bedside, in a browser: what the person sees, a recorded examination, and the aids for infants.
import { launchOptions } from '../scripts/chromium.mjs';
import { blobs } from '../test/support/measure.mjs';
import { button, drag, expect, field, line, listen, open, pixels, tap, test } from './support/app.mjs';
import { storedRows } from './support/storage.mjs';

test.use({ launchOptions: launchOptions('--use-fake-device-for-media-stream'), permissions: ['camera', 'microphone'] });

const arm = (page) => page.getByRole('switch', { name: 'Record from the start' }).click();

test('while it records, the person sees the target and a small mark, and the video goes on', async ({ page }) => {
  await listen(page);
  await open(page, '/gaze?auto=false', { pxPerMm: 5, lockOffered: true });
  await arm(page);
  await expect.poll(() => page.locator('video').evaluate((video) => video.videoWidth)).toBeGreaterThan(0);
  await button(page, 'Start').click();
  await expect(page.getByLabel(/^Recording, 0:0[4-9]/)).toBeAttached({ timeout: 20_000 });
  await expect(button(page, 'Exit')).toBeHidden();
  const seen = blobs(await pixels(page), (red, green, blue) => red + green + blue > 0);
  expect(seen.map(({ width }) => width).sort((a, b) => a - b)).toEqual([12, expect.closeTo(30, -0.7)]);

  for (let position = 0; position < 9; position++) await page.keyboard.press('PageDown');
  await expect(page.getByText('Recording saved')).toBeVisible();
  await expect.poll(async () => (await storedRows(page, 'recording/'))[0].thumbUri).not.toBeNull();
  expect((await storedRows(page, 'recording/'))[0].durationS).toBeGreaterThan(3.5);
});

test('a lesson is recorded under one label, and a rear camera with no torch gives way to the screen', async ({
  page,
}) => {
  const press = () => page.keyboard.press('PageDown');
  await open(page, '/lesson?id=bedside', { pxPerMm: 5, lockOffered: true });
  await arm(page);
  await button(page, 'Start').click();
  await page
    .getByText(/^Hold the grid/)
    .last()
    .and(page.locator('[aria-live]'))
    .waitFor();
  await press();
  await expect(page.getByTestId('amsler-chart')).toBeVisible();
  await page.keyboard.press('Space');
  for (let step = 0; step < 7; step++) await button(page, 'Next step').click();

  await expect(page.getByText('Press Continue, then turn the screen to the person.')).toBeVisible();
  await button(page, 'Continue').click();
  await page.getByText('Turn the screen to the person.', { exact: true }).waitFor();
  await press();
  await expect(page.getByTestId('flash')).toBeVisible();
  await page.keyboard.press('Escape');
  await field(page, 'Name or ID (optional)').fill('Bed 4');
  await button(page, 'Save').click();
  await expect(button(page, 'Start')).toBeVisible();

  const rows = (await storedRows(page, 'recording/')).sort((a, b) => a.id.localeCompare(b.id));
  const shared = { label: 'Bed 4', examinationId: rows[0].id };
  expect(rows).toMatchObject([
    { tool: 'amsler', ...shared },
    { tool: 'reflex', ...shared },
  ]);
});

test('for an infant: it chimes, taps and swipes do nothing, a long press pauses, and Esc leaves', async ({ page }) => {
  await page.addInitScript(() => {
    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function () {
      window.chime = { context: this.context, peak: Math.max(...this.buffer.getChannelData(0)) };
      start.call(this);
    };
  });
  await open(page, '/optokinetic?pattern=pictures&chime=true&guard=true', { pxPerMm: 5 });
  await button(page, 'Start').click();
  await expect.poll(() => page.evaluate(() => window.chime?.context.state)).toBe('running');
  expect(await page.evaluate(() => window.chime.peak)).toBeCloseTo(0.6, 0);

  await tap(page, 195, 300);
  await drag(page, line([200, 150], [200, 450], 4));
  await expect(button(page, 'Stimulus, running')).toBeVisible();
  await page.mouse.click(195, 300, { delay: 900 });
  await expect(button(page, 'Resume')).toBeVisible();
  await button(page, 'Resume').click();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Start')).toBeVisible();
});
