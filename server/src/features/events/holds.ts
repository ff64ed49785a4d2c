import {
  type Blocker,
  groupBy,
  type Item,
  reservationBlocker,
  type Span,
} from '@gear-tracker/domain';

import { isIn, prepared } from '@server/db';
import { type ReadContext, seesEvent } from '@server/spine/context';

const findHolds = prepared(
  (db, args: { workspaceId: string; itemIds: string[]; start: number }) =>
    db
      .selectFrom('reservations')
      .leftJoin('events', join =>
        join
          .onRef('events.workspaceId', '=', 'reservations.workspaceId')
          .onRef('events.id', '=', 'reservations.eventId'),
      )
      .select([
        'itemId',
        'bookingId',
        'reservations.start',
        'reservations.end',
        'events.name as eventName',
      ])
      .where('reservations.workspaceId', '=', args.workspaceId)
      .where(isIn(db, 'itemId', args.itemIds))
      .where('reservations.end', '>', args.start)
      .where('cancelled', '=', 0),
);

/** The items that another booking has reserved during the span. */
export async function reservationBlockers(
  context: Pick<ReadContext, 'db' | 'workspaceId' | 'scope'>,
  items: readonly Pick<Item, 'id' | 'name' | 'assetTag'>[],
  span: Span,
  ownBookingId: string | null,
): Promise<Blocker[]> {
  const { db, workspaceId } = context;
  const rows = await findHolds(db, {
    workspaceId,
    itemIds: items.map(({ id }) => id),
    start: span.start,
  });
  if (!rows.length) return [];
  const holds = groupBy(
    rows.map(row => ({
      ...row,
      bookingName: seesEvent(context, row.bookingId)
        ? (row.eventName ?? 'a rental or a loan')
        : 'another event',
    })),
    hold => hold.itemId,
  );
  return items.flatMap(
    item =>
      reservationBlocker(item, holds.get(item.id) ?? [], span, ownBookingId) ??
      [],
  );
}
