import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RecordButton } from '@/capture/RecordButton';
import type { Recorder } from '@/capture/recorder';
import { RecordingNotes } from '@/capture/RecordingNotes';
import type { StageLog } from '@/capture/stageLog';
import { useKeys } from '@/device/controls/useKeys';
import { completePreset } from '@/presets/presets';
import { useRun } from '@/stage/useRun';
import { useScreenGeometry } from '@/stimulus/useScreenGeometry';
import { Button, IconButton } from '@/ui/Button';
import { Column, Footer } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { type Position, positionOfCue } from '../positions';
import type { GazePreset } from '../preset';
import { gazeStimulus } from '../stimulus';

/** The person was shown no stimulus, so the log must describe none: it keeps the cues and the pauses. */
const withoutStimulus = (log: StageLog): StageLog => ({
  ...log,
  add: (event) => void (event.type !== 'start' && event.type !== 'field' && log.add(event)),
});

interface Props {
  settings: Partial<GazePreset>;
  recorder: Recorder;
  log: StageLog;
  onPosition: (position: Position | undefined) => void;
  onEnd: () => void;
}

/** Calls out the nine positions, from mount to unmount. */
export function Cues({ settings, recorder, log, onPosition, onEnd }: Props): ReactNode {
  const { t } = useTranslation();
  const geometry = useScreenGeometry('stage');
  const [fixed] = useState(() => ({
    preset: completePreset(gazeStimulus, { ...settings, moveDevice: false }, geometry),
    log: withoutStimulus(log),
  }));
  const { cue, phase, paused, pause, resume, steer } = useRun({
    ...fixed,
    stimulus: gazeStimulus,
    geometry,
    leadInS: 0,
  });

  const position = cue ? positionOfCue(cue.key) : undefined;
  useEffect(() => {
    onPosition(position);
    return () => onPosition(undefined);
  }, [position, onPosition]);
  const end = useEffectEvent(onEnd);
  useEffect(() => void (phase === 'ended' && end()), [phase]);

  const [previous, next] = [() => steer('previous'), () => steer('next')];
  const main = !fixed.preset.auto
    ? { label: t('stage.input.next'), onPress: next, repeats: true }
    : paused
      ? { glyph: Play, label: t('stage.resume'), onPress: resume }
      : { glyph: Pause, label: t('stage.pause'), onPress: pause };
  useKeys({ ' ': main.onPress, ArrowLeft: previous, ArrowRight: next, PageUp: previous, PageDown: next });

  const step = { kind: 'outlined', repeats: true, mirrors: true } as const;
  return (
    <>
      <Column>
        <Text aria-live="polite" variant="title" centred style={styles.cue}>
          {cue ? t(cue.key) : ''}
        </Text>
        <RecordingNotes recorder={recorder} />
      </Column>
      <Footer>
        <View style={styles.row}>
          <RecordButton recorder={recorder} iconOnly />
          <IconButton {...step} glyph={ChevronLeft} label={t('stage.input.previous')} onPress={previous} />
          {fixed.preset.auto && (
            <IconButton {...step} glyph={ChevronRight} label={t('stage.input.next')} onPress={next} />
          )}
          <Button kind="primary" {...main} style={styles.main} />
        </View>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  cue: { paddingTop: 24 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  main: { flexGrow: 1 },
});
