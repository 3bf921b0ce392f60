// Where the eye guides lie in the camera's picture. They are fixed: the examiner aims, and nothing looks for the eyes.
import { openVideo } from '@/device/video/openVideo';
import type { Crop } from '@/optics/crop';
import type { Size } from '@/optics/geometry';
import { type Recording, recordings } from '@/storage/recordings';

/**
 * The preview has a video's shape even while a phone's camera is set for stills, which are wider. The picture then
 * stays where it is when recording starts.
 */
export const previewShape = (landscape: boolean): Size =>
  landscape ? { widthPx: 16, heightPx: 9 } : { widthPx: 9, heightPx: 16 };

/** The smallest size of this shape that covers the room. */
export function covering(shape: Size, room: Size): Size {
  const scale = Math.max(room.widthPx / shape.widthPx, room.heightPx / shape.heightPx);
  return { widthPx: shape.widthPx * scale, heightPx: shape.heightPx * scale };
}

/** The box round both eyes, in the middle of a preview. A phone's main camera fills it from about 30 cm. */
export function bandIn({ widthPx, heightPx }: Size): Size {
  const longPx = Math.max(widthPx, heightPx);
  return { widthPx: longPx / 3, heightPx: longPx / 6 };
}

/** The part of a video that lay in the box. */
export function guidedCrop(video: Size, preview: Size): Crop {
  const [band, shown] = [bandIn(preview), covering(video, preview)];
  const [width, height] = [band.widthPx / shown.widthPx, band.heightPx / shown.heightPx];
  return { x: (1 - width) / 2, y: (1 - height) / 2, width, height };
}

/** Makes the box a new recording's first crop. */
export async function cropToGuides({ id, fileUri }: Recording, preview: Size): Promise<void> {
  const video = await openVideo(fileUri);
  const size = video?.container?.size;
  video?.release();
  if (size) await recordings.update(id, { crop: guidedCrop(size, preview) });
}
