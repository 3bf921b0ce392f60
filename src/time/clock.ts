/** The one pausable clock that a picture and its sequence share. It reads real time, so nothing accumulates. */
export interface Clock {
  /** Seconds on the clock. They are negative during a lead-in. */
  now(): number;
  /** What it reads at a time of `performance.now`, unless it is set before then. */
  at(ms: number): number;
  /** Clock seconds per real second: 0 while paused. */
  rate(): number;
  /** Runs at `rate` from `seconds`, or from where it stands. */
  set(rate: number, seconds?: number): void;
  subscribe(listener: () => void): () => void;
}

/** A clock that stands paused at `startS`. */
export function createClock(startS = 0): Clock {
  let anchor = { seconds: startS, rate: 0, ms: 0 };
  const listeners = new Set<() => void>();
  const at = (ms: number) => anchor.seconds + ((ms - anchor.ms) / 1000) * anchor.rate;
  return {
    now: () => at(performance.now()),
    at,
    rate: () => anchor.rate,
    set(rate, seconds) {
      const ms = performance.now();
      anchor = { seconds: seconds ?? at(ms), rate, ms };
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
