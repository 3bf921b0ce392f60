import type { StageEvent } from '@/storage/stageEvents';

type Unstamped<E> = E extends unknown ? Omit<E, 'atMs'> : never;

/** What was really shown, as it happens. A recording stores it, and its player draws the stimulus again from it. */
export interface StageLog {
  readonly events: readonly StageEvent[];
  nowMs(): number;
  add(event: Unstamped<StageEvent>): void;
  subscribe(listener: () => void): () => void;
}

export function createStageLog(): StageLog {
  const beganMs = performance.now();
  const events: StageEvent[] = [];
  const listeners = new Set<() => void>();
  const nowMs = () => performance.now() - beganMs;
  return {
    events,
    nowMs,
    add(event) {
      events.push({ ...event, atMs: nowMs() });
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
