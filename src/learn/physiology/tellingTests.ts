// The examinations that bring a sign out, as timed inputs. Each is written for a lesion on the right.
import { type Eye, OTHER_EYE } from '@/optics/eye';

import type { Direction, Step } from './inputs';

/** What a student must have done to have made the test. */
export type Technique =
  | 'gaze'
  | 'saccades'
  | 'pursuit'
  | 'cover'
  | 'near'
  | 'headTilt'
  | 'headTurn'
  | 'heldUpgaze'
  | 'drum'
  | 'torch'
  | 'room'
  | 'drops'
  | 'amsler';

export interface TellingTest {
  techniques: Technique[];
  steps: Step[];
  durationS: number;
}

/** One step after another, each held for `everyS`, after a first look at the patient as they are. */
function inTurn(techniques: Technique[], everyS: number, steps: Omit<Step, 'atS'>[], first?: Omit<Step, 'atS'>) {
  return {
    techniques,
    steps: [{ ...first, atS: 0 }, ...steps.map((step, index) => ({ ...step, atS: (index + 1) * everyS }))],
    durationS: (steps.length + 1) * everyS,
  };
}

const jump = (rightDeg: number, upDeg: number) => ({ rightDeg, upDeg });
const glide = (rightDeg: number, upDeg: number, overS = 1.2) => ({ rightDeg, upDeg, overS });
const NEAR = { distanceCm: 15, overS: 1.5 };

export const TESTS = {
  lookAhead: inTurn(['gaze'], 6, []),
  sideways: inTurn(['gaze'], 3, [glide(30, 0), glide(0, 0), glide(-30, 0), glide(0, 0)]),
  upAndDown: inTurn(['gaze'], 3, [glide(0, 25), glide(0, 0), glide(0, -30), glide(0, 0)]),
  upwardCorners: inTurn(['gaze'], 3, [glide(-28, 24), glide(28, 24, 2), glide(0, 0)]),
  downAndSideways: inTurn(['gaze'], 3, [glide(25, -25), glide(0, 20, 2), glide(0, 0)]),
  underTheLid: inTurn(['gaze', 'torch'], 3, [
    { lift: 'R' },
    glide(-30, 0),
    glide(0, 25),
    glide(0, -30, 2),
    glide(30, 0),
    glide(0, 0),
    { torch: 'R' },
  ]),
  threeSteps: inTurn(['gaze', 'headTilt'], 3, [
    glide(30, 0),
    glide(-30, 0, 2),
    glide(-25, -25),
    { ...glide(0, 0), tiltDeg: -35 },
    { tiltDeg: 35 },
    { tiltDeg: 0 },
  ]),
  sidewaysSaccades: inTurn(['saccades'], 2, [jump(25, 0), jump(-25, 0), jump(25, 0), jump(-25, 0), jump(0, 0)]),
  saccadesThenNear: inTurn(['saccades', 'near'], 2.5, [jump(30, 0), jump(-30, 0), jump(30, 0), jump(0, 0), NEAR]),
  verticalSaccades: inTurn(['saccades'], 2, [jump(0, 22), jump(0, -22), jump(0, 22), jump(0, 0)]),
  saccadesThenHead: inTurn(['saccades', 'headTurn'], 2.5, [
    jump(0, 25),
    jump(0, -25),
    jump(0, 0),
    { chinDeg: -22 },
    { chinDeg: 22 },
    { chinDeg: 0 },
  ]),
  gazeThenHead: inTurn(['gaze', 'headTurn'], 3, [
    jump(-35, 0),
    jump(38, 0),
    jump(0, 0),
    { turnDeg: -30 },
    { turnDeg: 0 },
  ]),
  upwardThenPupils: inTurn(['saccades', 'torch', 'near'], 3, [
    jump(0, 26),
    jump(0, 0),
    { torch: 'R' },
    { torch: null, ...NEAR },
  ]),
  pursuit: inTurn(['pursuit'], 2.5, [glide(25, 0, 2.5), glide(-25, 0, 2.5), glide(25, 0, 2.5), glide(0, 0, 2.5)]),
  drum: inTurn(['drum'], 4, [{ drum: 'R' }], { drum: 'L' }),
  heldUpgaze: {
    techniques: ['heldUpgaze'],
    steps: [
      { atS: 2, ...glide(0, 25) },
      { atS: 35, ...jump(0, -30) },
      { atS: 41, ...jump(0, 0) },
    ],
    durationS: 44,
  },
  cover: inTurn(['cover'], 2.5, [{ cover: 'L' }, { cover: null }, { cover: 'R' }, { cover: null }]),
  near: inTurn(['near'], 4, [{ distanceCm: 30, overS: 1 }, { distanceCm: 7, overS: 2 }, {}, { distanceCm: 600 }]),
  swing: inTurn(['torch'], 3, [{ torch: 'L' }, { torch: 'R' }, { torch: 'L' }, { torch: 'R' }], { room: 'dim' }),
  lightAndDark: inTurn(['room'], 5, [{ room: 'dim' }, {}, {}, { room: 'bright' }]),
  lightThenNear: inTurn(['torch', 'near'], 4, [{ torch: 'R' }, { torch: null }, NEAR, {}, { distanceCm: 600 }], {
    room: 'dim',
  }),
  strongDrops: inTurn(['torch', 'drops'], 4, [{ torch: 'R' }, { torch: null, drops: 'pilocarpine' }, {}]),
  amsler: inTurn(['amsler'], 3, [{ cover: 'R' }], { cover: 'L' }),
} satisfies Record<string, TellingTest>;

export type TestId = keyof typeof TESTS;

const flip = <T extends Direction | 'both' | null>(side: T) => (side === 'R' ? 'L' : side === 'L' ? 'R' : side);

/** The same step, with right and left exchanged. */
export function mirrored(step: Step): Step {
  const mirror = { ...step };
  for (const name of ['rightDeg', 'tiltDeg', 'turnDeg'] as const) if (step[name]) mirror[name] = -step[name];
  for (const name of ['cover', 'torch', 'lift'] as const) if (step[name]) mirror[name] = flip(step[name]);
  if (step.drum) mirror.drum = flip(step.drum);
  if (step.prism) mirror.prism = { ...step.prism, eye: OTHER_EYE[step.prism.eye] };
  return mirror;
}

export function testFor(id: TestId, side: Eye): TellingTest {
  return side === 'R' ? TESTS[id] : { ...TESTS[id], steps: TESTS[id].steps.map(mirrored) };
}
