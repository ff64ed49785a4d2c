import { sql } from 'kysely';

import {
  covers,
  listSome,
  matchKey,
  mayShapeRoles,
  newId,
  type NewRole,
  refuse,
  requireMayGive,
  type Role,
  type RoleChange,
} from '@gear-tracker/domain';

import { insertRows, toFlag, toJson } from '@server/db';
import {
  deleteRows,
  findRecord,
  updateRows,
  visibleRows,
} from '@server/spine/collection';
import type { WriteContext } from '@server/spine/context';

import { settleAccess } from './access';
import { members, roles } from './collections';

function requireMayShape({ actor }: WriteContext): void {
  if (!mayShapeRoles(actor)) throw refuse.forbidden();
}

async function requireFreeName(
  context: WriteContext,
  id: string,
  name: string,
): Promise<void> {
  const others = await visibleRows(context, roles, query =>
    query.where('id', '!=', id),
  );
  if (others.some(other => matchKey(other.name) === matchKey(name))) {
    const message = 'Another role has this name.';
    throw refuse.conflict('name_taken', message, { fields: { name: message } });
  }
}

async function findCustomRole(
  context: WriteContext,
  id: string,
): Promise<Role> {
  requireMayShape(context);
  const role = await findRecord(context, roles, id);
  if (role.builtin)
    throw refuse.conflict(
      'builtin_role',
      'Built-in roles cannot be changed or deleted.',
    );
  if (!covers(context.actor, role))
    throw refuse.forbidden(
      'You cannot change a role that has more than your own.',
    );
  return role;
}

export async function createRole(
  context: WriteContext,
  { name, permissions, limitedToScope = false }: NewRole,
): Promise<Role> {
  const { db, workspaceId, rev, actor } = context;
  const id = newId();
  requireMayShape(context);
  requireMayGive(actor, { permissions, limitedToScope });
  await requireFreeName(context, id, name);
  await insertRows(db, 'roles', [
    {
      workspaceId,
      rev,
      id,
      name,
      builtin: 0,
      permissions: toJson(permissions),
      limitedToScope: toFlag(limitedToScope),
    },
  ]);
  return findRecord(context, roles, id);
}

export async function changeRole(
  context: WriteContext,
  id: string,
  change: RoleChange,
): Promise<Role> {
  const role = { ...(await findCustomRole(context, id)), ...change };
  requireMayGive(context.actor, role);
  await requireFreeName(context, id, role.name);
  await updateRows(context, 'roles', [id], {
    name: role.name,
    permissions: toJson(role.permissions),
    limitedToScope: toFlag(role.limitedToScope),
  });
  await settleAccess(context);
  return role;
}

export async function deleteRole(
  context: WriteContext,
  id: string,
): Promise<void> {
  await findCustomRole(context, id);
  const hasRole = sql<boolean>`"roleId" = ${id}`;
  const holders = await visibleRows(context, members, query =>
    query.where(hasRole),
  );
  const names = holders
    .filter(({ status }) => status !== 'revoked')
    .map(({ displayName }) => displayName);
  if (names.length)
    throw refuse.conflict(
      'role_in_use',
      `Give ${listSome(names)} another role first.`,
    );

  // Revoked members still need a role to point at, and get the one with the least.
  const [least] = await visibleRows(context, roles, query =>
    query.where(sql<boolean>`builtin = 1 and "limitedToScope" = 1`),
  );
  await updateRows(context, 'members', hasRole, { roleId: least?.id });
  await deleteRows(context, 'roles', [id]);
}
