import type { ComponentType, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useKeys } from '@/device/controls/useKeys';
import type { StepProps } from '@/feature/featureModule';
import type { Preset } from '@/presets/specs';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

import { textOf } from '../lesson';
import { type LessonPosition, Progress, StepButtons } from './StepButtons';
import { useDeadline, usePause, useStepClock } from './useStepClock';

interface Props {
  place: LessonPosition;
  Step: ComponentType<StepProps>;
  preset: Preset;
}

/** A step that its tool shows in its own way, with the lesson's controls beside it rather than over it. */
export function ToolStep({ place, Step, preset }: Props): ReactNode {
  const styles = useStyles();
  const { widthPx, heightPx } = useLayout();
  const [paused, toggle] = usePause(false);
  const next = () => place.move(1, paused);
  useDeadline(useStepClock(!paused), place.step.durationS, next);
  useKeys({ PageDown: next, PageUp: () => place.move(-1, paused) });

  const across = widthPx > heightPx;
  return (
    <View style={[styles.fill, across && styles.across]}>
      <View style={styles.fill}>
        <Step preset={preset} paused={paused} onEnd={next} />
      </View>
      <View style={[styles.bar, across ? styles.beside : styles.below]}>
        <Progress place={place} />
        <ScrollView tabIndex={0}>
          <Text variant={across ? 'body' : 'caption'}>{textOf(place.step.instruction)}</Text>
        </ScrollView>
        <StepButtons place={place} paused={paused} onToggle={toggle} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  fill: { flex: 1 },
  across: { flexDirection: 'row' },
  bar: { padding: 12, gap: 8, borderColor: colours.rule },
  below: { maxHeight: '28%', borderTopWidth: 1 },
  beside: { width: 300, borderStartWidth: 1 },
}));
