import { Path } from 'react-native-svg';

import { Illustration } from '@/ui/Illustration';
import type { Entry } from '@/ui/navigation';

export const learn = {
  id: 'learn',
  Picture: () => (
    <Illustration>
      {({ accent }) => (
        <>
          <Path d="M24 13c-5-3-11-4-19-3v27c8-1 14 0 19 3 5-3 11-4 19-3V10c-8-1-14 0-19 3v27" />
          <Path d="M32 10v13l3-2.5 3 2V9.5z" fill={accent} stroke="none" />
        </>
      )}
    </Illustration>
  ),
} as const satisfies Entry;
