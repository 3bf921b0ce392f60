import i18next from 'i18next';

/** Formats stored dates in the current language. Making a format is slow, so each is kept. */
function formatter(options: Intl.DateTimeFormatOptions): (isoDate: string) => string {
  const formats: Record<string, Intl.DateTimeFormat> = {};
  return (isoDate) =>
    (formats[i18next.language] ??= new Intl.DateTimeFormat(i18next.language, options)).format(new Date(isoDate));
}

export const formatDate = formatter({ year: 'numeric', month: 'short', day: 'numeric' });
export const formatTime = formatter({ hour: 'numeric', minute: '2-digit' });
