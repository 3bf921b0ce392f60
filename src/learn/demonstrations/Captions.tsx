import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Eye } from '@/optics/eye';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';

import { AT_REST } from '../physiology/pose';
import { type Demo, type DemoFrame, SIDE_WORDS } from './demo';

interface Props {
  demo: Demo;
  moment: SharedValue<DemoFrame>;
  /** Enlarges the words along with the picture. */
  zoom: number;
}

/** One word of the moment. It renders when that word changes, and never for a frame. */
function useWord<K extends 'phase' | 'title'>({ demo, moment }: Props, name: K): DemoFrame[K] {
  const [word, setWord] = useState(() => demo.momentOf(AT_REST)[name]);
  useAnimatedReaction(
    () => moment.get()[name],
    (now, before) => {
      if (now !== before) scheduleOnRN(setWord, now);
    },
  );
  return word;
}

/** An eye's name, and what acts on it. It never shrinks, so that what lies under it stays still. */
export function EyeCaption({ eye, ...props }: Props & { eye: Eye }): ReactNode {
  const { t } = useTranslation();
  const { demo, zoom } = props;
  const title = useWord(props, 'title');
  const [minHeight, setMinHeight] = useState(0);
  return (
    <View
      testID={`${SIDE_WORDS[eye]}-eye`}
      style={{ minHeight }}
      onLayout={({ nativeEvent }) => setMinHeight(Math.floor(nativeEvent.layout.height))}
    >
      <Text variant="caption" tone="muted" centred zoom={zoom}>
        {t(`model.eye.${SIDE_WORDS[eye]}`)}
      </Text>
      {demo.notes?.(title, eye).map((note) => (
        <Text key={note} variant="label" centred zoom={zoom}>
          {note}
        </Text>
      ))}
    </View>
  );
}

export function Title(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="title" centred aria-live="polite" zoom={props.zoom}>
      {t(useWord(props, 'title'))}
    </Text>
  );
}

/** Every phase stays in view and the current one is underlined, since some pass too quickly to be read. */
export function Phases(props: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { demo, zoom } = props;
  const current = useWord(props, 'phase');
  return (
    <View style={[styles.phases, { columnGap: 12 * zoom }]}>
      {demo.phases.map((phase) => (
        <View
          key={phase}
          testID={phase === current ? 'phase' : undefined}
          aria-current={phase === current}
          style={[styles.phase, { borderBottomWidth: 2 * zoom }, phase === current && styles.current]}
        >
          <Text variant="caption" tone={phase === current ? 'accent' : 'muted'} zoom={zoom}>
            {t(`model.phase.${phase}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  phases: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', paddingHorizontal: 8 },
  phase: { paddingVertical: 2, borderColor: 'transparent' },
  current: { borderColor: colours.accent },
}));
