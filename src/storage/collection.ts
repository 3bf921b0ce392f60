import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { createQueue } from '@/device/queue';

import { reportProblem } from './problems';
import { listRows, readRow, readRows, removeRows, type Schema, writeRow } from './rows';

export interface Item {
  id: string;
  createdAt: string;
}

interface Loaded<T> {
  /** Null until `load` has read some. */
  items: T[] | null;
  /** These are only the newest, and the rest are on their way. */
  partial: boolean;
}

/** Stored items of one kind, one small row each. Screens read them from memory, newest first. */
export interface Collection<T extends Item> {
  use: UseBoundStore<StoreApi<Loaded<T>>>;
  /** Reads every row. Call it when the items are about to be shown, not at start-up. Never rejects. */
  load(): Promise<T[]>;
  /** Reads one from storage, whether or not the rest are loaded. */
  get(id: string): Promise<T | null>;
  /** Adds or replaces an item. Memory changes only once storage has. Rejects if storage fails. */
  put(item: T): Promise<void>;
  /** Changes fields of what is stored now. Resolves to null if it has been deleted, as by another tab. */
  update(id: string, patch: Partial<T>): Promise<T | null>;
  remove(id: string): Promise<void>;
}

const FIRST_PAGE_ROWS = 30;
/** Few enough to check between two frames. */
const PAGE_ROWS = 100;
/** Reading on at once would hold up the drawing of the first page. */
const FIRST_PAGE_DRAWN_MS = 100;

const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

const newestFirst = (a: Item, b: Item) => (a.createdAt < b.createdAt ? 1 : a.createdAt > b.createdAt ? -1 : 0);

/** Where `idsSortByDate`, a first page is shown before the rest is read, so the wait does not grow with the list. */
export function createCollection<T extends Item>(
  kind: string,
  schema: Schema<T>,
  { idsSortByDate = false } = {},
): Collection<T> {
  const use = create<Loaded<T>>(() => ({ items: null, partial: false }));
  const nameOf = (id: string) => `${kind}/${id}`;
  const get = (id: string) => readRow(nameOf(id), schema);

  /** For each load under way, what has been put or removed since it began. That overrides what it read. */
  const loads = new Set<Map<string, T | null>>();
  const withChanges = (items: T[], changes: Map<string, T | null>) =>
    [...changes.values(), ...items.filter(({ id }) => !changes.has(id))]
      .filter((item) => item !== null)
      .sort(newestFirst);

  function changed(id: string, item: T | null) {
    loads.forEach((changes) => changes.set(id, item));
    use.setState(({ items }) => ({ items: items && withChanges(items, new Map([[id, item]])) }));
  }

  const inTurn = createQueue();

  async function write(item: T): Promise<void> {
    await writeRow(nameOf(item.id), schema, item);
    changed(item.id, item);
  }

  async function readAll(showFirstPage: (items: T[]) => void): Promise<T[]> {
    const names = await listRows(nameOf(''));
    if (!idsSortByDate) return readRows(names, schema);
    const items = await readRows(names.sort().splice(-FIRST_PAGE_ROWS), schema);
    if (names.length > 0 && use.getState().items === null) {
      showFirstPage(items);
      await pause(FIRST_PAGE_DRAWN_MS);
    }
    while (names.length > 0) {
      await pause(0);
      items.push(...(await readRows(names.splice(-PAGE_ROWS), schema)));
    }
    return items;
  }

  return {
    use,
    get,
    async load() {
      const changes = new Map<string, T | null>();
      const show = (items: T[], partial: boolean) => use.setState({ items: withChanges(items, changes), partial });
      loads.add(changes);
      try {
        show(await readAll((items) => show(items, true)), false);
      } catch {
        reportProblem({ kind: 'unreadable', name: kind });
        show(use.getState().items ?? [], false);
      }
      loads.delete(changes);
      return use.getState().items ?? [];
    },
    put: (item) => inTurn(() => write(item)),
    update: (id, patch) =>
      inTurn(async () => {
        const stored = await get(id);
        const item = stored && { ...stored, ...patch };
        if (item) await write(item);
        else changed(id, null);
        return item;
      }),
    remove: (id) =>
      inTurn(async () => {
        await removeRows([nameOf(id)]);
        changed(id, null);
      }),
  };
}
