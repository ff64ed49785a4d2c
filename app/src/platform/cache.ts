import { open, type QuickSQLiteConnection } from 'react-native-quick-sqlite';

import type { CacheBatch, OpenCache } from './contracts';
import { inTurn } from './inTurn';

const FILE = 'gear-tracker.db';
/** Sorts after every character that a key can go on with. */
const LAST_CHARACTER = '\u{10ffff}';

let connection: QuickSQLiteConnection | undefined;

function connect(): QuickSQLiteConnection {
  if (connection) return connection;
  const db = open({ name: FILE });
  db.execute('PRAGMA journal_mode = WAL');
  db.execute('PRAGMA synchronous = FULL');
  db.execute(
    `CREATE TABLE IF NOT EXISTS entries (
      cache TEXT NOT NULL, key TEXT NOT NULL, value TEXT NOT NULL,
      PRIMARY KEY (cache, key)
    )`,
  );
  return (connection = db);
}

async function run(
  sql: string,
  ...parameters: string[]
): Promise<{ key: string; value: string }[]> {
  const result = await connect().executeAsync(sql, parameters);
  return result.rows?._array ?? [];
}

async function read(
  cache: string,
  prefix: string,
): Promise<Map<string, string>> {
  const rows = await run(
    'SELECT key, value FROM entries WHERE cache = ? AND key BETWEEN ? AND ? ORDER BY key',
    cache,
    prefix,
    prefix + LAST_CHARACTER,
  );
  return new Map(rows.map(row => [row.key, row.value]));
}

/** Lists travel as JSON, so that a batch of any size is three statements. */
async function apply(cache: string, batch: CacheBatch): Promise<boolean> {
  const { onlyIf, removePrefix, remove, put } = batch;
  if (onlyIf) {
    const [row] = await run(
      'SELECT key, value FROM entries WHERE cache = ? AND key = ?',
      cache,
      onlyIf.key,
    );
    if (row?.value !== onlyIf.value) return false;
  }
  if (removePrefix !== undefined) {
    await run(
      'DELETE FROM entries WHERE cache = ? AND key BETWEEN ? AND ?',
      cache,
      removePrefix,
      removePrefix + LAST_CHARACTER,
    );
  }
  if (remove) {
    await run(
      'DELETE FROM entries WHERE cache = ? AND key IN (SELECT value FROM json_each(?))',
      cache,
      JSON.stringify(remove),
    );
  }
  if (put) {
    await run(
      'REPLACE INTO entries SELECT ?, key, value FROM json_each(?)',
      cache,
      JSON.stringify(put),
    );
  }
  return true;
}

/** The library's batch call overlooks a failed COMMIT, and its transaction blocks the UI. */
async function write(cache: string, batch: CacheBatch): Promise<boolean> {
  await run('BEGIN IMMEDIATE');
  try {
    const written = await apply(cache, batch);
    await run('COMMIT');
    return written;
  } catch (error) {
    // After a full disk SQLite has rolled back already.
    await run('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export const openCache: OpenCache = async name => {
  connect();
  // One connection serves all, so a read waits rather than see half a batch.
  return {
    read: prefix => inTurn(FILE, () => read(name, prefix)),
    write: batch => inTurn(FILE, () => write(name, batch)),
  };
};
