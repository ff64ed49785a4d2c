import * as z from 'zod';

import { idSchema, instantSchema, lineSchema } from '../basics';
import { type Actor, can } from '../team';

export const taskSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  eventId: idSchema,
  title: z.string(),
  assigneeId: idSchema.nullable(),
  dueAt: instantSchema.nullable(),
  done: z.boolean(),
  externalId: z
    .string()
    .nullable()
    .describe('Its id in the linked Asana or Basecamp project.'),
});
export type Task = z.infer<typeof taskSchema>;

export const taskRecordSchemas = { tasks: taskSchema };

export const taskFieldsSchema = z.object({
  title: lineSchema.min(1, 'Enter a title.'),
  assigneeId: idSchema.nullish(),
  dueAt: instantSchema.nullish(),
  done: z.boolean().optional(),
});

export const newTaskSchema = taskFieldsSchema.extend({ eventId: idSchema });
export type NewTask = z.infer<typeof newTaskSchema>;

export const taskChangeSchema = taskFieldsSchema.partial();
export type TaskChange = z.infer<typeof taskChangeSchema>;

export const mayTick = (
  actor: Actor,
  task: Pick<Task, 'assigneeId'>,
): boolean =>
  can(actor, 'event.edit') ||
  can(actor, task.assigneeId === actor.memberId ? 'gear.view' : 'checkout.any');

const urgency = ({ dueAt }: Task): number =>
  dueAt ? Date.parse(dueAt) : Number.MAX_SAFE_INTEGER;

/** Ticking a task does not move it, so a list stays still under the thumb. */
export const soonestTaskFirst = (a: Task, b: Task): number =>
  urgency(a) - urgency(b) || a.title.localeCompare(b.title);
