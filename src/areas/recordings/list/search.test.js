import i18next from 'i18next';

import { search } from './search';

jest.mock('@/device/locale', () => ({ withRegion: (language) => language }));

const item = (label, year, month, day, kind = 'Nine Gaze') => ({
  label,
  kind,
  createdAt: new Date(year, month - 1, day, 23, 30).toISOString(),
});
const ITEMS = [
  item('Case A', 2023, 5, 4),
  item('Case B', 2024, 2, 14, 'Optokinetic'),
  item('Case 4', 2023, 11, 1),
  item('Müller, Anna', 2023, 5, 20),
  item('王右眼', 2022, 1, 1),
];
const found = (query) => search({ describe: ({ kind }) => kind }, ITEMS, query, null).map(({ label }) => label);

beforeAll(() => i18next.init({ lng: 'en' }));

test.each([
  ['B Case', ['Case B']],
  ['a case', ['Case A']],
  ['caseb', ['Case B']],
  ['Case 4', ['Case 4']],
  ['Case G', []],
  ['anna MULLER', ['Müller, Anna']],
  ['眼 王', ['王右眼']],
  ['gaze case', ['Case A', 'Case 4']],
  ['2023', ['Case A', 'Case 4', 'Müller, Anna']],
  ['May', ['Case A', 'Müller, Anna']],
  ['May 4, 2023', ['Case A']],
  ['04 may', ['Case A']],
  ['february case', ['Case B']],
  ['2023-05-04', ['Case A']],
  ['2023-05', ['Case A', 'Müller, Anna']],
  ['14.2.2024', ['Case B']],
  ['2/14/24 case', ['Case B']],
  ['٢٠٢٤/٢/١٤', ['Case B']],
  ['20230520', ['Müller, Anna']],
  ['2023-04-05', []],
  ['...', []],
])('“%s” finds %j', (query, labels) => expect(found(query)).toEqual(labels));

test.each([
  ['de', '14. Februar'],
  ['zh', '2024年2月'],
  ['ru', 'февраля 2024'],
])('in %s, finds a date as it is written there', async (language, query) => {
  await i18next.changeLanguage(language);
  expect(found(query)).toEqual(['Case B']);
});
