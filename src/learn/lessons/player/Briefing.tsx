import { type ReactNode, useEffect, useEffectEvent, useState, use } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useScreenReader } from '@/device/controls/useScreenReader';
import { speaker } from '@/device/speaker';
import { cuesAreSpoken, speak, speakText } from '@/i18n/speech';
import { formatIn, SECONDS } from '@/i18n/units';
import type { Scene } from '@/stimulus/scene';
import { Button } from '@/ui/Button';
import { Note } from '@/ui/Note';
import { Text } from '@/ui/Text';
import { MARGIN_PX } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

import { cautionFor } from '../describeStep';
import { ConcealedBriefing } from '../examination/Concealed';
import { ExaminationContext } from '../examination/examination';
import { STEP_TOOLS, type ToolStep } from '../lesson';
import { briefingS, phraseOf, textOf } from '../words';
import { type LessonPosition, Progress, StepButtons } from './StepButtons';
import { useClicker } from './useClicker';
import { useDeadline, usePause, useStepClock } from './useStepClock';
import { useTextZoom } from './useTextZoom';

interface Props {
  place: LessonPosition<ToolStep>;
  language: string;
  scene: Scene | undefined;
  restsBefore: boolean;
  startPaused: boolean;
  onBegin: () => void;
}

/** A step's instruction, written and spoken before anything moves, so that it neither draws the gaze nor talks over a cue. */
export function Briefing({ place, language, scene, restsBefore, startPaused, onBegin }: Props): ReactNode {
  const { t } = useTranslation();
  const { widthPx, heightPx, textScale } = useLayout();
  const zoom = useTextZoom();
  const { instruction, tool } = place.step;
  const text = textOf(instruction);
  const fits = scene?.fits ?? true;

  const [wantsPause, toggle] = usePause(startPaused);
  const paused = wantsPause || !fits;
  // A screen reader takes its own time over the words, so it waits for "Begin now".
  const counting = !useScreenReader() && !paused;
  const clock = useStepClock(counting);
  const [elapsedS, setElapsedS] = useState(0);
  const leftS = briefingS(text) - elapsedS;
  useDeadline(clock, briefingS(text), onBegin);
  useDeadline(clock, leftS > 1 ? elapsedS + 1 : null, () => setElapsedS(elapsedS + 1));
  useClicker(fits ? onBegin : () => place.move(1, paused), () => place.move(-1, paused));

  const say = useEffectEvent(() =>
    typeof instruction === 'string' ? speakText(instruction, language) : speak(phraseOf(instruction)),
  );
  useEffect(() => {
    say();
    return speaker.hush;
  }, []);

  const examination = use(ExaminationContext);
  if (examination?.facing === 'front' && counting) {
    const spoken = cuesAreSpoken(typeof instruction === 'string' ? language : undefined);
    const written = spoken ? null : text;
    return <ConcealedBriefing {...{ examination, written }} onPause={toggle} onExit={place.exit} />;
  }

  const { Picture } = STEP_TOOLS.find(({ id }) => id === tool)!;
  const caution = cautionFor(scene, restsBefore);
  // Large enough for the back of a lecture hall, where the screen has the room.
  const fontSize = Math.max(22, 16 * textScale, Math.min(widthPx, heightPx) / 18);
  return (
    <View style={styles.briefing}>
      <Progress place={place} zoom={zoom} />
      <ScrollView tabIndex={0} contentContainerStyle={styles.middle}>
        {heightPx > 500 && (
          <View style={{ transform: [{ scale: zoom }], marginVertical: 32 * (zoom - 1) }}>
            <Picture />
          </View>
        )}
        <Text
          aria-live="polite"
          variant="display"
          allowFontScaling={false}
          centred
          style={[styles.instruction, { fontSize, lineHeight: fontSize * 1.35, maxWidth: fontSize * 26 }]}
        >
          {text || t(`${tool}.name`)}
        </Text>
        {caution && (
          <View style={styles.controls}>
            <Note caution title={caution} text={t(fits ? 'setUp.safety' : 'lessons.noRoomDetail')} />
          </View>
        )}
      </ScrollView>
      <View style={styles.controls}>
        <View style={styles.countdown}>
          <Text role="timer" tone="muted" style={styles.status}>
            {paused ? t('stage.paused') : counting ? t('lessons.beginsIn', { time: formatIn(SECONDS, leftS) }) : ''}
          </Text>
          <Button label={t('lessons.beginNow')} disabled={!fits} onPress={onBegin} />
        </View>
        <StepButtons place={place} paused={paused} onToggle={fits ? toggle : undefined} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  briefing: { flex: 1, padding: MARGIN_PX, gap: 8 },
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 16 },
  instruction: { width: '100%' },
  controls: { width: '100%', maxWidth: 460, alignSelf: 'center', gap: 8 },
  countdown: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  status: { flexGrow: 1, fontVariant: ['tabular-nums'] },
});
