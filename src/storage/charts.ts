import * as v from 'valibot';

import { files } from '@/device/files/files';

import { SHEET_ENTRIES, type Stroke, StrokeSchema } from './chartFormat';
import { createCollection } from './collection';
import { decode, encode } from './format';

const SheetSchema = v.object({ eye: v.picklist(['L', 'R']), ...SHEET_ENTRIES });

const RowSchema = v.object({
  id: v.string(),
  ...SheetSchema.entries,
  label: v.nullable(v.string()),
  sizeBytes: v.number(),
});

/** `sheet` stands in for a row that is lost. */
const FileSchema = v.object({ sheet: v.optional(SheetSchema), strokes: v.array(StrokeSchema) });

export type ChartRow = v.InferOutput<typeof RowSchema>;

const strokesFile = (id: string) => `charts/${id}.json`;
export const thumbnailFile = (id: string): string => `charts/${id}.png`;

async function rowFor(id: string): Promise<ChartRow | null> {
  const text = (await files.readText(strokesFile(id))) ?? '';
  const file = decode(FileSchema, text);
  if (!('data' in file) || !file.data.sheet) return null;
  const sizeBytes = text.length + ((await files.sizeBytes(thumbnailFile(id))) ?? 0);
  return { id, ...file.data.sheet, label: null, sizeBytes };
}

export const charts = createCollection<ChartRow>({
  name: 'chart',
  schema: RowSchema,
  personal: true,
  files: {
    folders: ['charts'],
    id: /^(?!draft-|aside-)/,
    main: /^charts\/[^.]+\.json$/,
    namedBy: ({ id }) => [strokesFile(id)],
    rowFor,
  },
});

/** `thumbnail` is a PNG, if one could be made. Rejects if storage fails. */
export async function addChart(
  row: Omit<ChartRow, 'sizeBytes'>,
  strokes: Stroke[],
  thumbnail: Uint8Array | null,
): Promise<void> {
  const text = encode(FileSchema, { sheet: row, strokes });
  await charts.add({ ...row, sizeBytes: text.length + (thumbnail?.length ?? 0) }, [
    ...(thumbnail ? [{ name: thumbnailFile(row.id), put: (name: string) => files.write(name, thumbnail) }] : []),
    { name: strokesFile(row.id), put: (name) => files.write(name, text) },
  ]);
}

/** Rejects if they are missing or cannot be read: a blank chart in their place would say something false. */
export async function readStrokes(id: string): Promise<Stroke[]> {
  const file = decode(FileSchema, (await files.readText(strokesFile(id))) ?? '');
  if ('problem' in file) throw new Error(`${strokesFile(id)} is ${file.problem}`);
  return file.data.strokes;
}
