import Play from 'lucide-react-native/icons/play';
import { type ComponentProps, type ReactNode, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StartBar } from '@/capture/StartBar';
import { useUnanswered } from '@/capture/useCameraAccess';
import { cameraAccess } from '@/device/camera/cameraAccess';
import { speaker } from '@/device/speaker';
import { formatIn, SECONDS } from '@/i18n/units';
import { ScaleNote } from '@/setUp/ScaleNote';
import { useScreenGeometry } from '@/stimulus/useScreenGeometry';
import { useSettings } from '@/storage/settings';
import { ScreenOffer } from '@/tools/reflex/light/ScreenOffer';
import { sourceStore } from '@/tools/reflex/light/source';
import { Button } from '@/ui/Button';
import { useNavigator } from '@/ui/navigation';
import { Note } from '@/ui/Note';
import { Column, Footer, Header, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { isFilmed } from './examination/examination';
import { RecordedSteps } from './examination/RecordedSteps';
import { isBuiltIn, isToolStep, type Lesson, type Step } from './lesson';
import { lightOf } from './light';
import { ShareLesson } from './ShareLesson';
import { StepRow } from './StepRow';
import { textOf } from './words';

interface Props {
  lesson: Lesson;
  /** The header's buttons. */
  actions?: ReactNode;
  failed: boolean;
  editing?: ComponentProps<typeof StepRow>['editing'];
  /** Goes above the steps, and the children below them. */
  lead?: ReactNode;
  children?: ReactNode;
}

/** A lesson's steps, and Start. */
export function LessonPage({ lesson, actions, failed, editing, lead, children }: Props): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const geometry = useScreenGeometry('setUp');
  const { steps } = lesson;
  const projector = useSettings((state) => state.projector);
  const light = useMemo(() => lightOf(steps, geometry, projector), [steps, geometry, projector]);
  // A projector shows the model's pupils, but a recording is of a person, who is lit.
  const recordedLightS = useMemo(() => lightOf(steps, geometry, false).totalS, [steps, geometry]);
  const lightNote = (totalS: number) =>
    totalS > 0 && <Note text={t('lessons.light', { total: formatIn(SECONDS, totalS) })} />;
  const runsTools = steps.some(isToolStep);
  useEffect(() => void speaker.loadVoices(), []);

  const [asking, setAsking] = useState(false);
  const unanswered = useUnanswered(asking);
  function begin() {
    setAsking(false);
    if (navigator.isFocused()) navigator.navigate('lessonStage', { lesson });
  }
  const onAnswer = useEffectEvent(begin);
  useEffect(() => {
    if (!asking) return;
    // An answer that comes after the lesson has begun without it must not begin it again.
    let awaited = true;
    void cameraAccess.ask('camera').then(() => awaited && onAnswer());
    return () => void (awaited = false);
  }, [asking]);

  function start(record: boolean) {
    if (record) return navigator.navigate('lessonStage', { lesson, record });
    // The torch needs the camera. A prompt in mid-lesson would face the examined person, and end full screen.
    if (light.totalS > 0 && sourceStore.use.getState().source === 'torch') setAsking(true);
    else begin();
  }

  return (
    <Screen>
      <Header title={t('lessons.lesson')}>
        {actions}
        <ShareLesson {...{ lesson, geometry }} />
      </Header>
      <Column>
        <Text role="heading" aria-level={2} variant="display" style={styles.name}>
          {textOf(lesson.name)}
        </Text>
        {isBuiltIn(lesson) && (
          <Text variant="caption" tone="muted" style={styles.about}>
            {t('lessons.about')}
          </Text>
        )}
        {runsTools && <ScaleNote />}
        {lightNote(light.totalS)}
        {lead}
        {steps.length === 0 ? (
          <Note text={t('lessons.empty')} />
        ) : (
          <View role="list">
            {steps.map((step: Step & { id?: string }, index) => (
              <StepRow
                key={step.id ?? index}
                {...{ step, index, geometry, editing }}
                last={index === steps.length - 1}
                restsBefore={light.restsBefore[index]}
              />
            ))}
          </View>
        )}
        {children}
      </Column>
      <Footer>
        {unanswered && <ScreenOffer onAccept={begin} />}
        {failed && <Note caution text={t('storage.writeFailed')} />}
        {runsTools && (
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.4}>
            {t('setUp.safety')}
          </Text>
        )}
        {steps.some(isFilmed) ? (
          <StartBar onStart={start}>
            {projector && lightNote(recordedLightS)}
            <RecordedSteps steps={steps} />
          </StartBar>
        ) : (
          <Button
            kind="primary"
            glyph={Play}
            label={t('setUp.start')}
            disabled={steps.length === 0}
            onPress={() => start(false)}
          />
        )}
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({ name: { marginBottom: 4 }, about: { marginBottom: 8 } });
