import { PNG } from 'pngjs';

import { findTarget } from '../test/support/measure.mjs';
import { button, EVERY_ENGINE, expect, open, test } from './support/app.mjs';
import { WITH_CAMERA } from './support/screens.mjs';

test.use(WITH_CAMERA);

async function recordPursuit(page) {
  await open(page, '/target', { pxPerMm: 5 });
  await button(page, 'Start').click();
  await button(page, 'Exit').waitFor();
  await page.keyboard.press('Space');
  await button(page, 'Record').click();
  await page.getByRole('timer').waitFor();
  await button(page, 'Resume').click();
  await expect.poll(() => glides(page)).toBe(1);
}

const glides = (page) =>
  page
    .getByTestId('stimulus')
    .last()
    .evaluate((view) => view.getAnimations().length);

test('a recorded target moves on while the main thread is held up', async ({ page, context }) => {
  await recordPursuit(page);
  const session = await context.newCDPSession(page);
  const frames = [];
  session.on('Page.screencastFrame', ({ data, metadata, sessionId }) => {
    frames.push({ data, atMs: 1000 * metadata.timestamp });
    session.send('Page.screencastFrameAck', { sessionId }).catch(() => {});
  });
  await session.send('Page.startScreencast', { format: 'png', maxWidth: 200 });
  await expect.poll(() => frames.length).toBeGreaterThan(0);
  const [fromMs, toMs] = await page.evaluate(() => {
    const startMs = Date.now();
    while (Date.now() < startMs + 1000);
    return [startMs + 150, startMs + 1000];
  });
  await session.send('Page.stopScreencast');
  const places = frames
    .filter(({ atMs }) => atMs > fromMs && atMs < toMs)
    .map(({ data }) => findTarget(PNG.sync.read(Buffer.from(data, 'base64'))).x);
  expect(new Set(places).size).toBeGreaterThan(1);
});

test('the compositor has the target where the clock does, and lets go at a pause', EVERY_ENGINE, async ({ page }) => {
  await open(page, '/target', { pxPerMm: 5 });
  await button(page, 'Start').click();
  await button(page, 'Exit').waitFor();
  const gapsPx = await page
    .getByTestId('stimulus')
    .last()
    .evaluate(async (view) => {
      const xOf = ({ transform }) => new DOMMatrix(transform).e;
      const gaps = [];
      let onMoved;
      new MutationObserver(() => onMoved()).observe(view, { attributes: true });
      while (gaps.length < 60) {
        // A finger that rests on Record.
        document.querySelector('[aria-label=Record]').dispatchEvent(new PointerEvent('pointerdown', { bubbles: true }));
        await new Promise((resolve) => (onMoved = resolve));
        if (view.getAnimations().length > 0) gaps.push(Math.abs(xOf(getComputedStyle(view)) - xOf(view.style)));
      }
      return gaps;
    });
  // A frame's travel is 4 px. The median passes over frames that a busy machine made late.
  expect(gapsPx.sort((a, b) => a - b)[30]).toBeLessThan(4);
  await page.keyboard.press('Space');
  await expect(button(page, 'Resume')).toBeVisible();
  expect(await glides(page)).toBe(0);
});
