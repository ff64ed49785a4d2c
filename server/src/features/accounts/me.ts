import type { Me, User } from '@gear-tracker/domain';

import type { Db } from '@server/db';
import type { Services } from '@server/spine/context';

export const findUser = (db: Db, userId: string): Promise<User> =>
  db
    .selectFrom('users')
    .select(['id', 'email', 'displayName'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();

export async function describeMe(
  { db, settings }: Services,
  userId: string,
): Promise<Me> {
  const memberships = await db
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
  return {
    user: await findUser(db, userId),
    memberships,
    mailIsSetUp: settings.smtpUrl !== undefined,
  };
}
