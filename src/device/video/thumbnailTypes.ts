import type { LooseFile } from '../files/filesTypes';

export interface Inspected {
  durationS: number;
  /** A small JPEG. */
  thumbnail: LooseFile | null;
}

export const THUMBNAIL_PX = 240;
export const LOAD_TIMEOUT_MS = 8000;

/** A second in, the camera has found its exposure. */
export const thumbnailTimeS = (durationS: number): number => Math.min(1, durationS / 2);
