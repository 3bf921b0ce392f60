import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/ui/Button';
import { type Glyph, Icon } from '@/ui/Icon';
import { useNavigator } from '@/ui/navigation';
import { Row } from '@/ui/Row';
import { Footer, Screen } from '@/ui/Screen';
import { SplitLayout, useSplit } from '@/ui/SplitLayout';
import { Text } from '@/ui/Text';
import { COLUMN } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

import { FeedbackNote } from '../practice/FeedbackNote';
import { wordsOfSign } from '../signs/signs';
import { TestPlayer } from '../signs/TestPlayer';
import { type Answer, mark } from './marking';
import { type Case, lesionsIn } from './round';
import { nameOfAnswer, nameOfClue, nameOfTechnique } from './words';

const KINDS = ['missed', 'absent', 'found'] as const;

function Marked({ glyph, title, names }: { glyph: Glyph; title: string; names: string[] }): ReactNode {
  if (names.length === 0) return null;
  return (
    <View style={styles.marked}>
      <Icon glyph={glyph} tone={glyph === Check ? 'ink' : 'accent'} size={20} />
      <View style={styles.fill}>
        <Text variant="label">{title}</Text>
        <Text>{names.join(' · ')}</Text>
      </View>
    </View>
  );
}

interface Props {
  patient: Case;
  answer: Answer;
  header: ReactNode;
  action: ButtonProps;
}

/** The answer, the telling test played on the same patient, and what the student's examination lacked. */
export function Review({ patient, answer, header, action }: Props): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { beside } = useSplit();
  const { largeText } = useLayout();
  const lesions = useMemo(() => lesionsIn(patient), [patient]);
  const marks = useMemo(() => mark(patient, answer), [patient, answer]);
  const { truth, face } = patient;
  const toRead = [...new Set([truth?.id, answer.id])].flatMap((id) => id ?? []);
  const replay = <TestPlayer findings {...{ lesions, face }} test={marks.test} fill={beside && !largeText} />;
  return (
    <Screen>
      <SplitLayout
        header={header}
        pictureHeightPx={0}
        picture={
          beside && (
            <ScrollView tabIndex={0} contentContainerStyle={styles.beside}>
              {replay}
            </ScrollView>
          )
        }
      >
        <ScrollView tabIndex={0} style={styles.fill} contentContainerStyle={styles.column}>
          <FeedbackNote
            good={marks.correct}
            title={t(marks.correct ? 'practice.right' : 'practice.wrong', { answer: nameOfAnswer(truth) })}
            reasons={marks.correct ? [] : [t('cases.youSaid', { answer: nameOfAnswer(answer) })]}
          />
          {!beside && replay}
          <Marked glyph={CircleAlert} title={t('cases.marked.notDone')} names={marks.notDone.map(nameOfTechnique)} />
          {KINDS.map((kind) => (
            <Marked
              key={kind}
              glyph={kind === 'found' ? Check : X}
              title={t(`cases.marked.${kind}`)}
              names={marks[kind].map(nameOfClue)}
            />
          ))}
          {truth && <Text tone="muted">{wordsOfSign(truth.id).look}</Text>}
          <View>
            {toRead.map((id) => (
              <Row
                key={id}
                label={t(`condition.${id}`)}
                detail={t('cases.readAbout')}
                onPress={() => navigator.navigate('sign', { id })}
              />
            ))}
          </View>
          <Text variant="caption" tone="muted">
            {t('patient.illustration')}
          </Text>
        </ScrollView>
        <Footer>
          <Button kind="primary" {...action} />
        </Footer>
      </SplitLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beside: { flexGrow: 1, padding: 8 },
  column: { ...COLUMN, paddingBottom: 12, gap: 10 },
  marked: { flexDirection: 'row', gap: 10 },
});
