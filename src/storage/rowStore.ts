import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { createQueue } from '@/device/queue';

import { clearProblems, reportProblem } from './problems';
import { readRow, type Schema, writeRow } from './rows';

/** One small stored row, held in memory for screens to read at once. */
export interface RowStore<T> {
  use: UseBoundStore<StoreApi<T>>;
  /** Reads the row from storage. Never rejects: a failure is reported, and the initial value stands. */
  load(): Promise<void>;
  /** Changes memory at once, then storage. Resolves to whether it was stored; a failure is reported. */
  update(patch: Partial<T>): Promise<boolean>;
}

export function createRowStore<T extends object>(name: string, schema: Schema<T>, initial: T): RowStore<T> {
  const use = create<T>(() => initial);
  let unsaved: Partial<T> | null = null;
  const inTurn = createQueue();

  /** Reads before it writes, so that another tab's changes are kept and a row that it cannot read is not replaced. */
  async function flush(): Promise<boolean> {
    const patch = unsaved;
    if (!patch) return true;
    try {
      await writeRow(name, schema, { ...((await readRow(name, schema)) ?? use.getState()), ...patch });
      if (unsaved === patch) unsaved = null;
      clearProblems((problem) => problem.name === name && problem.kind === 'writeFailed');
      return true;
    } catch {
      reportProblem({ kind: 'writeFailed', name, retry: () => void inTurn(flush) });
      return false;
    }
  }

  return {
    use,
    load: () =>
      inTurn(async () => {
        const stored = await readRow(name, schema).catch(() => reportProblem({ kind: 'unreadable', name }));
        use.setState({ ...(stored ?? initial), ...unsaved }, true);
      }),
    update(patch) {
      unsaved = { ...unsaved, ...patch };
      use.setState(patch);
      return inTurn(flush);
    },
  };
}
