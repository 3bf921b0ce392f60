import { create } from 'zustand';

import type { Refusal } from '@/device/authenticator';
import { setScreenPrivate } from '@/device/screen/screenPrivacy';
import { tabs } from '@/device/tabs';

import { checkLock, isLockOn, passLock } from './lock';

/** One visit to the stored items, however many screens it passes through. */
interface Gate {
  open: boolean;
  /** Why the last try failed. */
  refusal: Refusal | null;
  /** Outlasts `open`: the app switcher takes its picture before a closed gate has been drawn. */
  shielded: boolean;
  presenting: boolean;
}

const CLOSED: Gate = { open: false, refusal: null, shielded: false, presenting: false };

export const useGate = create(() => CLOSED);

const isHidden = ({ shielded, presenting }: Gate) => shielded && !presenting;

// A system that refuses to hide the screen is no reason to keep the owner out.
useGate.subscribe(
  (now, before) => isHidden(now) !== isHidden(before) && setScreenPrivate(isHidden(now)).catch(() => {}),
);

let screensInView = 0;

/** Counts a locked screen as in view until the returned function is called. The gate closes behind the last one. */
export function enterGate(): () => void {
  screensInView++;
  return () => {
    screensInView--;
    // When one locked screen gives way to another, the second is counted within the same turn.
    void Promise.resolve().then(() => screensInView === 0 && useGate.setState(CLOSED));
  };
}

export async function openGate(options?: { newKey: boolean }): Promise<void> {
  useGate.setState({ refusal: null });
  const refusal = await passLock(options);
  // An answer that comes after the user has left opens nothing.
  if (screensInView === 0) return;
  if (!refusal) useGate.setState({ shielded: isLockOn() });
  useGate.setState({ open: !refusal, refusal });
}

/** The lock's own prompt may send the app to the background, but the gate is closed then anyway, and opens after it. */
export function closeGateIfLocked(): void {
  if (isLockOn()) useGate.setState({ open: false });
}

/** Follows another tab that has turned the lock on, or off. */
export async function recheckGate(): Promise<void> {
  if (!(await checkLock())) useGate.setState({ open: screensInView > 0, shielded: false });
  else if (!useGate.getState().shielded) useGate.setState({ open: false });
}

for (const news of ['lock on', 'lock off']) tabs.on(news, () => void recheckGate());
