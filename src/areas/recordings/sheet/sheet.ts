// How a sheet is laid out, and how it is adjusted.
import { type Crop, moved } from '@/optics/crop';
import type { Sheet } from '@/storage/recordings';
import { type Position, POSITIONS } from '@/tools/gaze/positions';

/** From the top left as the examiner sees the person, in every language: their right is on the left. */
export const ROWS: Position[][] = [-1, 0, 1].map((row) =>
  POSITIONS.filter(({ y }) => y === row).sort((a, b) => b.x - a.x),
);

const SAME_SIZE = 1e-9;

/**
 * Gives one position's frame a new crop. The others move as far if `together`. A new size is always everyone's, so
 * that the nine pictures keep one scale.
 */
export function withCrop(sheet: Sheet, name: string, crop: Crop, together: boolean): Sheet {
  const before = sheet[name].crop;
  const resized = Math.hypot(crop.width - before.width, crop.height - before.height) > SAME_SIZE;
  if (!together && !resized) return { ...sheet, [name]: { ...sheet[name], crop } };
  const by = { x: crop.x - before.x, y: crop.y - before.y };
  return Object.fromEntries(
    Object.entries(sheet).map(([other, frame]) => [
      other,
      { ...frame, crop: moved({ ...frame.crop, width: crop.width, height: crop.height }, by) },
    ]),
  );
}

/** All the frames' crops are of this one's size. */
export const sharedCrop = (sheet: Sheet): Crop | undefined => Object.values(sheet)[0]?.crop;
