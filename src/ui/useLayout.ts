import { useEffect, useState } from 'react';
import { Keyboard, type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { display } from '@/device/screen/display';
import type { Size } from '@/optics/geometry';

interface Layout extends Size {
  /** There is room for picture and controls side by side. */
  wide: boolean;
  textScale: number;
  /** Large text on a narrow screen: a word needs the whole line. */
  cramped: boolean;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = Math.min(2, fontScale * display.textScale);
  return {
    widthPx: width,
    heightPx: height,
    wide: width >= 640,
    textScale,
    cramped: width < 640 && textScale > 1.3,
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
