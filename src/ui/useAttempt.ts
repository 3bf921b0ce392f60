import { useRef, useState } from 'react';

interface Attempt {
  busy: boolean;
  failed: boolean;
  /** Runs a job, unless one is under way: a double tap does it once. */
  run(job: () => Promise<unknown>): void;
}

/** Something that a button does to stored data, which takes a moment and may fail. */
export function useAttempt(): Attempt {
  const [state, setState] = useState<'idle' | 'busy' | 'failed'>('idle');
  const running = useRef(false);
  async function run(job: () => Promise<unknown>) {
    if (running.current) return;
    running.current = true;
    setState('busy');
    try {
      await job();
      setState('idle');
    } catch {
      setState('failed');
    }
    running.current = false;
  }
  return { busy: state === 'busy', failed: state === 'failed', run };
}
