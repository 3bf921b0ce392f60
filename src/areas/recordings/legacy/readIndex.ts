import * as v from 'valibot';

import { LEGACY_KINDS } from '@/storage/legacy';

import { readDate } from './readDate';

export const MAX_RECORDS = 10_000;
export const MAX_TEXT_BYTES = 20_000_000;
const MAX_WORD_LENGTH = 500;
/** How many objects may be wrapped round the entries. */
const MAX_WRAPPERS = 3;

const Word = v.pipe(
  v.union([v.string(), v.pipe(v.number(), v.safeInteger())]),
  v.transform((value) => String(value).trim()),
  v.maxLength(MAX_WORD_LENGTH),
);

const Kind = v.pipe(v.string(), v.normalize('NFKC'), v.trim(), v.toLowerCase(), v.picklist(LEGACY_KINDS));

const EntrySchema = v.object({
  id: v.pipe(Word, v.nonEmpty()),
  kind: Kind,
  label: v.nullish(Word, ''),
  fileUri: v.nullish(v.pipe(v.string(), v.trim()), ''),
  payload: v.nullish(v.string(), ''),
  createdAt: v.pipe(
    v.union([v.string(), v.number()]),
    v.transform(String),
    v.maxLength(MAX_WORD_LENGTH),
    v.transform(readDate),
    v.string(),
  ),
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

const folded = (key: string) => key.toLowerCase().replace(/[\s_-]/g, '');
const FIELDS = new Map(Object.keys(EntrySchema.entries).map((field) => [folded(field), field]));

/** An entry's own fields, however their names are spelt: `Label`, `FILEURI`, `created_at`. */
function fieldsOf(entry: Record<string, unknown>): Record<string, unknown> {
  const fields: Record<string, unknown> = {};
  for (const key in entry) {
    const field = FIELDS.get(key) ?? FIELDS.get(folded(key));
    if (field) fields[field] ??= entry[key];
  }
  return fields;
}

/** Metrics may have a `kind` and a `payload` too, so it takes more than those to make a record. */
function isRecord(value: unknown): boolean {
  if (!isObject(value)) return false;
  const { id, kind, label, fileUri, payload, createdAt } = fieldsOf(value);
  const [hasId, hasDate] = [id !== undefined, createdAt !== undefined];
  if (typeof fileUri === 'string') return v.is(Kind, kind) || (hasId && hasDate);
  if (v.is(Kind, kind)) return payload !== undefined && (hasId || hasDate);
  // With all its other fields, it is a record whose kind is wrong, and that must be said.
  return typeof payload === 'string' && hasId && hasDate && label !== undefined;
}

/** A list of entries, a single one, or either of those inside objects. */
function entriesIn(value: unknown, wrappers = 0): unknown[] {
  if (Array.isArray(value)) return value.some(isRecord) ? value : [];
  if (isRecord(value)) return [value];
  if (!isObject(value) || wrappers === MAX_WRAPPERS) return [];
  return Object.values(value).flatMap((inner) => entriesIn(inner, wrappers + 1));
}

/** A value as a message can quote it. */
function quoted(value: unknown): string {
  if (value === undefined) return '';
  if (typeof value === 'object' && value !== null) return Array.isArray(value) ? '[…]' : '{…}';
  return String(value).slice(0, 40);
}

function parseEntry(value: unknown, index: number): Parsed {
  const number = index + 1;
  if (!isObject(value)) return { number, fault: 'notRecord' };
  const fields = fieldsOf(value);
  const { success, output: entry, issues } = v.safeParse(EntrySchema, fields, { abortEarly: true });
  if (!success) {
    const field = String(issues[0].path![0].key);
    return { number, fault: 'badField', field, value: quoted(fields[field]) };
  }
  // The mark that reading as UTF-8 leaves for a byte of another encoding.
  if (`${entry.label}${entry.payload}`.includes('\uFFFD')) return { number, fault: 'notUtf8' };
  return entry.fileUri || entry.payload ? { number, entry } : { number, fault: 'noContent' };
}

const Json = v.pipe(v.string(), v.trim(), v.parseJson());

/** Reads a JSON file's text. It is an index if it holds any record, and otherwise it is metrics. */
export function readIndex(text: string): Parsed[] | 'metrics' | 'notJson' | 'tooMany' {
  const json = v.safeParse(Json, text);
  if (!json.success) return 'notJson';
  const values = entriesIn(json.output);
  if (values.length === 0) return 'metrics';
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
