import Database from 'better-sqlite3';
import {
  type Dialect,
  type DialectAdapter,
  SqliteAdapter,
  SqliteDialect,
  type SqliteStatement,
} from 'kysely';

const cachedStatements = 500;

/** SQLite can roll a migration back, though Kysely assumes that it cannot. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class TransactionalDialect extends SqliteDialect {
  override createAdapter(): DialectAdapter {
    return new TransactionalAdapter();
  }
}

/** Lists travel as JSON; see `isIn`. */
const bindable = (parameters: readonly unknown[]): unknown[] =>
  parameters.map(value =>
    Array.isArray(value) ? JSON.stringify(value) : value,
  );

export function sqliteDialect(file: string): Dialect {
  const database = new Database(file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');

  const statements = new Map<string, SqliteStatement>();
  function prepare(sql: string): SqliteStatement {
    const cached = statements.get(sql);
    if (cached) return cached;
    const statement = database.prepare<[unknown[]]>(sql);
    const wrapped: SqliteStatement = {
      reader: statement.reader,
      all: parameters => statement.all(bindable(parameters)),
      run: parameters => statement.run(bindable(parameters)),
      iterate: parameters => statement.iterate(bindable(parameters)),
    };
    if (statements.size >= cachedStatements) statements.clear();
    statements.set(sql, wrapped);
    return wrapped;
  }

  return new TransactionalDialect({
    database: { prepare, close: () => void database.close() },
  });
}
