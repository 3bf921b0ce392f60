import * as v from 'valibot';

import { encodePng } from '@/device/drawing/png';
import { claims } from '@/device/files/claims';
import { files } from '@/device/files/files';
import { requestPersistence } from '@/device/files/persistence';
import { discardExports } from '@/device/files/sharer';
import { newId } from '@/device/ids';
import type { Eye } from '@/optics/eye';
import { createCollection } from '@/storage/collection';
import { reportProblem } from '@/storage/problems';
import { decode, encode, IsoDate } from '@/storage/rows';
import type { Details } from '@/ui/DetailsDialog';

import { CELLS } from '../chart/layout';
import { markedDrawing } from '../chart/paint';
import type { Marked } from '../chart/shapes';
import { StrokeSchema } from '../chart/strokes';
import { amslerRules, lookOf } from '../preset';

const { eye, pattern, inverted, vertical } = amslerRules.specs;
const Count = v.pipe(v.number(), v.multipleOf(2), v.minValue(2), v.maxValue(CELLS));

/** What a draft and a saved chart both say about their strokes. */
export const SHEET_ENTRIES = {
  pattern: pattern.schema,
  inverted: inverted.schema,
  vertical: vertical.schema,
  shown: v.pipe(v.array(v.object({ columns: Count, rows: Count })), v.nonEmpty()),
  createdAt: IsoDate,
};

const SheetSchema = v.object({ eye: eye.schema, ...SHEET_ENTRIES });

const RowSchema = v.object({
  id: v.string(),
  ...SheetSchema.entries,
  label: v.nullable(v.string()),
  sizeBytes: v.number(),
});

/** `sheet` stands in for a row that is lost. */
const FileSchema = v.object({ sheet: v.optional(SheetSchema), strokes: v.array(StrokeSchema) });

export type ChartRow = v.InferOutput<typeof RowSchema>;
export type AmslerChart = ChartRow & Marked;

export const charts = createCollection<ChartRow>('chart', RowSchema);

const THUMBNAIL = { widthPx: 192, heightPx: 192 };

const strokesFile = (id: string) => `charts/${id}.json`;
export const thumbnailFile = (id: string): string => `charts/${id}.png`;

/** The row comes last, so a chart is listed only once it is whole. Rejects if storage fails. */
export async function saveChart(forEye: Eye, marked: Marked, details: Details): Promise<void> {
  const id = newId();
  const sheet = { eye: forEye, ...lookOf(marked), shown: marked.shown, createdAt: details.createdAt };
  const text = encode(FileSchema, { sheet, strokes: marked.strokes });
  const thumbnail = await encodePng(markedDrawing({ ...marked, id }, THUMBNAIL, 1));
  await claims.during(id, async () => {
    try {
      await files.write(thumbnailFile(id), thumbnail);
      await files.write(strokesFile(id), text);
      await charts.put({ id, ...sheet, label: details.label, sizeBytes: text.length + thumbnail.length });
    } catch (error) {
      await files.remove(strokesFile(id), thumbnailFile(id));
      throw error;
    }
  });
  void requestPersistence();
}

/** Rejects if the strokes are missing or cannot be read: a blank chart in their place would say something false. */
export async function readChart(row: ChartRow): Promise<AmslerChart> {
  const file = decode(FileSchema, (await files.readText(strokesFile(row.id))) ?? '');
  if ('problem' in file) throw new Error(`${strokesFile(row.id)} is ${file.problem}`);
  return { ...row, strokes: file.data.strokes };
}

/** The strokes go first: while they exist they would be listed again, and once they have gone the rest is swept up. */
export async function removeChart({ id }: Pick<ChartRow, 'id'>): Promise<void> {
  await discardExports();
  await files.remove(strokesFile(id), thumbnailFile(id));
  await charts.remove(id);
}

/** Looks again, since a save, a delete or another tab may have got there first. */
async function mend(id: string): Promise<void> {
  const row = await charts.get(id);
  const text = await files.readText(strokesFile(id));
  if (text === null) return removeChart({ id });
  const file = decode(FileSchema, text);
  if (row || !('data' in file) || !file.data.sheet) return;
  const sizeBytes = text.length + ((await files.sizeBytes(thumbnailFile(id))) ?? 0);
  await charts.put({ id, ...file.data.sheet, label: null, sizeBytes });
}

/** As with a video, the strokes decide what exists: they get a row if theirs is lost, and a row without them goes. */
export async function loadCharts(): Promise<void> {
  const listed = new Set((await charts.load()).map(({ id }) => id));
  try {
    const names = new Set(await files.list('charts'));
    const found = [...names].flatMap((name) => /^charts\/([\da-f-]+)\./.exec(name)?.[1] ?? []);
    for (const id of new Set([...listed, ...found])) {
      if (!listed.has(id) || !names.has(strokesFile(id))) await claims.during(id, () => mend(id));
    }
  } catch {
    reportProblem({ kind: 'unreadable', name: 'charts' });
  }
}
