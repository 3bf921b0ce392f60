import type { Language } from '@/storage/settings';

/** The catalogues other than the English one. None is built until its language is chosen. */
export const CATALOGUES: Record<Exclude<Language, 'en'>, () => Promise<object>> = {
  es: async () => require('./locales/es.json'),
  pt: async () => require('./locales/pt.json'),
  fr: async () => require('./locales/fr.json'),
  de: async () => require('./locales/de.json'),
  it: async () => require('./locales/it.json'),
  zh: async () => require('./locales/zh.json'),
  ja: async () => require('./locales/ja.json'),
  ar: async () => require('./locales/ar.json'),
  ru: async () => require('./locales/ru.json'),
};
