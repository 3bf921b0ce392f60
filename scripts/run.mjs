import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Expo's command line, with no account, no telemetry and no download. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/**
 * Runs a command, and resolves to whether it passed. If not, this process will fail too. It has the terminal, unless
 * `quiet`: then what it printed is shown only if it fails.
 */
export async function run(command, env = {}, { quiet = false } = {}) {
  const child = spawn(command, { shell: true, stdio: quiet ? 'pipe' : 'inherit', env: { ...process.env, ...env } });
  let printed = '';
  for (const stream of [child.stdout, child.stderr])
    stream?.setEncoding('utf8').on('data', (text) => (printed += text));
  const [status] = await once(child, 'close');
  if (status !== 0) {
    console.error(`${printed}Failed: ${command}`);
    process.exitCode = status ?? 1;
  }
  return status === 0;
}

export const expo = (args) =>
  run(`npx expo ${args}`, { ...EXPO_ENV, EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1' });
