// Keeps the address bar, Back and Forward in step with the open pages and dialogs. React Navigation's own linking gives
// a deep link a single history entry, so Back would leave the site with work unsaved.
import { type ParamListBase, StackActions, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { createHistory, type Trail } from '@/device/history.web';
import { page } from '@/device/page';
import { addressOf, type OpenRoute, routesAt, routesOfLink, stackOf } from '@/routes/addresses';
import { openDialogs } from '@/ui/openDialogs';

import type { LinkProps } from './useLinks';

const routesOf = (trail: Trail | null) =>
  trail ? routesAt(trail) : routesOfLink(location.href.slice(page.linkPrefix.length));

export function useLinks(link: string | null): LinkProps {
  const ref = useNavigationContainerRef<ParamListBase>();
  const [history] = useState(createHistory);
  const [initialState] = useState(() => stackOf(link === null ? routesOf(history.trail()) : routesOfLink(link)));

  const openRoutes = () => (ref.getRootState()?.routes ?? []) as OpenRoute[];
  function show() {
    if (!ref.isReady()) return;
    const trail = openRoutes().slice(1).map(addressOf);
    // On Home, a dialog needs an entry of its own for Back to come to.
    history.show(trail.length === 0 && openDialogs.getState().length > 0 ? [null] : trail);
  }

  function follow(trail: Trail | null, back: number) {
    const open = openRoutes();
    const closeDialog = openDialogs.getState().at(-1);
    if (back > 0 && closeDialog) closeDialog();
    else if (back > 0) ref.dispatch(StackActions.pop(back));
    else if (trail && back < 0) ref.resetRoot({ routes: [...open, ...routesAt(trail).slice(open.length - 1)] });
    else ref.resetRoot(stackOf(routesOf(trail)));
    // After a dialog, or a page that stays for its unsaved work, nothing else would put the history right.
    setTimeout(show);
  }

  useEffect(() => {
    // A dialog that closes as a page opens is one change.
    const stopWatching = openDialogs.subscribe(() => queueMicrotask(show));
    const stopListening = history.listen(follow);
    return () => {
      stopWatching();
      stopListening();
    };
  });

  return { ref, initialState, onReady: show, onStateChange: show };
}
