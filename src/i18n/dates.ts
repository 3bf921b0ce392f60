import i18next from 'i18next';

import { withRegion } from '@/device/locale';

import { toLatinDigits } from './numbers';

/** The region orders day and month. For Arabic it would in places also change the calendar. */
const localeOf = (language: string) => (language === 'ar' ? language : withRegion(language));

/** Formats stored dates in the current language. Making a format is slow, so each is kept. */
function formatter(options: Intl.DateTimeFormatOptions): (isoDate: string) => string {
  const formats: Record<string, Intl.DateTimeFormat> = {};
  return (isoDate) =>
    toLatinDigits(
      (formats[i18next.language] ??= new Intl.DateTimeFormat(localeOf(i18next.language), options)).format(
        new Date(isoDate),
      ),
    );
}

export const formatDate = formatter({ year: 'numeric', month: 'short', day: 'numeric' });
export const formatLongDate = formatter({ year: 'numeric', month: 'long', day: 'numeric' });
export const formatTime = formatter({ hour: 'numeric', minute: '2-digit' });
