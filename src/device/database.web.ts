import { type DBSchema, type IDBPDatabase, type IDBPTransaction, openDB, type StoreNames } from 'idb';
import { create } from 'zustand';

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
    void opening.catch(forget).then(() => {
      clearTimeout(timer);
      useUpgradeBlocked.setState(false, true);
    });
  }
  return opening;
}

export const startingWith = (prefix: string): IDBKeyRange => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

export type Transaction<Stores extends StoreNames<Schema>[]> = IDBPTransaction<Schema, Stores, 'readwrite'>;

/**
 * Makes a function that runs a change to these stores, whole or not at all, and resolves once it is on the disk. One
 * that is not `durable` gets there with the next that is. A change may be run twice, and may await only its requests.
 */
export function createCommitter<Stores extends StoreNames<Schema>[]>(
  ...stores: Stores
): (change: (transaction: Transaction<Stores>) => Promise<unknown>, options?: { durable: boolean }) => Promise<void> {
  interface Job {
    change(transaction: Transaction<Stores>): Promise<unknown>;
    durable: boolean;
    resolve(): void;
    reject(error: unknown): void;
  }

  async function transact(jobs: Job[]): Promise<void> {
    const durability = jobs.some(({ durable }) => durable) ? 'strict' : 'relaxed';
    const transaction = (await database()).transaction(stores, 'readwrite', { durability });
    async function changeAll() {
      for (const job of jobs) await job.change(transaction);
    }
    try {
      await Promise.all([transaction.done, changeAll()]);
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

  async function settle(jobs: Job[]): Promise<void> {
    try {
      await transact(jobs);
      for (const job of jobs) job.resolve();
    } catch (error) {
      if (jobs.length === 1) jobs[0].reject(error);
      else for (const job of jobs) await settle([job]);
    }
  }

  // Waiting for the disk is the slow part, so the changes that arrive meanwhile share the next wait.
  const waiting: Job[] = [];
  const inTurn = createQueue();
  return (change, { durable } = { durable: true }) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ change, durable, resolve, reject }) === 1) void inTurn(() => settle(waiting.splice(0)));
    });
}
