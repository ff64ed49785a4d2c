import {
  type Expression,
  type Kysely,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from 'kysely';

import {
  type Page,
  type RecordKind,
  type RecordOf,
  refuse,
} from '@gear-tracker/domain';

import {
  insertRows,
  isIn,
  type Row,
  type Synced,
  type Tables,
} from '@server/db';

import type { Requirement } from './admit';
import type { ReadContext, Scope, WriteContext } from './context';

export type Condition = Expression<SqlBool>;
export const everything: Condition = sql`1 = 1`;
export const nothing: Condition = sql`1 = 0`;

export type Kind = RecordKind & keyof Tables;

/** One kind of record and who may see it. Lists, look-ups and sync all read through this. */
export interface Collection<K extends Kind = Kind> {
  kind: K;
  noun: string;
  permission: Requirement;
  /** The rows that a member who is limited to this scope may see. */
  inScope(context: ReadContext, scope: Scope): Condition | Promise<Condition>;
  /** The rows that a device starts with. Without it, all of them. */
  workingSet?(context: ReadContext): Condition;
  /** True for a row that devices should now forget. */
  isClosed?(row: Row<K>): boolean;
  /** One record for each row, with ids outside the caller's scope left out. */
  present(
    context: ReadContext,
    rows: Row<K>[],
  ): RecordOf<K>[] | Promise<RecordOf<K>[]>;
}

// Kysely cannot type a query over "any synced table", so these helpers see the common columns only.
type AnySynced = Record<string, Synced>;
const loosely = ({ db }: Pick<ReadContext, 'db'>): Kysely<AnySynced> =>
  db as unknown as Kysely<AnySynced>;

export const workspaceColumn = (table: string): 'id' | 'workspaceId' =>
  table === 'workspaces' ? 'id' : 'workspaceId';

export type RowQuery = SelectQueryBuilder<AnySynced, string, Synced>;

export const rowsOf = (
  context: Pick<ReadContext, 'db' | 'workspaceId'>,
  table: string,
): RowQuery =>
  loosely(context)
    .selectFrom(table)
    .selectAll()
    .where(workspaceColumn(table), '=', context.workspaceId);

/** The rows that the caller may see, narrowed further by `refine`. */
export async function visibleRows<K extends Kind>(
  context: ReadContext,
  collection: Collection<K>,
  refine: (query: RowQuery) => RowQuery,
): Promise<Row<K>[]> {
  let query = rowsOf(context, collection.kind);
  if (context.scope)
    query = query.where(await collection.inScope(context, context.scope));
  return (await refine(query).execute()) as unknown[] as Row<K>[];
}

export async function findRow<K extends Kind>(
  context: ReadContext,
  collection: Collection<K>,
  id: string,
): Promise<Row<K>> {
  const [row] = await visibleRows(context, collection, query =>
    query.where('id', '=', id),
  );
  if (!row) throw refuse.notFound(collection.noun);
  return row;
}

/** All of these rows, or a 404. */
export async function findRows<K extends Kind>(
  context: ReadContext,
  collection: Collection<K>,
  ids: readonly string[],
): Promise<Row<K>[]> {
  if (!ids.length) return [];
  const rows = await visibleRows(context, collection, query =>
    query.where(isIn(context.db, 'id', ids)),
  );
  if (rows.length < new Set(ids).size) throw refuse.notFound(collection.noun);
  return rows;
}

export async function presentRow<K extends Kind>(
  context: ReadContext,
  collection: Collection<K>,
  row: Row<K>,
): Promise<RecordOf<K>> {
  return (await collection.present(context, [row]))[0] as RecordOf<K>;
}

export const findRecord = async <K extends Kind>(
  context: ReadContext,
  collection: Collection<K>,
  id: string,
): Promise<RecordOf<K>> =>
  presentRow(context, collection, await findRow(context, collection, id));

export async function listRecords<K extends Kind>(
  context: ReadContext,
  collection: Collection<K>,
  { limit, cursor = '' }: { limit: number; cursor?: string },
  filters: readonly Condition[] = [],
): Promise<Page<RecordOf<K>>> {
  const rows = await visibleRows(context, collection, query =>
    filters
      .reduce((narrowed, filter) => narrowed.where(filter), query)
      .where('id', '>', cursor)
      .orderBy('id')
      .limit(limit + 1),
  );
  const data = await collection.present(context, rows.slice(0, limit));
  return { data, next: rows.length > limit ? (data.at(-1)?.id ?? null) : null };
}

type Change = Pick<WriteContext, 'db' | 'workspaceId' | 'rev'>;

/** Changes rows and stamps them, so that devices hear of it. Undefined values are left alone. */
export async function updateRows<K extends Kind>(
  change: Change,
  table: K,
  which: readonly string[] | Condition,
  values: Partial<Row<K>>,
): Promise<void> {
  if (Array.isArray(which) && !which.length) return;
  await loosely(change)
    .updateTable(table as string)
    .set({ ...(values as object), rev: change.rev })
    .where(workspaceColumn(table), '=', change.workspaceId)
    .where(
      Array.isArray(which)
        ? isIn(change.db, 'id', which)
        : (which as Condition),
    )
    .execute();
}

/** Deletes rows and leaves tombstones, so that devices hear of it. */
export async function deleteRows(
  change: Change,
  kind: Kind,
  ids: readonly string[],
): Promise<void> {
  const { db, workspaceId, rev } = change;
  await loosely(change)
    .deleteFrom(kind)
    .where('workspaceId', '=', workspaceId)
    .where(isIn(db, 'id', ids))
    .execute();
  await insertRows(
    db,
    'tombstones',
    ids.map(id => ({ workspaceId, rev, id, kind })),
  );
}
