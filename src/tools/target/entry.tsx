import { Circle, Path } from 'react-native-svg';

import { Illustration } from '@/ui/Illustration';
import type { Entry } from '@/ui/navigation';

export const target = {
  id: 'target',
  Picture: () => (
    <Illustration>
      {({ accent }) => (
        <>
          <Path d="M5 16c4-10 8-10 13 0s9 10 14 1" />
          <Circle cx={37} cy={12} r={4.5} fill={accent} stroke="none" />
          <Path d="M5 42h10V32h12v10h11V32h5" />
        </>
      )}
    </Illustration>
  ),
} as const satisfies Entry;
