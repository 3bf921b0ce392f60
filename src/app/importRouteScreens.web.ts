import { page } from '@/device/page';

/** Metro's way to download a module without running it. */
declare function __prefetchImport(path: string): void;

/** One import for every screen that draws: with one each, Metro would move what they share into the first download. */
export async function importRouteScreens(): Promise<typeof import('./RouteScreen')> {
  // The screens cannot run before CanvasKit, but they can download beside it.
  __prefetchImport('./RouteScreen');
  // Skia's own loader remembers a failed download, so it could not be tried again.
  const { default: startCanvasKit } = await import('canvaskit-wasm/bin/full/canvaskit');
  globalThis.CanvasKit ??= await startCanvasKit({ locateFile: (file) => page.linkPrefix + file });
  return import('./RouteScreen');
}
