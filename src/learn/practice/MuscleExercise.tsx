import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SIDE_WORDS } from '../demonstrations/demo';
import { REACH_DEG } from '../demonstrations/virtualScreen';
import { StillFace } from '../face/Face';
import { HEALTHY } from '../physiology/lesions';
import { MUSCLES, NERVES } from '../physiology/muscles';
import { settledPose } from '../physiology/patient';
import { Answers } from './Answers';
import { Exercise } from './Exercise';
import { muscleQuestion } from './questions';
import { useQuiz } from './useQuiz';

const RULES = {
  lateralRectus: 'level',
  medialRectus: 'level',
  superiorRectus: 'outwards',
  inferiorRectus: 'outwards',
  superiorOblique: 'inwards',
  inferiorOblique: 'inwards',
} as const;

export function MuscleExercise(): ReactNode {
  const { t } = useTranslation();
  const quiz = useQuiz(muscleQuestion);
  const { position, eye, answer } = quiz.question;
  const pose = useMemo(
    () => settledPose(HEALTHY, { rightDeg: position.x * REACH_DEG, upDeg: -position.y * REACH_DEG }),
    [position],
  );

  const good = quiz.given === answer;
  const muscle = t('model.muscle', { muscle: t(`muscle.${answer}`), nerve: NERVES[answer] });
  const feedback = {
    good,
    title: t(good ? 'practice.right' : 'practice.wrong', { answer: muscle }),
    reasons: [t(`practice.muscles.rule.${RULES[answer]}`)],
  };
  return (
    <Exercise
      title={t('practice.muscles.name')}
      picture={(widthPx) => <StillFace widthPx={widthPx} pose={pose} />}
      prompt={t(`practice.muscles.prompt.${SIDE_WORDS[eye]}`, { position: t(`model.position.${position.name}`) })}
      feedback={quiz.given && feedback}
      score={quiz.score}
      action={{ label: t('practice.next'), disabled: !quiz.given, onPress: quiz.next }}
    >
      <Answers quiz={quiz} options={MUSCLES} labelOf={(option) => t(`muscle.${option}`)} />
    </Exercise>
  );
}
