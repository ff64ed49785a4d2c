import { type ItemWithStatus, type Loss, refuse } from '@gear-tracker/domain';

import type { Row } from '@server/db';
import { items } from '@server/features/gear/collections';
import { describeItem } from '@server/features/gear/items';
import { requireStillLent } from '@server/features/sharing/borrowedItems';
import { followLoan } from '@server/features/sharing/followLoan';
import { requirePlanRoom } from '@server/features/team/plan';
import { findRow, updateRows } from '@server/spine/collection';
import type { HistoryDraft, WriteContext } from '@server/spine/context';

import { loadLoans } from './checkIn';
import { type CheckoutRow, releaseItems } from './ledger';

async function restate(
  context: WriteContext,
  row: Row<'items'>,
  change: Partial<Row<'items'>>,
  entry: Omit<HistoryDraft, 'itemIds'>,
): Promise<ItemWithStatus> {
  await updateRows(context, 'items', [row.id], change);
  context.history.push({ ...entry, itemIds: [row.id] });
  return describeItem(context, { ...row, ...change });
}

export async function clearRepair(
  context: WriteContext,
  id: string,
): Promise<ItemWithStatus> {
  const row = await findRow(context, items, id);
  return row.needsRepair
    ? restate(context, row, { needsRepair: 0 }, { action: 'repair_cleared' })
    : describeItem(context, row);
}

/** Ends the loan and retires the item, which also stops its reminders. */
export async function closeAsLost(
  context: WriteContext,
  id: string,
  { checkoutId, notes }: Loss,
): Promise<ItemWithStatus> {
  const row = await findRow(context, items, id);
  const { checkouts, standings } = await loadLoans(context, [
    { itemId: id, checkoutId },
  ]);
  if (standings.get(id)?.checkoutId !== checkoutId)
    throw refuse.conflict(
      'closed',
      'That gear has come back or changed hands since.',
    );
  const checkout = checkouts.get(checkoutId) as CheckoutRow;
  await releaseItems(context, checkout, [id], context.now);
  await followLoan(context, checkout, { lost: true });
  return restate(
    context,
    row,
    { retired: 1 },
    { action: 'lost', checkout, details: { notes } },
  );
}

export async function reinstate(
  context: WriteContext,
  id: string,
): Promise<ItemWithStatus> {
  const row = await findRow(context, items, id);
  if (!row.retired) return describeItem(context, row);
  if (row.ownership === 'borrowed') await requireStillLent(context, row);
  await requirePlanRoom(context, 'items', 1);
  return restate(context, row, { retired: 0 }, { action: 'reinstated' });
}
