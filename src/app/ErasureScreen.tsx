import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { abandonErasure, deleteAllData } from '@/storage/erasure';
import { Button } from '@/ui/Button';
import { Column, Footer, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useColours } from '@/ui/theme';

/** Stands in for the whole app while all data is being deleted, or could not be. */
export function ErasureScreen({ failed }: { failed: boolean }): ReactNode {
  const { t } = useTranslation();
  const { muted } = useColours();
  return (
    <Screen>
      <Column>
        <View role="alert" style={{ paddingTop: 48, gap: 12 }}>
          <Text role="heading" aria-level={1} variant="display">
            {t(failed ? 'erase.failed' : 'erase.working')}
          </Text>
          {failed ? <Text>{t('erase.failedText')}</Text> : <ActivityIndicator aria-hidden size="large" color={muted} />}
        </View>
      </Column>
      {failed && (
        <Footer>
          {/* If even this fails, the screen stays, and its words still hold. */}
          <Button label={t('erase.stop')} onPress={() => void abandonErasure().catch(() => {})} />
          <Button kind="primary" label={t('common.retry')} onPress={() => void deleteAllData()} />
        </Footer>
      )}
    </Screen>
  );
}
