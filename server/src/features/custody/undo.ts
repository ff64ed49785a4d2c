import {
  actionTime,
  type HistoryAction,
  refuse,
  remainderKey,
  type Undo,
  unique,
} from '@gear-tracker/domain';

import { fromJson, isIn, type Row } from '@server/db';
import { followLoan } from '@server/features/sharing/followLoan';
import { updateRows } from '@server/spine/collection';
import type { WriteContext } from '@server/spine/context';
import { historyByItem } from '@server/spine/history';
import { findRequest } from '@server/spine/write';

import {
  type CheckoutRow,
  loadCheckouts,
  releaseItems,
  restoreItems,
  setHealth,
} from './ledger';
import type { Reversal } from './reversal';

const moves: HistoryAction[] = [
  'checked_out',
  'returned',
  'handed_over',
  'undone',
  'lost',
  'retired',
  'deleted',
];
const healthChanges: HistoryAction[] = ['reported', 'repair_cleared', 'edited'];

async function happenedSince(
  { db, workspaceId }: WriteContext,
  rev: number,
  itemIds: readonly string[],
  actions: HistoryAction[],
): Promise<string[]> {
  const rows = await historyByItem(db, workspaceId)
    .select('itemId')
    .where(isIn(db, 'itemId', itemIds))
    .where('itemHistory.rev', '>', rev)
    .where(isIn(db, 'action', actions))
    .execute();
  return rows.map(({ itemId }) => itemId);
}

/** A device sends the rest of a refused action again under a derived key, perhaps several times over. */
async function findAccepted(
  context: WriteContext,
  key: string,
): Promise<Pick<Row<'requests'>, 'key' | 'rev' | 'undo'> | undefined> {
  const { db, workspaceId, actor } = context;
  const [request] = await findRequest(db, {
    workspaceId,
    memberId: actor.memberId,
    key,
  });
  if (!request) return undefined;
  return request.status < 400
    ? { ...request, key }
    : findAccepted(context, remainderKey(key));
}

/** Reverses one of the caller's own actions, or the part that went through. If it was refused, never arrived or is undone already, nothing happens. */
export async function undo(
  context: WriteContext,
  { key, lat, lng, ...input }: Undo,
): Promise<{ undone: boolean }> {
  const { db, workspaceId, actor } = context;
  const request = await findAccepted(context, key);
  if (!request?.undo) return { undone: false };
  const {
    action,
    opened,
    released = [],
    health = [],
    due,
  } = JSON.parse(request.undo) as Reversal;

  const checkouts = await loadCheckouts(
    context,
    [
      opened ?? [],
      due?.checkoutId ?? [],
      released.map(loan => loan.checkoutId),
    ].flat(),
  );
  const checkoutOf = (id: string): CheckoutRow =>
    checkouts.get(id) as CheckoutRow;
  const openedItemIds = opened ? fromJson(checkoutOf(opened).itemIds) : [];
  const movedItemIds = unique([
    ...openedItemIds,
    ...(due?.itemIds ?? []),
    ...released.flatMap(loan => loan.itemIds),
  ]);
  const healthItemIds = health.map(({ itemId }) => itemId);
  if (
    (await happenedSince(context, request.rev, movedItemIds, moves)).length ||
    (due && checkoutOf(due.checkoutId).dueAt !== due.to)
  ) {
    throw refuse.conflict(
      'moved_since',
      'This can no longer be undone, because the gear has moved since.',
    );
  }

  const at = actionTime(input.at, context.now);
  const log = (
    itemIds: string[],
    checkout?: CheckoutRow,
    previousCheckout?: CheckoutRow,
  ): void => {
    if (itemIds.length)
      context.history.push({
        action: 'undone',
        itemIds,
        checkout,
        previousCheckout,
        at,
        lat,
        lng,
        details: { undid: action },
      });
  };
  if (opened) {
    const checkout = checkoutOf(opened);
    await releaseItems(
      context,
      checkout,
      openedItemIds,
      Math.max(at, checkout.outAt),
    );
    await updateRows(context, 'checkouts', [opened], { undone: 1 });
    const handedOver = new Set(released.flatMap(loan => loan.itemIds));
    log(
      openedItemIds.filter(id => !handedOver.has(id)),
      checkout,
    );
  }
  for (const { checkoutId, itemIds } of released) {
    await restoreItems(context, checkoutOf(checkoutId), itemIds);
    log(itemIds, checkoutOf(checkoutId), checkouts.get(opened ?? ''));
  }
  if (due) {
    await updateRows(context, 'checkouts', [due.checkoutId], {
      dueAt: due.from,
    });
    log(due.itemIds, checkoutOf(due.checkoutId));
  }
  for (const checkout of checkouts.values())
    await followLoan(context, checkout);
  // What somebody has found out about an item since then stands.
  const reassessed = new Set(
    await happenedSince(context, request.rev, healthItemIds, [
      ...healthChanges,
      'returned',
    ]),
  );
  for (const before of health)
    if (!reassessed.has(before.itemId))
      await setHealth(context, before.itemId, before);
  log(healthItemIds.filter(id => !movedItemIds.includes(id)));

  await db
    .updateTable('requests')
    .set({ undo: null })
    .where('workspaceId', '=', workspaceId)
    .where('memberId', '=', actor.memberId)
    .where('key', '=', request.key)
    .execute();
  return { undone: true };
}
