import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ProgressBar } from './ProgressBar';
import { useColours } from './theme';

/** `progress` runs from 0 to 1, where it is known. */
export function Loading({ progress = null }: { progress?: number | null }): ReactNode {
  const { t } = useTranslation();
  const { muted } = useColours();
  return (
    <View style={styles.middle}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={muted} />
      {progress !== null && (
        <View style={styles.bar}>
          <ProgressBar label={t('common.loading')} progress={progress} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { flex: 1, padding: 32, gap: 24, alignItems: 'center', justifyContent: 'center' },
  bar: { width: 200, maxWidth: '100%' },
});
