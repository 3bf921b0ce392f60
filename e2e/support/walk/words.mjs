// The walk changes language, so it knows a control by its key in the catalogues.
import { catalogue, LANGUAGES } from '../catalogues.mjs';

const flatten = (section, prefix = '') =>
  Object.entries(section).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const WORDS = LANGUAGES.flatMap((language) => flatten(catalogue(language)));

/** A key's text in every language. */
export const textsOf = (wanted) => WORDS.flatMap(([key, text]) => (key === wanted ? [text] : []));

const patterns = new Map();

/** Matches a name that is the key's text in any language, alone or before a comma and its details. */
export function named(key) {
  if (!patterns.has(key)) {
    const texts = textsOf(key).map((text) => text.replace(/[.*+?^$()|[\]\\]/g, '\\$&').replace(/{{.*?}}/g, '.+'));
    if (texts.length === 0) throw new Error(`The catalogues have no ${key}.`);
    patterns.set(key, new RegExp(`^(${texts.join('|')})($|, )`));
  }
  return patterns.get(key);
}

const KEYS = new Map(WORDS.map(([key, text]) => [text, key]));

/** The same for a control in every language, and whatever figures its name holds. */
export const kindOf = (name) => KEYS.get(name) ?? name.replace(/\d+/g, '').slice(0, 12);
