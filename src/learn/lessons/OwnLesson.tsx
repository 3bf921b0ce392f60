import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatNumber } from '@/i18n/numbers';
import { Button, IconButton } from '@/ui/Button';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { NameDialog } from '@/ui/NameDialog';
import { useNavigator } from '@/ui/navigation';
import { Note } from '@/ui/Note';

import { changeLesson, type KeptLesson, keptLessons, withStepMoved } from './keptLessons';
import { MAX_STEPS } from './lesson';
import { LessonPage } from './LessonPage';

/** A teacher's lesson. Every change is stored at once. */
export function OwnLesson({ lesson }: { lesson: KeptLesson }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const [failed, setFailed] = useState(false);
  const { id, name, steps } = lesson;
  const close = () => setDialog(null);

  const editing = useMemo(
    () => ({
      edit: (stepId: string) => navigator.navigate('lessonStep', { id, stepId }),
      move: (stepId: string, by: 1 | -1) =>
        void changeLesson(id, (now) => ({ steps: withStepMoved(now.steps, stepId, by) })).then(
          () => setFailed(false),
          () => setFailed(true),
        ),
    }),
    [id, navigator],
  );

  const actions = (
    <>
      <IconButton glyph={Pencil} label={t('lessons.rename')} onPress={() => setDialog('rename')} />
      <IconButton glyph={Trash} label={t('lessons.delete')} onPress={() => setDialog('delete')} />
    </>
  );
  return (
    <LessonPage {...{ lesson, actions, failed, editing }}>
      <Button
        glyph={Plus}
        label={t('lessons.addStep')}
        disabled={steps.length >= MAX_STEPS}
        onPress={() => navigator.navigate('lessonStep', { id })}
        style={styles.below}
      />
      {steps.length >= MAX_STEPS && <Note text={t('lessons.full', { max: formatNumber(MAX_STEPS) })} />}
      {dialog === 'rename' && (
        <NameDialog
          label={t('lessons.name')}
          title={t('lessons.rename')}
          initial={name}
          onSave={(next) => changeLesson(id, () => ({ name: next }))}
          onClose={close}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          title={t('lessons.delete')}
          text={t('lessons.deleteText', { name })}
          confirm={t('common.delete')}
          onConfirm={() => keptLessons.remove(id).then(navigator.goBack)}
          onClose={close}
        />
      )}
    </LessonPage>
  );
}

const styles = StyleSheet.create({ below: { marginTop: 16 } });
