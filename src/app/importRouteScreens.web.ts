/** One import for every screen that draws: with one each, Metro would move what they share into the first download. */
export async function importRouteScreens(): Promise<typeof import('./RouteScreen')> {
  return import('./RouteScreen');
}
