import { byId, type ItemHealth } from '@gear-tracker/domain';

import {
  fromJson,
  insertRows,
  isIn,
  prepared,
  type Row,
  toFlag,
  toJson,
} from '@server/db';
import { updateRows } from '@server/spine/collection';
import type { ReadContext, WriteContext } from '@server/spine/context';

// The only code that moves gear. It keeps `holdings` and each checkout's open items in step.

export type CheckoutRow = Row<'checkouts'>;
type Reader = Pick<ReadContext, 'db' | 'workspaceId'>;
type Change = Pick<WriteContext, 'db' | 'workspaceId' | 'rev'>;

const selectCheckouts = prepared(
  (db, args: { workspaceId: string; ids: readonly string[] }) =>
    db
      .selectFrom('checkouts')
      .selectAll()
      .where('workspaceId', '=', args.workspaceId)
      .where(isIn(db, 'id', args.ids)),
);

export const loadCheckouts = async (
  { db, workspaceId }: Reader,
  ids: readonly string[],
): Promise<Map<string, CheckoutRow>> =>
  byId(await selectCheckouts(db, { workspaceId, ids }));

const updateOpenItems = prepared(
  (
    db,
    args: Pick<
      CheckoutRow,
      'workspaceId' | 'id' | 'rev' | 'openItemIds' | 'returnedAt'
    >,
  ) =>
    db
      .updateTable('checkouts')
      .set({
        rev: args.rev,
        openItemIds: args.openItemIds,
        returnedAt: args.returnedAt,
      })
      .where('workspaceId', '=', args.workspaceId)
      .where('id', '=', args.id),
);

const deleteHoldings = prepared(
  (db, args: { workspaceId: string; itemIds: readonly string[] }) =>
    db
      .deleteFrom('holdings')
      .where('workspaceId', '=', args.workspaceId)
      .where(isIn(db, 'itemId', args.itemIds)),
);

const addHoldings = (
  { db, workspaceId }: Change,
  checkoutId: string,
  itemIds: readonly string[],
): Promise<void> =>
  insertRows(
    db,
    'holdings',
    itemIds.map(itemId => ({ workspaceId, itemId, checkoutId })),
  );

export async function openCheckout(
  change: Change,
  row: CheckoutRow,
): Promise<void> {
  await insertRows(change.db, 'checkouts', [row]);
  await addHoldings(change, row.id, fromJson(row.openItemIds));
}

/** Ends these items' loans on the checkout, and closes it with the last. They must be out on it. */
export async function releaseItems(
  change: Change,
  checkout: CheckoutRow,
  itemIds: readonly string[],
  at: number,
): Promise<CheckoutRow> {
  if (!itemIds.length) return checkout;
  const released = new Set(itemIds);
  const stillOut = fromJson(checkout.openItemIds).filter(
    id => !released.has(id),
  );
  const changed = {
    ...checkout,
    rev: change.rev,
    openItemIds: toJson(stillOut),
    returnedAt: stillOut.length ? null : at,
  };
  await updateOpenItems(change.db, changed);
  await deleteHoldings(change.db, { workspaceId: change.workspaceId, itemIds });
  return changed;
}

/** Puts released items back on their checkout. */
export async function restoreItems(
  change: Change,
  checkout: CheckoutRow,
  itemIds: readonly string[],
): Promise<void> {
  const out = new Set([...fromJson(checkout.openItemIds), ...itemIds]);
  const openItemIds = toJson(
    fromJson(checkout.itemIds).filter(id => out.has(id)),
  );
  await updateOpenItems(change.db, {
    ...checkout,
    rev: change.rev,
    openItemIds,
    returnedAt: null,
  });
  await addHoldings(change, checkout.id, itemIds);
}

export const setHealth = (
  change: Change,
  itemId: string,
  { condition, needsRepair }: ItemHealth,
): Promise<void> =>
  updateRows(change, 'items', [itemId], {
    condition,
    needsRepair: toFlag(needsRepair),
  });
