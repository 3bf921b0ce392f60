import { findTarget } from '../test/support/measure.mjs';
import { button, drag, expect, field, line, open, pixels, stored, test } from './support/app.mjs';
import { storage } from './support/storage.mjs';

const surface = (page, state) => button(page, `Stimulus, ${state}`);

test('a grip at the edge is ignored, while a tap pauses and a swipe down exits', async ({ page }) => {
  await open(page, '/optokinetic');
  await button(page, 'Start').click();
  await page.touchscreen.tap(8, 400);
  await drag(page, line([8, 200], [8, 600]));
  await expect(surface(page, 'running')).toBeVisible();

  const session = await page.context().newCDPSession(page);
  const [grip, finger] = [
    { id: 1, x: 8, y: 500 },
    { id: 2, x: 200, y: 300 },
  ];
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [grip] });
  await Promise.all([
    session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [grip, finger] }),
    session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [finger] }),
  ]);
  await expect(surface(page, 'paused')).toBeVisible();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await drag(page, line([200, 150], [200, 450], 4));
  await expect(button(page, 'Start')).toBeVisible();
});

test('keys step, pause and leave; a rotation keeps the step; Forward and a reload open the set-up', async ({
  page,
}) => {
  // A window in full screen cannot be resized.
  await page.addInitScript(() => Object.defineProperty(document, 'fullscreenEnabled', { value: false }));
  await open(page, '/gaze?auto=false', { pxPerMm: 5 });
  await button(page, 'Start').click();
  await expect(page.getByText('Look straight ahead')).toBeVisible();
  for (const key of ['PageDown', 'ArrowRight', 'ArrowRight', 'ArrowRight', 'PageUp']) await page.keyboard.press(key);
  await expect(page.getByText('Look right')).toBeVisible();

  await page.setViewportSize({ width: 844, height: 390 });
  await expect
    .poll(async () => findTarget(await pixels(page)))
    .toMatchObject({ x: expect.closeTo(821.5, -0.1), y: 195 });
  await page.keyboard.press('Space');
  await expect(button(page, 'Resume')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Start')).toBeVisible();
  await page.goForward();
  await expect(page.getByText('Look straight ahead')).toBeHidden();
  await button(page, 'Start').click();
  await expect(button(page, 'Exit')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Start')).toBeVisible();
});

test('a colour is drawn exactly, and a set-up goes from its link into another tab', async ({ page }) => {
  await open(page, '/optokinetic?colorA=1F5FD6&colorB=#1F5FD6&stripeWidthMm=12&distanceCm=7', { pxPerMm: 5 });
  await expect(page.getByText(/bad value for: Viewing distance/)).toBeVisible();
  await expect
    .poll(async () => [...(await pixels(page.getByRole('img', { name: 'Preview' }))).data.subarray(20_000, 20_003)])
    .toEqual([0x1f, 0x5f, 0xd6]);
  await button(page, 'Share this set-up').click();
  await expect(page.getByRole('img', { name: 'QR code of the link' })).toBeVisible();
  const link = await field(page, 'Link').inputValue();

  await page.goto('/');
  await button(page, 'Open a link').click();
  await field(page, 'Paste a link').fill(link.replace(/^.*\//, 'eyekit://'));
  await button(page, 'Open').click();
  await expect(field(page, 'Stripe width')).toHaveValue('12');
  await page.goBack();
  await expect(button(page, 'Nine Gaze')).toBeVisible();
});

test("a link's settings and lead-in outlast a trip to Home, and the paused drum gives its direction", async ({
  page,
}) => {
  await open(page, '/optokinetic?direction=U&leadInS=3', { pxPerMm: 5 });
  await button(page, 'Start').waitFor();
  for (const name of ['Back', 'Optokinetic', 'Start']) await button(page, name).click();
  await expect(page.getByText('Turn the screen to the person.')).toBeVisible();
  await page.keyboard.press('Space');
  await expect(page.getByRole('group', { name: 'Direction, Up' })).toBeVisible();
  for (const name of ['Exit', 'What was last shown']) await button(page, name).click();
  await expect(page.getByText(/^Started: .*Direction Up$/)).toBeVisible();
});

test('default pursuit on an upright phone names the turn and distance that give all of it', async ({ page }) => {
  await open(page, '/target', { pxPerMm: 6.04 });
  await expect(page.getByText(/not 20°. Rotate the device and view from 37 cm/)).toBeVisible();
});

test.describe('on the smallest phone', () => {
  test.use({ viewport: { width: 375, height: 667 }, isMobile: true });

  test('the card is dragged to its true length, with every control clear of it', async ({ page }) => {
    await open(page, '/calibration');
    await button(page, '1 px longer').tap();
    await expect(field(page, 'Card length')).toHaveValue('540');
    const handle = await page.getByRole('slider').boundingBox();
    const [x, y] = [handle.x + 80, handle.y + 20];
    await drag(page, [...line([x, y], [x, y - 60], 3), [x, y + 9]]);
    await expect(field(page, 'Card length')).toHaveValue('549');

    const card = await page.getByTestId('card').boundingBox();
    for (const control of [
      page.getByRole('slider'),
      button(page, '1 px shorter'),
      field(page, 'Card length'),
      button(page, 'Save'),
    ]) {
      await expect(control).toBeInViewport({ ratio: 1 });
      expect((await control.boundingBox()).y).toBeGreaterThanOrEqual(card.y + card.height);
    }
    await button(page, 'Save').click();
    await expect.poll(async () => (await stored(page, 'settings')).pxPerMm).toBeCloseTo(6.414, 3);
  });

  test('the gauge does not claim true size while pinched', async ({ page }) => {
    await open(page, '/gauge', { pxPerMm: 6.42 });
    await expect(page.getByText(/^True size/)).toBeVisible();
    await (await page.context().newCDPSession(page)).send('Emulation.setPageScaleFactor', { pageScaleFactor: 1.5 });
    await expect(page.getByText('Zoomed in: not true size')).toBeVisible();
  });
});

test('a smaller window keeps the calibration and hides the largest circles; browser zoom clears it', async ({
  page,
}) => {
  await open(page, '/gauge', { pxPerMm: 5 });
  await expect(page.getByText(/^True size/)).toBeVisible();
  const session = await page.context().newCDPSession(page);
  const resize = (deviceScaleFactor, height) =>
    session.send('Emulation.setDeviceMetricsOverride', {
      width: 300,
      height,
      screenWidth: 390,
      screenHeight: 844,
      deviceScaleFactor,
      mobile: false,
    });

  await resize(1, 330);
  await expect(page.getByText(/do not fit here/)).toBeVisible();
  await expect(page.getByText(/^True size/)).toBeVisible();
  await resize(1.25, 600);
  await expect(page.getByText('Not calibrated')).toBeVisible();
});

test('unreadable settings are set aside and reported', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('eyekit/settings', '{"format":1,"da'));
  await page.goto('/');
  await expect(page.getByRole('alert')).toContainText('kept aside');
  await button(page, 'I understand').click();
  expect(Object.values((await storage(page)).rows)).toContain('{"format":1,"da');
});

test.describe('on a laptop', () => {
  test.use({ hasTouch: false, viewport: { width: 1366, height: 768 } });

  test('the stage names its keys, and Space resumes after a click on a button', async ({ page }) => {
    await open(page, '/gaze?auto=false');
    await button(page, 'Start').click();
    await expect(page.getByText('Space pauses. The arrow keys steer. Esc exits.')).toBeAttached();
    await page.keyboard.press('Space');
    await button(page, 'Next position').click();
    await page.keyboard.press('Space');
    await expect(button(page, 'Resume')).toBeHidden();
    await expect(page.getByText('Look up', { exact: true })).toBeVisible();
  });

  test("the browser's Back warns before it drops a typed name", async ({ page }) => {
    await open(page);
    for (const name of ['Amsler', 'Draw']) await button(page, name).click();
    await page.getByTestId('amsler-pad').click();
    await button(page, 'Save').click();
    await field(page, 'Name or ID (optional)').fill('Case A');
    await page.evaluate(() => history.back());
    await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
    await expect(field(page, 'Name or ID (optional)')).toHaveValue('Case A');
    await expect(page).toHaveURL('/amsler');
  });
});
