import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Key } from '@/i18n/language';
import { formatDuration } from '@/i18n/numbers';
import type { ScreenGeometry } from '@/optics/geometry';
import type { Preset } from '@/presets/specs';
import { unitsFor } from '@/presets/useUnits';
import { useLastRuns } from '@/stage/lastRuns';
import type { Stimulus } from '@/stimulus/scene';
import { useSettings } from '@/storage/settings';
import type { StageEvent } from '@/storage/stageEvents';
import { Fold } from '@/ui/Section';
import { Text } from '@/ui/Text';

/** The log of the tool's last run, in words. */
export function LastRun<P extends Preset>({ stimulus }: { stimulus: Stimulus<P> }): ReactNode {
  const { t } = useTranslation();
  const choices = useSettings();
  const events = useLastRuns((runs) => runs[stimulus.id]);
  if (!events) return null;

  const preset = events.find((event) => event.type === 'start')?.preset as P;
  const delivered = (geometry: ScreenGeometry) =>
    stimulus
      .figures(preset, geometry, unitsFor(geometry, choices))
      .map(({ label, value }) => `${label} ${value}`)
      .join(' · ');

  function describe(event: StageEvent): string {
    if (event.type === 'start' || event.type === 'field')
      return t(`log.${event.type}`, { figures: delivered(event.field) });
    if (event.type === 'cue') return t(event.cue.key as Key, { count: event.cue.count });
    if (event.type === 'input') return t(`stage.input.${event.input}`);
    return event.type === 'light' ? '' : t(`log.${event.type}`);
  }

  return (
    <Fold title={t('log.title')}>
      {events.map((event, index) => (
        <View key={index} accessible style={styles.line}>
          <Text variant="caption" tone="muted" style={styles.time}>
            {formatDuration(event.atMs / 1000)}
          </Text>
          <Text variant="caption" style={styles.words}>
            {describe(event)}
          </Text>
        </View>
      ))}
    </Fold>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 12, paddingVertical: 3 },
  time: { fontVariant: ['tabular-nums'] },
  words: { flex: 1 },
});
