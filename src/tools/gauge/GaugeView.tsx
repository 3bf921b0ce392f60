import { type ReactNode, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { display } from '@/device/screen/display';
import { formatNumber } from '@/i18n/numbers';
import { useScale } from '@/storage/calibration';
import { Text } from '@/ui/Text';
import { MARGIN_PX, useColours } from '@/ui/theme';
import { useLayout, useMeasured } from '@/ui/useLayout';

import { discsFor, Gauge } from './Gauge';
import { SIZES_MM } from './layout';

/** The gauge in the room that it is given, under a line that says whether it is true to size. Children end that line. */
export function GaugeView({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { paper } = useColours();
  const { pxPerMm, calibrated, projector } = useScale();
  const zoomed = useSyncExternalStore(display.onChange, display.isPinchZoomed);
  const { widthPx, heightPx, textScale } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const [size, onLayout] = useMeasured();

  const upright = heightPx >= widthPx;
  const discs = size ? discsFor(size, upright, pxPerMm, textScale) : null;
  const trueSize = calibrated && !zoomed;
  const status = trueSize ? 'trueSize' : projector ? 'notToScale' : calibrated ? 'zoomed' : 'notCalibrated';

  return (
    // Across, the gauge reaches under the home bar, so that its half-discs lie on the very edge.
    <View style={[styles.fill, { backgroundColor: paper }, !upright && { marginBottom: -bottom }]}>
      <View style={styles.status}>
        <Text
          aria-live="polite"
          variant={trueSize ? 'caption' : 'label'}
          tone={trueSize ? 'muted' : 'accent'}
          style={styles.words}
        >
          {t(`gauge.${status}`)}
        </Text>
        {children}
      </View>
      {discs && discs.length < SIZES_MM.length && (
        <Text variant="caption" tone="accent" style={styles.hidden}>
          {t('gauge.hidden', { smallest: formatNumber(discs.length + 1) })}
        </Text>
      )}
      <View testID="gauge" style={styles.fill} onLayout={onLayout}>
        {size && discs && <Gauge {...{ size, upright, discs, textScale }} />}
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
