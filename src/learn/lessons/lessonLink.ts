import * as v from 'valibot';

import type { ScreenGeometry } from '@/optics/geometry';
import type { Preset } from '@/presets/specs';

import { LanguageSchema, type Lesson, MAX_STEPS, NameSchema, presetOn, rulesOf, type Step, StepSchema } from './lesson';

const VERSION = 1;

/** Every lesson within the limits fits, in any script. */
export const MAX_CODE_CHARS = 64_000;
/** Web servers commonly refuse a longer address. */
export const SERVER_LIMIT_CHARS = 8000;

export type Refusal =
  | { reason: 'tooLong' | 'cutShort' | 'damaged' | 'newer' | 'noSteps' | 'tooManySteps' | 'name' }
  | { reason: 'step'; step: number; part: string };

/** FNV-1a. It catches accidents, not forgery, so what it covers is still checked. */
function checksum(text: string): string {
  let hash = 0x811c9dc5;
  for (let i = 0; i < text.length; i++) hash = Math.imul(hash ^ text.charCodeAt(i), 0x01000193);
  return (hash >>> 0).toString(36);
}

/** Wraps data as `version.length.checksum.body`, in characters that a link never escapes. */
export function seal(data: unknown): string {
  const bytes = new TextEncoder().encode(JSON.stringify(data));
  const base64 = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  const body = base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
  return [VERSION, body.length, checksum(body), body].join('.');
}

function unseal(code: string): { data: unknown } | Refusal {
  if (code.length > MAX_CODE_CHARS) return { reason: 'tooLong' };
  // A full stop or a bracket after the body belongs to the sentence that the link stood in.
  const [, version, length, sum, body] = /^(\d+)\.(\d+)\.(\w+)\.([\w-]*)/.exec(code) ?? [];
  if (body === undefined) return { reason: /^(\d+(\.\d*(\.\w*)?)?)?$/.test(code) ? 'cutShort' : 'damaged' };
  if (Number(version) > VERSION) return { reason: 'newer' };
  if (body.length < Number(length) && code.endsWith(body)) return { reason: 'cutShort' };
  if (Number(version) !== VERSION || body.length !== Number(length) || checksum(body) !== sum) {
    return { reason: 'damaged' };
  }
  try {
    const base64 = body
      .replaceAll('-', '+')
      .replaceAll('_', '/')
      .padEnd(4 * Math.ceil(body.length / 4), '=');
    const bytes = Uint8Array.from(atob(base64), (char) => char.charCodeAt(0));
    return { data: JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes)) };
  } catch {
    return { reason: 'damaged' };
  }
}

/** The value of a link's `lesson` parameter. A step lists only the settings that differ from its tool's last step. */
export function lessonToCode({ name, language, steps }: Lesson<string>, field: ScreenGeometry): string {
  const latest = new Map<string, Preset>();
  const rows = steps.map((step) => {
    const preset = presetOn(step, field);
    const changed = Object.entries(preset).filter(([setting, value]) => latest.get(step.tool)?.[setting] !== value);
    latest.set(step.tool, preset);
    return [step.tool, step.durationS, step.instruction, Object.fromEntries(changed)];
  });
  return seal([name, language, rows]);
}

const Outline = v.strictTuple([v.unknown(), LanguageSchema, v.array(v.unknown())]);
const Row = v.strictTuple([v.unknown(), v.unknown(), v.unknown(), v.record(v.string(), v.unknown())]);

/** Resolves a row against the steps before it, or names its bad part. */
function readStep(
  row: v.InferOutput<typeof Row>,
  before: Step<string>[],
  field: ScreenGeometry,
): Step<string> | string {
  const [tool, durationS, instruction, changed] = row;
  const preset = { ...before.findLast((step) => step.tool === tool)?.preset, ...changed };
  const { success, output, issues } = v.safeParse(StepSchema, { tool, durationS, instruction, preset });
  if (!success) return String(issues[0].path?.at(-1)?.key);
  // Anything left out or held back here would show the class something other than what the teacher set.
  const rules = rulesOf(output.tool);
  const unknown = Object.keys(changed).find((setting) => !Object.hasOwn(rules.specs, setting));
  return unknown?.slice(0, 24) ?? rules.conflicts?.(presetOn(output, field), output.preset, field)[0] ?? output;
}

/** Never throws. A lesson is taken whole or not at all. */
export function lessonFromCode(code: string, field: ScreenGeometry): Lesson<string> | Refusal {
  const opened = unseal(code);
  if ('reason' in opened) return opened;
  const outline = v.safeParse(Outline, opened.data);
  if (!outline.success) return { reason: 'damaged' };

  const [givenName, language, rows] = outline.output;
  if (rows.length === 0) return { reason: 'noSteps' };
  if (rows.length > MAX_STEPS) return { reason: 'tooManySteps' };
  const name = v.safeParse(NameSchema, givenName);
  if (!name.success) return { reason: 'name' };

  const steps: Step<string>[] = [];
  for (const row of rows) {
    const parts = v.safeParse(Row, row);
    if (!parts.success) return { reason: 'damaged' };
    const step = readStep(parts.output, steps, field);
    if (typeof step === 'string') return { reason: 'step', step: steps.length + 1, part: step };
    steps.push(step);
  }
  return { name: name.output, language, steps };
}
