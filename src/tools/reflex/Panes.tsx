import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Footer } from '@/ui/Screen';
import { COLUMN, MARGIN_PX } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

interface Props {
  picture: ReactNode;
  /** Stays with the picture, where the user is looking. */
  caption: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** A picture with its controls under the thumb. The picture gives way first, so they scroll only as a last resort. */
export function Panes({ picture, caption, footer, children }: Props): ReactNode {
  const { widthPx, heightPx, textScale, wide } = useLayout();
  const beside = wide && widthPx > heightPx;
  return (
    <View style={[styles.fill, beside && styles.beside]}>
      <View style={styles.fill}>
        <View style={styles.picture}>{picture}</View>
        <View style={styles.caption}>{caption}</View>
      </View>
      <View style={beside ? { width: Math.min(420 * textScale, widthPx * 0.55) } : styles.below}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.controls}>
          {children}
        </ScrollView>
        <Footer>{footer}</Footer>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beside: { flexDirection: 'row' },
  picture: { flex: 1, overflow: 'hidden', backgroundColor: '#000000' },
  caption: { paddingHorizontal: MARGIN_PX, paddingBottom: 4 },
  below: { maxHeight: '60%' },
  controls: { flexGrow: 1, justifyContent: 'flex-end', ...COLUMN, paddingBottom: 6 },
});
