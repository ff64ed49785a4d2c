import { zodResolver } from '@hookform/resolvers/zod';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import {
  type BorrowRequest,
  type NewBorrowRequest,
  newBorrowRequestSchema,
} from '@gear-tracker/domain';

import { FormDateTime, FormPage, Section } from '@app/components';
import { submitter } from '@app/features/common/submit';
import { useSave } from '@app/features/common/useSave';
import { type ScreenProps, useGo } from '@app/navigation/routes';
import { useNow } from '@app/store';

import { SharedItemChoice } from '../components/SharedItemChoice';

export function BorrowFormScreen({
  route,
}: ScreenProps<'BorrowForm'>): ReactElement {
  const { shareId } = route.params;
  const go = useGo();
  const save = useSave();
  const tomorrow = dayjs(useNow()).add(1, 'day').startOf('day');
  const form = useForm<NewBorrowRequest>({
    resolver: zodResolver(newBorrowRequestSchema),
    defaultValues: {
      shareId,
      itemIds: [],
      start: tomorrow.hour(9).toISOString(),
      end: tomorrow.hour(18).toISOString(),
    },
  });
  const { control } = form;
  const [start, end] = useWatch({ control, name: ['start', 'end'] });
  const { field, fieldState } = useController({ control, name: 'itemIds' });
  const submit = submitter(form, async values => {
    const { id } = await save<BorrowRequest>(
      'POST',
      '/borrow-requests',
      values,
    );
    go.replace('BorrowRequest', { id });
  });
  return (
    <FormPage
      title="Ask to borrow"
      saveLabel="Send"
      dirty={form.formState.isDirty}
      onSave={submit}
    >
      <Section>
        <FormDateTime control={control} name="start" label="From" />
        <FormDateTime control={control} name="end" label="Until" />
      </Section>
      <SharedItemChoice
        shareId={shareId}
        span={{ start: Date.parse(start), end: Date.parse(end) }}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </FormPage>
  );
}
