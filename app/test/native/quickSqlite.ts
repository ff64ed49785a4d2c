import { join } from 'node:path';

import Database from 'better-sqlite3';

import { scratchFolder } from '../scratchFolder';

export const sqlite = {
  /** The latest connection, for a test to inspect. */
  database: undefined as Database.Database | undefined,
  /** The next statement that matches fails, as on a full disk. */
  failNext: undefined as RegExp | undefined,
};

/** A real SQLite file behind the calls that the app makes. */
export function open({ name }: { name: string }) {
  const database = new Database(join(scratchFolder(), name));
  sqlite.database = database;

  function execute(sql: string, parameters: unknown[] = []) {
    if (sqlite.failNext?.test(sql)) {
      sqlite.failNext = undefined;
      throw new Error('database or disk is full');
    }
    const statement = database.prepare(sql);
    if (statement.reader)
      return { rows: { _array: statement.all(parameters) } };
    return { rowsAffected: statement.run(parameters).changes };
  }

  return {
    execute,
    executeAsync: async (sql: string, parameters?: unknown[]) =>
      execute(sql, parameters),
  };
}
