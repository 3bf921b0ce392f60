import type {
  LinkingOptions,
  NavigationContainerProps,
  NavigationContainerRef,
  ParamListBase,
} from '@react-navigation/native';
import type { Ref } from 'react';

import { page } from '@/device/page';
import { routesOfLink, stackOf } from '@/routes/addresses';

export interface LinkProps extends Pick<NavigationContainerProps, 'initialState' | 'onStateChange'> {
  linking?: LinkingOptions<ParamListBase>;
  ref?: Ref<NavigationContainerRef<ParamListBase>>;
  onReady?(): void;
}

const stateOfLink = (link: string) => stackOf(routesOfLink(link));

const linking: LinkProps['linking'] = {
  // The second is Expo Go's.
  prefixes: [page.linkPrefix, 'exp://'],
  getStateFromPath: stateOfLink,
  // With no action, a link replaces what is open. Pushed on top, it would leave a stage running underneath.
  getActionFromState: () => undefined,
};

/**
 * What the navigation container needs to follow links. `link` takes the place of the one that the app was opened with,
 * which a phone remembers across a restart.
 */
export function useLinks(link: string | null): LinkProps {
  return { linking, initialState: link === null ? undefined : stateOfLink(link) };
}
