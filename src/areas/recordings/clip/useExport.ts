import { useEffect, useRef, useState } from 'react';

import { DownloadError } from '@/device/downloads';
import { ScrambledError } from '@/device/drawing/scrambled';
import { SoundError } from '@/device/video/clipTypes';
import { UnreadableVideoError } from '@/device/video/framesTypes';
import type { Key } from '@/i18n/language';

export interface ExportJob {
  /** The share that is done. Null while none runs. */
  progress: number | null;
  /** Why the last one stopped. */
  failure: Key | null;
  /** Does nothing while one runs. `report` throws once it has been cancelled. */
  run(work: (report: (share: number) => void) => Promise<void>): void;
  cancel(): void;
}

export function causeOf(error: unknown): Key {
  if (error instanceof DownloadError) return 'error.download';
  if (error instanceof ScrambledError) return 'error.scrambled';
  if (error instanceof SoundError) return 'clip.noSound';
  return error instanceof UnreadableVideoError ? 'clip.unreadable' : 'details.actionFailed';
}

/** Call it outside `Locked`, so that the work carries on when the lock closes. Leaving the screen cancels it. */
export function useExport(): ExportJob {
  const [progress, setProgress] = useState<number | null>(null);
  const [failure, setFailure] = useState<Key | null>(null);
  const state = useRef<'idle' | 'running' | 'cancelled'>('idle');
  const [cancel] = useState(() => () => void (state.current === 'running' && (state.current = 'cancelled')));
  useEffect(() => cancel, [cancel]);

  function report(share: number) {
    if (state.current === 'cancelled') throw new Error('Cancelled.');
    // Each change draws the screen again.
    setProgress(Math.floor(50 * share) / 50);
  }
  async function run(work: Parameters<ExportJob['run']>[0]) {
    if (state.current !== 'idle') return;
    state.current = 'running';
    setFailure(null);
    setProgress(0);
    await work(report).catch((error: unknown) => state.current === 'running' && setFailure(causeOf(error)));
    state.current = 'idle';
    setProgress(null);
  }
  return { progress, failure, cancel, run: (work) => void run(work) };
}
