import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { type Billing, billingSchema } from '@gear-tracker/domain';

import { FormPage, FormText, Section } from '@app/components';
import { submitter } from '@app/features/common/submit';
import { useFetched } from '@app/features/common/useFetched';
import { useSave } from '@app/features/common/useSave';
import { useGo } from '@app/navigation/routes';

import { LoadingPage } from '../components/loading';

export function BillingScreen(): ReactElement {
  const billing = useFetched<Billing>('/workspace/billing');
  return billing.data ? (
    <BillingForm billing={billing.data} />
  ) : (
    <LoadingPage title="Billing details" fetched={billing} />
  );
}

function BillingForm({ billing }: { billing: Billing }): ReactElement {
  const go = useGo();
  const save = useSave();
  const form = useForm({
    resolver: zodResolver(billingSchema),
    defaultValues: billing,
  });
  const { control } = form;
  const submit = submitter(form, async values => {
    await save('PATCH', '/workspace/billing', values);
    go.goBack();
  });
  return (
    <FormPage
      title="Billing details"
      dirty={form.formState.isDirty}
      onSave={submit}
    >
      <Section footer="Shown on new and draft invoices. Clients' replies go to this email address.">
        <FormText control={control} name="legalName" label="Business name" />
        <FormText control={control} name="address" label="Address" multiline />
        <FormText
          control={control}
          name="email"
          label="Email"
          keyboard="email"
        />
        <FormText control={control} name="taxNumber" label="Tax number" />
        <FormText
          control={control}
          name="paymentTerms"
          label="How and when to pay"
          multiline
        />
      </Section>
    </FormPage>
  );
}
