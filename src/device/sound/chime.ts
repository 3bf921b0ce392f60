import { createAudioPlayer } from 'expo-audio';
import { File, Paths } from 'expo-file-system';

import { chimeSamples, SAMPLES_S } from './chimeSamples';

export interface Chime {
  play(): void;
  close(): void;
}

/** 16 bits, one channel. */
function waveFile(samples: Float32Array): Uint8Array {
  const bytes = new Uint8Array(44 + 2 * samples.length);
  const view = new DataView(bytes.buffer);
  bytes.set(Array.from('RIFF....WAVEfmt ....................data', (letter) => letter.charCodeAt(0)));
  const words = { 4: bytes.length - 8, 16: 16, 24: SAMPLES_S, 28: 2 * SAMPLES_S, 40: 2 * samples.length };
  for (const [at, value] of Object.entries(words)) view.setUint32(Number(at), value, true);
  for (const [at, value] of Object.entries({ 20: 1, 22: 1, 32: 2, 34: 16 })) view.setUint16(Number(at), value, true);
  samples.forEach((sample, index) => view.setInt16(44 + 2 * index, sample * 0x7fff, true));
  return bytes;
}

/** Throws if there is no space for its file. */
export function openChime(): Chime {
  const file = new File(Paths.cache, 'chime.wav');
  file.writeSync(waveFile(chimeSamples()));
  // iOS would otherwise end the audio session after each chime, though the camera may be recording through it.
  const player = createAudioPlayer(file.uri, { keepAudioSessionActive: true, allowsExternalPlayback: false });
  let open = true;
  return {
    play: () =>
      void player
        .seekTo(0)
        .then(() => open && player.play())
        .catch(() => {}), // It was closed meanwhile.
    close() {
      open = false;
      player.remove();
      player.release();
    },
  };
}
