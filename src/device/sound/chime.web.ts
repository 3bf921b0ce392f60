import type { Chime } from './chime';
import { chimeSamples, SAMPLES_S } from './chimeSamples';

export function openChime(): Chime {
  const context = new AudioContext();
  const samples = chimeSamples();
  const buffer = new AudioBuffer({ length: samples.length, sampleRate: SAMPLES_S });
  buffer.copyToChannel(samples, 0);
  // Safari may hold the sound back until the next touch.
  const wake = () => void context.resume().catch(() => {});
  addEventListener('pointerup', wake, true);
  return {
    play() {
      wake();
      const source = new AudioBufferSourceNode(context, { buffer });
      source.connect(context.destination);
      source.start();
    },
    close() {
      removeEventListener('pointerup', wake, true);
      void context.close();
    },
  };
}
