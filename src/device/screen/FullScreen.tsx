import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { useRouteStatusBar } from './useRouteStatusBar';

export interface FullScreenProps {
  /** The user left full screen by a way of the browser's own, such as Esc. Never called on a phone. */
  onLeft: () => void;
}

/** Hides the system's bars while it is mounted. */
export function FullScreen(_props: FullScreenProps): ReactNode {
  useRouteStatusBar('hidden');
  return (
    <>
      <StatusBar hidden />
      <NavigationBar hidden />
    </>
  );
}
