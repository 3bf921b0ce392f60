import { createQueue } from '@/device/queue';
import { type RecordingLog, writeRecordingLog } from '@/storage/recordings';

import type { StageLog } from './stageLog';

/** Events come in bursts, and a write for each would be wasted. */
const GATHER_MS = 400;

interface KeptLog {
  /** Resolves once it has been written, or could not be: a video is worth having without its log. */
  write(): Promise<void>;
  setVideoBegan(atMs: number): void;
  /** Stops following the log, and writes it a last time. */
  close(): Promise<void>;
}

/** Keeps a stage's log in a recording's file as it grows, so that a crash or a reload loses next to none of it. */
export function keepLog(
  id: string,
  log: StageLog,
  about: Pick<RecordingLog, 'tool' | 'facing' | 'examinationId'>,
): KeptLog {
  // A part of an examination begins between steps, and those before it have a video of their own.
  const first = about.examinationId ? log.events.length : 0;
  let videoBeganMs = log.nowMs();
  const inTurn = createQueue();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function write() {
    clearTimeout(timer);
    timer = undefined;
    return inTurn(() => writeRecordingLog(id, { ...about, videoBeganMs, events: log.events.slice(first) })).catch(
      () => {},
    );
  }
  const unsubscribe = log.subscribe(() => (timer ??= setTimeout(write, GATHER_MS)));

  return {
    write,
    setVideoBegan(atMs) {
      videoBeganMs = atMs;
      void write();
    },
    close() {
      unsubscribe();
      return write();
    },
  };
}
