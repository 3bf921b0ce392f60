import { createClock } from './clock';
import { frameRateOf } from './frameTime';
import { playSequence } from './sequence';

beforeEach(() => jest.useFakeTimers());

function play(clock, timesS, work = () => {}) {
  const fired = [];
  const stop = playSequence(
    clock,
    timesS.map((atS) => ({ atS })),
    () => {
      fired.push(performance.now());
      work();
    },
  );
  return { fired, stop };
}

test('events keep their deadlines over ten minutes, however slow each handler is', () => {
  const clock = createClock();
  clock.set(1);
  const timesS = Array.from({ length: 1800 }, (_, i) => (i + 1) / 3);
  const { fired } = play(clock, timesS, () => jest.advanceTimersByTime(120));
  jest.advanceTimersByTime(600_000);
  expect(fired).toHaveLength(1800);
  expect(Math.max(...fired.map((ms, i) => Math.abs(ms - 1000 * timesS[i])))).toBeLessThanOrEqual(1);
});

test('a pause postpones events by its length, and a slower rate stretches them', () => {
  const clock = createClock(-1);
  clock.set(1);
  const { fired } = play(clock, [-1, 1, 2]);
  jest.advanceTimersByTime(1500);
  clock.set(0);
  jest.advanceTimersByTime(10_000);
  expect(clock.now()).toBe(0.5);
  clock.set(0.25);
  jest.advanceTimersByTime(10_000);
  expect(fired).toEqual([0, 13_500, 17_500]);
});

test('nothing fires after a stop', () => {
  const clock = createClock();
  clock.set(1);
  const { fired, stop } = play(clock, [1, 2]);
  jest.advanceTimersByTime(1000);
  stop();
  clock.set(1, 5);
  jest.advanceTimersByTime(5000);
  expect(fired).toEqual([1000]);
});

test('the frame rate ignores dropped frames', () => {
  const intervals = (ms) => [ms, 200, ms, ms, 3 * ms, ms, ms];
  expect([6.9, 16.7, 33.4, 41.7].map((ms) => frameRateOf(intervals(ms)))).toEqual([60, 60, 30, 24]);
});
