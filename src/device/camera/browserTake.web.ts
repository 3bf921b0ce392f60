import { files } from '../files/files';
import { createQueue } from '../queue';
import type { Take, TakeOptions, TakeResult } from './cameraTypes';

/** Each piece starts on a key frame and is stored at once, so a reload loses one or two and the rest plays and seeks. */
const PIECE_MS = 500;
const BITS_PER_S = 4_000_000;
const NOTHING: TakeResult = { name: null, full: false };

/** MP4 comes first, because a WebM written in pieces has no duration. Apple's players need its sound to be AAC. */
const typesFor = (sound: boolean) => [
  ...(sound ? ['avc1,mp4a.40.2', 'avc1,opus'] : ['avc1']).map((codecs) => `video/mp4;codecs=${codecs}`),
  'video/mp4',
  'video/webm',
];

export function startBrowserTake(video: MediaStreamTrack, sound: boolean, options: TakeOptions): Take {
  let recorder: MediaRecorder | undefined;
  const stop = () => recorder?.stop();

  async function record(audio: MediaStreamTrack[]): Promise<TakeResult> {
    // The microphone may answer only after the recording has been given up.
    if (!options.isWanted()) return NOTHING;
    const mimeType = typesFor(audio.length > 0).find((type) => MediaRecorder.isTypeSupported(type))!;
    const [type] = mimeType.split(';');
    const name = `${options.stem}.${type.split('/')[1]}`;
    const settings = { mimeType, videoBitsPerSecond: BITS_PER_S, videoKeyFrameIntervalDuration: PIECE_MS };
    const made = (recorder = new MediaRecorder(new MediaStream([video, ...audio]), settings));

    let [storedBytes, full, broken] = [0, false, false];
    async function store(piece: Blob) {
      // Nothing after a gap would play.
      if (broken || piece.size === 0) return;
      try {
        const bytes = new Uint8Array(await piece.arrayBuffer());
        await (storedBytes === 0 ? files.write(name, bytes) : files.append(name, bytes));
        storedBytes += piece.size;
        full ||= storedBytes >= options.maxBytes;
      } catch (error) {
        broken = true;
        full = (error as Error).name === 'QuotaExceededError';
      }
      if (full || broken) stop();
    }

    const inTurn = createQueue();
    let pieces = 0;
    const startedMs = performance.now();
    made.ondataavailable = ({ data }) => {
      void inTurn(() => store(data));
      if (data.size > 0 && pieces++ === 0) options.onBegan(performance.now() - startedMs);
    };
    // The microphone alone would keep it going after the camera is unplugged.
    video.addEventListener('ended', stop);
    made.start(PIECE_MS);
    await new Promise((resolve) => (made.onstop = resolve));
    video.removeEventListener('ended', stop);
    return inTurn(async () => ({ name: storedBytes > 0 ? name : null, full }));
  }

  async function withMicrophone(): Promise<TakeResult> {
    const microphone = sound ? await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => null) : null;
    const audio = microphone?.getTracks() ?? [];
    return record(audio)
      .catch(() => NOTHING)
      .finally(() => audio.forEach((track) => track.stop()));
  }

  return { stop, ended: withMicrophone() };
}
