import MicOff from 'lucide-react-native/icons/mic-off';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '@/i18n/numbers';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { RADIUS_PX, themedStyles } from '@/ui/theme';

import type { Recorder } from './recorder';

const LOOK_EVERY_MS = 100;
const secondsSince = (ms: number) => Math.floor((performance.now() - ms) / 1000);

interface Props {
  recorder: Recorder;
  /** Shows nothing, and fills its parent with the time for a screen reader. */
  unseen?: boolean;
}

function Ticking({ beganMs, silent, unseen }: { beganMs: number; silent: boolean; unseen?: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [seconds, setSeconds] = useState(() => secondsSince(beganMs));
  useEffect(() => {
    const timer = setInterval(() => setSeconds(secondsSince(beganMs)), LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [beganMs]);
  const time = formatDuration(seconds);
  const named = { accessible: true, role: 'timer', 'aria-label': t('capture.elapsed', { time }) } as const;
  if (unseen) return <View {...named} style={StyleSheet.absoluteFill} />;
  return (
    <View {...named} style={styles.badge}>
      <View style={styles.dot} />
      <Text variant="caption" style={styles.time}>
        {time}
      </Text>
      {silent && <Icon glyph={MicOff} tone="muted" size={13} />}
    </View>
  );
}

/** The time recorded so far. Nothing else renders as it ticks, and its dot does not blink, which would draw the gaze. */
export function Elapsed({ recorder, unseen }: Props): ReactNode {
  const { phase, beganMs, silent } = recorder.use();
  return phase === 'recording' ? <Ticking beganMs={beganMs} silent={silent} unseen={unseen} /> : null;
}

const useStyles = themedStyles((colours) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: RADIUS_PX,
    backgroundColor: colours.paper,
  },
  dot: { width: 7, height: 7, borderRadius: 4, backgroundColor: colours.accent },
  time: { fontVariant: ['tabular-nums'] },
}));
