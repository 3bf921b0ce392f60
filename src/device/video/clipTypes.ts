import type { Size } from '@/optics/geometry';

import type { Surface } from '../drawing/surface';

export type ClipFormat = 'mp4' | 'webm' | 'gif';

/** Frames to be written at an even rate. */
export interface Clip {
  size: Size;
  framesS: number;
  count: number;
  /** Paints the frames with these numbers in turn, each over the one before. */
  frames(numbers: number[]): AsyncIterable<Pick<Surface, 'rgba' | 'element'>>;
  /** A part of a private video whose sound goes with them. A GIF has none. */
  sound?: { name: string; fromS: number; toS: number };
  /** Told of each frame that has been written. What it throws stops the work. */
  onWritten(count: number): void;
}

/** The browser has no codec for the sound. */
export class SoundError extends Error {}

export const allFrames = ({ count }: Clip): number[] => Array.from({ length: count }, (_, number) => number);
