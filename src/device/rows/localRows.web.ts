// Format 1 kept a browser's rows in localStorage, which reaches the disk seconds after it is changed.
import type { Row } from './rowTableTypes';

const PREFIX = 'eyekit/';
/** Set after the rows have been removed, so it is on the disk only if their removal is. */
const EMPTIED = 'eyekit-rows-moved';

const keysUnder = (prefix: string) => Object.keys(localStorage).filter((key) => key.startsWith(PREFIX + prefix));

export const localRows = {
  names: (prefix: string): string[] => keysUnder(prefix).map((key) => key.slice(PREFIX.length)),
  read: (names: string[]): Row[] =>
    names.flatMap((name): Row[] => {
      const text = localStorage.getItem(PREFIX + name);
      return text === null ? [] : [[name, text]];
    }),
  remove: (names: string[]): void => names.forEach((name) => localStorage.removeItem(PREFIX + name)),
  wasEmptied: (): boolean => localStorage.getItem(EMPTIED) !== null,
  noteEmptied(): void {
    try {
      localStorage.setItem(EMPTIED, 'yes');
    } catch {
      // Another page of this site has filled it. The next start tries again.
    }
  },
};
