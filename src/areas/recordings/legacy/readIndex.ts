import * as v from 'valibot';

import { LEGACY_KINDS } from '@/storage/legacy';

export const MAX_RECORDS = 10_000;
export const MAX_TEXT_BYTES = 20_000_000;
const MAX_WORD_LENGTH = 500;

const ISO_DATE = /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d)(:\d\d(?:\.\d+)?)? ?(Z|[+-]\d\d(?::?\d\d)?)?)?$/;

/** Only with the year first, since 01/02/2024 is two different days. Without a zone it is local time, and without a time, noon. */
function toTimestamp(text: string): string | null {
  const [, day, time = '12:00', seconds = ':00', zone = ''] =
    ISO_DATE.exec(text.trim().toUpperCase().replaceAll('/', '-')) ?? [];
  // `Date` would turn 30 February into a day in March.
  if (!day || day < '1900' || day > '3000' || new Date(day).toJSON()?.slice(0, 10) !== day) return null;
  const offset = zone.replace(/^([+-]\d\d):?(\d\d)?$/, (_, hours, minutes = '00') => `${hours}:${minutes}`);
  return new Date(`${day}T${time}${seconds.slice(0, 7)}${offset}`).toJSON();
}

const Word = v.pipe(
  v.union([v.string(), v.pipe(v.number(), v.safeInteger())]),
  v.transform((value) => String(value).trim()),
  v.maxLength(MAX_WORD_LENGTH),
);

const EntrySchema = v.object({
  id: v.pipe(Word, v.nonEmpty()),
  kind: v.pipe(v.string(), v.trim(), v.toLowerCase(), v.picklist(LEGACY_KINDS)),
  label: v.nullish(Word, ''),
  fileUri: v.nullish(v.pipe(v.string(), v.trim()), ''),
  payload: v.nullish(v.string(), ''),
  createdAt: v.pipe(v.string(), v.transform(toTimestamp), v.string()),
});

export type IndexEntry = v.InferOutput<typeof EntrySchema>;

/** `number` counts from 1. */
export type Parsed = { number: number } & (
  | { entry: IndexEntry }
  | { fault: 'badField'; field: string; value: string }
  | { fault: 'notRecord' | 'noContent' | 'notUtf8' }
);

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** A value as a message can quote it. */
function quoted(value: unknown): string {
  if (value === undefined) return '';
  if (typeof value === 'object' && value !== null) return Array.isArray(value) ? '[…]' : '{…}';
  return String(value).slice(0, 40);
}

function parseEntry(value: unknown, index: number): Parsed {
  const number = index + 1;
  if (!isObject(value)) return { number, fault: 'notRecord' };
  const { success, output: entry, issues } = v.safeParse(EntrySchema, value, { abortEarly: true });
  if (!success) {
    const field = String(issues[0].path![0].key);
    return { number, fault: 'badField', field, value: quoted(value[field]) };
  }
  // The mark that reading as UTF-8 leaves for a byte of another encoding.
  if (`${entry.label}${entry.payload}`.includes('\uFFFD')) return { number, fault: 'notUtf8' };
  return entry.fileUri || entry.payload ? { number, entry } : { number, fault: 'noContent' };
}

const Json = v.pipe(v.string(), v.trim(), v.parseJson());

/** Reads a JSON file's text. It is an index if it is an array with any record in it, and otherwise it is metrics. */
export function readIndex(text: string): Parsed[] | 'metrics' | 'notJson' | 'tooMany' {
  const json = v.safeParse(Json, text);
  if (!json.success) return 'notJson';
  const values = json.output;
  const isRecord = (value: unknown) => isObject(value) && 'kind' in value && ('fileUri' in value || 'payload' in value);
  if (!Array.isArray(values) || !values.some(isRecord)) return 'metrics';
  return values.length > MAX_RECORDS ? 'tooMany' : values.map(parseEntry);
}

function unescaped(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/** The last part of a path or a URI, in the form in which names are compared. */
export const baseName = (path: string): string => unescaped(path).split(/[\\/]/).at(-1)!.normalize('NFC').toLowerCase();
