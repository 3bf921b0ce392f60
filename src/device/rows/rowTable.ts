import AsyncStorage from '@react-native-async-storage/async-storage';

import { createQueue } from '../queue';
import type { Row, RowTable } from './rowTableTypes';

const PREFIX = 'eyekit/';
/** Few enough to check between two frames. */
const PAGE_ROWS = 100;
/** A version 7 UUID starts with the time. */
const DATED_ID = /\/[\da-f]{8}-[\da-f]{4}-7[\da-f-]+$/;

const inTurn = createQueue();

async function read(wanted: string[]): Promise<Row[]> {
  const pairs = await AsyncStorage.multiGet(wanted.map((name) => PREFIX + name));
  return pairs.flatMap(([key, text]): Row[] => (text === null ? [] : [[key.slice(PREFIX.length), text]]));
}

async function names(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(PREFIX + prefix)).map((key) => key.slice(PREFIX.length));
}

async function remove(doomed: string[]): Promise<void> {
  if (doomed.length > 0) await inTurn(() => AsyncStorage.multiRemove(doomed.map((name) => PREFIX + name)));
}

export const rowTable: RowTable = {
  read,
  names,
  remove,

  async *pages(prefix) {
    const all = await names(prefix);
    for (let at = 0; at < all.length; at += PAGE_ROWS) {
      if (at > 0) await new Promise((resolve) => setTimeout(resolve, 0));
      yield await read(all.slice(at, at + PAGE_ROWS));
    }
  },

  async newest(prefix, count) {
    const dated = (await names(prefix)).filter((name) => DATED_ID.test(name));
    return dated.length < count ? [] : read(dated.sort().slice(-count));
  },

  change: (wanted, decide) =>
    inTurn(async () => {
      const texts = await Promise.all(wanted.map((name) => AsyncStorage.getItem(PREFIX + name)));
      // One at a time, since iOS has no transaction.
      for (const [name, text] of decide(texts)) {
        await (text === null ? AsyncStorage.removeItem(PREFIX + name) : AsyncStorage.setItem(PREFIX + name, text));
      }
    }),

  removeAllBut: async (kept) => remove((await names('')).filter((name) => name !== kept)),

  useBlocked: () => false,
};
