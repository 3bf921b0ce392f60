import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say a text whenever it changes, and shows nothing. */
export function SpokenOnly({ text }: { text: string }): ReactNode {
  useEffect(() => void AccessibilityInfo.announceForAccessibility(text), [text]);
  return null;
}
