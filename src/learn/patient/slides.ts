// The patient as still pictures: the nine positions of gaze, and PNGs for slides.
import i18next, { t } from 'i18next';

import type { Painter } from '@/device/drawing/painter';
import { type Caption, encodePng } from '@/device/drawing/png';
import { share } from '@/device/files/sharer';
import type { Size } from '@/optics/geometry';
import { exportName } from '@/storage/exportName';

import { describeLesions } from '../chooser/describe';
import type { FaceId } from '../face/faces';
import { type Held, paintFace } from '../face/paintFace';
import type { Lesion } from '../physiology/lesions';
import { settledPose } from '../physiology/patient';
import type { Pose } from '../physiology/pose';
import { NINE_POSITIONS } from './examiner';
import { droopingLids, liftOf } from './lids';
import type { SetUp } from './setUp';

const SLIDE = { widthPx: 1920, heightPx: 1080 };
const MARGIN_PX = 30;

/** In reading order. As in a clinic's photographs, a drooping lid is held up in all but the middle one. */
export function ninePoses(lesions: readonly Lesion[]): Pose[] {
  const drooping = droopingLids(lesions);
  const lift = liftOf((eye) => drooping.includes(eye));
  return NINE_POSITIONS.map(({ name, gaze }) =>
    settledPose(lesions, { ...gaze, lift: name === 'centre' ? null : lift }),
  );
}

interface Picture extends Size {
  x: number;
  y: number;
  pose: Pose;
  held?: Held;
}

type Line = [text: string, x: number, y: number, sizePx: number, maxWidthPx: number];

function paintSlide(painter: Painter, face: FaceId, pictures: Picture[]) {
  painter.fill({ x: 0, y: 0, width: SLIDE.widthPx, height: SLIDE.heightPx }, '#FFFFFF');
  for (const { x, y, pose, held, ...size } of pictures) {
    painter.save();
    painter.translate(x, y);
    paintFace(painter, face, size, 1, pose, { ...held, paused: true });
    painter.restore();
  }
}

async function exportSlide(kind: string, { lesions, face }: SetUp, pictures: Picture[], lines: Line[]) {
  const [middle, width] = [SLIDE.widthPx / 2, SLIDE.widthPx - 2 * MARGIN_PX];
  const all: Line[] = [
    [describeLesions(lesions), middle, 26, 44, width],
    ...lines,
    [t('patient.illustration'), middle, SLIDE.heightPx - 44, 24, width],
  ];
  const captions = all.map(([text, x, y, sizePx, maxWidthPx]): Caption => ({
    text,
    x,
    y,
    sizePx,
    maxWidthPx,
    direction: i18next.dir(),
  }));
  const data = await encodePng({ ...SLIDE, paint: (painter) => paintSlide(painter, face, pictures) }, captions);
  await share({ data }, exportName({ kind, createdAt: new Date().toISOString(), extension: 'png' }));
}

/** Shares this moment as a slide, with the condition, the sides, and the words that mark it as an illustration. */
export function exportPicture(setUp: SetUp, pose: Pose, held: Held): Promise<void> {
  const picture = { x: MARGIN_PX, y: 96, widthPx: SLIDE.widthPx - 2 * MARGIN_PX, heightPx: 870, pose, held };
  return exportSlide(
    'model-patient',
    setUp,
    [picture],
    [
      [t('model.eye.right'), 0.22 * SLIDE.widthPx, 978, 34, 700],
      [t('model.eye.left'), 0.78 * SLIDE.widthPx, 978, 34, 700],
    ],
  );
}

export function exportSheet(setUp: SetUp): Promise<void> {
  const size = { widthPx: 612, heightPx: 264 };
  const pictures = ninePoses(setUp.lesions).map((pose, index) => ({
    x: MARGIN_PX + (index % 3) * (size.widthPx + 12),
    y: 96 + Math.floor(index / 3) * (size.heightPx + 46),
    pose,
    ...size,
  }));
  const lines = pictures.map(({ x, y }, index): Line => {
    const name = t(`model.position.${NINE_POSITIONS[index].name}`);
    return [name, x + size.widthPx / 2, y + size.heightPx + 7, 26, size.widthPx];
  });
  return exportSlide('nine-positions', setUp, pictures, lines);
}
