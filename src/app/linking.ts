import type { LinkingOptions, ParamListBase } from '@react-navigation/native';

import { LINKED } from '@/areas/entries';
import { page } from '@/device/page';
import { type LinkParams, parseLink } from '@/ui/links';

const basePath = page.linkPrefix.replace(/^\w+:\/\/[^/]*/, '');

export const linking: LinkingOptions<ParamListBase> = {
  // The second is Expo Go's.
  prefixes: [page.linkPrefix, 'exp://'],
  config: { initialRouteName: 'home', screens: {} },

  getStateFromPath(path) {
    const route = parseLink(path);
    return { routes: [{ name: 'home' }, ...(LINKED.includes(route.name) ? [route] : [])] };
  },

  /** A route without a link has the address of the one below it, so a reload never opens a stimulus or a stored item. */
  getPathFromState({ routes }) {
    const route = routes.findLast(({ name }) => LINKED.includes(name));
    const query = new URLSearchParams(route?.params as LinkParams).toString();
    return `${basePath}${route?.name ?? ''}${query && `?${query}`}`;
  },
};
