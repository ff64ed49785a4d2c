import { sql } from 'kysely';

import {
  blockedRefusal,
  itemTitle,
  newId,
  refuse,
  type Span,
  unique,
} from '@gear-tracker/domain';

import { insertRows, isIn, type Row } from '@server/db';
import { updateRows } from '@server/spine/collection';
import { seesItem, type WriteContext } from '@server/spine/context';

import { reservationBlockers } from './holds';

/** The caller must hold the workspace's lock, which is what keeps two bookings from racing. */
export type BookingContext = Pick<
  WriteContext,
  'db' | 'workspaceId' | 'rev' | 'now' | 'scope'
>;

export interface Booking extends Span {
  /** The event, rental order or borrow request that holds the gear. */
  bookingId: string;
  eventId: string | null;
  itemIds: readonly string[];
}

/** What the booking holds or has held, less what was cancelled. */
export const reservationsOf = (
  { db, workspaceId }: Pick<BookingContext, 'db' | 'workspaceId'>,
  bookingId: string,
): Promise<Row<'reservations'>[]> =>
  db
    .selectFrom('reservations')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('bookingId', '=', bookingId)
    .where('cancelled', '=', 0)
    .execute();

export const namedItems = (
  { db, workspaceId }: Pick<BookingContext, 'db' | 'workspaceId'>,
  itemIds: readonly string[],
): Promise<Pick<Row<'items'>, 'id' | 'name' | 'assetTag' | 'retired'>[]> =>
  db
    .selectFrom('items')
    .select(['id', 'name', 'assetTag', 'retired'])
    .where('workspaceId', '=', workspaceId)
    .where(isIn(db, 'id', itemIds))
    .execute();

async function requireFree(
  context: BookingContext,
  { bookingId, itemIds, start, end }: Booking,
): Promise<void> {
  const found = await namedItems(context, itemIds);
  const items = found.filter(({ id }) => seesItem(context, id));
  if (items.length < itemIds.length) throw refuse.notFound('item');
  const blockers = [
    ...items
      .filter(item => item.retired)
      .map(item => ({
        itemId: item.id,
        title: itemTitle(item),
        reason: 'retired' as const,
      })),
    ...(await reservationBlockers(context, items, { start, end }, bookingId)),
  ];
  if (blockers.length) throw blockedRefusal(blockers);
}

/** Ids with one random stem lie together in the key's index, so storing them rewrites a page or two instead of one each. */
function neighbouringIds(count: number): (index: number) => string {
  const digits = String(count - 1).length;
  const stem = newId().slice(digits);
  return index => stem + String(index).padStart(digits, '0');
}

/**
 * Reserves all of the items or none, and refuses with a 409 that names each conflict.
 * A booking holds an item once: reserving it again gives it the new window.
 */
export async function reserve(
  context: BookingContext,
  booking: Booking,
): Promise<Row<'reservations'>[]> {
  const { db, workspaceId, rev } = context;
  const { bookingId, eventId, start, end } = booking;
  if (end <= start)
    throw refuse.invalid('end', 'Choose an end after the start.');
  const itemIds = unique(booking.itemIds);
  await requireFree(context, { ...booking, itemIds });

  const before = await reservationsOf(context, bookingId);
  const heldAs = new Map(before.map(row => [row.itemId, row.id]));
  const idAt = neighbouringIds(itemIds.length);
  const rows = itemIds.map((itemId, index) => ({
    workspaceId,
    id: heldAs.get(itemId) ?? idAt(index),
    rev,
    eventId,
    bookingId,
    itemId,
    start,
    end,
    cancelled: 0 as const,
  }));
  await updateRows(
    context,
    'reservations',
    itemIds.flatMap(id => heldAs.get(id) ?? []),
    { start, end },
  );
  await insertRows(
    db,
    'reservations',
    rows.filter(row => !heldAs.has(row.itemId)),
  );
  return rows;
}

export const cancelReservations = (
  context: Pick<BookingContext, 'db' | 'workspaceId' | 'rev'>,
  bookingId: string,
): Promise<void> =>
  updateRows(
    context,
    'reservations',
    sql<boolean>`"bookingId" = ${bookingId} and cancelled = 0`,
    { cancelled: 1 },
  );
