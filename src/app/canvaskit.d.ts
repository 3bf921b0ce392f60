declare module 'canvaskit-wasm/bin/full/canvaskit' {
  export { default } from 'canvaskit-wasm';
}

// eslint-disable-next-line no-var -- where Skia's browser version looks for CanvasKit
declare var CanvasKit: import('canvaskit-wasm').CanvasKit;
