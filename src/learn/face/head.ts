// The still parts of the head. The origin lies midway between the pupils, and the viewer's left is their right.
import type { Painter } from '@/device/drawing/painter';

import { faded, glow, onCubic, type FacePart, type Random, traceHair } from './brush';
import { EYE_OFFSET_MM, type Looks } from './faces';

const OUTLINE = 'M5-80H-60C-67-55-66-30-66.5-10C-69 6-69 20-66 38C-63 62-56 82-40 100H5Z';
const HAIRLINE = 'M2-66C-22-68-42-64-51-52C-57-43-57-34-61-24C-64-16-65-6-66 8';
const HAIR = `${HAIRLINE}C-69 6-70-2-74-4C-81-24-82-56-68-80H2Z`;
const EAR = 'M-66 2C-69-8-78-9-79 2C-80 14-76 26-73 34C-71 43-65 44-64 38Z';

function paintEar(painter: Painter, { skin, shade, blush, light }: Looks) {
  painter.fill(EAR, skin);
  painter.save();
  painter.clip(EAR);
  painter.fill(EAR, blush, { alpha: 0.25 });
  painter.stroke('M-67 0V40', shade, 6, { alpha: 0.7, blur: 2 });
  painter.stroke('M-70 1C-73-4-76-2-76 4C-76 14-73 22-70 29', shade, 1.6, { alpha: 0.6, blur: 0.7 });
  painter.stroke('M-73-5C-79-5-79 6-77 16', light, 1.2, { alpha: 0.4, blur: 0.6 });
  painter.restore();
}

function paintRelief(painter: Painter, { shade, light, blush, bridge, creaseMm }: Looks) {
  // The head turns away from the light towards the temple and the jaw.
  glow(painter, [-76, 10, 36, 150], shade, 0.72);
  glow(painter, [-63, -20, 15, 24], shade, 0.2);
  glow(painter, [-60, 56, 20, 36, -0.5], shade, 0.34);
  glow(painter, [0, -40, 52, 26], light, 0.5);
  // The cheek.
  glow(painter, [-39, 30, 32, 27], blush, 0.24);
  glow(painter, [-37, 21, 25, 13, 0.2], light, 0.42);
  painter.stroke('M-19 39C-25 46-30 54-32 65', shade, 3, { alpha: 0.15, blur: 2.8 });
  // The socket: deepest beside the nose and under the brow, with the brow's bone catching the light.
  glow(painter, [-31, -2, 27, 19], shade, 0.2);
  glow(painter, [-16, -6, 9, 13, -0.35], shade, 0.44 * bridge);
  glow(painter, [-27, -10.5, 17, 5.5, -0.08], shade, 0.24 * bridge);
  glow(painter, [-31, -creaseMm, 15, 2.6], shade, 0.16);
  glow(painter, [-47, -1, 8, 8], shade, 0.24);
  glow(painter, [-42, -12.5, 11, 4, -0.25], light, 0.46);
  glow(painter, [-28, -27, 22, 6], light, 0.24);
  glow(painter, [-13.4, 2, 4.4, 6], light, 0.18);
  for (const x of [-42.5, -19.5]) glow(painter, [x, -2.5, 6, 6], shade, 0.22);
  // The roll of the lower lid, and the trough under it.
  painter.fill('M-44 4.5Q-32 11.5-21 5.5Q-32 3-44 4.5Z', shade, { alpha: 0.2, blur: 0.7 });
  painter.fill('M-42 6.6Q-32 10.2-22 6.6Q-32 12.2-42 6.6Z', light, { alpha: 0.34, blur: 0.5 });
  painter.fill('M-44.5 6Q-33 14-19 5.4Q-33 15.3-44.5 6Z', shade, { alpha: 0.3, blur: 0.4 });
  glow(painter, [-21, 9.5, 12, 4.6, -0.62], shade, 0.19);
  glow(painter, [-33, 13, 15, 3, 0.12], shade, 0.1);
}

function paintMouth(painter: Painter, { lip, shade, light, noseWidth }: Looks) {
  const full = noseWidth ** 1.5;
  const parting = 'M3 69C-4 69.6-6 67.8-11 68C-16 68.2-20 68.8-25 68';
  glow(painter, [0, 55, 3.6, 8], shade, 0.2);
  glow(painter, [-5, 56, 2.6, 7], light, 0.3);
  glow(painter, [0, 77 + 6 * full, 19, 5], shade, 0.45);
  painter.fill(`${parting}C-18 ${68 + 8 * full} -10 ${69 + 10 * full} 3 ${69 + 9.4 * full}Z`, lip, { blur: 0.6 });
  const bow = 68 - 6.4 * full;
  const upper = `${parting}C-18 66-11 ${bow} -5.5 ${bow}C-3 ${bow} -2 ${bow + 1.2} 0 ${bow + 1.2}H3Z`;
  painter.fill(upper, lip, { blur: 0.45 });
  painter.fill(upper, shade, { alpha: 0.3, blur: 0.7 });
  glow(painter, [0, 73.5, 13, 3], light, 0.4);
  painter.stroke(parting, shade, 1, { blur: 0.4 });
  glow(painter, [-25.5, 68, 4, 3.4], shade, 0.4);
}

function paintHair(painter: Painter, { hair, shade }: Looks, random: Random) {
  painter.fill(HAIR, hair, { blur: 0.9 });
  for (let i = 0; i < 700; i++) {
    // Combed back from the hairline.
    const t = random(0, 1);
    const depth = random(-1.5, 9);
    const x = onCubic([0, -62, -60, -66], 0, t) - depth * t;
    const y = onCubic([-66, -72, -38, 4], 0, t) - depth * (1 - t);
    const [dx, dy] = [-random(3, 7) * Math.sin(Math.PI * t ** 0.6) - 1, -random(7, 15)];
    const ink = i % 4 ? faded(hair, 0.45) : faded(shade, 0.4);
    painter.fill((pen) => traceHair(pen, x, y, [0.6 * dx, 0.4 * dy, dx, dy], 0.3), ink);
  }
}

/** Their right half, without eye, brow or nose. It runs a little past the midline, so that no seam shows. */
export const HALF_HEAD: FacePart = {
  box: { x: -84, y: -80, width: 85, height: 178 },
  soft: true,
  paint(painter, looks, random) {
    paintEar(painter, looks);
    painter.fill(OUTLINE, looks.skin);
    painter.save();
    painter.clip(OUTLINE);
    paintRelief(painter, looks);
    paintMouth(painter, looks);
    for (let i = 0; i < looks.freckles; i++) {
      const x = -Math.abs(random(-26, 26) + random(-26, 26)) - 2;
      const spot = { cx: x, cy: 21 + random(-7, 7) + random(-6, 6), r: random(0.14, 0.36) };
      painter.fill(spot, looks.shade, { alpha: random(0.04, 0.16) });
    }
    painter.stroke(HAIRLINE, looks.shade, 5, { alpha: 0.4, blur: 2.5 });
    painter.restore();
    painter.stroke(OUTLINE, looks.shade, 0.8, { alpha: 0.6, blur: 0.4 });
    paintHair(painter, looks, random);
  },
};

function paintHalfNose(painter: Painter, { shade, light, blush, bridge }: Looks) {
  glow(painter, [-11, 15, 8.5, 31, 0.06], shade, 0.13 + 0.14 * bridge);
  glow(painter, [-9, 33, 5, 8, 0.3], shade, 0.16);
  glow(painter, [-6, 38, 12, 9], blush, 0.24);
  // The wing, with the crease round it, and the shadow that it throws.
  painter.fill('M-11 30C-18 32-21 41-15.5 45.5C-18.5 40-16.5 34-11 30Z', shade, { alpha: 0.42, blur: 0.8 });
  glow(painter, [-17, 40, 6, 10], shade, 0.22);
  glow(painter, [-12.6, 37.5, 3.2, 4.2, 0.4], light, 0.36);
  painter.fill('M0 42.5C-4 42-7 39.8-11 41C-14 42-15 43-17 42.5C-16 46.5-10 46-7 47C-4 48.6-2 49 0 49Z', shade, {
    alpha: 0.46,
    blur: 1.2,
  });
  const nostril = 'M-3.8 45C-5 42.6-9 41.3-11.6 42.3C-13.2 43-12.6 44.6-11 44.5C-8.5 44.2-6 44.8-3.8 45Z';
  painter.fill(nostril, shade, { blur: 0.55 });
  painter.fill(nostril, '#2A100A', { alpha: 0.42, blur: 0.45 });
  painter.stroke('M-16.5 43.5C-15 45.8-12.5 46-10.5 45.8', shade, 0.5, { alpha: 0.45, blur: 0.35 });
}

/** Shading alone, so that it can slide over the skin as the head turns. */
export const NOSE: FacePart = {
  box: { x: -30, y: -18, width: 60, height: 76 },
  soft: true,
  paint(painter, looks) {
    for (const side of [1, -1]) {
      painter.save();
      painter.scale(side * looks.noseWidth, 1);
      paintHalfNose(painter, looks);
      painter.restore();
    }
    glow(painter, [0, 15, 5.5, 27], looks.light, 0.3 + 0.26 * looks.bridge);
    glow(painter, [0, 35.5, 7 * looks.noseWidth, 6], looks.light, 0.5);
    glow(painter, [0, 34.8, 2.6, 2.2], '#FFFFFF', 0.2);
  },
};

/** Their right brow. */
export const BROW: FacePart = {
  box: { x: -EYE_OFFSET_MM - 28, y: -30, width: 53, height: 22 },
  paint(painter, { hair, lash, browMm, archMm }, random) {
    const xs = [-11.5, -24, -42, -52];
    const ys = [-15.8, -17 - 0.7 * archMm, -18 - 1.5 * archMm, -14];
    const thickness = (t: number) => browMm * (1 - 0.85 * t ** 2.2);
    for (let t = 0.06; t < 1; t += 0.06) {
      glow(painter, [onCubic(xs, 0, t), onCubic(ys, 0, t), 5.5, 0.8 * thickness(t) + 0.6], hair, 0.3 * (1 - 0.5 * t));
    }
    for (const ink of [faded(hair, 0.5), faded(hair, 0.7), faded(lash, 0.5)]) {
      painter.fill((pen) => {
        for (let i = 0; i < 40 * browMm; i++) {
          const [t, across] = [random(0, 0.97), (random(-1, 1) + random(-1, 1)) / 1.6];
          // They stand up by the nose, lie down towards the temple, and lean in from both edges.
          const angle = 1.15 * Math.exp(-t * 8) + 0.36 - t ** 2 + 0.3 * across + random(-0.1, 0.1);
          const length = random(2.4, 4.4) * (1 - 0.3 * t);
          const to = (share: number, turn: number) => [
            -share * length * Math.cos(angle + turn),
            -share * length * Math.sin(angle + turn),
          ];
          const y = onCubic(ys, 0, t) + 0.5 * length * Math.sin(angle) + (across * thickness(t)) / 2;
          traceHair(pen, onCubic(xs, 0, t) + 1.2, y, [...to(0.5, 0.16), ...to(1, -0.1)], 0.11);
        }
      }, ink);
    }
  },
};
