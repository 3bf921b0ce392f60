// A browser moves pictures on the thread that also renders the page and starts a camera. A phone has a thread for them.

let warnings = 0;

/** Warns that this thread will be too busy for some frames, until the function that it returns is called. */
export function expectStalls(): () => void {
  warnings++;
  return () => void warnings--;
}

export const stallsExpected = (): boolean => warnings > 0;
