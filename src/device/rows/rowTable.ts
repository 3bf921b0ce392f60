import AsyncStorage from '@react-native-async-storage/async-storage';

import { createQueue } from '../queue';
import { dateOfRow, folderOfRow, type Row, type RowTable } from './rowTableTypes';

const PREFIX = 'eyekit/';
/** Few enough to check between two frames. */
const PAGE_ROWS = 100;
/** A version 7 UUID starts with the time. */
const DATED_ID = /\/[\da-f]{8}-[\da-f]{4}-7[\da-f-]+$/;
/**
 * AsyncStorage has no order, and lists only all of its keys. So each long list has a note, such as `newest/recording/`,
 * of its newest rows. It only speeds up the first page: a whole read puts it right, and failing to write it is no fault.
 */
const NOTE = 'newest/';
/** Two first pages, so that it outlasts some deletions. */
const NOTED_ROWS = 60;

const inTurn = createQueue();

async function read(wanted: string[]): Promise<Row[]> {
  const pairs = await AsyncStorage.multiGet(wanted.map((name) => PREFIX + name));
  return pairs.flatMap(([key, text]): Row[] => (text === null ? [] : [[key.slice(PREFIX.length), text]]));
}

async function names(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(PREFIX + prefix)).map((key) => key.slice(PREFIX.length));
}

/** A note's lines are `<date> <name>`, the newest first. */
const lineOf = ([name, text]: Row) => `${dateOfRow(text) ?? ''} ${name}`;
const nameIn = (line: string) => line.slice(line.indexOf(' ') + 1);
const newestOf = (lines: string[]) => [...new Set(lines)].sort().reverse().slice(0, NOTED_ROWS);

async function readNote(folder: string): Promise<string[]> {
  return (await AsyncStorage.getItem(PREFIX + NOTE + folder))?.split('\n') ?? [];
}

/** The caller has the turn. Never rejects. */
async function changeNote(folder: string, change: (lines: string[]) => string[] | Promise<string[]>): Promise<void> {
  try {
    const [key, before] = [PREFIX + NOTE + folder, await readNote(folder)];
    const text = newestOf(await change(before)).join('\n');
    if (text !== before.join('\n')) await (text ? AsyncStorage.setItem(key, text) : AsyncStorage.removeItem(key));
  } catch {}
}

const noteRow = (row: Row) =>
  changeNote(folderOfRow(row[0]), (lines) =>
    lines.length > 0 ? [lineOf(row), ...lines.filter((line) => nameIn(line) !== row[0])] : [],
  );

async function remove(doomed: string[]): Promise<void> {
  if (doomed.length === 0) return;
  await inTurn(async () => {
    await AsyncStorage.multiRemove(doomed.map((name) => PREFIX + name));
    const gone = new Set(doomed);
    for (const folder of new Set(doomed.map(folderOfRow)))
      await changeNote(folder, (lines) => lines.filter((line) => !gone.has(nameIn(line))));
  });
}

export const rowTable: RowTable = {
  read,
  names,
  remove,

  async *pages(prefix) {
    const all = await names(prefix);
    let newest: string[] = [];
    for (let at = 0; at < all.length; at += PAGE_ROWS) {
      if (at > 0) await new Promise((resolve) => setTimeout(resolve, 0));
      const rows = await read(all.slice(at, at + PAGE_ROWS));
      newest = newestOf([...newest, ...rows.map(lineOf)]);
      yield rows;
    }
    if (all.length <= PAGE_ROWS) return;
    // They are read again, since any of them may have changed meanwhile.
    await inTurn(() =>
      changeNote(prefix, async (lines) => (await read([...lines, ...newest].map(nameIn))).map(lineOf)),
    );
  },

  async newest(prefix, count) {
    const noted = await readNote(prefix);
    if (noted.length >= count) return read(noted.slice(0, count).map(nameIn));
    const dated = (await names(prefix)).filter((name) => DATED_ID.test(name));
    return dated.length < count ? [] : read(dated.sort().slice(-count));
  },

  change: (wanted, decide) =>
    inTurn(async () => {
      const texts = await Promise.all(wanted.map((name) => AsyncStorage.getItem(PREFIX + name)));
      // One at a time, since iOS has no transaction.
      for (const [name, text] of decide(texts)) {
        await (text === null ? AsyncStorage.removeItem(PREFIX + name) : AsyncStorage.setItem(PREFIX + name, text));
        if (text !== null && dateOfRow(text)) await noteRow([name, text]);
      }
    }),

  removeAllBut: async (kept) => remove((await names('')).filter((name) => name !== kept)),

  useBlocked: () => false,
};
