import { type DBSchema, type IDBPDatabase, type IDBPTransaction, openDB, type StoreNames, unwrap } from 'idb';
import { create } from 'zustand';

import { abortWhenFrozen } from './backForwardCache.web';
import { createQueue } from './queue';

/** Bytes lie in the database itself, which is far quicker for small files. A Blob gets a file of its own. */
export type Piece = Blob | Uint8Array<ArrayBuffer>;

interface Schema extends DBSchema {
  /** A file is a run of pieces, so that a video is safe piece by piece and is never copied when it ends. */
  files: { key: string; value: { type: string; sizeBytes: number } };
  /** By name and offset. */
  pieces: { key: [string, number]; value: Piece };
  rows: { key: string; value: { text: string; order?: string }; indexes: { order: string } };
  /** The steps of an upgrade that have been done. Delete all data leaves them. */
  upgrades: { key: string; value: true };
}

let opening: Promise<IDBPDatabase<Schema>> | undefined;

/** Only the first tab to ask for an upgrade is told that it is blocked. Any other just waits, for longer than this. */
const PATIENCE_MS = 5000;

/** The database cannot be upgraded until a tab with an older version of the app is closed. */
export const useUpgradeBlocked = create(() => false);

export function database(): Promise<IDBPDatabase<Schema>> {
  const forget = () => void (opening = undefined);
  if (!opening) {
    const blocked = () => useUpgradeBlocked.setState(true, true);
    const timer = setTimeout(blocked, PATIENCE_MS);
    opening = openDB<Schema>('eyekit', 2, {
      upgrade(created, oldVersion) {
        if (oldVersion < 1) {
          created.createObjectStore('files');
          created.createObjectStore('pieces');
        }
        created.createObjectStore('rows').createIndex('order', 'order');
        created.createObjectStore('upgrades');
      },
      blocked,
      terminated: forget,
    });
    void opening
      .then((opened) => abortWhenFrozen(unwrap(opened as IDBPDatabase)), forget)
      .then(() => {
        clearTimeout(timer);
        useUpgradeBlocked.setState(false, true);
      });
  }
  return opening;
}

export const startingWith = (prefix: string): IDBKeyRange => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

export type Transaction<Stores extends StoreNames<Schema>[]> = IDBPTransaction<Schema, Stores, 'readwrite'>;

interface Job<T, R> {
  /** What it touches. Jobs that share none run side by side. Null may touch anything. */
  names: string[] | null;
  run(transaction: T): Promise<R>;
  durable: boolean;
}

/** Waiting for the disk is the slow part, so the jobs that arrive meanwhile share the next transaction. */
function createBatcher<T extends { done: Promise<void>; error: unknown; abort(): void }>(
  begin: (durable: boolean) => Promise<T>,
): <R>(job: Job<T, R>) => Promise<R> {
  type Waiting = Job<T, unknown> & { resolve(result: never): void; reject(error: unknown): void };

  async function runAll(jobs: Waiting[], transaction: T): Promise<unknown[]> {
    const names = jobs.flatMap((job) => job.names);
    const apart = !names.includes(null) && new Set(names).size === names.length;
    if (apart) return Promise.all(jobs.map((job) => job.run(transaction)));
    const results = [];
    for (const job of jobs) results.push(await job.run(transaction));
    return results;
  }

  async function transact(jobs: Waiting[]): Promise<unknown[]> {
    const transaction = await begin(jobs.some(({ durable }) => durable));
    try {
      return (await Promise.all([transaction.done, runAll(jobs, transaction)]))[1];
    } catch (error) {
      const cause = transaction.error ?? error;
      try {
        transaction.abort();
      } catch {
        // It has ended already.
      }
      throw cause;
    }
  }

  async function settle(jobs: Waiting[]): Promise<void> {
    try {
      (await transact(jobs)).forEach((result, at) => jobs[at].resolve(result as never));
    } catch (error) {
      if (jobs.length === 1) jobs[0].reject(error);
      // One that fails must not take the others with it.
      else for (const job of jobs) await settle([job]);
    }
  }

  const waiting: Waiting[] = [];
  const inTurn = createQueue();
  return (job) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ ...job, resolve, reject }) === 1) void inTurn(() => settle(waiting.splice(0)));
    });
}

/** Works on some of the database's stores. A job may be run twice, and may await only its own requests. */
export interface Access<Stores extends StoreNames<Schema>[]> {
  read<R>(job: (transaction: IDBPTransaction<Schema, Stores>) => Promise<R>): Promise<R>;
  /**
   * Changes the named keys, or with null any, whole or not at all, and resolves once that is on the disk. A change that
   * is not `durable` gets there with the next that is.
   */
  commit(
    names: string[] | null,
    change: (transaction: Transaction<Stores>) => Promise<unknown>,
    options?: { durable: boolean },
  ): Promise<void>;
}

export function accessTo<Stores extends StoreNames<Schema>[]>(...stores: Stores): Access<Stores> {
  const reading = createBatcher(async () => (await database()).transaction(stores));
  const writing = createBatcher(async (durable) =>
    (await database()).transaction(stores, 'readwrite', { durability: durable ? 'strict' : 'relaxed' }),
  );
  return {
    read: (run) => reading({ names: [], run, durable: false }),
    commit: async (names, run, { durable } = { durable: true }) => void (await writing({ names, run, durable })),
  };
}
