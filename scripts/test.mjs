// Every check. The browser tests run in real time, so they come last and have the machine to themselves.
import { expo, run } from './run.mjs';

const PHONE_BUNDLES =
  'export --platform ios --platform android --no-bytecode --no-minify --output-dir .cache/phone-bundles';

// Compiling and rendering make much short-lived garbage, and no core is free for V8's helper threads.
process.env.NODE_OPTIONS = `--max-semi-space-size=64 --v8-pool-size=1 ${process.env.NODE_OPTIONS ?? ''}`;

// Each takes about as long as the other, and keeps about one core busy.
const passed = await Promise.all([
  run('npm run -s types && npm run -s lint && npx knip && node scripts/build-web.mjs').then(
    (ok) => ok && expo(PHONE_BUNDLES, { BUNDLE_CHECK: '1' }),
  ),
  run('npx jest --maxWorkers=50%'),
]);
if (passed.every(Boolean)) await run('npx playwright test');
