import type { NavigationAction } from '@react-navigation/native';
import { t as translate } from 'i18next';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { newId } from '@/device/ids';
import { formatNumber } from '@/i18n/numbers';
import { useScreenGeometry } from '@/stimulus/useScreenGeometry';
import { Button, IconButton } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { useNavigator, useParams } from '@/ui/navigation';
import { Note } from '@/ui/Note';
import { Column, Footer, Header, Screen } from '@/ui/Screen';
import { useAttempt } from '@/ui/useAttempt';
import { useUnsaved } from '@/ui/useUnsaved';

import { nameOfKind } from '../describeStep';
import { changeLesson, type KeptStep, useKeptLesson, withStepSaved } from '../keptLessons';
import { StepSchema } from '../lesson';
import { SLIDE_KINDS } from '../slide';
import { BLANK, type Draft, type Editing } from './draft';
import { SlideFields } from './SlideFields';
import { StepSetUpPage } from './StepSetUp';
import { ToolFields, useToolDraft } from './ToolFields';

/** Words that are too long are refused as they are typed, and missing ones once Save has been `tried`. */
function errorsOf(issues: v.BaseIssue<unknown>[], tried: boolean): Editing['errors'] {
  const errors = issues.map(({ type, requirement, path }) => [
    path?.[0].key,
    type === 'max_length'
      ? translate('lessons.longInstruction', { max: formatNumber(requirement as number) })
      : tried
        ? translate('lessons.required')
        : undefined,
  ]);
  return Object.fromEntries(errors);
}

/** Adds a step to a teacher's lesson, or changes or removes one. */
export function StepScreen(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const geometry = useScreenGeometry('setUp');
  const { id, stepId } = useParams<'lessonStep'>();
  const [initial] = useState<Draft>({ ...BLANK, ...useKeptLesson(id)?.steps.find((step) => step.id === stepId) });
  const [draft, setDraft] = useState(initial);
  const change = (changed: Partial<Draft>) => setDraft((before) => ({ ...before, ...changed }));
  const toolDraft = useToolDraft(draft, geometry);
  const step = v.safeParse(StepSchema, { ...draft, ...toolDraft, preset: draft.preset ?? toolDraft.preset });

  const { failed, run } = useAttempt();
  const [removing, setRemoving] = useState(false);
  const [stored, setStored] = useState(false);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const [settingUp, setSettingUp] = useState(false);
  const [badTime, setBadTime] = useState<string | null>(null);
  const timeRefused = draft.kind ? null : badTime;
  const [tried, setTried] = useState(false);
  if (tried && step.success && !timeRefused) setTried(false);
  useUnsaved(settingUp || (draft !== initial && !stored), (action) =>
    settingUp ? setSettingUp(false) : setLeaving(action),
  );
  useEffect(() => {
    if (stored) navigator.goBack();
  }, [stored, navigator]);

  const store = (changeSteps: (steps: KeptStep[]) => KeptStep[]) =>
    changeLesson(id, ({ steps }) => ({ steps: changeSteps(steps) })).then(() => setStored(true));

  function save() {
    if (stored) return;
    if (!step.success || timeRefused) return setTried(true);
    const saved = { ...step.output, id: stepId ?? newId() };
    run(() => store((steps) => withStepSaved(steps, saved)));
  }

  if (settingUp) {
    return (
      <StepSetUpPage
        tool={draft.tool}
        preset={toolDraft.preset}
        geometry={geometry}
        onChange={(preset) => change({ preset })}
        onDone={() => setSettingUp(false)}
      />
    );
  }

  const editing = { draft, change, errors: errorsOf(step.issues ?? [], tried) };
  return (
    <Screen>
      <Header title={t(stepId ? 'lessons.step' : 'lessons.addStep')}>
        {stepId && <IconButton glyph={Trash} label={t('lessons.removeStep')} onPress={() => setRemoving(true)} />}
      </Header>
      <Column>
        <Choice
          label={t('lessons.kindLabel')}
          options={[undefined, ...SLIDE_KINDS].map((value) => ({ value, label: nameOfKind(value) }))}
          value={draft.kind}
          onChange={(kind) => change({ kind })}
        />
        {draft.kind ? (
          <SlideFields editing={editing} />
        ) : (
          <ToolFields
            {...{ editing, geometry }}
            {...toolDraft}
            onSetUp={() => setSettingUp(true)}
            onTimeRefused={setBadTime}
          />
        )}
      </Column>
      <Footer>
        {tried && timeRefused && <Note caution title={t('gaze.duration')} text={timeRefused} />}
        {failed && <Note caution text={t('storage.writeFailed')} />}
        <Button kind="primary" label={t('common.save')} onPress={save} />
      </Footer>
      {removing && (
        <ConfirmDialog
          title={t('lessons.removeStep')}
          confirm={t('common.delete')}
          onConfirm={() => store((steps) => steps.filter((step) => step.id !== stepId))}
          onClose={() => setRemoving(false)}
        />
      )}
      {leaving && (
        <ConfirmDialog
          title={t('lessons.unsaved')}
          confirm={t('lessons.discard')}
          onConfirm={() => navigator.dispatch(leaving)}
          onClose={() => setLeaving(null)}
        />
      )}
    </Screen>
  );
}
