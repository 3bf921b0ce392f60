// The patient's field of gaze as the examiner sees it, with their right on the left, and the target in it.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { MOVING } from '@/device/controls/look';
import type { Point, Size } from '@/optics/geometry';
import { COLOURS } from '@/ui/theme';

import type { Gaze, Pose } from '../physiology/pose';
import { REACH_DEG } from './examiner';

const BEAD_PX = 30;

export function pointOf({ rightDeg, upDeg }: Gaze, { widthPx, heightPx }: Size): Point {
  'worklet';
  return { x: (widthPx / 2) * (1 - rightDeg / REACH_DEG.rightDeg), y: (heightPx / 2) * (1 - upDeg / REACH_DEG.upDeg) };
}

export const gazeAt = ({ x, y }: Point, { widthPx, heightPx }: Size): Gaze => ({
  rightDeg: REACH_DEG.rightDeg * (1 - (2 * x) / widthPx),
  upDeg: REACH_DEG.upDeg * (1 - (2 * y) / heightPx),
});

/** The target, which grows as it nears the patient. */
export function Bead({ pose, size }: { pose: SharedValue<Pose>; size: Size }): ReactNode {
  const place = useAnimatedStyle(() => {
    const { inputs } = pose.get();
    const { x, y } = pointOf(inputs, size);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: 1 + 1.6 / Math.sqrt(inputs.distanceCm) }] };
  });
  return <Animated.View testID="target" style={[styles.bead, MOVING, place]} />;
}

const styles = StyleSheet.create({
  bead: {
    position: 'absolute',
    left: -BEAD_PX / 2,
    top: -BEAD_PX / 2,
    width: BEAD_PX,
    height: BEAD_PX,
    borderRadius: BEAD_PX / 2,
    borderWidth: 3,
    borderColor: COLOURS.light.card,
    backgroundColor: COLOURS.light.accent,
    pointerEvents: 'none',
  },
});
