// What drawings paint with.
export {
  BlendMode,
  BlurStyle,
  ClipOp,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  TileMode,
} from '@shopify/react-native-skia';
export type { SkCanvas, SkPaint, SkPath, SkRect } from '@shopify/react-native-skia';
