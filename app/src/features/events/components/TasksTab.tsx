import type { ReactElement } from 'react';

import { ActionRow, Row, Section } from '@app/components';
import { useGo } from '@app/navigation/routes';
import { useCan, useSelect } from '@app/store';

import { selectTasks } from '../selectors';
import { TaskRow } from './TaskRow';

export function TasksTab({ eventId }: { eventId: string }): ReactElement {
  const go = useGo();
  const mayEdit = useCan('event.edit');
  const members = useSelect(state => state.records.members);
  const tasks = useSelect(selectTasks).filter(task => task.eventId === eventId);
  const edit = (id?: string): void => go.navigate('TaskForm', { eventId, id });
  return (
    <Section>
      {!tasks.length && <Row title="No tasks yet" titleTone="secondary" />}
      {tasks.map(task => (
        <TaskRow
          key={task.id}
          task={task}
          about={members.get(task.assigneeId ?? '')?.displayName}
          action={
            mayEdit
              ? {
                  label: `Edit ${task.title}`,
                  icon: 'pencil',
                  onPress: () => edit(task.id),
                }
              : undefined
          }
        />
      ))}
      {mayEdit && (
        <ActionRow icon="plus" label="Add a task" onPress={() => edit()} />
      )}
    </Section>
  );
}
