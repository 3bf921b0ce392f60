import { encodePng } from '@/device/drawing/png';
import { noneIfScrambled } from '@/device/drawing/scrambled';
import type { Eye } from '@/optics/eye';
import { addChart, type ChartRow, readStrokes } from '@/storage/charts';
import { newItemId } from '@/storage/itemKind';
import type { Details } from '@/ui/DetailsDialog';

import { markedDrawing } from '../chart/paint';
import type { Marked } from '../chart/shapes';
import { lookOf } from '../preset';

export type AmslerChart = ChartRow & Marked;

const THUMBNAIL = { widthPx: 192, heightPx: 192 };

/** Rejects if storage fails. */
export async function saveChart(eye: Eye, marked: Marked, { label, createdAt }: Details): Promise<void> {
  const id = newItemId();
  const thumbnail = await encodePng(markedDrawing({ ...marked, id }, THUMBNAIL, 1)).catch(noneIfScrambled);
  await addChart({ id, eye, ...lookOf(marked), shown: marked.shown, label, createdAt }, marked.strokes, thumbnail);
}

/** Rejects if its strokes are missing or cannot be read. */
export const readChart = async (row: ChartRow): Promise<AmslerChart> => ({
  ...row,
  strokes: await readStrokes(row.id),
});
