import { share } from '@/device/files/sharer';
import type { Clip, ClipFormat } from '@/device/video/clipTypes';
import { openFrames } from '@/device/video/readFrames';
import { shareClip } from '@/device/video/shareClip';
import { formatDate } from '@/i18n/dates';
import { shortLabel } from '@/i18n/labels';
import { exportName } from '@/storage/exportName';
import type { Recording, RecordingLog } from '@/storage/recordings';

import { INSTANT_S } from '../player/frames';
import { runOf } from '../player/replayRuns';
import type { Span } from '../player/replayStates';
import { kindOf } from '../sections';
import { type Composer, createComposer, statesDuring } from './compose';
import type { Room } from './layout';

export const GIF_MAX_S = 15;

const STILL: Room = { widthPx: 1920, heightPx: 1080, linePx: 56 };
const VIDEO: Room = { widthPx: 1280, heightPx: 720, linePx: 40 };
const GIF: Room = { widthPx: 640, heightPx: 360, maxPixels: 480 * 270, linePx: 20 };

export interface Request {
  item: Recording;
  log: RecordingLog | null;
  withLabel: boolean;
  withDate: boolean;
}

export interface ClipRequest extends Request {
  format: ClipFormat;
  span: Span;
  /** Below 1, slow motion. */
  rate: number;
  withSound: boolean;
}

function fileNameOf({ item, withLabel, withDate }: Request, what: string, extension: string): string {
  const [label, createdAt] = [withLabel ? item.label : null, withDate ? item.createdAt : null];
  return exportName({ kind: `${kindOf(item)} ${what}`, label, createdAt, extension });
}

async function compose(request: Request, span: Span, room: Room, work: (composer: Composer) => Promise<void>) {
  const { item, log, withLabel, withDate } = request;
  const credit = [withLabel && shortLabel(item.label ?? ''), withDate && formatDate(item.createdAt)]
    .filter(Boolean)
    .join(' · ');
  const reader = await openFrames(item.fileUri);
  let composer: Composer | undefined;
  try {
    composer = createComposer(reader, { log, crop: item.crop, span, credit }, room);
    await work(composer);
  } finally {
    composer?.release();
    reader.close();
  }
}

/** `report` is told the share that is done. What it throws stops the work, and nothing is exported. */
export function exportStill(request: Request, atS: number, report: (share: number) => void): Promise<void> {
  return compose(request, { fromS: atS, toS: atS }, STILL, async ({ frames }) => {
    for await (const surface of frames([atS])) {
      const data = surface.png();
      report(1);
      await share({ data }, fileNameOf(request, 'still', 'png'));
    }
  });
}

/** At 15 frames a second, stripes that pass at over 7.5 pairs a second would seem to run backwards. */
function framesSOf({ format, rate, log, span }: ClipRequest): number {
  const flickers = () =>
    statesDuring(log, span)
      .map(runOf)
      .some((run) => run?.feature.stimulus?.scene(run.sceneInput).photosensitiveRisk);
  return format !== 'gif' || (rate === 1 && flickers()) ? 30 : 15;
}

export function exportClip(request: ClipRequest, report: (share: number) => void): Promise<void> {
  const { item, format, span, rate, withSound } = request;
  const framesS = framesSOf(request);
  const stepS = rate / framesS;
  // Times in a file are rounded, so each is taken a little into its frame.
  const firstS = span.fromS + 2 * INSTANT_S;
  const count = Math.max(1, Math.ceil((span.toS - 2 * INSTANT_S - firstS) / stepS));
  return compose(request, span, format === 'gif' ? GIF : VIDEO, ({ size, frames }) => {
    const clip: Clip = {
      ...{ size, framesS, count },
      frames: (numbers) => frames(numbers.map((number) => firstS + number * stepS)),
      sound: withSound ? { name: item.fileUri, ...span } : undefined,
      onWritten: (written) => report(written / count),
    };
    return shareClip(clip, format, fileNameOf(request, 'clip', format));
  });
}
