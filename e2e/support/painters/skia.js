// Skia for Node: the library's own bindings over CanvasKit, which the test has started.
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';

export * from '@shopify/react-native-skia/lib/module/skia/types';
export const Skia = JsiSkApi(globalThis.CanvasKit);
