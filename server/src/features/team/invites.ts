import {
  can,
  covers,
  DAY,
  type Invite,
  type Member,
  nameFromEmail,
  newId,
  type NewInvite,
  refuse,
} from '@gear-tracker/domain';

import { type Db, insertRows, type Row, toJson } from '@server/db';
import { findUser } from '@server/features/accounts/me';
import { queueMail } from '@server/features/mail/queue';
import { presentRow, updateRows } from '@server/spine/collection';
import type { Services, WriteContext } from '@server/spine/context';
import { appendHistory } from '@server/spine/history';
import { hashToken, newToken } from '@server/spine/vault';
import { withWorkspaceLock } from '@server/spine/write';

import {
  activeGrants,
  findGrant,
  findManagedMember,
  requireMayGrant,
} from './access';
import { grantOf, members, presentMember } from './collections';
import { requirePlanRoom } from './plan';

const inviteDays = 30;

export const inviteTopic = ({
  workspaceId,
  id,
}: Pick<Row<'members'>, 'workspaceId' | 'id'>): string =>
  `invite ${workspaceId} ${id}`;

const inviteColumns = (
  { now, actor }: WriteContext,
  token: string,
): Pick<Row<'members'>, 'inviteHash' | 'inviteExpiresAt' | 'invitedById'> => ({
  inviteHash: hashToken(token),
  inviteExpiresAt: now + inviteDays * DAY,
  invitedById: actor.memberId,
});

async function mailInvite(
  context: WriteContext,
  row: Row<'members'>,
  token: string,
): Promise<Invite> {
  const { db, services, actor, workspace } = context;
  // After the #, the token reaches no server's or proxy's log.
  const link = `${services.publicUrl()}/app/join#${token}`;
  const message = {
    to: row.email,
    subject: `Join ${workspace.name} on Gear Tracker`,
    text: `${actor.displayName} invited you to ${workspace.name}.\n\nOpen this link to join:\n${link}\n\nIt works once, for ${inviteDays} days.\n`,
  };
  await queueMail(db, services, message, inviteTopic(row));
  return { member: await presentRow(context, members, row), token, link };
}

export async function invite(
  context: WriteContext,
  input: NewInvite,
): Promise<Invite> {
  const { db, workspaceId, rev } = context;
  const { email, roleId, scopeEventIds = [], scopeItemIds = [] } = input;
  await requireMayGrant(context, input);
  const known = await db
    .selectFrom('members')
    .select(['id', 'status', 'displayName'])
    .where('workspaceId', '=', workspaceId)
    .where('email', '=', email)
    // An address can also be on a revoked member, which sorts last.
    .orderBy('status')
    .executeTakeFirst();
  if (known && known.status !== 'revoked') {
    const message = 'This address is already invited or a member.';
    throw refuse.conflict('already_member', message, {
      fields: { email: message },
    });
  }
  await requirePlanRoom(context, 'members', 1);

  const token = newToken();
  // Someone who was revoked comes back as the same member, with their history.
  const row: Row<'members'> = {
    workspaceId,
    rev,
    id: known?.id ?? newId(),
    userId: null,
    email,
    displayName:
      input.displayName ?? known?.displayName ?? nameFromEmail(email),
    roleId,
    scopeEventIds: toJson(scopeEventIds),
    scopeItemIds: toJson(scopeItemIds),
    status: 'invited',
    mutedReminders: toJson([]),
    ...inviteColumns(context, token),
  };
  await (known
    ? updateRows(context, members.kind, [row.id], row)
    : insertRows(db, 'members', [row]));
  return mailInvite(context, row, token);
}

/** The earlier link stops working. */
export async function resendInvite(
  context: WriteContext,
  memberId: string,
): Promise<Invite> {
  const row = await findManagedMember(context, memberId);
  if (row.status !== 'invited')
    throw refuse.conflict('not_invited', 'This invite is no longer open.');
  const token = newToken();
  await updateRows(context, 'members', [row.id], inviteColumns(context, token));
  return mailInvite(context, row, token);
}

/** Whoever sent an invite saw its link, so it must not lead past what they may give today. */
async function senderMayStillGive(
  db: Db,
  { workspaceId, invitedById, roleId }: Row<'members'>,
): Promise<boolean> {
  const sender = await activeGrants(db, workspaceId)
    .where('members.id', '=', invitedById ?? '')
    .executeTakeFirst();
  if (!sender) return false;
  const own = grantOf(sender);
  const role = await findGrant({ db, workspaceId }, roleId);
  return can(own, 'members.manage') && covers(own, role);
}

export async function acceptInvite(
  services: Services,
  userId: string,
  token: string,
): Promise<Member> {
  const find = (db: Services['db']): Promise<Row<'members'> | undefined> =>
    db
      .selectFrom('members')
      .selectAll()
      .where('inviteHash', '=', hashToken(token))
      .executeTakeFirst();
  const spent = refuse.notFound('invite', {
    message:
      'This invite was used, cancelled or has expired. Ask for a new one.',
  });

  const workspaceId = (await find(services.db))?.workspaceId;
  if (!workspaceId) throw spent;
  const member = await withWorkspaceLock(
    services,
    workspaceId,
    async (db, rev) => {
      const now = services.now();
      const invited = await find(db);
      // The hash stays, so that accepting again after a lost reply gives the same answer.
      if (invited?.status === 'active' && invited.userId === userId)
        return invited;
      if (invited?.status !== 'invited' || (invited.inviteExpiresAt ?? 0) < now)
        throw spent;
      if (!(await senderMayStillGive(db, invited))) throw spent;

      const earlier = await db
        .selectFrom('members')
        .select(['id', 'status'])
        .where('workspaceId', '=', workspaceId)
        .where('userId', '=', userId)
        .executeTakeFirst();
      if (earlier?.status === 'active')
        throw refuse.conflict(
          'already_member',
          'You are already a member of this workspace.',
        );
      const change = { db, workspaceId, rev };
      if (earlier)
        await updateRows(change, 'members', [earlier.id], { userId: null });

      const { email, displayName } = await findUser(db, userId);
      const namedByInviter =
        invited.displayName !== nameFromEmail(invited.email);
      const joined = {
        userId,
        email,
        status: 'active' as const,
        displayName: namedByInviter ? invited.displayName : displayName,
      };
      await updateRows(change, 'members', [invited.id], joined);
      await appendHistory(
        db,
        { workspaceId, rev, now, actorId: invited.id },
        [],
        'POST /invites/accept',
      );
      return { ...invited, ...joined };
    },
  );
  services.nudges.send(workspaceId, { accessChanged: false });
  return presentMember(member);
}
