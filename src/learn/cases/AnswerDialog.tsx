import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { pressOnSpace } from '@/device/controls/access';
import { type Eye, EYES } from '@/optics/eye';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Dialog } from '@/ui/Dialog';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { useLayout } from '@/ui/useLayout';

import type { ConditionId } from '../physiology/conditions';
import { type Clue, cluesOf, type Differential } from './differentials';
import { type Answer, hasSide } from './marking';
import { nameOfAnswer, nameOfClue } from './words';

const SIDES_PX = 94;
const GLYPHS = { checkbox: [Square, SquareCheck], radio: [Circle, CircleDot] };

interface TickProps {
  role: keyof typeof GLYPHS;
  label: string;
  checked: boolean;
  onPress: () => void;
}

function Tick({ checked, ...row }: TickProps): ReactNode {
  const icon = <Icon glyph={GLYPHS[row.role][Number(checked)]} tone={checked ? 'accent' : 'muted'} />;
  const { cramped } = useLayout();
  return (
    <View style={cramped && styles.widened}>
      <Row {...row} {...pressOnSpace(row.onPress)} aria-checked={checked} leading={icon} trailing={false} />
    </View>
  );
}

function SideChoice({ side, onChange }: { side: Eye | null; onChange: (side: Eye | null) => void }): ReactNode {
  const { t } = useTranslation();
  const options = EYES.map((value) => ({ value, label: t(`chooser.side.${value}`) }));
  return (
    <View style={styles.side}>
      <Choice ltr hideLabel label={t('chooser.sideLabel')} value={side} {...{ options, onChange }} />
      <Text variant="caption" tone="muted">
        {t('cases.sideHint')}
      </Text>
    </View>
  );
}

interface Props {
  among: Differential;
  /** It keeps what was chosen while it is shut, so that the student can go back to the patient. */
  open: boolean;
  onClose: () => void;
  onAnswer: (answer: Omit<Answer, 'done'>) => void;
}

/** Asks for the findings, and only then shows the conditions. It knows nothing of the patient. */
export function AnswerDialog({ among, open, onClose, onAnswer }: Props): ReactNode {
  const { t } = useTranslation();
  const [naming, setNaming] = useState(false);
  const [clues, setClues] = useState<Clue[]>([]);
  const [id, setId] = useState<ConditionId | null>();
  const [side, setSide] = useState<Eye | null>(null);
  if (!open) return null;

  function close() {
    setNaming(false);
    onClose();
  }
  const offered = cluesOf(among);
  const flip = (clue: Clue) => setClues(offered.filter((each) => clues.includes(each) !== (each === clue)));
  const sided = hasSide(id ?? null);
  const action = naming
    ? {
        label: t('practice.check'),
        disabled: id === undefined || (sided && !side),
        onPress: () => onAnswer({ clues, id: id ?? null, side: sided ? side : null }),
      }
    : { label: t('cases.toCondition'), onPress: () => setNaming(true) };
  const actions = (
    <>
      <Button label={t('cases.examineAgain')} onPress={close} />
      <Button kind="primary" {...action} />
    </>
  );
  const title = t(naming ? 'cases.condition' : 'cases.findings');
  return (
    // A new dialog for each question, so that a screen reader and the keyboard start at its top.
    <Dialog key={title} title={title} onClose={close} actions={actions}>
      {naming ? (
        <View role="radiogroup" aria-label={title} style={!sided && styles.spare}>
          {[...among, null].map((each) => (
            <View key={each}>
              <Tick
                role="radio"
                label={nameOfAnswer({ id: each, side: null })}
                checked={each === id}
                onPress={() => setId(each)}
              />
              {sided && each === id && <SideChoice side={side} onChange={setSide} />}
            </View>
          ))}
        </View>
      ) : (
        <View>
          <Text variant="caption" tone="muted">
            {t('cases.findingsHint')}
          </Text>
          {offered.map((clue) => (
            <Tick
              key={clue}
              role="checkbox"
              label={nameOfClue(clue)}
              checked={clues.includes(clue)}
              onPress={() => flip(clue)}
            />
          ))}
        </View>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // The sides' room is kept, so that the chosen row stays under the finger when they appear.
  side: { minHeight: SIDES_PX },
  spare: { paddingBottom: SIDES_PX },
  // With large text the dialog's margins make up for the mark, so that a long word keeps its line.
  widened: { marginStart: -16, marginEnd: -20 },
});
