import { Circle, Path, Rect } from 'react-native-svg';

import { Illustration } from '@/ui/Illustration';
import type { Entry } from '@/ui/navigation';

export const amsler = {
  id: 'amsler',
  Picture: () => (
    <Illustration>
      {({ accent }) => (
        <>
          <Rect x={6} y={6} width={36} height={36} />
          <Path d="M15 6v36M24 6v36M33 6v36M6 15h36M6 24h36M6 33h36" strokeWidth={1} />
          <Circle cx={24} cy={24} r={3.5} fill={accent} stroke="none" />
        </>
      )}
    </Illustration>
  ),
} as const satisfies Entry;
