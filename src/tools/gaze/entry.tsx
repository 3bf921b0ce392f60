import { Circle } from 'react-native-svg';

import { Illustration } from '@/ui/Illustration';
import type { Entry } from '@/ui/navigation';

const STOPS = [10, 24, 38];

export const gaze = {
  id: 'gaze',
  Picture: () => (
    <Illustration>
      {({ accent }) => (
        <>
          {STOPS.flatMap((y) => STOPS.map((x) => <Circle key={`${x} ${y}`} cx={x} cy={y} r={3.2} />))}
          <Circle cx={38} cy={10} r={5} fill={accent} stroke="none" />
        </>
      )}
    </Illustration>
  ),
} as const satisfies Entry;
