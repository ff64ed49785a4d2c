import { join } from 'node:path';

import { Kysely, Migrator } from 'kysely';

import { type Settings, StartupError } from '@server/settings';

import type { Db } from './dialect';
import { migrations } from './migrations';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';

export const sqliteFile = (dataDir: string): string =>
  join(dataDir, 'gear.sqlite');

async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  });
  const { error } = await migrator.migrateToLatest();
  if (
    error instanceof Error &&
    /previously executed migration .* is missing/.test(error.message)
  ) {
    throw new StartupError(
      'This database was written by a newer release of Gear Tracker. Upgrade to open it.',
    );
  }
  if (error) throw error;
}

export async function openDatabase({
  databaseUrl,
  dataDir,
}: Pick<Settings, 'databaseUrl' | 'dataDir'>): Promise<Db> {
  const db: Db = new Kysely({
    dialect: databaseUrl
      ? postgresDialect(databaseUrl)
      : sqliteDialect(sqliteFile(dataDir)),
  });
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
