import { type ReactNode, useEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useDownloadProgress } from '@/device/downloads';
import { enterGate } from '@/lock/gate';
import { ROUTES } from '@/routes/routes';
import { Loading } from '@/ui/Loading';
import type { RouteName } from '@/ui/navigation';
import { Header, Screen } from '@/ui/Screen';

import type { LazyGroup } from './importFeatures';
import { loadScreens, useLazyScreens } from './lazyScreens';

function Downloading({ group }: { group: LazyGroup }): ReactNode {
  const { t } = useTranslation();
  const { showBoundary } = useErrorBoundary();
  const progress = useDownloadProgress();
  useEffect(() => void loadScreens(group).catch(showBoundary), [group, showBoundary]);
  // Between two locked pages, this one must not close the lock.
  useEffect(() => enterGate(), []);
  return (
    <Screen>
      <Header title={t('common.loading')} />
      <Loading progress={progress} />
    </Screen>
  );
}

/** Shows a route whose code loads after Home. Suspense would hold it back for 300 ms. */
export function LazyScreen({ name, group }: { name: RouteName; group: LazyGroup }): ReactNode {
  const { screens, GestureRoot } = useLazyScreens();
  const Loaded = screens[name];
  if (!Loaded || !GestureRoot) return <Downloading group={group} />;

  // A stage is a full-screen modal, which lies outside any other gesture root. iOS also takes what lies under it off
  // the screen, so the app's own provider would miss a rotation.
  const screen = (
    <GestureRoot>
      <Loaded />
    </GestureRoot>
  );
  return ROUTES[name].address === null ? <SafeAreaProvider>{screen}</SafeAreaProvider> : screen;
}
