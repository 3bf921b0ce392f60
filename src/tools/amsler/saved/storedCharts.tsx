import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import { useFileUri } from '@/device/files/useFileUri';
import type { StoredItems } from '@/feature/featureModule';

import { coloursOf } from '../chart/shapes';
import { shareCharts } from '../export/picture';
import { type ChartRow, charts, loadCharts, readChart, removeChart, thumbnailFile } from './charts';

function Thumbnail({ item, sizePx }: { item: ChartRow; sizePx: number }): ReactNode {
  const uri = useFileUri(thumbnailFile(item.id));
  const square = { width: sizePx, height: sizePx };
  return (
    <View aria-hidden style={[square, { backgroundColor: coloursOf(item).ground }]}>
      {uri ? <Image source={{ uri }} fadeDuration={0} style={square} /> : null}
    </View>
  );
}

export const storedItems: StoredItems<ChartRow> = {
  title: 'amsler.shelf.title',
  empty: 'amsler.shelf.empty',
  collection: charts,
  load: loadCharts,
  describe: ({ eye }) => t(`amsler.eye.${eye}`),
  sizeBytes: ({ sizeBytes }) => sizeBytes,
  Thumbnail,
  route: 'amslerChart',
  compareRoute: 'amslerCompare',
  remove: removeChart,
  share: async (row, { withLabel }) => shareCharts([await readChart(row)], withLabel),
};
