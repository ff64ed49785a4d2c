import { requireRoomOnFreePlan } from '@gear-tracker/domain';

import type { ReadContext } from '@server/spine/context';

type Counted = 'members' | 'items';
type Context = Pick<ReadContext, 'db' | 'workspaceId' | 'workspace'>;

/** Invited and active members count, and items that are not retired. */
export async function countPlanUse(
  { db, workspaceId }: Context,
  what: Counted,
): Promise<number> {
  const count = db.fn.countAll<number>().as('count');
  const query =
    what === 'members'
      ? db
          .selectFrom('members')
          .select(count)
          .where('workspaceId', '=', workspaceId)
          .where('status', '!=', 'revoked')
      : db
          .selectFrom('items')
          .select(count)
          .where('workspaceId', '=', workspaceId)
          .where('retired', '=', 0);
  return (await query.executeTakeFirstOrThrow()).count;
}

export async function requirePlanRoom(
  context: Context,
  what: Counted,
  adding: number,
): Promise<void> {
  if (context.workspace.plan === 'free')
    requireRoomOnFreePlan(what, (await countPlanUse(context, what)) + adding);
}
