import type { ComponentType, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useKeys } from '@/device/controls/useKeys';
import type { StepProps } from '@/feature/featureModule';
import type { Preset } from '@/presets/specs';
import { SplitLayout, useSplit } from '@/ui/SplitLayout';
import { Text } from '@/ui/Text';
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
  const { heightPx, largeText } = useLayout();
  const { beside } = useSplit();
  const [paused, toggle] = usePause(false);
  const next = () => place.move(1, paused);
  useDeadline(useStepClock(!paused), place.step.durationS, next);
  useKeys({ PageDown: next, PageUp: () => place.move(-1, paused) });

  return (
    <SplitLayout picture={<Step preset={preset} paused={paused} onEnd={next} />}>
      <View style={[styles.bar, beside ? styles.fill : { maxHeight: heightPx * (largeText ? 0.45 : 0.28) }]}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.words}>
          <Progress place={place} />
          <Text variant={beside ? 'body' : 'caption'}>{textOf(place.step.instruction)}</Text>
        </ScrollView>
        <StepButtons place={place} paused={paused} onToggle={toggle} />
      </View>
    </SplitLayout>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, bar: { padding: 12, gap: 8 }, words: { gap: 8 } });
