import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { type Invite, newInviteSchema } from '@gear-tracker/domain';

import { FormPage, FormText, Section } from '@app/components';
import { submitter } from '@app/features/common/submit';
import { useSave } from '@app/features/common/useSave';

import { useGivableRoles } from '../roles';
import { AccessFields } from './AccessFields';

export function InviteForm({
  onInvited,
}: {
  onInvited(invite: Invite): void;
}): ReactElement {
  const save = useSave();
  const roles = useGivableRoles();
  const form = useForm({
    resolver: zodResolver(newInviteSchema),
    defaultValues: {
      email: '',
      displayName: '',
      roleId: (roles.find(role => role.name === 'Crew') ?? roles[0])?.id ?? '',
      scopeEventIds: [],
      scopeItemIds: [],
    },
  });
  const invite = submitter(form, async values =>
    onInvited(await save<Invite>('POST', '/invites', values)),
  );
  return (
    <FormPage
      title="Invite someone"
      saveLabel="Invite"
      dirty={form.formState.isDirty}
      onSave={invite}
    >
      <Section footer="They can be given gear at once, even before they join.">
        <FormText
          control={form.control}
          name="email"
          label="Email"
          placeholder="sam@example.com"
          keyboard="email"
          autoComplete="off"
          autoFocus
        />
        <FormText
          control={form.control}
          name="displayName"
          label="Name"
          placeholder="Optional"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
      </Section>
      <FormProvider {...form}>
        <AccessFields />
      </FormProvider>
    </FormPage>
  );
}
