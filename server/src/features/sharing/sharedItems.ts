import {
  groupBy,
  mergeSpans,
  type SharedItem,
  toIso,
} from '@gear-tracker/domain';

import { fromJson, isIn, type Row } from '@server/db';
import type { ReadContext } from '@server/spine/context';

type Offered = Pick<Row<'items'>, 'id' | 'name' | 'photoKeys' | 'needsRepair'>;

/** The lender's items that the share offers now. */
export const offeredItems = (
  { db }: Pick<ReadContext, 'db'>,
  share: Row<'shares'>,
): Promise<Offered[]> =>
  db
    .selectFrom('items')
    .select(['id', 'name', 'photoKeys', 'needsRepair'])
    .where('workspaceId', '=', share.fromWorkspaceId)
    .where(isIn(db, 'id', fromJson(share.itemIds)))
    .where('retired', '=', 0)
    .orderBy('name')
    .orderBy('id')
    .execute();

/** Names, photos and busy times, without who has an item or what for. */
export async function listSharedItems(
  context: ReadContext,
  share: Row<'shares'>,
): Promise<SharedItem[]> {
  const { db, now } = context;
  const itemIds = fromJson(share.itemIds);
  const reserved = await db
    .selectFrom('reservations')
    .select(['itemId', 'start', 'end'])
    .where('workspaceId', '=', share.fromWorkspaceId)
    .where(isIn(db, 'itemId', itemIds))
    .where('end', '>', now)
    .where('cancelled', '=', 0)
    .execute();
  const out = await db
    .selectFrom('holdings')
    .innerJoin('checkouts', join =>
      join
        .onRef('checkouts.workspaceId', '=', 'holdings.workspaceId')
        .onRef('checkouts.id', '=', 'holdings.checkoutId'),
    )
    .select(['itemId', 'outAt as start', 'dueAt as end'])
    .where('holdings.workspaceId', '=', share.fromWorkspaceId)
    .where(isIn(db, 'itemId', itemIds))
    .execute();
  const spansOf = groupBy([...reserved, ...out], span => span.itemId);

  return (await offeredItems(context, share)).map(item => {
    const spans = mergeSpans(spansOf.get(item.id) ?? []);
    return {
      id: item.id,
      name: item.name,
      photoKeys: fromJson(item.photoKeys),
      // A span that has ended is an overdue loan.
      freeNow: !item.needsRepair && spans.every(({ start }) => start > now),
      busy: spans
        .filter(({ end }) => end > now)
        .map(({ start, end }) => ({
          start: toIso(Math.max(start, now)),
          end: toIso(end),
        })),
    };
  });
}
