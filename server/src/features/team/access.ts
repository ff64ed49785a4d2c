import type { SelectQueryBuilder } from 'kysely';

import {
  covers,
  type Grant,
  type MemberChange,
  refuse,
  requireAnAdmin,
  requireMayGive,
} from '@gear-tracker/domain';

import { type Db, fromJson, type Row, type Tables } from '@server/db';
import { events } from '@server/features/events/collections';
import { items } from '@server/features/gear/collections';
import { findRow, findRows } from '@server/spine/collection';
import {
  type ReadContext,
  seesEvent,
  seesItem,
  type WriteContext,
} from '@server/spine/context';

import { grantOf, members, roles } from './collections';

type GrantRow = Pick<Row<'roles'>, 'permissions' | 'limitedToScope'>;

/** The role of each member who has joined. */
export const activeGrants = (
  db: Db,
  workspaceId: string,
): SelectQueryBuilder<Tables, 'members' | 'roles', GrantRow> =>
  db
    .selectFrom('members')
    .innerJoin('roles', join =>
      join
        .onRef('roles.workspaceId', '=', 'members.workspaceId')
        .onRef('roles.id', '=', 'members.roleId'),
    )
    .select(['roles.permissions', 'roles.limitedToScope'])
    .where('members.workspaceId', '=', workspaceId)
    .where('members.status', '=', 'active');

/** For checks only: it also finds roles that the caller may not see. */
export const findGrant = (
  { db, workspaceId }: Pick<ReadContext, 'db' | 'workspaceId'>,
  roleId: string,
): Promise<Grant> =>
  db
    .selectFrom('roles')
    .select(['permissions', 'limitedToScope'])
    .where('workspaceId', '=', workspaceId)
    .where('id', '=', roleId)
    .executeTakeFirstOrThrow()
    .then(grantOf);

/** The caller must have the role's rights, and see all that they put in the scope. */
export async function requireMayGrant(
  context: ReadContext,
  { roleId, scopeItemIds = [], scopeEventIds = [] }: MemberChange,
): Promise<void> {
  if (roleId)
    requireMayGive(
      context.actor,
      grantOf(await findRow(context, roles, roleId)),
    );
  await findRows(context, items, scopeItemIds);
  await findRows(context, events, scopeEventIds);
}

/** A member who has no more than the caller, in role or in scope. */
export async function findManagedMember(
  context: ReadContext,
  id: string,
): Promise<Row<'members'>> {
  const member = await findRow(context, members, id);
  const isCovered =
    covers(context.actor, await findGrant(context, member.roleId)) &&
    fromJson(member.scopeItemIds).every(itemId => seesItem(context, itemId)) &&
    fromJson(member.scopeEventIds).every(eventId =>
      seesEvent(context, eventId),
    );
  if (!isCovered)
    throw refuse.forbidden(
      'You cannot change someone who has more access than you.',
    );
  return member;
}

/** Follows every change that may take access away. Its refusal rolls the change back. */
export async function settleAccess(context: WriteContext): Promise<void> {
  const active = await activeGrants(context.db, context.workspaceId)
    .distinct()
    .execute();
  requireAnAdmin(active.map(grantOf));
  context.accessChanged = true;
}
