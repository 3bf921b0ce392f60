// The package's index would bring Skia's views and a second React renderer, which a browser never uses here.
export { Skia } from '@shopify/react-native-skia/lib/module/skia/Skia';
export {
  BlendMode,
  BlurStyle,
  ClipOp,
  PaintStyle,
  StrokeCap,
  StrokeJoin,
  TileMode,
} from '@shopify/react-native-skia/lib/module/skia/types';
