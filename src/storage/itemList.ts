import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { rowTable } from '@/device/rows/rowTable';

import type { Item, ItemKind } from './itemKind';
import { onRowsChanged, tellOtherTabs } from './rowNews';
import { acceptRows } from './rows';

export interface Listed<T> {
  /** Newest first. Null until some have been read. */
  items: T[] | null;
  /** These are only the newest, and the rest are on their way. */
  partial: boolean;
}

/** By id: what an item now is, or null if it has gone. */
export type Changes<T> = Map<string, T | null>;

/** The rows of one kind in memory, for screens to read. It follows other tabs. */
export interface ItemList<T> {
  use: UseBoundStore<StoreApi<Listed<T>>>;
  /** Reads every row. The newest are shown before the rest, so the wait does not grow with the list. */
  read(): Promise<void>;
  /** Shows changes that have been stored, here and in other tabs. */
  publish(changes: Changes<T>): void;
  /** Holds back what is published until `job` has ended, since a long list is slow to sort again for each item. */
  inBulk<R>(job: () => Promise<R>): Promise<R>;
}

const FIRST_PAGE_ROWS = 30;
/** Reading on at once would hold up the drawing of the first page. */
const FIRST_PAGE_DRAWN_MS = 100;
/** How long a change is held back at most, so that a rename during a long import still shows. */
const BULK_HELD_MS = 1000;

const newestFirst = (a: Item, b: Item) => (a.createdAt < b.createdAt ? 1 : a.createdAt > b.createdAt ? -1 : 0);

const withChanges = <T extends Item>(items: T[], changes: Changes<T>) =>
  [...changes.values(), ...items.filter(({ id }) => !changes.has(id))]
    .filter((item) => item !== null)
    .sort(newestFirst);

export function createItemList<T extends Item>({ name, schema }: ItemKind<T>): ItemList<T> {
  const use = create<Listed<T>>(() => ({ items: null, partial: false }));
  const prefix = `${name}/`;

  /** For each read under way, what has changed since it began. That overrides what it read. */
  const reads = new Set<Changes<T>>();

  function show(changes: Changes<T>) {
    for (const since of reads) changes.forEach((item, id) => since.set(id, item));
    use.setState(({ items }) => ({ items: items && withChanges(items, changes) }));
  }

  async function follow(names: string[]) {
    const changes: Changes<T> = new Map(names.map((row) => [row.slice(prefix.length), null]));
    for (const item of await acceptRows(await rowTable.read(names), schema)) changes.set(item.id, item);
    show(changes);
  }
  onRowsChanged((names) => {
    const ours = names.filter((row) => row.startsWith(prefix));
    // If they cannot be read now, the list stays as it is until it is next opened.
    if (ours.length > 0 && (use.getState().items || reads.size > 0)) follow(ours).catch(() => {});
  });

  let held: Changes<T> = new Map();
  let bulkJobs = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flush() {
    clearTimeout(timer);
    timer = undefined;
    const changes = held;
    if (changes.size === 0) return;
    held = new Map();
    show(changes);
    tellOtherTabs([...changes.keys()].map((id) => prefix + id));
  }

  async function readInto(since: Changes<T>) {
    const newest = use.getState().items ? [] : await rowTable.newest(prefix, FIRST_PAGE_ROWS);
    if (newest.length === FIRST_PAGE_ROWS) {
      const first = await acceptRows(newest, schema);
      if (!use.getState().items) use.setState({ items: withChanges(first, since), partial: true });
      await new Promise((resolve) => setTimeout(resolve, FIRST_PAGE_DRAWN_MS));
    }
    const items: T[] = [];
    for await (const rows of rowTable.pages(prefix)) items.push(...(await acceptRows(rows, schema)));
    use.setState({ items: withChanges(items, since), partial: false });
  }

  return {
    use,
    async read() {
      const since: Changes<T> = new Map();
      reads.add(since);
      await readInto(since).finally(() => reads.delete(since));
    },
    publish(changes) {
      changes.forEach((item, id) => held.set(id, item));
      if (bulkJobs === 0) flush();
      else timer ??= setTimeout(flush, BULK_HELD_MS);
    },
    async inBulk(job) {
      bulkJobs++;
      try {
        return await job();
      } finally {
        bulkJobs--;
        flush();
      }
    },
  };
}
