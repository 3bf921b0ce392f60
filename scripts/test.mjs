// Every check. The browser tests run in real time, so they come last and have the machine to themselves.
import { expo, run } from './run.mjs';

// Compiling and rendering make much short-lived garbage, and no core is free for V8's helper threads.
process.env.NODE_OPTIONS = `--max-semi-space-size=64 --v8-pool-size=1 ${process.env.NODE_OPTIONS ?? ''}`;

const jest = (projects) => run(`npx jest --maxWorkers=50% --selectProjects ${projects}`);
const bundlePhones = () =>
  expo('export -p ios -p android --no-bytecode --no-minify --output-dir .cache/phone-bundles', { BUNDLE_CHECK: '1' });

const checkTheRest = async () =>
  (await run('npm run -s types && npm run -s lint && npx knip && node scripts/build-web.mjs')) &&
  (await bundlePhones()) &&
  jest('logic');

// Each takes about as long as the other.
const passed = await Promise.all([jest('ios android'), checkTheRest()]);
if (passed.every(Boolean)) await run('npx playwright test');
