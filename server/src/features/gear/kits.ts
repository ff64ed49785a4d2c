import {
  itemTitle,
  type Kit,
  type KitChange,
  kitContentsChange,
  limits,
  listSome,
  newId,
  type NewKit,
  refuse,
  tooManyItems,
} from '@gear-tracker/domain';

import { insertRows } from '@server/db';
import {
  deleteRows,
  findRow,
  findRows,
  presentRow,
  updateRows,
} from '@server/spine/collection';
import { seesItem, type WriteContext } from '@server/spine/context';

import { items, kitContents, kits } from './collections';

async function putIn(
  context: WriteContext,
  kitId: string,
  itemIds: readonly string[],
): Promise<void> {
  const chosen = await findRows(context, items, itemIds);
  const elsewhere = chosen.filter(
    item => item.kitId !== null && item.kitId !== kitId,
  );
  if (elsewhere.length) {
    throw refuse.conflict(
      'in_another_kit',
      `Already in another kit: ${listSome(elsewhere.map(itemTitle))}.`,
      {
        itemIds: elsewhere.map(({ id }) => id),
      },
    );
  }
  await updateRows(
    context,
    'items',
    chosen.filter(item => item.kitId === null).map(({ id }) => id),
    { kitId },
  );
}

const contentsOf = async (
  context: WriteContext,
  kitId: string,
): Promise<string[]> => (await kitContents(context, [kitId])).get(kitId) ?? [];

async function changeContents(
  context: WriteContext,
  kitId: string,
  change: KitChange,
): Promise<void> {
  const before = await contentsOf(context, kitId);
  const { addItemIds = [], removeItemIds = [] } = change.itemIds
    ? kitContentsChange(before, change.itemIds)
    : change;
  await findRows(context, items, change.removeItemIds ?? []);
  const unwanted = new Set(removeItemIds);
  // Pieces that the caller cannot see are not theirs to take out.
  const leaving = before.filter(
    id => unwanted.has(id) && seesItem(context, id),
  );
  const size = new Set([...before, ...addItemIds]).size - leaving.length;
  // A kit must fit in one checkout.
  if (size > limits.itemsPerAction)
    throw refuse.invalid('itemIds', tooManyItems);
  await updateRows(context, 'items', leaving, { kitId: null });
  await putIn(context, kitId, addItemIds);
}

export async function addKit(
  context: WriteContext,
  { name, itemIds = [] }: NewKit,
): Promise<Kit> {
  const row = {
    workspaceId: context.workspaceId,
    id: newId(),
    rev: context.rev,
    name,
  };
  await insertRows(context.db, 'kits', [row]);
  await putIn(context, row.id, itemIds);
  return presentRow(context, kits, row);
}

export async function changeKit(
  context: WriteContext,
  id: string,
  change: KitChange,
): Promise<Kit> {
  const row = await findRow(context, kits, id);
  const { name } = change;
  await changeContents(context, id, change);
  await updateRows(context, 'kits', [id], { name });
  return presentRow(context, kits, { ...row, name: name ?? row.name });
}

/** Its items stay, as loose ones. */
export async function deleteKit(
  context: WriteContext,
  id: string,
): Promise<void> {
  await findRow(context, kits, id);
  await updateRows(context, 'items', await contentsOf(context, id), {
    kitId: null,
  });
  await deleteRows(context, 'kits', [id]);
}
