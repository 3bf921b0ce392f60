import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StepProps } from '@/feature/featureModule';
import { useScreenGeometry } from '@/stimulus/useScreenGeometry';
import { useScale } from '@/storage/calibration';
import { MARGIN_PX } from '@/ui/theme';
import { useMeasured } from '@/ui/useLayout';

import { ChartArea } from '../chart/ChartArea';
import { chartGeometry, layOut } from '../chart/layout';
import { ChartStatus } from '../ChartStatus';
import type { AmslerPreset } from '../preset';

/** A chart as a lesson's step, in whatever room the lesson gives it. */
export function AmslerStep(props: StepProps): ReactNode {
  const preset = props.preset as AmslerPreset;
  const geometry = useScreenGeometry('stage');
  const [area, onLayout] = useMeasured();
  const { pxPerMm, projector } = useScale();
  const layout = layOut(area ?? geometry, preset.whole, { pxPerMm, projector });

  const log = props.filming?.log;
  const { widthPx, heightPx } = area ?? {};
  useEffect(() => {
    if (!log || !widthPx || !heightPx) return;
    const room = { ...geometry, widthPx, heightPx, insetXPx: 0, insetYPx: 0 };
    const field = chartGeometry(room, preset.whole, { pxPerMm, projector });
    log.add({ type: 'start', atS: 0, preset, field, seed: 0 });
  }, [log, widthPx, heightPx, geometry, preset, pxPerMm, projector]);

  return (
    <>
      <View style={styles.chart} onLayout={onLayout}>
        {area && <ChartArea look={preset} layout={layout} />}
      </View>
      {(!props.filming || props.paused) && (
        <View style={styles.status}>
          <ChartStatus pattern={preset.pattern} eye={preset.eye} layout={layout} geometry={geometry} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ chart: { flex: 1 }, status: { paddingHorizontal: MARGIN_PX, paddingVertical: 4 } });
