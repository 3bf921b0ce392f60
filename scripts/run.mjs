import { spawnSync } from 'node:child_process';

/** Runs a command with the terminal attached, and ends this process with its status if it fails. */
export function run(command, env = {}) {
  const { status } = spawnSync(command, { shell: true, stdio: 'inherit', env: { ...process.env, ...env } });
  if (status !== 0) process.exit(status ?? 1);
}

/** Runs Expo's command line with no account, no telemetry and no download. */
export function expo(args) {
  run(`npx expo ${args}`, {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
  });
}
