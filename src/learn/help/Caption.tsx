import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

import { SpokenOnly } from '@/device/controls/SpokenOnly';
import { Text, TYPE } from '@/ui/Text';

import type { Pose } from '../physiology/pose';
import { useCaption } from './useCaption';

const LINES = 3;

/** Names what the eyes are doing now. It keeps room for three lines and never shrinks, so that the face stays still. */
export function Caption({ pose, zoom = 1 }: { pose: DerivedValue<Pose>; zoom?: number }): ReactNode {
  const [grown, setGrown] = useState({ zoom, heightPx: 0 });
  const minHeight = Math.max(LINES * TYPE.label.lineHeight * zoom, grown.zoom === zoom ? grown.heightPx : 0);
  return (
    <View
      style={[styles.caption, { minHeight }]}
      onLayout={({ nativeEvent }) => setGrown({ zoom, heightPx: Math.floor(nativeEvent.layout.height) })}
    >
      <Text testID="caption" variant="label" centred zoom={zoom} aria-live="polite" style={styles.words}>
        {useCaption(pose)}
      </Text>
    </View>
  );
}

/** The caption for a screen reader alone. It tells what anyone else can see, and names no condition. */
export function SpokenCaption({ pose }: { pose: DerivedValue<Pose> }): ReactNode {
  return <SpokenOnly text={useCaption(pose)} />;
}

const styles = StyleSheet.create({
  caption: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: 8 },
  words: { fontWeight: '400' },
});
