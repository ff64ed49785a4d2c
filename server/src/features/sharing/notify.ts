import { listSome } from '@gear-tracker/domain';

import { fromJson, type Row } from '@server/db';
import { queueMail } from '@server/features/mail/queue';
import type { Side } from '@server/spine/locks';

/** Mails the members who can act on shares and requests. */
export async function mailManagers(
  { db, services, workspaceId, workspace }: Side,
  subject: string,
  text: string,
): Promise<void> {
  const members = await db
    .selectFrom('members')
    .innerJoin('roles', join =>
      join
        .onRef('roles.workspaceId', '=', 'members.workspaceId')
        .onRef('roles.id', '=', 'members.roleId'),
    )
    .select(['email', 'permissions'])
    .where('members.workspaceId', '=', workspaceId)
    .where('status', '=', 'active')
    .where('limitedToScope', '=', 0)
    .execute();
  const link = `${services.publicUrl()}/app/collaborators`;
  for (const { email, permissions } of members)
    if (fromJson(permissions).includes('gear.edit'))
      await queueMail(db, services, {
        to: email,
        subject,
        text: `${text}\n\nOpen Collaborators in ${workspace.name}:\n${link}\n`,
      });
}

export function mailAboutRequest(
  reader: Side,
  subject: string,
  request: Pick<Row<'borrowRequests'>, 'itemNames' | 'start' | 'end'>,
): Promise<void> {
  const { timeZone } = reader.workspace;
  const time = new Intl.DateTimeFormat('en', {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone,
  });
  return mailManagers(
    reader,
    subject,
    [
      `${subject}.\n`,
      `Gear: ${listSome(fromJson(request.itemNames), 20)}`,
      `From: ${time.format(request.start)}`,
      `Until: ${time.format(request.end)} (${timeZone})`,
    ].join('\n'),
  );
}
