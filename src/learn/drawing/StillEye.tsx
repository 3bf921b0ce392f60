import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDerivedValue } from 'react-native-reanimated';

import { Direction } from '@/ui/Direction';

import { AT_REST } from '../physiology/old/pose';
import { DrawnEye } from './DrawnEye';
import { SKIN } from './lids';

export const EYE_MM = { width: 36, height: 26 };

/** One eye at true size, looking straight ahead. Its pupil is the middle of the picture. */
export function StillEye({ pupilMm, pxPerMm }: { pupilMm: number; pxPerMm: number }): ReactNode {
  const { t } = useTranslation();
  const pose = useDerivedValue(() => ({ ...AT_REST, pupilMm }));
  const [left, top] = [EYE_MM.width, EYE_MM.height].map((mm) => Math.round((mm * pxPerMm) / 2));
  return (
    <Direction
      ltr
      accessible
      role="img"
      aria-label={t('model.oneEye')}
      testID="eye"
      style={{ width: 2 * left, height: 2 * top, overflow: 'hidden', backgroundColor: SKIN }}
    >
      <DrawnEye eye="right" pose={pose} pxPerMm={pxPerMm} left={left} top={top} />
    </Direction>
  );
}
