import {
  type Member,
  type MemberChange,
  refuse,
  type ReminderKind,
} from '@gear-tracker/domain';

import { fromJson, type Json, type Row, toJson } from '@server/db';
import { findRecord, findRow, updateRows } from '@server/spine/collection';
import type { WriteContext } from '@server/spine/context';

import { findManagedMember, requireMayGrant, settleAccess } from './access';
import { members } from './collections';
import { inviteTopic } from './invites';

/** Only these are checked, since a scope may still name something that was deleted. */
function added(before: Json<string[]>, after: string[] = []): string[] {
  const known = new Set(fromJson(before));
  return after.filter(id => !known.has(id));
}

export async function changeMember(
  context: WriteContext,
  id: string,
  { roleId, scopeItemIds, scopeEventIds }: MemberChange,
): Promise<Member> {
  const member = await findManagedMember(context, id);
  // Or else gear that they only hold for now could be made theirs to see for good.
  if (context.scope && id === context.actor.memberId)
    throw refuse.forbidden('Ask an Admin to change your own access.');
  if (member.status === 'revoked')
    throw refuse.conflict('revoked', 'Invite this person again first.');
  await requireMayGrant(context, {
    roleId,
    scopeItemIds: added(member.scopeItemIds, scopeItemIds),
    scopeEventIds: added(member.scopeEventIds, scopeEventIds),
  });
  await updateRows(context, 'members', [id], {
    roleId,
    scopeItemIds: scopeItemIds && toJson(scopeItemIds),
    scopeEventIds: scopeEventIds && toJson(scopeEventIds),
  });
  await settleAccess(context);
  return findRecord(context, members, id);
}

/** The row stays, so that what they hold and did keeps their name. */
async function shutOut(
  context: WriteContext,
  member: Row<'members'>,
): Promise<void> {
  await updateRows(context, 'members', [member.id], {
    status: 'revoked',
    scopeItemIds: toJson([]),
    scopeEventIds: toJson([]),
    inviteHash: null,
    inviteExpiresAt: null,
  });
  await context.db
    .deleteFrom('mail')
    .where('topic', '=', inviteTopic(member))
    .execute();
  await settleAccess(context);
}

export async function revoke(
  context: WriteContext,
  id: string,
): Promise<Member> {
  await shutOut(context, await findManagedMember(context, id));
  return findRecord(context, members, id);
}

export async function leave(context: WriteContext): Promise<void> {
  await shutOut(
    context,
    await findRow(context, members, context.actor.memberId),
  );
}

export async function muteReminders(
  context: WriteContext,
  kinds: ReminderKind[],
): Promise<Member> {
  const { memberId } = context.actor;
  await updateRows(context, 'members', [memberId], {
    mutedReminders: toJson(kinds),
  });
  return findRecord(context, members, memberId);
}
