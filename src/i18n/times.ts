import i18next from 'i18next';

const formats = new Map<string, Intl.DateTimeFormat>();

/** A stored date's time of day in the current language. */
export function formatTime(isoDate: string): string {
  const { language } = i18next;
  if (!formats.has(language)) {
    formats.set(language, new Intl.DateTimeFormat(language, { hour: 'numeric', minute: '2-digit' }));
  }
  return formats.get(language)!.format(new Date(isoDate));
}
