import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Path } from 'react-native-svg';

import { formatDuration } from '@/i18n/numbers';
import { TOOLS } from '@/tools/entries';
import { Illustration } from '@/ui/Illustration';
import { Mark } from '@/ui/Mark';
import { useNavigator } from '@/ui/navigation';
import { Row } from '@/ui/Row';
import { Column, Header, Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import type { Colours } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

import { CHECKLISTS, EXAM_IDS, nameOfExam } from '../checklists/checklists';
import { CARD_IDS, type CardId, type HandCardId, isHandCard, nameOfCard } from './cards';

const PICTURES: Record<HandCardId, (colours: Colours) => ReactNode> = {
  cover: ({ ink, accent }) => (
    <>
      <Path d="M3 19q9-10 19 0q-10 10-19 0z" />
      <Circle cx={12.5} cy={19} r={2.5} fill={ink} />
      <Circle cx={35} cy={19} r={10} fill={accent} stroke="none" />
      <Path d="M35 29v14" strokeWidth={3} />
    </>
  ),
  near: ({ ink, accent }) => (
    <>
      <Circle cx={12} cy={13} r={8} />
      <Circle cx={36} cy={13} r={8} />
      <Circle cx={14} cy={17} r={2} fill={ink} />
      <Circle cx={34} cy={17} r={2} fill={ink} />
      <Path d="M17 24l5 11M31 24l-5 11" strokeDasharray="1 4" />
      <Circle cx={24} cy={40} r={3.5} fill={accent} stroke="none" />
    </>
  ),
  lightAndDark: ({ ink, accent }) => (
    <>
      <Circle cx={13} cy={31} r={9} />
      <Circle cx={35} cy={31} r={9} />
      <Circle cx={13} cy={31} r={2} fill={ink} />
      <Circle cx={35} cy={31} r={5} fill={ink} />
      <Circle cx={13} cy={12} r={4.5} fill={accent} stroke="none" />
      <Path d="M35 7a5 5 0 1 0 5 6a4 4 0 0 1-5-6z" />
    </>
  ),
};

function pictureOf(id: CardId): ReactNode {
  if (isHandCard(id)) return <Illustration>{PICTURES[id]}</Illustration>;
  const { Picture } = TOOLS.find((tool) => tool.id === id)!;
  return <Picture />;
}

/** The cards, the normal responses and the exam checklists. */
export function TechniqueScreen(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { wide, largeText } = useLayout();
  const share = wide && !largeText ? styles.half : styles.whole;
  return (
    <Screen>
      <Header title={t('learn.technique')} />
      <Column>
        <Row
          prominent
          label={t('model.name')}
          detail={t('model.summary')}
          leading={<Mark sizePx={48} />}
          onPress={() => navigator.navigate('model')}
        />
        <View style={styles.rows}>
          {CARD_IDS.map((id) => (
            <View key={id} style={share}>
              <Row
                prominent
                label={nameOfCard(id)}
                leading={pictureOf(id)}
                onPress={() => navigator.navigate('guide', { tool: id })}
              />
            </View>
          ))}
        </View>
        <Section title={t('checklist.title')}>
          {EXAM_IDS.map((exam) => (
            <Row
              key={exam}
              label={`${t('checklist.name')} · ${nameOfExam(exam)}`}
              detail={t('checklist.allowed', { time: formatDuration(CHECKLISTS[exam].allowedS) })}
              onPress={() => navigator.navigate('checklist', { exam })}
            />
          ))}
        </Section>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  rows: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  whole: { width: '100%' },
  half: { width: '48%' },
});
