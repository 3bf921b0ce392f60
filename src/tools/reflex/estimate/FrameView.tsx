import { type ReactNode, useEffect, useLayoutEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { FrozenFrame } from '@/device/camera/frozenFrame';
import { DRAGGABLE, MOVING } from '@/device/controls/look';
import type { Size } from '@/optics/geometry';
import { useColours } from '@/ui/theme';

import { Ring } from './Ring';
import { useCircleGestures } from './useCircleGestures';
import type { Fit } from './useFit';

/** The frozen frame, enlarged round the iris circle, with both circles over it. Everything moves by transforms. */
export function FrameView({ frame, fit, size }: { frame: FrozenFrame; fit: Fit; size: Size }): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  // Worklets copy what they use to the UI thread, so they must not see the frame's pixels.
  const { width, height, uri } = frame;
  const viewPx = Math.min(size.widthPx, size.heightPx) / 2;

  const view = useSharedValue(fit.view);
  const iris = useSharedValue(fit.iris);
  const pupil = useSharedValue(fit.pupil ?? fit.iris);
  const holds = useSharedValue(0);
  useEffect(() => view.set(withTiming(fit.view, { duration: 200 })), [view, fit.view]);
  useLayoutEffect(() => {
    // A circle under a finger is ahead of the state.
    const held = fit.held || holds.get() > 0 ? fit.part : null;
    if (held !== 'iris') iris.set(fit.iris);
    if (held !== 'pupil' && fit.pupil) pupil.set(fit.pupil);
  }, [fit.held, fit.part, fit.iris, fit.pupil, holds, iris, pupil]);

  const gesture = useCircleGestures({
    ...{ view, holds, size },
    circle: fit.part === 'iris' ? iris : pupil,
    extent: { width, height },
    onMove: fit.move,
  });

  // Laid out at one screen pixel to each of its own, the picture is decoded once and in full.
  const ratio = PixelRatio.get();
  const box = { width: width / ratio, height: height / ratio, left: -width / ratio / 2, top: -height / ratio / 2 };
  const picture = useMemo(() => <Image aria-hidden source={{ uri }} fadeDuration={0} style={styles.fill} />, [uri]);
  const enlarged = useAnimatedStyle(() => {
    const { cx, cy, r } = view.get();
    const scale = viewPx / r;
    return {
      transform: [
        { translateX: (width / 2 - cx) * scale },
        { translateY: (height / 2 - cy) * scale },
        { scale: scale * ratio },
      ],
    };
  });

  const ring = { view, viewPx };
  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={t('estimate.frame')} collapsable={false} style={[styles.fill, DRAGGABLE]}>
        <View style={styles.centre}>
          <Animated.View style={[styles.picture, box, MOVING, enlarged]}>{picture}</Animated.View>
          <Ring testID="iris" {...ring} circle={iris} share={fit.iris.r / fit.view.r} colour={colours.ink} dashed />
          {fit.pupil && (
            <Ring testID="pupil" {...ring} circle={pupil} share={fit.pupil.r / fit.view.r} colour={colours.accent} />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { width: '100%', height: '100%' },
  centre: { position: 'absolute', left: '50%', top: '50%', pointerEvents: 'none' },
  picture: { position: 'absolute' },
});
