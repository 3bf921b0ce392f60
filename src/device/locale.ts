import { getLocales } from 'expo-localization';

import './pluralRules';

/** The device's languages as bare codes, the preferred one first. */
export function deviceLanguages(): string[] {
  return getLocales().flatMap((locale) => locale.languageCode ?? []);
}
