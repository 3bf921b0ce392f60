import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector, usePanGesture, usePinchGesture, useSimultaneousGestures } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DRAGGABLE, MOVING } from '@/device/controls/look';
import type { Point, Size } from '@/optics/geometry';
import { MAX_SCALE, panned, WHOLE, zoomed, type ZoomView } from '@/optics/zoom';

import { IconButton } from './Button';

const ZOOM_STEP = 2;
const PAN_STEP_FRAMES = 0.25;

/** One view, for any number of frames. */
export interface Zoom {
  /** Follows the fingers, on the UI thread. */
  live: SharedValue<ZoomView>;
  /** Where they last left it. */
  settled: ZoomView;
  setSettled(view: ZoomView): void;
  zoomBy(factor: number): void;
  /** Looks one step further in a direction. */
  step(direction: Point): void;
}

export function useZoom(): Zoom {
  const live = useSharedValue(WHOLE);
  const [settled, setSettled] = useState(WHOLE);
  function jumpTo(view: ZoomView) {
    live.set(view);
    setSettled(view);
  }
  return {
    live,
    settled,
    setSettled,
    zoomBy: (factor) => jumpTo(zoomed(settled, factor, { x: 0, y: 0 })),
    step: ({ x, y }) => jumpTo(panned(settled, { x: -x * PAN_STEP_FRAMES, y: -y * PAN_STEP_FRAMES })),
  };
}

interface FrameProps {
  zoom: Zoom;
  size: Size;
  label: string;
  children: ReactNode;
  /** The settled view, painted at full resolution. It covers the enlarged picture until a finger moves that. */
  sharp?: ReactNode;
}

/** A picture that is enlarged by a pinch and moved by a drag. */
export function ZoomFrame({ zoom, size: { widthPx, heightPx }, label, children, sharp }: FrameProps): ReactNode {
  const { live, settled, setSettled } = zoom;
  const onDeactivate = () => {
    'worklet';
    scheduleOnRN(setSettled, live.get());
  };
  const pinch = usePinchGesture({
    onUpdate({ scaleChange, focalX, focalY }) {
      'worklet';
      live.set(zoomed(live.get(), scaleChange, { x: focalX / widthPx - 0.5, y: focalY / heightPx - 0.5 }));
    },
    onDeactivate,
  });
  const drag = usePanGesture({
    averageTouches: true,
    onUpdate({ changeX, changeY }) {
      'worklet';
      live.set(panned(live.get(), { x: changeX / widthPx, y: changeY / heightPx }));
    },
    onDeactivate,
  });
  const motion = useAnimatedStyle(() => {
    const { x, y, scale } = live.get();
    return { transform: [{ translateX: x * widthPx }, { translateY: y * heightPx }, { scale }] };
  });
  const whileSettled = useAnimatedStyle(() => {
    const { x, y, scale } = live.get();
    return { opacity: x === settled.x && y === settled.y && scale === settled.scale ? 1 : 0 };
  });

  return (
    <GestureDetector gesture={useSimultaneousGestures(pinch, drag)}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={[styles.frame, { width: widthPx, height: heightPx }, DRAGGABLE]}
      >
        <Animated.View testID="zoomed" style={[StyleSheet.absoluteFill, MOVING, motion]}>
          {children}
        </Animated.View>
        {sharp ? <Animated.View style={[StyleSheet.absoluteFill, whileSettled]}>{sharp}</Animated.View> : null}
      </View>
    </GestureDetector>
  );
}

export function ZoomButton({
  zoom,
  way,
  style,
}: { zoom: Zoom; way: 'In' | 'Out' } & Pick<ViewProps, 'style'>): ReactNode {
  const { t } = useTranslation();
  const [glyph, factor, limit] = way === 'In' ? [ZoomIn, ZOOM_STEP, MAX_SCALE] : [ZoomOut, 1 / ZOOM_STEP, 1];
  return (
    <IconButton
      repeats
      glyph={glyph}
      label={t(`player.zoom${way}`)}
      disabled={zoom.settled.scale === limit}
      onPress={() => zoom.zoomBy(factor)}
      style={style}
    />
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
