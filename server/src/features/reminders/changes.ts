import { sql } from 'kysely';

import { loadOutNotice } from '@gear-tracker/domain';

import { type Db, prepared } from '@server/db';
import { isOpen } from '@server/features/custody/collection';

interface Since {
  workspaceId: string;
  revision: number;
}

// Adding 0 keeps both databases on the index by revision, away from the one by time.
const summarizeChanges = prepared((db, { workspaceId, revision }: Since) => {
  const changed = sql<boolean>`"workspaceId" = ${workspaceId} and rev > ${revision}`;
  const any = (table: 'members' | 'roles' | 'items') =>
    db.selectFrom(table).select('rev').where(changed).limit(1);
  return db.selectNoFrom([
    db
      .selectFrom('checkouts')
      .select(sql<number | null>`min("dueAt" + 0)`.as('at'))
      .where(changed)
      .where(isOpen)
      .as('dueAt'),
    db
      .selectFrom('events')
      .select(sql<number | null>`min("loadOutAt" + 0)`.as('at'))
      .where(changed)
      .as('loadOutAt'),
    any('items').where('ownership', '=', 'rented_in').as('rental'),
    any('members').as('member'),
    any('roles').as('role'),
    db
      .selectFrom('workspaces')
      .select('rev')
      .where('id', '=', workspaceId)
      .where('rev', '>', revision)
      .as('workspace'),
  ]);
});

/** The earliest time at which the changes after a revision could call for a reminder. */
export async function earliestEffect(db: Db, since: Since): Promise<number> {
  const [changes] = await summarizeChanges(db, since);
  if (!changes) return Infinity;
  const { dueAt, loadOutAt, ...others } = changes;
  if (Object.values(others).some(rev => rev !== null)) return 0;
  return Math.min(dueAt ?? Infinity, (loadOutAt ?? Infinity) - loadOutNotice);
}
