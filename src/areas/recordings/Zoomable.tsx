import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture, usePinchGesture, useSimultaneousGestures } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DRAGGABLE, MOVING } from '@/device/controls/look';
import { MAX_SCALE, panned, WHOLE, zoomed } from '@/optics/zoom';
import { IconButton } from '@/ui/Button';
import { Direction } from '@/ui/Direction';
import { FixedScheme, TOUCH_PX } from '@/ui/theme';
import { useMeasured } from '@/ui/useLayout';

const ZOOM_STEP = 2;
const PAN_STEP_PX = 60;

const PANS = [
  { direction: 'L', glyph: ChevronLeft, x: 1, y: 0, place: { start: 4, top: '50%', marginTop: -TOUCH_PX / 2 } },
  { direction: 'R', glyph: ChevronRight, x: -1, y: 0, place: { end: 4, top: '50%', marginTop: -TOUCH_PX / 2 } },
  { direction: 'U', glyph: ChevronUp, x: 0, y: 1, place: { top: 4, start: '50%', marginStart: -TOUCH_PX / 2 } },
  { direction: 'D', glyph: ChevronDown, x: 0, y: -1, place: { bottom: 4, start: '50%', marginStart: -TOUCH_PX / 2 } },
] as const;

/** A video or a photo on black, enlarged by a pinch and moved by a drag, or by buttons. */
export function Zoomable({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [measured, onLayout] = useMeasured();
  const size = measured ?? { widthPx: 0, heightPx: 0 };
  const view = useSharedValue(WHOLE);
  const [scale, setScale] = useState(1);

  const pinch = usePinchGesture({
    testID: 'zoom-pinch',
    onUpdate({ scaleChange, focalX, focalY }) {
      'worklet';
      const about = { x: focalX - size.widthPx / 2, y: focalY - size.heightPx / 2 };
      view.set(zoomed(view.get(), scaleChange, about, size));
    },
    onDeactivate() {
      'worklet';
      scheduleOnRN(setScale, view.get().scale);
    },
  });
  const drag = usePanGesture({
    averageTouches: true,
    onUpdate({ changeX, changeY }) {
      'worklet';
      view.set(panned(view.get(), { x: changeX, y: changeY }, size));
    },
  });
  const motion = useAnimatedStyle(() => {
    const now = view.get();
    return { transform: [{ translateX: now.x }, { translateY: now.y }, { scale: now.scale }] };
  });

  function zoomBy(factor: number) {
    const next = zoomed(view.get(), factor, { x: 0, y: 0 }, size);
    view.set(next);
    setScale(next.scale);
  }

  return (
    <FixedScheme value="dark">
      <Direction ltr style={styles.frame} onLayout={onLayout}>
        <GestureDetector gesture={useSimultaneousGestures(pinch, drag)}>
          <View accessible role="img" aria-label={label} collapsable={false} style={[styles.fill, DRAGGABLE]}>
            <Animated.View testID="zoomed" style={[styles.fill, MOVING, motion]}>
              {children}
            </Animated.View>
          </View>
        </GestureDetector>
        <IconButton
          glyph={ZoomIn}
          label={t('player.zoomIn')}
          disabled={scale >= MAX_SCALE}
          onPress={() => zoomBy(ZOOM_STEP)}
          style={[styles.button, { end: 4, bottom: 4 }]}
        />
        {scale > 1 && (
          <>
            <IconButton
              glyph={ZoomOut}
              label={t('player.zoomOut')}
              onPress={() => zoomBy(1 / ZOOM_STEP)}
              style={[styles.button, { start: 4, bottom: 4 }]}
            />
            {PANS.map(({ direction, glyph, x, y, place }) => (
              <IconButton
                key={direction}
                glyph={glyph}
                label={t(`stage.input.${direction}`)}
                onPress={() => view.set(panned(view.get(), { x: x * PAN_STEP_PX, y: y * PAN_STEP_PX }, size))}
                style={[styles.button, place]}
              />
            ))}
          </>
        )}
      </Direction>
    </FixedScheme>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: '#000000' },
  fill: { flex: 1 },
  button: { position: 'absolute', backgroundColor: '#00000080' },
});
