/** Enough to tell two labels apart, in three lines of a phone's list. */
const SHORT_LENGTH = 80;

/**
 * Users' text, made safe to show among the app's own words: on one line, and without the marks that would turn round
 * whatever follows. What is stored stays as it came.
 */
export const plainLabel = (text: string): string =>
  text
    .replace(/[\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** The same, cut in the middle: names that are alike often differ only at the end. */
export function shortLabel(text: string, length = SHORT_LENGTH): string {
  const characters = [...plainLabel(text)];
  if (characters.length <= length) return characters.join('');
  const end = Math.floor(length / 4);
  return `${characters.slice(0, length - end - 1).join('')}…${characters.slice(-end).join('')}`;
}
