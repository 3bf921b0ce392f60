import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { Drawing } from '@/device/drawing/painter';
import { Painting } from '@/device/drawing/Painting';
import { Direction } from '@/ui/Direction';

import { AT_REST } from '../physiology/pose';
import { DEFAULT_FACE, EYE_OFFSET_MM, type FaceId } from './faces';
import { paintEyes, paintSkin } from './paintFace';
import { portraitOf } from './portrait';

export const EYE_MM = { width: 36, height: 26 };

interface Props {
  pupilMm: number;
  pxPerMm: number;
  face?: FaceId;
}

/** Their right eye at true size, looking straight ahead. Its pupil is the middle of the picture. */
export function StillEye({ pupilMm, pxPerMm, face = DEFAULT_FACE }: Props): ReactNode {
  const { t } = useTranslation();
  const { scale } = useWindowDimensions();
  const [x, y] = [EYE_MM.width, EYE_MM.height].map((mm) => Math.round((mm * pxPerMm) / 2));
  const drawing: Drawing = {
    key: `eye ${face} ${pupilMm} ${pxPerMm}`,
    widthPx: 2 * x,
    heightPx: 2 * y,
    paint(painter) {
      const portrait = portraitOf(face, scale * pxPerMm);
      const frame = { x: x + EYE_OFFSET_MM * pxPerMm, y, pxPerMm };
      paintSkin(painter, portrait, frame, AT_REST.head);
      paintEyes(painter, portrait, frame, { ...AT_REST, R: { ...AT_REST.R, pupilMm } });
    },
  };
  return (
    <Direction
      ltr
      accessible
      role="img"
      aria-label={t('model.oneEye')}
      testID="eye"
      style={{ width: 2 * x, height: 2 * y, overflow: 'hidden' }}
    >
      <Painting drawing={drawing} />
    </Direction>
  );
}
