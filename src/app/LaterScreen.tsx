import { useRoute } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Loading } from '@/ui/Loading';
import { Header, Screen } from '@/ui/Screen';

import { loadLaterScreens, useLaterScreens } from './laterScreens';

/** Shows a route whose code loads after Home. Suspense would hold it back for 300 ms. */
export function LaterScreen(): ReactNode {
  const { t } = useTranslation();
  const { name } = useRoute();
  const { showBoundary } = useErrorBoundary();
  const later = useLaterScreens();
  useEffect(() => void loadLaterScreens().catch(showBoundary), [showBoundary]);

  if (later) return <later.RouteScreen name={name} />;
  return (
    <Screen>
      <Header title={t('common.loading')} />
      <Loading />
    </Screen>
  );
}
