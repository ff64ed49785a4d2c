import { rm } from 'node:fs/promises';

import {
  confirmationProblem,
  refuse,
  requireAdmin,
} from '@gear-tracker/domain';

import { mediaFolder } from '@server/features/media/files';
import { endLinks } from '@server/features/sharing/endLinks';
import { admit } from '@server/spine/admit';
import type { Services, WriteContext } from '@server/spine/context';
import type { Caller } from '@server/spine/vault';
import { withWorkspaceLock } from '@server/spine/write';

import { inviteTopic } from './invites';

async function requireNothingOnLoan({
  db,
  workspaceId,
}: WriteContext): Promise<void> {
  const lent = await db
    .selectFrom('checkouts')
    .select('id')
    .where('workspaceId', '=', workspaceId)
    .where('returnedAt', 'is', null)
    .where('partnerWorkspaceId', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  if (lent)
    throw refuse.conflict(
      'gear_lent',
      'Gear is still lent to a collaborator. Get it back first.',
    );
  const borrowed = await db
    .selectFrom('items')
    .select('id')
    .where('workspaceId', '=', workspaceId)
    .where('ownership', '=', 'borrowed')
    .where('retired', '=', 0)
    .limit(1)
    .executeTakeFirst();
  if (borrowed)
    throw refuse.conflict(
      'gear_borrowed',
      'You still have a collaborator’s gear. Give it back first.',
    );
}

export async function deleteWorkspace(
  services: Services,
  caller: Caller,
  workspaceId: string,
  typedName: string,
): Promise<void> {
  await withWorkspaceLock(services, workspaceId, async (db, rev) => {
    const context: WriteContext = {
      ...(await admit(services, db, caller, workspaceId)),
      rev,
      history: [],
    };
    requireAdmin(context.actor);
    const problem = confirmationProblem(typedName, context.workspace.name);
    if (problem) throw refuse.invalid('name', problem);
    await requireNothingOnLoan(context);
    await endLinks(context);
    await db
      .deleteFrom('mail')
      .where('topic', 'like', inviteTopic({ workspaceId, id: '%' }))
      .execute();
    // Every table of a workspace cascades from this row.
    await db.deleteFrom('workspaces').where('id', '=', workspaceId).execute();
  });
  await rm(mediaFolder(services, workspaceId), {
    recursive: true,
    force: true,
  }).finally(() => services.nudges.send(workspaceId, { accessChanged: true }));
}
