import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CLEARANCE_PX } from '@/stage/placement';
import { MARK_PX } from '@/stage/RecordingCorner';
import { useColours } from '@/ui/theme';

/** The page under a step that is not a moving stimulus. One that is recorded has its own `ground`, and room for the mark. */
export function Sheet({ ground, children }: { ground?: string; children: ReactNode }): ReactNode {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { paper } = useColours();
  const clear = {
    paddingTop: top + (ground ? MARK_PX + 2 * CLEARANCE_PX : 0),
    paddingBottom: bottom,
    paddingHorizontal: Math.max(left, right),
  };
  return <View style={[{ flex: 1, backgroundColor: ground ?? paper }, clear]}>{children}</View>;
}
