import fc from 'fast-check';
import * as v from 'valibot';

import { completePreset, partialSchema, presetFromLink, presetToLink } from '@/presets/presets';
import { gazeRules } from '@/tools/gaze/preset';
import { oknRules } from '@/tools/optokinetic/preset';
import { targetRules } from '@/tools/target/preset';
import { linkTo, parseLink } from '@/ui/links';

import { anyGeometry, anyPreset, SEEDED } from './support/arbitraries';
import { FIELDS } from './support/screens';

const FIELD = { ...FIELDS[0], pxPerMm: 5 };
const drumFrom = (query, geometry = FIELD) =>
  presetFromLink(oknRules, parseLink(`https://example.org/kit/optokinetic/?${query}`).params, geometry);

describe.each([
  ['optokinetic', oknRules],
  ['target', targetRules],
  ['gaze', gazeRules],
])('%s', (id, rules) => {
  test('a set-up survives its link', () => {
    fc.assert(
      fc.property(anyPreset(rules), anyGeometry, (drawn, geometry) => {
        const preset = completePreset(rules, drawn, geometry);
        const { name, params } = parseLink(linkTo(id, presetToLink(rules, preset)));
        const near = Object.entries(preset).map(([key, value]) => [
          key,
          typeof value === 'number' ? expect.closeTo(value, key === 'speedPxS' ? 0 : 2) : value,
        ]);
        expect(name).toBe(id);
        expect(presetFromLink(rules, params, geometry)).toMatchObject({
          preset: Object.fromEntries(near),
          refused: [],
        });
      }),
      { ...SEEDED, numRuns: 100 },
    );
  });

  test('whatever a link holds, it gives a valid set-up or none', () => {
    const junk = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.double().map(String),
      fc.constantFrom('%', '%E0%A4', 'constructor', '#', ''),
    );
    const pairs = fc.array(fc.tuple(fc.constantFrom('__proto__', ...Object.keys(rules.specs)), junk));
    fc.assert(
      fc.property(pairs, (query) => {
        const read = presetFromLink(
          rules,
          parseLink(`/${id}?${query.map((pair) => pair.join('=')).join('&')}`).params,
          FIELD,
        );
        expect(v.is(partialSchema(rules), read?.preset ?? {})).toBe(true);
      }),
      SEEDED,
    );
  });
});

test('a speed in px/s is kept as it is, and degrees win over it', () => {
  expect(drumFrom('speedPxS=300&stripeWidthMm=12&pattern=bars&direction=L').preset).toMatchObject({
    speedPxS: expect.closeTo(300),
    stripeWidthMm: 12,
  });
  expect(drumFrom('speedPxS=300&speedDegS=10&distanceCm=57').preset.speedPxS).toBeCloseTo(502.532, 2);
});

test("a link from an uncalibrated or projected screen keeps the stripes' speed on another", () => {
  const preset = completePreset(oknRules, { speedDegS: 20 }, { ...FIELD, pxPerMm: 3.78, calibrated: false });
  expect(drumFrom(new URLSearchParams(presetToLink(oknRules, preset))).preset.speedDegS).toBe(20);
});

test.each(['<https://example.org/gaze?dwellS=2>', '(eyekit://gaze?dwellS=2).', ' /Gaze?dwellS=2. '])(
  'reads %s',
  (link) => {
    expect(parseLink(link)).toEqual({ name: 'gaze', params: { dwellS: '2' } });
  },
);

test('a bad value gives way to the default and is named; values typed by hand are read', () => {
  expect(drumFrom('speedPxS=99999&stripeWidthMm=1&pattern=Sine&COLORA=#f00&distancecm=57,5')).toMatchObject({
    preset: { speedDegS: 15, stripeWidthMm: 20, pattern: 'sine', colorA: '#FF0000', distanceCm: 57.5 },
    refused: ['stripeWidthMm', 'speedPxS'],
  });
});
