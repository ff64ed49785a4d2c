import { type ReactElement, useState } from 'react';

import { Section } from '@app/components';
import { TaskRow } from '@app/features/events/components/TaskRow';
import { selectTasks } from '@app/features/events/selectors';
import { useGo } from '@app/navigation/routes';
import { useReplica, useSelect } from '@app/store';

const shownAtFirst = 5;

/** My open tasks, soonest due first. */
export function MyTasks(): ReactElement | null {
  const go = useGo();
  const { memberId } = useReplica();
  const events = useSelect(state => state.records.events);
  const mine = useSelect(selectTasks).filter(
    task => task.assigneeId === memberId && !task.done,
  );
  const [shown, setShown] = useState(shownAtFirst);
  if (!mine.length) return null;
  return (
    <Section
      title="My tasks"
      action={
        mine.length > shown
          ? {
              label: `See all ${mine.length}`,
              onPress: () => setShown(Infinity),
            }
          : undefined
      }
    >
      {mine.slice(0, shown).map(task => (
        <TaskRow
          key={task.id}
          task={task}
          about={events.get(task.eventId)?.name}
          action={{
            label: `Open the event of ${task.title}`,
            icon: 'chevron-right',
            onPress: () =>
              go.navigate('Event', { id: task.eventId, tab: 'tasks' }),
          }}
        />
      ))}
    </Section>
  );
}
