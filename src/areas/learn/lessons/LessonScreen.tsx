import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import Trash from 'lucide-react-native/icons/trash';
import { type ComponentProps, type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { cameraAccess } from '@/device/camera/cameraAccess';
import { speaker } from '@/device/speaker';
import { formatNumber } from '@/i18n/numbers';
import { formatIn } from '@/i18n/units';
import { ScaleNote } from '@/stimulus/setUp/ScaleNote';
import { useField } from '@/stimulus/useField';
import { SECONDS } from '@/stimulus/useUnits';
import { sourceStore } from '@/tools/reflex/light/source';
import { Button, IconButton } from '@/ui/Button';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { linkTo } from '@/ui/links';
import { useNavigator, useParams } from '@/ui/navigation';
import { Note } from '@/ui/Note';
import { Column, Footer, Header, Screen } from '@/ui/Screen';
import { ShareLink } from '@/ui/ShareLink';
import { Text } from '@/ui/Text';
import { useAttempt } from '@/ui/useAttempt';

import { BUILT_IN } from './builtIn';
import { changeLesson, keepLesson, type KeptLesson, keptLessons, useKeptLesson, withStepMoved } from './keptLessons';
import { type Lesson, MAX_STEPS, type Step, textOf } from './lesson';
import { lessonToCode, SERVER_LIMIT_CHARS } from './lessonLink';
import { lightOf } from './light';
import { NameDialog } from './NameDialog';
import { StepRow } from './StepRow';

interface PageProps {
  lesson: Lesson;
  /** The header's buttons. */
  actions?: ReactNode;
  failed: boolean;
  editing?: ComponentProps<typeof StepRow>['editing'];
  /** Goes above the steps, and the children below them. */
  lead?: ReactNode;
  children?: ReactNode;
}

function Page({ lesson, actions, failed, editing, lead, children }: PageProps): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const field = useField('setUp');
  const { steps } = lesson;
  const light = useMemo(() => lightOf(steps, field), [steps, field]);
  useEffect(() => void speaker.loadVoices(), []);

  async function start() {
    // The torch needs the camera. A prompt in mid-lesson would face the examined person, and end full screen.
    if (light.totalS > 0 && sourceStore.use.getState().source === 'torch') await cameraAccess.ask('camera');
    if (navigator.isFocused()) navigator.navigate('lessonStage', { lesson });
  }

  return (
    <Screen>
      <Header title={t('lessons.lesson')}>{actions}</Header>
      <Column>
        <Text role="heading" aria-level={2} variant="display">
          {textOf(lesson.name)}
        </Text>
        <Text variant="caption" tone="muted" style={styles.about}>
          {t('lessons.about')}
        </Text>
        <ScaleNote />
        {light.totalS > 0 && <Note text={t('lessons.light', { total: formatIn(SECONDS, light.totalS) })} />}
        {lead}
        {steps.length === 0 ? (
          <Note text={t('lessons.empty')} />
        ) : (
          <View role="list">
            {steps.map((step: Step & { id?: string }, index) => (
              <StepRow
                key={step.id ?? index}
                {...{ step, index, field, editing }}
                last={index === steps.length - 1}
                restsBefore={light.restsBefore[index]}
              />
            ))}
          </View>
        )}
        {children}
      </Column>
      <Footer>
        {failed && <Note caution text={t('storage.writeFailed')} />}
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.4}>
          {t('setUp.safety')}
        </Text>
        <Button
          kind="primary"
          glyph={Play}
          label={t('setUp.start')}
          disabled={steps.length === 0}
          onPress={() => void start()}
        />
      </Footer>
    </Screen>
  );
}

/** A built-in lesson, or one from a link. It is changed by keeping a copy. */
function GivenLesson({ lesson }: { lesson: Lesson }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { failed, run } = useAttempt();
  const keep = () => run(async () => navigator.replaceParams({ id: await keepLesson(lesson) }));
  const lead = <Button glyph={CopyPlus} label={t('lessons.keepCopy')} onPress={keep} style={styles.above} />;
  return <Page {...{ lesson, failed, lead }} />;
}

/** A teacher's lesson. Every change is stored at once. */
function OwnLesson({ lesson }: { lesson: KeptLesson }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const field = useField('setUp');
  const [dialog, setDialog] = useState<'rename' | 'share' | 'delete' | null>(null);
  const [failed, setFailed] = useState(false);
  const link = useMemo(() => linkTo('learn', { lesson: lessonToCode(lesson, field) }), [lesson, field]);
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
      <IconButton
        glyph={QrCode}
        label={t('lessons.share')}
        disabled={steps.length === 0}
        onPress={() => setDialog('share')}
      />
    </>
  );
  return (
    <Page {...{ lesson, actions, failed, editing }}>
      <Button
        glyph={Plus}
        label={t('lessons.addStep')}
        disabled={steps.length >= MAX_STEPS}
        onPress={() => navigator.navigate('lessonStep', { id })}
        style={styles.below}
      />
      {steps.length >= MAX_STEPS && <Note text={t('lessons.full', { max: formatNumber(MAX_STEPS) })} />}
      {link.length > SERVER_LIMIT_CHARS && <Note text={t('lessons.longLink')} />}
      {dialog === 'share' && <ShareLink title={t('lessons.share')} link={link} onClose={close} />}
      {dialog === 'rename' && (
        <NameDialog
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
    </Page>
  );
}

/** A lesson's page: its steps, and Start. */
export function LessonScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, linked } = useParams<{ id?: string; linked?: Lesson }>();
  const own = useKeptLesson(id);
  const given = linked ?? BUILT_IN.find((lesson) => lesson.id === id);
  if (own) return <OwnLesson lesson={own} />;
  if (given) return <GivenLesson lesson={given} />;
  // A browser's Forward can lead to a lesson that has been deleted.
  return (
    <Screen>
      <Header title={t('lessons.lesson')} />
      <Column>
        <Note text={t('recordings.gone')} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  about: { marginTop: 4, marginBottom: 8 },
  above: { alignSelf: 'flex-start', marginVertical: 4 },
  below: { marginTop: 16 },
});
