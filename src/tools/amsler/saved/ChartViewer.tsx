import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { formatDate } from '@/i18n/dates';
import { MAX_SCALE, panned, WHOLE, zoomed, type ZoomView } from '@/optics/zoom';
import { IconButton } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { useLayout, useMeasured } from '@/ui/useLayout';

import { ArrowButtons } from '../ArrowButtons';
import { ZOOM_FRAME } from '../chart/paint';
import { keyOfMarks } from '../export/captions';
import { ChartPane, type Viewing } from './ChartPane';
import type { AmslerChart } from './charts';

const GAP_PX = 8;
const CAPTION_PX = 66;
const TOOLS_PX = { below: 116, beside: 196 };
const MIN_SIDE_PX = 140;
const ZOOM_STEP = 2;
/** A quarter of the view. */
const PAN_STEP_CELLS = 5;

function Caption({ chart }: { chart: AmslerChart }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.caption}>
      <View style={styles.captionLine}>
        <Text variant="label">{t(`amsler.eye.${chart.eye}`)}</Text>
        <Text variant="caption" tone="muted">
          {formatDate(chart.createdAt)}
        </Text>
      </View>
      {chart.label !== null && <Text variant="caption">{chart.label}</Text>}
      <Text variant="caption" tone="muted">
        {t(`amsler.pattern.${chart.pattern}`)}
      </Text>
    </View>
  );
}

/** One chart, or two side by side at one size. They share one view, and nothing is computed from the pair. */
export function ChartViewer({ charts }: { charts: AmslerChart[] }): ReactNode {
  const { t } = useTranslation();
  const { widthPx, heightPx, textScale } = useLayout();
  const [area, onLayout] = useMeasured();
  const [viewing, setViewing] = useState<Viewing>({ ...WHOLE, moving: false });
  const look = (view: ZoomView) => setViewing({ ...view, moving: false });
  const zoomBy = (factor: number) => look(zoomed(viewing, factor, { x: 0, y: 0 }, ZOOM_FRAME));

  const across = widthPx > heightPx;
  const roomPx = area && {
    x: area.widthPx - GAP_PX - (across ? TOOLS_PX.beside : 0),
    y: area.heightPx - (CAPTION_PX + (across ? 0 : TOOLS_PX.below)) * textScale - 2 * GAP_PX,
  };
  const sidePx = roomPx && Math.floor(Math.min(roomPx.x / charts.length - GAP_PX, Math.max(MIN_SIDE_PX, roomPx.y)));

  return (
    <View testID="amsler-viewer" style={styles.fill} onLayout={onLayout}>
      <ScrollView contentContainerStyle={[styles.content, across && styles.across]}>
        <View style={styles.panes}>
          {sidePx !== null &&
            charts.map((chart) => (
              <View key={chart.id} style={{ width: sidePx }}>
                <ChartPane {...{ chart, sidePx, viewing }} onChange={setViewing} />
                <Caption chart={chart} />
              </View>
            ))}
        </View>
        <View style={[styles.tools, across && { width: TOOLS_PX.beside }]}>
          <View style={styles.buttons}>
            <IconButton
              glyph={ZoomOut}
              label={t('player.zoomOut')}
              disabled={viewing.scale === 1}
              onPress={() => zoomBy(1 / ZOOM_STEP)}
            />
            <IconButton
              glyph={ZoomIn}
              label={t('player.zoomIn')}
              disabled={viewing.scale === MAX_SCALE}
              onPress={() => zoomBy(ZOOM_STEP)}
            />
            <ArrowButtons
              disabled={viewing.scale === 1}
              onStep={({ x, y }) =>
                look(panned(viewing, { x: -x * PAN_STEP_CELLS, y: -y * PAN_STEP_CELLS }, ZOOM_FRAME))
              }
            />
          </View>
          {keyOfMarks(charts).map((sentence) => (
            <Text key={sentence} variant="caption" tone="muted" centred>
              {sentence}
            </Text>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: GAP_PX / 2 },
  across: { flexDirection: 'row' },
  panes: { flexDirection: 'row', gap: GAP_PX },
  caption: { paddingTop: 6, paddingHorizontal: 4 },
  captionLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 6,
  },
  tools: { maxWidth: '100%', padding: GAP_PX },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', paddingBottom: GAP_PX },
});
