// The lids of their right eye. The origin is the pupil's centre in straight gaze, and the nose lies towards +x.
import type { Painter, Pen } from '@/device/drawing/painter';
import { clamp } from '@/optics/geometry';

import { type EyePose, LID_MM } from '../physiology/pose';
import { createRandom, faded, glow, onCubic, type FacePart, traceHair } from './brush';
import { ARM_MM, type Globe, paintGlobe, paintReflex } from './globe';
import type { Portrait } from './portrait';

// Each margin is three cubic curves, from the outer corner to the inner one. The last goes round the caruncle.
const XS = [-13.8, -11.2, -6.6, 0, 5, 8.6, 11.4, 12.9, 14.3, 14.8];
/** How far each point of the lower margin sags, and how far the upper one stands from it, as shares of the middle's. */
const SAG = [0, 0.56, 1.08, 1, 0.94, 0.6, 0.33, 0.2, 0.26, 0];
const GAP = [0, 0.53, 1.01, 1, 0.99, 0.72, 0.37, 0.19, 0.2, 0];
/** The line between the corners, under the pupil. The crease rises from it. */
const CORNERS_MM = 1.3;

interface Margins {
  xs: number[];
  upper: number[];
  lower: number[];
}

function marginsOf(upperMm: number, lowerMm: number, slantMm: number, corneaMm: number): Margins {
  'worklet';
  const lower = XS.map((x, i) => CORNERS_MM + (0.048 + slantMm / 20) * x + SAG[i] * (-lowerMm - CORNERS_MM));
  return {
    // The cornea carries the lids' widest point along with it.
    xs: XS.map((x, i) => x + 0.16 * corneaMm * GAP[i] ** 2),
    lower,
    upper: lower.map((y, i) => y - GAP[i] * Math.max(0, upperMm - lowerMm)),
  };
}

function trace(pen: Pen, xs: number[], ys: number[]) {
  'worklet';
  pen.moveTo(xs[0], ys[0]);
  for (let i = 1; i < xs.length; i += 3) pen.cubicTo(xs[i], ys[i], xs[i + 1], ys[i + 1], xs[i + 2], ys[i + 2]);
}

/** The area between two lines that share their ends. */
function between(xs: number[], out: number[], back: number[]) {
  'worklet';
  return (pen: Pen) => {
    trace(pen, xs, out);
    for (let i = xs.length - 2; i > 0; i -= 3)
      pen.cubicTo(xs[i], back[i], xs[i - 1], back[i - 1], xs[i - 2], back[i - 2]);
    pen.close();
  };
}

/** Where each lash grows, from 0 at the outer corner to 1, with its own length and lean. */
function growLashes(count: number): number[][] {
  const random = createRandom();
  return Array.from({ length: count }, (_, i) => {
    const place = (0.97 * (i + random(0.1, 0.9))) / count;
    const length = random(0.65, 1.1) * (0.3 + 0.7 * Math.sin(Math.PI * (0.14 + 0.84 * place) ** 0.8));
    return [place, length, 1.8 * (place - 0.68) + random(-0.3, 0.3)];
  });
}

const UPPER_LASHES = growLashes(60);
const LOWER_LASHES = growLashes(22);

/** `rise` is 1 for lashes that curl up, and -1 for those that hang. */
function traceLashes(pen: Pen, lashes: number[][], xs: number[], ys: number[], lengthMm: number, rise: number) {
  'worklet';
  for (const [place, share, lean] of lashes) {
    const first = place < 0.5 ? 0 : 3;
    const t = (2 * place) % 1;
    const mm = share * lengthMm;
    const course = [0.6 * lean * mm, (0.14 - 0.34 * rise) * mm, lean * mm, -rise * mm * (0.88 - 0.3 * Math.abs(lean))];
    traceHair(pen, onCubic(xs, first, t), onCubic(ys, first, t), course, 0.04 * lengthMm + 0.06);
  }
}

/** The light on the eyeball's roundness under a lowered lid. It is stretched from the crease to the lashes. */
export const LID: FacePart = {
  box: { x: -9, y: -5, width: 18, height: 10 },
  soft: true,
  paint: (painter, { light }) => glow(painter, [0, 0, 9, 4.6], light, 0.62),
};

/** The crease's shading, as crescents from its line: how far each reaches up, and its strength. */
const CREASE = [
  [1.3, 0.05],
  [0.8, 0.06],
  [0.45, 0.12],
  [0.24, 0.48],
  [-0.22, 0.2],
  [-0.5, 0.09],
  [-0.85, 0.07],
  [-1.3, 0.05],
];
const CREASE_XS = [-16.6, -13, -7.5, 0.3, 6.5, 11.5, 14.6];
/** The share of its height that each point of the crease has. */
const CREASE_RISE = [0.13, 0.67, 1, 1, 1, 0.71, 0.18];

function paintFolds(painter: Painter, { looks, parts }: Portrait, upperMm: number, sunkMm: number) {
  'worklet';
  const creaseMm = Math.max(upperMm + 1.3, looks.creaseMm + 0.22 * (upperMm - LID_MM));
  const lowered = clamp((LID_MM - 0.5 - upperMm) / 6, 0, 1);
  const lidBox = { ...parts.lid.box, y: -creaseMm - 0.5, height: creaseMm - upperMm + 1.5 };
  if (lowered > 0) painter.sprite(parts.lid.sprite, lidBox, lowered);

  const slope = looks.slantMm / 20 + 0.02;
  const line = CREASE_XS.map((x, i) => CORNERS_MM + slope * x - CREASE_RISE[i] * (creaseMm + CORNERS_MM));
  // A sunken eye deepens it.
  const depth = (1 - 0.6 * lowered) * (1 + 0.3 * sunkMm);
  for (const [mm, strength] of CREASE) {
    const edge = line.map((y, i) => (i % 6 === 0 ? y : y - mm));
    painter.fill(between(CREASE_XS, line, edge), faded(looks.shade, strength * depth));
  }
}

/** One eye with its lids and lashes, over skin that is already painted. */
export function paintEye(painter: Painter, portrait: Portrait, eye: EyePose, blink: number, globe: Globe): void {
  'worklet';
  const { lash, margin, shade, lashMm, slantMm } = portrait.looks;
  const lowerMm = eye.lowerLidMm;
  const upperMm = Math.max(lowerMm, eye.lidMm + blink * (lowerMm - eye.lidMm));
  const { xs, upper, lower } = marginsOf(upperMm, lowerMm, slantMm, ARM_MM * Math.sin(globe.nasalRad));
  const upperLine = (pen: Pen) => trace(pen, xs, upper);
  const lowerLine = (pen: Pen) => trace(pen, xs, lower);
  const open = Math.min(1, (upperMm - lowerMm) / 3);

  paintFolds(painter, portrait, upperMm, eye.retractionMm);
  const beyond = (line: number[], mm: number) => line.map((y, i) => y + mm * Math.sqrt(GAP[i]));
  for (const mm of [1.7, 1.3, 0.9]) painter.fill(between(xs, upper, beyond(upper, -mm)), faded(shade, 0.13));

  const rim = beyond(lower, 0.72 * open);
  for (const mm of [1.5, 1.1, 0.75, 0.45]) painter.fill(between(xs, lower, beyond(rim, mm)), faded(shade, 0.075));
  painter.fill(between(xs, lower, beyond(rim, 0.16)), faded(margin, 0.45));
  painter.fill(between(xs, lower, beyond(rim, -0.12)), faded(margin, 0.8));
  if (open > 0) {
    painter.save();
    painter.clip(between(xs, upper, lower));
    paintGlobe(painter, portrait, eye, globe);
    // The upper lid's shadow, in steps too faint to tell apart.
    for (const mm of [0.45, 0.75, 1.05, 1.35, 1.7, 2.1]) {
      painter.fill(between(xs, upper, beyond(upper, mm * (1 + 0.25 * eye.retractionMm))), '#2B1A1614');
    }
    painter.fill(between(xs, lower, beyond(lower, -0.32)), '#6B403A38');
    paintReflex(painter, globe);
    painter.restore();
    painter.stroke(lowerLine, faded(shade, 0.4), 0.12);
  }
  painter.fill((pen) => traceLashes(pen, LOWER_LASHES, xs, rim, 0.55 * lashMm, -1), faded(lash, 0.55));

  const roots = upper.map((y, i) => y - (i < 6 ? 0.5 * Math.sqrt(GAP[i]) : 0.1 * GAP[i]));
  painter.stroke(upperLine, faded(shade, 0.85), 0.2);
  painter.fill(between(xs, upper, roots), faded(lash, 0.8));
  const rise = clamp((upperMm - 1) / 2.2, -1, 1);
  const bed = upper.map((y) => y - 0.25);
  painter.fill((pen) => traceLashes(pen, UPPER_LASHES, xs, bed, lashMm, rise), faded(lash, 0.88));
}
