import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useColours } from './theme';

export function Loading(): ReactNode {
  const { t } = useTranslation();
  const { muted } = useColours();
  return (
    <ActivityIndicator aria-label={t('common.loading')} size="large" color={muted} style={{ flex: 1, padding: 32 }} />
  );
}
