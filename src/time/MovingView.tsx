import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Point } from '@/optics/geometry';

import type { Clock } from './clock';
import { useFrameSeconds } from './useFrameSeconds';

export interface MovingViewProps extends Pick<ViewProps, 'style' | 'testID' | 'children'> {
  clock: Clock;
  /** A worklet of the time alone. How far the view is moved, in px. It is never asked for a time before 0. */
  positionAt: (seconds: number) => Point;
}

/** A view that is moved on the UI thread, with no render and no repaint. */
export function MovingView({ clock, positionAt, style, testID, children }: MovingViewProps): ReactNode {
  const seconds = useFrameSeconds(clock);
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
