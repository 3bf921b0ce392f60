import i18next, { type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { deviceLanguages } from '@/device/locale';
import { page } from '@/device/page';
import { type Language, useSettings } from '@/storage/settings';

import { CATALOGUES } from './catalogues';
import { english } from './english';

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
  return wishes.find((code): code is Language => code !== null && code in CATALOGUES) ?? 'en';
}

/** Switches to the chosen language, or else the device's. */
export async function applyLanguage(): Promise<void> {
  const language = wantedLanguage();
  if (!i18next.hasResourceBundle(language, 'translation')) {
    i18next.addResourceBundle(language, 'translation', await CATALOGUES[language]?.());
  }
  if (language !== wantedLanguage()) return;
  await i18next.changeLanguage(language);
  page.setLanguage(language, i18next.dir());
}

useSettings.subscribe((now, before) => now.language !== before.language && void applyLanguage());
