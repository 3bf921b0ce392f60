import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { useRouteStatusBar } from './useRouteStatusBar';

/** Shows the system's bars in a style that reads on a light or a dark screen. */
export function SystemBars({ dark }: { dark: boolean }): ReactNode {
  const style = dark ? 'light' : 'dark';
  useRouteStatusBar(style);
  return (
    <>
      <StatusBar style={style} hidden={false} />
      <NavigationBar style={style} hidden={false} />
    </>
  );
}
