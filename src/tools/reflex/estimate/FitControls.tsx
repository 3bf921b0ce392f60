import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useKeys } from '@/device/controls/useKeys';
import { PX } from '@/i18n/units';
import { ARROWS } from '@/stimulus/arrows';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Direction } from '@/ui/Direction';
import { NumberControl } from '@/ui/NumberControl';

import { type Extent, maxDiameterPx, MIN_DIAMETER_PX } from './circles';
import type { Fit } from './useFit';

/** A fine step is this share of the iris's diameter: about 0.06 mm. */
const STEP = 1 / 200;

/** Everything that a gesture does to the circles, as buttons and keys. */
export function FitSteps({ fit }: { fit: Fit }): ReactNode {
  const { t } = useTranslation();
  const { part, iris, move } = fit;
  const circle = fit[part] ?? iris;
  const stepPx = 2 * iris.r * STEP;
  const nudge = (across: number, down: number, wider: number) => () =>
    move({ cx: circle.cx + across * stepPx, cy: circle.cy + down * stepPx, r: circle.r + (wider * stepPx) / 2 });

  const steps = [
    { key: 'ArrowLeft', glyph: ARROWS.L, label: t('stage.input.L'), onPress: nudge(-2, 0, 0) },
    { key: 'ArrowUp', glyph: ARROWS.U, label: t('stage.input.U'), onPress: nudge(0, -2, 0) },
    { key: 'ArrowDown', glyph: ARROWS.D, label: t('stage.input.D'), onPress: nudge(0, 2, 0) },
    { key: 'ArrowRight', glyph: ARROWS.R, label: t('stage.input.R'), onPress: nudge(2, 0, 0) },
    { key: '-', glyph: Minus, label: t('estimate.smaller'), onPress: nudge(0, 0, -1) },
    { key: '+', glyph: Plus, label: t('estimate.larger'), onPress: nudge(0, 0, 1) },
  ];
  useKeys(Object.fromEntries(steps.map(({ key, onPress }) => [key, onPress])));

  return (
    <Direction ltr style={styles.steps}>
      {steps.map(({ key, ...step }) => (
        <Button key={key} iconOnly repeats {...step} style={styles.step} />
      ))}
    </Direction>
  );
}

/** Which circle moves, and its diameter. */
export function FitControls({ fit, extent }: { fit: Fit; extent: Extent }): ReactNode {
  const { t } = useTranslation();
  const { part, iris, move } = fit;
  const circle = fit[part] ?? iris;
  const parts = (['iris', 'pupil'] as const).map((value) => ({ value, label: t(`estimate.${value}`) }));
  return (
    <>
      <Choice label={t('estimate.circle')} hideLabel options={parts} value={part} onChange={fit.choose} />
      <NumberControl
        key={part}
        label={t('estimate.diameter')}
        unit={PX}
        step={1}
        min={MIN_DIAMETER_PX}
        max={part === 'iris' ? maxDiameterPx(extent) : Math.ceil(2 * iris.r)}
        value={2 * circle.r}
        onChange={(diameterPx) => move({ ...circle, r: diameterPx / 2 })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, paddingVertical: 4 },
  step: { flexGrow: 1, minHeight: 48 },
});
