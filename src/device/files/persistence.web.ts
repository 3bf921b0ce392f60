let answer: Promise<boolean> | undefined;

/** Asks once while the page is open, since Firefox puts the question to the user. Plain HTTP has nobody to ask. */
export const requestPersistence = (): Promise<boolean> =>
  (answer ??= navigator.storage?.persist?.().catch(() => false) ?? Promise.resolve(false));
