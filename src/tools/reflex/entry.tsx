import { Circle, Path } from 'react-native-svg';

import { Illustration } from '@/ui/Illustration';
import type { Entry } from '@/ui/navigation';

export const reflex = {
  id: 'reflex',

  Picture: () => (
    <Illustration>
      {({ ink, accent }) => (
        <>
          <Path d="M3 30c5-7 11-10 17-10s12 3 17 10c-5 7-11 10-17 10S8 37 3 30z" />
          <Circle cx={20} cy={30} r={6.5} />
          <Circle cx={20} cy={30} r={2.5} fill={ink} stroke="none" />
          <Circle cx={38} cy={10} r={3.5} fill={accent} stroke="none" />
          <Path
            d="M38 2.5v1.5M45.5 10H44M30.5 10H32M38 17.5V16M33.5 14.5l-4 4M42.5 5.5l1-1M33.5 5.5l-1-1M42.5 14.5l1 1"
            stroke={accent}
          />
        </>
      )}
    </Illustration>
  ),
} as const satisfies Entry;
