import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/ui/Button';
import { Mark } from '@/ui/Mark';
import { useNavigator, useParams } from '@/ui/navigation';
import { Note } from '@/ui/Note';
import { Row } from '@/ui/Row';
import { Column, Footer, Header, Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { nameOfExam } from '../checklists/checklists';
import { HEALTHY } from '../physiology/lesions';
import { TESTS } from '../physiology/tellingTests';
import { SignRow } from '../signs/SignRow';
import { TestPlayer } from '../signs/TestPlayer';
import { CARDS, isHandCard, nameOfCard, signsRevealedBy } from './cards';
import { Positioning } from './Positioning';
import { Sources } from './Sources';

const PARTS = ['position', 'say', 'watch', 'normal', 'mistakes'] as const;

/** A test's technique, in a minute's reading. */
export function CardScreen(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { tool } = useParams<'guide'>();
  const { demo, flickers, exam, sources } = CARDS[tool];
  return (
    <Screen>
      <Header title={nameOfCard(tool)} />
      <Column>
        <Text variant="heading">{t(`card.${tool}.purpose`)}</Text>
        {isHandCard(tool) ? (
          <View style={styles.patient}>
            <TestPlayer lesions={HEALTHY} test={TESTS[tool]} />
          </View>
        ) : (
          <Positioning tool={tool} />
        )}
        {PARTS.map((part) => (
          <View key={part} style={styles.part}>
            <Text role="heading" aria-level={2} variant="label" tone="muted">
              {t(`card.${part}`)}
            </Text>
            <Text>{t(`card.${tool}.${part}`)}</Text>
          </View>
        ))}
        {flickers && <Note text={t('setUp.safety')} />}
        {demo && (
          <Row
            label={t('model.open')}
            leading={<Mark sizePx={32} />}
            onPress={() => navigator.navigate('model', { id: demo })}
          />
        )}
        <Row
          label={t('checklist.name')}
          detail={nameOfExam(exam)}
          onPress={() => navigator.push('checklist', { exam })}
        />
        <Section title={t('card.signs')}>
          {signsRevealedBy(tool).map((id) => (
            <SignRow key={id} id={id} />
          ))}
        </Section>
        <Sources sources={sources} rest={t('card.unsourced')} />
        <Text variant="caption" tone="muted" style={styles.unreviewed}>
          {t('card.unreviewed')}
        </Text>
      </Column>
      <Footer>
        {/* A card that was opened from its tool goes back to it, with its settings as they were. */}
        <Button
          kind="primary"
          label={t('card.try')}
          onPress={() =>
            isHandCard(tool) ? navigator.push('patient') : navigator.navigate(tool, {}, { pop: true, merge: true })
          }
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  patient: { width: '100%', maxWidth: 480, alignSelf: 'center', marginVertical: 12 },
  part: { marginBottom: 12 },
  unreviewed: { marginTop: 12 },
});
