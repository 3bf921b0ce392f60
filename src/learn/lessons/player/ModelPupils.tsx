import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StepProps } from '@/feature/featureModule';
import type { ReflexPreset } from '@/tools/reflex/preset';
import { useMeasured } from '@/ui/useLayout';

import { DemoView } from '../../demonstrations/DemoView';
import { lightLoop } from '../../demonstrations/light';
import { pupilDemo } from '../../demonstrations/pupilDemo';
import { readSetUp } from '../../patient/setUp';
import { useDeadline, useStepClock } from './useStepClock';

const HEALTHY = readSetUp({});

/** A light sequence on the model's pupils. A projector shows this, where the screen's light would flash the room. */
export function ModelPupils({ preset, paused, onEnd }: StepProps): ReactNode {
  const sequence = preset as ReflexPreset;
  const demo = useMemo(() => pupilDemo(sequence, null), [sequence]);
  const clock = useStepClock(!paused);
  useDeadline(clock, lightLoop(sequence).loopS, onEnd);
  const [size, onLayout] = useMeasured();
  return (
    <View style={styles.room} onLayout={onLayout}>
      {size && <DemoView player={{ ...HEALTHY, id: 'pupils', demo, clock, torch: null }} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({ room: { flex: 1, justifyContent: 'center' } });
