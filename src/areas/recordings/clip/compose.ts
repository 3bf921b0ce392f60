// Puts together the pictures of a still or a clip, alike on phones and in browsers.
import i18next, { t } from 'i18next';

import { createSurface, type Surface } from '@/device/drawing/surface';
import type { FrameReader } from '@/device/video/framesTypes';
import { type Crop, sizeOfCrop, UNCROPPED } from '@/optics/crop';
import type { Size } from '@/optics/geometry';
import type { RecordingLog } from '@/storage/recordings';

import { isDrawn, runOf } from '../player/replayRuns';
import { cueOf, indexAt, type ReplayState, replayStatesOf, type Span } from '../player/replayStates';
import { layOut, type Room } from './layout';
import { createReplayPainter } from './replayPainter';

const PAPER = '#F7F3EA';

/** All that may be in the picture. */
export interface Subject {
  log: RecordingLog | null;
  crop: Crop | null;
  span: Span;
  /** The label and the date, as far as they were asked for. */
  credit: string;
}

export interface Composer {
  size: Size;
  /** Paints the moments at these times on the video's clock in turn, on one surface. */
  frames(timesS: number[]): AsyncGenerator<Surface>;
  release(): void;
}

/** The states that last into a part of the video. */
export function statesDuring(log: RecordingLog | null, { fromS, toS }: Span): ReplayState[] {
  const replayStates = replayStatesOf(log);
  return replayStates.slice(indexAt(replayStates, fromS), indexAt(replayStates, toS) + 1);
}

export function createComposer(reader: FrameReader, { log, span, credit, ...subject }: Subject, room: Room): Composer {
  const crop = subject.crop ?? UNCROPPED;
  const replayStates = statesDuring(log, span);
  const screen = replayStates.map(runOf).find(isDrawn)?.sceneInput.geometry ?? null;
  const lines = (log ? 1 : 0) + (credit ? 1 : 0);
  const { size, video, replay, words } = layOut(sizeOfCrop(crop, reader.size), screen, lines, room);
  const surface = createSurface(size);
  const paintReplay = replay && createReplayPainter(replay);

  /** `at` and `width` are shares of the picture's width. */
  function write(text: string, line: number, at: number, width: number) {
    const [x, y] = [at * words.width, words.y + (line + 0.16) * room.linePx];
    const maxWidthPx = width * words.width;
    if (text) surface.write({ text, x, y, sizePx: 0.62 * room.linePx, maxWidthPx, direction: i18next.dir() });
  }
  let written: string | undefined;
  function writeWords(cue: string) {
    if (cue === written) return;
    written = cue;
    surface.paint((painter) => painter.fill(words, PAPER));
    if (log) {
      write(t('player.theirRight'), 0, 0.11, 0.2);
      write(cue, 0, 0.5, 0.54);
      write(t('player.theirLeft'), 0, 0.89, 0.2);
    }
    write(credit, lines - 1, 0.5, 0.96);
  }

  async function* frames(timesS: number[]): AsyncGenerator<Surface> {
    let index = 0;
    for await (const frame of reader.frames(timesS, { crop, maxWidthPx: video.width })) {
      const videoS = timesS[index++];
      const replayState = replayStates[Math.max(0, indexAt(replayStates, videoS))];
      surface.paint((painter) => {
        painter.fill({ ...video, x: video.width, width: size.widthPx - video.width }, PAPER);
        painter.sprite(frame, video);
        paintReplay?.(painter, replayState, videoS);
      });
      const cue = cueOf(replayState);
      writeWords(cue ? t(cue.key, { count: cue.count }) : '');
      yield surface;
    }
  }
  return { size, frames, release: surface.release };
}
