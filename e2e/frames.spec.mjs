// A stimulus in real time, moved by the browser's own animations. The tests that skip time step those instead.
import { PNG } from 'pngjs';

import { findTarget, risingEdges, rowOf } from '../test/support/measure.mjs';
import { button, EVERY_ENGINE, expect, open, pixels, test } from './support/app.mjs';

const median = (values) => values.toSorted((a, b) => a - b)[values.length >> 1];

async function start(page, link) {
  await open(page, link, { pxPerMm: 5 });
  await button(page, 'Start').click();
  await button(page, 'Exit').waitFor();
  await expect(button(page, 'Exit')).toBeHidden();
}

test('a target moves on while the main thread is held up', async ({ page, context }) => {
  await start(page, '/target');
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

test(
  'a target keeps its path and speed from one animation to the next, and stops at a pause',
  EVERY_ENGINE,
  async ({ page, browserName }) => {
    // A circle of 10° across is 31.38° round, so this is 0.956 turns a second. At 40 cm its radius is 175 px.
    const [turnsS, radiusPx] = [30 / (360 * Math.sin((5 * Math.PI) / 180)), 175];
    await start(page, '/target?path=circle&amplitudeDeg=10&speedDegS=30&distanceCm=40');
    const target = page.getByTestId('stimulus').last();
    const animations = await target.evaluate(async (view) => {
      const seen = new Map();
      while (seen.size < 4) {
        await new Promise(requestAnimationFrame);
        const [animation] = view.getAnimations();
        const { e: x, f: y } = new DOMMatrix(getComputedStyle(view).transform);
        seen.set(animation, [...(seen.get(animation) ?? []), { x, y, atS: document.timeline.currentTime / 1000 }]);
      }
      return [...seen.values()].slice(1, -1);
    });
    for (const { x, y } of animations.flat()) expect(Math.abs(Math.hypot(x, y) - radiusPx)).toBeLessThan(0.2);
    // Turned back by the time that has passed, each frame shows the same place. A busy WebKit misreads a few.
    const turnedBack = ({ x, y, atS }) => Math.atan2(y, x) - 2 * Math.PI * turnsS * atS;
    const aheadPx = (place) => {
      const angle = turnedBack(place) - turnedBack(animations[0][0]);
      return radiusPx * Math.atan2(Math.sin(angle), Math.cos(angle));
    };
    const [first, second] = animations.map((places) => median(places.map(aheadPx)));
    // It travels 1 px a millisecond, and WebKit tells only whole ones.
    expect(Math.abs(second - first)).toBeLessThan(browserName === 'webkit' ? 3.5 : 0.5);

    await page.keyboard.press('Space');
    await expect(button(page, 'Resume')).toBeVisible();
    expect(await target.evaluate((view) => view.getAnimations().length)).toBe(0);
    const { x, y, width, height } = await target.boundingBox();
    await expect
      .poll(async () => findTarget(await pixels(page)))
      .toMatchObject({ x: expect.closeTo(x + width / 2, -0.5), y: expect.closeTo(y + height / 2, -0.5) });
  },
);

test('a saccade target is never painted between its two places', EVERY_ENGINE, async ({ page }) => {
  await start(page, '/target?mode=saccade&path=h&intervalMs=300&amplitudeDeg=10&distanceCm=40');
  const places = [];
  while (places.length < 8 || new Set(places).size < 2) places.push(Math.round(findTarget(await pixels(page)).x));
  expect(new Set(places)).toEqual(new Set([20, 370]));
});

test('a moving target is painted where its animation has it', EVERY_ENGINE, async ({ page }) => {
  await start(page, '/target?path=h&amplitudeDeg=10&speedDegS=2&distanceCm=40');
  const middleX = async () => {
    const { x, width } = await page.getByTestId('stimulus').last().boundingBox();
    return x + width / 2;
  };
  // It travels 70 px a second. A try fails if it turns back meanwhile, or if a busy browser is frames behind.
  await expect(async () => {
    const [before, { x }, after] = [await middleX(), findTarget(await pixels(page)), await middleX()];
    expect(after).not.toBe(before);
    expect(Math.abs(x - (before + after) / 2)).toBeLessThan(Math.abs(after - before) / 2 + 3);
  }).toPass({ timeout: 20_000 });
});

test('a pause stops the target without waiting for the controls, and a second press resumes', async ({ page }) => {
  await start(page, '/target');
  const target = page.getByTestId('stimulus').last();
  const afterEach = await target.evaluate(async (view) => {
    async function press() {
      dispatchEvent(new KeyboardEvent('keydown', { key: ' ' }));
      await Promise.resolve();
      return { moving: view.getAnimations().length > 0, controls: document.body.innerText.includes('Resume') };
    }
    return [await press(), await press()];
  });
  expect(afterEach).toEqual([
    { moving: false, controls: false },
    { moving: true, controls: false },
  ]);
  await page.keyboard.press('Space');
  await expect(button(page, 'Resume')).toBeVisible();
});

test('a fast drum is painted with even stripes from edge to edge, wrap after wrap', EVERY_ENGINE, async ({ page }) => {
  await start(page, '/optokinetic?speedDegS=40&stripeWidthMm=8&distanceCm=40');
  const firstEdges = new Set();
  while (firstEdges.size < 6) {
    const row = rowOf(await pixels(page), 300);
    const edges = risingEdges(row);
    const gaps = edges.slice(1).map((x, at) => x - edges[at]);
    expect(gaps.length).toBeGreaterThan(2);
    expect(Math.max(...gaps) - Math.min(...gaps)).toBeLessThan(1.5);
    expect(Math.max(edges[0], row.length - edges.at(-1))).toBeLessThan(gaps[0] + 2);
    firstEdges.add(Math.round(edges[0]));
  }
});
