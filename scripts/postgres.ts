// A throwaway PostgreSQL cluster on loopback, for the tests and the benchmark.
import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import * as fs from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

export interface Cluster {
  /** The superuser's address. It stays the same across `stop` and `start`. */
  url: string;
  /** Drops every connection, and keeps the data. */
  stop(): Promise<void>;
  start(): Promise<void>;
  /** Stops the cluster and deletes it. */
  remove(): Promise<void>;
}

/** The folder of PostgreSQL's server programs, which Debian keeps off the PATH. */
export function findPostgres(): string | undefined {
  const debian = '/usr/lib/postgresql';
  const versions = fs.existsSync(debian) ? fs.readdirSync(debian) : [];
  return [
    ...(process.env.PATH ?? '').split(delimiter),
    ...versions.reverse().map(version => join(debian, version, 'bin')),
  ].find(folder => fs.existsSync(join(folder, 'initdb')));
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number =>
    Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

async function freePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Makes and starts a cluster. `settings` are PostgreSQL's own, such as `fsync`. */
export async function startPostgres(
  settings: Record<string, string> = {},
): Promise<Cluster> {
  const programs = findPostgres();
  if (!programs)
    throw new Error('PostgreSQL is not installed: initdb was not found.');
  const user = unprivilegedUser();
  const folder = fs.mkdtempSync(join(tmpdir(), 'gear-postgres-'));
  if (user) fs.chownSync(folder, user.uid, user.gid);
  const run = async (program: string, ...args: string[]): Promise<void> => {
    await promisify(execFile)(
      join(programs, program),
      ['--pgdata=data', ...args],
      { cwd: folder, ...user },
    );
  };

  const password = randomUUID();
  fs.writeFileSync(join(folder, 'password'), password);
  await run(
    'initdb',
    ...['--username=gear', '--pwfile=password', '--auth=scram-sha-256'],
    ...['--encoding=UTF8', '--no-locale', '--no-sync'],
  );
  const port = await freePort();
  fs.appendFileSync(
    join(folder, 'data/postgresql.conf'),
    Object.entries({
      port,
      listen_addresses: '127.0.0.1',
      unix_socket_directories: '',
      max_connections: 300,
      ...settings,
    })
      .map(([name, value]) => `${name} = '${value}'\n`)
      .join(''),
  );

  const start = (): Promise<void> => run('pg_ctl', '--log=log', 'start');
  const stop = (): Promise<void> => run('pg_ctl', '--mode=fast', 'stop');
  await start();
  return {
    url: `postgres://gear:${password}@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      if (fs.existsSync(join(folder, 'data/postmaster.pid'))) await stop();
      fs.rmSync(folder, { recursive: true, force: true });
    },
  };
}
