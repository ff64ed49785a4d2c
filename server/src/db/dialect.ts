import {
  CompiledQuery,
  type Expression,
  type Kysely,
  PostgresAdapter,
  sql,
  type SqlBool,
} from 'kysely';

import type { Tables } from './tables';

// The few places where SQLite and PostgreSQL want different SQL.

export type Db = Kysely<Tables>;
export type Row<T extends keyof Tables> = Tables[T];

export const isPostgres = <T>(db: Kysely<T>): boolean =>
  db.getExecutor().adapter instanceof PostgresAdapter;

/** The list is one parameter, so it may be empty or huge and the SQL stays the same. */
export function isIn(
  db: Db,
  column: string,
  values: readonly string[],
): Expression<SqlBool> {
  return isPostgres(db)
    ? sql`${sql.ref(column)} = any(${sql.val(values)})`
    : sql`${sql.ref(column)} in (select value from json_each(${sql.val(values)}))`;
}

/** Inserts any number of rows without compiling a statement for each size. */
export async function insertRows<T extends keyof Tables>(
  db: Db,
  table: T,
  rows: readonly Row<T>[],
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]) as (keyof Row<T> & string)[];
  const names = columns.map(column => `"${column}"`).join(', ');
  const into = `insert into "${table}" (${names})`;
  if (isPostgres(db)) {
    const source = `select ${names} from json_populate_recordset(null::"${table}", $1)`;
    await db.executeQuery(
      CompiledQuery.raw(`${into} ${source}`, [JSON.stringify(rows)]),
    );
    return;
  }
  const slots = `(${columns.map(() => '?').join(', ')})`;
  // Batches of a few fixed sizes keep the statement cache small.
  for (let done = 0; done < rows.length;) {
    const size = 2 ** Math.min(6, Math.floor(Math.log2(rows.length - done)));
    const values: unknown[] = [];
    for (const row of rows.slice(done, (done += size)))
      for (const column of columns) values.push(row[column]);
    await db.executeQuery(
      CompiledQuery.raw(
        `${into} values ${Array(size).fill(slots).join(', ')}`,
        values,
      ),
    );
  }
}

/** Runs several reads against one state of the database. */
export function inSnapshot<T>(
  db: Db,
  read: (snapshot: Db) => Promise<T>,
): Promise<T> {
  const transaction = db.transaction();
  return (
    isPostgres(db)
      ? transaction.setIsolationLevel('repeatable read')
      : transaction
  ).execute(read);
}
