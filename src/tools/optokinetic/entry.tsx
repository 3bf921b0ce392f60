import { Path, Rect } from 'react-native-svg';

import { Illustration } from '@/ui/Illustration';
import type { Entry } from '@/ui/navigation';

export const optokinetic = {
  id: 'optokinetic',
  Picture: () => (
    <Illustration>
      {({ ink, accent }) => (
        <>
          <Rect x={5} y={7} width={38} height={26} rx={2} />
          <Path d="M10.5 7h5.5v26h-5.5zM21.5 7H27v26h-5.5zM32.5 7H38v26h-5.5z" fill={ink} stroke="none" />
          <Path d="M35 40H13m4-3.5L13 40l4 3.5" stroke={accent} />
        </>
      )}
    </Illustration>
  ),
} as const satisfies Entry;
