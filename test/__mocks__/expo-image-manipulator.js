const { disk, File } = require('expo-file-system');

/** A file is turned upright by its EXIF tag, as a phone does. A video's frame is cut pixel for pixel. */
async function load(source, cut) {
  const { AlphaType, ColorType, Skia } = require('@shopify/react-native-skia');
  if (typeof source === 'string') {
    return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(await new File(source).bytes()));
  }
  const { originX = 0, originY = 0, width, height } = cut ?? source;
  if (originX + width > source.width || originY + height > source.height) throw new Error('Invalid crop options');
  const rgba = new Uint8Array(4 * width * height);
  for (let row = 0; row < height; row++) {
    const from = 4 * ((originY + row) * source.width + originX);
    rgba.set(source.rgba.subarray(from, from + 4 * width), 4 * row * width);
  }
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
  return Skia.Image.MakeImage(info, Skia.Data.fromBytes(rgba), 4 * width);
}

async function render(source, { maxWidth = Infinity, maxHeight = Infinity, cut }) {
  const { FilterMode, ImageFormat, MipmapMode, Skia } = require('@shopify/react-native-skia');
  const image = await load(source, cut);
  if (!image) throw new Error(`Could not load the image: ${source}`);
  const scale = Math.min(1, maxWidth / image.width(), maxHeight / image.height());
  const [width, height] = [image.width(), image.height()].map((side) => Math.round(side * scale));
  const surface = Skia.Surface.Make(width, height);
  surface.getCanvas().scale(scale, scale);
  surface.getCanvas().drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.None);
  const encode = (quality) => surface.makeImageSnapshot().encodeToBytes(ImageFormat.JPEG, 100 * quality);
  return { width, height, encode, release: () => [surface, image].forEach((made) => made.dispose()) };
}

let serial = 0;

function manipulate(source, bounds) {
  const options = { ...bounds };
  return {
    release() {},
    crop: (cut) => void (options.cut = cut),
    resize: ({ width }) => void (options.maxWidth = width),
    async renderAsync() {
      const { width, height, encode, release } =
        typeof source === 'string' || source.rgba
          ? await render(source, options)
          : { width: source.width, height: source.height, encode: () => Uint8Array.of(0xff, 0xd8), release() {} };
      async function saveAsync({ compress = 1, base64 } = {}) {
        const bytes = encode(compress);
        const uri = disk.put(`Caches/ImageManipulator/${++serial}.jpg`, bytes);
        return { uri, width, height, base64: base64 ? Buffer.from(bytes).toString('base64') : undefined };
      }
      return { width, height, saveAsync, release };
    },
  };
}

module.exports = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
