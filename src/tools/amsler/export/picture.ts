import i18next, { t } from 'i18next';

import { type Drawing, wholeOf } from '@/device/drawing/painter';
import { type Caption, encodePng } from '@/device/drawing/png';
import { share } from '@/device/files/sharer';
import { exportName } from '@/storage/exportName';

import { markedDrawing } from '../chart/paint';
import type { AmslerChart } from '../saved/charts';
import { chartNameOf, headingOf, keyOfMarks } from './captions';

const SQUARE = { widthPx: 1200, heightPx: 1200 };
const MARGIN_PX = 48;
const STRIDE_PX = SQUARE.widthPx + MARGIN_PX;
const LINE_PX = 52;

/** One chart, or two side by side, with their captions and the notice. */
function pictureOf(charts: AmslerChart[]): Promise<Uint8Array> {
  const widthPx = MARGIN_PX + charts.length * STRIDE_PX;
  const lines = (texts: string[], x: number, top: number, sizePx: number, maxWidthPx: number): Caption[] =>
    texts.map((text, row) => ({ text, x, y: top + row * LINE_PX, sizePx, maxWidthPx, direction: i18next.dir() }));

  const underEach = charts.map((chart) =>
    [headingOf(chart), chartNameOf(chart), chart.label].filter((text) => text !== null),
  );
  const underAll = [keyOfMarks(charts).join(' '), t('notice.notDevice.text')];
  const captionsTop = STRIDE_PX + 28;
  const footTop = captionsTop + Math.max(...underEach.map(({ length }) => length)) * LINE_PX + 20;

  const size = { widthPx, heightPx: footTop + underAll.length * LINE_PX + 20 };
  const paint: Drawing['paint'] = (painter) => {
    painter.fill(wholeOf(size), '#FFFFFF');
    charts.forEach((chart, index) => {
      painter.save();
      painter.translate(MARGIN_PX + index * STRIDE_PX, MARGIN_PX);
      markedDrawing(chart, SQUARE, 1).paint(painter);
      painter.restore();
    });
  };
  return encodePng({ ...size, paint }, [
    ...underEach.flatMap((texts, index) =>
      lines(texts, MARGIN_PX + index * STRIDE_PX + SQUARE.widthPx / 2, captionsTop, 36, SQUARE.widthPx),
    ),
    ...lines(underAll, widthPx / 2, footTop, 26, widthPx - 2 * MARGIN_PX),
  ]);
}

/** Hands a PNG to the system. Labels go into the picture and its name only `withLabel`. */
export async function shareCharts(charts: AmslerChart[], withLabel: boolean): Promise<void> {
  const shown = charts.map((chart) => (withLabel ? chart : { ...chart, label: null }));
  const name = exportName({
    kind: charts.length > 1 ? 'amsler-comparison' : 'amsler',
    createdAt: charts.at(-1)!.createdAt,
    label: [...new Set(shown.map(({ label }) => label))].join(' '),
    extension: 'png',
  });
  await share({ data: await pictureOf(shown) }, name);
}
