// Babel for Jest. A file is compiled once for all projects, unless it asks which platform it is on.
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { relative } = require('node:path');

const babelJest = require('babel-jest');

const hash = (...parts) => createHash('sha1').update(parts.join('\0')).digest('hex');
const compilers = Object.entries(require('../../package-lock.json').packages).filter(([name]) =>
  /babel|worklets|hermes/.test(name),
);
const TOOLS = hash(readFileSync(__filename), JSON.stringify(compilers));

// For Hermes, as on a phone. Jest's default is an older engine, whose code is slower to make and to run.
const babelFor = (platform) =>
  babelJest.createTransformer({
    presets: [require.resolve('babel-preset-expo')],
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  });
const BABELS = { ios: babelFor('ios'), android: babelFor('android') };

exports.createTransformer = ({ platform }) => {
  const platformFor = (code) => (code.includes('EXPO_OS') ? platform : 'ios');
  return {
    getCacheKey: (code, path, { instrument }) => hash(TOOLS, code, relative('.', path), platformFor(code), instrument),
    process: (code, path, options) => BABELS[platformFor(code)].process(code, path, options),
  };
};
