const { disk, File } = require('expo-file-system');

/** Decodes as a phone does: upright by the file's EXIF tag, and within the bounds. */
async function render(uri, { maxWidth = Infinity, maxHeight = Infinity }) {
  const { FilterMode, ImageFormat, MipmapMode, Skia } = require('@shopify/react-native-skia');
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(await new File(uri).bytes()));
  if (!image) throw new Error(`Could not load the image: ${uri}`);
  const scale = Math.min(1, maxWidth / image.width(), maxHeight / image.height());
  const [width, height] = [image.width(), image.height()].map((side) => Math.round(side * scale));
  const surface = Skia.Surface.Make(width, height);
  surface.getCanvas().scale(scale, scale);
  surface.getCanvas().drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.None);
  const encode = (quality) => surface.makeImageSnapshot().encodeToBytes(ImageFormat.JPEG, 100 * quality);
  return { width, height, encode, release: () => [surface, image].forEach((made) => made.dispose()) };
}

let serial = 0;

function manipulate(source, options = {}) {
  return {
    release() {},
    async renderAsync() {
      // A video's thumbnail has a size and no pixels.
      const { width, height, encode, release } =
        typeof source === 'string'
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
