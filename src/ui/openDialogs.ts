import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';

/** How to close each open dialog, the front one last. A browser's Back uses this, as Android's does by itself. */
export const openDialogs = create<(() => void)[]>(() => []);

export function useCloseOnBack(onClose: () => void): void {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const entry = () => close();
    openDialogs.setState((open) => [...open, entry], true);
    return () => openDialogs.setState((open) => open.filter((other) => other !== entry), true);
  }, []);
}
