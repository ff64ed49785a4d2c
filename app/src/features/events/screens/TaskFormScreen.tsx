import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { type Task, taskFieldsSchema } from '@gear-tracker/domain';

import {
  FormDateTime,
  FormPage,
  FormPicker,
  FormText,
  Section,
} from '@app/components';
import { changedFields } from '@app/features/common/changedFields';
import { GonePage } from '@app/features/common/GonePage';
import { submitter } from '@app/features/common/submit';
import { useSave } from '@app/features/common/useSave';
import { type ScreenProps, useGo } from '@app/navigation/routes';
import { selectCrew, useSelect } from '@app/store';

import { DeleteSection } from '../components/DeleteSection';

export function TaskFormScreen({
  route,
}: ScreenProps<'TaskForm'>): ReactElement {
  const { eventId, id } = route.params;
  const task = useSelect(state => state.records.tasks.get(id ?? ''));
  return id && !task ? (
    <GonePage noun="task" />
  ) : (
    <TaskForm key={id} eventId={eventId} task={task} />
  );
}

function TaskForm({
  eventId,
  task,
}: {
  eventId: string;
  task?: Task;
}): ReactElement {
  const go = useGo();
  const save = useSave();
  const crew = useSelect(selectCrew);
  const form = useForm({
    resolver: zodResolver(taskFieldsSchema),
    defaultValues: {
      title: task?.title ?? '',
      assigneeId: task?.assigneeId ?? null,
      dueAt: task?.dueAt ?? null,
    },
  });
  const { control } = form;
  const { isDirty, dirtyFields } = form.formState;

  const submit = submitter(form, async values => {
    if (!task) await save('POST', '/tasks', { ...values, eventId });
    else if (isDirty)
      await save(
        'PATCH',
        `/tasks/${task.id}`,
        changedFields(values, dirtyFields),
      );
    go.goBack();
  });

  return (
    <FormPage
      title={task ? 'Edit task' : 'New task'}
      dirty={isDirty}
      onSave={submit}
    >
      <Section>
        <FormText
          control={control}
          name="title"
          label="Title"
          autoFocus={!task}
        />
        <FormPicker
          control={control}
          name="assigneeId"
          label="Assignee"
          noneLabel="Nobody"
          options={crew.map(({ id, displayName }) => ({
            id,
            title: displayName,
          }))}
        />
        <FormDateTime nullable control={control} name="dueAt" label="Due" />
      </Section>
      {task && (
        <DeleteSection
          label="Delete task"
          name={task.title}
          url={`/tasks/${task.id}`}
        />
      )}
    </FormPage>
  );
}
