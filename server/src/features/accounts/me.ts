import type { Me, Membership, User } from '@gear-tracker/domain';

import type { Db } from '@server/db';
import { updateRows } from '@server/spine/collection';
import type { Services } from '@server/spine/context';
import { withWorkspaceLock } from '@server/spine/write';

export const findUser = (db: Db, userId: string): Promise<User> =>
  db
    .selectFrom('users')
    .select(['id', 'email', 'displayName'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();

export const findMemberships = (
  db: Db,
  userId: string,
): Promise<Membership[]> =>
  db
    .selectFrom('members')
    .innerJoin('workspaces', 'workspaces.id', 'members.workspaceId')
    .select([
      'members.workspaceId',
      'members.id as memberId',
      'workspaces.name as workspaceName',
    ])
    .where('members.userId', '=', userId)
    .where('members.status', '=', 'active')
    .orderBy('workspaces.createdAt')
    .execute();

export async function describeMe(
  { db, settings }: Services,
  userId: string,
): Promise<Me> {
  const { passwordHash, ...user } = await db
    .selectFrom('users')
    .select(['id', 'email', 'displayName', 'passwordHash'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return {
    user,
    memberships: await findMemberships(db, userId),
    hasPassword: passwordHash !== null,
    mailIsSetUp: settings.smtpUrl !== undefined,
  };
}

export async function rename(
  services: Services,
  userId: string,
  displayName: string,
): Promise<Me> {
  await services.db
    .updateTable('users')
    .set({ displayName })
    .where('id', '=', userId)
    .execute();
  const me = await describeMe(services, userId);
  for (const { workspaceId, memberId } of me.memberships) {
    await withWorkspaceLock(services, workspaceId, (db, rev) =>
      updateRows({ db, workspaceId, rev }, 'members', [memberId], {
        displayName,
      }),
    );
    services.nudges.send(workspaceId, { accessChanged: false });
  }
  return me;
}
