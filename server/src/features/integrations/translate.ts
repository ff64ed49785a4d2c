import { limits, timeOnDate, toIso, zoneOffset } from '@gear-tracker/domain';
import type { TaskFields } from '@gear-tracker/project-tool';

import { type Row, toFlag } from '@server/db';

export type TaskValues = Pick<
  Row<'tasks'>,
  'title' | 'assigneeId' | 'dueAt' | 'done'
>;

export interface Translator {
  outward(task: TaskValues): TaskFields;
  inward(fields: Partial<TaskFields>): Partial<TaskValues>;
}

interface Terms {
  timeZone: string;
  keepsTimes: boolean;
  members: readonly Pick<Row<'members'>, 'id' | 'email'>[];
  people: ReadonlySet<string>;
}

/** A day without a time is due at 18:00 in the workspace's zone. Someone unknown to the other side is nobody there. */
export const translator = ({
  timeZone,
  keepsTimes,
  members,
  people,
}: Terms): Translator => ({
  outward: ({ title, assigneeId, dueAt, done }) => ({
    title,
    done: done === 1,
    due:
      dueAt === null
        ? null
        : keepsTimes
          ? toIso(dueAt)
          : toIso(dueAt + zoneOffset(dueAt, timeZone)).slice(0, 10),
    assignee:
      members.find(({ id, email }) => id === assigneeId && people.has(email))
        ?.email ?? null,
  }),
  inward: ({ title, done, due, assignee }) => ({
    ...(title !== undefined && {
      title:
        title.replaceAll('\0', '').trim().slice(0, limits.nameLength) ||
        'Untitled',
    }),
    ...(done !== undefined && { done: toFlag(done) }),
    ...(due !== undefined && {
      dueAt:
        due === null
          ? null
          : due.includes('T')
            ? Date.parse(due)
            : timeOnDate(due, 18, timeZone),
    }),
    ...(assignee !== undefined && {
      assigneeId: members.find(({ email }) => email === assignee)?.id ?? null,
    }),
  }),
});
