import type { Box } from '@/device/drawing/painter';
import type { Size } from '@/optics/geometry';

/** The most that an exported picture may take, and the height of a line of words in it. */
export interface Room extends Size {
  maxPixels?: number;
  linePx: number;
}

/** The video, the stimulus beside it, and lines of words under both. */
export interface Layout {
  size: Size;
  video: Box;
  replay: Box | null;
  words: Box;
}

const GAP_PX = 4;

/** Encoders want even sides. */
const even = (px: number) => Math.max(2, 2 * Math.floor(px / 2));
const aspectOf = ({ widthPx, heightPx }: Size) => widthPx / heightPx;

/** `screen` is the one that the stimulus was shown on. One that lay on its side is kept from crowding the eyes. */
export function layOut(crop: Size, screen: Size | null, lines: number, room: Room): Layout {
  const videoAspect = aspectOf(crop);
  const replayAspect = screen ? Math.min(aspectOf(screen), Math.max(0.75, videoAspect / 2)) : 0;
  const gapPx = screen ? GAP_PX : 0;
  const wordsPx = lines * room.linePx;
  const widthAt = (heightPx: number) => heightPx * (videoAspect + replayAspect) + gapPx;

  let height = even(Math.min(room.heightPx - wordsPx, (room.widthPx - gapPx) / (videoAspect + replayAspect)));
  while (widthAt(height) * (height + wordsPx) > (room.maxPixels ?? Infinity)) height -= 2;
  const video = { x: 0, y: 0, width: even(height * videoAspect), height };
  const replay = screen && { x: video.width + gapPx, y: 0, width: even(height * replayAspect), height };
  const widthPx = video.width + gapPx + (replay?.width ?? 0);
  return {
    size: { widthPx, heightPx: height + wordsPx },
    ...{ video, replay },
    words: { x: 0, y: height, width: widthPx, height: wordsPx },
  };
}
