import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { type HostInstance, View } from 'react-native';
import { startMapper, stopMapper } from 'react-native-reanimated';

import { MOVING } from '../controls/look';
import type { MovingViewProps } from './MovingView';

/** Sets the transform itself, since an animated style takes as long again to reach the element. */
export function MovingView({ seconds, positionAt, style, ...rest }: MovingViewProps): ReactNode {
  const view = useRef<HostInstance>(null);
  useLayoutEffect(() => {
    const element = view.current as unknown as HTMLElement;
    function move() {
      const { x, y } = positionAt(Math.max(0, seconds.get()));
      element.style.transform = `translate(${x}px, ${y}px)`;
    }
    move();
    const mapper = startMapper(move, [seconds]);
    return () => stopMapper(mapper);
  }, [seconds, positionAt]);
  return <View ref={view} {...rest} style={[style, MOVING]} />;
}
