// Babel for Jest. A file is compiled once for all projects, unless it asks which platform it is on.
const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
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
  const getCacheKey = (code, path, { instrument }) =>
    hash(TOOLS, code, relative('.', path), platformFor(code), instrument);
  return {
    getCacheKey,
    process(code, path, options) {
      // Jest's own cache is apart for each project.
      const folder = `${options.config.cacheDirectory}/eyekit-babel`;
      const cached = `${folder}/${getCacheKey(code, path, options)}`;
      if (existsSync(cached)) return JSON.parse(readFileSync(cached, 'utf8'));
      const compiled = BABELS[platformFor(code)].process(code, path, options);
      mkdirSync(folder, { recursive: true });
      // Another worker may read it at any moment.
      writeFileSync(`${cached}.${process.pid}`, JSON.stringify(compiled));
      renameSync(`${cached}.${process.pid}`, cached);
      return compiled;
    },
  };
};
