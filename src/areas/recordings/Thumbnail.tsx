import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useFileUri } from '@/device/files/useFileUri';
import { type Glyph, Icon } from '@/ui/Icon';
import { useColours } from '@/ui/theme';

interface Props {
  /** A private picture, or null to show the glyph alone. */
  name: string | null;
  glyph: Glyph;
  sizePx: number;
}

export function Thumbnail({ name, glyph, sizePx }: Props): ReactNode {
  const uri = useFileUri(name);
  const { sunken } = useColours();
  return (
    <View style={[styles.square, { width: sizePx, height: sizePx, backgroundColor: sunken }]}>
      {uri === null && <Icon glyph={glyph} tone="muted" />}
      {uri && <Image source={{ uri }} resizeMethod="resize" fadeDuration={0} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({ square: { alignItems: 'center', justifyContent: 'center' } });
