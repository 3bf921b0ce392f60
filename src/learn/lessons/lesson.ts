import { t } from 'i18next';
import * as v from 'valibot';

import type { Key, Phrase } from '@/i18n/language';
import type { ScreenGeometry } from '@/optics/geometry';
import { completePreset, partialSchema, type PresetRules } from '@/presets/presets';
import type { Preset } from '@/presets/specs';
import type { Scene } from '@/stimulus/scene';
import type { Schema } from '@/storage/format';
import { type Language, LANGUAGES, useSettings } from '@/storage/settings';
import { type ToolId, TOOLS } from '@/tools/entries';
import { TOOL_MODULES } from '@/tools/modules';

export const MAX_STEPS = 50;
export const MAX_NAME_CHARS = 60;
export const MAX_INSTRUCTION_CHARS = 200;
export const DURATION_S = { min: 5, max: 600, step: 5 };

/** A built-in lesson's words come from the catalogue. A teacher's are plain text, and are never looked up in it. */
export type Words = (Phrase & { inInches?: Key }) | string;

export interface Step<W extends Words = Words> {
  tool: ToolId;
  /** The settings that it leaves out take the defaults of the screen that it runs on. */
  preset: Partial<Preset>;
  /** Null waits for the tool's own end, or for "Next step". */
  durationS: number | null;
  instruction: W;
}

export interface Lesson<W extends Words = Words> {
  name: W;
  /** Whose voice reads a teacher's words. A built-in lesson has none, and follows the interface. */
  language?: Language;
  steps: Step<W>[];
}

/** A sentence that states a distance has a second form, since a voice needs the unit as a word in its right case. */
export function phraseOf({ key, inInches }: Exclude<Words, string>): Phrase {
  return { key: useSettings.getState().distanceUnit === 'in' && inInches ? inInches : key };
}

export const textOf = (words: Words): string => (typeof words === 'string' ? words : t(phraseOf(words).key));

/** The tools that a lesson can show. */
export const STEP_TOOLS = TOOLS.filter(({ id }) => TOOL_MODULES[id].setUp);

export const rulesOf = (tool: ToolId): PresetRules<Preset> => TOOL_MODULES[tool].setUp!.rules;

export const presetOn = ({ tool, preset }: Pick<Step, 'tool' | 'preset'>, geometry: ScreenGeometry): Preset =>
  completePreset(rulesOf(tool), preset, geometry);

/** Undefined for a tool that shows no moving stimulus. */
export function sceneOn(step: Pick<Step, 'tool' | 'preset'>, geometry: ScreenGeometry): Scene | undefined {
  return TOOL_MODULES[step.tool].stimulus?.scene({ preset: presetOn(step, geometry), geometry, seed: 1, inputs: [] });
}

/** One line of text. Control characters go, and so do the overrides that would turn the words around it backwards. */
const plainText = (maxChars: number) =>
  v.pipe(
    v.string(),
    v.maxLength(maxChars),
    v.transform((text) => text.replace(/[\p{Cc}\u202a-\u202e\u2066-\u2069]+/gu, ' ').trim()),
  );

export const NameSchema = v.pipe(plainText(MAX_NAME_CHARS), v.nonEmpty());
export const InstructionSchema = plainText(MAX_INSTRUCTION_CHARS);
export const LanguageSchema = v.picklist(LANGUAGES);

export const StepSchema = v.variant(
  'tool',
  STEP_TOOLS.map(({ id }) =>
    v.object({
      tool: v.literal(id),
      preset: partialSchema(rulesOf(id)),
      durationS: v.nullable(v.pipe(v.number(), v.integer(), v.minValue(DURATION_S.min), v.maxValue(DURATION_S.max))),
      instruction: InstructionSchema,
    }),
  ),
) as Schema<Step<string>>;

const SPOKEN_CHARS_S = 15;
const BREATH_S = 2;
const SHORTEST_BRIEFING_S = 4;

/** How long an instruction stands before its step begins. A voice cannot be trusted to say when it has finished. */
export function briefingS(instruction: string): number {
  // A Chinese or Japanese character takes about as long to say as three letters.
  const chars = instruction.replace(/[\u3040-\u9fff]/g, '...').length;
  return Math.max(SHORTEST_BRIEFING_S, Math.ceil(BREATH_S + chars / SPOKEN_CHARS_S));
}
