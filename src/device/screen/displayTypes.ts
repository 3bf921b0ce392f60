import type { Size } from '@/optics/geometry';

/** What tells one screen from another. Rotation and window size do not change it. */
export interface ScreenId {
  shortPx: number;
  longPx: number;
  ratio: number;
}

/** What makes a px another size than it was calibrated at: a pinch, Safari's page zoom, or a phone's "Desktop site". */
export type Zoom = 'zoomed' | 'pageZoom' | 'desktopSite';

export type ScaleChange = 'otherMonitor' | 'screenChanged';

export interface Display {
  /** The scale assumed until the user calibrates. */
  nominalPxPerMm: number;
  /** The user's text size, where text does not follow it by itself. */
  textScale: number;
  /** It is used with a mouse and a keyboard rather than by touch. */
  desktop: boolean;
  screen(): ScreenId;
  /** The browser gives its window's sides for the screen's, as Firefox and Safari do to resist fingerprinting. */
  hidesScreen(): boolean;
  /** The size that a stimulus gets when it is started from a window of this size. It may get only that window. */
  fullScreenSize(window: Size): Size;
  zoom(): Zoom | null;
  /** The listener is told of a change of scale that neither `screen` nor `zoom` will show. */
  onChange(listener: (unseen: ScaleChange | null) => void): () => void;
}
