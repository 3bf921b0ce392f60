// What a video's own file says. mediabunny is large, so this module is loaded only when a video is opened.
import {
  BlobSource,
  Conversion,
  CustomSource,
  EncodedPacketSink,
  Input,
  type InputVideoTrack,
  MATROSKA,
  MP4,
  Output,
  QTFF,
  StreamTarget,
  type StreamTargetChunk,
  WEBM,
  WebMOutputFormat,
} from 'mediabunny';

import type { Size } from '@/optics/geometry';

import type { ByteSource } from '../files/bytes';

export interface Container {
  /** Upright. */
  size: Size;
  hasSound: boolean;
  firstFrameS: number;
  /** For a browser's decoders. */
  track: InputVideoTrack;
  /** Whether a browser says that it has a decoder for the picture. Its player may have more. */
  canDecode(): Promise<boolean>;
  durationS(): Promise<number>;
  /** When the frame that shows at this time began. Null before the first. */
  frameStartAt(atS: number): Promise<number | null>;
  close(): void;
}

function inputOf(file: Blob | ByteSource): Input {
  const source =
    'sizeBytes' in file
      ? new CustomSource({
          getSize: () => file.sizeBytes,
          read: (start, end) => file.read(start, end - start),
          prefetchProfile: 'fileSystem',
          // What was read ahead is read again if it is needed, and fails then.
          handleUnhandledError() {},
        })
      : new BlobSource(file);
  return new Input({ source, formats: [MP4, QTFF, WEBM, MATROSKA] });
}

/** Null if the file is damaged, of an unknown kind or without a picture. It reads only the parts that it needs. */
export async function openContainer(file: Blob | ByteSource): Promise<Container | null> {
  const input = inputOf(file);
  try {
    const [track] = await input.getVideoTracks();
    const packets = new EncodedPacketSink(track);
    return {
      size: { widthPx: await track.getDisplayWidth(), heightPx: await track.getDisplayHeight() },
      hasSound: (await input.getAudioTracks()).length > 0,
      firstFrameS: await track.getFirstTimestamp(),
      track,
      canDecode: () => track.canDecode().catch(() => false),
      durationS: () => input.computeDuration(),
      frameStartAt: async (atS) => (await packets.getPacket(atS, { metadataOnly: true }))?.timestamp ?? null,
      close: () => input.dispose(),
    };
  } catch {
    input.dispose();
    return null;
  }
}

/** A file in the making. The browser keeps a large Blob on the disk. */
export function createBlobTarget(): { target: StreamTarget; blob(): Blob } {
  let blob = new Blob();
  function write({ data, position }: StreamTargetChunk) {
    blob = new Blob([blob.slice(0, position), data, blob.slice(position + data.length)]);
  }
  return { target: new StreamTarget(new WritableStream({ write }), { chunked: true }), blob: () => blob };
}

/** The frames and the sound are only copied. */
async function copyAsWebM(input: Input): Promise<Blob> {
  const { target, blob } = createBlobTarget();
  const conversion = await Conversion.init({ input, output: new Output({ format: new WebMOutputFormat(), target }) });
  if (conversion.discardedTracks.length > 0) throw new Error('A track would be lost.');
  await conversion.execute();
  return new Blob([blob()], { type: WEBM.mimeType });
}

/** For a WebM that was written as it was filmed, a copy with a duration and an index. Any other file is given back. */
export async function withIndex(file: Blob): Promise<Blob> {
  const input = inputOf(file);
  try {
    const isStream = (await input.getFormat()) === WEBM && !(await input.getDurationFromMetadata());
    return isStream ? await copyAsWebM(input) : file;
  } finally {
    input.dispose();
  }
}
