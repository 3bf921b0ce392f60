import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { KeepAwake } from '@/device/screen/KeepAwake';
import { formatDuration } from '@/i18n/numbers';
import type { Clock } from '@/time/clock';
import { useClockSeconds } from '@/time/useClockSeconds';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { useLayout } from '@/ui/useLayout';

interface Props {
  clock: Clock;
  allowedS: number;
  /** Written under the time. */
  status: string;
}

/** Counts up, and goes on past the time allowed, so that the sheet can say how long it took. */
export function Stopwatch({ clock, allowedS, status }: Props): ReactNode {
  const { t } = useTranslation();
  const { cramped } = useLayout();
  const running = useSyncExternalStore(clock.subscribe, () => clock.rate() > 0);
  const wholeS = useClockSeconds(clock, Math.floor);

  const over = wholeS >= allowedS;
  return (
    <View style={styles.row}>
      {running && <KeepAwake />}
      <View style={styles.figures}>
        <Text role="timer" variant="title" tone={over ? 'accent' : 'ink'} style={styles.time}>
          {t('checklist.timeOf', { time: formatDuration(wholeS), allowed: formatDuration(allowedS) })}
        </Text>
        <Text aria-live="polite" variant="caption" tone={over ? 'accent' : 'muted'}>
          {over ? `${t('checklist.timeUp')} · ${status}` : status}
        </Text>
      </View>
      <Button
        kind="primary"
        glyph={running ? Pause : Play}
        iconOnly={cramped}
        label={t(running ? 'checklist.stop' : 'checklist.start')}
        onPress={() => clock.set(running ? 0 : 1)}
        style={!cramped && styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  figures: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
  button: { flex: 1 },
});
