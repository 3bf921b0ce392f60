import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { type Colours, useColours } from './theme';

interface Props {
  sizePx?: number;
  /** Shapes on a 48 × 48 grid. They are ink lines unless they say otherwise. */
  children: (colours: Colours) => ReactNode;
}

/** A small line drawing, such as a tool's picture on Home. */
export function Illustration({ sizePx = 48, children }: Props): ReactNode {
  const colours = useColours();
  return (
    <View aria-hidden>
      <Svg width={sizePx} height={sizePx} viewBox="0 0 48 48">
        <G fill="none" stroke={colours.ink} strokeWidth={1.5} strokeLinecap="round" strokeLinejoin="round">
          {children(colours)}
        </G>
      </Svg>
    </View>
  );
}
