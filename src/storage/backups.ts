// What this device remembers of its own backups. None of it goes into one.
import * as v from 'valibot';

import { files } from '@/device/files/files';

import { decode, encode, IsoDate } from './format';
import { changeRow } from './rows';
import { createRowStore } from './rowStore';

const ROW = 'backup';
/** Dates cannot tell what is newer: the user may change them, and an imported record keeps its old one. */
const CONTENTS_FILE = 'backup/contents.json';

const BackupsSchema = v.object({
  code: v.nullish(v.pipe(v.string(), v.regex(/^[\dA-F]{32}$/)), null),
  /** The user has typed the code back. */
  codeConfirmed: v.optional(v.boolean(), false),
  lastAt: v.nullish(IsoDate, null),
});
const ContentsSchema = v.array(v.string());

const NONE = v.parse(BackupsSchema, {});

export const backups = createRowStore(ROW, BackupsSchema, NONE);

/** The device's code, which is `fresh` only if it has none. Rejects if storage fails, rather than replace one. */
export async function keepCode(fresh: string): Promise<string> {
  const row = await changeRow(ROW, BackupsSchema, (stored) => (stored?.code ? stored : { ...NONE, code: fresh }));
  await backups.load();
  return row!.code!;
}

/** `rows` are the names of the items' rows, such as `recording/1`. */
export async function recordBackup(at: string, rows: string[]): Promise<void> {
  await files.write(CONTENTS_FILE, encode(ContentsSchema, rows));
  await backups.update({ lastAt: at });
}

/** The rows in the last backup. If that cannot be read, every item counts as newer. */
export async function readBackedUp(): Promise<Set<string>> {
  const contents = decode(ContentsSchema, (await files.readText(CONTENTS_FILE).catch(() => null)) ?? '');
  return new Set('data' in contents ? contents.data : []);
}

/** Whoever has the device next must not have the code to what it held. */
export async function forgetBackups(): Promise<void> {
  await changeRow(ROW, BackupsSchema, (stored) => stored && NONE);
  await files.remove(CONTENTS_FILE);
  await backups.load();
}
