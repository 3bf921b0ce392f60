import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ByteProgress } from '@/device/files/bytes';
import { KeepAwake } from '@/device/screen/KeepAwake';
import { formatBytes } from '@/i18n/sizes';

import { Text } from './Text';
import { themedStyles } from './theme';

/** How far a long copy has got. The screen stays awake for it, since a phone that sleeps stops the work. */
export function ProgressBar({ label, progress }: { label: string; progress: ByteProgress }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { doneBytes, totalBytes } = progress;
  const percent = Math.floor((100 * doneBytes) / Math.max(1, totalBytes));
  const text = t('size.progress', { done: formatBytes(doneBytes), total: formatBytes(totalBytes) });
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
