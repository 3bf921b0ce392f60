import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';

import { page } from '@/device/page';

/** One import for every screen that draws: with one each, Metro would move what they share into the first download. */
export async function importRouteScreens(): Promise<typeof import('./RouteScreen')> {
  await LoadSkiaWeb({ locateFile: (file: string) => page.linkPrefix + file });
  return import('./RouteScreen');
}
