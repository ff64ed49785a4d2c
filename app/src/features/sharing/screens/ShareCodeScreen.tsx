import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { shareCodeSchema } from '@gear-tracker/domain';

import { FormPage, FormText, Section } from '@app/components';
import { submitter } from '@app/features/common/submit';
import { useSave } from '@app/features/common/useSave';
import { useGo } from '@app/navigation/routes';

export function ShareCodeScreen(): ReactElement {
  const go = useGo();
  const save = useSave();
  const form = useForm({
    resolver: zodResolver(shareCodeSchema),
    defaultValues: { code: '' },
  });
  const submit = submitter(form, async values => {
    await save('POST', '/shares/accept', values);
    go.goBack();
  });
  return (
    <FormPage
      title="Link a workspace"
      saveLabel="Link"
      dirty={form.formState.isDirty}
      onSave={submit}
    >
      <Section footer="They see none of your gear until you share it.">
        <FormText
          control={form.control}
          name="code"
          label="Code"
          autoFocus
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Section>
    </FormPage>
  );
}
