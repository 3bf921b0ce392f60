// Runs the app's pupil detector on a list of photos and prints {id: diameterPx | null}.
// usage: npm run -s pupil:eval -- CASES.json
// CASES.json is an array of {id, file, fitted: {cx, cy, r}}; `file` is a PNG, relative to CASES.json.
import { readFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

import { PNG } from 'pngjs';

import { detectPupil } from '../src/tools/reflex/detector/detectPupil.ts';
import { estimateMm } from '../src/tools/reflex/detector/estimate.ts';

function fail(message) {
  console.error(`pupil:eval: ${message}`);
  process.exit(1);
}

function read(path, parse) {
  try {
    return parse(readFileSync(path));
  } catch (error) {
    return fail(`cannot read ${path}: ${error.message}`);
  }
}

function checkCases(cases) {
  if (!Array.isArray(cases)) fail('the cases file must hold an array.');
  const ids = new Set();
  cases.forEach((entry, index) => {
    const { id, file, fitted } = entry ?? {};
    if (typeof id !== 'string' && typeof id !== 'number') fail(`case ${index + 1} needs an "id".`);
    if (ids.has(String(id))) fail(`the id ${id} is used twice.`);
    if (typeof file !== 'string') fail(`case ${id} needs a "file".`);
    if (![fitted?.cx, fitted?.cy, fitted?.r].every(Number.isFinite) || fitted.r <= 0) {
      fail(`case ${id} needs "fitted": {cx, cy, r} in pixels, with r above 0.`);
    }
    ids.add(String(id));
  });
}

function measure(path, fitted) {
  const { width, height, data } = read(path, PNG.sync.read);
  const pupil = detectPupil({ width, height, rgba: data }, fitted);
  return pupil && estimateMm(2 * pupil.r, 2 * fitted.r) !== null ? 2 * pupil.r : null;
}

if (process.argv.length !== 3) fail('usage: npm run -s pupil:eval -- CASES.json');
// npm runs scripts in the project's root; a relative path means the folder where the command was typed.
const casesPath = resolve(process.env.INIT_CWD ?? '.', process.argv[2]);
const cases = read(casesPath, JSON.parse);
checkCases(cases);
const results = cases.map(({ id, file, fitted }) => [id, measure(resolve(dirname(casesPath), file), fitted)]);
console.log(JSON.stringify(Object.fromEntries(results), null, 2));
