import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Painting } from '@/device/drawing/Painting';
import { shortLabel } from '@/i18n/labels';
import { Direction } from '@/ui/Direction';
import { SplitLayout } from '@/ui/SplitLayout';
import { Text } from '@/ui/Text';
import { COLUMN } from '@/ui/theme';
import { useLayout, useMeasured } from '@/ui/useLayout';
import { useZoom, type Zoom, ZoomButton, ZoomFrame } from '@/ui/Zoom';

import { ArrowButtons } from '../ArrowButtons';
import { markedDrawing } from '../chart/paint';
import { chartNameOf, headingOf, keyOfMarks, whenOf } from '../export/captions';
import type { AmslerChart } from './charts';

const GAP_PX = 8;
const CAPTION_PX = 76;
const TOOLS_PX = 196;
const MIN_SIDE_PX = 140;

function Pane({ chart, sidePx, zoom }: { chart: AmslerChart; sidePx: number; zoom: Zoom }): ReactNode {
  const { scale } = useWindowDimensions();
  const size = { widthPx: sidePx, heightPx: sidePx };
  const sharp = zoom.settled.scale > 1 && <Painting drawing={markedDrawing(chart, size, scale, zoom.settled)} />;
  return (
    <ZoomFrame {...{ zoom, size, sharp }} label={headingOf(chart)}>
      <Painting drawing={markedDrawing(chart, size, scale)} />
    </ZoomFrame>
  );
}

function Caption({ chart }: { chart: AmslerChart }): ReactNode {
  const { t } = useTranslation();
  return (
    <Direction style={styles.caption}>
      <View style={styles.captionLine}>
        <Text variant="label">{t(`amsler.eye.${chart.eye}`)}</Text>
        <Text variant="caption" tone="muted">
          {whenOf(chart)}
        </Text>
      </View>
      {chart.label !== null && <Text variant="caption">{shortLabel(chart.label)}</Text>}
      <Text variant="caption" tone="muted">
        {chartNameOf(chart)}
      </Text>
    </Direction>
  );
}

/** One chart, or two side by side at one size. They share one view, and nothing is computed from the pair. */
export function ChartViewer({ charts, children }: { charts: AmslerChart[]; children?: ReactNode }): ReactNode {
  const { textScale } = useLayout();
  const [area, onLayout] = useMeasured();
  const zoom = useZoom();

  const roomPx = area && { x: area.widthPx - GAP_PX, y: area.heightPx - CAPTION_PX * textScale - 2 * GAP_PX };
  const sidePx = roomPx && Math.floor(Math.min(roomPx.x / charts.length - GAP_PX, Math.max(MIN_SIDE_PX, roomPx.y)));
  // In whole pixels, or the chart's lines would blur.
  const marginTop = roomPx && sidePx ? Math.max(0, Math.floor((roomPx.y - sidePx) / 2)) : 0;

  const picture = (
    <View testID="amsler-viewer" style={styles.fill} onLayout={onLayout}>
      <ScrollView contentContainerStyle={styles.centred}>
        <Direction ltr style={[styles.panes, { marginTop }]}>
          {sidePx !== null &&
            charts.map((chart) => (
              <View key={chart.id} style={{ width: sidePx }}>
                <Pane {...{ chart, sidePx, zoom }} />
                <Caption chart={chart} />
              </View>
            ))}
        </Direction>
      </ScrollView>
    </View>
  );
  return (
    <SplitLayout picture={picture} controlsWidthPx={TOOLS_PX * textScale}>
      <ScrollView contentContainerStyle={styles.tools}>
        <View style={styles.buttons}>
          <ZoomButton zoom={zoom} way="Out" />
          <ZoomButton zoom={zoom} way="In" />
          <ArrowButtons disabled={zoom.settled.scale === 1} onStep={zoom.step} />
        </View>
        {keyOfMarks(charts).map((sentence) => (
          <Text key={sentence} variant="caption" tone="muted" centred>
            {sentence}
          </Text>
        ))}
        {children && <View style={styles.actions}>{children}</View>}
      </ScrollView>
    </SplitLayout>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centred: { alignItems: 'center', paddingVertical: GAP_PX / 2 },
  panes: { flexDirection: 'row', gap: GAP_PX },
  caption: { paddingTop: 6, paddingHorizontal: 4 },
  captionLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 6,
  },
  tools: { ...COLUMN, flexGrow: 1, justifyContent: 'center', paddingHorizontal: GAP_PX, paddingVertical: GAP_PX },
  actions: { paddingTop: GAP_PX },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', paddingBottom: GAP_PX },
});
