import { share } from '../files/sharer.web';
import type { Clip, ClipFormat } from './clipTypes';
import { openVideo } from './openVideo';

/** A browser with no video encoder writes a GIF, as a phone does. */
export async function clipFormat(): Promise<ClipFormat> {
  const { videoFormat } = await import('./codecs.web');
  return (await videoFormat()) ?? 'gif';
}

export async function shareClip(clip: Clip, format: ClipFormat, fileName: string): Promise<void> {
  const { encodeGif, encodeVideo } = await import('./codecs.web');
  if (format === 'gif') return share({ pieces: encodeGif(clip) }, fileName);
  const source = clip.sound && (await openVideo(clip.sound.name));
  try {
    await share({ data: await encodeVideo(clip, format, source?.container ?? null) }, fileName);
  } finally {
    source?.release();
  }
}
