import i18next from 'i18next';

const formats = new Map<string, Intl.DateTimeFormat>();

/** A stored date as a day in the current language. */
export function formatDate(isoDate: string): string {
  const { language } = i18next;
  if (!formats.has(language)) {
    formats.set(language, new Intl.DateTimeFormat(language, { year: 'numeric', month: 'short', day: 'numeric' }));
  }
  return formats.get(language)!.format(new Date(isoDate));
}
