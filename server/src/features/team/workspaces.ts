import {
  builtinRoles,
  isAdmin,
  newId,
  type NewWorkspace,
  requireAdmin,
  requireRoomOnFreePlan,
  type Workspace,
  type WorkspaceChange,
} from '@gear-tracker/domain';

import { insertRows, type Row, toFlag, toJson } from '@server/db';
import { findUser } from '@server/features/accounts/me';
import { findRecord, updateRows } from '@server/spine/collection';
import type { Services, WriteContext } from '@server/spine/context';

import { presentWorkspace, workspaces } from './collections';
import { countPlanUse } from './plan';

export function createWorkspace(
  services: Services,
  userId: string,
  input: NewWorkspace,
): Promise<Workspace> {
  const workspaceId = newId();
  const stamp = { workspaceId, rev: 1 };
  const workspace: Row<'workspaces'> = {
    id: workspaceId,
    rev: 1,
    revision: 1,
    epoch: newId(),
    name: input.name,
    ownerId: userId,
    plan: 'free',
    timeZone: input.timeZone ?? 'UTC',
    currency: input.currency ?? 'USD',
    nextTagNumber: 1,
    createdAt: services.now(),
  };
  const adminRoleId = newId();
  const roles = builtinRoles.map((role): Row<'roles'> => ({
    ...stamp,
    id: isAdmin(role) ? adminRoleId : newId(),
    name: role.name,
    builtin: 1,
    permissions: toJson([...role.permissions]),
    limitedToScope: toFlag(role.limitedToScope),
  }));

  return services.db.transaction().execute(async db => {
    const { email, displayName } = await findUser(db, userId);
    await insertRows(db, 'workspaces', [workspace]);
    await insertRows(db, 'roles', roles);
    await insertRows(db, 'members', [
      {
        ...stamp,
        id: newId(),
        userId,
        email,
        displayName,
        roleId: adminRoleId,
        scopeEventIds: toJson([]),
        scopeItemIds: toJson([]),
        status: 'active',
        mutedReminders: toJson([]),
        inviteHash: null,
        inviteExpiresAt: null,
      },
    ]);
    return presentWorkspace(workspace);
  });
}

export async function changeWorkspace(
  context: WriteContext,
  change: WorkspaceChange,
): Promise<Workspace> {
  requireAdmin(context.actor);
  if (change.plan === 'free') {
    for (const what of ['members', 'items'] as const)
      requireRoomOnFreePlan(what, await countPlanUse(context, what));
  }
  await updateRows(context, 'workspaces', [context.workspaceId], change);
  return findRecord(context, workspaces, context.workspaceId);
}
