import { type ComponentType, type ReactNode, use } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useScreenReader } from '@/device/controls/useScreenReader';
import type { StepProps } from '@/feature/featureModule';
import type { Preset } from '@/presets/specs';
import { SplitLayout, useSplit } from '@/ui/SplitLayout';
import { Text } from '@/ui/Text';
import { useColours } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

import { Concealed } from '../examination/Concealed';
import { ExaminationContext } from '../examination/examination';
import type { ToolStep } from '../lesson';
import { textOf } from '../words';
import { type LessonPosition, Progress, StepButtons } from './StepButtons';
import { useClicker } from './useClicker';
import { useDeadline, usePause, useStepClock } from './useStepClock';
import { useTextZoom } from './useTextZoom';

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
  const zoom = useTextZoom();

  const examination = use(ExaminationContext);
  const screenReader = useScreenReader();
  const { paper } = useColours();
  const picture = <Step {...{ preset, paused, zoom }} onEnd={next} filming={examination ?? undefined} />;
  // A light keeps its Pause in view.
  if (examination && place.step.tool !== 'reflex' && !paused && !screenReader) {
    return (
      <Concealed onPause={toggle} onExit={place.exit}>
        {picture}
      </Concealed>
    );
  }
  // The eyes are in the middle of the rear camera's picture, which a panel at the side would cover.
  if (examination?.facing === 'back') {
    return (
      <>
        {picture}
        <View style={[styles.bar, { backgroundColor: paper }]}>
          <StepButtons place={place} paused={paused} onToggle={toggle} />
        </View>
      </>
    );
  }

  return (
    <SplitLayout picture={picture} zoom={zoom}>
      <View
        style={[
          styles.bar,
          { backgroundColor: paper },
          beside ? styles.fill : { maxHeight: heightPx * (largeText ? 0.45 : 0.28) },
        ]}
      >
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
