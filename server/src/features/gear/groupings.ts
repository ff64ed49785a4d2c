import { matchKey, newId } from '@gear-tracker/domain';

import { insertRows } from '@server/db';
import type { WriteContext } from '@server/spine/context';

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
