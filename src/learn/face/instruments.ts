// What the examiner holds before the face. The origin of each is the pupil that it serves, and lengths are in mm.
import type { Painter } from '@/device/drawing/painter';

import type { Prism } from '../physiology/inputs';

const ORIGIN = { x: 0, y: 0 };
/** More than any picture shows. */
export const EVERYWHERE = { x: -300, y: -300, width: 600, height: 600 };

export function paintOccluder(painter: Painter, seeThrough: boolean): void {
  'worklet';
  const paddle = { cx: 0, cy: 0, r: 23, ry: 21 };
  painter.fill('M-5 20Q-3.6 26-3.6 32V130H3.6V32Q3.6 26 5 20Z', '#26231F');
  painter.stroke('M-2 30V130', '#FFFFFF26', 0.7);
  const stops = [[0, '#3D3933'] as const, [1, '#1F1C19'] as const];
  painter.fill(paddle, seeThrough ? '#E9EEF04D' : { from: { x: -16, y: -20 }, to: { x: 12, y: 20 }, stops });
  painter.stroke(paddle, '#26231F', 1.4);
  painter.stroke('M-19.6-6A21 19 0 0 1-6-18', seeThrough ? '#FFFFFFA6' : '#FFFFFF2E', 0.7);
}

/** Its base is the thick, dark edge. The nose lies towards +x. */
export function paintPrism(painter: Painter, { base, dioptres }: Prism): void {
  'worklet';
  const quarterTurns = { in: 0, down: 1, out: 2, up: 3 }[base];
  const glass = { x: -18, y: -18, width: 36, height: 36 };
  const baseMm = 1 + dioptres / 14;
  painter.save();
  painter.rotate((quarterTurns * Math.PI) / 2);
  const stops = [[0, '#DDF0F500'] as const, [1, '#9CCBDA33'] as const];
  painter.fill(glass, { from: { x: -18, y: 0 }, to: { x: 18, y: 0 }, stops });
  painter.fill({ ...glass, x: 18 - baseMm, width: baseMm }, '#2F5D6BB3');
  painter.stroke(glass, '#F4FBFDD9', 0.45);
  painter.restore();
}

/** A cotton bud that holds up the lid, whose margin is `lidMm` above the pupil. */
export function paintLidHolder(painter: Painter, lidMm: number): void {
  'worklet';
  painter.save();
  painter.translate(0, -lidMm - 4.2);
  painter.rotate(0.3);
  painter.fill({ cx: -1, cy: 0.9, r: 6.6, ry: 2.6 }, '#2B1A1633');
  painter.stroke('M-6 0H-110', '#D9BF94', 1.9);
  painter.fill('M-8-1C-4-1.6-1-2.5 2.4-2.4C6.4-2.3 6.4 2.3 2.4 2.4C-1 2.5-4 1.6-8 1Z', '#FBF9F4');
  painter.stroke('M-7 .8C-3 1.3-1 2 2.6 1.9', '#B9B2A666', 0.7);
  painter.restore();
}

/** A pen torch that shines from below. */
export function paintTorch(painter: Painter, on: boolean): void {
  'worklet';
  painter.fill('M-3.4 19H3.4L4.6 24V130H-4.6V24Z', '#3B3F46');
  painter.stroke('M-1.8 21L-2.6 24.5V130', '#FFFFFF40', 0.9);
  painter.fill({ x: -4.6, y: 26, width: 9.2, height: 1.6 }, '#B23A1C');
  painter.fill({ cx: 0, cy: 19, r: 3.4, ry: 1.3 }, '#AEB4BC');
  painter.fill({ cx: 0, cy: 19, r: 2.6, ry: 0.85 }, on ? '#FFF6D8' : '#5A5E66');
}

/** Darkens all but the pool of light round the origin. `gloom` is the colour beyond it. */
export function paintBeam(painter: Painter, gloom: string): void {
  'worklet';
  // A gradient costs many times what a plain colour does, so it fills no more than the pool. Even stops cost least.
  const stops = ['#FFF2C800', '#FFF2C804', '#FFF2C82A', '#C8B48C28', gloom].map((ink, i) => [i / 4, ink] as const);
  painter.fill({ cx: 0, cy: 0, r: 20 }, { centre: ORIGIN, radius: 20, stops });
  painter.fill('M-300-300H300V300H-300ZM20 0A20 20 0 1 0-20 0A20 20 0 1 0 20 0Z', gloom);
}
