import { useEffect, useRef, useState } from 'react';

import { useInForeground } from '@/device/useInForeground';
import { useLockOn } from '@/lock/lock';
import type { Point } from '@/optics/geometry';

import { holding, type Layout, WHOLE, withWindow } from '../chart/layout';
import { type AmslerPreset, isSameLook } from '../preset';
import { cellWithin } from './CellCursor';
import {
  type Draft,
  type DrawingSession,
  editStrokes,
  type History,
  isOn,
  leaveDrafts,
  useDrafts,
  useStaged,
} from './drafts';
import { beginTouch, createLiveSteps, type LiveSteps, type Nib, type Touch } from './pen';

/** After this long untouched, a screen that was left open has most likely passed to another person. */
const VISIT_GAP_MS = 30 * 60_000;
const LOOK_EVERY_MS = 5000;

/** Ends the visit on leaving the tool, or after a gap. The gap is read off the calendar, since timers stop in sleep. */
function useVisit(): void {
  const [drafts, staged, foreground] = [useDrafts(), useStaged(), useInForeground()];
  const touchedMs = useRef(0);
  useEffect(() => void (touchedMs.current = Date.now()), [drafts, staged]);
  useEffect(() => {
    const look = () => Date.now() - touchedMs.current > VISIT_GAP_MS && leaveDrafts();
    look();
    const timer = setInterval(look, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [foreground]);
  useEffect(() => leaveDrafts, []);
}

/** The drawing for the chosen eye, and the means to change it. */
export interface Sketch {
  session: DrawingSession;
  /** While drawing, it holds all that the person was shown. */
  layout: Layout;
  history: History;
  /** The draft that is on the chart. */
  draft: Draft | null;
  /** A draft from an earlier visit, or on another chart. Nothing is drawn or saved until the examiner has dealt with it. */
  pending: Draft | null;
  /** With the lock on, a draft from an earlier visit is someone's record like any other. */
  withheld: boolean;
  live: LiveSteps;
  nib: Nib;
  setNib(nib: Nib): void;
  /** All the cells can be drawn on, which does not make them shown. */
  whole: boolean;
  setWhole(whole: boolean): void;
  /** The cell that the buttons act on, while they are in use. */
  cell: Point | null;
  setCell(cell: Point | null): void;
  begin(): Touch;
  clear(): void;
}

/** `beside` is the chart as it stands beside its settings. That counts as shown only if the full screen was never used. */
export function useSketch(preset: AmslerPreset, beside: Layout, drawing: boolean): Sketch {
  useVisit();
  const { eye } = preset;
  const history = useDrafts((drafts) => drafts[eye]);
  const withheld = useLockOn() && history.earlier;
  const [live] = useState(createLiveSteps);
  const [nib, setNib] = useState<Nib>('distorted');
  const [whole, setWhole] = useState(false);
  const [cell, setCell] = useState<Point | null>(null);

  const draft = history.draft && !withheld && isSameLook(history.draft, preset) ? history.draft : null;
  const staged = useStaged().flatMap((showing) => (isOn(showing, eye, preset) ? showing.part : []));
  const known = staged.reduce(withWindow, draft?.shown ?? []);
  const shown = known.length > 0 ? known : withWindow([], beside);
  const layout = drawing ? holding(beside, whole ? [WHOLE] : shown) : beside;

  const session = { eye, look: preset, shown, part: layout };
  return {
    session,
    layout,
    history,
    draft,
    pending: history.earlier || !draft ? history.draft : null,
    withheld,
    live,
    nib,
    setNib,
    whole,
    setWhole,
    cell: cell && cellWithin(layout, cell),
    setCell,
    begin: () => beginTouch(session, nib, live),
    clear: () => void editStrokes(session, () => []),
  };
}
