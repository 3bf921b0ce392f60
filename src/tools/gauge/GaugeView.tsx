import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatNumber } from '@/i18n/numbers';
import { useScale } from '@/storage/calibration';
import { Text } from '@/ui/Text';
import { MARGIN_PX, useColours } from '@/ui/theme';
import { useLayout, useMeasured } from '@/ui/useLayout';

import { fitGauge, Gauge } from './Gauge';
import { SIZES_MM } from './layout';

/** Large text on a phone would take the circles' room. */
export function useBriefWords(): boolean {
  const { widthPx, heightPx, largeText } = useLayout();
  return largeText && Math.min(widthPx, heightPx) < 600;
}

interface Props {
  /** Enlarges it, but only on a projector, where it is not to scale in any case. */
  zoom?: number;
  /** They end the line of words. */
  children?: ReactNode;
}

/** The gauge in the room that it is given, under a line that says whether it is true to size. */
export function GaugeView({ zoom = 1, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { paper } = useColours();
  const { pxPerMm, fault, projector } = useScale();
  const times = projector ? zoom : 1;
  const { landscape, textScale } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const [size, onLayout] = useMeasured();

  const upright = !landscape;
  const fitted = size && fitGauge(size, upright, times * pxPerMm, times * textScale);
  const brief = useBriefWords();

  return (
    // Across, the gauge reaches under the home bar, so that its half-discs lie on the very edge.
    <View style={[styles.fill, { backgroundColor: paper }, !upright && { marginBottom: -bottom }]}>
      <View style={styles.status}>
        <Text
          aria-live="polite"
          variant={fault && !brief ? 'label' : 'caption'}
          tone={fault ? 'accent' : 'muted'}
          zoom={times}
          style={styles.words}
        >
          {t(`gauge.${fault ?? (brief ? 'trueSizeShort' : 'trueSize')}`)}
        </Text>
        {children}
      </View>
      {fitted && fitted.discs.length < SIZES_MM.length && (
        <Text variant="caption" tone="accent" style={styles.hidden}>
          {t('gauge.hidden', { smallest: formatNumber(fitted.discs.length + 1) })}
        </Text>
      )}
      <View testID="gauge" style={styles.fill} onLayout={onLayout}>
        {size && fitted && <Gauge {...{ size, upright, ...fitted }} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  status: {
    minHeight: 44,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 8,
    paddingHorizontal: MARGIN_PX,
  },
  words: { flexGrow: 1, flexBasis: 140 },
  hidden: { paddingHorizontal: MARGIN_PX },
});
