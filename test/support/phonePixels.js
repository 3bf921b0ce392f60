// What the phone code draws, rasterised by Skia.
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { Dimensions, StyleSheet } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { skiaPainter } from '@/device/drawing/skiaPainter';

import { screen } from './phone';

export function rasterise(width, height, paint) {
  const surface = Skia.Surface.Make(width, height);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('black'));
  paint(canvas);
  const data = canvas.readPixels(0, 0, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  surface.dispose();
  return { width, height, data };
}

/** A Drawing, on black. */
export const drawingPixels = (drawing) =>
  rasterise(drawing.widthPx, drawing.heightPx, (canvas) => drawing.paint(skiaPainter(canvas)));

/** The Skia pictures inside a rendered element, on black and shifted by `offset`. */
export function pixelsOf(element, width, height, offset = { x: 0, y: 0 }) {
  return rasterise(width, height, (canvas) => {
    canvas.translate(offset.x, offset.y);
    for (const node of element.queryAll((child) => child.props.picture)) {
      // Each has a surface of its own.
      canvas.saveLayer();
      canvas.drawPicture(node.props.picture());
      canvas.restore();
    }
  });
}

/** Where the stimulus stands, in px from the centre. */
export function stimulusOffset() {
  const [{ translateX: x }, { translateY: y }] = getAnimatedStyle(screen.getByTestId('stimulus')).transform;
  return { x, y };
}

/** The whole stage at this moment. */
export function stagePixels() {
  const view = screen.getByTestId('stimulus');
  const { left, top } = StyleSheet.flatten(view.props.style);
  const { width, height } = Dimensions.get('window');
  const { x, y } = stimulusOffset();
  return pixelsOf(view, width, height, { x: width / 2 + left + x, y: height / 2 + top + y });
}
