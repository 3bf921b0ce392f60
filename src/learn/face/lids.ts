// The lids of their right eye. The origin is the pupil's centre in straight gaze, and the nose lies towards +x.
import type { Painter, Pen } from '@/device/drawing/painter';

import { type EyePose, LID_MM } from '../physiology/pose';
import { createRandom, faded, glow, onCubic, type Part, traceHair } from './brush';
import { ARM_MM, type Globe, paintGlobe, paintReflex } from './globe';
import type { Portrait } from './portrait';

// Each margin is three cubic curves, from the outer corner to the inner one. The last goes round the caruncle.
const XS = [-13.8, -11.2, -6.6, 0, 5, 8.6, 11.4, 12.9, 14.3, 14.8];
/** How far each point of the lower margin sags, and how far the upper one stands from it, as shares of the middle's. */
const SAG = [0, 0.56, 1.08, 1, 0.94, 0.6, 0.33, 0.2, 0.26, 0];
const GAP = [0, 0.53, 1.01, 1, 0.99, 0.72, 0.37, 0.19, 0.2, 0];
/** The line between the corners, under the pupil. Folds stretch about it. */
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
  for (let i = 1; i < 9; i += 3) pen.cubicTo(xs[i], ys[i], xs[i + 1], ys[i + 1], xs[i + 2], ys[i + 2]);
}

/** The area between two lines that share their ends. */
function between(xs: number[], out: number[], back: number[]) {
  'worklet';
  return (pen: Pen) => {
    trace(pen, xs, out);
    for (let i = 8; i > 0; i -= 3) pen.cubicTo(xs[i], back[i], xs[i - 1], back[i - 1], xs[i - 2], back[i - 2]);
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

/** The upper lid's crease, painted 9 mm above the corners. */
export const CREASE: Part = {
  box: { x: -17.5, y: -12.8, width: 33, height: 12.4 },
  paint(painter, { shade, light }) {
    const fold = (depth: number) =>
      `M-16.6-1.2C-13-6-7.5-9 .3-9C6.5-9 11.5-6.4 14.6-1.6` +
      `C11.5 ${-6.4 - depth} 6.5 ${-9 - depth} .3 ${-9 - depth}C-7.5 ${-9 - depth} -13 ${-6 - depth} -16.6-1.2Z`;
    painter.fill(fold(2), shade, { alpha: 0.3, blur: 0.8 });
    painter.fill(fold(-1), shade, { alpha: 0.55, blur: 0.5 });
    painter.fill(fold(0.3), shade, { alpha: 0.72, blur: 0.11 });
    glow(painter, [-2, -10.6, 9, 1.2], light, 0.14);
  },
};

/** The roundness of the eyeball under the upper lid. It is stretched from the crease to the lashes. */
export const LID: Part = {
  box: { x: -17, y: -5, width: 34, height: 10 },
  soft: true,
  paint(painter, { shade, light }) {
    glow(painter, [0, 0, 9, 4.6], light, 0.62);
    for (const x of [-11, 11]) glow(painter, [x, 0.6, 5.6, 4.4], shade, 0.34);
  },
};

function paintFolds(painter: Painter, { looks, parts }: Portrait, upperMm: number, sunkMm: number) {
  'worklet';
  const creaseMm = Math.max(upperMm + 1.3, looks.creaseMm + 0.22 * (upperMm - LID_MM));
  const lowered = Math.min(1, Math.max(0, (LID_MM - 0.5 - upperMm) / 6));
  const lidBox = { x: -17, y: -creaseMm - 0.5, width: 34, height: creaseMm - upperMm + 1.5 };
  if (lowered > 0) painter.sprite(parts.lid.sprite, lidBox, lowered);
  const crease = (heightMm: number, alpha: number) => {
    painter.save();
    painter.transform(1, looks.slantMm / 20 + 0.02, 0, (heightMm + CORNERS_MM) / 9, 0, CORNERS_MM);
    painter.sprite(parts.crease.sprite, parts.crease.box, alpha);
    painter.restore();
  };
  crease(creaseMm, 1 - 0.62 * lowered);
  // A sunken eye deepens it.
  if (sunkMm > 0.05) crease(creaseMm + 0.8, Math.min(0.7, sunkMm / 4));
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
  const rise = Math.min(1, Math.max(-1, (upperMm - 1) / 2.2));
  const bed = upper.map((y) => y - 0.25);
  painter.fill((pen) => traceLashes(pen, UPPER_LASHES, xs, bed, lashMm, rise), faded(lash, 0.88));
}
