import { can, type Permission, Refusal, refuse } from '@gear-tracker/domain';

import { type Db, fromJson, isIn, prepared } from '@server/db';

import type { ReadContext, Scope, Services } from './context';
import type { Caller } from './vault';

const findMembership = prepared((db, args: Caller & { workspaceId: string }) =>
  db
    .selectFrom('sessions')
    .leftJoin('members', join =>
      join
        .onRef('members.userId', '=', 'sessions.userId')
        .on('members.workspaceId', '=', args.workspaceId)
        .on('members.status', '=', 'active'),
    )
    .leftJoin('roles', join =>
      join
        .onRef('roles.workspaceId', '=', 'members.workspaceId')
        .onRef('roles.id', '=', 'members.roleId'),
    )
    .leftJoin('workspaces', 'workspaces.id', 'members.workspaceId')
    .where('sessions.id', '=', args.sessionId)
    .select([
      'members.id as memberId',
      'members.displayName',
      'members.scopeItemIds',
      'members.scopeEventIds',
      'roles.permissions',
      'roles.limitedToScope',
      'workspaces.name',
      'workspaces.plan',
      'workspaces.currency',
      'workspaces.timeZone',
      'workspaces.revision',
      'workspaces.epoch',
    ]),
);

type Found = Awaited<ReturnType<typeof findMembership>>[number];
const isMember = (
  found: Found,
): found is { [K in keyof Found]: NonNullable<Found[K]> } =>
  found.memberId !== null;

/** The granted items, what the granted events reserve, and whatever the member holds now. */
export async function loadScope(
  db: Db,
  workspaceId: string,
  member: { id: string; scopeItemIds: string[]; scopeEventIds: string[] },
): Promise<Scope> {
  const reserved = await db
    .selectFrom('reservations')
    .select('itemId')
    .where('workspaceId', '=', workspaceId)
    .where(isIn(db, 'bookingId', member.scopeEventIds))
    .where('cancelled', '=', 0)
    .execute();
  const held = await db
    .selectFrom('checkouts')
    .select('openItemIds')
    .where('workspaceId', '=', workspaceId)
    .where('returnedAt', 'is', null)
    .where('holderMemberId', '=', member.id)
    .execute();
  return {
    eventIds: new Set(member.scopeEventIds),
    itemIds: new Set([
      ...member.scopeItemIds,
      ...reserved.map(({ itemId }) => itemId),
      ...held.flatMap(({ openItemIds }) => fromJson(openItemIds)),
    ]),
  };
}

/** Checks, against the database and on every request, that the session lives and the caller is a member. */
export async function admit(
  services: Services,
  db: Db,
  caller: Caller,
  workspaceId: string,
): Promise<ReadContext> {
  const [found] = await findMembership(db, { ...caller, workspaceId });
  if (!found) throw refuse.signedOut();
  if (!isMember(found)) {
    throw new Refusal(404, {
      code: 'not_a_member',
      message: 'You are not a member of this workspace.',
    });
  }
  const {
    memberId,
    displayName,
    permissions,
    limitedToScope,
    scopeItemIds,
    scopeEventIds,
    ...workspace
  } = found;
  return {
    db,
    services,
    now: services.now(),
    workspaceId,
    workspace,
    actor: {
      memberId,
      userId: caller.userId,
      displayName,
      permissions: fromJson(permissions),
      limitedToScope: limitedToScope === 1,
    },
    scope: limitedToScope
      ? await loadScope(db, workspaceId, {
          id: memberId,
          scopeItemIds: fromJson(scopeItemIds),
          scopeEventIds: fromJson(scopeEventIds),
        })
      : null,
  };
}

/** Null admits any member; a list admits whoever has one of them. */
export type Requirement = Permission | readonly Permission[] | null;

export const meets = (
  { actor }: Pick<ReadContext, 'actor'>,
  requirement: Requirement,
): boolean =>
  requirement === null ||
  [requirement].flat().some(permission => can(actor, permission));

export function demand(context: ReadContext, requirement: Requirement): void {
  if (!meets(context, requirement)) throw refuse.forbidden();
}
