import i18next, { type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { deviceLanguages } from '@/device/locale';
import { page } from '@/device/page';
import { watchLocale } from '@/device/watchLocale';
import { type Language, LANGUAGES, useSettings } from '@/storage/settings';

import { CATALOGUES } from './catalogues';
import english from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

/** A key of the catalogues. */
export type Key = ParseKeys;

/** Words to be said or shown later, in whichever language is then chosen. */
export interface Phrase {
  key: Key;
  count?: number;
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // React shows strings as text. Whatever builds HTML escapes them itself.
  interpolation: { escapeValue: false },
});

function wantedLanguage(): Language {
  const wishes = [useSettings.getState().language, ...deviceLanguages()];
  return wishes.find((code): code is Language => LANGUAGES.includes(code as Language)) ?? 'en';
}

/** Rejects if a browser cannot download the catalogue. */
export async function loadLanguage(language: Language): Promise<void> {
  if (language === 'en' || i18next.hasResourceBundle(language, 'translation')) return;
  i18next.addResourceBundle(language, 'translation', await CATALOGUES[language]());
}

/** Switches to the chosen language, or else the device's. Without its catalogue, the words stay as they are. */
export async function applyLanguage(): Promise<void> {
  const language = wantedLanguage();
  await loadLanguage(language).catch(() => {});
  if (language !== wantedLanguage() || !i18next.hasResourceBundle(language, 'translation')) return;
  await i18next.changeLanguage(language);
  page.setLanguage(language, i18next.dir());
}

useSettings.subscribe((now, before) => now.language !== before.language && void applyLanguage());
watchLocale(() => wantedLanguage() !== i18next.language && void applyLanguage());
