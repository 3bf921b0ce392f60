import { useEffect, useState } from 'react';
import { Keyboard, type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { display } from '@/device/screen/display';
import type { Size } from '@/optics/geometry';

/** Text that is enlarged beyond this counts as large. */
export const LARGE_TEXT_SCALE = 1.3;

interface Layout extends Size {
  /** A tablet, a laptop, or a large phone on its side. */
  wide: boolean;
  /** Wider than it is high, and not merely because a keyboard is up. */
  landscape: boolean;
  textScale: number;
  /** Words no longer fit beside one another. */
  largeText: boolean;
  /** Large text on a narrow screen: a word needs the whole line. */
  cramped: boolean;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = Math.min(2, fontScale * display.textScale);
  const [wide, largeText] = [width >= 640, textScale > LARGE_TEXT_SCALE];
  return {
    widthPx: width,
    heightPx: height,
    wide,
    landscape: width > height && width >= 480,
    textScale,
    largeText,
    cramped: largeText && !wide,
  };
}

/** A view's size, and the `onLayout` that measures it. A hidden view keeps the size that it last had. */
export function useMeasured(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0 && layout.height > 0) setSize({ widthPx: layout.width, heightPx: layout.height });
  };
  return [size, onLayout];
}

export function useKeyboardOpen(): boolean {
  const [open, setOpen] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return open;
}
