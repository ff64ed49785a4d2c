import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rename, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';

import Database from 'better-sqlite3';
import { extract } from 'tar';

import { newId } from '@gear-tracker/domain';

import { openDatabase, sqliteFile } from '@server/db/open';
import { StartupError } from '@server/settings';

import { companions, embeddedDataDir, manifestName } from './backup';

function requireUnused(file: string): void {
  const database = new Database(file, { timeout: 0 });
  try {
    database.pragma('locking_mode = EXCLUSIVE');
    database.exec('begin exclusive; commit');
  } catch (error) {
    // Any other failure is a damaged database, which is what a restore is for.
    if ((error as { code?: string }).code === 'SQLITE_BUSY')
      throw new StartupError('The server is running. Stop it, then restore.');
  } finally {
    database.close();
  }
}

/** Resolves to the time at which the backup was made. */
async function unpack(file: string, folder: string): Promise<string> {
  try {
    await extract({
      file,
      cwd: folder,
      strict: true,
      preserveOwner: false,
      filter: (_path, entry) =>
        'type' in entry && /^(File|Directory)$/.test(entry.type),
    });
    const { createdAt } = JSON.parse(
      await readFile(join(folder, manifestName), 'utf8'),
    ) as { createdAt: string };
    new Database(sqliteFile(folder), { fileMustExist: true }).close();
    return createdAt;
  } catch (error) {
    throw new StartupError(
      `${file} is not a whole Gear Tracker backup, so nothing was changed. (${(error as Error).message})`,
    );
  }
}

/** Ends every session, drops mail that has since gone out, and makes every device fetch its workspace again. */
async function startNewEpoch(folder: string): Promise<void> {
  const db = await openDatabase({ dataDir: folder });
  await db.deleteFrom('sessions').execute();
  await db.deleteFrom('mail').execute();
  await db.updateTable('workspaces').set({ epoch: newId() }).execute();
  await db.destroy();
}

export async function restore(file: string, force: boolean): Promise<void> {
  const dataDir = embeddedDataDir();
  const databaseName = basename(sqliteFile(dataDir));
  if (existsSync(sqliteFile(dataDir))) {
    if (!force)
      throw new StartupError(
        `${dataDir} already holds data. Add --force to replace it.`,
      );
    requireUnused(sqliteFile(dataDir));
  }

  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const staging = await mkdtemp(join(dataDir, 'restoring-'));
  const move = async (
    names: string[],
    from: string,
    to: string,
  ): Promise<void> => {
    for (const name of names)
      if (existsSync(join(from, name)))
        await rename(join(from, name), join(to, name));
  };
  try {
    const createdAt = await unpack(file, staging);
    await startNewEpoch(staging);
    const names = [
      ...companions,
      `${databaseName}-wal`,
      `${databaseName}-shm`,
      databaseName,
    ];
    if (names.some(name => existsSync(join(dataDir, name)))) {
      const aside = await mkdtemp(join(dataDir, 'replaced-'));
      await move(names, dataDir, aside);
      console.log(`The data that was here is now in ${aside}.`);
    }
    await move(names, staging, dataDir);
    console.log(`Restored the data of ${createdAt}. Everyone must sign in again, and devices keep their unsent work.
Whatever happened after that time has rolled back:
  - Members revoked since then have access again, and changed passwords are the old ones. Revoke them again.
  - Invoice numbers issued since then will be issued again.`);
  } finally {
    await rm(staging, { recursive: true, force: true });
  }
}
