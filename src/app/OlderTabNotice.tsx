import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { applyLanguage } from '@/i18n/language';
import { Column, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

/** For start-up. Says why it waits while a tab with an older version of the app keeps storage from being upgraded. */
export function OlderTabNotice(): ReactNode {
  const { t } = useTranslation();
  // The chosen language cannot be read yet, so this is the device's.
  useEffect(() => void applyLanguage(), []);
  return (
    <Screen>
      <Column>
        <View role="alert" style={{ paddingTop: 48, gap: 12 }}>
          <Text role="heading" aria-level={1} variant="display">
            {t('storage.olderTab')}
          </Text>
          <Text>{t('storage.olderTabText')}</Text>
        </View>
      </Column>
    </Screen>
  );
}
