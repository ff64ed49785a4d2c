import type { ReactElement } from 'react';

import { FormPage, FormText, Section, useDialogs } from '@app/components';
import { useGo } from '@app/navigation/routes';
import { useAccountState } from '@app/store';

import { NewPasswordField } from '../components/NewPasswordField';
import { usePasswordForm } from '../usePasswordForm';

export function PasswordScreen(): ReactElement {
  const go = useGo();
  const { toast } = useDialogs();
  const hasPassword = useAccountState().me?.hasPassword ?? true;
  const { form, submit } = usePasswordForm(hasPassword, () => {
    toast({ message: 'Password saved' });
    go.goBack();
  });
  return (
    <FormPage title="Password" dirty={form.formState.isDirty} onSave={submit}>
      <Section footer="Your other devices will be signed out. If you forgot your password, sign out and ask for a link.">
        {hasPassword && (
          <FormText
            control={form.control}
            name="currentPassword"
            label="Current password"
            secure
            autoComplete="current-password"
            autoFocus
          />
        )}
        <NewPasswordField control={form.control} />
      </Section>
    </FormPage>
  );
}
