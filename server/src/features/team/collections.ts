import { sql } from 'kysely';

import {
  type Grant,
  type Member,
  toIso,
  type Workspace,
} from '@gear-tracker/domain';

import { fromJson, type Row } from '@server/db';
import { type Collection, everything } from '@server/spine/collection';

export const presentWorkspace = ({
  id,
  name,
  ownerId,
  plan,
  timeZone,
  currency,
  createdAt,
}: Row<'workspaces'>): Workspace => ({
  id,
  name,
  ownerId,
  plan,
  timeZone,
  currency,
  createdAt: toIso(createdAt),
});

export const workspaces: Collection<'workspaces'> = {
  kind: 'workspaces',
  noun: 'workspace',
  permission: null,
  inScope: () => everything,
  present: (_context, rows) => rows.map(presentWorkspace),
};

export const grantOf = (
  role: Pick<Row<'roles'>, 'permissions' | 'limitedToScope'>,
): Grant => ({
  permissions: fromJson(role.permissions),
  limitedToScope: role.limitedToScope === 1,
});

export const roles: Collection<'roles'> = {
  kind: 'roles',
  noun: 'role',
  permission: null,
  inScope: ({ workspaceId, actor }) =>
    sql`id in (select "roleId" from members where "workspaceId" = ${workspaceId} and id = ${actor.memberId})`,
  present: (_context, rows) =>
    rows.map(row => ({
      id: row.id,
      workspaceId: row.workspaceId,
      name: row.name,
      builtin: row.builtin === 1,
      permissions: fromJson(row.permissions),
      limitedToScope: row.limitedToScope === 1,
    })),
};

export const presentMember = (row: Row<'members'>): Member => ({
  id: row.id,
  workspaceId: row.workspaceId,
  userId: row.userId,
  email: row.email,
  displayName: row.displayName,
  roleId: row.roleId,
  scopeEventIds: fromJson(row.scopeEventIds),
  scopeItemIds: fromJson(row.scopeItemIds),
  status: row.status,
  mutedReminders: fromJson(row.mutedReminders),
});

const nameOnly = {
  userId: null,
  email: null,
  roleId: null,
  scopeEventIds: [],
  scopeItemIds: [],
  mutedReminders: [],
};

export const members: Collection<'members'> = {
  kind: 'members',
  noun: 'member',
  permission: null,
  inScope: () => everything,
  present: ({ scope, actor }, rows) =>
    rows
      .map(presentMember)
      .map(member =>
        scope && member.id !== actor.memberId
          ? { ...member, ...nameOnly }
          : member,
      ),
};
