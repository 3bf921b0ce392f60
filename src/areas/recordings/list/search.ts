import type { LabelledItem } from '@/feature/featureModule';
import { formatDate, formatLongDate } from '@/i18n/dates';
import { folded, isIn, isLong, wordsOf } from '@/i18n/matching';

import type { ListSection } from '../sections';

const unspaced = (text: string) => text.replace(/\s/g, '');
const withoutZeros = (word: string) => word.replace(/^0+(?=\d)/, '');

/** The wanted words that are left once each of `words` has answered for one. */
function unanswered(wanted: string[], words: string[]): string[] {
  const free = [...words];
  return wanted.filter((each) => {
    const at = free.findIndex((word) => isIn(word, each));
    if (at >= 0) free[at] = free[at].replace(each, ' ');
    return at < 0;
  });
}

interface Day {
  /** Year, month and day, in the orders in which people write them with figures, such as "2023-5-4" and "4-5". */
  figures: string[];
  /** The words and figures of its written forms. */
  words: string[];
}

/** A list holds far fewer days than items, and a date is slow to format. */
function createDays(): (isoDate: string) => Day {
  const days = new Map<string, Day>();
  return (isoDate) => {
    const date = new Date(isoDate);
    const [year, month, day] = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
    const key = `${year}-${month}-${day}`;
    if (!days.has(key)) {
      const endings = [`${day}-${month}`, `${month}-${day}`].flatMap((start) =>
        ['', `-${year}`, `-${year % 100}`].map((end) => start + end),
      );
      days.set(key, {
        figures: [key, `${year}-${month}`, `${month}-${year}`, `${year * 1e4 + month * 100 + day}`, ...endings],
        words: wordsOf(folded(`${formatDate(isoDate)} ${formatLongDate(isoDate)}`)),
      });
    }
    return days.get(key)!;
  };
}

const DATE_IN_FIGURES = /(?:^|\s)(\d+(?:[-/.]\d+){1,2}|\d{8})\.?(?=\s|$)/;

/** A small number alone is more likely part of a label, so a written date needs a month or a year. */
const namesDay = (wanted: string[], { words }: Day) =>
  wanted.some((each) => each.length > 2 || /\d\D/.test(each)) &&
  wanted.every((each) => words.some((word) => (/^\d\d?$/.test(each) ? word === withoutZeros(each) : isIn(word, each))));

/**
 * The items that were made with `tool`, if one is given, and whose label, kind and date hold every word of the query,
 * in any order.
 */
export function search(
  section: ListSection,
  items: LabelledItem[],
  query: string,
  tool: string | null,
): LabelledItem[] {
  const ofTool = tool ? items.filter((item) => section.toolOf?.(item) === tool) : items;
  const text = folded(query).trim();
  if (!text) return ofTool;

  const longestFirst = (words: string[]) => words.sort((a, b) => b.length - a.length);
  const [phrase, wanted] = [unspaced(text), longestFirst(wordsOf(text))];
  const figures = DATE_IN_FIGURES.exec(text)?.[1];
  const date = figures && wordsOf(figures).map(withoutZeros).join('-');
  const besideDate = figures ? longestFirst(wordsOf(text.replace(figures, ''))) : [];
  const dayOf = createDays();

  return ofTool.filter((item) => {
    const [label, kind] = [folded(item.label ?? ''), folded(section.describe(item))];
    if (unspaced(label).includes(phrase) || unspaced(kind).includes(phrase)) return true;
    const missing = (words: string[]) =>
      unanswered(words, wordsOf(label)).filter((each) => !(isLong(each) && kind.includes(each)));
    const day = dayOf(item.createdAt);
    if (date && day.figures.includes(date)) return missing(besideDate).length === 0;
    const rest = missing(wanted);
    return wanted.length > 0 && (rest.length === 0 || (!date && namesDay(rest, day)));
  });
}
