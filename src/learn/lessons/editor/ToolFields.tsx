import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { unit } from '@/i18n/units';
import type { ScreenGeometry } from '@/optics/geometry';
import type { Preset } from '@/presets/specs';
import { TOOL_MODULES } from '@/tools/modules';
import { Choice } from '@/ui/Choice';
import { NumberControl } from '@/ui/NumberControl';
import { Toggle } from '@/ui/Toggle';

import { DURATION_S, presetOn, sceneOn, STEP_TOOLS } from '../lesson';
import type { Draft, Editing } from './draft';
import { StepSetUp } from './StepSetUp';
import { WordsField } from './WordsField';

const USUAL_DURATION_S = 20;
const WHOLE_SECONDS = unit('s');

interface ToolDraft {
  preset: Preset;
  durationS: number | null;
  /** The set-up is the tool's current one. */
  isCurrent: boolean;
}

/** What a draft would run, with what the teacher has not chosen filled in. */
export function useToolDraft(draft: Draft, geometry: ScreenGeometry): ToolDraft {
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
  const { durationS = scene?.endS === null && !scene.tapSteps ? USUAL_DURATION_S : null } = draft;
  return { preset, durationS, isCurrent: Object.keys(current).every((name) => current[name] === preset[name]) };
}

interface Props extends ToolDraft {
  editing: Editing;
  geometry: ScreenGeometry;
  onSetUp: () => void;
  onTimeRefused: (reason: string | null) => void;
}

/** The fields of a step that runs a tool. */
export function ToolFields({
  editing,
  preset,
  durationS,
  isCurrent,
  geometry,
  onSetUp,
  onTimeRefused,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { change } = editing;
  const { tool } = editing.draft;
  return (
    <>
      <Choice
        label={t('lessons.tool')}
        options={STEP_TOOLS.map((entry) => ({ value: entry.id, label: t(`${entry.id}.name`) }))}
        value={tool}
        onChange={(next) => next !== tool && change({ tool: next, preset: null, durationS: undefined })}
      />
      <WordsField editing={editing} name="instruction" label={t('lessons.instruction')} />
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
          onRefusal={onTimeRefused}
        />
      )}
      <StepSetUp
        {...{ tool, preset, geometry }}
        onChange={onSetUp}
        onTakeCurrent={isCurrent ? undefined : () => change({ preset: null })}
      />
    </>
  );
}
