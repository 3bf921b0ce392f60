import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EYES } from '@/optics/eye';

import type { Size } from '@/optics/geometry';
import { Direction } from '@/ui/Direction';
import { Text, TYPE } from '@/ui/Text';
import { type Colours, RADIUS_PX, themedStyles, useColours } from '@/ui/theme';

import { nameOfEye } from './words';

/** The height for which a panel's words and lines have their usual size. */
const USUAL_PX = 104;

export const zoomOf = ({ heightPx }: Size): number => Math.max(1, 0.85 * (heightPx / USUAL_PX));

/** The room that a panel leaves for its picture, over one line of words. */
export function pictureIn(size: Size): Size {
  const heightPx = Math.floor(size.heightPx - TYPE.caption.lineHeight * zoomOf(size) - 4);
  return { widthPx: size.widthPx - 2, heightPx };
}

/** Each eye's line. They differ in width too, so that colour is not needed and one shows over the other. */
export function pensOf(colours: Colours, zoom: number): Record<'R' | 'L', { colour: string; widthPx: number }> {
  return { R: { colour: colours.accent, widthPx: 3.5 * zoom }, L: { colour: colours.ink, widthPx: 1.25 * zoom } };
}

/** A framed picture with a key to the two eyes' lines. */
export function Panel({ size, label, children }: { size: Size; label: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const zoom = zoomOf(size);
  const pens = pensOf(useColours(), zoom);
  return (
    <Direction ltr accessible role="img" aria-label={label} style={[styles.panel, { width: size.widthPx }]}>
      <View>{children}</View>
      <View style={styles.key}>
        {EYES.map((eye) => (
          <View key={eye} style={styles.entry}>
            <View style={{ width: 10 * zoom, height: pens[eye].widthPx, backgroundColor: pens[eye].colour }} />
            <Text variant="caption" tone="muted" zoom={zoom} style={styles.name}>
              {nameOfEye(eye)}
            </Text>
          </View>
        ))}
      </View>
    </Direction>
  );
}

const useStyles = themedStyles((colours) => ({
  panel: { borderWidth: 1, borderColor: colours.rule, borderRadius: RADIUS_PX, backgroundColor: colours.card },
  key: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', columnGap: 6, paddingBottom: 2 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 3, maxWidth: '100%' },
  name: { flexShrink: 1 },
}));
