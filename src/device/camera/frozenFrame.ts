import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** An upright picture that exists in memory only. */
export interface FrozenFrame {
  width: number;
  height: number;
  rgba: Uint8Array;
  /** The same picture as a data URI, for showing. */
  uri: string;
}

function decode(base64: string): FrozenFrame {
  const data = Skia.Data.fromBase64(base64);
  const image = Skia.Image.MakeImageFromEncoded(data);
  if (!image) throw new Error('The still could not be decoded.');
  const [width, height] = [image.width(), image.height()];
  const rgba = image.readPixels(0, 0, { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul });
  image.dispose();
  data.dispose();
  if (!rgba) throw new Error("The still's pixels could not be read.");
  return { width, height, rgba: rgba as Uint8Array, uri: `data:image/jpeg;base64,${base64}` };
}

/** Turns a camera's still upright and reduces it to `maxSidePx`. It leaves no copy behind. */
export async function freezeFrame(stillUri: string, maxSidePx: number): Promise<FrozenFrame> {
  const context = ImageManipulator.manipulate(stillUri, { maxWidth: maxSidePx, maxHeight: maxSidePx });
  try {
    const image = await context.renderAsync();
    const saved = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: 0.95, base64: true })
      .finally(() => image.release());
    new File(saved.uri).delete();
    return decode(saved.base64!);
  } finally {
    context.release();
  }
}
