/** A phone has it all in its bundle. Requiring it late keeps it out of start-up. */
export async function importRouteScreens(): Promise<typeof import('./RouteScreen')> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('./RouteScreen');
}
