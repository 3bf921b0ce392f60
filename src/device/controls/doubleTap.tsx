import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { DOUBLE_TAP, type Tap } from './tap';

const useLastTap = create<{ tap: Tap | null; covered: boolean }>(() => ({ tap: null, covered: false }));

/**
 * Whether this is the second half of a double tap. It goes by the touches' own times, since one that comes while
 * JavaScript is busy reaches the old control before any cover is there.
 */
export function isSecondTap({ x, y, atMs }: Tap): boolean {
  const { tap } = useLastTap.getState();
  if (!tap || atMs === undefined || tap.atMs === undefined) return false;
  const near = Math.max(Math.abs(x - tap.x), Math.abs(y - tap.y)) <= DOUBLE_TAP.reachPx;
  return near && Math.abs(atMs - tap.atMs) <= DOUBLE_TAP.ms;
}

/** For a moment, nothing answers another touch in this place. */
export function blockSecondTap(tap: Tap): void {
  useLastTap.setState({ tap, covered: true });
}

/** Takes that touch. Each native window (a page, a stage, a dialog) needs one as its last child. */
export function DoubleTapCover(): ReactNode {
  const tap = useLastTap((state) => state.covered && state.tap);
  useEffect(() => {
    if (!tap) return;
    const timer = setTimeout(() => useLastTap.setState({ covered: false }), DOUBLE_TAP.ms);
    return () => clearTimeout(timer);
  }, [tap]);
  if (!tap) return null;
  return (
    <View
      testID="double-tap-cover"
      aria-hidden
      onStartShouldSetResponder={() => true}
      style={[styles.cover, { left: tap.x - DOUBLE_TAP.reachPx, top: tap.y - DOUBLE_TAP.reachPx }]}
    />
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP.reachPx,
    height: 2 * DOUBLE_TAP.reachPx,
    // On Android, gesture handlers look through a view that has no background.
    backgroundColor: '#80808001',
  },
});
