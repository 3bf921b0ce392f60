import {
  type ComposedGesture,
  type GestureTouchEvent,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '@/optics/geometry';

import type { Circle } from '../detector/detectPupil';
import { type Extent, onPicture } from './circles';

/** How often a held circle is handed over for detection. Longer than a detection takes, so that none queues up. */
const REPORT_EVERY_MS = 150;

interface Options {
  circle: SharedValue<Circle>;
  view: SharedValue<Circle>;
  /** How many gestures have hold of the circle. */
  holds: SharedValue<number>;
  size: Size;
  extent: Extent;
  onMove: (circle: Circle, held: boolean) => void;
}

/** The distance between the first two fingers, or 0 with fewer. */
function spanOf({ allTouches: [first, second] }: GestureTouchEvent): number {
  'worklet';
  return second ? Math.hypot(first.absoluteX - second.absoluteX, first.absoluteY - second.absoluteY) : 0;
}

/** A tap places a circle, and a drag or pinch anywhere moves or sizes it, so the finger need not cover it. */
export function useCircleGestures({ circle, view, holds, size, extent, onMove }: Options): ComposedGesture {
  const reportedMs = useSharedValue(0);
  const spanPx = useSharedValue(0);
  const pinched = useSharedValue(false);
  const viewPx = Math.min(size.widthPx, size.heightPx) / 2;

  const follow = (next: Circle) => {
    'worklet';
    const moved = onPicture(next, extent);
    circle.set(moved);
    if (Date.now() - reportedMs.get() < REPORT_EVERY_MS) return;
    reportedMs.set(Date.now());
    scheduleOnRN(onMove, moved, true);
  };
  const hold = () => {
    'worklet';
    holds.set(holds.get() + 1);
  };
  const release = () => {
    'worklet';
    holds.set(holds.get() - 1);
    scheduleOnRN(onMove, circle.get(), holds.get() > 0);
  };
  const pinchFrom = (px: number) => {
    'worklet';
    const before = spanPx.get();
    spanPx.set(px);
    if (px > 0) pinched.set(true);
    if (px > 0 && before === 0) hold();
    if (px === 0 && before > 0) release();
  };
  const endPinch = () => {
    'worklet';
    pinchFrom(0);
  };

  const drag = usePanGesture({
    testID: 'circle-drag',
    minDistance: 4,
    averageTouches: true,
    onActivate: hold,
    onDeactivate: release,
    // The library's pinch ignores its first 45 px in a browser, more than a fine fit needs. So the fingers are read here.
    onTouchesDown(touches) {
      'worklet';
      if (touches.allTouches.length === 1) pinched.set(false);
      pinchFrom(spanOf(touches));
    },
    onTouchesMove(touches) {
      'worklet';
      const [before, now] = [spanPx.get(), spanOf(touches)];
      pinchFrom(now);
      if (before === 0 || now === 0) return;
      const { cx, cy, r } = circle.get();
      follow({ cx, cy, r: (r * now) / before });
    },
    onTouchesUp: endPinch,
    onFinalize: endPinch,
    onUpdate({ changeX, changeY }) {
      'worklet';
      const { cx, cy, r } = circle.get();
      const perPx = view.get().r / viewPx;
      follow({ cx: cx + changeX * perPx, cy: cy + changeY * perPx, r });
    },
  });
  const tap = useTapGesture({
    testID: 'circle-tap',
    maxDistance: 4,
    onActivate({ x, y }) {
      'worklet';
      // Two fingers whose middle stays still pass for a tap.
      if (pinched.get()) return;
      const { cx, cy, r } = view.get();
      const perPx = r / viewPx;
      const at = { cx: cx + (x - size.widthPx / 2) * perPx, cy: cy + (y - size.heightPx / 2) * perPx };
      scheduleOnRN(onMove, { ...at, r: circle.get().r }, false);
    },
  });
  return useCompetingGestures(drag, tap);
}
