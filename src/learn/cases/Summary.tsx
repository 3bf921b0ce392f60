import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatNumber } from '@/i18n/numbers';
import { Button } from '@/ui/Button';
import { ButtonRow, GROWING } from '@/ui/ButtonRow';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Column, Footer, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useLayout } from '@/ui/useLayout';

import { type Answer, isCorrect } from './marking';
import type { Case } from './round';
import { nameOfAnswer } from './words';

interface Props {
  cases: Case[];
  answers: Answer[];
  header: ReactNode;
  onReview: (index: number) => void;
  onRetry: (misses: Case[]) => void;
  onNewRound: () => void;
}

/** The score, and each patient's answer, which leads back to their replay. */
export function Summary({ cases, answers, header, onReview, onRetry, onNewRound }: Props): ReactNode {
  const { t } = useTranslation();
  const { cramped } = useLayout();
  const misses = cases.filter((patient, index) => !isCorrect(patient, answers[index]));
  const [right, total] = [cases.length - misses.length, cases.length].map((count) => formatNumber(count));
  return (
    <Screen>
      {header}
      <Column>
        <Text role="heading" aria-level={2} variant="display" style={styles.score}>
          {t('practice.score', { right, total })}
        </Text>
        {cases.map((patient, index) => {
          const missed = misses.includes(patient);
          return (
            <Row
              key={index}
              label={nameOfAnswer(patient.truth)}
              detail={missed ? t('cases.youSaid', { answer: nameOfAnswer(answers[index]) }) : t('cases.correct')}
              leading={!cramped && <Icon glyph={missed ? CircleX : CircleCheck} tone={missed ? 'accent' : 'ink'} />}
              onPress={() => onReview(index)}
            />
          );
        })}
        <Text variant="caption" tone="muted" style={styles.notice}>
          {t('practice.drawing')}
        </Text>
      </Column>
      <Footer>
        <ButtonRow>
          <Button
            kind={misses.length > 0 ? 'outlined' : 'primary'}
            label={t('cases.newRound')}
            onPress={onNewRound}
            style={GROWING}
          />
          {misses.length > 0 && (
            <Button kind="primary" label={t('cases.retry')} onPress={() => onRetry(misses)} style={GROWING} />
          )}
        </ButtonRow>
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({ score: { marginBottom: 8 }, notice: { marginTop: 12 } });
