import { sql } from 'kysely';

import { type RecordKind, type SyncPage, toIso } from '@gear-tracker/domain';

import { prepared, type Row, type Synced } from '@server/db';
import { meets } from '@server/spine/admit';
import {
  type Collection,
  type Kind,
  type RowQuery,
  rowsOf,
  visibleRows,
  workspaceColumn,
} from '@server/spine/collection';
import type { ReadContext } from '@server/spine/context';

import { syncedCollections } from './collections';
import { type Cursor, readCursor, viewOf, writeCursor } from './cursor';

// A round sends, table by table, the rows stamped after `since` and up to the revision at its start.
// A row that changes between pages moves past that revision, so the next round brings it.

const tables = [
  ...(Object.keys(syncedCollections) as Kind[]),
  'tombstones' as const,
];
type Table = (typeof tables)[number];
type Round = NonNullable<Cursor['round']>;

const selectChanged = prepared(
  (db, args: { workspaceId: string; since: number }) =>
    db.selectNoFrom(
      tables.map(table =>
        sql<boolean>`exists (select 1 from ${sql.table(table)} where ${sql.ref(workspaceColumn(table))} = ${args.workspaceId} and rev > ${args.since})`.as(
          table,
        ),
      ),
    ),
);

const mayRead = (context: ReadContext, kind: RecordKind): boolean =>
  meets(context, syncedCollections[kind].permission);

async function tablesToSend(
  context: ReadContext,
  since: number,
): Promise<Table[]> {
  const readable = tables.filter(table =>
    table === 'tombstones' ? since > 0 : mayRead(context, table),
  );
  if (since === 0) return readable;
  const [changed] = await selectChanged(context.db, {
    workspaceId: context.workspaceId,
    since,
  });
  return readable.filter(table => changed?.[table]);
}

/** Adds rows of one table to the page, and gives them back. */
async function addRows(
  context: ReadContext,
  page: SyncPage,
  table: Table,
  isFresh: boolean,
  refine: (query: RowQuery) => RowQuery,
): Promise<Synced[]> {
  const forget = (kind: RecordKind, id: string): void =>
    void (page.deleted[kind] ??= []).push(id);
  if (table === 'tombstones') {
    const rows = (await refine(
      rowsOf(context, table),
    ).execute()) as Row<'tombstones'>[];
    for (const { kind, id } of rows)
      if (mayRead(context, kind)) forget(kind, id);
    return rows;
  }
  const collection = syncedCollections[table] as Collection;
  const workingSet = isFresh ? collection.workingSet?.(context) : undefined;
  const rows = await visibleRows(context, collection, query =>
    refine(workingSet ? query.where(workingSet) : query),
  );
  const current = rows.filter(row => !collection.isClosed?.(row));
  for (const row of rows) if (collection.isClosed?.(row)) forget(table, row.id);
  if (current.length)
    Object.assign(page.changes, {
      [table]: await collection.present(context, current),
    });
  return rows as Synced[];
}

async function countItems(context: ReadContext): Promise<number> {
  const { db, workspaceId, scope } = context;
  if (scope || !mayRead(context, 'items')) return scope?.itemIds.size ?? 0;
  const counted = db
    .selectFrom('items')
    .select(db.fn.countAll<number>().as('count'))
    .where('workspaceId', '=', workspaceId);
  return (await counted.executeTakeFirstOrThrow()).count;
}

function usableCursor(context: ReadContext, text: string): Cursor | null {
  const { revision } = context.workspace;
  const cursor = readCursor(text);
  if (cursor?.view !== viewOf(context) || cursor.since > revision) return null;
  if (cursor.round && !(tables as string[]).includes(cursor.round.table))
    return null;
  // Gear can leave a scope without being changed, so a scope is always sent whole.
  return context.scope && !cursor.round && cursor.since < revision
    ? null
    : cursor;
}

export async function pull(
  context: ReadContext,
  cursorText: string,
  rowsPerPage = 1000,
): Promise<SyncPage> {
  const { revision } = context.workspace;
  const known = usableCursor(context, cursorText);
  const { view, since, round }: Cursor = known ?? {
    view: viewOf(context),
    since: 0,
  };
  const upTo = round?.upTo ?? revision;
  const page: SyncPage = {
    cursor: '',
    more: false,
    reset: !known,
    changes: {},
    deleted: {},
    serverTime: toIso(context.now),
  };
  if (!known) page.total = await countItems(context);

  // The plus keeps the database off the revision index, so that a scope is found by its ids.
  const rev = context.scope ? sql<number>`+rev` : sql<number>`rev`;
  let room = rowsPerPage;
  const resumeAt = round ? tables.indexOf(round.table as Table) : 0;
  for (const table of since < upTo ? await tablesToSend(context, since) : []) {
    if (tables.indexOf(table) < resumeAt) continue;
    const after: Round | undefined = round?.table === table ? round : undefined;
    const rows = await addRows(context, page, table, since === 0, query =>
      (after
        ? query.where(sql<boolean>`(${rev}, id) > (${after.rev}, ${after.id})`)
        : query.where(rev, '>', since)
      )
        .where(rev, '<=', upTo)
        .orderBy(rev)
        .orderBy('id')
        .limit(room),
    );
    room -= rows.length;
    const last = rows.at(-1);
    if (last && room === 0) {
      return {
        ...page,
        more: true,
        cursor: writeCursor({
          view,
          since,
          round: { upTo, table, rev: last.rev, id: last.id },
        }),
      };
    }
  }
  // A busy workspace would restart a many-paged scope for ever; the next nudge brings the rest.
  return {
    ...page,
    more: !context.scope && upTo < revision,
    cursor: writeCursor({ view, since: upTo }),
  };
}
