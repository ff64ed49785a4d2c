import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { covers, type Invite, newInviteSchema } from '@gear-tracker/domain';

import { FormPage, FormPicker, FormText, Section } from '@app/components';
import { submitter } from '@app/features/common/submit';
import { useSave } from '@app/features/common/useSave';
import { selectActor, sortedBy, useSelect } from '@app/store';

const roleSummaries: Record<string, string> = {
  Admin: 'Everything, members included',
  'Gear manager': 'Edits gear and checks it out to anyone',
  Producer: 'Plans events and takes gear',
  Crew: 'Sees all gear and takes it',
  Freelancer: 'Sees only what they are given',
};

export function InviteForm({
  onInvited,
}: {
  onInvited(invite: Invite): void;
}): ReactElement {
  const save = useSave();
  const actor = useSelect(selectActor);
  const allRoles = useSelect(state => state.records.roles);
  const roles = sortedBy(allRoles.values(), role => role.name).filter(role =>
    covers(actor, role),
  );
  const form = useForm({
    resolver: zodResolver(newInviteSchema),
    defaultValues: {
      email: '',
      displayName: '',
      roleId: (roles.find(role => role.name === 'Crew') ?? roles[0])?.id ?? '',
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
        <FormPicker
          control={form.control}
          name="roleId"
          label="Role"
          options={roles.map(({ id, name, builtin }) => ({
            id,
            title: name,
            subtitle: builtin ? roleSummaries[name] : undefined,
          }))}
        />
      </Section>
    </FormPage>
  );
}
