import { newId } from '@gear-tracker/domain';

import { insertRows } from '@server/db';

export async function seed({ workspaceId }, { db }) {
  const id = newId();
  await insertRows(db, 'locations', [
    { workspaceId, id, rev: 1, name: 'Cage', nameKey: 'cage' },
  ]);
  return { ids: { location: id } };
}
