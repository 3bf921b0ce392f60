import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture, usePinchGesture, useSimultaneousGestures } from 'react-native-gesture-handler';

import { DRAGGABLE, MOVING } from '@/device/controls/look';
import { Painting } from '@/device/drawing/Painting';
import { panned, zoomed, type ZoomView } from '@/optics/zoom';
import { Direction } from '@/ui/Direction';

import { fitted } from '../chart/layout';
import { markedDrawing, ZOOM_FRAME } from '../chart/paint';
import { headingOf } from '../export/captions';
import type { AmslerChart } from './charts';

export interface Viewing extends ZoomView {
  /** A finger is moving it. */
  moving: boolean;
}

interface Props {
  chart: AmslerChart;
  sidePx: number;
  viewing: Viewing;
  onChange: (next: (now: Viewing) => Viewing) => void;
}

/** A saved chart in a square. Fingers move one picture of all of it, and what they settle on is then painted sharp. */
export function ChartPane({ chart, sidePx, viewing, onChange }: Props): ReactNode {
  const { scale } = useWindowDimensions();
  const size = { widthPx: sidePx, heightPx: sidePx };
  const { cellPx } = fitted(size);
  const { scale: zoom, x, y, moving } = viewing;

  const move = (next: (now: ZoomView) => ZoomView) => onChange((now) => ({ ...next(now), moving: true }));
  const settle = () => onChange((now) => ({ ...now, moving: false }));
  const pinch = usePinchGesture({
    disableReanimated: true,
    onUpdate({ scaleChange, focalX, focalY }) {
      const about = { x: (focalX - sidePx / 2) / cellPx, y: (focalY - sidePx / 2) / cellPx };
      move((now) => zoomed(now, scaleChange, about, ZOOM_FRAME));
    },
    onDeactivate: settle,
  });
  const pan = usePanGesture({
    disableReanimated: true,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) =>
      move((now) => panned(now, { x: changeX / cellPx, y: changeY / cellPx }, ZOOM_FRAME)),
    onDeactivate: settle,
  });

  const transform = [{ translateX: x * cellPx }, { translateY: y * cellPx }, { scale: zoom }];
  return (
    <GestureDetector gesture={useSimultaneousGestures(pinch, pan)}>
      <View
        accessible
        role="img"
        aria-label={headingOf(chart)}
        collapsable={false}
        style={[styles.pane, { width: sidePx, height: sidePx }, DRAGGABLE]}
      >
        <Direction ltr style={[StyleSheet.absoluteFill, MOVING, { transform }]}>
          <Painting drawing={markedDrawing(chart, size, scale)} />
        </Direction>
        {zoom > 1 && !moving && (
          <Direction ltr style={StyleSheet.absoluteFill}>
            <Painting drawing={markedDrawing(chart, size, scale, viewing)} />
          </Direction>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ pane: { overflow: 'hidden' } });
