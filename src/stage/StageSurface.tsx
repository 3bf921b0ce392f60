import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { DRAGGABLE } from '@/device/controls/look';
import { acceptTap } from '@/ui/Pressable';

/** A touch that starts this close to the edge is the hand that holds the device. */
const GRIP_PX = 32;
const SWIPE_PX = 70;

interface Props {
  /** What a tap does, for a screen reader. */
  label: string;
  onTap: () => void;
  /** Each tap steps on, so a quick second one counts. */
  repeats?: boolean;
  /** Against an infant's hands: taps and swipes do nothing. */
  guarded?: boolean;
  onLongPress: () => void;
  /** Directions are the screen's, in every language. */
  onSwipe: (direction: 'L' | 'R' | 'U' | 'D') => void;
}

/** The touch area over a full-screen stimulus. */
export function StageSurface({ label, onTap, repeats, guarded, onLongPress, onSwipe }: Props): ReactNode {
  const tap = useTapGesture({
    testID: 'stage-tap',
    disableReanimated: true,
    maxDistance: 20,
    maxDuration: 600,
    onActivate: ({ absoluteX: x, absoluteY: y }) =>
      void (!guarded && acceptTap(x && y ? { x, y } : null, repeats) && onTap()),
  });
  const hold = useLongPressGesture({
    testID: 'stage-hold',
    disableReanimated: true,
    minDuration: 600,
    onActivate: onLongPress,
  });
  const swipe = usePanGesture({
    testID: 'stage-swipe',
    disableReanimated: true,
    minDistance: 20,
    onDeactivate({ translationX: x, translationY: y, canceled }) {
      if (guarded || canceled || Math.hypot(x, y) < SWIPE_PX) return;
      if (Math.abs(x) > Math.abs(y)) onSwipe(x < 0 ? 'L' : 'R');
      else onSwipe(y < 0 ? 'U' : 'D');
    },
  });
  return (
    <GestureDetector gesture={useCompetingGestures(swipe, hold, tap)}>
      <View
        accessible
        role="button"
        aria-label={label}
        tabIndex={-1}
        accessibilityActions={[{ name: 'activate' }, { name: 'longpress' }]}
        onAccessibilityAction={({ nativeEvent }) => (nativeEvent.actionName === 'longpress' ? onLongPress() : onTap())}
        collapsable={false}
        style={[styles.surface, DRAGGABLE]}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1, margin: GRIP_PX } });
