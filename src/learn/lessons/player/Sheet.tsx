import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColours } from '@/ui/theme';

/** The page under a step that is not a moving stimulus. */
export function Sheet({ children }: { children: ReactNode }): ReactNode {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const clear = { paddingTop: top, paddingBottom: bottom, paddingHorizontal: Math.max(left, right) };
  return <View style={[{ flex: 1, backgroundColor: useColours().paper }, clear]}>{children}</View>;
}
