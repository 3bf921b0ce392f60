// How what is typed in a search is compared with words.

/** Case, accents, full-width forms, Arabic-Indic digits and invisible marks make no difference to a search. */
export const folded = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u064b-\u065f\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) & 15))
    .toLowerCase();

export const wordsOf = (text: string): string[] => text.split(/[\s,.;:/()[\]_·，、،–-]+/).filter(Boolean);

/** A letter or two is inside most words, so it has to start one. A Chinese or Japanese character is a word. */
export const isLong = (wanted: string): boolean => wanted.length > 2 || wanted > '\u2e80';
export const isIn = (word: string, wanted: string): boolean =>
  isLong(wanted) ? word.includes(wanted) : word.startsWith(wanted);
