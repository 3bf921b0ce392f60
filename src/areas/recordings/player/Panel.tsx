import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Footer } from '@/ui/Screen';
import { useSplit } from '@/ui/SplitLayout';
import { MARGIN_PX } from '@/ui/theme';

/** The controls beside a video: what scrolls, and under it the timeline and its buttons. */
export function Panel({ children, transport }: { children: ReactNode; transport: ReactNode }): ReactNode {
  const { beside } = useSplit();
  return (
    <>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={beside ? styles.fill : styles.shrink}
        contentContainerStyle={styles.details}
      >
        {children}
      </ScrollView>
      <Footer>
        <View style={styles.transport}>{transport}</View>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexGrow: 0, flexShrink: 1 },
  details: { gap: 6, paddingHorizontal: MARGIN_PX, paddingVertical: 8 },
  transport: { marginTop: -8, marginBottom: -6 },
});
