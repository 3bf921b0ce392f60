import { LANGUAGES } from '@/storage/settings';

const flatten = (section, prefix = '') =>
  Object.entries(section).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const catalogue = (language) => Object.fromEntries(flatten(require(`./locales/${language}.json`)));
const placeholders = (text) => [...new Set(text.match(/{{.*?}}/g))].sort();

const english = catalogue('en');
const PLURAL = /_(zero|one|two|few|many|other)$/;
const englishOf = (key) => english[key.replace(PLURAL, '_other')];

describe.each(LANGUAGES)('%s', (language) => {
  const words = catalogue(language);

  test("has every key, in each of the language's plural forms, and no other", () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const keys = Object.keys(english).flatMap((key) =>
      PLURAL.test(key) ? forms.map((form) => key.replace(PLURAL, `_${form}`)) : key,
    );
    expect(Object.keys(words).sort()).toEqual([...new Set(keys)].sort());
  });

  test('keeps every placeholder, and leaves no string empty', () => {
    const changed = Object.entries(words).filter(([key, text]) => {
      // Where a form stands for one number only, it may say it in words.
      const mayOmit = (name) => name === '{{count}}' && /_(zero|one|two)$/.test(key) && language !== 'ru';
      const [found, wanted] = [text, englishOf(key)].map((string) =>
        placeholders(string).filter((name) => !mayOmit(name)),
      );
      return text.trim() === '' || found.join() !== wanted.join();
    });
    expect(changed).toEqual([]);
  });

  test('lists each language in its own name', () => {
    for (const other of LANGUAGES) expect(words[`language.names.${other}`]).toBe(english[`language.names.${other}`]);
  });

  if (language === 'en') return;

  test('leaves no sentence in English', () => {
    expect(
      Object.entries(words).filter(([key, text]) => text === englishOf(key) && /([a-z]{2,} ){3}/.test(text)),
    ).toEqual([]);
  });
});

test('in Arabic, a figure and its Latin unit keep their order', () => {
  const units = Object.entries(catalogue('ar')).filter(
    ([key, text]) => key.startsWith('unit.') && /[a-z°]/.test(text.replace('{{value}}', '')),
  );
  expect(units.length).toBeGreaterThan(5);
  expect(units.filter(([, text]) => !/^\u2066.*\u2069$/.test(text))).toEqual([]);
});
