import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { MOVING } from '@/device/controls/look';
import { Painting } from '@/device/drawing/Painting';

import { drawPart, type FaceLayer } from './part';

const SOFT_DEVICE_PIXELS_PER_MM = 1.5;

interface Props {
  part: FaceLayer;
  pxPerMm: number;
  /** Moves the part, and its children with it, about its origin. */
  style?: ComponentProps<typeof Animated.View>['style'];
  children?: ReactNode;
}

/** A part, painted once, with its origin at the corner of the view that holds it. */
export function Layer({ part, pxPerMm, style, children }: Props): ReactNode {
  const { scale } = useWindowDimensions();
  const paintedPxPerMm = part.soft ? SOFT_DEVICE_PIXELS_PER_MM / scale : pxPerMm;
  const { drawing, left, top } = drawPart(part, paintedPxPerMm);
  return (
    <Animated.View style={[styles.origin, MOVING, style]}>
      <View style={[styles.origin, part.soft && { transform: [{ scale: pxPerMm / paintedPxPerMm }] }]}>
        <View style={{ position: 'absolute', left, top, width: drawing.widthPx, height: drawing.heightPx }}>
          <Painting drawing={drawing} />
        </View>
      </View>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ origin: { position: 'absolute', left: 0, top: 0, width: 0, height: 0 } });
