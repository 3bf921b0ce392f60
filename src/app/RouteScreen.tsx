import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { learn } from '@/areas/learn/kit';
import { recordings } from '@/areas/recordings/kit';
import { KITS } from '@/tools/kits';
import type { Screens } from '@/ui/navigation';

const kits = [...Object.values(KITS), learn, recordings];
const screens: Screens = Object.assign({}, ...kits.map((kit) => kit.screens));

export async function loadKits(): Promise<void> {
  await Promise.all(kits.map((kit) => kit.load?.()));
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
