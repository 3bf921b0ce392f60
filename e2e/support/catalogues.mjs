import { readdirSync, readFileSync } from 'node:fs';

export const LANGUAGES = readdirSync('src/i18n/locales').map((file) => file.replace('.json', ''));

export const catalogue = (language) => JSON.parse(readFileSync(`src/i18n/locales/${language}.json`, 'utf8'));
