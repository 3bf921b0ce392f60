import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

import type { Figure } from './scene';

/** What is really delivered, in one strip. */
export function Figures({ figures }: { figures: Figure[] }): ReactNode {
  return (
    <View style={styles.strip}>
      {figures.map(({ label, value, detail, caution }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={[label, value, detail].filter(Boolean).join(', ')}
          style={styles.figure}
        >
          <Text variant="caption" tone="muted">
            {label}
          </Text>
          <View style={styles.value}>
            <Text variant="heading" tone={caution ? 'accent' : 'ink'} style={styles.digits}>
              {value}
            </Text>
            {caution && <Icon glyph={TriangleAlert} tone="accent" size={14} />}
          </View>
          {detail ? (
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
          ) : null}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: 4, paddingVertical: 8 },
  figure: { flexGrow: 1, maxWidth: '100%' },
  value: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  digits: { fontVariant: ['lining-nums', 'tabular-nums'], flexShrink: 1 },
});
