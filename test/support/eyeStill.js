// Drawn eyes as a phone's camera would save them.
import { AlphaType, ColorType, ImageFormat, Skia } from '@shopify/react-native-skia';

import { drawEye } from './drawnEye';

/** An EXIF segment that says "turn a quarter clockwise to view". */
const QUARTER_TURN = Buffer.from('ffe100224578696600004d4d002a00000008000101120003000000010006000000000000', 'hex');

/** A still for the camera's stand-in. `onItsSide` stores it as an upright iPhone does: turned, with a tag to say so. */
export function eyeStill({ onItsSide = false, ...eye }) {
  const { width, height, rgba } = drawEye(eye);
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
  const upright = Skia.Image.MakeImage(info, Skia.Data.fromBytes(rgba), 4 * width);
  const surface = onItsSide ? Skia.Surface.Make(height, width) : Skia.Surface.Make(width, height);
  const canvas = surface.getCanvas();
  if (onItsSide) {
    canvas.translate(0, width);
    canvas.rotate(-90, 0, 0);
  }
  canvas.drawImage(upright, 0, 0);
  const saved = surface.makeImageSnapshot();
  const jpeg = saved.encodeToBytes(ImageFormat.JPEG, 92);
  [upright, saved, surface].forEach((made) => made.dispose());
  const content = onItsSide ? Buffer.concat([jpeg.subarray(0, 2), QUARTER_TURN, jpeg.subarray(2)]) : jpeg;
  return { width, height, content };
}
