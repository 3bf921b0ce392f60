import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { themedStyles, useColours } from './theme';

/** `progress` runs from 0 to 1, where it is known. */
export function Loading({ progress = null }: { progress?: number | null }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { muted } = useColours();
  const percent = Math.round(100 * (progress ?? 0));
  return (
    <View style={styles.middle}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={muted} />
      {progress !== null && (
        <View
          accessible
          role="progressbar"
          aria-label={t('common.loading')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.arrived, { width: `${percent}%` }]} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  middle: { flex: 1, padding: 32, gap: 24, alignItems: 'center', justifyContent: 'center' },
  track: { width: 200, height: 4, borderRadius: 2, backgroundColor: colours.rule },
  arrived: { height: 4, borderRadius: 2, backgroundColor: colours.ink },
}));
