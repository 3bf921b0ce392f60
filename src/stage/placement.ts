// Where the stage's words, controls and camera preview stand: always beside the target, never over it.
import type { Point, ScreenGeometry, Size } from '@/optics/geometry';
import type { Scene } from '@/stimulus/scene';

/** A rectangle in px from the screen's top left corner, in every language. */
export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Kept free round a target, and inside the safe area's edge. */
export const CLEARANCE_PX = 8;
export const PANEL_WIDTH_PX = 460;
const PANEL_HEIGHT_PX = 330;
const CUE_LENGTH_PX = 340;

/** A box of this size whose centre is `offset` from the screen's. */
export function centredBox(screen: Size, { widthPx, heightPx }: Size, offset: Point = { x: 0, y: 0 }): Box {
  const [left, top] = [(screen.widthPx - widthPx) / 2 + offset.x, (screen.heightPx - heightPx) / 2 + offset.y];
  return { left, top, width: widthPx, height: heightPx };
}

/** The bands across the safe area, from the top, and then those down it, from the left, that cross no box. */
export function clearAreas(geometry: ScreenGeometry, avoid: Box[]): Box[] {
  const safe = centredBox(geometry, {
    widthPx: geometry.widthPx - 2 * (geometry.insetXPx + CLEARANCE_PX),
    heightPx: geometry.heightPx - 2 * (geometry.insetYPx + CLEARANCE_PX),
  });
  function bands(start: 'top' | 'left', length: 'height' | 'width'): Box[] {
    const starts = [safe[start], ...avoid.map((box) => box[start] + box[length] + CLEARANCE_PX)];
    return [...new Set(starts)]
      .sort((a, b) => a - b)
      .flatMap((from) => {
        const ahead = avoid.filter((box) => box[start] + box[length] + CLEARANCE_PX > from);
        const to = Math.min(safe[start] + safe[length], ...ahead.map((box) => box[start] - CLEARANCE_PX));
        return to > from ? { ...safe, [start]: from, [length]: to - from } : [];
      });
  }
  return [...bands('top', 'height'), ...bands('left', 'width')];
}

const targetBoxes = (geometry: ScreenGeometry, sizePx: number, places: Point[]) =>
  places.map((place) => centredBox(geometry, { widthPx: sizePx, heightPx: sizePx }, place));

const clearOfTargetAt = (geometry: ScreenGeometry, sizePx: number, places: Point[]) =>
  clearAreas(geometry, targetBoxes(geometry, sizePx, places));

/** The areas that the target never enters. A pattern has no target, so it leaves the whole screen. */
export function clearOfPath({ target, extent }: Scene, geometry: ScreenGeometry): Box[] {
  if (target?.stops) return clearOfTargetAt(geometry, target.sizePx, target.stops);
  return clearAreas(geometry, target && extent ? [centredBox(geometry, extent)] : []);
}

/** How much of an area the panel can use, in px². */
const usable = ({ width, height }: Box, textScale: number) =>
  Math.min(width, PANEL_WIDTH_PX) * Math.min(height, PANEL_HEIGHT_PX * textScale);

/** The area that suits the panel best. Of two equals it is the lower, or the one on the right, under the thumb. */
export function roomiest(areas: Box[], textScale: number): Box | undefined {
  const most = Math.max(...areas.map((area) => usable(area, textScale)));
  const best = areas.filter((area) => usable(area, textScale) > most - 1);
  return best.findLast(({ width }) => Math.abs(width - best[0].width) < 1);
}

/** The height of a written cue whose words are `lengthPx` long at the usual size, in an area of this width. */
export const cueHeightPx = (lengthPx: number, widthPx: number, textScale: number): number =>
  8 + 23 * textScale * Math.ceil((lengthPx * textScale) / widthPx);

/** The width that a long word needs. */
export const WORD_PX = 130;

export const holdsCue = ({ width, height }: Box, lengthPx: number, textScale: number): boolean =>
  width >= WORD_PX * textScale && height >= cueHeightPx(lengthPx, width, textScale);

interface Places {
  /** Undefined while the target's path leaves no room for it. */
  panel: Box | undefined;
  cue: Box | undefined;
}

/** `atS` is the time of the pause, or of the latest cue. */
export function placesFor(
  scene: Scene,
  geometry: ScreenGeometry,
  { stopped, atS, textScale }: { stopped: boolean; atS: number; textScale: number },
): Places {
  const always = clearOfPath(scene, geometry);
  const now = scene.target ? clearOfTargetAt(geometry, scene.target.sizePx, [scene.positionAt(atS)]) : always;
  const cue = [...always, ...now].find((area) => holdsCue(area, CUE_LENGTH_PX, textScale));
  const atLeast = (widthPx: number, heightPx: number) =>
    always.filter(({ width, height }) => width >= widthPx * textScale && height >= heightPx * textScale);

  if (!stopped) {
    const roomy = atLeast(WORD_PX, 110).filter((area) => usable(area, textScale) >= 40_000 * textScale);
    return { cue, panel: roomiest(roomy, textScale) };
  }
  // Between the stops if it fits there, so that it stays under the finger that steps through them.
  const steady = scene.target?.stops ? atLeast(240, 190) : [];
  return { cue, panel: roomiest(steady, textScale) ?? roomiest(now, textScale) };
}

/** The areas that a stopped stage leaves free, of both its target and its panel. */
export function clearWhenStopped(
  scene: Scene,
  geometry: ScreenGeometry,
  when: { atS: number; textScale: number },
): Box[] {
  const { target } = scene;
  const taken = target ? targetBoxes(geometry, target.sizePx, target.stops ?? [scene.positionAt(when.atS)]) : [];
  const area = placesFor(scene, geometry, { ...when, stopped: true }).panel;
  if (!area) return clearAreas(geometry, taken);
  const [width, height] = [
    Math.min(area.width, PANEL_WIDTH_PX),
    Math.min(area.height, PANEL_HEIGHT_PX * when.textScale),
  ];
  const panel = { left: area.left + (area.width - width) / 2, top: area.top + area.height - height, width, height };
  const free = clearAreas(geometry, [...taken, panel]).filter(
    (box) => Math.min(box.width, box.height) >= 2 * CLEARANCE_PX,
  );
  return free.length > 0 ? free : clearAreas(geometry, taken);
}
