import i18next from 'i18next';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { speak } from '@/i18n/speech';
import { StageFrame, useStageExit } from '@/stage/StageFrame';
import { Button } from '@/ui/Button';
import { useParams } from '@/ui/navigation';
import { Text } from '@/ui/Text';
import { MARGIN_PX } from '@/ui/theme';

import { ExaminationStage } from '../examination/ExaminationStage';
import { isBuiltIn, isToolStep, type Lesson } from '../lesson';
import { textOf } from '../words';
import { Sheet } from './Sheet';
import { SlideView } from './SlideView';
import { ToolStepView } from './ToolStepView';
import { useClicker } from './useClicker';
import { useTextZoom } from './useTextZoom';

interface FinishedProps {
  name: string;
  /** The screen may be facing away from the examiner. */
  spoken: boolean;
  onBack: () => void;
  onAgain: () => void;
  onExit: () => void;
}

function Finished({ name, spoken, onBack, onAgain, onExit }: FinishedProps): ReactNode {
  const { t } = useTranslation();
  const zoom = useTextZoom();
  useClicker(undefined, onBack);
  useEffect(() => void (spoken && speak({ key: 'lessons.finished' })), [spoken]);
  return (
    <Sheet>
      <View style={styles.ending}>
        <Text role="heading" aria-level={1} aria-live="polite" variant="display" centred zoom={zoom}>
          {t('lessons.finished')}
        </Text>
        <Text tone="muted" centred zoom={zoom}>
          {name}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button glyph={Play} label={t('stage.again')} onPress={onAgain} style={styles.button} />
        <Button kind="primary" label={t('common.done')} onPress={onExit} style={styles.button} />
      </View>
    </Sheet>
  );
}

function Playing({ lesson }: { lesson: Lesson }): ReactNode {
  const exit = useStageExit();
  const { name, steps, language = i18next.language } = lesson;
  const [{ index, paused }, goTo] = useState({ index: 0, paused: false });

  // A step's time and its own end may fall together, and must still move on by one.
  const move = (by: 1 | -1, stayPaused: boolean) => goTo({ index: Math.max(0, index + by), paused: stayPaused });
  const place = { index, count: steps.length, move, exit };
  const step = steps.at(index);
  return (
    <StageFrame>
      {!step ? (
        <Finished
          name={textOf(name)}
          spoken={isToolStep(steps[index - 1])}
          onBack={() => move(-1, false)}
          onAgain={() => goTo({ index: 0, paused: false })}
          onExit={exit}
        />
      ) : isToolStep(step) ? (
        <ToolStepView key={index} place={{ ...place, step }} {...{ language, steps, paused }} />
      ) : (
        <SlideView key={index} place={{ ...place, step }} builtIn={isBuiltIn(lesson)} />
      )}
    </StageFrame>
  );
}

/** Plays a lesson on the whole screen, or records its tools' steps. */
export function LessonStage(): ReactNode {
  const { lesson, record } = useParams<'lessonStage'>();
  return record ? <ExaminationStage lesson={lesson} /> : <Playing lesson={lesson} />;
}

const styles = StyleSheet.create({
  ending: { flex: 1, justifyContent: 'center', gap: 8, padding: MARGIN_PX },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    padding: MARGIN_PX,
  },
  button: { flexGrow: 1 },
});
