import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { cameraAccess } from '@/device/camera/cameraAccess';
import type { CameraHandle, Facing, TakeResult } from '@/device/camera/cameraTypes';
import { withDeadline } from '@/device/deadline';
import { files } from '@/device/files/files';
import { speak } from '@/i18n/speech';
import { middleOf } from '@/optics/crop';
import { newItemId } from '@/storage/itemKind';
import { describeVideo, logName, type Recording, recordings, videoStem } from '@/storage/recordings';
import { addThumbnail, whileMaking } from '@/storage/recordingsRecovery';

import { keepLog } from './keepLog';
import { checkSpace } from './space';
import type { StageLog } from './stageLog';

/** Why there is no recording, or why it ended unasked. */
export type Trouble = 'denied' | 'unavailable' | 'noSpace' | 'failed' | 'notListed' | 'full' | 'interrupted';

interface RecorderState {
  /** While `asking`, a permission prompt may be up. */
  phase: 'idle' | 'asking' | 'starting' | 'recording' | 'saving';
  /** What the next video is of, and the camera that makes it. Change them only while it is idle. */
  tool: string;
  facing: Facing;
  camera: CameraHandle | null;
  /** It would not open, or was lost. Clearing this opens it again. */
  cameraFailed: boolean;
  /** The microphone was refused, or there is none. */
  silent: boolean;
  lowSpace: boolean;
  trouble: Trouble | null;
  /** The time of the first frame, by `performance.now`. */
  beganMs: number;
  /** The latest that was saved, and whether its label is still to be asked for. */
  last: Recording | null;
  askLabel: boolean;
  /** The ids of an examination's videos so far, until their one label has been asked for. */
  parts: string[];
}

export interface RecorderOptions {
  tool: string;
  facing: Facing;
  log: StageLog;
  /** Its videos are the parts of one examination, whose label waits for `finish`. */
  inParts?: boolean;
}

/** Makes recordings, one after another. It lives outside React, so a save finishes whatever becomes of the screen. */
export interface Recorder {
  use: UseBoundStore<StoreApi<RecorderState>>;
  /** Resolves to true once video is being written, or to false if it came to nothing or one is under way. */
  start(): Promise<boolean>;
  /** Safe at any moment. What has been captured is saved. */
  stop(): void;
  /** Stops, and resolves once it is idle, with the label asked for if anything was saved. */
  finish(): Promise<void>;
}

/** A recording under way, as a tool sees it when its step is part of an examination. */
export interface Filming {
  recorder: Recorder;
  facing: Facing;
  log: StageLog;
  /** Lights the rear camera's torch. */
  torch: StoreApi<boolean>;
}

/** How long a camera may take to open, to begin, or to finish its file. */
const PATIENCE_MS = 15_000;

export function createRecorder({ log, inParts, ...subject }: RecorderOptions): Recorder {
  const use = create<RecorderState>(() => ({
    ...subject,
    phase: 'idle',
    camera: null,
    cameraFailed: false,
    silent: false,
    lowSpace: false,
    trouble: null,
    beganMs: 0,
    last: null,
    askLabel: false,
    parts: [],
  }));
  let stopAsked = false;

  function until(holds: (state: RecorderState) => unknown): Promise<void> {
    return new Promise((resolve) => {
      if (holds(use.getState())) return resolve();
      const unsubscribe = use.subscribe((state) => {
        if (!holds(state)) return;
        unsubscribe();
        resolve();
      });
    });
  }

  /** Rejects if the camera hangs. What it wrote is then found by recovery. */
  async function film(camera: CameraHandle, id: string, maxBytes: number): Promise<TakeResult> {
    const { tool, facing, parts } = use.getState();
    const kept = keepLog(id, log, { tool, facing, examinationId: inParts ? (parts[0] ?? id) : undefined });
    await kept.write();
    let over = false;
    const take = camera.record({
      stem: videoStem(id),
      maxBytes,
      isWanted: () => !stopAsked && !over,
      onBegan(agoMs) {
        if (over) return;
        kept.setVideoBegan(log.nowMs() - agoMs);
        use.setState({ phase: 'recording', beganMs: performance.now() - agoMs });
        if (!stopAsked) speak({ key: 'capture.recording' });
      },
    });
    const orEnded = (holds: (state: RecorderState) => unknown) =>
      Promise.race([take.ended, until((state) => over || holds(state))]);
    try {
      // A camera ignores a Stop that comes before it has begun, so that waits until here.
      await withDeadline(
        PATIENCE_MS,
        orEnded(({ phase }) => phase === 'recording'),
      );
      await orEnded(() => stopAsked);
      use.setState({ phase: 'saving' });
      take.stop();
      return await withDeadline(PATIENCE_MS, take.ended);
    } finally {
      over = true;
      take.stop();
      await kept.close();
    }
  }

  async function make(camera: CameraHandle, id: string, maxBytes: number): Promise<void> {
    const { name, full, digitalZoom = 1 } = await film(camera, id, maxBytes);
    const { beganMs } = use.getState();
    // Another tab may have deleted all data meanwhile.
    if (!name || (await files.sizeBytes(name)) === null) {
      use.setState({ trouble: full ? 'noSpace' : stopAsked && !beganMs ? null : 'failed' });
      return files.remove(logName(id));
    }
    const durationS = beganMs && (performance.now() - beganMs) / 1000;
    const last = {
      ...(await describeVideo(id, name)),
      durationS,
      crop: digitalZoom > 1 ? middleOf(digitalZoom) : null,
    };
    await recordings.put(last);
    use.setState(({ parts }) => ({
      last,
      ...(inParts ? { parts: [...parts, id] } : { askLabel: true }),
      trouble: full ? 'full' : stopAsked ? null : 'interrupted',
    }));
    void addThumbnail(last);
  }

  async function run(): Promise<void> {
    const access = await cameraAccess.ask('camera');
    if (access !== 'granted') return use.setState({ trouble: access });
    const silent = (await cameraAccess.ask('microphone')) !== 'granted';
    const { level, roomBytes } = await checkSpace();
    if (level === 'none') return use.setState({ trouble: 'noSpace' });
    if (stopAsked) return;

    use.setState({ phase: 'starting', cameraFailed: false, silent, lowSpace: level === 'low' });
    await withDeadline(
      PATIENCE_MS,
      until(({ camera, cameraFailed }) => camera?.canRecord || cameraFailed || stopAsked),
    );
    const { camera } = use.getState();
    if (stopAsked) return;
    if (!camera?.canRecord) return use.setState({ trouble: 'unavailable' });
    const id = newItemId();
    await whileMaking(id, () => make(camera, id, roomBytes));
  }

  function stop() {
    stopAsked = true;
    // Wakes whatever waits in `until`.
    use.setState({});
  }

  return {
    use,
    async start() {
      if (use.getState().phase !== 'idle') return false;
      stopAsked = false;
      use.setState({ phase: 'asking', trouble: null, beganMs: 0, askLabel: false });
      void run()
        .catch(() => use.setState(({ beganMs }) => ({ trouble: beganMs ? 'notListed' : 'failed' })))
        .then(() => {
          // The screen faces away from the examiner, who would otherwise carry on unaware.
          if (!stopAsked) speak({ key: 'capture.notRecording' });
          use.setState({ phase: 'idle', lowSpace: false });
        });
      await until(({ phase }) => phase === 'recording' || phase === 'idle');
      return use.getState().phase === 'recording' && !stopAsked;
    },
    stop,
    async finish() {
      stop();
      await until(({ phase }) => phase === 'idle');
      if (use.getState().parts.length > 0) use.setState({ askLabel: true });
    },
  };
}

/** The camera is in use for a video, and must stay as it is. */
export const isFilming = ({ phase }: RecorderState): boolean => phase !== 'idle' && phase !== 'asking';
