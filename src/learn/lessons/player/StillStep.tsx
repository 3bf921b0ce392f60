import type { ComponentType, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { StepProps } from '@/feature/featureModule';
import type { Preset } from '@/presets/specs';
import { SplitLayout, useSplit } from '@/ui/SplitLayout';
import { Text } from '@/ui/Text';
import { useLayout } from '@/ui/useLayout';

import type { ToolStep } from '../lesson';
import { textOf } from '../words';
import { type LessonPosition, Progress, StepButtons } from './StepButtons';
import { useClicker } from './useClicker';
import { useDeadline, usePause, useStepClock } from './useStepClock';
import { useZoom } from './useZoom';

interface Props {
  place: LessonPosition<ToolStep>;
  Step: ComponentType<StepProps>;
  preset: Preset;
}

/** A step that its tool shows in its own way, with the lesson's controls beside it rather than over it. */
export function StillStep({ place, Step, preset }: Props): ReactNode {
  const { heightPx, largeText } = useLayout();
  const { beside } = useSplit();
  const [paused, toggle] = usePause(false);
  const next = () => place.move(1, paused);
  useDeadline(useStepClock(!paused), place.step.durationS, next);
  useClicker(next, () => place.move(-1, paused));
  const zoom = useZoom();

  return (
    <SplitLayout picture={<Step preset={preset} paused={paused} onEnd={next} />}>
      <View style={[styles.bar, beside ? styles.fill : { maxHeight: heightPx * (largeText ? 0.45 : 0.28) }]}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.words}>
          <Progress place={place} zoom={zoom} />
          <Text variant={beside ? 'body' : 'caption'} zoom={zoom}>
            {textOf(place.step.instruction)}
          </Text>
        </ScrollView>
        <StepButtons place={place} paused={paused} onToggle={toggle} />
      </View>
    </SplitLayout>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, bar: { padding: 12, gap: 8 }, words: { gap: 8 } });
