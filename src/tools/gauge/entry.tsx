import { Circle, Path } from 'react-native-svg';

import { Illustration } from '@/ui/Illustration';
import type { Entry } from '@/ui/navigation';

export const gauge = {
  id: 'gauge',
  Picture: () => (
    <Illustration>
      {({ ink, accent }) => (
        <>
          <Circle cx={7} cy={20} r={2} fill={ink} stroke="none" />
          <Circle cx={17.5} cy={20} r={4.5} fill={accent} stroke="none" />
          <Circle cx={35} cy={20} r={8.5} fill={ink} stroke="none" />
          <Path d="M5 39h38M5 39v-5m9.5 5v-3m9.5 3v-5m9.5 5v-3m9.5 3v-5" />
        </>
      )}
    </Illustration>
  ),
} as const satisfies Entry;
