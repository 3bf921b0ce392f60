import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

/** Shows the system's bars in a style that reads on a light or a dark screen. */
export function SystemBars({ dark }: { dark: boolean }): ReactNode {
  return (
    <>
      <StatusBar style={dark ? 'light' : 'dark'} hidden={false} />
      <NavigationBar hidden={false} />
    </>
  );
}
