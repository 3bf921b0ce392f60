import type { Eye } from '@/optics/eye';

export type Direction = 'L' | 'R' | 'U' | 'D';

export const DROPS = ['apraclonidine', 'dilutePilocarpine', 'pilocarpine'] as const;

export type Drops = (typeof DROPS)[number];

export interface Prism {
  eye: Eye;
  base: 'in' | 'out' | 'up' | 'down';
  dioptres: number;
}

/** What the examiner is doing. Sides are the patient's own. */
export interface Inputs {
  /** The target, from where the patient's head points before it is turned. It tilts with the head. */
  rightDeg: number;
  upDeg: number;
  distanceCm: number;
  /** True while the target glides and can be pursued. While false, any change of its place is a jump. */
  smooth: boolean;
  /** The eye behind the occluder. A see-through occluder blinds it just the same. */
  cover: Eye | 'both' | null;
  prism: Prism | null;
  /** The eye in the beam. Null while the torch is off, or between the eyes. */
  torch: Eye | 'both' | null;
  room: 'bright' | 'dim';
  /** In both eyes. They act, and wear off, in seconds. */
  drops: Drops | null;
  /** The head: towards their right shoulder, towards their right, and chin up. It takes a moment to get there. */
  tiltDeg: number;
  turnDeg: number;
  chinDeg: number;
  /** The upper lid that the examiner holds up. */
  lift: Eye | 'both' | null;
  /** The way that stripes move, in place of the target. */
  drum: Direction | null;
  drumDegS: number;
}

/** A distant target straight ahead, in a bright room. */
export const AT_EASE: Inputs = {
  rightDeg: 0,
  upDeg: 0,
  distanceCm: 600,
  smooth: false,
  cover: null,
  prism: null,
  torch: null,
  room: 'bright',
  drops: null,
  tiltDeg: 0,
  turnDeg: 0,
  chinDeg: 0,
  lift: null,
  drum: null,
  drumDegS: 20,
};

/** Whether a tool that is at `place` acts on this eye. */
export function actsOn(place: Eye | 'both' | null, eye: Eye): boolean {
  'worklet';
  return place === eye || place === 'both';
}

/** The inputs at any second. It must be a worklet. */
export type InputsAt = (seconds: number) => Inputs;

/** One step of a script. It changes only the fields that it names. */
export interface Step extends Partial<Inputs> {
  atS: number;
  /** The target takes this long to glide to its new place. Without it, it jumps. */
  overS?: number;
}

/** Plays steps, which must be in order. */
export function scripted(steps: readonly Step[]): InputsAt {
  let inputs = AT_EASE;
  const stages = steps.map(({ atS, overS = 0, ...changes }) => {
    const from = inputs;
    inputs = { ...from, ...changes };
    return { atS, overS, from, to: inputs };
  });
  return (seconds) => {
    'worklet';
    let index = stages.length - 1;
    while (index >= 0 && stages[index].atS > seconds) index--;
    if (index < 0) return AT_EASE;
    const { atS, overS, from, to } = stages[index];
    if (seconds >= atS + overS) return overS > 0 ? { ...to, smooth: true } : to;
    const part = (seconds - atS) / overS;
    return {
      ...to,
      smooth: true,
      rightDeg: from.rightDeg + part * (to.rightDeg - from.rightDeg),
      upDeg: from.upDeg + part * (to.upDeg - from.upDeg),
      distanceCm: 1 / (1 / from.distanceCm + part * (1 / to.distanceCm - 1 / from.distanceCm)),
    };
  };
}
