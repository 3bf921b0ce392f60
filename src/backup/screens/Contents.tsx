import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { totalBytesOf } from '@/device/files/bytes';

import type { Key } from '@/i18n/language';
import { formatNumber } from '@/i18n/numbers';
import { formatBytes } from '@/i18n/sizes';
import { KIND_NAMES, type KindName } from '@/storage/items';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';

export const KIND_TITLES: Record<KindName, Key> = {
  recording: 'recordings.videos',
  chart: 'amsler.list.title',
  draft: 'backup.drafts',
  legacy: 'legacy.name',
  lesson: 'lessons.title',
  setUp: 'setUp.named.title',
};

export function Line({ label, detail, value }: { label: string; detail?: string; value?: number }): ReactNode {
  const styles = useStyles();
  const figure = value === undefined ? undefined : formatNumber(value);
  return (
    <View accessible role="group" aria-label={[label, figure, detail].filter(Boolean).join(', ')} style={styles.line}>
      <Text style={styles.label}>{label}</Text>
      {detail && (
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      )}
      {figure && (
        <Text variant="heading" style={styles.figure}>
          {figure}
        </Text>
      )}
    </View>
  );
}

/** How many there are of each kind, and their size. It shows no label. */
export function Contents({ items }: { items: { kind: KindName; files: { sizeBytes: number }[] }[] }): ReactNode {
  const { t } = useTranslation();
  return KIND_NAMES.map((kind) => {
    const ofKind = items.filter((item) => item.kind === kind);
    const bytes = totalBytesOf(ofKind.flatMap(({ files }) => files));
    const size = bytes > 0 ? formatBytes(bytes) : undefined;
    return ofKind.length > 0 && <Line key={kind} label={t(KIND_TITLES[kind])} detail={size} value={ofKind.length} />;
  });
}

const useStyles = themedStyles((colours) => ({
  line: {
    minHeight: 40,
    paddingVertical: 7,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 12,
    borderBottomWidth: 1,
    borderColor: colours.rule,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  figure: { minWidth: 36, textAlign: 'end', fontVariant: ['lining-nums', 'tabular-nums'] },
}));
