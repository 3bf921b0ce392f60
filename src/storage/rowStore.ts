import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { createQueue } from '@/device/queue';

import type { Schema } from './format';
import { createSaver, reportProblem } from './problems';
import { onRowsChanged, tellOtherTabs } from './rowNews';
import { changeRow, readRow } from './rows';

/** One small stored row, held in memory for screens to read at once. It follows other tabs. */
export interface RowStore<T> {
  use: UseBoundStore<StoreApi<T>>;
  /** Reads the row from storage. Never rejects: a failure is reported, and the initial value stands. */
  load(): Promise<void>;
  /** Changes these fields in memory at once, then in storage. Resolves to whether they were stored; a failure is reported. */
  update(patch: Partial<T>): Promise<boolean>;
}

export function createRowStore<T extends object>(name: string, schema: Schema<T>, initial: T): RowStore<T> {
  const use = create<T>(() => initial);
  let unsaved: Partial<T> | null = null;
  const inTurn = createQueue();

  async function write(): Promise<void> {
    const patch = unsaved;
    if (!patch) return;
    await changeRow(name, schema, (stored) => ({ ...(stored ?? use.getState()), ...patch }));
    if (unsaved === patch) unsaved = null;
    tellOtherTabs([name]);
  }
  const save = createSaver(name, write, inTurn);

  const load = (fallback: T) =>
    inTurn(async () => {
      const stored = await readRow(name, schema).catch(() => reportProblem({ kind: 'unreadable', name }));
      use.setState({ ...(stored ?? fallback), ...unsaved }, true);
    });
  onRowsChanged((names) => names.includes(name) && void load(use.getState()));

  return {
    use,
    load: () => load(initial),
    update(patch) {
      unsaved = { ...unsaved, ...patch };
      use.setState(patch);
      return save();
    },
  };
}
