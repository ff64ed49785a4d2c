import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

export const root = join(import.meta.dirname, '../..');

/** Runs a command line in the project's root, and ends this process if it fails. */
export function run(commandLine, env = {}) {
  const { status } = spawnSync(commandLine, {
    cwd: root,
    env: { ...process.env, ...env },
    shell: true,
    stdio: 'inherit',
  });
  if (status === 0) return;
  console.error(`\nThis step failed: ${commandLine}`);
  process.exit(status ?? 1);
}
