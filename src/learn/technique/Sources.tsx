import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Fold } from '@/ui/Section';
import { Text } from '@/ui/Text';

/** A citation and, if it has one, its address. No language translates either. */
export type Source = [string, string?];

/** A page's sources, folded away, and after them a word on what has none. */
export function Sources({ sources, rest }: { sources: Source[]; rest?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Fold title={t('card.sources')}>
      {sources.map(([citation, address]) => (
        <View key={citation} style={styles.source}>
          <Text variant="caption">{citation}</Text>
          {address ? (
            <Text selectable variant="caption" tone="muted">
              {address}
            </Text>
          ) : null}
        </View>
      ))}
      {rest ? <Text variant="caption">{rest}</Text> : null}
    </Fold>
  );
}

const styles = StyleSheet.create({ source: { marginBottom: 12 } });
