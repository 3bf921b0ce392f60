import * as v from 'valibot';

import { type LinkParams, parseLink, queryOf } from '@/ui/links';
import type { RouteName } from '@/ui/navigation';

import { ROUTES } from './routes';

export interface OpenRoute {
  name: RouteName;
  params?: object;
}

const NAMES = Object.keys(ROUTES) as RouteName[];

/** Null if the route cannot open on these parameters. Their names may be in any case. */
function routeWith(name: RouteName, given: LinkParams): OpenRoute | null {
  const { query } = ROUTES[name];
  const known = 'entries' in query ? Object.keys(query.entries as object) : [];
  const spelling = (key: string) => known.find((other) => other.toLowerCase() === key.toLowerCase()) ?? key;
  const { success, output } = v.safeParse(
    query,
    Object.fromEntries(Object.entries(given).map(([key, text]) => [spelling(key), text])),
  );
  return success ? { name, params: output as object | undefined } : null;
}

/** The pages that a link opens above Home, the named one last. Empty if it names nothing in this app. */
export function routesOfLink(link: string): OpenRoute[] {
  const { name: address, params } = parseLink(link);
  const routes: OpenRoute[] = [];
  const named = NAMES.find((name) => name !== 'home' && ROUTES[name].address === address);
  // A page that cannot open, for want of a parameter, leaves the one below it.
  for (let name = named; name; name = ROUTES[name].parent) {
    const route = routeWith(name, params);
    if (route) routes.unshift(route);
  }
  return routes;
}

/** Relative to the app's own. Null for a stage, and for a page whose content is only in memory. */
export function addressOf({ name, params = {} }: OpenRoute): string | null {
  const texts = Object.entries(params).flatMap(([key, value]) => (value === undefined ? [] : [[key, String(value)]]));
  const route = routeWith(name, Object.fromEntries(texts));
  return route && ROUTES[name].address + queryOf((route.params ?? {}) as LinkParams, ROUTES[name].mark);
}

/** The pages at these addresses, up to the first that has none. */
export function routesAt(addresses: readonly (string | null)[]): OpenRoute[] {
  const routes = addresses.map((address) => (address === null ? undefined : routesOfLink(address).at(-1)));
  const missing = routes.indexOf(undefined);
  return (missing < 0 ? routes : routes.slice(0, missing)) as OpenRoute[];
}

export const stackOf = (routes: OpenRoute[]): { routes: OpenRoute[] } => ({ routes: [{ name: 'home' }, ...routes] });
