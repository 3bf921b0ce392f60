/**
 * Carries a clock's reading to the UI thread. Frame timestamps have an origin of their own, so the two threads meet
 * through the wall clock, which both can read. After that only frame time counts.
 */
export interface Handover {
  seconds: number;
  rate: number;
  wallMs: number;
  /** The frame time at which the clock read `seconds`. Null until a frame has come. */
  originMs: number | null;
}

/** The first frames after a start are often late, and the origin is taken from the most punctual. */
const SETTLING_MS = 250;

export function withOrigin(handover: Handover, frameMs: number, wallMs: number): Handover {
  'worklet';
  const { originMs } = handover;
  if (originMs !== null && frameMs - originMs > SETTLING_MS) return handover;
  const seen = frameMs - (wallMs - handover.wallMs);
  return originMs === null || seen > originMs ? { ...handover, originMs: seen } : handover;
}

export function secondsAtFrame({ seconds, rate, originMs }: Handover, frameMs: number): number {
  'worklet';
  return seconds + ((frameMs - (originMs ?? frameMs)) / 1000) * rate;
}

/** Nothing is limited by a display of 60 Hz or more, so faster ones count as 60. */
export const RATES_HZ = [60, 30, 24, 20, 15];

/** The highest of the usual rates that these frame intervals reach. The median ignores a few dropped frames. */
export function frameRateOf(intervalsMs: number[]): number {
  const hz = 1000 / [...intervalsMs].sort((a, b) => a - b)[intervalsMs.length >> 1];
  return RATES_HZ.find((rate) => hz >= (rate === 60 ? 40 : rate * 0.95)) ?? RATES_HZ[RATES_HZ.length - 1];
}
