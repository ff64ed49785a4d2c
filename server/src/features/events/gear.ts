import {
  gearWindow,
  type ManifestItem,
  type NewReservations,
  refuse,
  type Reservation,
} from '@gear-tracker/domain';

import { isIn } from '@server/db';
import { items, kits } from '@server/features/gear/collections';
import { findRow, updateRows, visibleRows } from '@server/spine/collection';
import type { ReadContext, WriteContext } from '@server/spine/context';

import { events, reservations } from './collections';
import { reservationsOf, reserve } from './reserve';

export async function reserveForEvent(
  context: WriteContext,
  eventId: string,
  { itemIds, start, end }: NewReservations,
): Promise<Reservation[]> {
  const usual = gearWindow(await findRow(context, events, eventId));
  const rows = await reserve(context, {
    bookingId: eventId,
    eventId,
    itemIds,
    start: start ? Date.parse(start) : usual.start,
    end: end ? Date.parse(end) : usual.end,
  });
  return reservations.present(context, rows);
}

export async function cancelReservation(
  context: WriteContext,
  id: string,
): Promise<void> {
  const { eventId } = await findRow(context, reservations, id);
  if (!eventId)
    throw refuse.conflict(
      'not_an_event',
      'A rental or a loan holds this item. Cancel that instead.',
    );
  await updateRows(context, 'reservations', [id], { cancelled: 1 });
}

export async function manifestOf(
  context: ReadContext,
  eventId: string,
): Promise<ManifestItem[]> {
  await findRow(context, events, eventId);
  const itemIds = (await reservationsOf(context, eventId)).map(
    ({ itemId }) => itemId,
  );
  const gear = await items.present(
    context,
    await visibleRows(context, items, query =>
      query.where(isIn(context.db, 'id', itemIds)),
    ),
  );
  const kitIds = gear.flatMap(({ kitId }) => kitId ?? []);
  const packed = await visibleRows(context, kits, query =>
    query.where(isIn(context.db, 'id', kitIds)),
  );
  const kitNames = new Map(packed.map(({ id, name }) => [id, name]));
  return gear.map(item => ({
    ...item,
    kitName: kitNames.get(item.kitId ?? '') ?? null,
  }));
}
