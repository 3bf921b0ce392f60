import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { MOVING } from '@/device/controls/look';
import type { Drawing } from '@/device/drawing/painter';
import { Painting } from '@/device/drawing/Painting';
import { clamp } from '@/optics/geometry';

import type { Circle } from '../detector/detectPupil';

const LINE_PX = 2;
const DASHES = 24;
/** A ring is painted at radii this far apart and scaled between them, so a pinch seldom repaints it. */
const SIZE_STEP = 1.3;

function ringDrawing(radiusPx: number, colour: string, dashed: boolean): Drawing {
  const halfPx = Math.ceil(radiusPx) + 2 * LINE_PX;
  return {
    key: `${radiusPx} ${colour} ${dashed}`,
    widthPx: 2 * halfPx,
    heightPx: 2 * halfPx,
    paint(painter) {
      const ring = { cx: halfPx, cy: halfPx, r: radiusPx };
      const dash = dashed ? (Math.PI * radiusPx) / DASHES : undefined;
      // The dark edge keeps it visible on the white of the eye.
      painter.stroke(ring, '#00000099', 2 * LINE_PX, { dash });
      painter.stroke(ring, colour, LINE_PX, { dash });
    },
  };
}

interface Props {
  testID: string;
  circle: SharedValue<Circle>;
  view: SharedValue<Circle>;
  /** The view's radius on the screen. */
  viewPx: number;
  /** The circle's radius as a share of the view's, roughly. */
  share: number;
  colour: string;
  /** Lets the edge that it is being fitted to show through. */
  dashed?: boolean;
}

/** A circle of the picture, drawn over it. Its parent is a point at the centre of the view. */
export function Ring({ testID, circle, view, viewPx, share, colour, dashed = false }: Props): ReactNode {
  const paintedPx = SIZE_STEP ** Math.round(Math.log(clamp(share, 0.02, 1) * viewPx) / Math.log(SIZE_STEP));
  const drawing = ringDrawing(paintedPx, colour, dashed);
  const moved = useAnimatedStyle(() => {
    const { cx, cy, r } = circle.get();
    const seen = view.get();
    const scale = viewPx / seen.r;
    return {
      transform: [
        { translateX: (cx - seen.cx) * scale },
        { translateY: (cy - seen.cy) * scale },
        { scale: (r * scale) / paintedPx },
      ],
    };
  });
  const { widthPx: width, heightPx: height } = drawing;
  return (
    <Animated.View
      testID={testID}
      style={[styles.ring, { width, height, left: -width / 2, top: -height / 2 }, MOVING, moved]}
    >
      <Painting drawing={drawing} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ ring: { position: 'absolute' } });
