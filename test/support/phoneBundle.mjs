// Runs the phone's storage and backup code outside Jest, in a Node of its own, over the same stand-ins.
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

import { build } from 'esbuild';

const standIns = {
  name: 'stand-ins',
  setup({ onResolve, onLoad }) {
    // It decodes video, which takes a phone.
    onResolve({ filter: /video\/thumbnail$|^react-native$/ }, ({ path }) => ({ path, namespace: 'empty' }));
    onLoad({ filter: /./, namespace: 'empty' }, () => ({ contents: 'module.exports = {};' }));
    onResolve({ filter: /^(expo-|@react-native)/ }, ({ path }) => {
      const standIn = resolve(`test/__mocks__/${path}.js`);
      return existsSync(standIn) ? { path: standIn } : null;
    });
  },
};

/** Runs a script, and resolves to what it prints. Without the JIT, Node stands in for a phone's Hermes. */
export async function runOnPhoneCode(script, { args = [], jit = true } = {}) {
  const { outputFiles } = await build({
    entryPoints: [script],
    banner: { js: 'globalThis.beforeEach = (reset) => reset();' },
    platform: 'node',
    bundle: true,
    write: false,
    plugins: [standIns],
  });
  const flags = jit ? [] : ['--jitless'];
  return execFileSync(process.execPath, [...flags, '-', ...args], {
    input: outputFiles[0].text,
    stdio: 'pipe',
  }).toString();
}
