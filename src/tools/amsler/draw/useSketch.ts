import { useEffect, useState } from 'react';

import { useLockOn } from '@/lock/lock';
import type { Point } from '@/optics/geometry';

import type { Layout } from '../chart/layout';
import type { AmslerPreset } from '../preset';
import { cellWithin } from './CellCursor';
import { type Draft, editStrokes, type History, leaveDrafts, type DrawingSession, useDrafts } from './drafts';
import { beginTouch, createLiveSteps, type LiveSteps, type Nib, type Touch } from './pen';

/** The drawing for the chosen eye, and the means to change it. */
export interface Sketch {
  session: DrawingSession;
  history: History;
  /** The draft, unless the lock withholds it. */
  draft: Draft | null;
  /** With the lock on, a draft from an earlier visit is someone's record like any other. */
  withheld: Draft | null;
  live: LiveSteps;
  nib: Nib;
  setNib(nib: Nib): void;
  /** The cell that the buttons act on, while they are in use. */
  cell: Point | null;
  setCell(cell: Point | null): void;
  begin(): Touch;
  clear(): void;
}

export function useSketch(preset: AmslerPreset, layout: Layout): Sketch {
  const history = useDrafts((drafts) => drafts[preset.eye]);
  const withhold = useLockOn() && history.earlier;
  const [live] = useState(createLiveSteps);
  const [nib, setNib] = useState<Nib>('distorted');
  const [cell, setCell] = useState<Point | null>(null);
  useEffect(() => leaveDrafts, []);

  const session = { eye: preset.eye, look: preset, part: layout };
  return {
    session,
    history,
    draft: withhold ? null : history.draft,
    withheld: withhold ? history.draft : null,
    live,
    nib,
    setNib,
    cell: cell && cellWithin(layout, cell),
    setCell,
    begin: () => beginTouch(session, nib, live),
    clear: () => void editStrokes(session, () => []),
  };
}
