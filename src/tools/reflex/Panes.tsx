import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Footer } from '@/ui/Screen';
import { SplitLayout } from '@/ui/SplitLayout';
import { COLUMN, MARGIN_PX } from '@/ui/theme';

interface Props {
  picture: ReactNode;
  /** Stays with the picture, where the user is looking. */
  caption: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** A picture with its controls under the thumb. The picture gives way first, so they scroll only as a last resort. */
export function Panes({ picture, caption, footer, children }: Props): ReactNode {
  const captioned = (
    <>
      <View style={styles.picture}>{picture}</View>
      <View style={styles.caption}>{caption}</View>
    </>
  );
  return (
    <SplitLayout picture={captioned}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.controls}>
        {children}
      </ScrollView>
      <Footer>{footer}</Footer>
    </SplitLayout>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, overflow: 'hidden', backgroundColor: '#000000' },
  caption: { paddingHorizontal: MARGIN_PX, paddingBottom: 4 },
  controls: { flexGrow: 1, justifyContent: 'flex-end', ...COLUMN, paddingBottom: 6 },
});
