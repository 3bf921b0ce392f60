import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { type HostInstance, View } from 'react-native';

import type { Point } from '@/optics/geometry';

import { MOVING } from '../controls/look';
import { follow } from './follow.web';
import type { MovingViewProps } from './MovingView';
import { stallsExpected } from './stalls';
import { waypointsOf } from './waypoints';

/** How much of the motion the compositor is given at a time. It gets more when half is used. */
const AHEAD_S = 1.5;
/** The frame that is being made began a moment ago. */
const BEHIND_S = 0.05;

const transformOf = ({ x, y }: Point) => `translate(${x}px, ${y}px)`;

/** Hands the coming motion to the compositor, which carries on while this thread is busy. */
function createGlide(element: HTMLElement, positionAt: (seconds: number) => Point) {
  let animation: Animation | null = null;
  let fromS = 0;
  function stop() {
    animation?.cancel();
    animation = null;
  }
  function keepUp(nowS: number) {
    if (animation && nowS - fromS < AHEAD_S / 2) return;
    const startMs = performance.now() - 1000 * BEHIND_S;
    stop();
    fromS = nowS - BEHIND_S;
    const keyframes = waypointsOf((afterS) => positionAt(fromS + afterS), 0, AHEAD_S).map((waypoint) => ({
      offset: waypoint.atS / AHEAD_S,
      transform: transformOf(waypoint),
    }));
    animation = element.animate(keyframes, 1000 * AHEAD_S);
    animation.startTime = startMs;
  }
  return { keepUp, stop };
}

/** Sets the transform itself, since an animated style takes longer to reach the element. */
export function MovingView({ seconds, positionAt, realTime, style, ...rest }: MovingViewProps): ReactNode {
  const view = useRef<HostInstance>(null);
  useLayoutEffect(() => {
    const element = view.current as unknown as HTMLElement;
    const placeAt = (atS: number) => positionAt(Math.max(0, atS));
    const glide = createGlide(element, placeAt);
    const stopFollowing = follow(seconds, (atS) => {
      element.style.transform = transformOf(placeAt(atS));
      if (realTime && stallsExpected()) glide.keepUp(realTime());
      else glide.stop();
    });
    return () => {
      stopFollowing();
      glide.stop();
    };
  }, [seconds, positionAt, realTime]);
  return <View ref={view} {...rest} style={[style, MOVING]} />;
}
