import { type ReactNode, useEffect, useState } from 'react';
import { ScrollView } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeys } from '@/device/controls/useKeys';
import { useScreenReader } from '@/device/controls/useScreenReader';
import { Problems } from '@/ui/Problems';
import { themedStyles } from '@/ui/theme';

const LINGER_MS = 2500;
const FADE_MS = 300;

/** The stage's controls. They fade soon after it starts and at once when it resumes, and stay while `held`. */
export function FadingPanel({ held, children }: { held: boolean; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [lingering, setLingering] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setLingering(false), LINGER_MS);
    return () => clearTimeout(timer);
  }, []);
  if (held && lingering) setLingering(false);

  // Tab calls them back without stopping the stimulus.
  const [called, setCalled] = useState(false);
  if (held && called) setCalled(false);
  useKeys(held || called ? {} : { Tab: () => setCalled(true) });

  const shown = useScreenReader() || held || lingering || called;
  const fade = useAnimatedStyle(() => ({ opacity: withTiming(shown ? 1 : 0, { duration: shown ? 0 : FADE_MS }) }));
  // Once faded they are gone, so that nothing unseen can be pressed.
  const [gone, setGone] = useState(false);
  if (shown && gone) setGone(false);
  useEffect(() => {
    const timer = shown ? undefined : setTimeout(() => setGone(true), FADE_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <Animated.View
      style={[styles.panel, { bottom: bottom + 12, pointerEvents: shown ? 'auto' : 'none' }, gone && styles.gone, fade]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Problems />
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const useStyles = themedStyles((colours) => ({
  panel: {
    position: 'absolute',
    alignSelf: 'center',
    width: '93%',
    maxWidth: 460,
    maxHeight: '70%',
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.paper,
  },
  content: { padding: 12, gap: 8 },
  gone: { display: 'none' },
}));
