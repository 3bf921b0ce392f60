import fc from 'fast-check';

import { completePreset, presetFromLink } from '@/presets/presets';
import { anyPreset, SEEDED } from '@test/arbitraries';

import { reflexRules, rulesFor } from './preset';
import { litS, phasesOf } from './sequence';

const presetOf = (given) => completePreset(reflexRules, given, {});
const trace = (given) =>
  phasesOf(presetOf(given)).map(({ atS, on, eye, cue }) => [atS, on, eye, cue?.key.replace('reflex.cue.', '')]);

test('consensual on both eyes lights the left, then the right', () => {
  expect(trace({ type: 'consensual', eye: 'both', onMs: 2000, offMs: 4000, cycles: 1 })).toEqual([
    [0, true, 'L', 'consensual.L'],
    [2, false, null, 'off'],
    [6, true, 'R', 'consensual.R'],
    [8, false, null, 'off'],
  ]);
});

test('alternating stays lit for 3 s an eye, with half a second to cross', () => {
  expect(trace({ type: 'alternating', eye: 'R', cycles: 1 })).toEqual([
    [0, true, 'R', 'direct.R'],
    [3, true, null, 'swing.L'],
    [3.5, true, 'L', undefined],
    [6.5, false, null, 'off'],
  ]);
});

test('alternating with an off time crosses in the dark', () => {
  expect(trace({ type: 'alternating', offMs: 1000, cycles: 1 })[1]).toEqual([3, false, null, 'swing.R']);
});

test('no preset flashes above 1 Hz, gives more than 30 s of light, or ends lit', () => {
  const safe = (given) => {
    const preset = presetOf(given);
    const phases = phasesOf(preset);
    phases.forEach(({ atS, endS }, index) => {
      expect(atS).toBe(phases[index - 1]?.endS ?? 0);
      expect(endS - atS).toBeGreaterThan(0.4999);
    });
    expect(litS(phases)).toBeLessThan(30.0001);
    expect(phases.at(-1).on).toBe(false);
    expect(presetOf(preset)).toEqual(preset);

    const { max } = rulesFor(preset).specs.cycles;
    expect(presetOf({ ...preset, cycles: 10 }).cycles).toBe(max);
    if (max < 10) expect(litS(phasesOf({ ...preset, cycles: max + 1 }))).toBeGreaterThan(30);
  };
  fc.assert(fc.property(anyPreset(reflexRules), safe), SEEDED);
});

test.each([
  ['type=lightDark&onMs=1000&offMs=1000&cycles=3', [], { type: 'lightDark', onMs: 1000, offMs: 1000, cycles: 3 }],
  ['type=lightDark&onMs=50&offMs=50', ['onMs', 'offMs'], { onMs: 3000, offMs: 3000 }],
  ['type=direct&offMs=0', ['offMs'], { offMs: 3000 }],
  ['type=alternating&offMs=0', [], { offMs: 0 }],
  ['onMs=10000&cycles=10&eye=both', ['cycles'], { onMs: 10_000, cycles: 1 }],
])('the link %s refuses %j', (query, refused, preset) => {
  expect(presetFromLink(reflexRules, Object.fromEntries(new URLSearchParams(query)), {})).toMatchObject({
    refused,
    preset,
  });
});
