import { Canvas, Picture, type SkPicture } from '@shopify/react-native-skia';
import { type ReactNode, useEffect, useReducer } from 'react';
import { AppState, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

import type { Size } from '@/optics/geometry';

/** A draw is over by the first, and even a slow screen has mounted by the second. */
const RESEND_MS = [100, 600];

const count = (times: number) => times + 1;

interface Props extends Size {
  picture: SkPicture | DerivedValue<SkPicture>;
  /** Changes whenever the JavaScript thread has something new to show. */
  version: unknown;
}

/**
 * Shows a Skia picture, in sRGB. Skia loses a picture in three ways, so it is sent again after each: it discards one
 * that comes before the view has mounted, if JavaScript was reloaded; it does not draw one that comes during a draw;
 * and iOS draws nothing in the background, nor on return.
 */
export function PictureView({ picture, version, widthPx: width, heightPx: height }: Props): ReactNode {
  const [sendings, sendAgain] = useReducer(count, 0);
  const [layouts, onLayout] = useReducer(count, 0);
  useEffect(() => {
    const timers = RESEND_MS.map((ms) => setTimeout(sendAgain, ms));
    return () => timers.forEach(clearTimeout);
  }, [version, layouts]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && sendAgain());
    return () => subscription.remove();
  }, []);

  return (
    <View style={{ width, height, pointerEvents: 'none' }} onLayout={onLayout}>
      <Canvas colorSpace="srgb" style={{ width, height }}>
        <Picture key={sendings + layouts} picture={picture} />
      </Canvas>
    </View>
  );
}
