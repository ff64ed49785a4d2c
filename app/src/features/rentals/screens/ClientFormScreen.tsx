import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { type Client, newClientSchema } from '@gear-tracker/domain';

import { FormPage, FormText, Section } from '@app/components';
import { changedFields } from '@app/features/common/changedFields';
import { GonePage } from '@app/features/common/GonePage';
import { submitter } from '@app/features/common/submit';
import { useSave } from '@app/features/common/useSave';
import { type ScreenProps, useGo } from '@app/navigation/routes';
import { useSelect } from '@app/store';

export function ClientFormScreen({
  route,
}: ScreenProps<'ClientForm'>): ReactElement {
  const id = route.params?.id;
  const client = useSelect(state => state.records.clients.get(id ?? ''));
  return id && !client ? (
    <GonePage noun="client" />
  ) : (
    <ClientForm key={id} client={client} />
  );
}

const blank = {
  name: '',
  contactEmail: '',
  phone: '',
  billingAddress: '',
  taxNumber: '',
  notes: '',
};

function ClientForm({ client }: { client?: Client }): ReactElement {
  const go = useGo();
  const save = useSave();
  const form = useForm({
    resolver: zodResolver(newClientSchema),
    defaultValues: client ?? blank,
  });
  const { control } = form;
  const { isDirty, dirtyFields } = form.formState;

  const submit = submitter(form, async values => {
    if (!client) {
      const { id } = await save<Client>('POST', '/clients', values);
      return go.replace('Client', { id });
    }
    await save(
      'PATCH',
      `/clients/${client.id}`,
      changedFields(values, dirtyFields),
    );
    go.goBack();
  });

  return (
    <FormPage
      title={client ? 'Edit client' : 'New client'}
      dirty={isDirty}
      onSave={submit}
    >
      <Section>
        <FormText
          control={control}
          name="name"
          label="Name"
          autoFocus={!client}
        />
        <FormText
          control={control}
          name="contactEmail"
          label="Email"
          keyboard="email"
        />
        <FormText control={control} name="phone" label="Phone" keyboard="tel" />
      </Section>
      <Section>
        <FormText
          control={control}
          name="billingAddress"
          label="Billing address"
          multiline
        />
        <FormText control={control} name="taxNumber" label="Tax number" />
        <FormText control={control} name="notes" label="Notes" multiline />
      </Section>
    </FormPage>
  );
}
