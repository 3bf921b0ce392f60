import * as v from 'valibot';
import { create } from 'zustand';

import { files } from '@/device/files/files';
import { createQueue } from '@/device/queue';
import { tabs } from '@/device/tabs';
import type { Eye } from '@/optics/eye';
import { clearProblems, reportProblem } from '@/storage/problems';
import { decode, encode } from '@/storage/rows';

import { type ChartWindow, withWindow } from '../chart/layout';
import { type Stroke, StrokeSchema } from '../chart/strokes';
import { EYES, type Look, lookOf } from '../preset';
import { SHEET_ENTRIES } from '../saved/charts';

const DraftSchema = v.object({ ...SHEET_ENTRIES, strokes: v.array(StrokeSchema) });

/** An eye's unsaved drawing. It has at least one stroke. */
export type Draft = v.InferOutput<typeof DraftSchema>;

export interface History {
  draft: Draft | null;
  undo: (Draft | null)[];
  redo: (Draft | null)[];
  /** It is left from an earlier visit, perhaps with another person. */
  earlier: boolean;
}

const fresh = (draft: Draft | null): History => ({ draft, undo: [], redo: [], earlier: draft !== null });
const fileOf = (eye: Eye) => `charts/draft-${eye}.json`;

export const useDrafts = create<Record<Eye, History>>(() => ({ L: fresh(null), R: fresh(null) }));

async function readDraft(eye: Eye): Promise<Draft | null> {
  const name = fileOf(eye);
  try {
    const text = await files.readText(name);
    if (text === null) return null;
    const file = decode(DraftSchema, text);
    if ('data' in file) return file.data;
    reportProblem({ kind: file.problem, name });
    await files.write(`charts/aside-${Date.now()}-${eye}.json`, text);
    await files.remove(name);
  } catch {
    reportProblem({ kind: 'unreadable', name });
  }
  return null;
}

export async function loadDrafts(): Promise<void> {
  useDrafts.setState({ L: fresh(await readDraft('L')), R: fresh(await readDraft('R')) });
}

// A tab that kept its own idea of a draft would write it over the other's strokes.
for (const eye of EYES) {
  tabs.on(fileOf(eye), async () => useDrafts.setState({ [eye]: fresh(await readDraft(eye)) }));
}

const waiting = new Set<Eye>();
const inTurn = createQueue();

async function write(eye: Eye): Promise<void> {
  waiting.delete(eye);
  const name = fileOf(eye);
  const { draft } = useDrafts.getState()[eye];
  try {
    // Checking every point again after each stroke would hold up the next one.
    await (draft ? files.write(name, encode(v.unknown(), draft)) : files.remove(name));
    tabs.tell(name);
    clearProblems((problem) => problem.name === name && problem.kind === 'writeFailed');
  } catch {
    reportProblem({ kind: 'writeFailed', name, retry: () => keep(eye) });
  }
}

/** Writes at once, since an app can be ended without notice. Changes made during a write share the next one. */
function keep(eye: Eye): void {
  if (waiting.has(eye)) return;
  waiting.add(eye);
  void inTurn(() => write(eye));
}

function change(eye: Eye, next: (history: History) => Omit<History, 'earlier'>): void {
  useDrafts.setState((drafts) => ({ [eye]: { ...next(drafts[eye]), earlier: false } }));
  keep(eye);
}

/** The eye that is being drawn for, and what it is being shown. */
export interface DrawingSession {
  eye: Eye;
  look: Look;
  part: ChartWindow;
}

/** What the full screen showed each eye in this visit, which may be more than fits beside the drawing controls. */
const staged: Record<Eye, ChartWindow[]> = { L: [], R: [] };

export function noteStaged(eye: Eye, part: ChartWindow): void {
  staged[eye] = withWindow(staged[eye], part);
}

/** Changes an eye's strokes. With `merge`, the change is undone together with the one before. Says if there was one. */
export function editStrokes(
  { eye, look, part }: DrawingSession,
  edit: (strokes: Stroke[]) => Stroke[],
  merge = false,
): boolean {
  const before = useDrafts.getState()[eye].draft;
  const strokes = edit(before?.strokes ?? []);
  if (strokes.length === (before?.strokes.length ?? 0)) return false;
  const createdAt = before?.createdAt ?? new Date().toISOString();
  const shown = [part, ...staged[eye]].reduce(withWindow, before?.shown ?? []);
  const draft = { ...lookOf(look), strokes, shown, createdAt };
  change(eye, (history) => ({
    draft: strokes.length > 0 ? draft : null,
    undo: merge ? history.undo : [...history.undo, before],
    redo: [],
  }));
  return true;
}

export const undo = (eye: Eye): void =>
  change(eye, (now) =>
    now.undo.length === 0
      ? now
      : { draft: now.undo.at(-1)!, undo: now.undo.slice(0, -1), redo: [...now.redo, now.draft] },
  );

export const redo = (eye: Eye): void =>
  change(eye, (now) =>
    now.redo.length === 0
      ? now
      : { draft: now.redo.at(-1)!, undo: [...now.undo, now.draft], redo: now.redo.slice(0, -1) },
  );

/** Once it is saved. Undo must not bring it back, since saved charts are behind the lock. */
export function dropDraft(eye: Eye): void {
  staged[eye] = [];
  change(eye, () => fresh(null));
}

/** Takes up a draft from an earlier visit. */
export const resumeDraft = (eye: Eye): void => change(eye, (history) => history);

/** On leaving the tool. The drafts stay, but whoever comes next cannot undo their way to what was cleared. */
export function leaveDrafts(): void {
  for (const eye of EYES) {
    staged[eye] = [];
    useDrafts.setState((drafts) => ({ [eye]: fresh(drafts[eye].draft) }));
  }
}
