/** A page cannot change the screen's brightness. */
export const FullBrightness = (): null => null;
