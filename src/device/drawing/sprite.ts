import { Skia } from '@shopify/react-native-skia';

import type { Drawing, Sprite } from './painter';
import { skiaPainter } from './skiaPainter';

/** Paints a drawing into memory, which unlike the GPU's can be read from any thread. */
export function paintSprite(drawing: Omit<Drawing, 'key'>, pixelsPerPx = 1): Sprite {
  const { widthPx, heightPx } = drawing;
  const [width, height] = [widthPx, heightPx].map((px) => Math.max(1, Math.ceil(px * pixelsPerPx)));
  const surface = Skia.Surface.Make(width, height)!;
  const painter = skiaPainter(surface.getCanvas());
  painter.scale(width / widthPx, height / heightPx);
  drawing.paint(painter);
  const pixels = surface.makeImageSnapshot();
  surface.dispose();
  return { widthPx, heightPx, pixels };
}
