import type { LinkingOptions, NavigationState, ParamListBase, PartialState } from '@react-navigation/native';

import { LINKED } from '@/areas/entries';
import { page } from '@/device/page';
import { type LinkParams, parseLink } from '@/ui/links';

const basePath = page.linkPrefix.replace(/^\w+:\/\/[^/]*/, '');

/** The screens that a link opens: Home, and on it the one that the link names. */
export function stateOfLink(link: string): PartialState<NavigationState> {
  const route = parseLink(link);
  return { routes: [{ name: 'home' }, ...(LINKED.includes(route.name) ? [route] : [])] };
}

export const linking: LinkingOptions<ParamListBase> = {
  // The second is Expo Go's.
  prefixes: [page.linkPrefix, 'exp://'],
  getStateFromPath: stateOfLink,
  // With no action, a link replaces what is open. Pushed on top, it would leave a stage running underneath.
  getActionFromState: () => undefined,

  /** A route without a link has the address of the one below it, so a reload never opens a stimulus or a stored item. */
  getPathFromState({ routes }) {
    const route = routes.findLast(({ name }) => LINKED.includes(name));
    const query = new URLSearchParams(route?.params as LinkParams).toString();
    return `${basePath}${route?.name ?? ''}${query && `?${query}`}`;
  },
};
