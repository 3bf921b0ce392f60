import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Drawing } from '@/device/drawing/painter';
import { Painting } from '@/device/drawing/Painting';
import { formatNumber } from '@/i18n/numbers';
import type { Size } from '@/optics/geometry';
import { Direction } from '@/ui/Direction';
import { Text } from '@/ui/Text';
import { useColours } from '@/ui/theme';

import { type Disc, layOutGauge, SIZES_MM } from './layout';

const LABEL_PX = 24;
/** A label's figures, as a share of its box. */
const FIGURE_SHARE = 0.75;

export interface Fitted {
  discs: Disc[];
  labelPx: number;
}

/**
 * Upright, the half-discs lie on both side edges. Across, they lie on the bottom edge. Enlarged labels give way, as far
 * as their usual size, before any disc does.
 */
export function fitGauge({ widthPx, heightPx }: Size, upright: boolean, pxPerMm: number, textScale: number): Fitted {
  for (let labelPx = LABEL_PX * textScale; ; labelPx = Math.max(LABEL_PX, labelPx - 2)) {
    const discs = upright
      ? layOutGauge(heightPx, (widthPx - 2 * labelPx) / 2, pxPerMm, labelPx * 0.8)
      : layOutGauge(widthPx, (heightPx - labelPx) / 1.75, pxPerMm, labelPx * 0.8);
    if (discs.length === SIZES_MM.length || labelPx <= LABEL_PX) return { discs, labelPx };
  }
}

interface Props extends Fitted {
  size: Size;
  upright: boolean;
}

/** Whole circles down the middle, and half-discs on the screen's edge, which can be held right against an eye. */
export function Gauge({ size, upright, discs, labelPx }: Props): ReactNode {
  const { t } = useTranslation();
  const { ink } = useColours();
  const figures = { fontSize: FIGURE_SHARE * labelPx, lineHeight: labelPx };
  const largestPx = discs.at(-1)?.diameterPx ?? 0;
  const acrossPx = upright ? size.widthPx : size.heightPx;
  const linePx = upright ? acrossPx / 2 : (acrossPx - largestPx / 2 - labelPx) / 2;
  const lines = upright ? [0, linePx, acrossPx] : [linePx, acrossPx];
  // One row of labels serves two rows of discs, unless those are far apart.
  const besidePx = largestPx / 2 + labelPx;
  const labelLines = lines
    .slice(1)
    .flatMap((to, i) => (to - lines[i] > 4 * besidePx ? [lines[i] + besidePx, to - besidePx] : (lines[i] + to) / 2));

  const drawing: Drawing = {
    ...size,
    key: JSON.stringify([ink, upright, discs]),
    paint(painter) {
      for (const { atPx, diameterPx } of discs) {
        for (const line of lines)
          painter.fill({ cx: upright ? line : atPx, cy: upright ? atPx : line, r: diameterPx / 2 }, ink);
      }
    },
  };

  return (
    <Direction
      ltr
      accessible
      role="img"
      aria-label={t('gauge.picture', { largest: formatNumber(discs.length) })}
      style={StyleSheet.absoluteFill}
    >
      <Painting drawing={drawing} />
      {discs.flatMap(({ mm, atPx }) =>
        labelLines.map((line) => {
          const [x, y] = upright ? [line, atPx] : [atPx, line];
          const box = { left: x - labelPx / 2, top: y - labelPx / 2, width: labelPx, height: labelPx };
          return (
            <View key={`${mm} ${line}`} style={[styles.label, box]}>
              <Text variant="heading" tone="muted" centred allowFontScaling={false} style={figures}>
                {formatNumber(mm)}
              </Text>
            </View>
          );
        }),
      )}
    </Direction>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute', justifyContent: 'center' } });
