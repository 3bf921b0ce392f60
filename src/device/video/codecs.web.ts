// All that a browser needs to read and write videos, as one download.
import { VideoSampleSink } from 'mediabunny';

import type { Container } from './container';
import { UnreadableVideoError } from './framesTypes';
import type { DrawFrame } from './readFrames.web';

export { openContainer, withIndex } from './container';
export { encodeVideo, videoFormat } from './encodeVideo.web';
export { encodeGif } from './gif';

/** It decodes from the key frame before the first time, and holds only a few frames at once. */
export async function* decodeEach(
  { track, firstFrameS }: Container,
  timesS: readonly number[],
): AsyncGenerator<DrawFrame> {
  const fromFirst = timesS.map((timeS) => Math.max(timeS, firstFrameS));
  for await (const sample of new VideoSampleSink(track).samplesAtTimestamps(fromFirst)) {
    if (!sample) throw new UnreadableVideoError();
    try {
      yield (context, { x, y }) => sample.draw(context, x, y);
    } finally {
      sample.close();
    }
  }
}
