import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { reportProblem } from './problems';
import { listRows, readRows, removeRows, type Schema, writeRow } from './rows';

export interface Item {
  id: string;
  createdAt: string;
}

/** Stored items of one kind, one small row each. Screens read them from memory, newest first. */
export interface Collection<T extends Item> {
  /** Null until `load` has finished. */
  use: UseBoundStore<StoreApi<{ items: T[] | null }>>;
  /** Reads every row. Call it when the items are about to be shown, not at start-up. Never rejects. */
  load(): Promise<T[]>;
  /** Adds or replaces an item. Memory changes only once storage has. Rejects if storage fails. */
  put(item: T): Promise<void>;
  remove(id: string): Promise<void>;
}

const newestFirst = (a: Item, b: Item) => (a.createdAt < b.createdAt ? 1 : a.createdAt > b.createdAt ? -1 : 0);

export function createCollection<T extends Item>(kind: string, schema: Schema<T>): Collection<T> {
  const use = create<{ items: T[] | null }>(() => ({ items: null }));
  const nameOf = (id: string) => `${kind}/${id}`;
  const replace = (id: string, ...added: T[]) =>
    use.setState(({ items }) => ({
      items: items && [...added, ...items.filter((item) => item.id !== id)].sort(newestFirst),
    }));

  return {
    use,
    async load() {
      try {
        use.setState({ items: (await readRows(await listRows(nameOf('')), schema)).sort(newestFirst) });
      } catch {
        reportProblem({ kind: 'unreadable', name: kind });
        use.setState(({ items }) => ({ items: items ?? [] }));
      }
      return use.getState().items!;
    },
    async put(item) {
      await writeRow(nameOf(item.id), schema, item);
      replace(item.id, item);
    },
    async remove(id) {
      await removeRows([nameOf(id)]);
      replace(id);
    },
  };
}
