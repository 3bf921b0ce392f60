import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StillEyes } from '../drawing/ModelEyes';
import { MUSCLES, NERVES } from '../physiology/old/muscles';
import { AT_REST, REACH_DEG } from '../physiology/old/pose';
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
  const pose = { ...AT_REST, xDeg: position.x * REACH_DEG, yDeg: position.y * REACH_DEG };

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
      picture={(widthPx) => <StillEyes widthPx={widthPx} pose={pose} />}
      prompt={t(`practice.muscles.prompt.${eye}`, { position: t(`model.position.${position.name}`) })}
      feedback={quiz.given && feedback}
      score={quiz.score}
      action={{ label: t('practice.next'), disabled: !quiz.given, onPress: quiz.next }}
    >
      <Answers quiz={quiz} options={MUSCLES} labelOf={(option) => t(`muscle.${option}`)} />
    </Exercise>
  );
}
