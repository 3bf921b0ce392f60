import type { CATALOGUES as PHONE_CATALOGUES } from './catalogues';

/** Each is a download of its own. */
export const CATALOGUES: typeof PHONE_CATALOGUES = {
  es: async () => (await import('./locales/es.json')).default,
  pt: async () => (await import('./locales/pt.json')).default,
  fr: async () => (await import('./locales/fr.json')).default,
  de: async () => (await import('./locales/de.json')).default,
  it: async () => (await import('./locales/it.json')).default,
  zh: async () => (await import('./locales/zh.json')).default,
  ja: async () => (await import('./locales/ja.json')).default,
  ar: async () => (await import('./locales/ar.json')).default,
  ru: async () => (await import('./locales/ru.json')).default,
};
