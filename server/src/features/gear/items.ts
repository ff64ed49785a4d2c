import type { ItemChange, ItemWithStatus, NewItem } from '@gear-tracker/domain';

import { insertRows, type Row } from '@server/db';
import { requirePlanRoom } from '@server/features/team/plan';
import { findRow, updateRows } from '@server/spine/collection';
import type { ReadContext, WriteContext } from '@server/spine/context';

import { items, locations, presentItem, withStatuses } from './collections';
import { categoryNamed } from './groupings';
import { blankItemRow, changedItemRow } from './itemRows';
import { generateTags, requireFreeTag } from './tags';

export const describeItem = async (
  context: ReadContext,
  row: Row<'items'>,
): Promise<ItemWithStatus> =>
  (await withStatuses(context, [presentItem(row)]))[0] as ItemWithStatus;

async function applyChange(
  context: WriteContext,
  row: Row<'items'>,
  change: ItemChange,
): Promise<Row<'items'>> {
  if (change.assetTag) await requireFreeTag(context, change.assetTag, row.id);
  if (change.locationId) await findRow(context, locations, change.locationId);
  return changedItemRow(row, {
    ...change,
    category:
      change.category && (await categoryNamed(context, change.category)),
  });
}

export async function addItem(
  context: WriteContext,
  input: NewItem,
): Promise<ItemWithStatus> {
  await requirePlanRoom(context, 'items', 1);
  const assetTag = input.assetTag ?? (await generateTags(context, 1))[0];
  const row = await applyChange(context, blankItemRow(context), {
    ...input,
    assetTag,
  });
  await insertRows(context.db, 'items', [row]);
  context.history.push({ action: 'added', itemIds: [row.id] });
  return describeItem(context, row);
}

export async function changeItem(
  context: WriteContext,
  id: string,
  change: ItemChange,
): Promise<ItemWithStatus> {
  const row = await applyChange(
    context,
    await findRow(context, items, id),
    change,
  );
  await updateRows(context, 'items', [id], row);
  context.history.push({ action: 'edited', itemIds: [id] });
  return describeItem(context, row);
}
