// The app's drawings, and one for each thing that a painter can do. Bundled once for a phone and once for a browser.
import { paintSprite } from '@/device/drawing/sprite';
import { FACES } from '@/learn/face/faces';
import { paintFace } from '@/learn/face/paintFace';
import { AT_REST } from '@/learn/physiology/pose';
import { targetDrawing } from '@/stimulus/targetDrawing';
import { markedDrawing } from '@/tools/amsler/chart/paint';
import { drumDrawing } from '@/tools/optokinetic/drumDrawing';

const SIZE = { widthPx: 200, heightPx: 160 };
const BOX = { x: 20, y: 30, width: 150, height: 90 };
const STOPS = [
  [0, '#FF0000'],
  [0.3, '#00FF0080'],
  [1, '#0000FF'],
];

const SAMPLES = {
  outlines(painter) {
    painter.fill(BOX, '#808080');
    painter.fill({ cx: 60, cy: 60, r: 40, ry: 20 }, '#FF000080');
    painter.fill('M100 20h80v80h-80ZM120 40v40h40v-40Z', '#0000FF');
    painter.fill((pen) => {
      pen.moveTo(10, 150);
      pen.quadTo(40, 60, 90, 140);
      pen.cubicTo(120, 80, 150, 200, 190, 110);
      pen.lineTo(190, 155);
      pen.close();
    }, '#00C000');
    painter.fill('', '#FFFFFF');
  },
  strokes(painter) {
    painter.stroke('M20 20L100 60L30 90M60 130h.001', '#FF8000', 14);
    painter.stroke({ cx: 140, cy: 90, r: 45 }, '#00FFFF', 4, { dash: 12 });
    painter.stroke('M10 150H190', '#FFFFFF', 5);
    painter.stroke('M10 10H190', '#FFFFFF', 0);
  },
  gradients(painter) {
    painter.fill(BOX, { from: { x: 40, y: 30 }, to: { x: 150, y: 100 }, stops: STOPS });
    painter.scale(1, 0.5);
    painter.fill({ cx: 100, cy: 240, r: 70 }, { centre: { x: 90, y: 230 }, radius: 50, stops: STOPS }, { alpha: 0.7 });
  },
  'transforms and clips'(painter) {
    painter.save();
    painter.clip({ cx: 100, cy: 80, r: 60 });
    painter.translate(60, -10);
    painter.rotate(0.5);
    painter.transform(0.9, 0.3, -0.2, 0.6, 5, 9);
    painter.fill(BOX, '#FFFF00');
    painter.restore();
    painter.fill({ x: 0, y: 0, width: 30, height: 50 }, '#FF00FF');
  },
  finishes(painter) {
    painter.fill({ cx: 60, cy: 60, r: 30 }, '#FF0000');
    painter.fill(BOX, '#00FF00C0', { under: true, alpha: 0.5 });
    painter.scale(4, 4);
    painter.stroke('M25 10L42 30', '#FFFFFFC0', 5, { blur: 1 });
  },
  sprites(painter) {
    const sprite = paintSprite({ ...SIZE, paint: SAMPLES.outlines }, 2);
    painter.rotate(0.2);
    painter.sprite(sprite, { x: 30, y: -10, width: 170, height: 150 }, 0.8);
  },
};

const drum = (pattern, vertical) =>
  drumDrawing({ pattern, colorA: '#FFFFFF', colorB: '#102030' }, { vertical, periodPx: 47.3 }, SIZE);
const target = (shape) => targetDrawing({ shape, sizeMm: 20, color: '#E02020' }, 6.04);
const strokeOf = (kind, widthPx, ...points) => ({ kind, widthPx, points: points.map(([x, y]) => ({ x, y })) });
const strokes = [strokeOf('distorted', 4, [-4, -3], [0, 2], [5, -1]), strokeOf('missing', 25, [3, 4])];
const chart = (pattern) =>
  markedDrawing(
    { id: 'a', pattern, inverted: false, vertical: false, strokes, shown: [{ columns: 12, rows: 20 }] },
    { widthPx: 400, heightPx: 400 },
    2,
  );

const face = (id) => {
  const size = { widthPx: 300, heightPx: 160 };
  return { ...size, paint: (painter) => paintFace(painter, id, size, 2, AT_REST, { torchX: 1 }) };
};

const each = (names, make) => Object.fromEntries(names.map((name) => [name, make(name)]));

const DRAWINGS = {
  ...each(Object.keys(SAMPLES), (name) => ({ ...SIZE, paint: SAMPLES[name] })),
  ...each(['bars', 'checker', 'sine'], (pattern) => drum(pattern, false)),
  'upright sine': drum('sine', true),
  ...each(['dot', 'face', 'star', 'flower', 'ladybird'], target),
  ...Object.fromEntries(Object.keys(FACES).map((id) => [`the patient's face ${id}`, face(id)])),
  ...each(['grid', 'diagonals', 'dots', 'fine'], chart),
};

export const paintAll = () =>
  Object.entries(DRAWINGS).map(([name, drawing]) => ({ name, pixels: paintSprite(drawing, 2).pixels }));
