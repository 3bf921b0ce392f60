import { clamp, type Point, type Size } from './geometry';

/** A part of an upright picture, in shares of its width and height from its top left. */
export interface Crop extends Point {
  width: number;
  height: number;
}

export const UNCROPPED: Crop = { x: 0, y: 0, width: 1, height: 1 };
const SMALLEST_SIDE = 0.05;

/** What a digital zoom of this factor shows. */
export function middleOf(zoom: number): Crop {
  const side = 1 / zoom;
  return { x: (1 - side) / 2, y: (1 - side) / 2, width: side, height: side };
}

/** Moves it as far as the picture allows. */
export const moved = (crop: Crop, by: Point): Crop => ({
  ...crop,
  x: clamp(crop.x + by.x, 0, 1 - crop.width),
  y: clamp(crop.y + by.y, 0, 1 - crop.height),
});

/** Moves one corner, named by the signs of its place from the centre. The opposite one stays. */
export function stretched(crop: Crop, corner: Point, by: Point): Crop {
  function along(start: number, length: number, side: number, change: number) {
    const end = start + length;
    if (side > 0) return [start, clamp(length + change, SMALLEST_SIDE, 1 - start)];
    const from = clamp(start + change, 0, end - SMALLEST_SIDE);
    return [from, end - from];
  }
  const [x, width] = along(crop.x, crop.width, corner.x, by.x);
  const [y, height] = along(crop.y, crop.height, corner.y, by.y);
  return { x, y, width, height };
}

/** In whole pixels of a picture. It is rounded inwards to even ones, since a video has one colour for two pixels. */
export function inPixels(crop: Crop, { widthPx, heightPx }: Size): Crop {
  function along(start: number, length: number, wholePx: number) {
    const fromPx = Math.min(2 * Math.ceil((start * wholePx) / 2 - 1e-6), wholePx - 2);
    return [fromPx, Math.max(2, 2 * Math.floor((Math.min(1, start + length) * wholePx) / 2 + 1e-6) - fromPx)];
  }
  const [x, width] = along(crop.x, crop.width, widthPx);
  const [y, height] = along(crop.y, crop.height, heightPx);
  return { x: Math.max(0, x), y: Math.max(0, y), width, height };
}

export const sizeOfCrop = (crop: Crop, { widthPx, heightPx }: Size): Size => ({
  widthPx: crop.width * widthPx,
  heightPx: crop.height * heightPx,
});

/** The largest size of this shape that the room holds. */
export function fitted(shape: Size, room: Size): Size {
  const scale = Math.min(room.widthPx / shape.widthPx, room.heightPx / shape.heightPx);
  return { widthPx: shape.widthPx * scale, heightPx: shape.heightPx * scale };
}
