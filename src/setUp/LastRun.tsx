import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Key } from '@/i18n/language';
import { formatDuration } from '@/i18n/numbers';
import type { Preset } from '@/presets/specs';
import { unitsFor } from '@/presets/useUnits';
import { useLastRuns } from '@/stage/lastRuns';
import type { Figure, SceneInput, Stimulus } from '@/stimulus/scene';
import { type Settings, useSettings } from '@/storage/settings';
import type { StageEvent } from '@/storage/stageEvents';
import { Fold } from '@/ui/Section';
import { Text } from '@/ui/Text';

/** One line for each event. A pause also says what had changed by then, such as the drum's direction. */
function linesOf<P extends Preset>(stimulus: Stimulus<P>, events: readonly StageEvent[], choices: Settings): string[] {
  const brief = ({ label, value }: Figure) => `${label} ${value}`;
  const whole = (figure: Figure) => [brief(figure), figure.detail].filter(Boolean).join(' · ');
  let shown: SceneInput<P>;
  return events.map((event) => {
    const changing = () => stimulus.figuresAt?.(shown, event.atS) ?? [];
    switch (event.type) {
      case 'start':
      case 'field': {
        const geometry = event.field;
        const started = event.type === 'start' && { preset: event.preset as P, seed: event.seed, inputs: [] };
        shown = { ...(started || shown), geometry };
        const fixed = stimulus.figures(shown.preset, geometry, unitsFor(geometry, choices));
        return t(`log.${event.type}`, { figures: [...fixed.map(brief), ...changing().map(whole)].join(' · ') });
      }
      case 'input':
        shown = { ...shown, inputs: [...shown.inputs, event] };
        return t(`stage.input.${event.input}`);
      case 'cue':
        return t(event.cue.key as Key, { count: event.cue.count });
      case 'pause':
        return [t('log.pause'), ...changing().map(brief)].join(' · ');
      case 'light':
      case 'chapter':
        return '';
      default:
        return t(`log.${event.type}`);
    }
  });
}

/** The log of the tool's last run, in words. */
export function LastRun<P extends Preset>({ stimulus }: { stimulus: Stimulus<P> }): ReactNode {
  const { t } = useTranslation();
  const choices = useSettings();
  const events = useLastRuns((runs) => runs[stimulus.id]);
  if (!events) return null;

  const lines = linesOf(stimulus, events, choices);
  return (
    <Fold title={t('log.title')}>
      {events.map((event, index) => (
        <View key={index} accessible style={styles.line}>
          <Text variant="caption" tone="muted" style={styles.time}>
            {formatDuration(event.atMs / 1000)}
          </Text>
          <Text variant="caption" style={styles.words}>
            {lines[index]}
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
