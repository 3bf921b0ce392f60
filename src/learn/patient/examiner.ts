import { createStore, type StoreApi } from 'zustand';

import type { Eye } from '@/optics/eye';
import { clamp } from '@/optics/geometry';
import { type Clock, createClock } from '@/time/clock';

import { AT_EASE, type Inputs, scripted, type Step } from '../physiology/inputs';
import type { Gaze } from '../physiology/pose';

export const TOOLS = ['target', 'cover', 'torch', 'drops', 'head', 'drum'] as const;

export type Tool = (typeof TOOLS)[number];

/** How far out the eight outer positions of gaze lie, and how far the target can be carried. */
export const POSITION_DEG: Gaze = { rightDeg: 32, upDeg: 25 };
export const REACH_DEG: Gaze = { rightDeg: 48, upDeg: 37.5 };
/** How far the examiner moves the head. */
export const HEAD_DEG = { tiltDeg: 30, turnDeg: 25, chinDeg: 20 };
/** The places from far to near that the target stops at. */
export const DISTANCES_CM = [600, 100, 50, 33, 25, 20, 15, 10, 8, 6, 4];

const GLIDE_DEG_S = 25;
/** The target rests at each corner of a glide, where the examiner looks for a squint or nystagmus. */
const REST_S = 0.8;
/** How near to an eye each must be to act on it, where 0 is the midline and 1 the pupil. */
const ACTS_FROM = { cover: 0.25, torch: 0.5 };

/** All that the examiner has in hand. */
export interface Hands {
  tool: Tool;
  inputs: Inputs;
  /** The way that the target takes by itself. `inputs` has its end. */
  glide: Step[] | null;
  /** Where the occluder or the torch is while it is dragged: 1 before their right eye, and -1 before their left. */
  draggedX: number | null;
  seeThrough: boolean;
  /** The patient holds their head as they like. */
  headFree: boolean;
  /** Null until the examiner has acted, so that Reduce Motion can keep it still until then. */
  playing: boolean | null;
  rate: number;
}

/** One examination, apart from any screen, so that two screens can show it in turn. */
export interface Examiner {
  hands: StoreApi<Hands>;
  clock: Clock;
  /** Takes up a tool. Torch and drum are put down, and what was done with the others stays. */
  take(tool: Tool): void;
  /** Does something to the patient, who can only answer while time runs. */
  act(changes: Partial<Inputs>, more?: Partial<Hands>): void;
  moveTarget(to: Gaze, smooth: boolean): void;
  /** Carries the target smoothly through these places. */
  glide(places: Gaze[]): void;
  /** Holds the occluder or the torch anywhere before the face. Null lets go, and leaves it at the eye that it was on. */
  hold(tool: 'cover' | 'torch', x: number | null): void;
}

const withinReach = ({ rightDeg, upDeg }: Gaze): Gaze => ({
  rightDeg: clamp(rightDeg, -REACH_DEG.rightDeg, REACH_DEG.rightDeg),
  upDeg: clamp(upDeg, -REACH_DEG.upDeg, REACH_DEG.upDeg),
});

/** One of the nine positions, from -1, 0 or 1 to their right and upwards. */
export const positionAt = (right: number, up: number): Gaze => ({
  rightDeg: right * POSITION_DEG.rightDeg,
  upDeg: up * POSITION_DEG.upDeg,
});

/** The nine positions as the examiner sees them, in reading order, each with its name in the catalogues. */
export const NINE_POSITIONS = (
  ['upRight', 'up', 'upLeft', 'right', 'centre', 'left', 'downRight', 'down', 'downLeft'] as const
).map((name, index) => ({ name, gaze: positionAt(1 - (index % 3), 1 - Math.floor(index / 3)) }));

/** From the centre through the six cardinal positions, and back. */
export const H_PATTERN = [
  ...[1, -1].flatMap((side) => [positionAt(side, 0), positionAt(side, 1), positionAt(side, -1), positionAt(side, 0)]),
  positionAt(0, 0),
];

function stepsThrough(from: Gaze, places: Gaze[], startS: number): Step[] {
  const steps: Step[] = [{ atS: -Infinity, ...from }];
  let [atS, last] = [startS, from];
  for (const place of places) {
    const overS = Math.hypot(place.rightDeg - last.rightDeg, place.upDeg - last.upDeg) / GLIDE_DEG_S;
    steps.push({ atS, overS, ...place });
    [atS, last] = [atS + overS + REST_S, place];
  }
  return steps;
}

export function createExaminer(): Examiner {
  const clock = createClock();
  const hands = createStore<Hands>(() => ({
    tool: 'target',
    inputs: AT_EASE,
    glide: null,
    draggedX: null,
    seeThrough: false,
    headFree: false,
    playing: null,
    rate: 1,
  }));
  const act: Examiner['act'] = (changes, more) =>
    hands.setState(({ inputs }) => ({ inputs: { ...inputs, ...changes }, playing: true, ...more }));

  return {
    hands,
    clock,
    act,
    take(tool) {
      const { inputs, tool: before } = hands.getState();
      if (tool === before) return;
      if (inputs.torch || inputs.drum) act({ torch: null, drum: null });
      hands.setState({ tool, draggedX: null });
    },
    moveTarget: (to, smooth) => act({ ...withinReach(to), smooth }, { glide: null }),
    glide(places) {
      const { inputs, glide } = hands.getState();
      const from = withinReach(glide ? scripted(glide)(clock.now()) : inputs);
      const way = places.map(withinReach);
      act({ ...way.at(-1), smooth: true }, { glide: stepsThrough(from, way, clock.now()) });
    },
    hold(tool, x) {
      if (x === null) return hands.setState({ draggedX: null });
      const eye: Eye = x > 0 ? 'R' : 'L';
      act({ [tool]: Math.abs(x) < ACTS_FROM[tool] ? null : eye }, { draggedX: clamp(x, -1.15, 1.15) });
    },
  };
}

/** Whether something that was done with a tool is still acting on the patient. */
export function inUse(tool: Tool, { inputs, headFree }: Hands): boolean {
  const { cover, prism, torch, room, drops, tiltDeg, turnDeg, chinDeg, lift, drum, distanceCm } = inputs;
  return Boolean(
    {
      target: inputs.rightDeg || inputs.upDeg || distanceCm !== AT_EASE.distanceCm,
      cover: cover || prism,
      torch: torch || room === 'dim',
      drops,
      head: tiltDeg || turnDeg || chinDeg || lift || headFree,
      drum,
    }[tool],
  );
}
