import { readdirSync, readFileSync } from 'node:fs';

export const LANGUAGES = readdirSync('src/i18n/locales').map((file) => file.replace('.json', ''));

export const catalogue = (language) => JSON.parse(readFileSync(`src/i18n/locales/${language}.json`, 'utf8'));

/** The links that the manual promises. Each names its section of the catalogues. */
export const LINKS = [
  'optokinetic',
  'target',
  'gaze',
  'reflex',
  'gauge',
  'calibration',
  'amsler',
  'recordings',
  'learn',
  'settings',
];
