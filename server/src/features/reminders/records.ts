import {
  can,
  DAY,
  HOUR,
  type Item,
  loadOutNotice,
  type Member,
  type ReminderRecords,
  toIso,
} from '@gear-tracker/domain';

import { type Db, isIn, type Row } from '@server/db';
import { isOpen, presentCheckout } from '@server/features/custody/collection';
import { events as eventCollection } from '@server/features/events/collections';
import { presentItem } from '@server/features/gear/collections';
import {
  presentMember,
  roles as roleCollection,
} from '@server/features/team/collections';
import { loadScope } from '@server/spine/admit';
import type { ReadContext } from '@server/spine/context';

/** Only reminders this near are read, and the job looks again before it has passed. */
export const lookAhead = 6 * HOUR;

/** The job reads as nobody, and these records need no more of a reader than this. */
const unscoped = { scope: null } as ReadContext;

const dateAt = (time: number): string => toIso(time).slice(0, 10);

/** The records whose reminders may be due before `now + lookAhead`. */
export async function loadNearRecords(
  db: Db,
  { id: workspaceId, timeZone }: Pick<Row<'workspaces'>, 'id' | 'timeZone'>,
  now: number,
): Promise<ReminderRecords> {
  const horizon = now + lookAhead;
  const checkouts = await db
    .selectFrom('checkouts')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where(isOpen)
    .where('dueAt', '<=', horizon)
    .execute();
  const events = await db
    .selectFrom('events')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('loadOutAt', '>', now)
    .where('loadOutAt', '<=', horizon + loadOutNotice)
    .execute();
  // A day wider on each side than the rule, whatever the workspace's zone.
  const items = await db
    .selectFrom('items')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('rentalReturnDate', '>=', dateAt(now - DAY))
    .where('rentalReturnDate', '<=', dateAt(horizon + 2 * DAY))
    .execute();
  const members = await db
    .selectFrom('members')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .execute();
  const roles = await db
    .selectFrom('roles')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .execute();

  const records = {
    timeZone,
    checkouts: checkouts.map(row => presentCheckout(unscoped, row)),
    events: await eventCollection.present(unscoped, events),
    items: items.map(presentItem),
    members: members.map(presentMember),
    roles: await roleCollection.present(unscoped, roles),
  };
  const scopes = new Map<string, ReadonlySet<string>>();
  for (const member of whoNeedsAScope(records))
    scopes.set(member.id, (await loadScope(db, workspaceId, member)).itemIds);
  return {
    ...records,
    isInScope: (member, itemId) => scopes.get(member.id)?.has(itemId) ?? false,
  };
}

/** The members limited to a scope who might hear of gear that they do not hold. */
function whoNeedsAScope({
  members,
  roles,
  checkouts,
}: Omit<ReminderRecords, 'isInScope'>): Member[] {
  const lenders = new Set(
    checkouts
      .filter(loan => loan.holderMemberId !== loan.byMemberId)
      .map(loan => loan.byMemberId),
  );
  return members.filter(member => {
    const role = roles.find(({ id }) => id === member.roleId);
    return (
      role?.limitedToScope && (can(role, 'gear.edit') || lenders.has(member.id))
    );
  });
}

export const loadItemNames = (
  db: Db,
  workspaceId: string,
  ids: readonly string[],
): Promise<Pick<Item, 'id' | 'name' | 'assetTag'>[]> =>
  db
    .selectFrom('items')
    .select(['id', 'name', 'assetTag'])
    .where('workspaceId', '=', workspaceId)
    .where(isIn(db, 'id', ids))
    .execute();
