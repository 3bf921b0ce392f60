// Light on each retina → optic nerves and tracts → one drive for both → each eye's sphincter and dilator.
import { type Eye, EYES, OTHER_EYE } from '@/optics/eye';
import { clamp } from '@/optics/geometry';

import { createDelay, type Delay, delayed, ease, mix } from './dynamics';
import { actsOn, DROPS, type Drops, type Inputs } from './inputs';
import type { Harm, SideHarm } from './lesions';
import type { Reflex } from './pose';

const DARK_MM = 6;
/** A full drive narrows a healthy pupil by this much. The drives below are shares of it. */
const DRIVE_MM = 4.2;
const BRIGHT_ROOM = 3 / DRIVE_MM;
const TORCH = 2.8 / DRIVE_MM;
const NEAR = 2 / DRIVE_MM;
/** The sphincter's tone in the dark, which goes with its nerve. */
const TONE_MM = 0.5;
const ATROPINE_MM = 8;
const SMALLEST_MM = 1.5;

/** How many times brighter each is than the faintest light that moves a pupil. */
const TORCH_LIGHT = 1000;
const ROOM_LIGHT = 10000;
/** A retina that has been in the dark answers this much more at first: 0.7 log units. */
const FRESH_GAIN = 4;
/** More than half of an eye's fibres cross, and they weigh more in the reflex. */
const CROSSED = 2 / 3;

const LATENCY_S = 0.21;
const FOCUSING_S = 0.38;
/** With the fresh retina's head start, this closes a pupil by 63% in 0.35 s. */
const CLOSING_S = 0.46;
const OPENING_S = 1.3;
const HIPPUS = { mm: 0.1, hz: 0.2 };
const DROPS_S = 1.2;
/** Nearer than this to its final size, a pupil has settled. */
const SETTLED_MM = 0.15;

interface Iris {
  /** The share of its light that this eye's pathway delivers. */
  transmission: number;
  /** From 1, for a retina that the torch has not touched, to 0. */
  fresh: number;
  near: number;
  mm: number;
  sectorMm: number;
}

export interface Pupils extends Record<Eye, Iris> {
  light: Delay;
  torch: Delay;
  focus: Delay;
  /** How far each kind has taken effect, from 0 to 1. */
  drops: Record<Drops, number>;
  reflex: Reflex;
}

/** The optic nerve's loss in log units is s / (1 − s): 1 at a severity of 0.5, and all at 1. */
function transmission(harm: Harm, eye: Eye): number {
  'worklet';
  const { opticNerve, upperDisc, lowerDisc, opticTract, chiasm } = harm[eye];
  const crossed = CROSSED * (1 - chiasm) * (1 - harm[OTHER_EYE[eye]].opticTract);
  const nerve = opticNerve < 1 ? Math.pow(10, -opticNerve / (1 - opticNerve)) : 0;
  return nerve * (1 - 0.6 * upperDisc - 0.3 * lowerDisc) * (crossed + (1 - CROSSED) * (1 - opticTract));
}

export function createPupils(harm: Harm): Pupils {
  'worklet';
  const iris = (eye: Eye) => ({ transmission: transmission(harm, eye), fresh: 1, near: 0, mm: DARK_MM, sectorMm: 0 });
  return {
    R: iris('R'),
    L: iris('L'),
    light: createDelay(LATENCY_S),
    torch: createDelay(LATENCY_S),
    focus: createDelay(FOCUSING_S),
    drops: { apraclonidine: 0, dilutePilocarpine: 0, pilocarpine: 0 },
    reflex: 'dark',
  };
}

/** The reflex answers the logarithm of the light. This is 0 in the dark, and 1 for a healthy eye's `share` of 1. */
function felt(share: number, light: number): number {
  'worklet';
  return Math.log(1 + share * light) / Math.log(1 + light);
}

/** Each drive takes its share of what the others leave. */
function both(a: number, b: number): number {
  'worklet';
  return a + b - a * b;
}

function lightDrive(pupils: Pupils, inputs: Inputs, stepS: number): number {
  'worklet';
  let room = 0;
  let torch = 0;
  for (const eye of EYES) {
    const iris = pupils[eye];
    const open = !actsOn(inputs.cover, eye);
    const lit = open && actsOn(inputs.torch, eye);
    iris.fresh = ease(iris.fresh, lit ? 0 : 1, lit ? 0.5 : 1, stepS);
    if (open && inputs.room === 'bright') room += iris.transmission / 2;
    if (lit) torch += iris.transmission * (1 + FRESH_GAIN * iris.fresh);
  }
  return both(BRIGHT_ROOM * felt(room, ROOM_LIGHT), TORCH * felt(torch, TORCH_LIGHT));
}

/** A muscle that has lost its nerve grows sensitive, and answers a drop that does nothing to a healthy one. */
function withDrops(mm: number, harm: SideHarm, drops: Record<Drops, number>): number {
  'worklet';
  const sensitive = mix(0.03, 1, Math.sqrt(Math.max(harm.ciliaryGanglion, 0.5 * harm.nerve3)));
  const dilute = mix(mm, Math.min(mm, 2.3), drops.dilutePilocarpine * sensitive);
  const blocked = mix(mix(dilute, Math.min(dilute, 1.8), drops.pilocarpine), ATROPINE_MM, harm.atropine);
  return blocked * (1 + harm.sympathetic * mix(-0.17, 0.22, drops.apraclonidine));
}

/** The size that one pupil is heading for. */
function wantedMm(pupils: Pupils, harm: SideHarm, light: number, near: number): number {
  'worklet';
  const ganglion = harm.ciliaryGanglion;
  // Fibres that regrow from a damaged ganglion were meant for focusing, so light is lost and near is kept.
  const reaching = (1 - harm.pretectum) * (1 - 0.97 * ganglion);
  const narrowingMm =
    TONE_MM * (1 + 0.8 * ganglion) + DRIVE_MM * both(reaching * light, near) + 4 * harm.pupilInhibition;
  const mm = Math.max(SMALLEST_MM, DARK_MM + TONE_MM - (1 - harm.nerve3) * narrowingMm);
  return clamp(withDrops(mm, harm, pupils.drops) * (1 + 0.09 * harm.irisSize), SMALLEST_MM, 9);
}

export function movePupils(pupils: Pupils, harm: Harm, inputs: Inputs, stepS: number): void {
  'worklet';
  const light = delayed(pupils.light, lightDrive(pupils, inputs, stepS), stepS);
  const near = delayed(pupils.focus, NEAR * clamp((100 / inputs.distanceCm - 0.5) / 2.6, 0, 1), stepS);
  for (const kind of DROPS)
    pupils.drops[kind] = ease(pupils.drops[kind], inputs.drops === kind ? 1 : 0, DROPS_S, stepS);

  let unsettledMm = 0;
  for (const eye of EYES) {
    const iris = pupils[eye];
    const { ciliaryGanglion, sympathetic, nerve3, atropine } = harm[eye];
    iris.near = ease(iris.near, near, 0.001 + ciliaryGanglion * (near > iris.near ? 3 : 5), stepS);
    const toMm = wantedMm(pupils, harm[eye], light, iris.near);
    // Without its dilator, a pupil only opens as its sphincter lets go.
    const openingS = OPENING_S + 4 * sympathetic * (1 - pupils.drops.apraclonidine);
    iris.mm = ease(iris.mm, toMm, toMm < iris.mm ? CLOSING_S : openingS, stepS);
    const sectorMm = ciliaryGanglion * (1 - nerve3) * (1 - atropine) * (0.2 + 0.4 * light);
    iris.sectorMm = ease(iris.sectorMm, sectorMm, OPENING_S, stepS);
    unsettledMm = Math.max(unsettledMm, Math.abs(toMm - iris.mm));
  }

  const lit = inputs.torch !== null;
  const settled = unsettledMm < SETTLED_MM;
  if (lit !== delayed(pupils.torch, lit ? 1 : 0, stepS) > 0) pupils.reflex = 'latency';
  else if (lit) pupils.reflex = settled || pupils.reflex === 'constricted' ? 'constricted' : 'constriction';
  else pupils.reflex = settled || pupils.reflex === 'dark' ? 'dark' : 'redilation';
}

/** A pupil's size with its hippus, which rides on the light reflex and fades as the pupil narrows. */
export function pupilMm(pupils: Pupils, harm: SideHarm, eye: Eye, seconds: number): number {
  'worklet';
  const { mm } = pupils[eye];
  const free = (1 - harm.nerve3) * (1 - harm.atropine) * (1 - harm.pretectum) * (1 - harm.ciliaryGanglion);
  return mm + HIPPUS.mm * free * clamp((mm - 4) / (DARK_MM - 4), 0, 1) * Math.sin(2 * Math.PI * HIPPUS.hz * seconds);
}
