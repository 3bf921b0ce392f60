// Runs the app's model patient with no screen, and prints {id: [{R, L}, …]}. docs/patient-model.md gives the format.
// usage: npm run -s patient:eval -- TRIALS.json
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import * as v from 'valibot';

import { DROPS } from '../src/learn/physiology/inputs.ts';
import { SITES } from '../src/learn/physiology/lesions.ts';
import { runTrial } from '../src/learn/physiology/trial.ts';

const MAX_S = 3600;

const between = (min, max) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));
const Eye = v.picklist(['L', 'R']);
const Place = v.nullable(v.picklist(['L', 'R', 'both']));
const Changes = v.object({
  overS: between(0, MAX_S),
  rightDeg: between(-90, 90),
  upDeg: between(-90, 90),
  distanceCm: v.pipe(v.number(), v.minValue(1)),
  cover: Place,
  torch: Place,
  lift: Place,
  prism: v.nullable(v.object({ eye: Eye, base: v.picklist(['in', 'out', 'up', 'down']), dioptres: between(0, 100) })),
  room: v.picklist(['bright', 'dim']),
  drops: v.nullable(v.picklist(DROPS)),
  tiltDeg: between(-90, 90),
  turnDeg: between(-90, 90),
  chinDeg: between(-90, 90),
  drum: v.nullable(v.picklist(['L', 'R', 'U', 'D'])),
  drumDegS: between(0, 200),
});
const Trials = v.array(
  v.object({
    id: v.union([v.string(), v.number()]),
    lesions: v.optional(v.array(v.object({ site: v.picklist(SITES), side: Eye, severity: between(0, 1) })), []),
    steps: v.optional(v.array(v.strictObject({ ...v.partial(Changes).entries, atS: between(0, MAX_S) })), []),
    sampleS: v.array(between(0, MAX_S)),
  }),
);

function fail(message) {
  console.error(`patient:eval: ${message}`);
  process.exit(1);
}

function readTrials(path) {
  let json;
  try {
    json = JSON.parse(new TextDecoder().decode(readFileSync(path)));
  } catch (error) {
    fail(`cannot read ${path}: ${error.message}`);
  }
  if (!Array.isArray(json)) fail('the trials file must hold an array.');
  const { output, issues } = v.safeParse(Trials, json);
  if (issues) {
    const [index, ...keys] = issues[0].path.map(({ key }) => key);
    const cause = issues[0].expected === 'never' ? 'a step has no such field.' : issues[0].message;
    fail(`${[`trial ${json[index]?.id ?? index + 1}`, keys.join('.')].filter(Boolean).join(', ')}: ${cause}`);
  }
  const ids = output.map(({ id }) => String(id));
  const repeated = ids.find((id, index) => ids.indexOf(id) < index);
  if (repeated !== undefined) fail(`the id ${repeated} is used twice.`);
  return output;
}

const FIELDS = ['rightDeg', 'upDeg', 'intorsionDeg', 'lidMm', 'pupilMm'];
const figuresOf = (eye) => Object.fromEntries(FIELDS.map((name) => [name, Number(eye[name].toFixed(3))]));

if (process.argv.length !== 3) fail('usage: npm run -s patient:eval -- TRIALS.json');
// npm runs scripts in the project's root; a relative path means the folder where the command was typed.
const results = readTrials(resolve(process.env.INIT_CWD ?? '.', process.argv[2])).map(
  ({ id, lesions, steps, sampleS }) => [
    id,
    runTrial(lesions, steps, sampleS).map(({ R, L }) => ({ R: figuresOf(R), L: figuresOf(L) })),
  ],
);
console.log(JSON.stringify(Object.fromEntries(results)));
