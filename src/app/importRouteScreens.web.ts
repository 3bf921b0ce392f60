import { page } from '@/device/page';

/** One import for every screen that draws: with one each, Metro would move what they share into the first download. */
export async function importRouteScreens(): Promise<typeof import('./RouteScreen')> {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: (file: string) => page.linkPrefix + file });
  return import('./RouteScreen');
}
