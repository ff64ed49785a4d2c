import {
  covers,
  DAY,
  type Invite,
  type Member,
  nameFromEmail,
  newId,
  type NewInvite,
  refuse,
} from '@gear-tracker/domain';

import { insertRows, type Row, toJson } from '@server/db';
import { findUser } from '@server/features/accounts/me';
import { events } from '@server/features/events/collections';
import { items } from '@server/features/gear/collections';
import { queueMail } from '@server/features/mail/queue';
import { findRow, findRows, updateRows } from '@server/spine/collection';
import type { Services, WriteContext } from '@server/spine/context';
import { appendHistory } from '@server/spine/history';
import { hashToken, newToken } from '@server/spine/vault';
import { withWorkspaceLock } from '@server/spine/write';

import { grantOf, members, presentMember, roles } from './collections';
import { requirePlanRoom } from './plan';

const inviteDays = 30;

export async function invite(
  context: WriteContext,
  input: NewInvite,
): Promise<Invite> {
  const { db, workspaceId, rev, actor, services } = context;
  const { email, roleId, scopeEventIds = [], scopeItemIds = [] } = input;
  if (!covers(actor, grantOf(await findRow(context, roles, roleId)))) {
    throw refuse.forbidden(
      'You cannot give a role that has more than your own.',
    );
  }
  await findRows(context, items, scopeItemIds);
  await findRows(context, events, scopeEventIds);
  const known = await db
    .selectFrom('members')
    .select(['id', 'status'])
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
    displayName: input.displayName ?? nameFromEmail(email),
    roleId,
    scopeEventIds: toJson(scopeEventIds),
    scopeItemIds: toJson(scopeItemIds),
    status: 'invited',
    mutedReminders: toJson([]),
    inviteHash: hashToken(token),
    inviteExpiresAt: context.now + inviteDays * DAY,
  };
  await (known
    ? updateRows(context, members.kind, [row.id], row)
    : insertRows(db, 'members', [row]));

  // After the #, the token reaches no server's or proxy's log.
  const link = `${services.publicUrl()}/app/join#${token}`;
  await queueMail(db, services, {
    to: email,
    subject: `Join ${context.workspace.name} on Gear Tracker`,
    text: `${actor.displayName} invited you to ${context.workspace.name}.\n\nOpen this link to join:\n${link}\n\nIt works once, for ${inviteDays} days.\n`,
  });
  return { member: presentMember(row), token, link };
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
