import type { ReactNode } from 'react';
// eslint-disable-next-line no-restricted-imports -- this is the one wrapper
import { type GestureResponderEvent, Pressable as BarePressable, type PressableProps as BareProps } from 'react-native';

import { blockSecondTap, isSecondTap } from '@/device/controls/doubleTap';
import type { Tap } from '@/device/controls/tap';

/**
 * The one rule for double taps: after a tap, nothing in that place answers another for a moment, whatever has appeared
 * there. A control that `repeats` does the same again on each tap, so it sets no block. A key or a screen reader gives
 * no `tap`, and is never held back.
 */
export function acceptTap(tap: Tap | null, repeats = false): boolean {
  if (!tap) return true;
  if (isSecondTap(tap)) return false;
  if (!repeats) blockSecondTap(tap);
  return true;
}

function tapOf(event?: GestureResponderEvent): Tap | null {
  const { pageX: x, pageY: y, timestamp: atMs } = event?.nativeEvent ?? {};
  return x && y ? { x, y, atMs } : null;
}

export interface PressableProps extends Omit<BareProps, 'onPress'> {
  onPress?: () => void;
  /** For stepping, as with + or Next frame, for as long as the next tap will mean the same. */
  repeats?: boolean;
}

/** What every control is built on. */
export function Pressable({ onPress, repeats, ...rest }: PressableProps): ReactNode {
  return <BarePressable {...rest} onPress={(event) => acceptTap(tapOf(event), repeats) && onPress?.()} />;
}
