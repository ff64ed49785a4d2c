import { mergeFields, newId } from '@gear-tracker/domain';
import type { Board, OutsideTask } from '@gear-tracker/project-tool';

import type { Row } from '@server/db';
import type { Twins } from '@server/db/tables/integrations';

import type { TaskValues, Translator } from './translate';

/** What an exchange has achieved so far. It is stored even if the exchange breaks off. */
export interface Progress {
  twins: Twins;
  changes: Map<string, Partial<TaskValues & Pick<Row<'tasks'>, 'externalId'>>>;
  added: (TaskValues & { id: string; externalId: string })[];
}

const blank: TaskValues = { title: '', assigneeId: null, dueAt: null, done: 0 };

export async function exchangeTasks(
  board: Board,
  tasks: readonly Row<'tasks'>[],
  { outward, inward }: Translator,
  { twins, changes, added }: Progress,
): Promise<void> {
  const outside = await board.tasks();
  const unpaired = new Set(outside.filter(({ id }) => !twins[id]));

  async function pair(task: Row<'tasks'>): Promise<OutsideTask> {
    const { done, ...fields } = outward(task);
    // Neither tool has idempotency keys. A create whose reply was lost is found again by its title.
    const found = [...unpaired].find(({ title }) => title === task.title);
    if (found) unpaired.delete(found);
    const twin = found ?? {
      ...fields,
      done: false,
      id: await board.create(fields),
    };
    const { id, ...theirs } = twin;
    // What we have set counts as our change; what we have not, as theirs.
    twins[id] = {
      taskId: task.id,
      ours: outward(blank),
      theirs: found ? outward(blank) : theirs,
    };
    changes.set(task.id, { externalId: id });
    return twin;
  }

  for (const task of tasks) {
    const knownId = Object.keys(twins).find(
      id => twins[id]?.taskId === task.id,
    );
    const twin = knownId
      ? outside.find(({ id }) => id === knownId)
      : await pair(task);
    const agreed = twin && twins[twin.id];
    if (!twin || !agreed) {
      if (task.externalId) changes.set(task.id, { externalId: null });
      continue;
    }
    const { id, ...theirs } = twin;
    const { send, take } = mergeFields(outward(task), theirs, agreed);
    if (Object.keys(send).length) await board.update(id, send);
    const taken = inward(take);
    twins[id] = {
      taskId: task.id,
      ours: outward({ ...task, ...taken }),
      theirs: { ...theirs, ...send },
    };
    if (Object.keys(taken).length || task.externalId !== id)
      changes.set(task.id, { ...taken, externalId: id });
  }

  for (const { id: externalId, ...theirs } of unpaired) {
    const task = { ...blank, ...inward(theirs), id: newId(), externalId };
    added.push(task);
    twins[externalId] = { taskId: task.id, ours: outward(task), theirs };
  }
}
