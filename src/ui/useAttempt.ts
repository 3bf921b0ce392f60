import { useRef, useState } from 'react';

import { ScrambledError } from '@/device/drawing/scrambled';
import type { Key } from '@/i18n/language';

export interface Attempt {
  busy: boolean;
  failed: boolean;
  /** Why it failed, where the user can put that right. */
  cause: Key | null;
  /** Runs a job, unless one is under way: a double tap does it once. */
  run(job: () => Promise<unknown>): void;
}

/** Something that a button does to stored data, which takes a moment and may fail. */
export function useAttempt(): Attempt {
  const [state, setState] = useState<'idle' | 'busy' | 'failed'>('idle');
  const [cause, setCause] = useState<Key | null>(null);
  const running = useRef(false);
  async function run(job: () => Promise<unknown>) {
    if (running.current) return;
    running.current = true;
    setState('busy');
    try {
      await job();
      setState('idle');
    } catch (error) {
      setCause(error instanceof ScrambledError ? 'error.scrambled' : null);
      setState('failed');
    }
    running.current = false;
  }
  return { busy: state === 'busy', failed: state === 'failed', cause, run: (job) => void run(job) };
}
