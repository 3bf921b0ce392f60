import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { recordings } from '@/areas/recordings/module';
import { learn } from '@/learn/module';
import { TOOL_MODULES } from '@/tools/modules';
import type { Screens } from '@/ui/navigation';

const features = [...Object.values(TOOL_MODULES), learn, recordings];
const screens: Screens = Object.assign({}, ...features.map((feature) => feature.screens));

export async function loadFeatures(): Promise<void> {
  await Promise.all(features.map((feature) => feature.load?.()));
}

/** Each screen has its own gesture root, since a full-screen modal lies outside any other. */
export function RouteScreen({ name }: { name: string }): ReactNode {
  const Screen = screens[name];
  return (
    <GestureHandlerRootView>
      <Screen />
    </GestureHandlerRootView>
  );
}
