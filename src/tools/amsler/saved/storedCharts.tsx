import { t } from 'i18next';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useFileUri } from '@/device/files/useFileUri';
import type { StoredItems } from '@/feature/featureModule';
import { type ChartRow, charts, thumbnailFile } from '@/storage/charts';
import { Icon } from '@/ui/Icon';

import { coloursOf } from '../chart/shapes';
import { shareCharts } from '../export/picture';
import { readChart } from './charts';

function Thumbnail({ item, sizePx }: { item: ChartRow; sizePx: number }): ReactNode {
  const uri = useFileUri(thumbnailFile(item.id));
  const square = { width: sizePx, height: sizePx };
  // Its bare ground would pass for a chart with no marks.
  if (uri === null)
    return (
      <View aria-hidden style={[square, styles.centre]}>
        <Icon glyph={Grid3x3} tone="muted" />
      </View>
    );
  return (
    <View aria-hidden style={[square, { backgroundColor: coloursOf(item).ground }]}>
      {uri ? <Image source={{ uri }} fadeDuration={0} style={square} /> : null}
    </View>
  );
}

export const storedItems: StoredItems<ChartRow> = {
  title: 'amsler.list.title',
  empty: 'amsler.list.empty',
  collection: charts,
  load: charts.load,
  describe: ({ eye }) => t(`amsler.eye.${eye}`),
  sizeBytes: ({ sizeBytes }) => sizeBytes,
  Thumbnail,
  route: 'amslerChart',
  compareRoute: 'amslerCompare',
  share: async (row, { withLabel }) => shareCharts([await readChart(row)], withLabel),
};

const styles = StyleSheet.create({ centre: { alignItems: 'center', justifyContent: 'center' } });
