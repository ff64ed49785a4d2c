import { type Expression, sql, type SqlBool } from 'kysely';

import {
  byId,
  type HistoryEntry,
  itemTitle,
  type Page,
  toIso,
  unique,
} from '@gear-tracker/domain';

import { fromJson, isIn, type Row } from '@server/db';
import { items } from '@server/features/gear/collections';
import { members } from '@server/features/team/collections';
import { findRow, visibleRows } from '@server/spine/collection';
import { type ReadContext, seesItem } from '@server/spine/context';
import { historyByItem } from '@server/spine/history';

import { loadCheckouts } from './ledger';

interface PageQuery {
  limit: number;
  cursor?: string;
}

type HistoryRow = Row<'history'>;

const namedItems = 20;
const positionOf = (row: HistoryRow): string => `${row.rev}.${row.seq}`;

function before(
  table: string,
  cursor: string | undefined,
): Expression<SqlBool> {
  const [, rev = Number.MAX_SAFE_INTEGER, seq = 0] =
    /^(\d{1,15})\.(\d{1,9})$/.exec(cursor ?? '') ?? [];
  return sql`(${sql.ref(`${table}.rev`)}, ${sql.ref(`${table}.seq`)}) < (${Number(rev)}, ${Number(seq)})`;
}

async function presentPage(
  context: ReadContext,
  found: HistoryRow[],
  limit: number,
  itemIdsOf: (row: HistoryRow) => string[],
): Promise<Page<HistoryEntry>> {
  const { db } = context;
  const rows = found
    .slice(0, limit)
    .map(row => ({ row, itemIds: itemIdsOf(row) }));
  const shownIds = rows.flatMap(({ itemIds }) => itemIds.slice(0, namedItems));
  const named = byId(
    await visibleRows(context, items, query =>
      query.where(isIn(db, 'id', shownIds)),
    ),
  );
  const people = byId(await visibleRows(context, members, query => query));
  const checkouts = await loadCheckouts(
    context,
    unique(
      rows.flatMap(({ row }) =>
        [row.checkoutId ?? [], row.previousCheckoutId ?? []].flat(),
      ),
    ),
  );
  const nameOf = (
    memberId: string | null,
    checkoutId: string | null,
  ): string | null =>
    people.get(memberId ?? '')?.displayName ??
    checkouts.get(checkoutId ?? '')?.outsideHolderName ??
    null;

  const data = rows
    .filter(({ itemIds }) => itemIds.length)
    .map(({ row, itemIds }): HistoryEntry => ({
      ...fromJson(row.details),
      id: positionOf(row),
      action: row.action,
      itemCount: itemIds.length,
      items: itemIds.slice(0, namedItems).map(itemId => {
        const item = named.get(itemId);
        return { itemId, title: item ? itemTitle(item) : 'A deleted item' };
      }),
      checkoutId: row.checkoutId,
      actorName: nameOf(row.actorId, null) ?? 'A partner workspace',
      holderName: nameOf(row.holderMemberId, row.checkoutId),
      previousHolderName: nameOf(row.previousMemberId, row.previousCheckoutId),
      at: toIso(row.at),
      recordedAt: toIso(row.recordedAt),
      lat: row.lat,
      lng: row.lng,
    }));
  const last = rows.at(-1);
  return {
    data,
    next: last && found.length > limit ? positionOf(last.row) : null,
  };
}

/** Newest first, in the order in which the server heard of it. */
export async function itemHistory(
  context: ReadContext,
  itemId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<HistoryEntry>> {
  await findRow(context, items, itemId);
  const rows = await historyByItem(context.db, context.workspaceId)
    .selectAll('history')
    .where('itemId', '=', itemId)
    .where(before('itemHistory', cursor))
    .orderBy('itemHistory.rev', 'desc')
    .orderBy('itemHistory.seq', 'desc')
    .limit(limit + 1)
    .execute();
  return presentPage(context, rows, limit, () => [itemId]);
}

/** What a member did, and what was done with gear that they held. */
export async function memberHistory(
  context: ReadContext,
  memberId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<HistoryEntry>> {
  await findRow(context, members, memberId);
  const rows = new Map<string, HistoryRow>();
  // One query for each index: joined with OR they would read the member's whole past.
  for (const part of [
    'actorId',
    'holderMemberId',
    'previousMemberId',
  ] as const) {
    const found = await context.db
      .selectFrom('history')
      .selectAll()
      .where('workspaceId', '=', context.workspaceId)
      .where(part, '=', memberId)
      .where('subject', 'is', null)
      .where(before('history', cursor))
      .orderBy('rev', 'desc')
      .orderBy('seq', 'desc')
      .limit(limit + 1)
      .execute();
    for (const row of found) rows.set(positionOf(row), row);
  }
  const newestFirst = [...rows.values()].sort(
    (a, b) => b.rev - a.rev || b.seq - a.seq,
  );
  return presentPage(context, newestFirst, limit, row =>
    fromJson(row.itemIds).filter(id => seesItem(context, id)),
  );
}
