import { files } from '@/device/files/files';
import { UNFINISHED } from '@/device/files/filesTypes';
import { newId } from '@/device/ids';

import type { Schema } from './format';

export interface Item {
  id: string;
  createdAt: string;
}

/** All that the item store needs to know of a kind of item. An item is the row `<name>/<id>`, and its files. */
export interface ItemKind<T extends Item> {
  name: string;
  schema: Schema<T>;
  /** It is about an examined person, and is shown only behind the lock. */
  personal: boolean;
  files?: KindFiles<T>;
}

/**
 * Every file `<folder>/<id>.<anything>` is the item's. One is its main file, which decides whether the item exists:
 * it gets a row if that is lost, and without it the row and the other files are swept up.
 */
export interface KindFiles<T> {
  folders: string[];
  /** Tells the kind's ids from those of another kind in the same folder. */
  id: RegExp;
  /** Matches the name of a main file. */
  main: RegExp;
  /** The files that a row stands for, the main one first. */
  namedBy(item: T): string[];
  /** A row for a main file that has none, or null if the file cannot be understood. */
  rowFor(id: string, mainFile: string): Promise<T | null>;
  /** Main files are waiting somewhere else to be moved in, so the files that lack one are still needed. */
  awaitsMainFiles?(): boolean;
}

export const idOfFile = (name: string): string => name.slice(name.indexOf('/') + 1).split('.')[0];

export const isUnfinished = (name: string): boolean => name.endsWith(UNFINISHED);

export const isMainFile = <T>({ main }: KindFiles<T>, name: string): boolean => main.test(name) && !isUnfinished(name);

/** Whether an item may have a file of this name. No such name leads out of its folder, or is one of the store's own. */
export function isFileOf<T>({ folders, id: ids }: KindFiles<T>, id: string, name: string): boolean {
  const [, folder, owner] = /^(\w+)\/([\w-]{1,100})(?:\.[\w-]{1,40}){1,3}$/.exec(name) ?? [];
  return folders.includes(folder) && owner === id && ids.test(id) && !name.endsWith('.part');
}

/** By id, the files of every item of a kind or of one, with the main file first and unfinished ones too. */
export async function listFiles<T>(kind: KindFiles<T> | undefined, id?: string): Promise<Map<string, string[]>> {
  const found = new Map<string, string[]>();
  for (const folder of kind?.folders ?? []) {
    for (const name of await files.list(folder, id && `${id}.`)) {
      const owner = idOfFile(name);
      const others = found.get(owner) ?? [];
      if (kind!.id.test(owner)) found.set(owner, isMainFile(kind!, name) ? [name, ...others] : [...others, name]);
    }
  }
  return found;
}

/** A version 7 UUID: it starts with the time, so ids sort by date and a bare file still tells when it was made. */
export function newItemId(atMs = Date.now()): string {
  const time = Math.floor(atMs).toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${newId().slice(15)}`;
}

export function timeOfId(id: string): number | null {
  const parts = /^([\da-f]{8})-([\da-f]{4})-7/.exec(id);
  return parts && parseInt(parts[1] + parts[2], 16);
}
