import type { NavigationAction } from '@react-navigation/native';
import Eraser from 'lucide-react-native/icons/eraser';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { printer } from '@/device/drawing/printer';
import { checkboxProps } from '@/feature/Selection';
import { formatNumber } from '@/i18n/numbers';
import { createClock } from '@/time/clock';
import { Button } from '@/ui/Button';
import { ButtonRow, GROWING } from '@/ui/ButtonRow';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { useNavigator, useParams } from '@/ui/navigation';
import { Note } from '@/ui/Note';
import { Row } from '@/ui/Row';
import { Column, Footer, Header, Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { useAttempt } from '@/ui/useAttempt';
import { useKeyboardOpen } from '@/ui/useLayout';
import { useUnsaved } from '@/ui/useUnsaved';

import { CHECKLISTS, isBlank, nameOfExam, NO_MARKS, type StepId } from './checklists';
import { type Filled, printSheet } from './printSheet';
import { Stopwatch } from './Stopwatch';

const FIELDS = ['student', 'marker', 'feedback'] as const;

/** A timed sheet on which one student marks another's technique. */
export function ChecklistScreen(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { exam } = useParams<'checklist'>();
  const { steps, allowedS } = CHECKLISTS[exam];
  const [marks, setMarks] = useState(NO_MARKS);
  const [clock] = useState(createClock);
  const printing = useAttempt();
  const typing = useKeyboardOpen();

  const [discarding, setDiscarding] = useState<{ leaving?: NavigationAction } | null>(null);
  const blank = isBlank(marks);
  useUnsaved(!blank, (leaving) => setDiscarding({ leaving }));
  function clear() {
    setMarks(NO_MARKS);
    clock.set(0, 0);
  }

  const tick = (step: StepId) =>
    setMarks(({ done, ...rest }) => ({
      ...rest,
      done: done.includes(step) ? done.filter((each) => each !== step) : [...done, step],
    }));
  const print = (filled: Filled | null) =>
    printing.run(() => printer.print(printSheet(exam, filled), printer.usualPaper()));
  function printFilled() {
    clock.set(0);
    print({ ...marks, elapsedS: clock.now(), createdAt: new Date().toISOString() });
  }

  const status = t('checklist.ticked', { done: formatNumber(marks.done.length), total: formatNumber(steps.length) });
  return (
    <Screen>
      <Header title={nameOfExam(exam)} />
      <Column>
        <Text variant="caption" tone="muted">
          {t('checklist.about')}
        </Text>
        {steps.map((step) => (
          <Row
            key={step}
            label={t(`checklist.step.${step}`)}
            {...checkboxProps(marks.done.includes(step), () => tick(step))}
          />
        ))}
        <Section title={t('checklist.presenting')}>
          <View style={styles.stack}>
            <Text variant="caption" tone="muted">
              {t('checklist.presentingHow')}
            </Text>
            <Text>{t(`checklist.model.${exam}`)}</Text>
          </View>
        </Section>
        <Section title={t('checklist.print')}>
          <View style={styles.stack}>
            {FIELDS.map((name) => (
              <TextField
                key={name}
                label={t(`checklist.${name}`)}
                value={marks[name]}
                onChangeText={(text) => setMarks((before) => ({ ...before, [name]: text }))}
                {...(name === 'feedback' && { multiline: true, style: styles.feedback })}
              />
            ))}
            {printing.failed && <Note caution text={t('checklist.printFailed')} />}
            <ButtonRow>
              <Button glyph={Printer} label={t('checklist.printBlank')} onPress={() => print(null)} style={GROWING} />
              <Button
                glyph={Printer}
                label={t('checklist.printFilled')}
                disabled={blank}
                onPress={printFilled}
                style={GROWING}
              />
            </ButtonRow>
            <Button glyph={Eraser} label={t('checklist.clear')} onPress={() => (blank ? clear() : setDiscarding({}))} />
            <Text variant="caption" tone="muted">
              {t('checklist.unsourced')}
            </Text>
          </View>
        </Section>
      </Column>
      <View style={typing && styles.away}>
        <Footer>
          <Stopwatch {...{ clock, allowedS, status }} />
        </Footer>
      </View>
      {discarding && (
        <ConfirmDialog
          title={t('checklist.discardTitle')}
          text={t('checklist.discardText')}
          confirm={t('checklist.discard')}
          onConfirm={() => (discarding.leaving ? navigator.dispatch(discarding.leaving) : clear())}
          onClose={() => setDiscarding(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 10, paddingTop: 6 },
  feedback: { minHeight: 88, textAlignVertical: 'top' },
  away: { display: 'none' },
});
