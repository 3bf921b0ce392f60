import { create } from 'zustand';

import { type Eye, EYES } from '@/optics/eye';
import { type Draft, onDraftChanged, readDraft, writeDraft } from '@/storage/drafts';
import { createSaver } from '@/storage/problems';

import { type ChartWindow, withWindow } from '../chart/layout';
import type { Stroke } from '../chart/strokes';
import { isSameLook, type Look, lookOf } from '../preset';

export type { Draft };

export interface History {
  draft: Draft | null;
  undo: (Draft | null)[];
  redo: (Draft | null)[];
  /** It is left from an earlier visit, perhaps with another person. */
  earlier: boolean;
}

const fresh = (draft: Draft | null): History => ({ draft, undo: [], redo: [], earlier: draft !== null });

export const useDrafts = create<Record<Eye, History>>(() => ({ L: fresh(null), R: fresh(null) }));

export async function loadDrafts(): Promise<void> {
  useDrafts.setState({ L: fresh(await readDraft('L')), R: fresh(await readDraft('R')) });
}

// A tab that kept its own idea of a draft would write it over the other's strokes.
onDraftChanged(async (eye) => useDrafts.setState({ [eye]: fresh(await readDraft(eye)) }));

const saverFor = (eye: Eye) => createSaver(`draft/${eye}`, () => writeDraft(eye, useDrafts.getState()[eye].draft));
/** Called for each change, since an app can be ended without notice. */
const save = { L: saverFor('L'), R: saverFor('R') };

function change(eye: Eye, next: (history: History) => Omit<History, 'earlier'>): void {
  useDrafts.setState((drafts) => ({ [eye]: { ...next(drafts[eye]), earlier: false } }));
  void save[eye]();
}

/** The eye that is being drawn for, and its chart. */
export interface DrawingSession {
  eye: Eye;
  look: Look;
  /** The parts that the person was shown. */
  shown: ChartWindow[];
  /** The part that can be drawn on. */
  part: ChartWindow;
}

interface Staged {
  eye: Eye;
  look: Look;
  part: ChartWindow;
}

/** What the full screen has shown in this visit. */
export const useStaged = create<Staged[]>(() => []);

export const isOn = (staged: Staged, eye: Eye, look: Look): boolean =>
  staged.eye === eye && isSameLook(staged.look, look);

export function noteStaged(eye: Eye, look: Look, part: ChartWindow): void {
  useStaged.setState((staged) => [...staged, { eye, look, part }], true);
  const { draft, earlier } = useDrafts.getState()[eye];
  if (!draft || earlier || !isSameLook(draft, look)) return;
  const shown = withWindow(draft.shown, part);
  if (shown !== draft.shown) change(eye, (history) => ({ ...history, draft: { ...draft, shown } }));
}

/** Changes an eye's strokes. With `merge`, the change is undone together with the one before. Says if there was one. */
export function editStrokes(
  { eye, look, shown }: DrawingSession,
  edit: (strokes: Stroke[]) => Stroke[],
  merge = false,
): boolean {
  const before = useDrafts.getState()[eye].draft;
  const strokes = edit(before?.strokes ?? []);
  if (strokes.length === (before?.strokes.length ?? 0)) return false;
  const createdAt = before?.createdAt ?? new Date().toISOString();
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

/** Once it is saved or discarded. Undo must not bring it back, since saved charts are behind the lock. */
export function dropDraft(eye: Eye, look: Look): void {
  // What this visit has shown belongs to the drawing that comes next, if this one is from an earlier visit.
  if (!useDrafts.getState()[eye].earlier)
    useStaged.setState((all) => all.filter((staged) => !isOn(staged, eye, look)), true);
  change(eye, () => fresh(null));
}

/** Takes up a draft from an earlier visit. */
export const resumeDraft = (eye: Eye): void => change(eye, (history) => history);

/** At the end of a visit. The drafts stay, but whoever comes next cannot undo their way to what was cleared. */
export function leaveDrafts(): void {
  useStaged.setState([], true);
  for (const eye of EYES) {
    useDrafts.setState((drafts) => ({ [eye]: fresh(drafts[eye].draft) }));
  }
}
