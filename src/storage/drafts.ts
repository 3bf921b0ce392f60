import * as v from 'valibot';

import { files } from '@/device/files/files';
import type { Eye } from '@/optics/eye';

import { SHEET_ENTRIES, StrokeSchema } from './chartFormat';
import { createCollection, type Item } from './collection';
import { decode, encode, IsoDate, isLaterThanFormat1, NewerDataError } from './format';
import { reportProblem } from './problems';
import { onRowsChanged } from './rowNews';

const DraftSchema = v.object({ ...SHEET_ENTRIES, strokes: v.array(StrokeSchema) });

/** An eye's unsaved Amsler drawing. */
export type Draft = v.InferOutput<typeof DraftSchema>;

const idOf = (eye: Eye) => `draft-${eye}`;
const eyeOf = (id: string) => id.slice(-1) as Eye;
const fileOf = (id: string) => `charts/${id}.json`;

/** Null if there is none. One that cannot be understood is reported and set aside; a newer one is left, and rejects. */
async function readFile(eye: Eye): Promise<Draft | null> {
  const name = fileOf(idOf(eye));
  const text = await files.readText(name);
  if (text === null) return null;
  const file = decode(DraftSchema, text);
  if ('data' in file) return file.data;
  reportProblem({ kind: file.problem, name });
  if (file.problem === 'newer') throw new NewerDataError(name);
  await files.write(`charts/aside-${Date.now()}-${eye}.json`, text);
  await files.remove(name);
  return null;
}

const unlessNewer = (error: unknown): null => {
  if (error instanceof NewerDataError) return null;
  throw error;
};

export const drafts = createCollection<Item>({
  name: 'draft',
  schema: v.object({ id: v.string(), createdAt: IsoDate }),
  personal: true,
  files: {
    folders: ['charts'],
    id: /^draft-[LR]$/,
    main: /^charts\/[^.]+\.json$/,
    namedBy: ({ id }) => [fileOf(id)],
    async rowFor(id) {
      const draft = await readFile(eyeOf(id)).catch(unlessNewer);
      return draft && { id, createdAt: draft.createdAt };
    },
  },
});

/** Version 1.0 sets a draft aside for having a later format. */
async function takeBack(eye: Eye): Promise<Draft | null> {
  for (const name of (await files.list('charts', 'aside-'))
    .filter((aside) => aside.endsWith(`-${eye}.json`))
    .sort()
    .reverse()) {
    const text = (await files.readText(name)) ?? '';
    const file = decode(DraftSchema, text);
    if (!('data' in file) || !isLaterThanFormat1(text)) continue;
    await files.write(fileOf(idOf(eye)), text);
    await files.remove(name);
    return file.data;
  }
  return null;
}

/** Null if there is none that can be used. Never rejects: trouble is reported. */
export async function readDraft(eye: Eye): Promise<Draft | null> {
  try {
    return (await readFile(eye)) ?? (await takeBack(eye));
  } catch (error) {
    if (!(error instanceof NewerDataError)) reportProblem({ kind: 'unreadable', name: fileOf(idOf(eye)) });
    return null;
  }
}

const writing = new Set<string>();

/** Replaces an eye's draft, or with null removes it. Rejects if storage fails. */
export function writeDraft(eye: Eye, draft: Draft | null): Promise<void> {
  const id = idOf(eye);
  async function write() {
    // Without a row, nothing says that the file is this version's own.
    if (!(await drafts.get(id))) await readFile(eye);
    if (!draft) return drafts.remove(id);
    // Checking every point again after each stroke would hold up the next one.
    await files.write(fileOf(id), encode(v.unknown(), draft));
    await drafts.put({ id, createdAt: draft.createdAt });
  }
  return drafts.whileWriting(id, () => {
    writing.add(id);
    return write().finally(() => writing.delete(id));
  });
}

/** Calls back when a draft is changed other than by `writeDraft` in this tab, such as by another tab or a restore. */
export function onDraftChanged(listener: (eye: Eye) => void): void {
  const changed = (id: string) => !writing.has(id) && listener(eyeOf(id));
  drafts.onAddOrRemove(changed);
  onRowsChanged((names) => names.forEach((name) => name.startsWith('draft/') && changed(name.slice('draft/'.length))));
}
