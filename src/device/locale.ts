import { getLocales } from 'expo-localization';

import './pluralRules';

/** The device's languages as bare codes, the preferred one first. */
export function deviceLanguages(): string[] {
  return getLocales().flatMap((locale) => locale.languageCode ?? []);
}

/** A language with the region that the device gives it, as in "en-GB". */
export function withRegion(language: string): string {
  const region = getLocales().find((locale) => locale.languageCode === language)?.regionCode;
  return region ? `${language}-${region}` : language;
}
