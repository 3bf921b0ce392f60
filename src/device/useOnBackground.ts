import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls back when the app goes to the background or its tab is hidden. */
export function useOnBackground(callback: () => void): void {
  const onBackground = useEffectEvent(callback);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'background' && onBackground());
    return () => subscription.remove();
  }, []);
}
