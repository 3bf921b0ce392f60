import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createClock } from '@/time/clock';
import { useFrameSeconds } from '@/time/useFrameSeconds';
import { IconButton } from '@/ui/Button';

import { Face, EyeLabels } from '../face/Face';
import { scripted } from '../physiology/inputs';
import { HEALTHY } from '../physiology/lesions';
import { usePatient } from '../physiology/usePatient';
import { Answers } from './Answers';
import { Exercise } from './Exercise';
import { beatQuestion, DIRECTIONS } from './questions';
import { useQuiz } from './useQuiz';

/** After a wrong answer the beats slow down, so that the two phases can be told apart. */
const SLOW_RATE = 0.25;

export function BeatExercise(): ReactNode {
  const { t } = useTranslation();
  const quiz = useQuiz(beatQuestion);
  const { stripes, speedDegS, answer } = quiz.question;
  const good = quiz.given === answer;
  const slowed = quiz.given !== null && !good;

  const [clock] = useState(createClock);
  const [playing, setPlaying] = useState(!useReducedMotion());
  useEffect(() => clock.set(!playing ? 0 : slowed ? SLOW_RATE : 1), [clock, playing, slowed]);
  const seconds = useFrameSeconds(clock);
  const inputsAt = useMemo(() => scripted([{ atS: 0, drum: stripes, drumDegS: speedDegS }]), [stripes, speedDegS]);
  const pose = usePatient(HEALTHY, inputsAt, seconds, `${stripes} ${speedDegS}`);

  const movement = t(`practice.beat.movement.${answer}`);
  const feedback = {
    good,
    title: t(good ? 'practice.right' : 'practice.wrong', { answer: t(`model.beat.${answer}`) }),
    reasons: [movement, t('practice.beat.rule'), ...(slowed ? [t('practice.beat.slowed')] : [])],
  };
  const picture = (widthPx: number) => (
    <>
      {/* A screen reader gets in words what the picture shows. */}
      <View accessible role="img" aria-label={movement}>
        <View aria-hidden>
          <Face widthPx={widthPx} pose={pose} />
          <EyeLabels widthPx={widthPx} />
        </View>
      </View>
      <IconButton
        glyph={playing ? Pause : Play}
        label={t(playing ? 'stage.pause' : 'model.play')}
        onPress={() => setPlaying(!playing)}
        style={styles.pause}
      />
    </>
  );
  return (
    <Exercise
      title={t('practice.beat.name')}
      picture={picture}
      prompt={t('practice.beat.prompt')}
      feedback={quiz.given && feedback}
      score={quiz.score}
      action={{ label: t('practice.next'), disabled: !quiz.given, onPress: quiz.next }}
    >
      <Answers quiz={quiz} options={DIRECTIONS} labelOf={(option) => t(`model.beat.${option}`)} />
    </Exercise>
  );
}

// It stands between the names of the eyes.
const styles = StyleSheet.create({ pause: { marginTop: -24 } });
