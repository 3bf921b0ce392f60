import { useEffect, useState } from 'react';
import { Keyboard, type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { display } from '@/device/screen/display';
import type { Size } from '@/optics/geometry';

interface Layout extends Size {
  /** There is room for picture and controls side by side. */
  wide: boolean;
  textScale: number;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    widthPx: width,
    heightPx: height,
    wide: width >= 640,
    textScale: Math.min(2, fontScale * display.textScale),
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
