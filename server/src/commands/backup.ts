import { existsSync } from 'node:fs';
import {
  copyFile,
  mkdtemp,
  rename,
  rm,
  symlink,
  writeFile,
} from 'node:fs/promises';
import { basename, dirname, join, resolve } from 'node:path';

import Database from 'better-sqlite3';
import { create } from 'tar';

import { sqliteFile } from '@server/db/open';
import { readSettings, StartupError } from '@server/settings';

/** What a backup holds beside the database, where it exists. */
export const companions = ['secret', 'ads.json', 'media'];
export const manifestName = 'backup.json';

export function embeddedDataDir(): string {
  const { dataDir, databaseUrl } = readSettings(process.env);
  if (databaseUrl) {
    throw new StartupError(
      'DATABASE_URL is set. For PostgreSQL, use pg_dump and pg_restore, and copy DATA_DIR with them.',
    );
  }
  return dataDir;
}

/** Safe while the server runs: the database is one snapshot, and a stored photo never changes. */
export async function backup(target: string): Promise<void> {
  const dataDir = embeddedDataDir();
  const file = resolve(target);
  if (!existsSync(sqliteFile(dataDir)))
    throw new StartupError(`There is no database in ${dataDir}. Set DATA_DIR.`);
  if (existsSync(file))
    throw new StartupError(`${file} already exists. Choose another name.`);
  if (!existsSync(dirname(file)))
    throw new StartupError(`There is no folder ${dirname(file)}.`);

  const staging = await mkdtemp(`${file}.partial-`);
  try {
    const createdAt = new Date().toISOString();
    const database = new Database(sqliteFile(dataDir), { readonly: true });
    database.prepare('vacuum into ?').run(sqliteFile(staging));
    database.close();
    await writeFile(
      join(staging, manifestName),
      JSON.stringify({ format: 1, createdAt }),
    );
    const present = companions.filter(name => existsSync(join(dataDir, name)));
    for (const name of present) {
      const [from, to] = [join(dataDir, name), join(staging, name)];
      await (name === 'media'
        ? symlink(from, to, 'junction')
        : copyFile(from, to));
    }
    const archive = join(staging, 'archive');
    const contents = [manifestName, basename(sqliteFile(staging)), ...present];
    await create(
      {
        file: archive,
        cwd: staging,
        gzip: true,
        follow: true,
        portable: true,
        mode: 0o600,
      },
      contents,
    );
    await rename(archive, file);
  } finally {
    await rm(staging, { recursive: true, force: true });
  }
  console.log(
    `Saved ${file}. It holds all data and the server's secret, so keep it private.`,
  );
}
