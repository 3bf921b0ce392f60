/** A browser does not tell. There, every stimulus can be paused from the keyboard, which brings its controls back. */
export function useScreenReader(): boolean {
  return false;
}
