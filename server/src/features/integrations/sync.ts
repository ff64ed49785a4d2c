import { byId, type LinkState, MINUTE, refuse } from '@gear-tracker/domain';
import { ToolError } from '@gear-tracker/project-tool';

import { fromJson, insertRows, type Row, toJson } from '@server/db';
import { updateRows } from '@server/spine/collection';
import type { ReadContext, WriteContext } from '@server/spine/context';

import { openTool } from './connections';
import { exchangeTasks, type Progress } from './exchange';
import { findLink, linkState } from './links';
import { translator } from './translate';

const longestSync = 10 * MINUTE;

const tasksOf = (
  { db, workspaceId }: ReadContext,
  eventId: string,
): Promise<Row<'tasks'>[]> =>
  db
    .selectFrom('tasks')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('eventId', '=', eventId)
    .orderBy('rev')
    .execute();

/** Changes the link while its `busyUntil` is as expected, which is what makes that column a lease. */
async function updateLink(
  { db }: ReadContext,
  link: Row<'eventLinks'>,
  values: Partial<Row<'eventLinks'>>,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('eventLinks')
    .set(values)
    .where('workspaceId', '=', link.workspaceId)
    .where('eventId', '=', link.eventId)
    .where('busyUntil', '=', link.busyUntil)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** A field that someone changed here during the exchange keeps their value, which the next sync sends. */
async function storeProgress(
  context: WriteContext,
  eventId: string,
  before: readonly Row<'tasks'>[],
  { changes, added }: Progress,
): Promise<void> {
  const { db, workspaceId, rev } = context;
  const present = byId(await tasksOf(context, eventId));
  for (const task of before) {
    const isUntouched = ([field]: [string, unknown]): boolean =>
      present.get(task.id)?.[field as keyof typeof task] ===
      task[field as keyof typeof task];
    const change = Object.entries(changes.get(task.id) ?? {}).filter(
      isUntouched,
    );
    if (change.length)
      await updateRows(context, 'tasks', [task.id], Object.fromEntries(change));
  }
  await insertRows(
    db,
    'tasks',
    added.map(task => ({ ...task, workspaceId, rev, eventId })),
  );
}

/** Talks to the outside tool without the workspace's lock, then stores the outcome in one `write`. */
export async function syncEvent<T>(
  context: ReadContext,
  eventId: string,
  write: (apply: (context: WriteContext) => Promise<LinkState>) => Promise<T>,
): Promise<T> {
  const { db, workspaceId, workspace, now } = context;
  const found = await findLink(context, eventId);
  if (!found)
    throw refuse.conflict(
      'not_linked',
      'This event is not linked to a project.',
    );
  const tool = await openTool(context, found.tool);
  const busyUntil = now + longestSync;
  if (
    found.busyUntil > now ||
    !(await updateLink(context, found, { busyUntil }))
  )
    throw refuse.conflict('busy', 'This event is being synced right now.');

  // Read again, since another sync may have ended just before the lease was taken.
  const link = { ...((await findLink(context, eventId)) ?? found), busyUntil };
  try {
    const tasks = await tasksOf(context, eventId);
    const members = await db
      .selectFrom('members')
      .select(['id', 'email'])
      .where('workspaceId', '=', workspaceId)
      .where('status', '!=', 'revoked')
      .execute();
    const progress: Progress = {
      twins: fromJson(link.twins),
      changes: new Map(),
      added: [],
    };
    let error: string | null = null;
    try {
      const board = await tool.open(link.project);
      await exchangeTasks(
        board,
        tasks,
        translator({ ...workspace, ...tool, members, people: board.people }),
        progress,
      );
    } catch (failure) {
      if (!(failure instanceof ToolError)) throw failure;
      error = failure.message;
    }
    return await write(async writing => {
      const outcome = {
        twins: toJson(progress.twins),
        error,
        lastSyncAt: error ? link.lastSyncAt : writing.now,
      };
      if (await updateLink(writing, link, outcome))
        await storeProgress(writing, eventId, tasks, progress);
      return linkState(writing, eventId);
    });
  } finally {
    await updateLink(context, link, { busyUntil: 0 });
  }
}
