import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ByteProgress } from '@/device/files/bytes';
import { KeepAwake } from '@/device/screen/KeepAwake';
import { formatNumber } from '@/i18n/numbers';
import { formatBytes } from '@/i18n/sizes';

import { Text } from './Text';
import { themedStyles } from './theme';

/** How far a long job has got, in bytes or as a share. The screen stays awake for it, since a phone that sleeps stops the work. */
export function ProgressBar({ label, progress }: { label: string; progress: ByteProgress | number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isShare = typeof progress === 'number';
  const percent = Math.floor(100 * (isShare ? progress : progress.doneBytes / Math.max(1, progress.totalBytes)));
  const text = isShare
    ? t('reflex.percent', { value: formatNumber(percent) })
    : t('size.progress', { done: formatBytes(progress.doneBytes), total: formatBytes(progress.totalBytes) });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={text}
      style={styles.whole}
    >
      <KeepAwake />
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
      <Text variant="caption" tone="muted" style={styles.figures}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  whole: { gap: 6 },
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colours.rule },
  done: { height: '100%', backgroundColor: colours.ink },
  figures: { fontVariant: ['tabular-nums'] },
}));
