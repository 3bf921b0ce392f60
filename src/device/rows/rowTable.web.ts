import { accessTo, database, startingWith, useUpgradeBlocked } from '../database.web';
import { localRows } from './localRows.web';
import { dateOfRow, folderOfRow, type Row, type RowTable } from './rowTableTypes';

/** Few enough to check between two frames. */
const PAGE_ROWS = 250;
const ROWS_MOVED = 'rowsMoved';

const { read, commit } = accessTo('rows', 'upgrades');

/** An item's row is indexed by its folder and date, so that a list can start with the newest however long it is. */
function recordOf(name: string, text: string): { text: string; order?: string } {
  const date = dateOfRow(text);
  return date ? { text, order: folderOfRow(name) + date } : { text };
}

/** Copies the rows in localStorage in one transaction, and only then removes them. */
async function moveLocalRows(): Promise<void> {
  // A tab with the older version may store more until this has opened.
  await database();
  const names = localRows.names('');
  if (names.length > 0) {
    await commit(null, async (transaction) => {
      const [rows, upgrades] = [transaction.objectStore('rows'), transaction.objectStore('upgrades')];
      // The browser ended before it had stored their removal. Some may have been deleted here since.
      if ((await upgrades.get(ROWS_MOVED)) && !localRows.wasEmptied()) return;
      const taken = new Set(await rows.getAllKeys());
      const moving = localRows.read(names.filter((name) => !taken.has(name)));
      await Promise.all(moving.map(([name, text]) => rows.put(recordOf(name, text), name)));
      await upgrades.put(true, ROWS_MOVED);
    });
    localRows.remove(names);
  }
  localRows.noteEmptied();
}

let move: Promise<void> | undefined;
const moved = () => (move ??= moveLocalRows());

/** On a disk too full for the move, rows are read and deleted where they are, so that the user can make room. */
const isStillLocal = (): Promise<boolean> =>
  moved().then(
    () => false,
    // Unless another tab has moved them meanwhile.
    () => !localRows.wasEmptied(),
  );

export const rowTable: RowTable = {
  async read(names) {
    if (await isStillLocal()) return localRows.read(names);
    const records = await read((reading) => Promise.all(names.map((name) => reading.objectStore('rows').get(name))));
    return records.flatMap((record, at): Row[] => (record ? [[names[at], record.text]] : []));
  },

  names: async (prefix) =>
    (await isStillLocal()) ? localRows.names(prefix) : (await database()).getAllKeys('rows', startingWith(prefix)),

  async *pages(prefix) {
    if (await isStillLocal()) return yield localRows.read(localRows.names(prefix));
    for (let range = startingWith(prefix); ;) {
      const { store } = (await database()).transaction('rows');
      const [names, records] = await Promise.all([store.getAllKeys(range, PAGE_ROWS), store.getAll(range, PAGE_ROWS)]);
      yield records.map(({ text }, at): Row => [names[at], text]);
      if (names.length < PAGE_ROWS) return;
      range = IDBKeyRange.bound(names.at(-1), range.upper, true);
    }
  },

  async newest(prefix, count) {
    const rows: Row[] = [];
    if (await isStillLocal()) return rows;
    let cursor = await (
      await database()
    )
      .transaction('rows')
      .store.index('order')
      .openCursor(startingWith(prefix), 'prev');
    while (cursor && rows.push([cursor.primaryKey, cursor.value.text]) < count) cursor = await cursor.continue();
    return rows;
  },

  async change(names, decide) {
    await moved().catch(() => (move = moveLocalRows()));
    await commit(names, async (transaction) => {
      const rows = transaction.objectStore('rows');
      const records = await Promise.all(names.map((name) => rows.get(name)));
      const edits = decide(records.map((record) => record?.text ?? null));
      await Promise.all(
        edits.map(([name, text]) => (text === null ? rows.delete(name) : rows.put(recordOf(name, text), name))),
      );
    });
  },

  async remove(names) {
    if (await isStillLocal()) return localRows.remove(names);
    await commit(names, (transaction) =>
      Promise.all(names.map((name) => transaction.objectStore('rows').delete(name))),
    );
  },

  async removeAllBut(kept) {
    if (await isStillLocal()) return localRows.remove(localRows.names('').filter((name) => name !== kept));
    const others = [IDBKeyRange.upperBound(kept, true), IDBKeyRange.lowerBound(kept, true)];
    await commit(null, (transaction) =>
      Promise.all(others.map((range) => transaction.objectStore('rows').delete(range))),
    );
  },

  useBlocked: useUpgradeBlocked,
};
