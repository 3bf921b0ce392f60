import type { ComponentType, PropsWithChildren } from 'react';
import { create } from 'zustand';

import { storeForOfflineUse } from '@/device/watchDownloads';
import type { Screens } from '@/ui/navigation';

import { IMPORT_FEATURES, importAfterHome, type LazyGroup } from './importFeatures';

export const useLazyScreens = create<{ screens: Screens; GestureRoot?: ComponentType<PropsWithChildren> }>(() => ({
  screens: {},
}));

const loading = new Map<LazyGroup, Promise<void>>();

/** Every other group shows the tools or what they store, and so waits for them. */
async function load(group: LazyGroup): Promise<void> {
  const [features, { GestureRoot, rescueRecordings }] = await Promise.all([
    IMPORT_FEATURES[group](),
    importAfterHome(),
    group !== 'tools' && loadScreens('tools'),
  ]);
  await Promise.all(features.map((feature) => feature.load?.()));
  // No screen waits for it.
  if (group === 'tools') void rescueRecordings();
  useLazyScreens.setState(({ screens }) => ({
    GestureRoot,
    screens: Object.assign({}, screens, ...features.map((feature) => feature.screens)),
  }));
}

/** Loads a group's screens, and what those screens have stored. After a failure it can be called again. */
export function loadScreens(group: LazyGroup): Promise<void> {
  if (!loading.has(group)) {
    const loaded = load(group);
    loading.set(group, loaded);
    loaded
      .catch(() => {})
      .then(() => Promise.allSettled(loading.values()))
      // The rest of the app must not take the line from what someone is waiting for.
      .then(storeForOfflineUse);
    loaded.catch(() => loading.delete(group));
  }
  return loading.get(group)!;
}
