import fc from 'fast-check';

import { SEEDED } from '@test/arbitraries';

import { addressOf, routesAt, routesOfLink } from './addresses';
import { ROUTES } from './routes';

const LINK = 'https://example.org/kit/optokinetic?speedDegS=20&colorA=FF8800&direction=R';
const DRUM = [{ name: 'optokinetic', params: { speedDegS: '20', colorA: 'FF8800', direction: 'R' } }];
const query = (change) => LINK.replace(/\?(.*)/, (_, text) => `?${change(text)}`);

test.each([
  ['clean', LINK],
  ['from HTML', LINK.replaceAll('&', '&amp;')],
  ['from HTML twice', LINK.replaceAll('&', '&amp;amp;')],
  ['encoded', encodeURIComponent(LINK)],
  ['encoded twice', encodeURIComponent(encodeURIComponent(LINK))],
  ['with its query encoded', query(encodeURIComponent)],
  ['with trackers', `${LINK}&utm_source=mail&UTM_medium=x&fbclid=1`],
  ['with a second query', `${LINK}?utm_source=mail`],
  ['in brackets', `[${LINK}]`],
  ['in Markdown', `[the drum](${LINK}).`],
  ['with a zero-width space', `${LINK}\u200b`],
  ['with direction marks', `\u202a${LINK}\u202c`],
  ['behind a mail filter', `https://filter.example/?url=${encodeURIComponent(LINK)}`],
  ['with a hand-typed colour', LINK.replace('FF8800', '#FF8800')],
  ['in the fragment', LINK.replace('?', '#')],
])('a link %s opens with all its settings', (_, link) => {
  expect(routesOfLink(link)).toEqual(DRUM);
});

test('a link opens wherever its line was wrapped', () => {
  fc.assert(
    fc.property(
      fc.nat(LINK.length),
      fc.constantFrom('\n', '\r\n', '\r\n> ', '\n>> ', ' ', '%0D%0A', '\u00ad'),
      (at, wrap) => {
        expect(routesOfLink(LINK.slice(0, at) + wrap + LINK.slice(at))).toEqual(DRUM);
      },
    ),
    SEEDED,
  );
});

test.each([
  'learn?lesson=ab_c-1',
  'learn?utm_source=x&amp;lesson=ab_c-1]',
  'learn?Lesson%3Dab_c-1',
  'learn%3Flesson%253Dab_c-1',
])('%s keeps its lesson', (link) =>
  expect(routesOfLink(`eyekit://${link}`)).toEqual([{ name: 'learn', params: { lesson: 'ab_c-1' } }]),
);

test('a page opens above its parents, and a bad parameter leaves only them', () => {
  const names = (link) => routesOfLink(link).map(({ name }) => name);
  expect(names('step?id=a&stepId=b')).toEqual(['learn', 'lessons', 'lesson', 'lessonStep']);
  expect(names('guide?tool=nothing')).toEqual(['learn', 'technique']);
  expect(names('compare?ids=a')).toEqual(['recordings']);
  expect(names('nowhere')).toEqual([]);
});

test('an address leads back to its page, and holds nothing but its own parameters', () => {
  const compare = { name: 'amslerCompare', params: { ids: ['a', 'b'] } };
  expect(addressOf(compare)).toBe('compare?ids=a,b');
  expect(routesAt(['compare?ids=a,b', null, 'settings'])).toEqual([compare]);
  expect(addressOf({ name: 'recordingPlayer', params: { id: 'a', label: 'Case A' } })).toBe('recording?id=a');
});

test('no link opens a stage, and no two pages share an address', () => {
  const stages = Object.keys(ROUTES).filter((name) => name.endsWith('Stage'));
  expect(stages.length).toBeGreaterThan(3);
  expect(stages.flatMap((name) => [addressOf({ name }) ?? [], ...routesOfLink(name)].flat())).toEqual([]);
  const addresses = Object.values(ROUTES).flatMap(({ address }) => address ?? []);
  expect(addresses).toEqual([...new Set(addresses)]);
});
