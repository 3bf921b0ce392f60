import type { Painter } from '@/device/drawing/painter';
import { DEGREE } from '@/optics/angles';
import { type Eye, EYES } from '@/optics/eye';
import type { Point, Size } from '@/optics/geometry';

import type { Head, Pose } from '../physiology/pose';
import { EYE_OFFSET_MM, type FaceId } from './faces';
import { EVERYWHERE, paintBeam, paintLidHolder, paintOccluder, paintPrism, paintTorch } from './instruments';
import { paintEye } from './lids';
import { type Portrait, portraitOf } from './portrait';

/** The least of the face that a picture shows: both eyes with their brows. */
export const BAND_MM = { width: 108, height: 46 };

const WALL = '#B9C2C0';
const DIM = '#1C0A0566';
/** The torch's pool shows faintly in a bright room too. */
const BRIGHT = '#1C0A051F';
/** Each half of the face slopes back from the midline, as a folded card does, which makes a turn look solid. */
const SLOPE = 0.34;
/** From the axes of the neck to the eyes, shortened so that they stay in the picture. */
const NECK_MM = 20;

/** Where the examiner's hand has put things. What is left out lies at the eye that the pose's inputs name. */
export interface Held {
  /** 1 is before their right eye, -1 before their left, and null is put away. */
  torchX?: number | null;
  occluderX?: number | null;
  seeThrough?: boolean;
  /** Time stands still, and must not do so in the middle of a blink. */
  paused?: boolean;
}

/** Where a face lies in a picture: the point midway between its pupils, and its scale. */
export interface Frame extends Point {
  pxPerMm: number;
  /** How far the face rises as it tilts, so that a flat picture keeps the lower eye. */
  risePx?: number;
}

/** How the face fills a picture of this size. */
export function framing({ widthPx, heightPx }: Size): Frame {
  const pxPerMm = Math.min(widthPx / BAND_MM.width, heightPx / BAND_MM.height);
  const y = 27 * pxPerMm + 0.24 * (heightPx - BAND_MM.height * pxPerMm);
  return { pxPerMm, x: widthPx / 2, y, risePx: Math.max(0, y - heightPx / 2) };
}

/** Their right is the viewer's left. */
function sideOf(eye: Eye | 'both' | null): number | null {
  'worklet';
  return eye === 'R' ? 1 : eye === 'L' ? -1 : null;
}

/** The share of its width that one half of the face shows. */
function narrowingOf(side: number, turnDeg: number): number {
  'worklet';
  return Math.cos(turnDeg * DEGREE) - SLOPE * Math.sin(side * turnDeg * DEGREE);
}

/** Makes either half of the face lie as their right half does when it faces the viewer. */
function enterHalf(painter: Painter, side: number, { turnDeg, chinDeg }: Head) {
  'worklet';
  const chin = chinDeg * DEGREE;
  painter.save();
  painter.transform(side * narrowingOf(side, turnDeg), -0.5 * SLOPE * Math.sin(chin), 0, Math.cos(chin), 0, 0);
}

function paintHead(painter: Painter, { parts }: Portrait, head: Head) {
  'worklet';
  for (const side of [1, -1]) {
    enterHalf(painter, side, head);
    painter.sprite(parts.halfHead.sprite, parts.halfHead.box);
    painter.sprite(parts.brow.sprite, parts.brow.box);
    painter.restore();
  }
  // The nose stands further out the lower it gets.
  const turn = head.turnDeg * DEGREE;
  const chin = head.chinDeg * DEGREE;
  painter.save();
  painter.transform(Math.cos(turn), 0, -0.3 * Math.sin(turn), Math.cos(chin) - 0.3 * Math.sin(chin), 0, 0);
  painter.sprite(parts.nose.sprite, parts.nose.box);
  painter.restore();
}

function paintSide(painter: Painter, portrait: Portrait, pose: Pose, eye: Eye, blink: number) {
  'worklet';
  const { head, inputs } = pose;
  const side = sideOf(eye)!;
  const lifted = inputs.lift === eye || inputs.lift === 'both';
  enterHalf(painter, side, head);
  painter.translate(-EYE_OFFSET_MM, 0);
  paintEye(painter, portrait, pose[eye], lifted ? 0 : blink, {
    nasalRad: -side * pose[eye].rightDeg * DEGREE,
    downRad: -pose[eye].upDeg * DEGREE,
    viewerNasalRad: side * head.turnDeg * DEGREE,
    viewerDownRad: head.chinDeg * DEGREE,
    narrowing: narrowingOf(side, head.turnDeg),
    lit: inputs.torch === eye || inputs.torch === 'both' ? 1 : 0,
  });
  if (lifted) paintLidHolder(painter, pose[eye].lidMm);
  if (inputs.prism?.eye === eye) paintPrism(painter, inputs.prism);
  painter.restore();
}

function paintHeld(painter: Painter, { head, inputs }: Pose, held: Held) {
  'worklet';
  const { occluderX = sideOf(inputs.cover), torchX = sideOf(inputs.torch), seeThrough = false } = held;
  const at = (x: number, paint: () => void) => {
    painter.save();
    painter.translate(-EYE_OFFSET_MM * x * narrowingOf(Math.sign(x), head.turnDeg), 0);
    paint();
    painter.restore();
  };
  const occluders = inputs.cover === 'both' ? [1, -1] : occluderX === null ? [] : [occluderX];
  for (const x of occluders) at(x, () => paintOccluder(painter, seeThrough));
  const dim = inputs.room === 'dim' && inputs.torch !== 'both';
  if (torchX !== null) {
    // Between the eyes it still shines, on the nose.
    const on = inputs.torch !== null || Math.abs(torchX) < 0.9;
    at(torchX, () => {
      if (on) paintBeam(painter, dim ? DIM : BRIGHT);
      paintTorch(painter, on);
    });
    if (on) return;
  }
  if (dim) painter.fill(EVERYWHERE, DIM);
}

/** Scales to mm about the point midway between the pupils, and follows the head. */
function enterHead(painter: Painter, { x, y, pxPerMm, risePx = 0 }: Frame, { tiltDeg, turnDeg, chinDeg }: Head) {
  'worklet';
  painter.save();
  painter.translate(x, y - risePx * Math.min(1, Math.abs(tiltDeg) / 30));
  painter.scale(pxPerMm, pxPerMm);
  painter.rotate(-tiltDeg * DEGREE);
  painter.translate(-NECK_MM * Math.sin(turnDeg * DEGREE), -NECK_MM * Math.sin(chinDeg * DEGREE));
}

/** All that changes only when the head moves. It covers the surface. */
export function paintSkin(painter: Painter, portrait: Portrait, frame: Frame, head: Head): void {
  'worklet';
  enterHead(painter, frame, head);
  painter.fill(EVERYWHERE, WALL);
  paintHead(painter, portrait, head);
  painter.restore();
}

/** The eyes, and what the examiner holds before them. */
export function paintEyes(painter: Painter, portrait: Portrait, frame: Frame, pose: Pose, held: Held = {}): void {
  'worklet';
  enterHead(painter, frame, pose.head);
  for (const eye of EYES) paintSide(painter, portrait, pose, eye, held.paused ? 0 : pose.blink);
  paintHeld(painter, pose, held);
  painter.restore();
}

/** A still picture of the patient, of this size, with its corner at the origin. */
export function paintFace(
  painter: Painter,
  face: FaceId,
  size: Size,
  pixelsPerPx: number,
  pose: Pose,
  held?: Held,
): void {
  const frame = framing(size);
  const portrait = portraitOf(face, pixelsPerPx * frame.pxPerMm);
  painter.save();
  painter.clip({ x: 0, y: 0, width: size.widthPx, height: size.heightPx });
  paintSkin(painter, portrait, frame, pose.head);
  paintEyes(painter, portrait, frame, pose, held);
  painter.restore();
}
