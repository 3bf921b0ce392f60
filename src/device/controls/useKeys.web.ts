import { useEffect, useEffectEvent } from 'react';

import type { KeyHandlers } from './useKeys';

export function useKeys(handlers: KeyHandlers): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const handler = handlers[event.key];
    if (!handler || event.repeat || event.altKey || event.ctrlKey || event.metaKey) return;
    // Fields and dialogs keep their keys, and Space presses a button that was reached by keyboard.
    const owners = `input, textarea, [aria-modal]${event.key === ' ' ? ', button:focus-visible' : ''}`;
    const owner = event.target instanceof Element ? event.target.closest(owners) : null;
    if (owner?.getClientRects().length) return;
    event.preventDefault();
    handler();
  });
  useEffect(() => {
    const listening = new AbortController();
    addEventListener('keydown', (event) => onKey(event), listening);
    return () => listening.abort();
  }, []);
}
