import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Illustration } from './Illustration';

/** The app's emblem: an eye. */
export function Mark({ sizePx }: { sizePx: number }): ReactNode {
  return (
    <Illustration sizePx={sizePx}>
      {({ ink, accent }) => (
        <>
          <Path d="M2 24c6-9 13-13 22-13s16 4 22 13c-6 9-13 13-22 13S8 33 2 24z" />
          <Circle cx={24} cy={24} r={9.5} stroke={accent} strokeWidth={2.5} />
          <Circle cx={24} cy={24} r={4.5} fill={ink} stroke="none" />
        </>
      )}
    </Illustration>
  );
}
