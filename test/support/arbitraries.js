import fc from 'fast-check';

import { FIELDS } from './screens';

export const SEEDED = { seed: 20270106, numRuns: 400 };

export const anyGeometry = fc
  .tuple(fc.constantFrom(...FIELDS), fc.constantFrom(60, 30, 24))
  .map(([geometry, frameHz]) => ({ ...geometry, frameHz }));

/** Evenly spread, with both ends. `fc.double` crowds round zero. */
export const between = (min, max) => fc.integer({ min: 0, max: 10_000 }).map((n) => min + ((max - min) * n) / 10_000);

/** Any preset that a tool's specs allow. */
export function anyPreset({ specs }) {
  const anyValue = (spec) =>
    ({
      number: () => (spec.whole ? fc.integer({ min: spec.min, max: spec.max }) : between(spec.min, spec.max)),
      choice: () => fc.constantFrom(...Object.keys(spec.options)),
      colour: () => fc.constantFrom('#000000', '#FFFFFF', '#1F5FD6'),
      toggle: () => fc.boolean(),
    })[spec.kind]();
  return fc.record(Object.fromEntries(Object.entries(specs).map(([name, spec]) => [name, anyValue(spec)])), {
    noNullPrototype: true,
  });
}
