import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs a command with the terminal attached, and resolves to whether it passed. If not, this process will fail too. */
export async function run(command, env = {}) {
  const [status] = await once(
    spawn(command, { shell: true, stdio: 'inherit', env: { ...process.env, ...env } }),
    'exit',
  );
  if (status !== 0) {
    console.error(`Failed: ${command}`);
    process.exitCode = status ?? 1;
  }
  return status === 0;
}

/** Runs Expo's command line with no account, no telemetry and no download. */
export const expo = (args, env = {}) =>
  run(`npx expo ${args}`, {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
    ...env,
  });
