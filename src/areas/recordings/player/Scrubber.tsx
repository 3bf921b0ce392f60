import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Slider } from '@/device/controls/Slider';
import { formatNumber } from '@/i18n/numbers';
import type { Clock } from '@/time/clock';
import { Direction } from '@/ui/Direction';
import { Text } from '@/ui/Text';
import { themedStyles, useColours } from '@/ui/theme';

import type { Playback } from './usePlayback';

const TICK_MS = 100;
/** Half a slider's thumb, by which its travel is shorter than its track at each end. */
const THUMB_INSET_PX = 11;

function useSeconds(clock: Clock): number {
  const [seconds, setSeconds] = useState(clock.now);
  useEffect(() => {
    let ticker: ReturnType<typeof setInterval> | undefined;
    const read = () => setSeconds(clock.now());
    function follow() {
      clearInterval(ticker);
      read();
      if (clock.rate() > 0) ticker = setInterval(read, TICK_MS);
    }
    follow();
    const unsubscribe = clock.subscribe(follow);
    return () => {
      clearInterval(ticker);
      unsubscribe();
    };
  }, [clock]);
  return seconds;
}

interface Props {
  playback: Playback;
  lit: { fromS: number; toS: number }[];
}

/** The scrubber, with a bar under it wherever the light was on. */
export function Scrubber({ playback: { clock, durationS, frameS, seek }, lit }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ink, edge } = useColours();
  const atS = Math.min(useSeconds(clock), durationS);
  const place = t('player.place', { at: formatNumber(atS, 2, 2), length: formatNumber(durationS, 1, 1) });
  const share = (seconds: number) => `${(100 * seconds) / durationS}%` as const;
  return (
    <View>
      <Direction ltr>
        <View style={styles.lights}>
          {lit.map(({ fromS, toS }) => (
            <View key={fromS} testID="lit" style={[styles.lit, { start: share(fromS), width: share(toS - fromS) }]} />
          ))}
        </View>
        <View>
          <Slider
            label={t('player.position')}
            valueText={place}
            value={atS}
            min={0}
            max={Math.max(frameS, durationS)}
            step={frameS}
            colour={ink}
            trackColour={edge}
            onChange={seek}
          />
        </View>
      </Direction>
      <View aria-hidden style={styles.legend}>
        <Text variant="caption" tone="muted" style={styles.place}>
          {place}
        </Text>
        {lit.length > 0 && (
          <>
            <View style={styles.swatch} />
            <Text variant="caption" tone="muted">
              {t('player.lightOn')}
            </Text>
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  lights: { position: 'absolute', start: THUMB_INSET_PX, end: THUMB_INSET_PX, top: 27, pointerEvents: 'none' },
  lit: { position: 'absolute', height: 7, minWidth: 2, backgroundColor: colours.accent },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    marginTop: -6,
    pointerEvents: 'none',
  },
  place: { flexGrow: 1, fontVariant: ['tabular-nums'] },
  swatch: { width: 14, height: 7, backgroundColor: colours.accent },
}));
