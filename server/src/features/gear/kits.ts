import {
  itemTitle,
  type Kit,
  listSome,
  newId,
  type NewKit,
  refuse,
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

async function fillKit(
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
  const before = (await kitContents(context, [kitId])).get(kitId) ?? [];
  const kept = new Set(itemIds);
  // Pieces that the caller cannot see are not theirs to take out.
  await updateRows(
    context,
    'items',
    before.filter(id => !kept.has(id) && seesItem(context, id)),
    { kitId: null },
  );
  await updateRows(
    context,
    'items',
    chosen.filter(item => item.kitId === null).map(({ id }) => id),
    { kitId },
  );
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
  await fillKit(context, row.id, itemIds);
  return presentRow(context, kits, row);
}

export async function changeKit(
  context: WriteContext,
  id: string,
  { name, itemIds }: Partial<NewKit>,
): Promise<Kit> {
  const row = await findRow(context, kits, id);
  if (itemIds) await fillKit(context, id, itemIds);
  await updateRows(context, 'kits', [id], { name });
  return presentRow(context, kits, { ...row, name: name ?? row.name });
}

/** Its items stay, as loose ones. */
export async function deleteKit(
  context: WriteContext,
  id: string,
): Promise<void> {
  await findRow(context, kits, id);
  await updateRows(
    context,
    'items',
    (await kitContents(context, [id])).get(id) ?? [],
    { kitId: null },
  );
  await deleteRows(context, 'kits', [id]);
}
