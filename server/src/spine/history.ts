import type { SelectQueryBuilder } from 'kysely';

import {
  type Batch,
  type Db,
  insertBatches,
  type Row,
  type Tables,
  toJson,
} from '@server/db';

import type { HistoryDraft } from './context';

interface Stamp {
  workspaceId: string;
  rev: number;
  now: number;
  actorId: string | null;
}

/** A write that drafted nothing still leaves one row, which names its request. */
export function historyRows(
  { workspaceId, rev, now, actorId }: Stamp,
  drafts: readonly HistoryDraft[],
  subject: string,
): { history: Row<'history'>[]; itemHistory: Row<'itemHistory'>[] } {
  const entries: readonly HistoryDraft[] = drafts.length
    ? drafts
    : [{ action: 'edited', itemIds: [] }];
  const itemRows: Row<'itemHistory'>[] = [];
  const rows = entries.map((draft, seq): Row<'history'> => {
    const at = draft.at ?? now;
    const wentOutAt =
      draft.action === 'checked_out' || draft.action === 'handed_over'
        ? at
        : null;
    for (const itemId of draft.itemIds)
      itemRows.push({ workspaceId, itemId, rev, seq, wentOutAt });
    return {
      workspaceId,
      rev,
      seq,
      action: draft.action,
      actorId,
      holderMemberId: draft.checkout?.holderMemberId ?? null,
      previousMemberId: draft.previousCheckout?.holderMemberId ?? null,
      checkoutId: draft.checkout?.id ?? null,
      previousCheckoutId: draft.previousCheckout?.id ?? null,
      itemIds: toJson([...draft.itemIds]),
      subject: draft.itemIds.length ? null : subject,
      details: toJson(draft.details ?? {}),
      at,
      recordedAt: now,
      lat: draft.lat ?? null,
      lng: draft.lng ?? null,
    };
  });
  return { history: rows, itemHistory: itemRows };
}

export function historyBatches(
  ...entry: Parameters<typeof historyRows>
): Batch[] {
  const { history, itemHistory } = historyRows(...entry);
  return [
    ['history', history],
    ['itemHistory', itemHistory],
  ];
}

export const appendHistory = (
  db: Db,
  ...entry: Parameters<typeof historyRows>
): Promise<void> => insertBatches(db, historyBatches(...entry));

/** Each history row once for every item that it concerns. */
export const historyByItem = (
  db: Db,
  workspaceId: string,
): SelectQueryBuilder<Tables, 'itemHistory' | 'history', object> =>
  db
    .selectFrom('itemHistory')
    .innerJoin('history', join =>
      join
        .onRef('history.workspaceId', '=', 'itemHistory.workspaceId')
        .onRef('history.rev', '=', 'itemHistory.rev')
        .onRef('history.seq', '=', 'itemHistory.seq'),
    )
    .where('itemHistory.workspaceId', '=', workspaceId);
