import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Drawing, type Painter, wholeOf } from '@/device/drawing/painter';
import { Painting } from '@/device/drawing/Painting';
import type { Eye } from '@/optics/eye';
import type { Point } from '@/optics/geometry';

import { fieldSigns } from '../physiology/fieldFindings';
import { fieldLoss, seenAt } from '../physiology/fields';
import { type Harm, harmOf, type Lesion, writeLesions } from '../physiology/lesions';
import type { Gaze } from '../physiology/pose';
import { nameOfEye } from './words';

/** The chart reaches this far from its dot, with a line at every degree. */
const REACH_DEG = 10;
const PIECE_DEG = 0.25;
const SHADES = 8;
const [PAPER, INK] = ['#FFFFFF', '#000000'];

/** What is lost is missing, not black: its lines fade into the paper. */
function paintChart(painter: Painter, harm: Harm, eye: Eye, sidePx: number): void {
  const pxPerDeg = sidePx / (2 * REACH_DEG + 1);
  const pointOf = (place: Gaze): Point => {
    const { rightDeg, upDeg } = seenAt(harm, eye, place);
    return { x: sidePx / 2 + rightDeg * pxPerDeg, y: sidePx / 2 - upDeg * pxPerDeg };
  };
  const pieces = Array.from({ length: SHADES + 1 }, (): [Point, Point][] => []);
  for (let line = -REACH_DEG; line <= REACH_DEG; line++) {
    const across = (deg: number) => ({ rightDeg: deg, upDeg: line });
    const upright = (deg: number) => ({ rightDeg: line, upDeg: deg });
    for (const at of [across, upright]) {
      for (let deg = -REACH_DEG; deg < REACH_DEG; deg += PIECE_DEG) {
        const left = 1 - fieldLoss(harm, eye, at(deg + PIECE_DEG / 2));
        pieces[Math.round(SHADES * left)].push([pointOf(at(deg)), pointOf(at(deg + PIECE_DEG))]);
      }
    }
  }
  pieces.forEach((shade, index) => {
    if (index === 0 || shade.length === 0) return;
    const lines = shade.map(([from, to]) => `M${from.x} ${from.y}L${to.x} ${to.y}`).join('');
    painter.stroke(lines, INK, Math.max(0.6, sidePx / 260), { alpha: index / SHADES });
  });
  const middle = { rightDeg: 0, upDeg: 0 };
  const { x, y } = pointOf(middle);
  painter.fill({ cx: x, cy: y, r: Math.max(1.8, 0.35 * pxPerDeg) }, INK, { alpha: 1 - fieldLoss(harm, eye, middle) });
}

interface Props {
  lesions: readonly Lesion[];
  eye: Eye;
  sidePx: number;
}

/** An Amsler chart as one of the patient's eyes sees it: their right is on the right. */
export function SeenChart({ lesions, eye, sidePx }: Props): ReactNode {
  const { t } = useTranslation();
  const drawing: Drawing = {
    key: `seen chart ${writeLesions(lesions)} ${eye} ${sidePx}`,
    widthPx: sidePx,
    heightPx: sidePx,
    paint(painter) {
      painter.fill(wholeOf(drawing), PAPER);
      paintChart(painter, harmOf(lesions), eye, sidePx);
    },
  };
  const words = [
    t('help.amsler', { eye: nameOfEye(eye) }),
    ...fieldSigns(lesions, eye).map((sign) => t(`finding.${sign}`, { size: '' })),
  ];
  return (
    <View accessible role="img" aria-label={words.join(' · ')} testID={`seen-${eye}`}>
      <Painting drawing={drawing} />
    </View>
  );
}
