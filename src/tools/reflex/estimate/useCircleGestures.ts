import {
  type ComposedGesture,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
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

/** A tap places a circle, and a drag or pinch anywhere moves or sizes it, so the finger need not cover it. */
export function useCircleGestures({ circle, view, holds, size, extent, onMove }: Options): ComposedGesture {
  const reportedMs = useSharedValue(0);
  const viewPx = Math.min(size.widthPx, size.heightPx) / 2;

  const follow = (next: Circle) => {
    'worklet';
    const moved = onPicture(next, extent);
    circle.set(moved);
    if (Date.now() - reportedMs.get() < REPORT_EVERY_MS) return;
    reportedMs.set(Date.now());
    scheduleOnRN(onMove, moved, true);
  };
  const onActivate = () => {
    'worklet';
    holds.set(holds.get() + 1);
  };
  const onDeactivate = () => {
    'worklet';
    holds.set(holds.get() - 1);
    scheduleOnRN(onMove, circle.get(), holds.get() > 0);
  };

  const drag = usePanGesture({
    testID: 'circle-drag',
    minDistance: 4,
    averageTouches: true,
    onActivate,
    onDeactivate,
    onUpdate({ changeX, changeY }) {
      'worklet';
      const { cx, cy, r } = circle.get();
      const perPx = view.get().r / viewPx;
      follow({ cx: cx + changeX * perPx, cy: cy + changeY * perPx, r });
    },
  });
  const pinch = usePinchGesture({
    testID: 'circle-pinch',
    onActivate,
    onDeactivate,
    onUpdate({ scaleChange }) {
      'worklet';
      const { cx, cy, r } = circle.get();
      follow({ cx, cy, r: r * scaleChange });
    },
  });
  const tap = useTapGesture({
    testID: 'circle-tap',
    maxDistance: 4,
    onActivate({ x, y }) {
      'worklet';
      const { cx, cy, r } = view.get();
      const perPx = r / viewPx;
      const at = { cx: cx + (x - size.widthPx / 2) * perPx, cy: cy + (y - size.heightPx / 2) * perPx };
      scheduleOnRN(onMove, { ...at, r: circle.get().r }, false);
    },
  });
  return useCompetingGestures(useSimultaneousGestures(drag, pinch), tap);
}
