// Starts and stops the programs behind one test's browser.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** `folder` is their home, so that they neither read nor leave anything of the user's. */
export function createPrograms() {
  const folder = mkdtempSync(join(tmpdir(), 'eyekit-browser-'));
  const running = new Set();
  const home = { HOME: folder, XDG_CONFIG_HOME: folder, XDG_CACHE_HOME: folder, XDG_DATA_HOME: folder };

  function kill() {
    // Each leads a process group, which holds its helpers too.
    for (const { pid } of running) process.kill(-pid, 'SIGKILL');
  }
  process.once('exit', kill);

  return {
    folder,
    /** Resolves once it has started. With `ready`, to the first match of that pattern in what it prints. */
    start(command, args, { env, ready } = {}) {
      const child = spawn(command, args, { env: { ...process.env, ...home, ...env }, detached: true });
      return new Promise((resolve, reject) => {
        let printed = '';
        for (const stream of [child.stdout, child.stderr]) {
          stream.on('data', (text) => {
            printed += text;
            if (ready?.test(printed)) resolve(printed.match(ready));
          });
        }
        child.on('spawn', () => running.add(child) && !ready && resolve());
        child.on('error', () => reject(new Error(`This test needs ${command}: see docs/testing.md.`)));
        child.on('exit', () => running.delete(child) && reject(new Error(`${command} stopped:\n${printed}`)));
      });
    },
    async stop() {
      process.off('exit', kill);
      const exits = [...running].map((child) => once(child, 'exit'));
      kill();
      await Promise.all(exits);
      rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
    },
  };
}
