// Their right eyeball. The origin is the pupil's centre in straight gaze, and the nose lies towards +x.
import type { Painter, Pen } from '@/device/drawing/painter';
import { DEGREE } from '@/optics/angles';

import type { EyePose } from '../physiology/pose';
import { createRandom, faded, glow, type FacePart, type Random } from './brush';
import type { Portrait } from './portrait';

const LIMBUS_MM = 11.7 / 2;
const GLOBE_MM = 12.2;
/** From the centre that the eye turns about to its pupil. */
export const ARM_MM = Math.sqrt(GLOBE_MM ** 2 - LIMBUS_MM ** 2);
/** The reflex stays with the light, so the pupil leaves it behind by 1 mm for each 11°. */
const REFLEX_LAG_MM = 5.2;
const PUPIL = '#050506';
/** As far as the lids ever open. */
const ORBIT = { x: -15, y: -14, width: 31, height: 28 };
const ROUNDNESS = [
  [0, 0.6],
  [0.1, 0.33],
  [0.2, 0.09],
  [0.3, 0],
  [0.72, 0],
  [0.84, 0.12],
  [1, 0.42],
];

const polar = (radius: number, angle: number): [number, number] => [radius * Math.cos(angle), radius * Math.sin(angle)];

const rings = (stops: [mm: number, colour: string][]) => {
  const [radius] = stops[stops.length - 1];
  return { centre: { x: 0, y: 0 }, radius, stops: stops.map(([mm, colour]) => [mm / radius, colour] as const) };
};

/** Wavy strands that run outwards. */
const strands = (random: Random, count: number, inner: number, outer: number) => (pen: Pen) => {
  for (let i = 0; i < count; i++) {
    const angle = (2 * Math.PI * (i + random(0, 1))) / count;
    const [from, to] = [inner + random(0, 0.35) * (outer - inner), outer - random(0, 0.3) * (outer - inner)];
    const at = (part: number) => polar(from + (to - from) * part, angle + random(-0.035, 0.035));
    pen.moveTo(...at(0));
    pen.cubicTo(...at(0.35), ...at(0.65), ...at(1));
  }
};

export const IRIS: FacePart = {
  box: { x: -6.6, y: -6.6, width: 13.2, height: 13.2 },
  paint(painter, { iris: { collar, middle, rim, strand }, lash }, random) {
    const stroma = rings([
      [2, collar],
      [3.4, middle],
      [4.5, middle],
      [LIMBUS_MM, rim],
    ]);
    painter.fill({ cx: 0, cy: 0, r: LIMBUS_MM }, stroma);
    painter.stroke(strands(random, 90, 1.8, 5.7), faded(rim, 0.55), 0.12);
    painter.stroke(strands(random, 130, 1.8, 5.6), faded(strand, 0.3), 0.055);
    painter.stroke(strands(random, 34, 2, 5.3), faded(strand, 0.4), 0.11);
    for (let i = 0; i < 13; i++) {
      const angle = (2 * Math.PI * (i + random(0, 0.8))) / 13;
      glow(painter, [...polar(random(3.4, 4.2), angle), random(0.6, 1.1), random(0.2, 0.36), angle], rim, 0.95);
    }
    // The cornea gathers light from above onto the lower iris.
    glow(painter, [0, 3.6, 4.6, 2.4], strand, 0.22);
    // A pale spoke and two freckles, by which to see the eye roll.
    glow(painter, [0, 4.2, 0.7, 1.7], strand, 0.55);
    for (const angle of [0, Math.PI]) {
      glow(painter, [...polar(4.4, angle), 1.5, 0.8, angle], strand, 0.45);
      glow(painter, [...polar(4.4, angle), 0.8, 0.5, angle], '#4A2410', 1);
    }
    const limbus = rings([
      [4.9, faded(rim, 0)],
      [5.45, faded(rim, 0.7)],
      [5.72, faded(lash, 0.72)],
      [LIMBUS_MM, faded(rim, 0.85)],
      [6.08, '#707C8848'],
      [6.55, '#8C98A400'],
    ]);
    painter.fill({ cx: 0, cy: 0, r: 6.55 }, limbus);
  },
};

/** The ring round the pupil, painted with a radius of 3 mm. It widens with the pupil. */
export const COLLARETTE: FacePart = {
  box: { x: -4, y: -4, width: 8, height: 8 },
  paint(painter, { iris: { collar, rim, strand } }, random) {
    const radii = Array.from({ length: 19 }, () => 3 + random(-0.15, 0.3));
    const scallops = (pen: Pen) => {
      const at = (step: number, mm: number) => polar(mm, (2 * Math.PI * step) / radii.length);
      pen.moveTo(...at(0, radii[radii.length - 1]));
      radii.forEach((mm, i) => pen.quadTo(...at(i + 0.5, 5.7 - mm), ...at(i + 1, mm)));
    };
    painter.fill(scallops, collar, { alpha: 0.75, blur: 0.35 });
    painter.stroke(scallops, strand, 0.12, { alpha: 0.22, blur: 0.06 });
    painter.stroke(strands(random, 60, 0.7, 3), faded(rim, 0.4), 0.07);
    painter.stroke(strands(random, 60, 0.9, 3.3), faded(strand, 0.32), 0.05);
  },
};

/** The semilunar fold and the caruncle, in the inner corner. */
export const CARUNCLE: FacePart = {
  box: { x: 7, y: -6, width: 9, height: 15 },
  paint(painter, { margin }) {
    glow(painter, [13, 2, 6, 12], '#D98A84', 0.45);
    painter.fill('M12.6-7Q9.4 1.5 12 10H16V-7Z', margin, { alpha: 0.9, blur: 0.25 });
    painter.fill('M13.4-1Q11 1.8 13 5H16V-1Z', '#B9625C', { alpha: 0.85, blur: 0.18 });
    glow(painter, [13.3, 1.9, 1.3, 1], margin, 1);
    glow(painter, [12.9, 1.7, 0.45, 0.3], '#FFFFFF', 0.7);
  },
};

/** Conjunctival vessels that run in towards the limbus, as points on the globe: x, y and z, and so on. */
function growVessels(): Record<'trunks' | 'twigs', number[][]> {
  const random = createRandom();
  const run = (bearing: number, fromDeg: number, toDeg: number, drift: number) =>
    Array.from({ length: 7 }, (_, i) => {
      const away = (fromDeg + ((toDeg - fromDeg) * i) / 6) * DEGREE;
      const around = bearing + (drift * i) / 6 + (i && random(-0.045, 0.045));
      return [...polar(GLOBE_MM * Math.sin(away), around), GLOBE_MM * Math.cos(away)];
    }).flat();
  const bearings = [0, 0.62, 1.7, 2.6, Math.PI, 3.65, 4.6, 5.75];
  return {
    trunks: bearings.map((bearing) => run(bearing, 100, random(33, 38), 0)),
    twigs: bearings.flatMap((bearing) => [run(bearing, 66, 36, 0.24), run(bearing, 80, 44, -0.26)]),
  };
}

const VESSELS = growVessels();

/** Where the globe's own x, y and z axes point once it has turned and rolled, as their x, y and z in turn. */
function turnedAxes(nasalRad: number, downRad: number, rollRad: number): number[] {
  'worklet';
  const x = Math.sin(nasalRad) * Math.cos(downRad);
  const y = Math.sin(downRad);
  const z = Math.cos(nasalRad) * Math.cos(downRad);
  // The shortest turn to that direction, which by Listing's law adds no roll of its own.
  const across = [1 - (x * x) / (1 + z), (-x * y) / (1 + z), -x];
  const down = [across[1], 1 - (y * y) / (1 + z), -y];
  const cos = Math.cos(rollRad);
  const sin = Math.sin(rollRad);
  return [
    ...across.map((part, i) => cos * part + sin * down[i]),
    ...across.map((part, i) => cos * down[i] - sin * part),
    x,
    y,
    z,
  ];
}

function traceVessels(pen: Pen, vessels: number[][], axes: number[]) {
  'worklet';
  for (const points of vessels) {
    let started = false;
    let lastX = 0;
    let lastY = 0;
    for (let i = 0; i < points.length; i += 3) {
      if (points[i] * axes[2] + points[i + 1] * axes[5] + points[i + 2] * axes[8] < 0) continue;
      const x = points[i] * axes[0] + points[i + 1] * axes[3] + points[i + 2] * axes[6];
      const y = points[i] * axes[1] + points[i + 1] * axes[4] + points[i + 2] * axes[7];
      if (started) pen.quadTo(lastX, lastY, (lastX + x) / 2, (lastY + y) / 2);
      else pen.moveTo(x, y);
      started = true;
      lastX = x;
      lastY = y;
    }
  }
}

function paintPupil(painter: Painter, { pupilMm, sectorMm }: EyePose) {
  'worklet';
  // A palsied sector lies up and towards the temple, and draws the pupil out that way.
  painter.save();
  painter.rotate(Math.PI / 4);
  const oval = { cx: -sectorMm / 2, cy: 0, r: pupilMm / 2 + sectorMm / 4, ry: pupilMm / 2 - sectorMm / 4 };
  painter.stroke(oval, '#4A2C1C80', 0.22);
  painter.fill(oval, PUPIL);
  painter.restore();
}

/** How an eye lies and is lit, in its own frame. */
export interface Globe {
  nasalRad: number;
  downRad: number;
  /** Where the viewer and the light are, which is not straight ahead of a head that has turned. */
  viewerNasalRad: number;
  viewerDownRad: number;
  /** How much narrower the turn makes this half of the face. A ball stays as wide. */
  narrowing: number;
  /** From 0 to 1, in the torch's beam. */
  lit: number;
}

/** White, vessels, iris and pupil. The caller clips them to the lids. */
export function paintGlobe(painter: Painter, { looks, parts }: Portrait, eye: EyePose, globe: Globe): void {
  'worklet';
  const { nasalRad, downRad, narrowing } = globe;
  const rollRad = eye.intorsionDeg * DEGREE;
  const axes = turnedAxes(nasalRad, downRad, rollRad);
  painter.fill(ORBIT, looks.sclera);
  painter.stroke((pen) => traceVessels(pen, VESSELS.trunks, axes), '#BE484499', 0.14);
  painter.stroke((pen) => traceVessels(pen, VESSELS.twigs, axes), '#C4544E52', 0.075);

  painter.save();
  const sunk = 1 - 0.02 * eye.retractionMm;
  painter.scale(sunk, sunk);
  const seen = turnedAxes(nasalRad - globe.viewerNasalRad, downRad - globe.viewerDownRad, rollRad);
  painter.transform(seen[0] / narrowing, seen[1], seen[3] / narrowing, seen[4], ARM_MM * axes[6], ARM_MM * axes[7]);
  painter.sprite(parts.iris.sprite, parts.iris.box);
  const collarMm = ((eye.pupilMm / 2 + 0.28 * (LIMBUS_MM - eye.pupilMm / 2)) * 4) / 3;
  painter.sprite(parts.collarette.sprite, { x: -collarMm, y: -collarMm, width: 2 * collarMm, height: 2 * collarMm });
  // The torch is what brings a dark iris out from its pupil.
  if (globe.lit > 0) painter.fill({ cx: 0, cy: 0, r: 5.4 }, looks.iris.strand, { alpha: 0.3 * globe.lit });
  paintPupil(painter, eye);
  painter.restore();
  // The ball curves away from the light towards both corners.
  const stops = ROUNDNESS.map(([at, alpha]) => [at, faded(looks.shade, alpha)] as const);
  painter.fill(ORBIT, { from: { x: -15, y: 0 }, to: { x: 15, y: 0 }, stops });
  painter.sprite(parts.caruncle.sprite, parts.caruncle.box);
}

/** The light's image in the cornea. It lies in the pupil's centre when the eye looks at the light. */
export function paintReflex(painter: Painter, globe: Globe): void {
  'worklet';
  const { nasalRad, downRad, viewerNasalRad, viewerDownRad, lit } = globe;
  const cx = (ARM_MM * Math.sin(nasalRad) - REFLEX_LAG_MM * Math.sin(nasalRad - viewerNasalRad)) * Math.cos(downRad);
  const cy = ARM_MM * Math.sin(downRad) - REFLEX_LAG_MM * Math.sin(downRad - viewerDownRad);
  painter.fill({ cx, cy, r: 0.47 + 0.08 * lit }, '#FFFFFF38');
  painter.fill({ cx, cy, r: 0.33 + 0.05 * lit }, '#FFFFFF');
}
