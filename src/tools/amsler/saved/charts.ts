import * as v from 'valibot';

import { files } from '@/device/files/files';
import { newId } from '@/device/ids';
import { requestPersistence } from '@/device/files/persistence';
import { encodePng } from '@/device/drawing/png';
import { discardExports } from '@/device/files/sharer';
import { createCollection } from '@/storage/collection';
import { decode, encode } from '@/storage/rows';
import type { Details } from '@/ui/DetailsDialog';

import { CELLS } from '../chart/layout';
import { markedDrawing } from '../chart/paint';
import type { Marked } from '../chart/shapes';
import { StrokeSchema } from '../chart/strokes';
import { amslerRules, type Eye, lookOf } from '../preset';

const { eye, pattern, inverted, vertical } = amslerRules.specs;
const Count = v.pipe(v.number(), v.multipleOf(2), v.minValue(2), v.maxValue(CELLS));

/** What a draft and a saved chart both say about their strokes. */
export const SHEET_ENTRIES = {
  pattern: pattern.schema,
  inverted: inverted.schema,
  vertical: vertical.schema,
  shown: v.pipe(v.array(v.object({ columns: Count, rows: Count })), v.nonEmpty()),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
};

const RowSchema = v.object({
  id: v.string(),
  eye: eye.schema,
  ...SHEET_ENTRIES,
  label: v.nullable(v.string()),
  sizeBytes: v.number(),
});

const StrokesSchema = v.object({ strokes: v.array(StrokeSchema) });

export type ChartRow = v.InferOutput<typeof RowSchema>;
export type AmslerChart = ChartRow & Marked;

export const charts = createCollection<ChartRow>('chart', RowSchema);

const THUMBNAIL = { widthPx: 192, heightPx: 192 };

const strokesFile = (id: string) => `charts/${id}.json`;
export const thumbnailFile = (id: string): string => `charts/${id}.png`;

/** The row comes last, so a chart is listed only once it is whole. Rejects if storage fails. */
export async function saveChart(forEye: Eye, marked: Marked, details: Details): Promise<void> {
  const id = newId();
  const text = encode(StrokesSchema, { strokes: marked.strokes });
  const thumbnail = await encodePng(markedDrawing({ ...marked, id }, THUMBNAIL, 1));
  try {
    await files.write(strokesFile(id), text);
    await files.write(thumbnailFile(id), thumbnail);
    const sizeBytes = text.length + thumbnail.length;
    await charts.put({ id, eye: forEye, ...lookOf(marked), shown: marked.shown, ...details, sizeBytes });
  } catch (error) {
    await files.remove(strokesFile(id), thumbnailFile(id));
    throw error;
  }
  void requestPersistence();
}

/** Rejects if the strokes are missing or cannot be read: a blank chart in their place would say something false. */
export async function readChart(row: ChartRow): Promise<AmslerChart> {
  const file = decode(StrokesSchema, (await files.readText(strokesFile(row.id))) ?? '');
  if ('problem' in file) throw new Error(`${strokesFile(row.id)} is ${file.problem}`);
  return { ...row, ...file.data };
}

/** The row goes last, so that after a failure the chart is still listed and can be deleted again. */
export async function removeChart({ id }: ChartRow): Promise<void> {
  await files.remove(thumbnailFile(id), strokesFile(id));
  await discardExports();
  await charts.remove(id);
}
