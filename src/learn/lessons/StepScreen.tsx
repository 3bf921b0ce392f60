import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';

import { newId } from '@/device/ids';
import { formatNumber } from '@/i18n/numbers';
import { unit } from '@/i18n/units';
import { useScreenGeometry } from '@/stimulus/useScreenGeometry';
import { TOOL_MODULES } from '@/tools/modules';
import { Button, IconButton } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { useNavigator, useParams } from '@/ui/navigation';
import { Note } from '@/ui/Note';
import { NumberControl } from '@/ui/NumberControl';
import { Column, Footer, Header, Screen } from '@/ui/Screen';
import { TextField } from '@/ui/TextField';
import { Toggle } from '@/ui/Toggle';
import { useAttempt } from '@/ui/useAttempt';

import { changeLesson, type KeptStep, useKeptLesson } from './keptLessons';
import { DURATION_S, InstructionSchema, MAX_INSTRUCTION_CHARS, presetOn, sceneOn, STEP_TOOLS } from './lesson';
import { StepSetUp, StepSetUpPage } from './StepSetUp';

const USUAL_DURATION_S = 20;
const WHOLE_SECONDS = unit('s');

interface Draft extends Pick<KeptStep, 'tool' | 'instruction'> {
  /** Null follows the tool's current set-up. */
  preset: KeptStep['preset'] | null;
  /** Undefined until the teacher chooses: a stimulus that would never end is then timed. */
  durationS?: number | null;
}

const BLANK: Draft = { tool: STEP_TOOLS[0].id, preset: null, instruction: '' };

/** Adds a step to a teacher's lesson, or changes or removes one. */
export function StepScreen(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const geometry = useScreenGeometry('setUp');
  const { id, stepId } = useParams<'lessonStep'>();
  const [initial] = useState<Draft>(useKeptLesson(id)?.steps.find((step) => step.id === stepId) ?? BLANK);
  const [draft, setDraft] = useState(initial);
  const change = (changed: Partial<Draft>) => setDraft((before) => ({ ...before, ...changed }));

  const { tool } = draft;
  const current = useMemo(
    () => presetOn({ tool, preset: TOOL_MODULES[tool].setUp!.lastUsed() }, geometry),
    [tool, geometry],
  );
  const preset = useMemo(
    () => (draft.preset ? presetOn({ tool, preset: draft.preset }, geometry) : current),
    [tool, draft.preset, current, geometry],
  );
  const scene = sceneOn({ tool, preset }, geometry);
  const usualS = scene?.endS === null && !scene.tapSteps ? USUAL_DURATION_S : null;
  const { durationS = usualS } = draft;
  const instruction = v.safeParse(InstructionSchema, draft.instruction);

  const { failed, run } = useAttempt();
  const [removing, setRemoving] = useState(false);
  const [stored, setStored] = useState(false);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const [settingUp, setSettingUp] = useState(false);
  const [timeRefused, setTimeRefused] = useState<string | null>(null);
  const [saveRefused, setSaveRefused] = useState(false);
  if (saveRefused && !timeRefused) setSaveRefused(false);
  usePreventRemove(settingUp || (draft !== initial && !stored), ({ data }) =>
    settingUp ? setSettingUp(false) : setLeaving(data.action),
  );
  useEffect(() => {
    if (stored) navigator.goBack();
  }, [stored, navigator]);

  const store = (changeSteps: (steps: KeptStep[]) => KeptStep[]) =>
    changeLesson(id, ({ steps }) => ({ steps: changeSteps(steps) })).then(() => setStored(true));

  function save() {
    if (!instruction.success || stored) return;
    if (timeRefused) return setSaveRefused(true);
    const step = { id: stepId ?? newId(), tool, durationS, preset: draft.preset ?? current };
    const saved = { ...step, instruction: instruction.output };
    run(() => store((steps) => (stepId ? steps.map((old) => (old.id === stepId ? saved : old)) : [...steps, saved])));
  }

  if (settingUp) {
    return (
      <StepSetUpPage
        {...{ tool, preset, geometry }}
        onChange={(next) => change({ preset: next })}
        onDone={() => setSettingUp(false)}
      />
    );
  }

  const isCurrent = Object.keys(current).every((setting) => current[setting] === preset[setting]);
  const tooLong = t('lessons.longInstruction', { max: formatNumber(MAX_INSTRUCTION_CHARS) });
  return (
    <Screen>
      <Header title={t(stepId ? 'lessons.step' : 'lessons.addStep')}>
        {stepId && <IconButton glyph={Trash} label={t('lessons.removeStep')} onPress={() => setRemoving(true)} />}
      </Header>
      <Column>
        <Choice
          label={t('lessons.tool')}
          options={STEP_TOOLS.map((entry) => ({ value: entry.id, label: t(`${entry.id}.name`) }))}
          value={tool}
          onChange={(next) => next !== tool && change({ tool: next, preset: null, durationS: undefined })}
        />
        <TextField
          label={t('lessons.instruction')}
          value={draft.instruction}
          error={instruction.success ? null : tooLong}
          multiline
          onChangeText={(text) => change({ instruction: text })}
          style={styles.instruction}
        />
        <Toggle
          label={t('lessons.timed')}
          detail={t('lessons.timedDetail')}
          value={durationS !== null}
          onChange={(timed) => change({ durationS: timed ? USUAL_DURATION_S : null })}
        />
        {durationS !== null && (
          <NumberControl
            label={t('gaze.duration')}
            {...DURATION_S}
            whole
            unit={WHOLE_SECONDS}
            value={durationS}
            onChange={(seconds) => change({ durationS: seconds })}
            onRefusal={setTimeRefused}
          />
        )}
        <StepSetUp
          {...{ tool, preset, geometry }}
          onChange={() => setSettingUp(true)}
          onTakeCurrent={isCurrent ? undefined : () => change({ preset: null })}
        />
      </Column>
      <Footer>
        {saveRefused && timeRefused && <Note caution title={t('gaze.duration')} text={timeRefused} />}
        {failed && <Note caution text={t('storage.writeFailed')} />}
        <Button kind="primary" label={t('common.save')} disabled={!instruction.success} onPress={save} />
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

const styles = StyleSheet.create({ instruction: { minHeight: 96, textAlignVertical: 'top' } });
