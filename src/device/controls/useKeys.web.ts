import { useEffect, useEffectEvent } from 'react';

import type { KeyHandlers } from './useKeys';

/** `:focus-visible` cannot tell this: it matches a clicked button too, as soon as a key goes down. */
let focusByPointer = false;
addEventListener('pointerdown', () => (focusByPointer = true), true);
addEventListener('keydown', ({ key }) => (focusByPointer &&= key !== 'Tab'), true);

const PRESSED_BY_SPACE = 'button, [role=radio], [role=switch], [role=checkbox]';

export function useKeys(handlers: KeyHandlers): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const handler = handlers[event.key];
    if (!handler || event.altKey || event.ctrlKey || event.metaKey) return;
    // Fields and dialogs keep their keys, and Space presses a control that was reached by keyboard.
    const owners = `input:not([data-passes-keys]), textarea, [aria-modal]${event.key === ' ' && !focusByPointer ? `, ${PRESSED_BY_SPACE}` : ''}`;
    const owner = event.target instanceof Element ? event.target.closest(owners) : null;
    if (owner?.getClientRects().length) return;
    event.preventDefault();
    // The control that was last clicked would be pressed as well.
    if (event.key === ' ') event.stopPropagation();
    // A held key repeats only in place of a slider's own.
    if (!event.repeat || event.target instanceof HTMLInputElement) handler();
  });
  useEffect(() => {
    const listening = new AbortController();
    addEventListener('keydown', (event) => onKey(event), { capture: true, signal: listening.signal });
    return () => listening.abort();
  }, []);
}
