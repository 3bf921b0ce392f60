import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DownloadError } from '@/device/downloads';
import { Button } from '@/ui/Button';
import { useNavigator } from '@/ui/navigation';
import { Column, Footer, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

/** Takes the place of a screen that failed. The rest of the app carries on. */
export function ErrorScreen({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const offline = error instanceof DownloadError;
  return (
    <Screen>
      <Column>
        <View role="alert" style={{ paddingTop: 48, gap: 12 }}>
          <Text role="heading" aria-level={1} variant="display">
            {t(offline ? 'error.downloadTitle' : 'error.title')}
          </Text>
          <Text>{t(offline ? 'error.download' : 'error.text')}</Text>
          {!offline && (
            <Text variant="caption" tone="muted" selectable>
              {String(error)}
            </Text>
          )}
        </View>
      </Column>
      <Footer>
        <Button kind={offline ? 'primary' : 'outlined'} label={t('common.retry')} onPress={resetErrorBoundary} />
        <Button
          kind={offline ? 'outlined' : 'primary'}
          label={t('error.home')}
          onPress={() => navigator.reset({ routes: [{ name: 'home' }] })}
        />
      </Footer>
    </Screen>
  );
}
