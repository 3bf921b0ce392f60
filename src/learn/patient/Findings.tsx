import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

import { Text } from '@/ui/Text';

import { useCaption } from '../help/useCaption';
import type { Pose } from '../physiology/pose';

/** The caption for a screen reader alone. It tells what anyone else can see, and names no condition. */
export function Findings({ pose }: { pose: DerivedValue<Pose> }): ReactNode {
  return (
    <View style={styles.unseen}>
      <Text testID="findings" variant="caption" aria-live="polite">
        {useCaption(pose)}
      </Text>
    </View>
  );
}

// It stays opaque, since a screen reader may skip a view that is not.
const styles = StyleSheet.create({
  unseen: { position: 'absolute', left: 0, top: 0, width: 1, height: 1, overflow: 'hidden', pointerEvents: 'none' },
});
