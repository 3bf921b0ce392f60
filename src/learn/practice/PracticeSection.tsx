import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNavigator } from '@/ui/navigation';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';

import { type ExerciseId, EXERCISES } from './PracticeScreen';

/** The exercises, among the cases. */
export function PracticeSection(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <Section title={t('practice.title')}>
      {(Object.keys(EXERCISES) as ExerciseId[]).map((exercise) => (
        <Row
          key={exercise}
          prominent
          label={t(`practice.${exercise}.name`)}
          detail={t(`practice.${exercise}.summary`)}
          onPress={() => navigator.navigate('practice', { exercise })}
        />
      ))}
    </Section>
  );
}
