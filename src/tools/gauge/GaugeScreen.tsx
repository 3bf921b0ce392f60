import Moon from 'lucide-react-native/icons/moon';
import Ruler from 'lucide-react-native/icons/ruler';
import Sun from 'lucide-react-native/icons/sun';
import { type ReactNode, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import * as v from 'valibot';

import { display } from '@/device/display';
import { KeepAwake } from '@/device/KeepAwake';
import { formatNumber } from '@/i18n/numbers';
import { useScale } from '@/storage/calibration';
import { createRowStore } from '@/storage/rowStore';
import { Button, IconButton } from '@/ui/Button';
import { GuideButton } from '@/ui/GuideButton';
import { useNavigator } from '@/ui/navigation';
import { Header, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { FixedScheme, MARGIN_PX } from '@/ui/theme';
import { useLayout, useMeasured } from '@/ui/useLayout';

import { discsFor, Gauge } from './Gauge';
import { SIZES_MM } from './layout';

/** Dark at first, since a bright screen constricts the pupil that is being looked at. */
export const gaugeLook = createRowStore('preset/gauge', v.object({ dark: v.boolean() }), { dark: true });

export function GaugeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { dark } = gaugeLook.use();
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
    <FixedScheme value={dark ? 'dark' : 'light'}>
      <Screen>
        <KeepAwake />
        <Header title={t('gauge.name')}>
          <GuideButton tool="gauge" />
          <IconButton
            glyph={dark ? Sun : Moon}
            label={t(dark ? 'gauge.light' : 'gauge.dark')}
            onPress={() => void gaugeLook.update({ dark: !dark })}
          />
        </Header>
        <View style={styles.status}>
          <Text
            aria-live="polite"
            variant={trueSize ? 'caption' : 'label'}
            tone={trueSize ? 'muted' : 'accent'}
            style={styles.words}
          >
            {t(`gauge.${status}`)}
          </Text>
          <Button
            kind={calibrated ? 'quiet' : 'outlined'}
            glyph={Ruler}
            label={t('calibration.calibrate')}
            onPress={() => navigator.navigate('calibration')}
          />
        </View>
        {discs && discs.length < SIZES_MM.length && (
          <Text variant="caption" tone="accent" style={styles.hidden}>
            {t('gauge.hidden', { smallest: formatNumber(discs.length + 1) })}
          </Text>
        )}
        {/* Across, the gauge reaches under the home bar, so that its half-discs lie on the very edge. */}
        <View testID="gauge" style={[styles.gauge, !upright && { marginBottom: -bottom }]} onLayout={onLayout}>
          {size && discs && <Gauge {...{ size, upright, discs, textScale }} />}
        </View>
      </Screen>
    </FixedScheme>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, paddingHorizontal: MARGIN_PX },
  words: { flexGrow: 1, flexBasis: 140 },
  gauge: { flex: 1 },
  hidden: { paddingHorizontal: MARGIN_PX },
});
