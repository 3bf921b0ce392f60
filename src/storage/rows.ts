import { rowTable } from '@/device/rows/rowTable';
import type { Row, RowEdit } from '@/device/rows/rowTableTypes';

import { asideName, finishTakingBack } from './asideRows';
import { decode, encode, NewerDataError, type Schema } from './format';
import { reportProblem } from './problems';

/** Copies first, so that a failure at any step leaves the text in one place or both. */
const setAside = (name: string, text: string): RowEdit[] => [
  [asideName(name), text],
  [name, null],
];

/**
 * The data in rows that have been read. One that cannot be understood is reported and set aside. One from a newer
 * version is reported and left as it is.
 */
export async function acceptRows<T>(rows: Row[], schema: Schema<T>): Promise<T[]> {
  const accepted: T[] = [];
  for (const [name, text] of rows) {
    const row = decode(schema, text, name);
    if ('data' in row) accepted.push(row.data);
    else {
      reportProblem({ kind: row.problem, name });
      // If it cannot be moved it stays, and `changeRow` moves it before it writes.
      if (row.problem === 'unreadable')
        await rowTable.change([name], ([now]) => (now === text ? setAside(name, text) : [])).catch(() => {});
    }
  }
  return accepted;
}

/** Null when there is no such row, or it is not accepted. Rejects when storage fails. */
export const readRow = async <T>(name: string, schema: Schema<T>): Promise<T | null> =>
  (await acceptRows(await rowTable.read([name]), schema))[0] ?? null;

export const hasRow = async (name: string): Promise<boolean> => (await rowTable.read([name])).length > 0;

/**
 * Stores what `change` makes of the row as it is at this moment, so that no tab undoes another's work. If that is null,
 * nothing is written. `change` may be called twice. Rejects if storage fails or the row is from a newer version.
 */
export async function changeRow<T>(
  name: string,
  schema: Schema<T>,
  change: (stored: T | null) => T | null,
): Promise<T | null> {
  await finishTakingBack();
  let changed: T | null = null;
  await rowTable.change([name], ([before]) => {
    const row = before === null ? { data: null } : decode(schema, before, name);
    if ('problem' in row) reportProblem({ kind: row.problem, name });
    if ('problem' in row && row.problem === 'newer') throw new NewerDataError(name);
    changed = change('data' in row ? row.data : null);
    const text = changed === null ? before : encode(schema, changed);
    if (text === before) return [];
    return [...('problem' in row ? setAside(name, before!) : []), [name, text]];
  });
  return changed;
}
