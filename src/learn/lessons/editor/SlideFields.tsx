import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EYES } from '@/optics/eye';

import { Choice } from '@/ui/Choice';
import { Row } from '@/ui/Row';
import { Fold } from '@/ui/Section';
import { Toggle } from '@/ui/Toggle';
import { useLayout } from '@/ui/useLayout';

import { Chooser, Conditions } from '../../chooser/Chooser';
import { describeLesions } from '../../chooser/describe';
import { FACE_IDS } from '../../face/faces';
import { conditionOf, CONDITIONS } from '../../physiology/conditions';
import { type Lesion, readLesions, writeLesions } from '../../physiology/lesions';
import { testFor } from '../../physiology/tellingTests';
import { TestPlayer } from '../../signs/TestPlayer';
import { CARD_IDS, nameOfCard } from '../../technique/cards';
import { aimedAt, TEST_IDS } from '../slide';
import type { Editing } from './draft';
import { WordsField } from './WordsField';

function SideChoice({ editing: { draft, change }, label }: { editing: Editing; label: string }): ReactNode {
  const { t } = useTranslation();
  const options = EYES.map((value) => ({ value, label: t(`chooser.side.${value}`) }));
  return <Choice ltr {...{ label, options }} value={draft.side} onChange={(side) => change({ side })} />;
}

function PatientFields({ editing, columns }: { editing: Editing; columns: number }): ReactNode {
  const { t } = useTranslation();
  const { draft, change } = editing;
  const [choosing, setChoosing] = useState(false);
  const lesions = useMemo(() => readLesions(draft.lesions), [draft.lesions]);
  const test = useMemo(() => testFor(draft.test, draft.side), [draft.test, draft.side]);

  /** Another condition or side brings its own test. Another severity leaves the teacher's choice. */
  function choose(chosen: Lesion[]) {
    const [before, now] = [conditionOf(lesions), conditionOf(chosen)];
    const isNew = now && (now.id !== before?.id || now.side !== before.side);
    change({ lesions: writeLesions(chosen), ...(isNew && aimedAt(now)) });
  }

  return (
    <>
      <View>
        <Row label={t('chooser.title')} detail={describeLesions(lesions)} onPress={() => setChoosing(true)} />
        <Fold title={t('lessons.test', { test: t(`test.${draft.test}`) })}>
          <Choice
            hideLabel
            label={t('lessons.testLabel')}
            columns={columns}
            options={TEST_IDS.map((value) => ({ value, label: t(`test.${value}`) }))}
            value={draft.test}
            onChange={(id) => change({ test: id })}
          />
          <SideChoice editing={editing} label={t('lessons.testSide')} />
        </Fold>
        <Fold title={t('patient.face.name')}>
          <Choice
            hideLabel
            label={t('patient.face.name')}
            columns={1}
            options={FACE_IDS.map((value) => ({ value, label: t(`patient.face.${value}`) }))}
            value={draft.face}
            onChange={(face) => change({ face })}
          />
        </Fold>
        <Toggle
          label={t('lessons.ask')}
          detail={t('lessons.askDetail')}
          value={draft.ask}
          onChange={(ask) => change({ ask })}
        />
      </View>
      <WordsField editing={editing} name="instruction" label={t('lessons.words')} />
      <TestPlayer {...{ lesions, test }} face={draft.face} />
      {choosing && <Chooser lesions={lesions} onChange={choose} onClose={() => setChoosing(false)} />}
    </>
  );
}

/** The fields of a step that runs no tool. */
export function SlideFields({ editing }: { editing: Editing }): ReactNode {
  const { t } = useTranslation();
  const columns = useLayout().largeText ? 1 : 2;
  const { draft, change } = editing;
  return (
    <View style={styles.fields}>
      {draft.kind === 'patient' && <PatientFields {...{ editing, columns }} />}
      {draft.kind === 'sign' && (
        <Conditions
          value={draft.condition}
          onChange={(condition) => condition && change({ condition })}
          details={
            !CONDITIONS[draft.condition].symmetric && <SideChoice editing={editing} label={t('chooser.sideLabel')} />
          }
        />
      )}
      {draft.kind === 'card' && (
        <Choice
          label={t('lessons.kind.card')}
          columns={columns}
          options={CARD_IDS.map((value) => ({ value, label: nameOfCard(value) }))}
          value={draft.card}
          onChange={(card) => change({ card })}
        />
      )}
      {draft.kind === 'text' && (
        <>
          <WordsField editing={editing} name="heading" label={t('lessons.heading')} />
          <WordsField editing={editing} name="text" label={t('lessons.words')} />
        </>
      )}
      {draft.kind === 'question' && (
        <>
          <WordsField editing={editing} name="question" label={t('lessons.kind.question')} />
          <WordsField editing={editing} name="answer" label={t('lessons.answer')} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: 12, paddingTop: 8 } });
