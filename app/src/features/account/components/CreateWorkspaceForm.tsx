import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { newWorkspaceSchema, type Workspace } from '@gear-tracker/domain';

import { FormText, Section } from '@app/components';
import { submitter } from '@app/features/common/submit';
import { useAccount } from '@app/store';

import { deviceDefaults } from '../deviceDefaults';
import { useSubmission } from '../useSubmission';
import { SubmitButton } from './SubmitButton';

export function CreateWorkspaceForm(): ReactElement {
  const account = useAccount();
  // Kept, so that trying again after a dropped connection makes no second workspace.
  const [created, setCreated] = useState<Workspace>();
  const form = useForm({
    resolver: zodResolver(newWorkspaceSchema.pick({ name: true })),
    defaultValues: { name: '' },
  });
  const submission = useSubmission(
    submitter(form, async ({ name }) => {
      const workspace =
        created ??
        (await account.api.call<Workspace>({
          method: 'POST',
          url: '/workspaces',
          body: { name, ...deviceDefaults() },
        }));
      setCreated(workspace);
      await account.enter(workspace.id);
    }),
  );
  return (
    <>
      <Section>
        <FormText
          control={form.control}
          name="name"
          label="Workspace name"
          placeholder="Your company or production"
          autoCapitalize="words"
          autoFocus
          enterKeyHint="go"
          onSubmit={submission.submit}
        />
      </Section>
      <SubmitButton label="Create workspace" submission={submission} />
    </>
  );
}
