import { AppState } from 'react-native';

/** Calls back when the device's language may have changed. Android lets that happen behind a running app. */
export function watchLocale(listener: () => void): void {
  AppState.addEventListener('change', (state) => state === 'active' && listener());
}
