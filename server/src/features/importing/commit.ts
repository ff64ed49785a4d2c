import { chunk, limits, matchKey } from '@gear-tracker/domain';

import { insertRows, isIn } from '@server/db';
import { updateRows } from '@server/spine/collection';
import type { WriteContext } from '@server/spine/context';

import { changedItemRow } from '../gear/itemRows';
import { generateTags } from '../gear/tags';
import { requirePlanRoom } from '../team/plan';
import type { Plan } from './plan';

async function addNames(
  { db, workspaceId, rev }: WriteContext,
  { library }: Plan,
): Promise<void> {
  for (const table of ['categories', 'locations'] as const) {
    const rows = library[table].added.map(named => ({
      ...named,
      workspaceId,
      rev,
      nameKey: matchKey(named.name),
    }));
    await insertRows(db, table, rows);
  }
  const kits = library.kits.added.map(kit => ({ ...kit, workspaceId, rev }));
  await insertRows(db, 'kits', kits);
}

async function tagNewItems(
  context: WriteContext,
  { creations }: Plan,
): Promise<void> {
  const untagged = creations.filter(({ after }) => !after.assetTag);
  const reserved = new Set(creations.map(({ after }) => after.tagKey));
  const tags = await generateTags(context, untagged.length, reserved);
  untagged.forEach((step, at) => {
    step.after = changedItemRow(step.after, { assetTag: tags[at] });
  });
}

export async function commitPlan(
  context: WriteContext,
  plan: Plan,
): Promise<void> {
  const { db, workspaceId, rev } = context;
  const { creations, changes } = plan;
  const counted = creations.filter(({ after }) => !after.retired).length;
  if (counted) await requirePlanRoom(context, 'items', counted);
  await addNames(context, plan);
  await tagNewItems(context, plan);

  // Replacing the changed rows takes two statements, where updating them takes one each.
  const changedIds = changes.map(({ after }) => after.id);
  await db
    .deleteFrom('items')
    .where('workspaceId', '=', workspaceId)
    .where(isIn(db, 'id', changedIds))
    .execute();
  const steps = [...creations, ...changes];
  await insertRows(
    db,
    'items',
    steps.map(({ after }) => ({ ...after, rev })),
  );

  // A kit's record lists its items, so devices need it again.
  const repacked = steps
    .filter(({ before, after }) => before?.kitId !== after.kitId)
    .flatMap(({ before, after }) => [before?.kitId, after.kitId])
    .filter(kitId => typeof kitId === 'string');
  await updateRows(context, 'kits', [...new Set(repacked)], {});

  const addedIds = creations.map(({ after }) => after.id);
  for (const itemIds of chunk(addedIds, limits.itemsPerAction))
    context.history.push({ action: 'added', itemIds });
  for (const itemIds of chunk(changedIds, limits.itemsPerAction))
    context.history.push({ action: 'edited', itemIds });
}
