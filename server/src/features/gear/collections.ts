import { sql } from 'kysely';

import {
  fromHundredths,
  groupBy,
  type Item,
  itemPayload,
  itemStatus,
  type ItemWithStatus,
  kitPayload,
  toIso,
} from '@gear-tracker/domain';

import { fromJson, isIn, type Row } from '@server/db';
import type { Collection, Condition } from '@server/spine/collection';
import { type ReadContext, type Scope, seesItem } from '@server/spine/context';

export const presentItem = (row: Row<'items'>): Item => ({
  id: row.id,
  workspaceId: row.workspaceId,
  name: row.name,
  brand: row.brand,
  model: row.model,
  category: row.category,
  locationId: row.locationId,
  serial: row.serial,
  assetTag: row.assetTag,
  condition: row.condition,
  value: row.value === null ? null : fromHundredths(row.value),
  currency: row.currency,
  photoKeys: fromJson(row.photoKeys),
  ownership: row.ownership,
  rentalReturnDate: row.rentalReturnDate,
  sourceWorkspaceId: row.sourceWorkspaceId,
  kitId: row.kitId,
  qrPayload: itemPayload(
    row.sourceWorkspaceId ?? row.workspaceId,
    row.sourceItemId ?? row.id,
  ),
  catalogRef: row.catalogRef,
  needsRepair: row.needsRepair === 1,
  retired: row.retired === 1,
  createdAt: toIso(row.createdAt),
});

export const items: Collection<'items'> = {
  kind: 'items',
  noun: 'item',
  permission: 'gear.view',
  inScope: ({ db }, scope) => isIn(db, 'id', [...scope.itemIds]),
  present: (_context, rows) => rows.map(presentItem),
};

export async function withStatuses(
  { db, workspaceId }: Pick<ReadContext, 'db' | 'workspaceId'>,
  records: readonly Item[],
): Promise<ItemWithStatus[]> {
  const holdings = await db
    .selectFrom('holdings')
    .select(['itemId', 'checkoutId'])
    .where('workspaceId', '=', workspaceId)
    .where(
      isIn(
        db,
        'itemId',
        records.map(({ id }) => id),
      ),
    )
    .execute();
  const checkoutIds = new Map(
    holdings.map(({ itemId, checkoutId }) => [itemId, checkoutId]),
  );
  return records.map(item => ({
    ...item,
    status: itemStatus(item, checkoutIds.has(item.id)),
    checkoutId: checkoutIds.get(item.id) ?? null,
  }));
}

/** Rows that some item in the scope points at. */
const usedInScope =
  (ownColumn: string, itemColumn: keyof Row<'items'>) =>
  ({ db, workspaceId }: ReadContext, scope: Scope): Condition =>
    sql`${sql.ref(ownColumn)} in (select ${sql.ref(itemColumn)} from items where "workspaceId" = ${workspaceId} and ${isIn(db, 'items.id', [...scope.itemIds])})`;

/** The items in each kit, whatever the caller's scope. */
export async function kitContents(
  { db, workspaceId }: Pick<ReadContext, 'db' | 'workspaceId'>,
  kitIds: readonly string[],
): Promise<Map<string | null, string[]>> {
  const pieces = await db
    .selectFrom('items')
    .select(['id', 'kitId'])
    .where('workspaceId', '=', workspaceId)
    .where('kitId', 'is not', null)
    .where(isIn(db, 'kitId', kitIds))
    .execute();
  return new Map(
    [...groupBy(pieces, piece => piece.kitId)].map(([kitId, inKit]) => [
      kitId,
      inKit.map(({ id }) => id).sort(),
    ]),
  );
}

export const kits: Collection<'kits'> = {
  kind: 'kits',
  noun: 'kit',
  permission: 'gear.view',
  inScope: usedInScope('id', 'kitId'),
  async present(context, rows) {
    const contents = await kitContents(
      context,
      rows.map(({ id }) => id),
    );
    return rows.map(({ id, workspaceId, name }) => ({
      id,
      workspaceId,
      name,
      itemIds: (contents.get(id) ?? []).filter(itemId =>
        seesItem(context, itemId),
      ),
      qrPayload: kitPayload(workspaceId, id),
    }));
  },
};

export const locations: Collection<'locations'> = {
  kind: 'locations',
  noun: 'location',
  permission: 'gear.view',
  inScope: usedInScope('id', 'locationId'),
  present: (_context, rows) =>
    rows.map(({ id, workspaceId, name }) => ({ id, workspaceId, name })),
};

export const categories: Collection<'categories'> = {
  ...locations,
  kind: 'categories',
  noun: 'category',
  inScope: usedInScope('name', 'category'),
};
