import type { Clock } from './clock';

export interface Timed {
  /** Its deadline on the clock. */
  atS: number;
}

/** Timers count whole milliseconds, so a deadline less than half of one away is due. */
const DUE_S = 0.0005;

/**
 * Plays events, sorted by time, against their absolute deadlines: a late one does not delay the next. It follows the
 * clock's pauses and rate. Returns the function that stops it.
 */
export function playSequence<E extends Timed>(
  clock: Clock,
  events: readonly E[],
  fire: (event: E) => void,
): () => void {
  let next = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function advance() {
    // `fire` may stop the sequence or set the clock, which calls this again.
    while (next < events.length && events[next].atS <= clock.now() + DUE_S) fire(events[next++]);
    clearTimeout(timer);
    if (next < events.length && clock.rate() > 0) {
      timer = setTimeout(advance, Math.max(1, Math.round(((events[next].atS - clock.now()) / clock.rate()) * 1000)));
    }
  }

  const unsubscribe = clock.subscribe(advance);
  advance();
  return () => {
    next = events.length;
    clearTimeout(timer);
    unsubscribe();
  };
}
