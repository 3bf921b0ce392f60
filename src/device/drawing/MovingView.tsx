import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Point } from '@/optics/geometry';

export interface MovingViewProps extends Pick<ViewProps, 'style' | 'testID' | 'children'> {
  seconds: SharedValue<number>;
  /** A worklet. How far the view is moved, in px. It is never asked for a time before 0. */
  positionAt: (seconds: number) => Point;
  /** Reads the clock behind `seconds`, while that runs at its true rate. A browser then moves it on through stalls. */
  realTime?: () => number;
}

/** A view that is moved on the UI thread, with no render and no repaint. */
export function MovingView({ seconds, positionAt, style, testID, children }: MovingViewProps): ReactNode {
  const motion = useAnimatedStyle(() => {
    const { x, y } = positionAt(Math.max(0, seconds.get()));
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View testID={testID} style={[style, motion]}>
      {children}
    </Animated.View>
  );
}
