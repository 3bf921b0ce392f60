import { create } from 'zustand';

import { importRouteScreens } from './importRouteScreens';

export const useLazyScreens = create<Awaited<ReturnType<typeof importRouteScreens>> | null>(() => null);

let loading: Promise<void> | undefined;

/** Loads every screen that draws, and what those screens have stored. After a failure it can be called again. */
export function loadLazyScreens(): Promise<void> {
  if (!loading) {
    loading = importRouteScreens().then(async (screens) => {
      await screens.loadFeatures();
      useLazyScreens.setState(screens, true);
    });
    loading.catch(() => (loading = undefined));
  }
  return loading;
}
