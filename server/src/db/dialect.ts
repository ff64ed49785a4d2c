import {
  CompiledQuery,
  type Expression,
  type Kysely,
  PostgresAdapter,
  sql,
  type SqlBool,
} from 'kysely';

import { keepParsed } from './postgres';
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

/** Rows for one table. All have the same columns. */
export type Batch = {
  [T in keyof Tables]: [table: T, rows: readonly Row<T>[]];
}[keyof Tables];
type AnyBatch = [table: string, rows: readonly object[]];

const columnsOf = (rows: readonly object[]): string[] =>
  Object.keys(rows[0] ?? {});
const quoted = (names: string[]): string =>
  names.map(name => `"${name}"`).join(', ');

async function insertOnPostgres(db: Db, batches: AnyBatch[]): Promise<void> {
  const [main, ...others] = batches.map(([table, rows], index) => {
    const names = quoted(columnsOf(rows));
    return `insert into "${table}" (${names}) select ${names} from json_populate_recordset(null::"${table}", $${index + 1})`;
  });
  if (!main) return;
  const steps = others.map((insert, index) => `step${index} as (${insert})`);
  const statement = steps.length ? `with ${steps.join(', ')} ${main}` : main;
  keepParsed(statement);
  await db.executeQuery(
    CompiledQuery.raw(
      statement,
      batches.map(([, rows]) => JSON.stringify(rows)),
    ),
  );
}

async function insertOnSqlite(db: Db, [table, rows]: AnyBatch): Promise<void> {
  const columns = columnsOf(rows);
  const into = `insert into "${table}" (${quoted(columns)})`;
  const slots = `(${columns.map(() => '?').join(', ')})`;
  // Batches of a few fixed sizes keep the statement cache small.
  for (let done = 0; done < rows.length;) {
    const size = 2 ** Math.min(6, Math.floor(Math.log2(rows.length - done)));
    const values: unknown[] = [];
    for (const row of rows.slice(done, (done += size)))
      for (const column of columns) values.push(row[column as keyof object]);
    await db.executeQuery(
      CompiledQuery.raw(
        `${into} values ${Array(size).fill(slots).join(', ')}`,
        values,
      ),
    );
  }
}

/** Inserts into several tables, in one round trip on PostgreSQL. */
export async function insertBatches(db: Db, batches: Batch[]): Promise<void> {
  const filled = batches.filter(([, rows]) => rows.length);
  if (isPostgres(db)) await insertOnPostgres(db, filled);
  else for (const batch of filled) await insertOnSqlite(db, batch);
}

/** Inserts any number of rows without compiling a statement for each size. */
export const insertRows = <T extends keyof Tables>(
  db: Db,
  table: T,
  rows: readonly Row<T>[],
): Promise<void> => insertBatches(db, [[table, rows] as Batch]);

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
