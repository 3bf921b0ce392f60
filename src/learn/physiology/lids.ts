// The upper lids share one drive, follow vertical gaze, and are pulled down by nothing but their own weight.
import { type Eye, EYES } from '@/optics/eye';
import { clamp } from '@/optics/geometry';

import { ease, mix } from './dynamics';
import { actsOn, type Inputs } from './inputs';
import type { Harm, SideHarm } from './lesions';
import { RECOVERY_S, TIRING_S } from './orbit';
import { type EyePose, LID_MM, LOWER_LID_MM } from './pose';

const LIFTED_MM = 6.5;
const MULLER_MM = 2;
const MAX_DRIVE_MM = 2.8;
/** The height at which a lid is clear of the pupil. */
const CLEAR_MM = 2;
/** With less of its strength, a levator leaves the pupil covered. */
const SEEING_STRENGTH = 0.42;
const BLINK_S = 0.26;
const BLINK_EVERY_S = 5;

export interface Lids {
  /** What both lids are told to rise by, beyond following the gaze. */
  driveMm: number;
  /** Each of these goes from 0 to 1. */
  lifted: Record<Eye, number>;
  fatigue: number;
  /** What a look down has put by, to be spent in a twitch. */
  rested: number;
  twitch: number;
}

export function createLids(): Lids {
  'worklet';
  return { driveMm: 0, lifted: { R: 0, L: 0 }, fatigue: 0.2, rested: 0, twitch: 0 };
}

/** Where a healthy upper lid lies at this elevation of the eye. */
export function healthyLidMm(upDeg: number): number {
  'worklet';
  return LID_MM + upDeg * (upDeg > 0 ? 0.14 : 0.2);
}

function levatorStrength({ fatigue }: Lids, harm: SideHarm): number {
  'worklet';
  return (1 - harm.levator) * (1 - harm.nerve3) * (1 - harm.neuromuscularJunction * (0.12 + 0.48 * fatigue));
}

/** How well an eye sees past its lid, from 0 to 1. */
export function sightPastLid(lids: Lids, harm: SideHarm, lifted: boolean): number {
  'worklet';
  if (lifted) return 1;
  const strength = levatorStrength(lids, harm);
  return strength < SEEING_STRENGTH ? 0 : mix(0.7, 1, strength);
}

/** Apraclonidine lifts the lid that has lost its sympathetic supply. */
function mullerLossMm(harm: SideHarm, apraclonidine: number): number {
  'worklet';
  return MULLER_MM * harm.sympathetic * (1 - 1.15 * apraclonidine);
}

/** `upDeg` is the elevation that the brain commands. */
export function driveLids(
  lids: Lids,
  harm: Harm,
  inputs: Inputs,
  leading: Eye,
  upDeg: number,
  apraclonidine: number,
  stepS: number,
): void {
  'worklet';
  for (const eye of EYES) lids.lifted[eye] = ease(lids.lifted[eye], actsOn(inputs.lift, eye) ? 1 : 0, 0.1, stepS);

  if (harm.R.neuromuscularJunction + harm.L.neuromuscularJunction > 0) {
    const load = clamp(0.2 + upDeg / 28, 0, 1);
    lids.fatigue = ease(lids.fatigue, load, load > lids.fatigue ? TIRING_S : RECOVERY_S, stepS);
    const resting = upDeg < -12;
    lids.rested = ease(lids.rested, resting ? 1 : 0, resting ? 2 : 0.3, stepS);
    lids.twitch = ease(lids.twitch, resting ? 0 : lids.rested, 0.03, stepS);
  }

  const strength = levatorStrength(lids, harm[leading]);
  const droopMm = (1 - strength) * (LID_MM - LOWER_LID_MM) + strength * mullerLossMm(harm[leading], apraclonidine);
  const neededMm = 0.25 * droopMm + Math.max(0, CLEAR_MM - LID_MM + droopMm) / Math.max(strength, 0.1);
  lids.driveMm = ease(lids.driveMm, actsOn(inputs.lift, leading) ? 0 : clamp(neededMm, 0, MAX_DRIVE_MM), 0.25, stepS);
}

/** The levator works with the superior rectus, so it half follows an eye that a tether holds down. */
export function placeLids(
  pose: EyePose,
  lids: Lids,
  harm: SideHarm,
  eye: Eye,
  heldDownDeg: number,
  apraclonidine: number,
): void {
  'worklet';
  const upDeg = Math.min(pose.upDeg + heldDownDeg / 2, 35);
  const lagging = upDeg < 0 ? 1 - 0.6 * harm.tightLevator : 1;
  const mullerMm = mullerLossMm(harm, apraclonidine);
  const lowerMm =
    LOWER_LID_MM + pose.upDeg * (pose.upDeg > 0 ? 0.06 : 0.093) + 0.4 * mullerMm + 0.45 * pose.retractionMm;
  const openMm =
    healthyLidMm(upDeg * lagging) +
    lids.driveMm +
    2.2 * Math.max(harm.tightLevator, harm.posteriorCommissure) +
    2.5 * harm.neuromuscularJunction * lids.twitch -
    mullerMm -
    0.7 * pose.retractionMm;
  const lidMm = mix(lowerMm, clamp(openMm, lowerMm, 11), levatorStrength(lids, harm));
  pose.lowerLidMm = lowerMm;
  pose.lidMm = mix(lidMm, Math.max(lidMm, LIFTED_MM), lids.lifted[eye]);
}

/** One blink in every few seconds, at a moment that differs each time. It shuts faster than it opens. */
export function blinkAt(seconds: number): number {
  'worklet';
  const count = Math.floor(seconds / BLINK_EVERY_S);
  const part = (seconds - (count + 0.9 - 0.5 * ((count * 0.618) % 1)) * BLINK_EVERY_S) / BLINK_S;
  if (part <= 0 || part >= 1) return 0;
  return Math.sin(Math.PI * Math.pow(part, 0.65)) ** 2;
}
