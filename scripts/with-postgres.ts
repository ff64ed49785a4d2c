// Runs a command with TEST_DATABASE_URL set to a throwaway cluster.
// Usage: tsx scripts/with-postgres.ts npm test
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { startPostgres } from './postgres';

async function main([command = '', ...args]: string[]): Promise<void> {
  const cluster = await startPostgres({ fsync: 'off' });
  try {
    const child = spawn(command, args, {
      stdio: 'inherit',
      env: { ...process.env, TEST_DATABASE_URL: cluster.url },
    });
    for (const signal of ['SIGINT', 'SIGTERM'] as const)
      process.on(signal, () => child.kill(signal));
    const [code] = await once(child, 'exit');
    process.exitCode = code ?? 1;
  } finally {
    await cluster.remove();
  }
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
