import type { ComponentProps } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Size } from '@/optics/geometry';

import { devicePixels } from './canvasPainter.web';

interface CanvasProps extends ComponentProps<'canvas'> {
  width: number;
  height: number;
}

/** What makes a canvas of this size with one pixel for each of the screen's, and how many those are to a px. */
export function useCanvas({ widthPx, heightPx }: Size): { props: CanvasProps; scale: number } {
  const { scale } = useWindowDimensions();
  const [width, height] = [devicePixels(widthPx, scale), devicePixels(heightPx, scale)];
  const style = { display: 'block', width: width / scale, height: height / scale, pointerEvents: 'none' } as const;
  return { props: { 'aria-hidden': true, width, height, style }, scale };
}
