import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { DRAGGABLE } from '@/device/controls/look';
import { clamp, type Point, type Size } from '@/optics/geometry';

import { eyeOffsetPx } from '../face/Face';
import { HEAD_DEG } from './examiner';
import { Bead, gazeAt } from './field';
import type { Running } from './useExamination';

interface Props {
  running: Running;
  size: Size;
  /** The target has no other place to be seen. Otherwise it covers the face only while it is dragged there. */
  showsTarget: boolean;
}

/** Lies over the face, and puts the tool in hand under the finger. */
export function FaceGrip({ running: { examiner, pose }, size, showsTarget }: Props): ReactNode {
  const tool = useStore(examiner.hands, (state) => state.tool);
  const [touched, setTouched] = useState(false);
  const offsetPx = eyeOffsetPx(size.widthPx, size.heightPx);

  function follow(point: Point, smooth: boolean) {
    if (tool === 'target') examiner.moveTarget(gazeAt(point, size), smooth);
    if (tool === 'cover' || tool === 'torch') examiner.hold(tool, (size.widthPx / 2 - point.x) / offsetPx);
  }
  function turnHead(rightPx: number, upPx: number) {
    const share = (px: number) => clamp(px / offsetPx, -1, 1);
    const turn = { turnDeg: HEAD_DEG.turnDeg * share(rightPx), chinDeg: HEAD_DEG.chinDeg * share(upPx) };
    examiner.act(turn, { headFree: false });
  }
  const drag = usePanGesture({
    testID: 'face-grip',
    disableReanimated: true,
    minDistance: 2,
    onBegin(event) {
      setTouched(true);
      follow(event, false);
    },
    onUpdate: (event) => (tool === 'head' ? turnHead(-event.translationX, -event.translationY) : follow(event, true)),
    onDeactivate: () => tool === 'head' && turnHead(0, 0),
    onFinalize() {
      setTouched(false);
      if (tool === 'cover' || tool === 'torch') examiner.hold(tool, null);
    },
  });
  return (
    <GestureDetector gesture={drag}>
      <View aria-hidden collapsable={false} style={[StyleSheet.absoluteFill, styles.grip, DRAGGABLE]}>
        {tool === 'target' && (touched || showsTarget) && <Bead {...{ pose, size }} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ grip: { overflow: 'hidden' } });
