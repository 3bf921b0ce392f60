import type { ReactNode } from 'react';

import type { ScreenGeometry } from '@/optics/geometry';
import { LiveRegion } from '@/ui/LiveRegion';
import { Text } from '@/ui/Text';
import { RADIUS_PX, themedStyles } from '@/ui/theme';

import type { Layout } from '../chart/layout';

const MIN_SIDE_PX = 100;

/** The question in writing, beside or under the chart, wherever it covers least of it. */
export function QuestionBand({
  text,
  layout,
  geometry,
}: {
  text: string | null;
  layout: Layout;
  geometry: ScreenGeometry;
}): ReactNode {
  const styles = useStyles();
  const { insetXPx, insetYPx } = geometry;
  const besidePx = (layout.widthPx - layout.columns * layout.cellPx) / 2 - insetXPx;
  const underPx = (layout.heightPx - layout.rows * layout.cellPx) / 2 - insetYPx;
  const place =
    besidePx > Math.max(MIN_SIDE_PX, underPx)
      ? { start: insetXPx, width: besidePx }
      : { start: insetXPx, end: insetXPx };
  return (
    <LiveRegion text={text} style={[styles.band, place, { bottom: insetYPx }]}>
      {text ? (
        <Text centred tone="muted" style={styles.words}>
          {text}
        </Text>
      ) : null}
    </LiveRegion>
  );
}

const useStyles = themedStyles((colours) => ({
  band: { position: 'absolute', alignItems: 'center', padding: 6, pointerEvents: 'none' },
  words: {
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADIUS_PX,
    overflow: 'hidden',
    backgroundColor: colours.paper,
  },
}));
