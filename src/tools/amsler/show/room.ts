import type { ScreenGeometry } from '@/optics/geometry';
import { type Box, centredBox, CLEARANCE_PX, clearAreas, cueHeightPx, WORD_PX } from '@/stage/placement';
import { MARK_PX } from '@/stage/RecordingCorner';
import { LARGE_TEXT_SCALE } from '@/ui/useLayout';

import { onStage } from '../chart/layout';

/** The longest question in any language, at the usual size. */
export const QUESTION_LENGTH_PX = 680;
/** Larger words would take most of a phone's chart. The controls have the question at full size. */
export const questionScale = (textScale: number): number => Math.min(textScale, LARGE_TEXT_SCALE);

/** What stands beside the chart: the controls, with their details or without, a question, or the recording's mark. */
export type Beside = 'details' | 'controls' | 'question' | 'mark' | null;

function roomFor(beside: NonNullable<Beside>, widthPx: number, textScale: number): { underPx: number; sidePx: number } {
  const scale = questionScale(textScale);
  return {
    details: { underPx: 220 * scale, sidePx: 270 * scale },
    controls: { underPx: 120 * textScale, sidePx: 220 * scale },
    question: {
      underPx: cueHeightPx(QUESTION_LENGTH_PX, widthPx, scale),
      sidePx: WORD_PX * scale,
    },
    mark: { underPx: MARK_PX, sidePx: MARK_PX },
  }[beside];
}

/**
 * Insets that leave room for something beside the chart. Anything laid over it would look like a missing area, so it
 * gives up outer rows or columns instead, whichever keeps more cells. Its dot stays where it is.
 */
export function leavingRoom(geometry: ScreenGeometry, beside: Beside, textScale: number): ScreenGeometry {
  if (!beside) return geometry;
  const { widthPx, heightPx, insetXPx, insetYPx } = geometry;
  const { underPx, sidePx } = roomFor(beside, widthPx - 2 * (insetXPx + CLEARANCE_PX), textScale);
  const under = { ...geometry, insetYPx: insetYPx + underPx + 2 * CLEARANCE_PX };
  const aside = { ...geometry, insetXPx: insetXPx + sidePx + 2 * CLEARANCE_PX };
  function cellsIn(room: ScreenGeometry) {
    const { columns, rows, cellPx } = onStage(room);
    const fits = Math.min(widthPx / 2 - room.insetXPx, heightPx / 2 - room.insetYPx) >= cellPx;
    return fits ? columns * rows : 0;
  }
  const [cellsUnder, cellsAside] = [cellsIn(under), cellsIn(aside)];
  return cellsAside > cellsUnder || (cellsUnder === 0 && widthPx > heightPx) ? aside : under;
}

/** The areas of a screen that the chart leaves free, when it is drawn within `room`. */
export function clearOfChart(screen: ScreenGeometry, room: ScreenGeometry): Box[] {
  const { columns, rows, cellPx } = onStage(room);
  return clearAreas(screen, [centredBox(screen, { widthPx: columns * cellPx, heightPx: rows * cellPx })]);
}
