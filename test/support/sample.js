// Stores that versions of the app have written. They are never regenerated: every later version must open them as they are.
const { readdirSync, readFileSync, statSync } = require('node:fs');
const { join, sep } = require('node:path');

/** `rows` are `{ format, data }` by storage key, and `files` are the bytes by private name. */
function readSample(name) {
  const folder = join(__dirname, '../samples', name);
  const files = readdirSync(join(folder, 'files'), { recursive: true })
    .map((file) => [file.replaceAll(sep, '/'), join(folder, 'files', file)])
    .filter(([, path]) => statSync(path).isFile())
    .map(([file, path]) => [file, readFileSync(path)]);
  return { rows: JSON.parse(readFileSync(join(folder, 'rows.json'), 'utf8')), files: Object.fromEntries(files) };
}

const { rows, files } = readSample('format-1');

module.exports = { readSample, rows, files };
