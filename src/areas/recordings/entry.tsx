import { Circle, Path, Rect } from 'react-native-svg';

import { Illustration } from '@/ui/Illustration';
import type { Entry } from '@/ui/navigation';

export const recordings = {
  id: 'recordings',
  Picture: () => (
    <Illustration>
      {({ accent }) => (
        <>
          <Rect x={4} y={13} width={29} height={22} rx={3} />
          <Path d="M33 21l11-6v18l-11-6" />
          <Circle cx={18.5} cy={24} r={4.5} fill={accent} stroke="none" />
        </>
      )}
    </Illustration>
  ),
} as const satisfies Entry;
