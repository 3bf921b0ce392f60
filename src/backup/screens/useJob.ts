import { useCallback, useEffect, useRef, useState } from 'react';

import { type ByteProgress, countBytes } from '@/device/files/bytes';

import { BackupFailure, isFailure } from '../failure';
import type { BeginStep, Step } from '../work';

export interface Job {
  running: boolean;
  /** Null until there are bytes to count. */
  progress: (ByteProgress & { step: Step }) | null;
  /** Why the last one stopped. */
  failure: { error: unknown } | null;
  /** Does nothing while one is running. */
  run(work: (begin: BeginStep) => Promise<void>): void;
  cancel(): void;
}

const IDLE = { running: false, progress: null, failure: null };

/**
 * One long piece of work at a time. Call it outside `Locked`: the lock closes behind a system's picker, and the work
 * carries on. Leaving the screen cancels it.
 */
export function useJob(): Job {
  const [state, setState] = useState<Pick<Job, keyof typeof IDLE>>(IDLE);
  const current = useRef<{ cancelled: boolean; begun: boolean } | null>(null);

  const cancel = useCallback(() => {
    if (!current.current) return;
    current.current.cancelled = true;
    // Work that has begun stops at its next piece. A picker, in some browsers, never says that it was closed.
    if (current.current.begun) return;
    current.current = null;
    setState(IDLE);
  }, []);
  useEffect(() => cancel, [cancel]);

  async function run(work: (begin: BeginStep) => Promise<void>) {
    if (current.current) return;
    const attempt = { cancelled: false, begun: false };
    current.current = attempt;
    const stopIfCancelled = () => {
      if (attempt.cancelled) throw new BackupFailure('cancelled');
    };
    const begin: BeginStep = (step, totalBytes) => {
      stopIfCancelled();
      attempt.begun = true;
      const count = countBytes(totalBytes, (bytes) =>
        setState({ ...IDLE, running: true, progress: { ...bytes, step } }),
      );
      return (bytes) => {
        stopIfCancelled();
        count(bytes);
      };
    };
    setState({ ...IDLE, running: true });
    const failure = await work(begin).then(
      () => null,
      (error: unknown) => (isFailure(error, 'cancelled') ? null : { error }),
    );
    if (current.current !== attempt) return;
    current.current = null;
    setState({ ...IDLE, failure });
  }
  return { ...state, run: (work) => void run(work), cancel };
}
