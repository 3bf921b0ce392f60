import { share } from '../files/sharer';
import type { Clip, ClipFormat } from './clipTypes';
import { encodeGif } from './gif';

/** Expo Go has no video encoder. A browser may reject with DownloadError. */
export const clipFormat = async (): Promise<ClipFormat> => 'gif';

export const shareClip = (clip: Clip, _format: ClipFormat, fileName: string): Promise<void> =>
  share({ pieces: encodeGif(clip) }, fileName);
