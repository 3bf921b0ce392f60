import Grid from 'lucide-react-native/icons/grid-3x3';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/ui/Button';
import { Footer, Screen } from '@/ui/Screen';
import { useSplit } from '@/ui/SplitLayout';
import { COLUMN } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

import { ChartsDialog } from '../help/TheirView';
import { Examination } from '../patient/Examination';
import { createExaminer } from '../patient/examiner';
import { AnswerDialog } from './AnswerDialog';
import { watch } from './examined';
import type { Answer } from './marking';
import { type Case, lesionsIn } from './round';

interface Props {
  patient: Case;
  header: ReactNode;
  onAnswer: (answer: Answer) => void;
}

/** A patient to examine freely. Every case has the same tools, the Amsler chart among them. */
export function Unknown({ patient, header, onAnswer }: Props): ReactNode {
  const { t } = useTranslation();
  const { beside } = useSplit();
  const { largeText } = useLayout();
  const lesions = useMemo(() => lesionsIn(patient), [patient]);
  const [examiner] = useState(createExaminer);
  const [deeds] = useState(() => watch(examiner));
  const [open, setOpen] = useState<'charts' | 'answer' | null>(null);
  const [chartsSeen, setChartsSeen] = useState(false);

  function showCharts() {
    setChartsSeen(true);
    setOpen('charts');
  }
  const buttons = (
    <View style={[styles.buttons, beside && styles.beside]}>
      <Button glyph={Grid} iconOnly={largeText} label={t('amsler.name')} onPress={showCharts} />
      <Button kind="primary" label={t('cases.answer')} onPress={() => setOpen('answer')} style={styles.fill} />
    </View>
  );
  return (
    <Screen>
      <Examination
        {...{ lesions, examiner }}
        face={patient.face}
        header={
          <>
            {header}
            {beside && buttons}
          </>
        }
      />
      {!beside && <Footer>{buttons}</Footer>}
      {open === 'charts' && <ChartsDialog lesions={lesions} onClose={() => setOpen(null)} />}
      <AnswerDialog
        among={patient.among}
        open={open === 'answer'}
        onClose={() => setOpen(null)}
        onAnswer={(stated) => onAnswer({ ...stated, done: chartsSeen ? [...deeds(), 'amsler'] : deeds() })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  buttons: { flexDirection: 'row', gap: 8 },
  beside: { ...COLUMN, paddingBottom: 4 },
});
