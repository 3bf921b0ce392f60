import type { Drawing } from './painter';
import { type Caption, createSurface } from './surface';

export type { Caption };

/** A drawing as a PNG of one pixel for each px, with captions in the system's font. A browser may reject with ScrambledError. */
export async function encodePng(drawing: Omit<Drawing, 'key'>, captions: Caption[] = []): Promise<Uint8Array> {
  const surface = createSurface(drawing);
  try {
    surface.paint((painter) => drawing.paint(painter));
    captions.forEach(surface.write);
    return surface.png();
  } finally {
    surface.release();
  }
}
