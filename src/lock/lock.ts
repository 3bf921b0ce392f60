import i18next from 'i18next';
import { create } from 'zustand';

import { authenticator, type Refusal, type Verdict } from '@/device/authenticator';
import { tabs } from '@/device/tabs';
import { lockMarker } from '@/storage/lockMarker';
import { settings, useSettings } from '@/storage/settings';

let prompt: Promise<Verdict> | null = null;

/** Asks the device who is there. Never rejects. Callers share one prompt, since Android cancels a first for a second. */
function verify(key: string | null): Promise<Verdict> {
  const { t } = i18next;
  prompt ??= authenticator
    .verify(key, { prompt: t('lock.prompt'), cancel: t('common.cancel'), appName: t('app.name') })
    .catch((): Verdict => ({ refusal: 'failed' }))
    .finally(() => (prompt = null));
  return prompt;
}

/** Whether the marker is there. Until it has been looked for, and whenever it cannot be, it counts as there. */
const useMarked = create(() => true);

/** The setting or the marker is enough, so losing one of them opens nothing. */
export const isLockOn = (): boolean => useMarked.getState() || useSettings.getState().lockEnabled;

export function useLockOn(): boolean {
  const marked = useMarked();
  return useSettings((state) => state.lockEnabled) || marked;
}

/** Looks at storage again, since another tab may have turned the lock on. Never rejects. */
export async function checkLock(): Promise<boolean> {
  useMarked.setState(await lockMarker.exists().catch(() => true), true);
  return isLockOn();
}

/** Resolves to null if the lock is off or the device's owner is there. `newKey` replaces a browser's lost key. */
export async function passLock({ newKey = false } = {}): Promise<Refusal | null> {
  if (!(await checkLock())) return null;
  const key = newKey ? null : await lockMarker.readKey();
  const verdict = await verify(key);
  if ('refusal' in verdict) return verdict.refusal;
  // A full disk must not shut the owner out: without its key, the next check makes another.
  if (verdict.key !== key || !useMarked.getState()) await lockMarker.write(verdict.key).catch(() => {});
  return null;
}

export type LockFailure = Refusal | 'notSaved';

/** The user passes one check first, so that nobody turns on a lock that they cannot open. */
export async function turnLockOn(): Promise<LockFailure | null> {
  const verdict = await verify(null);
  if ('refusal' in verdict) return verdict.refusal;
  try {
    await lockMarker.write(verdict.key);
  } catch {
    await checkLock();
    return 'notSaved';
  }
  useMarked.setState(true, true);
  await settings.update({ lockEnabled: true, lockOffered: true });
  tabs.tell('lock on');
  return null;
}

export async function turnLockOff(): Promise<LockFailure | null> {
  const refusal = await passLock();
  if (refusal) return refusal;
  if (await settings.update({ lockEnabled: false })) await lockMarker.remove().catch(() => {});
  if (await checkLock()) return 'notSaved';
  tabs.tell('lock off');
  return null;
}

tabs.on('lock on', () => useMarked.setState(true, true));
// A tab that still held the setting would write the marker again at its next check.
tabs.on('lock off', () => {
  useSettings.setState({ lockEnabled: false });
  void checkLock();
});
