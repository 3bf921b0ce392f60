import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import { DEGREE, offsetMm } from '@/optics/angles';
import { type ScreenGeometry, type Point, triangleWave } from '@/optics/geometry';

import { type TargetPreset, targetRules } from './preset';
import { planReach } from './reach';

/** Faster than this, pursuit is vibration, and a healthy eye looks abnormal. */
const MAX_CYCLES_S = 1;
const STOPS_ON_CIRCLE = 8;
const STOPS_ON_LINE = 5;
/** An unpredictable series repeats after this many jumps. */
const SERIES_LENGTH = 512;

interface Track {
  path: TargetPreset['path'];
  amplitudeDeg: number;
  distanceCm: number;
  pxPerMm: number;
}

export interface Pursuit extends Track {
  mode: 'pursuit';
  sinusoidal: boolean;
  /** The speed delivered. For a sinusoid, its peak. */
  speedDegS: number;
  cyclesS: number;
}

export interface Saccades extends Track {
  mode: 'saccade';
  /** Jump n comes at n × beatS + shiftsS[n], so timing never drifts, however irregular it is. */
  beatS: number;
  shiftsS: number[];
  shortestMs: number;
  longestMs: number;
  /** Where each jump lands: from -1 to 1 along a line, or in turns round the circle. */
  stops: number[];
}

export type Motion = Pursuit | Saccades;

function planPursuit(track: Track, preset: TargetPreset): Pursuit {
  const { path, amplitudeDeg } = track;
  const sinusoidal = preset.sinusoidal && path !== 'circle';
  // The angle that the gaze would cover in one cycle at the stated speed.
  const lineDeg = (sinusoidal ? Math.PI : 2) * amplitudeDeg;
  const cycleDeg = path === 'circle' ? 360 * Math.sin((amplitudeDeg / 2) * DEGREE) : lineDeg;
  const speedDegS = Math.min(preset.speedDegS, cycleDeg * MAX_CYCLES_S);
  return { ...track, mode: 'pursuit', sinusoidal, speedDegS, cyclesS: cycleDeg > 0 ? speedDegS / cycleDeg : 0 };
}

/** Stops in a random order, never the same twice running, also where the series wraps round. */
function shuffledStops(count: number, random: () => number): number[] {
  const series = [0];
  while (series.length < SERIES_LENGTH) {
    const next = Math.floor(random() * count);
    if (next !== series.at(-1) && (series.length < SERIES_LENGTH - 1 || next !== series[0])) series.push(next);
  }
  return series;
}

function planSaccades(
  track: Track,
  { intervalMs, randomTiming, randomPosition }: TargetPreset,
  seed: number,
): Saccades {
  const generator = xoroshiro128plus(seed);
  generator.jump(); // Small seeds start with poorly mixed bits.
  const random = () => uniformFloat64(generator);

  const { min, max } = targetRules.specs.intervalMs;
  const shortestMs = randomTiming ? Math.max(min, intervalMs / 2) : intervalMs;
  const longestMs = randomTiming ? Math.min(max, intervalMs * 1.5) : intervalMs;
  const spreadS = (longestMs - shortestMs) / 2000;
  const shiftsS = randomTiming
    ? Array.from({ length: SERIES_LENGTH }, (_, n) => (n ? (random() - 0.5) * spreadS : 0))
    : [0];

  const round = track.path === 'circle';
  const count = round ? STOPS_ON_CIRCLE : randomPosition ? STOPS_ON_LINE : 2;
  const order = randomPosition ? shuffledStops(count, random) : Array.from({ length: count }, (_, n) => n);
  const stops = order.map((stop) => (round ? stop / count : (2 * stop) / (count - 1) - 1));
  return { ...track, mode: 'saccade', beatS: (shortestMs + longestMs) / 2000, shiftsS, shortestMs, longestMs, stops };
}

export function planMotion(preset: TargetPreset, geometry: ScreenGeometry, runSeed: number): Motion {
  const { path, distanceCm } = preset;
  const track = { path, distanceCm, amplitudeDeg: planReach(preset, geometry).amplitudeDeg, pxPerMm: geometry.pxPerMm };
  return preset.mode === 'pursuit' ? planPursuit(track, preset) : planSaccades(track, preset, preset.seed || runSeed);
}

export function jumpTimeS({ beatS, shiftsS }: Saccades, jump: number): number {
  'worklet';
  return jump * beatS + shiftsS[jump % shiftsS.length];
}

/** The number of the latest jump. The start is jump 0. */
export function jumpAt(saccades: Saccades, seconds: number): number {
  'worklet';
  const nearest = Math.round(seconds / saccades.beatS);
  return nearest > 0 && seconds < jumpTimeS(saccades, nearest) ? nearest - 1 : nearest;
}

function placeAt(motion: Motion, seconds: number): number {
  'worklet';
  if (motion.mode === 'saccade') return motion.stops[jumpAt(motion, seconds) % motion.stops.length];
  const cycles = motion.cyclesS * seconds;
  if (motion.path === 'circle') return cycles;
  return motion.sinusoidal ? Math.sin(2 * Math.PI * cycles) : triangleWave(4 * cycles);
}

/** Position is D·tan θ, so equal times cover equal angles. The circle runs clockwise from the top. */
export function targetPositionAt(motion: Motion, seconds: number): Point {
  'worklet';
  const { path, amplitudeDeg, distanceCm, pxPerMm } = motion;
  const place = placeAt(motion, seconds);
  const px = offsetMm(((path === 'circle' ? 1 : place) * amplitudeDeg) / 2, distanceCm) * pxPerMm;
  if (path === 'circle') return { x: px * Math.sin(2 * Math.PI * place), y: -px * Math.cos(2 * Math.PI * place) };
  return path === 'h' ? { x: px, y: 0 } : { x: 0, y: px };
}
