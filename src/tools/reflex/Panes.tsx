import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Footer } from '@/ui/Screen';
import { SplitLayout } from '@/ui/SplitLayout';
import { COLUMN, MARGIN_PX } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

/** Large text would crowd the picture out, so it then keeps this share of the screen's height. */
const PICTURE_SHARE = 0.38;

interface Props {
  picture: ReactNode;
  /** Stays with the picture, where the user is looking. Large text leaves no room for one. */
  caption: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** A camera's picture with its controls under the thumb. */
export function Panes({ picture, caption, footer, children }: Props): ReactNode {
  const { heightPx, largeText } = useLayout();
  return (
    <SplitLayout
      pictureHeightPx={largeText ? Math.round(PICTURE_SHARE * heightPx) : undefined}
      picture={
        <>
          <View style={styles.picture}>{picture}</View>
          {caption && <View style={styles.caption}>{caption}</View>}
        </>
      }
    >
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
  controls: { flexGrow: 1, justifyContent: 'flex-end', ...COLUMN, paddingVertical: 6 },
});
