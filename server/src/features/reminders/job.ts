import { setImmediate as letRequestsRun } from 'node:timers/promises';

import {
  comingReminders,
  concernsByMember,
  keysOf,
  noteTold,
} from '@gear-tracker/domain';

import { type Db, fromJson, prepared, toJson } from '@server/db';
import { everySecond, type Job, type Log } from '@server/features/mail/job';
import { queueMail } from '@server/features/mail/queue';
import type { Services } from '@server/spine/context';

import { earliestEffect } from './changes';
import { composeReminder } from './message';
import { loadNearRecords, lookAhead } from './records';

/** While nothing changes and nothing is due, this query is all that the job does. */
const findWorkspacesToCheck = prepared((db, args: { now: number }) =>
  db
    .selectFrom('workspaces')
    .leftJoin('reminderChecks as last', 'last.workspaceId', 'workspaces.id')
    .select(['id', 'name', 'timeZone', 'workspaces.revision'])
    .where(({ eb, or, ref }) =>
      or([
        eb('last.wakeAt', 'is', null),
        eb('last.wakeAt', '<=', args.now),
        eb('last.revision', '<', ref('workspaces.revision')),
      ]),
    ),
);
type Workspace = Awaited<ReturnType<typeof findWorkspacesToCheck>>[number];

/** Queues every reminder that is due, and says when to look again. */
async function queueDueReminders(
  db: Db,
  services: Services,
  workspace: Workspace,
  now: number,
): Promise<number> {
  const workspaceId = workspace.id;
  const records = await loadNearRecords(db, workspace, now);
  const concerns = concernsByMember(records);
  const rows = await db
    .selectFrom('reminded')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .execute();
  const remembered = new Map(rows.map(row => [row.memberId, row.told]));

  let wakeAt = now + lookAhead;
  for (const { id: memberId, email } of records.members) {
    const own = concerns.get(memberId);
    if (!own || !email) continue;
    const stored = remembered.get(memberId);
    const before = stored ? fromJson(stored) : {};
    let told = before;
    for (const reminder of comingReminders(own, before, now)) {
      if (reminder.at > now) {
        wakeAt = Math.min(wakeAt, reminder.at);
        break;
      }
      const words = await composeReminder(
        db,
        workspace,
        services.publicUrl(),
        reminder,
      );
      // While the mail server is down, each day's overdue message replaces the last.
      const topic =
        reminder.concerns[0].kind === 'overdue'
          ? `overdue:${workspaceId}:${memberId}`
          : null;
      await queueMail(db, services, { to: email, ...words }, topic);
      told = noteTold(told, keysOf(reminder), reminder.at);
    }
    if (told === before) continue;
    await db
      .insertInto('reminded')
      .values({ workspaceId, memberId, told: toJson(told) })
      .onConflict(conflict =>
        conflict
          .columns(['workspaceId', 'memberId'])
          .doUpdateSet({ told: toJson(told) }),
      )
      .execute();
  }
  return wakeAt;
}

/** One transaction, so a reminder is queued and remembered together or not at all. */
function checkWorkspace(
  services: Services,
  workspace: Workspace,
): Promise<void> {
  const { id: workspaceId, revision } = workspace;
  return services.db.transaction().execute(async db => {
    // Writing the row first makes other processes wait, and then see what this one did.
    const last = await db
      .insertInto('reminderChecks')
      .values({ workspaceId, revision, wakeAt: 0 })
      .onConflict(conflict =>
        conflict.column('workspaceId').doUpdateSet({ workspaceId }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    const now = services.now();
    let wakeAt = Math.min(
      last.wakeAt,
      await earliestEffect(db, { workspaceId, revision: last.revision }),
    );
    if (wakeAt <= now)
      wakeAt = await queueDueReminders(db, services, workspace, now);
    await db
      .updateTable('reminderChecks')
      .set({ revision, wakeAt })
      .where('workspaceId', '=', workspaceId)
      .execute();
  });
}

/** One round of the job. A workspace that fails does not keep the others waiting. */
export async function checkReminders(
  services: Services,
  stopping?: AbortSignal,
): Promise<void> {
  const failures: unknown[] = [];
  for (const workspace of await findWorkspacesToCheck(services.db, {
    now: services.now(),
  })) {
    if (stopping?.aborted) break;
    await checkWorkspace(services, workspace).catch(error =>
      failures.push(error),
    );
    await letRequestsRun();
  }
  if (failures.length) throw failures[0];
}

export const startReminders = (services: Services, log: Log): Job =>
  everySecond({ name: 'Checking reminders', log }, stopping =>
    checkReminders(services, stopping),
  );
