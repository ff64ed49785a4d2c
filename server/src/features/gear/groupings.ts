import { sql } from 'kysely';

import { type Grouping, matchKey, newId, refuse } from '@gear-tracker/domain';

import { insertRows } from '@server/db';
import {
  type Collection,
  deleteRows,
  findRow,
  updateRows,
} from '@server/spine/collection';
import type { WriteContext } from '@server/spine/context';

export type Groupings = Collection<'locations' | 'categories'>;

/** The stored name of the category with this name or id. A new name makes a category. */
export async function categoryNamed(
  { db, workspaceId, rev }: WriteContext,
  nameOrId: string,
): Promise<string> {
  const nameKey = matchKey(nameOrId);
  const known = await db
    .selectFrom('categories')
    .select('name')
    .where('workspaceId', '=', workspaceId)
    .where(where =>
      where.or([where('nameKey', '=', nameKey), where('id', '=', nameOrId)]),
    )
    .executeTakeFirst();
  if (!known)
    await insertRows(db, 'categories', [
      { workspaceId, id: newId(), rev, name: nameOrId, nameKey },
    ]);
  return known?.name ?? nameOrId;
}

/** These lists belong to all the gear, so they are not for someone who sees a part of it. */
function requireWholeView({ scope }: WriteContext): void {
  if (scope)
    throw refuse.forbidden(
      'Only members who see all the gear can change categories and locations.',
    );
}

async function requireFreeName(
  { db, workspaceId }: WriteContext,
  { kind, noun }: Groupings,
  { id, name }: Grouping,
): Promise<void> {
  const other = await db
    .selectFrom(kind)
    .select('name')
    .where('workspaceId', '=', workspaceId)
    .where('nameKey', '=', matchKey(name))
    .where('id', '!=', id)
    .executeTakeFirst();
  if (!other) return;
  const message = `There is already a ${noun} called ${other.name}.`;
  throw refuse.conflict('name_taken', message, { fields: { name: message } });
}

/** Items hold their category's name, so they follow when it changes or goes. */
const refile = (
  context: WriteContext,
  from: string,
  category: string | null,
): Promise<void> =>
  updateRows(context, 'items', sql<boolean>`category = ${from}`, { category });

export async function addGrouping(
  context: WriteContext,
  groupings: Groupings,
  name: string,
): Promise<Grouping> {
  requireWholeView(context);
  const grouping = { id: newId(), workspaceId: context.workspaceId, name };
  await requireFreeName(context, groupings, grouping);
  await insertRows(context.db, groupings.kind, [
    { ...grouping, rev: context.rev, nameKey: matchKey(name) },
  ]);
  return grouping;
}

export async function renameGrouping(
  context: WriteContext,
  groupings: Groupings,
  id: string,
  name: string,
): Promise<Grouping> {
  const before = await findRow(context, groupings, id);
  requireWholeView(context);
  const grouping = { id, workspaceId: context.workspaceId, name };
  await requireFreeName(context, groupings, grouping);
  await updateRows(context, groupings.kind, [id], {
    name,
    nameKey: matchKey(name),
  });
  if (groupings.kind === 'categories') await refile(context, before.name, name);
  return grouping;
}

/** Its items stay, without one. */
export async function deleteGrouping(
  context: WriteContext,
  groupings: Groupings,
  id: string,
): Promise<void> {
  const { name } = await findRow(context, groupings, id);
  requireWholeView(context);
  if (groupings.kind === 'categories') await refile(context, name, null);
  else
    await updateRows(context, 'items', sql<boolean>`"locationId" = ${id}`, {
      locationId: null,
    });
  await deleteRows(context, groupings.kind, [id]);
}
