import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { type HostInstance, View } from 'react-native';

import { MOVING } from '@/device/controls/look';
import type { Point } from '@/optics/geometry';

import type { MovingViewProps } from './MovingView';
import { waypointsOf } from './waypoints';

/** The frame that is being made began a moment ago. */
const OVERLAP_MS = 50;

const transformOf = ({ x, y }: Point) => `translate(${x}px, ${y}px)`;

/** The compositor moves it, so it costs the main thread nothing per frame, and moves on while that thread is busy. */
export function MovingView({ clock, positionAt, style, ...rest }: MovingViewProps): ReactNode {
  const view = useRef<HostInstance>(null);
  useLayoutEffect(() => {
    const element = view.current as unknown as HTMLElement;
    let animation: Animation | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    function stop() {
      clearTimeout(timer);
      animation?.cancel();
    }

    /** Hands over the next stretch of the motion, and the one after when half of it is left. */
    function follow(overlapMs = 0) {
      const startMs = performance.now() - overlapMs;
      // The rate goes into the keyframes, since Safari's compositor takes no playback rate.
      const placeAfter = (realS: number) => positionAt(Math.max(0, clock.at(startMs + 1000 * realS)));
      stop();
      element.style.transform = transformOf(placeAfter(0));
      if (clock.rate() === 0) return;
      const waypoints = waypointsOf(placeAfter);
      const lengthS = waypoints[waypoints.length - 1].atS;
      const keyframes = waypoints.map((place) => ({ offset: place.atS / lengthS, transform: transformOf(place) }));
      animation = element.animate(keyframes, { duration: 1000 * lengthS, fill: 'both' });
      animation.startTime = startMs;
      timer = setTimeout(() => follow(OVERLAP_MS), (1000 * lengthS) / 2);
    }

    follow();
    const unsubscribe = clock.subscribe(follow);
    return () => {
      unsubscribe();
      stop();
    };
  }, [clock, positionAt]);
  return <View ref={view} {...rest} style={[style, MOVING]} />;
}
