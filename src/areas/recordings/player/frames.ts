// Finds frames by their own times, so that one step is one frame at any rate, steady or not.
import type { Container } from '@/device/video/container';
import type { Frame } from '@/device/video/Video';

type StartAt = Container['frameStartAt'];

/** Less than any frame lasts, and more than the rounding of its time. */
export const INSTANT_S = 0.0005;

/** For a file whose own times cannot be read. */
export const evenFrames =
  (frameS: number): StartAt =>
  async (atS) =>
    atS < 0 ? null : Math.floor(atS / frameS) * frameS;

/** A file's stated durations follow the order of decoding, which is not that of showing. So this goes by starts alone. */
async function firstStartAfter(startAt: StartAt, afterS: number, durationS: number): Promise<number | null> {
  const isLater = (startS: number | null): startS is number => startS !== null && startS > afterS;
  let found: number | null = null;
  for (let aheadS = 0.01; found === null && afterS + aheadS / 2 <= durationS; aheadS *= 2) {
    const startS = await startAt(afterS + aheadS);
    if (isLater(startS)) found = startS;
  }
  while (found !== null) {
    const earlier = await startAt(found - INSTANT_S);
    if (!isLater(earlier) || earlier >= found) break;
    found = earlier;
  }
  return found !== null && found < durationS - INSTANT_S ? found : null;
}

/** The frame that shows at `atS`, or the one before or after it. At either end, the frame that is there. */
export async function findFrame(startAt: StartAt, atS: number, step: -1 | 0 | 1, durationS: number): Promise<Frame> {
  const after = (startS: number) => firstStartAfter(startAt, startS, durationS);
  // Before its first frame, a player shows that frame.
  let fromS = (await startAt(Math.min(atS, durationS - INSTANT_S))) ?? (await after(atS)) ?? 0;
  if (step === 1) fromS = (await after(fromS)) ?? fromS;
  // An edit may hide frames before the start.
  if (step === -1 && fromS > INSTANT_S) fromS = (await startAt(fromS - INSTANT_S)) ?? fromS;
  return { fromS: Math.max(0, fromS), toS: (await after(fromS)) ?? durationS };
}
