import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatNumber } from '@/i18n/numbers';
import type { ScreenGeometry } from '@/optics/geometry';
import { useSettings } from '@/storage/settings';
import { IconButton } from '@/ui/Button';
import { Note } from '@/ui/Note';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

import { cautionFor, describeStep } from './describeStep';
import { isToolStep, sceneOn, type Step } from './lesson';

interface Props {
  step: Step & { id?: string };
  index: number;
  last: boolean;
  geometry: ScreenGeometry;
  restsBefore: boolean;
  /** For a lesson of the teacher's own. */
  editing?: { move(stepId: string, by: 1 | -1): void; edit(stepId: string): void };
}

/** Moving a step renders only the two rows that swap. */
export const StepRow = memo(function StepRow({ step, index, last, geometry, restsBefore, editing }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { textScale } = useLayout();
  // The room may be looking at this page.
  const projector = useSettings((state) => state.projector);
  const stepId = step.id;
  const number = formatNumber(index + 1);
  const { title, detail, words } = describeStep(step, geometry, Boolean(editing) && !projector);
  const caution = isToolStep(step) && cautionFor(sceneOn(step, geometry), restsBefore);
  return (
    <View role="listitem" style={styles.row}>
      <Text variant="heading" tone="accent" style={styles.number}>
        {number}
      </Text>
      <View style={styles.body}>
        <View style={styles.head}>
          <View style={[styles.title, { width: 150 * textScale }]}>
            <Text variant="heading">{title}</Text>
            {detail ? (
              <Text variant="caption" tone="muted">
                {detail}
              </Text>
            ) : null}
          </View>
          {editing && stepId && (
            <View style={styles.buttons}>
              <IconButton
                glyph={ArrowUp}
                label={t('lessons.moveUp', { number })}
                disabled={index === 0}
                onPress={() => editing.move(stepId, -1)}
              />
              <IconButton
                glyph={ArrowDown}
                label={t('lessons.moveDown', { number })}
                disabled={last}
                onPress={() => editing.move(stepId, 1)}
              />
              <IconButton
                glyph={Pencil}
                label={t('lessons.editStep', { number })}
                onPress={() => editing.edit(stepId)}
              />
            </View>
          )}
        </View>
        {words ? <Text>{words}</Text> : null}
        {caution && <Note caution text={caution} />}
      </View>
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: 'row', gap: 6, paddingVertical: 12, borderBottomWidth: 1, borderColor: colours.rule },
  number: { minWidth: 24, fontVariant: ['lining-nums'] },
  body: { flex: 1, gap: 4 },
  head: { flexDirection: 'row', flexWrap: 'wrap' },
  title: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  buttons: { flexDirection: 'row', alignItems: 'flex-start', marginStart: 'auto' },
}));
