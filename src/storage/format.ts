import * as v from 'valibot';

/** The version of everything stored. Raise it together with a step in `upgrade`. */
export const FORMAT = 2;

export type Schema<T> = v.GenericSchema<unknown, T>;

export const IsoDate = v.pipe(v.string(), v.isoTimestamp());

const Envelope = v.pipe(v.string(), v.parseJson(), v.object({ format: v.number(), data: v.optional(v.unknown()) }));

/** The version and the unchecked data of a row or a JSON file, or null if it has neither. */
export function unwrap(text: string): v.InferOutput<typeof Envelope> | null {
  const envelope = v.safeParse(Envelope, text);
  return envelope.success ? envelope.output : null;
}

export const isLaterThanFormat1 = (text: string | null): boolean => (unwrap(text ?? '')?.format ?? 0) > 1;

export const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** Data is upgraded as it is read, and stored in today's format when it next changes, so there is nothing to cut short. */
function upgrade(name: string, format: number, data: unknown): unknown {
  if (format >= 2 || !isRecord(data)) return data;
  if (name === 'preset/gauge') return { id: null, preset: data };
  if (!name.startsWith('recording/')) return data;
  return { ...data, estimates: isRecord(data.estimate) ? [{ ...data.estimate, eye: null }] : [] };
}

/** Checks data against its schema and wraps it with the format's version. Throws if it is not valid. */
export function encode<T>(schema: Schema<T>, data: T): string {
  return JSON.stringify({ format: FORMAT, data: v.parse(schema, data) });
}

export type Decoded<T> = { data: T } | { problem: 'unreadable' | 'newer' };

/** `name` is the row's. No file has changed its shape, so a file needs none. */
export function decode<T>(schema: Schema<T>, text: string, name = ''): Decoded<T> {
  const envelope = unwrap(text);
  if (!envelope) return { problem: 'unreadable' };
  if (envelope.format > FORMAT) return { problem: 'newer' };
  const data = v.safeParse(schema, upgrade(name, envelope.format, envelope.data));
  return data.success ? { data: data.output } : { problem: 'unreadable' };
}

/** A write was refused, because it would have replaced data from a newer version of the app. */
export class NewerDataError extends Error {}
