// Every check, or with --quick only those that need no build. Usage: node scripts/test.mjs [--quick]
import { availableParallelism } from 'node:os';

import { EXPO_ENV, run } from './run.mjs';

// Compiling and rendering make much short-lived garbage, and no core is free for V8's helper threads.
process.env.NODE_OPTIONS = `--max-semi-space-size=64 --v8-pool-size=1 ${process.env.NODE_OPTIONS ?? ''}`;

const PHONES = ['ios', 'android'];
// Hermes's compiler is not published for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode ' : '';

const inHalves = (project) =>
  ['1/2', '2/2'].map((shard) => `npx jest --maxWorkers=1 --shard ${shard} --selectProjects ${project}`);
const QUICK = ['npm run -s lint', ...inHalves('logic'), 'npm run -s types'];
const SLOW = [
  ...PHONES.map((os) => `npx expo export -p ${os} ${bytecode}--max-workers 1 --output-dir .cache/bundles/${os}`),
  'node scripts/build-web.mjs --max-workers 1',
  ...[...PHONES, 'slow'].flatMap(inHalves),
];

/** Each command keeps one core busy. The short ones come last, so that the cores finish together. */
async function runOnEveryCore(commands) {
  const waiting = [...commands];
  async function work() {
    for (let command; (command = waiting.shift());) {
      const startedMs = performance.now();
      const passed = await run(command, EXPO_ENV, { quiet: true });
      if (passed) console.log(`Passed in ${Math.round((performance.now() - startedMs) / 1000)} s: ${command}`);
    }
  }
  await Promise.all(Array.from({ length: availableParallelism() }, work));
}

if (process.argv.includes('--quick')) await runOnEveryCore(QUICK);
else {
  await runOnEveryCore([...SLOW, ...QUICK, 'npx knip && npx knip --cycles']);
  // The browser tests run in real time, so they have the machine to themselves.
  if (!process.exitCode) await run('npx playwright test');
}
