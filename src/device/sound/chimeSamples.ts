export const SAMPLES_S = 22_050;

/** Three rising bell notes: C, E and G. */
const NOTES_HZ = [1047, 1319, 1568];
const NOTE_S = 0.14;
const LENGTH_S = 0.9;

/** The chime as samples from -1 to 1. Each note swells for a moment, so that it does not click, and dies away. */
export function chimeSamples(): Float32Array<ArrayBuffer> {
  return Float32Array.from({ length: LENGTH_S * SAMPLES_S }, (_, sample) =>
    NOTES_HZ.reduce((sum, hz, note) => {
      const s = Math.max(0, sample / SAMPLES_S - note * NOTE_S);
      return sum + 0.45 * Math.min(1, s / 0.005) * Math.exp(-8 * s) * Math.sin(2 * Math.PI * hz * s);
    }, 0),
  );
}
