import {
  AudioSampleSink,
  AudioSampleSource,
  getFirstEncodableAudioCodec,
  getFirstEncodableVideoCodec,
  Mp4OutputFormat,
  Output,
  Quality,
  VideoSample,
  VideoSampleSource,
  WebMOutputFormat,
} from 'mediabunny';

import { allFrames, type Clip, SoundError } from './clipTypes';
import { type Container, createBlobTarget } from './container';

type VideoFormat = 'mp4' | 'webm';

const CODECS = {
  mp4: { video: ['avc'], audio: ['aac', 'opus'] },
  webm: { video: ['vp8', 'vp9'], audio: ['opus'] },
} as const;
const SAMPLE_RATE = 48_000;
const quality = new Quality('high');

const videoCodecFor = (format: VideoFormat) => getFirstEncodableVideoCodec([...CODECS[format].video], { quality });

export async function videoFormat(): Promise<VideoFormat | null> {
  return (await videoCodecFor('mp4')) ? 'mp4' : (await videoCodecFor('webm')) ? 'webm' : null;
}

/** Adds a track, and resolves to the function that fills it. The sound is cut to the sample and encoded afresh. */
async function addSound(output: Output, format: VideoFormat, clip: Clip, source: Container | null) {
  const { fromS, toS } = clip.sound!;
  const track = await source?.track.input.getPrimaryAudioTrack();
  const codec = await getFirstEncodableAudioCodec([...CODECS[format].audio]);
  if (!track || !codec || !(await track.canDecode())) throw new SoundError();
  const sound = new AudioSampleSource({ codec, quality, transform: { sampleRate: SAMPLE_RATE } });
  output.addAudioTrack(sound);
  return async () => {
    for await (const sample of new AudioSampleSink(track).samples(fromS, toS)) {
      const { timestamp, sampleRate, numberOfFrames } = sample;
      const first = Math.max(0, Math.ceil((fromS - timestamp) * sampleRate));
      const end = Math.min(numberOfFrames, Math.floor((toS - timestamp) * sampleRate));
      const kept = first < end ? sample.trim(first, end) : null;
      sample.close();
      if (!kept) continue;
      kept.setTimestamp(Math.max(0, timestamp + first / sampleRate - fromS));
      await sound.add(kept).finally(() => kept.close());
      clip.onWritten(0);
    }
    sound.close();
  };
}

/** Every frame is encoded afresh, so no hidden frame and no tag of the source comes along. */
export async function encodeVideo(clip: Clip, format: VideoFormat, soundSource: Container | null): Promise<Blob> {
  const file = createBlobTarget();
  const output = new Output({
    format: format === 'mp4' ? new Mp4OutputFormat({ fastStart: false }) : new WebMOutputFormat(),
    target: file.target,
  });
  // It would be dated to the second, and a clip is often made on the day of the examination.
  output.setMetadataTags({ creationTime: null });
  try {
    const picture = new VideoSampleSource({ codec: (await videoCodecFor(format))!, quality, keyFrameInterval: 1 });
    output.addVideoTrack(picture, { frameRate: clip.framesS });
    const copySound = clip.sound && (await addSound(output, format, clip, soundSource));
    await output.start();
    // What comes first waits in memory for the other, and sound is the smaller.
    await copySound?.();
    let written = 0;
    for await (const { element } of clip.frames(allFrames(clip))) {
      const frame = new VideoSample(element!, { timestamp: written / clip.framesS, duration: 1 / clip.framesS });
      await picture.add(frame).finally(() => frame.close());
      clip.onWritten(++written);
    }
    await output.finalize();
  } catch (error) {
    await output.cancel().catch(() => {});
    throw error;
  }
  return file.blob();
}
