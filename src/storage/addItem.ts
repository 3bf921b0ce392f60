import { files } from '@/device/files/files';
import type { Pieces } from '@/device/files/filesTypes';
import { rowTable } from '@/device/rows/rowTable';

import { FORMAT, unwrap } from './format';
import { isFileOf, isMainFile, type Item, type ItemKind } from './itemKind';
import { changeRow } from './rows';

/**
 * One of a new item's files. Its `pieces` are read before the next file is asked for. `put` is for content that is at
 * hand, and must store it under the name whole or not at all.
 */
export type NewFile = { name: string; pieces: Pieces } | { name: string; put(name: string): Promise<void> };
export type NewFiles = Iterable<NewFile> | AsyncIterable<NewFile>;

/** The files that came with a row are not that item's, or its main file is not among them. */
export class WrongFilesError extends Error {}

/**
 * Stores an item, or resolves to false if it exists. The main file comes last, after the row, so whatever step this
 * stops at, the item is whole with every field, or recovery sweeps up all of it. The caller holds its claim.
 */
export async function storeNewItem<T extends Item>(kind: ItemKind<T>, item: T, newFiles: NewFiles): Promise<boolean> {
  const row = `${kind.name}/${item.id}`;
  const named = kind.files?.namedBy(item) ?? [];
  const main: string | undefined = named[0];
  const check = (name: string) => {
    if (!kind.files || !isFileOf(kind.files, item.id, name) || isMainFile(kind.files, name) !== (name === main))
      throw new WrongFilesError(`${name} is not a file of ${row}.`);
  };
  named.forEach(check);
  if (main && (await files.sizeBytes(main)) !== null) return false;
  const [present] = await rowTable.read([row]);
  if (present && (unwrap(present[1])?.format ?? 0) > FORMAT) return false;

  const given = new Map<string, NewFile>();
  let hasRow = false;
  try {
    for await (const file of newFiles) {
      check(file.name);
      if (given.has(file.name)) throw new WrongFilesError(`${file.name} came twice.`);
      given.set(file.name, file);
      // A file that is there already is left from this same item, by a deletion that was cut short.
      if ('pieces' in file) await files.stage(file.name, file.pieces);
    }
    if (main && !given.has(main)) throw new WrongFilesError(`${row} came without ${main}.`);

    // A row without its main file is left over too.
    hasRow = (await changeRow(row, kind.schema, (stored) => (stored && !main ? null : item))) !== null;
    const staged: string[] = [];
    for (const file of [...given.values()].sort((a, b) => Number(a.name === main) - Number(b.name === main))) {
      if ('pieces' in file) staged.push(file.name);
      else {
        if (staged.length > 0) await files.commit(...staged.splice(0));
        await file.put(file.name);
      }
    }
    if (staged.length > 0) await files.commit(...staged);
    return hasRow;
  } catch (error) {
    try {
      if (given.size > 0) await files.remove(...new Set([main!, ...given.keys()]));
      if (hasRow) await rowTable.remove([row]);
    } catch {
      // Recovery finishes this.
    }
    throw error;
  }
}
