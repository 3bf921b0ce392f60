import { deflateSync, Inflate } from 'fflate';
import * as v from 'valibot';

import { NameSchema } from '@/i18n/plainText';
import type { ScreenGeometry } from '@/optics/geometry';
import type { Preset } from '@/presets/specs';

import {
  isToolStep,
  LanguageSchema,
  type Lesson,
  MAX_STEPS,
  presetOn,
  rulesOf,
  type Step,
  StepSchema,
  ToolStepSchema,
} from './lesson';

/** Version 1 is the same, uncompressed. */
const VERSION = 2;

/** Every lesson within the limits fits in each, in any script. */
export const MAX_CODE_CHARS = 200_000;
const MAX_JSON_BYTES = 400_000;

/** Deflate starts out knowing this text, so settings cost a link few bytes. It is part of version 2, and never changes. */
const DICTIONARY = new TextEncoder().encode(
  '{"kind":"sign","condition":"},{"kind":"card","card":"},{"kind":"text","heading":"","text":"},' +
    '{"kind":"question","question":"?","answer":"},{"kind":"patient","lesions":"nerve.R.1","face":"brown","test":"' +
    'sideways","side":"R","ask":true,"instruction":"},["amsler",20,"",{"pattern":"grid","eye":"R","inverted":false,' +
    '"vertical":false,"whole":false}],["gauge",20,"",{"dark":true}],["reflex",null,"",{"type":"direct","onMs":3000,' +
    '"offMs":3000,"cycles":3,"eye":"both"}]"consensual""alternating",["gaze",null,"",{"auto":true,"dwellS":3,' +
    '"moveDevice":false,"distanceCm":40,"sizeMm":6,"shape":"dot","color":"#FFD23F","bg":"#000000"}],["target",15,"",' +
    '{"mode":"saccade"{"mode":"pursuit","path":"h","speedDegS":12,"intervalMs":1000,"amplitudeDeg":20,' +
    '"distanceCm":40,"sizeMm":6,"shape":"dot","color":"#FFD23F","bg":"#000000","sinusoidal":false,' +
    '"randomTiming":false,"randomPosition":false,"seed":0}],["optokinetic",10,"",{"pattern":"bars","direction":"L",' +
    '"speedDegS":15,"speedPxS":,"stripeWidthMm":20,"distanceCm":40,"colorA":"#000000","colorB":"#FFFFFF",' +
    '"reverse":false,"reverseEveryS":10}]]]',
);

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
  const bytes = deflateSync(new TextEncoder().encode(JSON.stringify(data)), { level: 9, dictionary: DICTIONARY });
  const base64 = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  const body = base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
  return [VERSION, body.length, checksum(body), body].join('.');
}

const PIECE_BYTES = 256;

/** Null past the limit. A byte can inflate to a thousand, so it goes a piece at a time. */
function inflated(bytes: Uint8Array): Uint8Array | null {
  const output = new Uint8Array(MAX_JSON_BYTES);
  let size = 0;
  const stream = new Inflate({ dictionary: DICTIONARY }, (piece) => {
    if (size + piece.length <= MAX_JSON_BYTES) output.set(piece, size);
    size += piece.length;
  });
  for (let at = 0; at < bytes.length && size <= MAX_JSON_BYTES; at += PIECE_BYTES) {
    stream.push(bytes.subarray(at, at + PIECE_BYTES), at + PIECE_BYTES >= bytes.length);
  }
  return size <= MAX_JSON_BYTES ? output.subarray(0, size) : null;
}

function unseal(code: string): { data: unknown } | Refusal {
  if (code.length > MAX_CODE_CHARS) return { reason: 'tooLong' };
  // A full stop or a bracket after the body belongs to the sentence that the link stood in.
  const [, version, length, sum, body] = /^(\d+)\.(\d+)\.(\w+)\.([\w-]*)/.exec(code) ?? [];
  if (body === undefined) return { reason: /^(\d+(\.\d*(\.\w*)?)?)?$/.test(code) ? 'cutShort' : 'damaged' };
  if (Number(version) > VERSION) return { reason: 'newer' };
  if (body.length < Number(length) && code.endsWith(body)) return { reason: 'cutShort' };
  if (Number(version) < 1 || body.length !== Number(length) || checksum(body) !== sum) {
    return { reason: 'damaged' };
  }
  try {
    const base64 = body
      .replaceAll('-', '+')
      .replaceAll('_', '/')
      .padEnd(4 * Math.ceil(body.length / 4), '=');
    const bytes = Uint8Array.from(atob(base64), (char) => char.charCodeAt(0));
    const json = Number(version) === 1 ? bytes : inflated(bytes);
    return json ? { data: JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(json)) } : { reason: 'tooLong' };
  } catch {
    return { reason: 'damaged' };
  }
}

/** All that a lesson says and shows. A tool's step lists only the settings that differ from that tool's last step. */
export function outlineOf({ name, language, steps }: Lesson<string>, geometry: ScreenGeometry): unknown {
  const latest = new Map<string, Preset>();
  const rows = steps.map((step) => {
    // The schema leaves out a kept step's id, and puts the fields in one order.
    if (!isToolStep(step)) return v.parse(StepSchema, step);
    const preset = presetOn(step, geometry);
    const changed = Object.entries(preset).filter(([setting, value]) => latest.get(step.tool)?.[setting] !== value);
    latest.set(step.tool, preset);
    return [step.tool, step.durationS, step.instruction, Object.fromEntries(changed)];
  });
  return [name, language, rows];
}

/** The value of a link's `lesson` parameter. */
export const lessonToCode = (lesson: Lesson<string>, geometry: ScreenGeometry): string =>
  seal(outlineOf(lesson, geometry));

const Outline = v.strictTuple([v.unknown(), LanguageSchema, v.array(v.unknown())]);
const ToolRow = v.strictTuple([v.unknown(), v.unknown(), v.unknown(), v.record(v.string(), v.unknown())]);
const Row = v.union([ToolRow, v.looseObject({ kind: v.pipe(v.string(), v.nonEmpty()) })]);

const badPart = ([issue]: v.BaseIssue<unknown>[]) => String(issue.path?.at(-1)?.key);

function readSlide(row: object): Step<string> | string {
  const { success, output, issues } = v.safeParse(StepSchema, row);
  return success ? output : badPart(issues);
}

/** Resolves a row against the steps before it, or names its bad part. */
function readToolStep(
  row: v.InferOutput<typeof ToolRow>,
  before: Step<string>[],
  geometry: ScreenGeometry,
): Step<string> | string {
  const [tool, durationS, instruction, changed] = row;
  const preset = { ...before.filter(isToolStep).findLast((step) => step.tool === tool)?.preset, ...changed };
  const { success, output, issues } = v.safeParse(ToolStepSchema, { tool, durationS, instruction, preset });
  if (!success) return badPart(issues);
  // Anything left out or held back here would show the class something other than what the teacher set.
  const rules = rulesOf(output.tool);
  const unknown = Object.keys(changed).find((setting) => !Object.hasOwn(rules.specs, setting));
  return unknown?.slice(0, 24) ?? rules.conflicts?.(presetOn(output, geometry), output.preset, geometry)[0] ?? output;
}

/** Never throws. A lesson is taken whole or not at all. */
export function lessonFromCode(code: string, geometry: ScreenGeometry): Lesson<string> | Refusal {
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
    const step = Array.isArray(parts.output) ? readToolStep(parts.output, steps, geometry) : readSlide(parts.output);
    if (typeof step === 'string') return { reason: 'step', step: steps.length + 1, part: step };
    steps.push(step);
  }
  return { name: name.output, language, steps };
}
