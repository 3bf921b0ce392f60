import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Point } from '@/optics/geometry';
import { ARROWS } from '@/stimulus/arrows';
import { IconButton } from '@/ui/Button';
import { Direction } from '@/ui/Direction';

const WAYS = ['L', 'U', 'D', 'R'] as const;
const STEPS = { L: { x: -1, y: 0 }, U: { x: 0, y: -1 }, D: { x: 0, y: 1 }, R: { x: 1, y: 0 } };

/** Moves something over a chart, in the screen's directions whatever the language. */
export function ArrowButtons({ onStep, disabled }: { onStep: (step: Point) => void; disabled?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Direction ltr style={{ flexDirection: 'row' }}>
      {WAYS.map((way) => (
        <IconButton
          key={way}
          repeats
          glyph={ARROWS[way]}
          label={t(`stage.input.${way}`)}
          disabled={disabled}
          onPress={() => onStep(STEPS[way])}
        />
      ))}
    </Direction>
  );
}
