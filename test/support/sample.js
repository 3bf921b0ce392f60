// The stored-data sample of format 1. It is never regenerated: every later version must open it as it is.
const { readdirSync, readFileSync, statSync } = require('node:fs');
const { join, sep } = require('node:path');

const FOLDER = join(__dirname, '../samples/format-1');

/** By storage key: `{ format, data }`. */
const rows = JSON.parse(readFileSync(join(FOLDER, 'rows.json'), 'utf8'));

/** By private name: the bytes. */
const files = Object.fromEntries(
  readdirSync(join(FOLDER, 'files'), { recursive: true })
    .map((name) => [name.replaceAll(sep, '/'), join(FOLDER, 'files', name)])
    .filter(([, path]) => statSync(path).isFile())
    .map(([name, path]) => [name, readFileSync(path)]),
);

module.exports = { rows, files };
