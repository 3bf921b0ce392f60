import type { Size } from '@/optics/geometry';

/** What tells one screen from another. Rotation and window size do not change it. */
export interface ScreenId {
  shortPx: number;
  longPx: number;
  ratio: number;
}

export interface Display {
  /** The scale assumed until the user calibrates. */
  nominalPxPerMm: number;
  /** The user's text size, where text does not follow it by itself. */
  textScale: number;
  /** It is used with a mouse and a keyboard rather than by touch. */
  desktop: boolean;
  screen(): ScreenId;
  /** The size that a full-screen stimulus gets when it is started from a window of this size. */
  stageSize(window: Size): Size;
  isPinchZoomed(): boolean;
  onChange(listener: (change: { otherMonitor: boolean }) => void): () => void;
}
