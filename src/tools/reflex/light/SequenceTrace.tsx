import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { MOVING } from '@/device/controls/look';
import { formatIn, SECONDS } from '@/i18n/units';
import { clamp } from '@/optics/geometry';
import type { Clock } from '@/time/clock';
import { useFrameSeconds } from '@/time/useFrameSeconds';
import { Direction } from '@/ui/Direction';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { useMeasured } from '@/ui/useLayout';

import { litS, type Phase } from '../sequence';

function Playhead({ clock, endS, widthPx }: { clock: Clock; endS: number; widthPx: number }): ReactNode {
  const styles = useStyles();
  const seconds = useFrameSeconds(clock);
  const moved = useAnimatedStyle(() => ({ transform: [{ translateX: clamp(seconds.get() / endS, 0, 1) * widthPx }] }));
  return <Animated.View testID="playhead" style={[styles.playhead, MOVING, moved]} />;
}

/** A sequence as a trace: tall while an eye is lit, low while the light crosses, flat in the dark. */
export function SequenceTrace({ phases, clock }: { phases: Phase[]; clock?: Clock }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [size, onLayout] = useMeasured();
  const { endS } = phases.at(-1)!;
  const total = formatIn(SECONDS, endS);
  const label = t('reflex.timeline', { total, lit: formatIn(SECONDS, litS(phases)) });
  return (
    <Direction ltr accessible role="img" aria-label={label} style={styles.timeline}>
      <View onLayout={onLayout} style={styles.trace}>
        {phases.map((phase) => (
          <View
            key={phase.atS}
            style={[{ flex: phase.endS - phase.atS }, phase.on && (phase.eye ? styles.lit : styles.crossing)]}
          />
        ))}
        {clock && size && <Playhead clock={clock} endS={endS} widthPx={size.widthPx} />}
      </View>
      <Text variant="caption" tone="muted">
        {total}
      </Text>
    </Direction>
  );
}

const useStyles = themedStyles((colours) => ({
  timeline: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 4 },
  trace: {
    flex: 1,
    height: 16,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderBottomWidth: 1,
    borderColor: colours.edge,
  },
  lit: { height: 15, backgroundColor: colours.edge },
  crossing: { height: 6, backgroundColor: colours.edge },
  playhead: { position: 'absolute', left: -1.5, top: -5, width: 3, height: 25, backgroundColor: colours.accent },
}));
