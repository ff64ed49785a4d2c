import { type CreateTableBuilder, type Kysely, sql } from 'kysely';

import { isPostgres } from '../dialect';

export type Schemaless = Kysely<unknown>;

type ColumnType = 'text' | 'integer' | 'bigint' | 'double precision';
/** A trailing `?` allows null. */
type Columns = Record<string, ColumnType | `${ColumnType}?`>;

interface TableOptions {
  key: string[];
  /** Deleting the parent row deletes this one. `workspaceId` always does so. */
  parent?: { column: string; table: string };
  /** Stores rows in key order on SQLite: one lookup less, for narrow rows. */
  clustered?: boolean;
}

export async function createTable(
  db: Schemaless,
  name: string,
  columns: Columns,
  options: TableOptions,
): Promise<void> {
  let table: CreateTableBuilder<string, string> = db.schema.createTable(name);
  for (const [column, type] of Object.entries(columns)) {
    table = table.addColumn(
      column,
      type.replace('?', '') as ColumnType,
      definition => (type.endsWith('?') ? definition : definition.notNull()),
    );
  }
  table = table.addPrimaryKeyConstraint(`${name}_key`, options.key);
  const parent =
    'workspaceId' in columns
      ? { column: 'workspaceId', table: 'workspaces' }
      : options.parent;
  if (parent) {
    table = table.addForeignKeyConstraint(
      `${name}_parent`,
      [parent.column],
      parent.table,
      ['id'],
      key => key.onDelete('cascade'),
    );
  }
  await (
    options.clustered && !isPostgres(db)
      ? table.modifyEnd(sql`without rowid`)
      : table
  ).execute();
}

interface IndexOptions {
  unique?: boolean;
  where?: [column: string, test: 'is' | 'is not'];
}

/** `where` makes the index partial, on a column that is or is not null. */
export async function createIndex(
  db: Schemaless,
  table: string,
  columns: string[],
  { unique, where }: IndexOptions = {},
): Promise<void> {
  const name = [
    table,
    ...columns.filter(column => column !== 'workspaceId'),
    ...(where ? ['some'] : []),
  ].join('_');
  let index = db.schema.createIndex(name).on(table).columns(columns);
  if (unique) index = index.unique();
  await (
    where ? index.where(sql.ref(where[0]), where[1], null) : index
  ).execute();
}

/** A table whose rows devices copy: keyed within its workspace, and paged by revision. */
export async function createSyncedTable(
  db: Schemaless,
  name: string,
  columns: Columns,
  { clustered = false } = {},
): Promise<void> {
  await createTable(
    db,
    name,
    { workspaceId: 'text', id: 'text', rev: 'bigint', ...columns },
    { key: ['workspaceId', 'id'], clustered },
  );
  await createIndex(db, name, ['workspaceId', 'rev', 'id']);
}
