import { setTimeout as sleep } from 'node:timers/promises';

/** Resolves once a tap here would be a first tap again. */
export const uncovered = (page) =>
  page.evaluate(() =>
    Promise.all(document.getAnimations().flatMap((each) => (each.id === 'doubleTap' ? each.finished : []))),
  );

/** Two real touches in one place. Like a finger, the second does not wait for the page to answer the first. */
export async function doubleTapAt(session, [x, y], gapMs) {
  const tap = () =>
    Promise.all([
      session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] }),
      session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
    ]);
  await Promise.all([tap(), sleep(gapMs).then(tap)]);
}
