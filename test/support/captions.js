import { Skia } from '@shopify/react-native-skia';

/** CanvasKit has no system font to write with. Returns the list that gathers an export's captions instead. */
export function watchCaptions() {
  const captions = [];
  const line = { layout() {}, paint() {}, getMaxIntrinsicWidth: () => 100 };
  const builder = { pushStyle: () => builder, addText: (text) => captions.push(text) && builder, build: () => line };
  jest.spyOn(Skia.ParagraphBuilder, 'Make').mockReturnValue(builder);
  return captions;
}
