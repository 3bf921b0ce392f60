import * as v from 'valibot';

import type { ScreenGeometry } from '@/optics/geometry';
import { completePreset, partialSchema, type PresetRules } from '@/presets/presets';
import type { Preset } from '@/presets/specs';
import type { Scene } from '@/stimulus/scene';
import type { Schema } from '@/storage/format';
import { type Language, LANGUAGES } from '@/storage/settings';
import { type ToolId, TOOLS } from '@/tools/entries';
import { TOOL_MODULES } from '@/tools/modules';

import { type Slide, SlideSchema } from './slide';
import { InstructionSchema, textOf, type Words } from './words';

export const MAX_STEPS = 50;
export const DURATION_S = { min: 5, max: 600, step: 5 };

/** A step that runs one of the kit's tools. */
export interface ToolStep<W extends Words = Words> {
  kind?: undefined;
  tool: ToolId;
  /** The settings that it leaves out take the defaults of the screen that it runs on. */
  preset: Partial<Preset>;
  /** Null waits for the tool's own end, or for "Next step". */
  durationS: number | null;
  instruction: W;
}

export type Step<W extends Words = Words> = ToolStep<W> | Slide<W>;

export interface Lesson<W extends Words = Words> {
  name: W;
  /** Whose voice reads a teacher's words. A built-in lesson has none, and follows the interface. */
  language?: Language;
  steps: Step<W>[];
}

export const isToolStep = <W extends Words>(step: Step<W>): step is ToolStep<W> => step.kind === undefined;

export const isBuiltIn = ({ name }: Lesson): boolean => typeof name !== 'string';

const WORD_FIELDS = ['instruction', 'heading', 'text', 'question', 'answer'];

/** The step with its words as plain text, in the current language. */
export function inOwnWords(step: Step): Step<string> {
  const fields = Object.entries(step).map(([name, value]) => [
    name,
    WORD_FIELDS.includes(name) ? textOf(value) : value,
  ]);
  return Object.fromEntries(fields);
}

/** The tools that a lesson can show. */
export const STEP_TOOLS = TOOLS.filter(({ id }) => TOOL_MODULES[id].setUp);

export const rulesOf = (tool: ToolId): PresetRules<Preset> => TOOL_MODULES[tool].setUp!.rules;

export const presetOn = ({ tool, preset }: Pick<ToolStep, 'tool' | 'preset'>, geometry: ScreenGeometry): Preset =>
  completePreset(rulesOf(tool), preset, geometry);

/** Undefined for a tool that shows no moving stimulus. */
export function sceneOn(step: Pick<ToolStep, 'tool' | 'preset'>, geometry: ScreenGeometry): Scene | undefined {
  return TOOL_MODULES[step.tool].stimulus?.scene({ preset: presetOn(step, geometry), geometry, seed: 1, inputs: [] });
}

export const LanguageSchema = v.picklist(LANGUAGES);

export const ToolStepSchema = v.variant(
  'tool',
  STEP_TOOLS.map(({ id }) =>
    v.object({
      tool: v.literal(id),
      preset: partialSchema(rulesOf(id)),
      durationS: v.nullable(v.pipe(v.number(), v.integer(), v.minValue(DURATION_S.min), v.maxValue(DURATION_S.max))),
      instruction: InstructionSchema,
    }),
  ),
) as Schema<ToolStep<string>>;

export const StepSchema = v.lazy((step) => ((step as Step | null)?.kind ? SlideSchema : ToolStepSchema)) as Schema<
  Step<string>
>;
