import {
  mayTick,
  newId,
  type NewTask,
  refuse,
  type Task,
  type TaskChange,
} from '@gear-tracker/domain';

import { insertRows, toFlag } from '@server/db';
import { members } from '@server/features/team/collections';
import { demand } from '@server/spine/admit';
import {
  deleteRows,
  findRecord,
  findRow,
  presentRow,
  updateRows,
} from '@server/spine/collection';
import type { WriteContext } from '@server/spine/context';

import { events, tasks } from './collections';

export async function addTask(
  context: WriteContext,
  { eventId, title, assigneeId = null, dueAt, done = false }: NewTask,
): Promise<Task> {
  await findRow(context, events, eventId);
  if (assigneeId) await findRow(context, members, assigneeId);
  const row = {
    workspaceId: context.workspaceId,
    id: newId(),
    rev: context.rev,
    eventId,
    title,
    assigneeId,
    dueAt: dueAt ? Date.parse(dueAt) : null,
    done: toFlag(done),
    externalId: null,
  };
  await insertRows(context.db, 'tasks', [row]);
  return presentRow(context, tasks, row);
}

export async function changeTask(
  context: WriteContext,
  id: string,
  { done, ...details }: TaskChange,
): Promise<Task> {
  if (!mayTick(context.actor, await findRow(context, tasks, id)))
    throw refuse.forbidden();
  if (Object.keys(details).length) demand(context, 'event.edit');
  const { title, assigneeId, dueAt } = details;
  if (assigneeId) await findRow(context, members, assigneeId);
  await updateRows(context, 'tasks', [id], {
    title,
    assigneeId,
    dueAt: typeof dueAt === 'string' ? Date.parse(dueAt) : dueAt,
    done: done === undefined ? undefined : toFlag(done),
  });
  return findRecord(context, tasks, id);
}

export async function deleteTask(
  context: WriteContext,
  id: string,
): Promise<void> {
  await findRow(context, tasks, id);
  await deleteRows(context, 'tasks', [id]);
}
