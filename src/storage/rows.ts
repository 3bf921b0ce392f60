import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { reportProblem } from './problems';

/** The version of everything stored. Raise it together with a migration in `decode`. */
const FORMAT = 1;

const PREFIX = 'eyekit/';
const ASIDE = 'aside/';

const Envelope = v.pipe(v.string(), v.parseJson(), v.object({ format: v.number(), data: v.optional(v.unknown()) }));

export const IsoDate = v.pipe(v.string(), v.isoTimestamp());

export type Schema<T> = v.GenericSchema<unknown, T>;

/** Checks data against its schema and wraps it with the format's version. Throws if it is not valid. */
export function encode<T>(schema: Schema<T>, data: T): string {
  return JSON.stringify({ format: FORMAT, data: v.parse(schema, data) });
}

export function decode<T>(schema: Schema<T>, text: string): { data: T } | { problem: 'unreadable' | 'newer' } {
  const envelope = v.safeParse(Envelope, text);
  if (!envelope.success) return { problem: 'unreadable' };
  if (envelope.output.format > FORMAT) return { problem: 'newer' };
  const data = v.safeParse(schema, envelope.output.data);
  return data.success ? { data: data.output } : { problem: 'unreadable' };
}

/** Copies first, so that a failure at any step leaves the text in one place or both. */
async function setAside(name: string, text: string): Promise<void> {
  await AsyncStorage.setItem(`${PREFIX}${ASIDE}${name}@${Date.now()}`, text);
  await AsyncStorage.removeItem(PREFIX + name);
}

async function accept<T>(name: string, schema: Schema<T>, text: string): Promise<T | null> {
  const row = decode(schema, text);
  if ('data' in row) return row.data;
  reportProblem({ kind: row.problem, name });
  await setAside(name, text);
  return null;
}

/**
 * Resolves to null when there is no such row. A row that cannot be understood is reported and set aside, and counts
 * as missing. Rejects when storage fails; the row is then still in place and must not be written.
 */
export async function readRow<T>(name: string, schema: Schema<T>): Promise<T | null> {
  const text = await AsyncStorage.getItem(PREFIX + name);
  return text === null ? null : accept(name, schema, text);
}

/** Like `readRow`, for many at once. Missing rows are left out. */
export async function readRows<T>(names: string[], schema: Schema<T>): Promise<T[]> {
  const pairs = await AsyncStorage.multiGet(names.map((name) => PREFIX + name));
  const rows = await Promise.all(
    pairs.map(([key, text]) => (text === null ? null : accept(key.slice(PREFIX.length), schema, text))),
  );
  return rows.filter((row) => row !== null);
}

export const hasRow = async (name: string): Promise<boolean> => (await AsyncStorage.getItem(PREFIX + name)) !== null;

export const removeRows = (names: string[]): Promise<void> =>
  AsyncStorage.multiRemove(names.map((name) => PREFIX + name));

export async function writeRow<T>(name: string, schema: Schema<T>, data: T): Promise<void> {
  await AsyncStorage.setItem(PREFIX + name, encode(schema, data));
}

/** The names of the rows that start with `prefix`. There is no index to fall out of step with them. */
export async function listRows(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(PREFIX + prefix)).map((key) => key.slice(PREFIX.length));
}

export const listRowsSetAside = (): Promise<string[]> => listRows(ASIDE);
