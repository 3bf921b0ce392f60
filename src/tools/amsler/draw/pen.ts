import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { clamp, type Point } from '@/optics/geometry';

import { holds } from '../chart/layout';
import { finishStroke, isRubbed, type Kind, type Stroke, strokeOf } from '../chart/strokes';
import { type DrawingSession, editStrokes, undo } from './drafts';

export type Nib = Kind | 'erase';

/** The steps of the stroke under the finger, each from one point to the next. Only its own sheet follows them. */
export type LiveSteps = UseBoundStore<StoreApi<Stroke[]>>;

export const createLiveSteps = (): LiveSteps => create<Stroke[]>(() => []);

/** A stroke that goes on is kept in pieces, so that it stays cheap to follow and little of it is ever unwritten. */
const PIECE_POINTS = 240;

/** One touch, from landing to lifting. Points are in cells from the dot. */
export interface Touch {
  moveTo(point: Point): void;
  lift(): void;
  /** The system took the touch away. A line is kept, but a landing alone was not meant as a tap. */
  cancel(): void;
  /** It was a resting hand, so nothing of it is kept. */
  discard(): void;
}

/** All that the touch does goes to the eye that it began on, and is undone in one step. */
export function beginTouch(session: DrawingSession, nib: Nib, live: LiveSteps): Touch {
  const { columns, rows } = session.part;
  let path: Point[] = [];
  let edited = false;
  const edit = (change: (strokes: Stroke[]) => Stroke[]) =>
    void (edited = editStrokes(session, change, edited) || edited);

  function discard() {
    live.setState([], true);
    if (edited) undo(session.eye);
  }

  if (nib === 'erase') {
    return {
      moveTo(point) {
        const from = path[0] ?? point;
        path = [point];
        edit((strokes) => strokes.filter((stroke) => !isRubbed(stroke, from, point)));
      },
      lift() {},
      cancel() {},
      discard,
    };
  }

  const finish = (minPoints = 1) => {
    const stroke = path.length >= minPoints && finishStroke(nib, path);
    path = [];
    if (stroke) edit((strokes) => [...strokes, stroke]);
    live.setState([], true);
  };
  const extend = (point: Point) => {
    const step = strokeOf(nib, [path.at(-1) ?? point, point]);
    path.push(point);
    live.setState((steps) => [...steps, step], true);
  };

  return {
    moveTo(point) {
      if (holds(session.part, point)) {
        if (path.length >= PIECE_POINTS) {
          const last = path.at(-1)!;
          finish();
          extend(last);
        }
        extend(point);
      } else if (path.length > 0) {
        // The line ends at the edge. Following the finger along it would mark cells that nobody pointed to.
        extend({ x: clamp(point.x, -columns / 2, columns / 2), y: clamp(point.y, -rows / 2, rows / 2) });
        finish();
      }
    },
    lift: () => finish(),
    cancel: () => finish(2),
    discard,
  };
}
