import { useRoute } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Loading } from '@/ui/Loading';
import { Header, Screen } from '@/ui/Screen';

import { loadLazyScreens, useLazyScreens } from './lazyScreens';

/** Shows a route whose code loads after Home. Suspense would hold it back for 300 ms. */
export function LazyScreen(): ReactNode {
  const { t } = useTranslation();
  const { name } = useRoute();
  const { showBoundary } = useErrorBoundary();
  const later = useLazyScreens();
  useEffect(() => void loadLazyScreens().catch(showBoundary), [showBoundary]);

  if (later) return <later.RouteScreen name={name} />;
  return (
    <Screen>
      <Header title={t('common.loading')} />
      <Loading />
    </Screen>
  );
}
