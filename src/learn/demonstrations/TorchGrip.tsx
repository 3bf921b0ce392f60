import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { DRAGGABLE } from '@/device/controls/look';
import { clamp } from '@/optics/geometry';

import { eyeOffsetPx } from '../face/Face';
import type { Torch } from './useTorch';

/** A little past each eye. */
const REACH = 1.3;

/** Covers the face, and puts the torch under the finger. */
export function TorchGrip({ torch, widthPx }: { torch: Torch; widthPx: number }): ReactNode {
  const follow = ({ x }: { x: number }) => torch.moveTo(clamp((widthPx / 2 - x) / eyeOffsetPx(widthPx), -REACH, REACH));
  const drag = usePanGesture({
    testID: 'torch',
    disableReanimated: true,
    minDistance: 0,
    onBegin: follow,
    onUpdate: follow,
  });
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={[StyleSheet.absoluteFill, DRAGGABLE]} />
    </GestureDetector>
  );
}
