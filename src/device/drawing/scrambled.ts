/** The browser answers with noise when a page reads a canvas, as Firefox does to resist fingerprinting. */
export class ScrambledError extends Error {}

/** For a `catch` round a thumbnail, which an item can do without. */
export function noneIfScrambled(error: unknown): null {
  if (error instanceof ScrambledError) return null;
  throw error;
}
