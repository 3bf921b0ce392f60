// Skia keeps these files' types in another folder.
declare module '@shopify/react-native-skia/lib/module/skia/web/JsiSkCanvas' {
  export { JsiSkCanvas } from '@shopify/react-native-skia/lib/typescript/src/skia/web/JsiSkCanvas';
}
declare module '@shopify/react-native-skia/lib/module/skia/Skia' {
  export { Skia } from '@shopify/react-native-skia';
}
declare module '@shopify/react-native-skia/lib/module/skia/types' {
  export * from '@shopify/react-native-skia/lib/typescript/src/skia/types';
}
