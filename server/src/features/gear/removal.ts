import { sql } from 'kysely';

import {
  bookkeepingActions,
  type Removal,
  requireRemovable,
  toIso,
} from '@gear-tracker/domain';

import { fromJson, type Row, toJson } from '@server/db';
import { deleteRows, findRow, updateRows } from '@server/spine/collection';
import {
  type ReadContext,
  seesEvent,
  type WriteContext,
} from '@server/spine/context';
import { historyByItem } from '@server/spine/history';

import { items } from './collections';
import { describeItem } from './items';

async function wasUsed(
  { db, workspaceId }: ReadContext,
  itemId: string,
): Promise<boolean> {
  const entry = await historyByItem(db, workspaceId)
    .select('action')
    .where('itemId', '=', itemId)
    .where('action', 'not in', bookkeepingActions)
    .limit(1)
    .executeTakeFirst();
  return !!entry;
}

async function planRemoval(
  context: ReadContext,
  row: Row<'items'>,
): Promise<Removal> {
  const { db, workspaceId, now } = context;
  requireRemovable(row, (await describeItem(context, row)).checkoutId !== null);
  const bookings = await db
    .selectFrom('reservations')
    .leftJoin('events', join =>
      join
        .onRef('events.workspaceId', '=', 'reservations.workspaceId')
        .onRef('events.id', '=', 'reservations.eventId'),
    )
    .select([
      'bookingId',
      'eventId',
      'cancelled',
      'reservations.start',
      'reservations.end',
      'events.name',
    ])
    .where('reservations.workspaceId', '=', workspaceId)
    .where('itemId', '=', row.id)
    .orderBy('reservations.start')
    .execute();
  // Orders, borrow requests and past manifests go on naming the item.
  const isOnRecord = bookings.some(
    ({ eventId, cancelled, start }) => !eventId || (!cancelled && start <= now),
  );
  return {
    outcome:
      isOnRecord || (await wasUsed(context, row.id)) ? 'retired' : 'deleted',
    reservations: bookings
      .filter(({ cancelled, end }) => !cancelled && end > now)
      .map(({ bookingId, name, start }) => ({
        bookingName: seesEvent(context, bookingId)
          ? (name ?? 'a rental or a loan')
          : 'another event',
        start: toIso(start),
      })),
  };
}

async function dropFromScopes(
  context: WriteContext,
  itemId: string,
): Promise<void> {
  const granted = await context.db
    .selectFrom('members')
    .select(['id', 'scopeItemIds'])
    .where('workspaceId', '=', context.workspaceId)
    .where(sql<boolean>`"scopeItemIds" like ${`%"${itemId}"%`}`)
    .execute();
  for (const { id, scopeItemIds } of granted)
    await updateRows(context, 'members', [id], {
      scopeItemIds: toJson(
        fromJson(scopeItemIds).filter(other => other !== itemId),
      ),
    });
}

async function remove(
  context: WriteContext,
  { id, kitId, retired, ownership }: Row<'items'>,
  removal: Removal,
): Promise<Removal> {
  await updateRows(
    context,
    'reservations',
    sql<boolean>`"itemId" = ${id} and cancelled = 0 and "end" > ${context.now}`,
    { cancelled: 1 },
  );
  // It leaves its kit, which it would otherwise block for good.
  if (kitId) await updateRows(context, 'kits', [kitId], {});
  if (removal.outcome === 'deleted') {
    await dropFromScopes(context, id);
    await deleteRows(context, 'items', [id]);
    context.history.push({ action: 'deleted', itemIds: [id] });
    return removal;
  }
  await updateRows(context, 'items', [id], { retired: 1, kitId: null });
  const details =
    ownership === 'rented_in' ? { notes: 'Returned to vendor' } : {};
  if (!retired)
    context.history.push({ action: 'retired', itemIds: [id], details });
  return removal;
}

export const previewRemoval = async (
  context: ReadContext,
  id: string,
): Promise<Removal> => planRemoval(context, await findRow(context, items, id));

export async function deleteItem(
  context: WriteContext,
  id: string,
): Promise<Removal> {
  const row = await findRow(context, items, id);
  return remove(context, row, await planRemoval(context, row));
}

export async function retireItem(
  context: WriteContext,
  id: string,
): Promise<Removal> {
  const row = await findRow(context, items, id);
  const removal = await planRemoval(context, row);
  return remove(context, row, { ...removal, outcome: 'retired' });
}
