import { t as translate } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '@/i18n/numbers';
import { formatIn } from '@/i18n/units';
import { distanceForSpanCm } from '@/optics/angles';
import type { Eye } from '@/optics/eye';
import type { ScreenGeometry } from '@/optics/geometry';
import { useUnits } from '@/presets/useUnits';
import { useScale } from '@/storage/calibration';
import { Text } from '@/ui/Text';

import { covers, type Layout, type ChartWindow, WHOLE } from './chart/layout';
import type { Pattern } from './preset';

function describePart(part: ChartWindow): string {
  if (covers(part, WHOLE)) return translate('amsler.allShown');
  return translate('amsler.partShown', { columns: formatNumber(part.columns), rows: formatNumber(part.rows) });
}

interface Props {
  pattern: Pattern;
  /** Named where nothing else on the screen does. */
  eye?: Eye;
  layout: Layout;
  geometry: ScreenGeometry;
  /** Leaves out the size of the cells, to make room for something else. */
  brief?: boolean;
}

/** Which chart it is, how much of it is shown, and from how far a cell is 1°. */
export function ChartStatus({ pattern, eye, layout, geometry, brief }: Props): ReactNode {
  const { t } = useTranslation();
  const { fault, pxPerMm } = useScale();
  const { length, distance } = useUnits(geometry);

  const cellMm = layout.cellPx / pxPerMm;
  const size = fault
    ? t(`gauge.${fault}`)
    : t('amsler.cellSize', {
        size: formatIn(length, cellMm),
        distance: formatIn({ ...distance, decimals: 0 }, distanceForSpanCm(cellMm, 1)),
      });

  return (
    <View>
      <View style={styles.line}>
        {eye && <Text variant="label">{t(`amsler.eye.${eye}`)}</Text>}
        <Text variant="label">{t(`amsler.pattern.${pattern}`)}</Text>
        <Text variant="caption" tone="muted">
          {describePart(layout)}
        </Text>
      </View>
      {!brief && (
        <Text variant="caption" tone={fault ? 'accent' : 'muted'}>
          {size}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
