import type { ReactElement } from 'react';

import { Button, Section, Stack } from '@app/components';
import { useAccountState } from '@app/store';

import { EntrancePage } from '../components/EntrancePage';
import { NewPasswordField } from '../components/NewPasswordField';
import { SubmitButton } from '../components/SubmitButton';
import { usePasswordForm } from '../usePasswordForm';
import { useSubmission } from '../useSubmission';

/** Follows a sign-in link, which stands in for the old password. */
export function NewPasswordScreen({
  onDone,
}: {
  onDone(): void;
}): ReactElement {
  const { me } = useAccountState();
  const { form, submit } = usePasswordForm(false, onDone);
  const submission = useSubmission(submit);
  return (
    <EntrancePage
      title="Choose a password"
      lead={
        me?.hasPassword
          ? 'Your other devices will be signed out.'
          : 'Your address is confirmed, and no earlier password works now. Without one, you sign in by link.'
      }
    >
      <Section>
        <NewPasswordField control={form.control} onSubmit={submission.submit} />
      </Section>
      <Stack gap="sm">
        <SubmitButton label="Save password" submission={submission} />
        <Button
          variant="plain"
          label="Not now"
          disabled={submission.busy}
          onPress={onDone}
        />
      </Stack>
    </EntrancePage>
  );
}
