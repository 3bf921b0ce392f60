import { claims } from '@/device/files/claims';
import { files } from '@/device/files/files';
import { requestPersistence } from '@/device/files/persistence';
import { discardExports } from '@/device/files/sharer';
import { rowTable } from '@/device/rows/rowTable';

import { type NewFiles, storeNewItem } from './addItem';
import { takeBackRows } from './asideRows';
import { NewerDataError } from './format';
import { isMainFile, isUnfinished, type Item, type ItemKind, type KindFiles, listFiles } from './itemKind';
import { createItemList, type ItemList } from './itemList';
import { clearWriteFailure, reportProblem } from './problems';
import { changeRow, hasRow, readRow } from './rows';

export type { Item };

/** The stored items of one kind. A write resolves once it is on the disk, and rejects if storage fails. */
export interface Collection<T extends Item> extends Pick<ItemList<T>, 'use' | 'inBulk'> {
  kind: ItemKind<T>;
  /** Reads every row, and mends what a crash left. Rejects rather than give an incomplete list. */
  readAll(): Promise<T[]>;
  /** Like `readAll`, for items that are about to be shown. Never rejects: trouble is reported. */
  load(): Promise<T[]>;
  /** Reads one from storage, whether or not the rest are loaded. */
  get(id: string): Promise<T | null>;
  /** Stores a new item whole or not at all. If it exists, nothing is read or changed, and this resolves to false. */
  add(item: T, files?: NewFiles): Promise<boolean>;
  /** Changes fields of what is stored now. Resolves to null if it has been deleted, as by another tab. */
  update(id: string, patch: Partial<T> | ((stored: T) => Partial<T>)): Promise<T | null>;
  /** Deletes one or many, with every file that they have. */
  remove(ids: string | string[]): Promise<void>;
  /** Runs a job that writes an item's files in place. Recovery leaves them alone meanwhile, in every tab. */
  whileWriting<R>(id: string, job: () => Promise<R>): Promise<R>;
  /** Lists an item whose main file has been written in place. That file is safe, so a row that fails is only reported. */
  put(item: T): Promise<void>;
  /** Calls back for each item that this tab adds or removes. */
  onAddOrRemove(listener: (id: string) => void): void;
}

const REMOVED_AT_ONCE = 200;

/** Registers a kind of item. The order of saving and deleting, and recovery after a crash, are the same for all. */
export function createCollection<T extends Item>(kind: ItemKind<T>): Collection<T> {
  const { name, schema } = kind;
  const list = createItemList(kind);
  const rowOf = (id: string) => `${name}/${id}`;
  const listeners: ((id: string) => void)[] = [];

  /** Items whose row could not be stored, as on a full disk. They can still be opened and deleted. */
  const rowless = new Map<string, T>();

  function publish(ids: string[], item: T | null) {
    for (const id of ids) rowless.delete(id);
    list.publish(new Map(ids.map((id) => [id, item])));
  }

  async function put(item: T): Promise<void> {
    const stored = await changeRow(rowOf(item.id), schema, () => item).catch((error: unknown) => {
      if (error instanceof NewerDataError) throw error;
      reportProblem({ kind: 'writeFailed', name, retry: load });
    });
    publish([item.id], item);
    if (!stored) rowless.set(item.id, item);
    void requestPersistence();
  }

  /** Main files go first: while one exists its item would come back, and once it has gone the rest is swept up. */
  async function removeItems(ids: string[], filesById: Map<string, string[]>): Promise<void> {
    const names = ids.flatMap((id) => filesById.get(id) ?? []);
    if (names.length > 0) await files.remove(...names);
    await rowTable.remove(ids.map(rowOf));
    publish(ids, null);
  }

  /** Looks again, under a claim, since a save, a deletion or another tab may have got there first. */
  async function mend(rules: KindFiles<T>, id: string, seen: string[]): Promise<void> {
    const stored = await readRow(rowOf(id), schema);
    // It is from a newer version, whose files may follow other rules.
    if (!stored && (await hasRow(rowOf(id)))) return;
    const isWhole = async (names: string[]) =>
      names.length > 0 && isMainFile(rules, names[0]) && (await files.sizeBytes(names[0])) !== null;
    const names = (await isWhole(seen)) ? seen : ((await listFiles(rules, id)).get(id) ?? []);
    if (!(await isWhole(names))) {
      if (stored || !rules.awaitsMainFiles?.()) await removeItems([id], new Map([[id, names]]));
      return;
    }
    if (names.some(isUnfinished)) await files.remove(...names.filter(isUnfinished));
    const found = stored ? null : await rules.rowFor(id, names[0]);
    if (found) await put(found);
  }

  async function recover(rules: KindFiles<T>): Promise<void> {
    const listed = new Set(list.use.getState().items!.map(({ id }) => id));
    const filesById = await listFiles(rules);
    let failed = false;
    for (const id of new Set([...filesById.keys(), ...listed])) {
      const names = filesById.get(id) ?? [];
      if (listed.has(id) && isMainFile(rules, names[0] ?? '') && !names.some(isUnfinished)) continue;
      // One that cannot be mended must not keep the rest from being listed.
      await claims.ifFree(rowOf(id), () => mend(rules, id, names)).catch(() => (failed = true));
    }
    if (failed) reportProblem({ kind: 'writeFailed', name, retry: load });
    else if (rowless.size === 0) clearWriteFailure(name);
  }

  async function readAll(): Promise<T[]> {
    rowless.clear();
    await list.read();
    // If it fails, the next write tries again.
    if (await takeBackRows().catch(() => false)) await list.read();
    if (kind.files) await list.inBulk(() => recover(kind.files!));
    const items = list.use.getState().items!;
    if (items.length > 0) void requestPersistence();
    return items;
  }

  const load = (): Promise<T[]> =>
    readAll().catch(() => {
      reportProblem({ kind: 'unreadable', name });
      list.use.setState(({ items }) => ({ items: items ?? [], partial: false }));
      return list.use.getState().items!;
    });

  return {
    kind,
    use: list.use,
    inBulk: list.inBulk,
    readAll,
    load,
    put,
    get: async (id) => (await readRow(rowOf(id), schema)) ?? rowless.get(id) ?? null,

    async add(item, newFiles = []) {
      if (!(await claims.during(rowOf(item.id), () => storeNewItem(kind, item, newFiles)))) return false;
      publish([item.id], item);
      listeners.forEach((listener) => listener(item.id));
      void requestPersistence();
      return true;
    },

    async update(id, patch) {
      const item = await changeRow(rowOf(id), schema, (stored) => {
        const now = stored ?? rowless.get(id);
        return now ? { ...now, ...(typeof patch === 'function' ? patch(now) : patch) } : null;
      });
      publish([id], item);
      return item;
    },

    async remove(oneOrMany) {
      const ids = [oneOrMany].flat();
      // A phone may still hold the copy that it last exported.
      if (kind.personal) await discardExports();
      const filesById = await listFiles(kind.files, ids.length === 1 ? ids[0] : undefined);
      await list.inBulk(async () => {
        for (let at = 0; at < ids.length; at += REMOVED_AT_ONCE) {
          const some = ids.slice(at, at + REMOVED_AT_ONCE);
          await removeItems(some, filesById);
          some.forEach((id) => listeners.forEach((listener) => listener(id)));
        }
      });
    },

    whileWriting: (id, job) => claims.during(rowOf(id), job),
    onAddOrRemove: (listener) => void listeners.push(listener),
  };
}
