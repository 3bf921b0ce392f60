import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Direction } from './Direction';
import { Icon } from './Icon';
import { Text } from './Text';

/** Names the sides of a view of the examined person, whose right is on the left in every language. */
export function SideLabels({ zoom }: { zoom?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Direction ltr style={styles.sides}>
      <Icon glyph={ArrowLeft} tone="muted" size={14} />
      <Text variant="caption" tone="muted" zoom={zoom} style={styles.shrink}>
        {t('player.theirRight')}
      </Text>
      <View style={styles.gap} />
      <Text variant="caption" tone="muted" zoom={zoom} style={styles.shrink}>
        {t('player.theirLeft')}
      </Text>
      <Icon glyph={ArrowRight} tone="muted" size={14} />
    </Direction>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 8, paddingVertical: 3 },
  shrink: { flexShrink: 1 },
  gap: { flexGrow: 1 },
});
