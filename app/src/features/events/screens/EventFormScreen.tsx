import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useRef } from 'react';
import { useController, useForm, type UseFormReturn } from 'react-hook-form';

import { type ProductionEvent, toIso } from '@gear-tracker/domain';

import {
  DateTimeField,
  FormDateTime,
  FormPage,
  FormText,
  Section,
} from '@app/components';
import { changedFields } from '@app/features/common/changedFields';
import { GonePage } from '@app/features/common/GonePage';
import { submitter } from '@app/features/common/submit';
import { useSave } from '@app/features/common/useSave';
import { type ScreenProps, useGo } from '@app/navigation/routes';
import { useNow, useSelect } from '@app/store';

import { CrewFields } from '../components/CrewFields';
import {
  blankEvent,
  eventFormSchema,
  type EventFormValues,
} from '../eventForm';

export function EventFormScreen({
  route,
}: ScreenProps<'EventForm'>): ReactElement {
  const { id, day } = route.params ?? {};
  const event = useSelect(state => state.records.events.get(id ?? ''));
  return id && !event ? (
    <GonePage noun="event" />
  ) : (
    <EventForm key={id} event={event} day={day} />
  );
}

function EventForm({
  event,
  day,
}: {
  event?: ProductionEvent;
  day?: string;
}): ReactElement {
  const go = useGo();
  const save = useSave();
  const now = useNow();
  const form = useForm<EventFormValues>({
    resolver: zodResolver(eventFormSchema),
    defaultValues: event ?? blankEvent(day, now),
  });
  const { control } = form;
  const { isDirty, dirtyFields } = form.formState;

  const submit = submitter(form, async values => {
    if (!event) {
      const { id } = await save<ProductionEvent>('POST', '/events', values);
      return go.replace('Event', { id });
    }
    // A start sent alone would take the load-out with it.
    const changed = {
      ...dirtyFields,
      loadOutAt: dirtyFields.loadOutAt || dirtyFields.start,
    };
    if (isDirty)
      await save(
        'PATCH',
        `/events/${event.id}`,
        changedFields(values, changed),
      );
    go.goBack();
  });

  return (
    <FormPage
      title={event ? 'Edit event' : 'New event'}
      dirty={isDirty}
      onSave={submit}
    >
      <Section>
        <FormText
          control={control}
          name="name"
          label="Name"
          autoFocus={!event}
        />
        <FormText control={control} name="place" label="Place" />
      </Section>
      <Section footer="Gear is reserved from load-out to the end, and moves with these times.">
        <StartField form={form} />
        <FormDateTime control={control} name="end" label="End" />
        <FormDateTime control={control} name="loadOutAt" label="Load-out" />
      </Section>
      <CrewFields control={control} />
    </FormPage>
  );
}

/** Moving the start moves the end and the load-out by as much. */
function StartField({
  form,
}: {
  form: UseFormReturn<EventFormValues>;
}): ReactElement {
  const { field, fieldState } = useController({
    control: form.control,
    name: 'start',
  });
  const lastComplete = useRef(field.value);

  function change(start: string | null): void {
    field.onChange(start);
    if (!start) return;
    const shift = Date.parse(start) - Date.parse(lastComplete.current);
    lastComplete.current = start;
    for (const name of ['end', 'loadOutAt'] as const) {
      const time = form.getValues(name);
      if (time)
        form.setValue(name, toIso(Date.parse(time) + shift), {
          shouldDirty: true,
        });
    }
  }

  return (
    <DateTimeField
      label="Start"
      value={field.value}
      onChange={change}
      error={fieldState.error?.message}
    />
  );
}
