import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { onTestFinished } from 'vitest';

import { newStorage } from './server';

const serverFolder = fileURLToPath(new URL('..', import.meta.url));

/** The real command in a process of its own. Call it inside a test, which kills it at the end. */
export async function startServerProcess(env) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: serverFolder,
    env: { PATH: process.env.PATH, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'close').then(([code]) => code);
  /** Resolves to the exit code. */
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    return exited;
  };
  onTestFinished(async () => void (await stop('SIGKILL')));

  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    child.stderr.on('data', chunk => (output += chunk));
    child.stdout.on('data', chunk => {
      output += chunk;
      const [, port] = /http:\/\/[\w.]+:(\d+)\D/.exec(output) ?? [];
      if (port) resolve(`http://127.0.0.1:${port}`);
    });
    void exited.then(code => reject(new Error(`Exit ${code}: ${output}`)));
  });
  return { url, pid: child.pid, stop, output: () => output };
}

/** Settings for empty storage, which is removed when the test ends. */
export async function storageForTest() {
  const storage = await newStorage();
  onTestFinished(storage.remove);
  return storage.env;
}

/**
 * Two addresses for one empty database. On PostgreSQL they are two processes.
 * SQLite is served by one process, so there both are the same.
 */
export async function startServerPair(env = {}) {
  const settings = { ...(await storageForTest()), ...env };
  const first = startServerProcess(settings);
  const second = settings.DATABASE_URL ? startServerProcess(settings) : first;
  return Promise.all([first, second]);
}
