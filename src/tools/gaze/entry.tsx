import { Circle } from 'react-native-svg';

import type { Entry } from '@/ui/navigation';
import { Plate } from '@/ui/Plate';

const STOPS = [10, 24, 38];

export const gaze = {
  id: 'gaze',
  routes: { gazeStage: 'stage' },
  Picture: () => (
    <Plate>
      {({ accent }) => (
        <>
          {STOPS.flatMap((y) => STOPS.map((x) => <Circle key={`${x} ${y}`} cx={x} cy={y} r={3.2} />))}
          <Circle cx={38} cy={10} r={5} fill={accent} stroke="none" />
        </>
      )}
    </Plate>
  ),
} as const satisfies Entry;
