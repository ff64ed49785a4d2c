import type { ReactElement } from 'react';

import { mayTick, type Task } from '@gear-tracker/domain';

import { type Action, Row } from '@app/components';
import { formatTime } from '@app/features/common/time';
import { useAttempt } from '@app/features/common/useAttempt';
import { useSave } from '@app/features/common/useSave';
import { selectActor, useNow, useSelect } from '@app/store';

import { dotted } from '../wording';

interface Props {
  task: Task;
  /** Whose it is, or which event it belongs to. */
  about?: string;
  action?: Action;
}

export function TaskRow({ task, about, action }: Props): ReactElement {
  const now = useNow();
  const save = useSave();
  const attempt = useAttempt();
  const actor = useSelect(selectActor);
  const { id, title, dueAt, done } = task;
  const isLate = !done && !!dueAt && Date.parse(dueAt) < now;
  return (
    <Row
      selection="checkbox"
      selected={done}
      disabled={!mayTick(actor, task)}
      title={title}
      titleTone={done ? 'secondary' : 'default'}
      subtitle={dotted(
        about,
        dueAt && `${isLate ? 'Was due' : 'Due'} ${formatTime(dueAt, now)}`,
      )}
      subtitleTone={isLate ? 'danger' : 'secondary'}
      onPress={() =>
        attempt(() => save('PATCH', `/tasks/${id}`, { done: !done }))
      }
      actions={action && [action]}
    />
  );
}
