import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 }, growing: { flexGrow: 1 } });

/** For a button that shares the row's width. */
export const GROWING = styles.growing;

/** Buttons side by side, or one under another where their words need the room. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}
