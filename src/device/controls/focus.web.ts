import { NavigationContext } from '@react-navigation/native';
import { type RefObject, useContext, useEffect, useState } from 'react';
import type { HostInstance } from 'react-native';

/** A new screen starts at its title, and one that is returned to at the button that left it. */
export function useScreenFocus(screen: RefObject<HostInstance | null>): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    const root = screen.current as unknown as HTMLElement;
    let leftBy: HTMLElement | null = null;
    // Not a field, which would bring up a phone's keyboard.
    const remember = ({ target }: Event) => void (leftBy = (target as Element).closest('button'));
    function enter() {
      if (root.contains(document.activeElement) || document.activeElement?.closest('[aria-modal]')) return;
      const start = root.querySelector('h1') ?? root;
      start.setAttribute('tabindex', '-1');
      (leftBy?.isConnected ? leftBy : start).focus({ preventScroll: true });
    }
    root.addEventListener('focusin', remember);
    const stopListening = navigation?.addListener('focus', enter);
    enter();
    return () => {
      root.removeEventListener('focusin', remember);
      stopListening?.();
    };
  }, [navigation, screen]);
}

/** The modal's own way looks too late, once a field inside it has taken the focus. */
export function useFocusReturn(): void {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);
}
