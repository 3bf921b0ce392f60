import * as v from 'valibot';
import { create } from 'zustand';

import { files } from '@/device/files/files';
import { restartApp } from '@/device/restart';
import { rowTable } from '@/device/rows/rowTable';

import { encode } from './format';
import { LOCK_MARKER, lockMarker } from './lockMarker';
import { hasRow } from './rows';

/** While this row exists, "Delete all data" has been confirmed and has not finished. */
const INTENT = 'erasing';

/** Unless it is null, nothing else of the app may run: what it stored would be deleted. */
export const useErasure = create<'working' | 'failed' | null>(() => null);

const writeIntent = () => rowTable.change([], () => [[INTENT, encode(v.boolean(), true)]]);

async function isIntended(): Promise<boolean> {
  try {
    return await hasRow(INTENT);
  } catch {
    // The app is about to run, so the row must not wait for a later start and delete what is made now. A storage
    // that fails altogether is reported when the settings are read.
    await rowTable.remove([INTENT]).catch(() => {});
    return false;
  }
}

/** Files go before rows, or a video would be adopted again. What is left stays locked, since the marker goes last. */
async function wipe(): Promise<void> {
  await files.wipe(LOCK_MARKER);
  await rowTable.removeAllBut(INTENT);
  await lockMarker.remove();
}

/** Ends in a restart, which empties every store and draft in memory. `finishErasure` then takes over. */
export async function deleteAllData(): Promise<void> {
  useErasure.setState('working', true);
  try {
    // A full storage may have no room for the row until it has been emptied.
    await writeIntent().catch(() => {});
    await wipe();
    await writeIntent();
    await restartApp();
  } catch {
    useErasure.setState('failed', true);
  }
}

/**
 * Runs first at every start. Completes a deletion that was cut short, or removes what was still being written during
 * one that was not. Resolves to whether there was one.
 */
export async function finishErasure(): Promise<boolean> {
  if (!(await isIntended())) return false;
  useErasure.setState('working', true);
  try {
    await wipe();
    await rowTable.remove([INTENT]);
    useErasure.setState(null, true);
  } catch {
    useErasure.setState('failed', true);
  }
  return true;
}

/** The way out when storage keeps refusing. */
export async function abandonErasure(): Promise<void> {
  await rowTable.remove([INTENT]);
  await restartApp();
}
