import { useKeys } from '@/device/controls/useKeys';

/** Some clickers send Page Up and Page Down, and others the arrows. */
export function useClicker(next: (() => void) | undefined, previous: (() => void) | undefined, arrows = true): void {
  useKeys({ PageDown: next, PageUp: previous, ...(arrows && { ArrowRight: next, ArrowLeft: previous }) });
}
