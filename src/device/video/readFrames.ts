import { Skia, type SkImage } from '@shopify/react-native-skia';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoThumbnail } from 'expo-video';

import { inPixels, UNCROPPED } from '@/optics/crop';

import { withDeadline } from '../deadline';
import type { Sprite } from '../drawing/painter';
import { type FrameOptions, type FrameReader, reduced, UnreadableVideoError } from './framesTypes';
import { openVideo } from './openVideo';
import { plays } from './thumbnail';
import { LOAD_TIMEOUT_MS } from './thumbnailTypes';

/** Each call opens the file again, and each frame is 8 MB at 1080p. */
const AT_ONCE = 6;
/** Android gives the frame that starts nearest a time, and iOS the one that spans it. Just after a start they agree. */
const INSIDE_S = 0.001;

/** Skia cannot take the system's image, so it goes by way of a JPEG, whose file is deleted at once. */
async function spriteOf(frame: VideoThumbnail, { crop = UNCROPPED, maxWidthPx }: FrameOptions): Promise<Sprite> {
  const cut = inPixels(crop, { widthPx: frame.width, heightPx: frame.height });
  const size = reduced(cut, maxWidthPx);
  const context = ImageManipulator.manipulate(frame);
  try {
    context.crop({ originX: cut.x, originY: cut.y, width: cut.width, height: cut.height });
    context.resize({ width: size.widthPx, height: size.heightPx });
    const image = await context.renderAsync();
    const saved = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: 0.95, base64: true })
      .finally(() => image.release());
    new File(saved.uri).delete();
    const data = Skia.Data.fromBase64(saved.base64!);
    const pixels = Skia.Image.MakeImageFromEncoded(data);
    data.dispose();
    if (!pixels) throw new UnreadableVideoError();
    return { ...size, pixels };
  } finally {
    context.release();
  }
}

/** Rejects with UnreadableVideoError. A browser may also reject with DownloadError. */
export async function openFrames(name: string): Promise<FrameReader> {
  const video = await openVideo(name);
  const container = video?.container;
  if (!video || !container) throw new UnreadableVideoError();
  const player = createVideoPlayer(video.uri);
  function close() {
    player.release();
    video!.release();
  }
  if (!(await withDeadline(LOAD_TIMEOUT_MS, plays(player)).catch(() => false))) {
    close();
    throw new UnreadableVideoError();
  }

  async function* frames(timesS: readonly number[], options: FrameOptions = {}): AsyncGenerator<Sprite> {
    // In slow motion one frame serves several times in a row.
    const runs: { atS: number; count: number }[] = [];
    for (const timeS of timesS) {
      const atS = Math.max(0, (await container!.frameStartAt(timeS)) ?? container!.firstFrameS) + INSIDE_S;
      if (runs.at(-1)?.atS === atS) runs.at(-1)!.count++;
      else runs.push({ atS, count: 1 });
    }
    for (let first = 0; first < runs.length; first += AT_ONCE) {
      const batch = runs.slice(first, first + AT_ONCE);
      const made = await player.generateThumbnailsAsync(batch.map(({ atS }) => atS));
      try {
        for (const { atS, count } of batch) {
          // iOS does not promise their order.
          const frame = made.find(({ requestedTime }) => Math.abs(requestedTime - atS) < INSIDE_S);
          if (!frame) throw new UnreadableVideoError();
          const sprite = await spriteOf(frame, options);
          try {
            for (let given = 0; given < count; given++) yield sprite;
          } finally {
            (sprite.pixels as SkImage).dispose();
          }
        }
      } finally {
        made.forEach((frame) => frame.release());
      }
    }
  }
  return { size: container.size, frames, close };
}
