// A picture that is built from layers, put together as a phone's compositor would.
import { Skia } from '@shopify/react-native-skia';
import { StyleSheet } from 'react-native';

import { rasterise } from './phonePixels';

// Reanimated's getAnimatedStyle loses what a nested list of styles says.
const styleOf = ({ props }) => ({
  ...StyleSheet.flatten(props.style),
  ...props.jestAnimatedStyle?.value,
});

const TRANSFORMS = {
  translateX: (canvas, px) => canvas.translate(px, 0),
  translateY: (canvas, px) => canvas.translate(0, px),
  scale: (canvas, factor) => canvas.scale(factor, factor),
  scaleX: (canvas, factor) => canvas.scale(factor, 1),
  scaleY: (canvas, factor) => canvas.scale(1, factor),
  rotate: (canvas, radians) => canvas.rotate((parseFloat(radians) * 180) / Math.PI, 0, 0),
};

function compose(canvas, view, outer) {
  const { left = 0, top = 0, width = outer.width, height = outer.height, ...style } = styleOf(view);
  if (style.opacity === 0) return;
  const px = (length, whole) => (typeof length === 'string' ? (parseFloat(length) * whole) / 100 : length);
  const paint = Skia.Paint();
  paint.setAlphaf(style.opacity ?? 1);
  if (style.opacity < 1) canvas.saveLayer(paint);
  else canvas.save();

  canvas.translate(px(left, outer.width) + width / 2, px(top, outer.height) + height / 2);
  for (const [name, value] of (style.transform ?? []).flatMap(Object.entries)) TRANSFORMS[name](canvas, value);
  canvas.translate(-width / 2, -height / 2);
  if (style.backgroundColor) {
    paint.setColor(Skia.Color(style.backgroundColor));
    canvas.drawRect({ x: 0, y: 0, width, height }, paint);
  }
  if (view.props.picture) canvas.drawPicture(view.props.picture());
  for (const child of view.children) compose(canvas, child, { width, height });
  canvas.restore();
  paint.dispose();
}

/** A view of a set size, at `scale` pixels to a px. Its children must be placed by `left` and `top`, or fill it. */
export function composedPixels(view, scale) {
  const size = styleOf(view);
  const [width, height] = [size.width * scale, size.height * scale];
  return rasterise(width, height, (canvas) => {
    canvas.clear(Skia.Color('transparent'));
    canvas.scale(scale, scale);
    compose(canvas, view, size);
  });
}
