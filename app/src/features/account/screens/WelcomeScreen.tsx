import { type ReactElement, useState } from 'react';

import { Banner, Button, FormText, Section, Stack } from '@app/components';
import { host } from '@app/platform/host';
import { useAccount, useAccountState } from '@app/store';

import { EntrancePage } from '../components/EntrancePage';
import { SubmitButton } from '../components/SubmitButton';
import { closeInvite } from '../invites';
import { type Mode, useCredentialsForm } from '../useCredentialsForm';

export function WelcomeScreen(): ReactElement {
  const account = useAccount();
  const { invite, lastEmail } = useAccountState();
  const [chosen, setMode] = useState<Mode>();
  const mode = chosen ?? (invite && !lastEmail ? 'signUp' : 'signIn');
  const { form, ...submission } = useCredentialsForm(mode);
  const isNew = mode === 'signUp';
  const field = { control: form.control, onSubmit: submission.submit };

  function switchMode(): void {
    form.clearErrors();
    submission.forgetFailure();
    setMode(isNew ? 'signIn' : 'signUp');
  }

  return (
    <EntrancePage
      title="Gear Tracker"
      lead="Scan gear out and in, and see who has what."
    >
      {invite && (
        <Banner
          icon="account-plus"
          title="You have been invited"
          message="Create an account or sign in, and you join your team."
          onDismiss={() => void closeInvite(account)}
        />
      )}
      <Section>
        {!host.fixedServerUrl && (
          <FormText
            {...field}
            name="server"
            label="Server address"
            placeholder="gear.example.com"
            hint={invite ? undefined : 'An invite link works here too.'}
            keyboard="url"
          />
        )}
        {isNew && (
          <FormText
            {...field}
            name="displayName"
            label="Name"
            placeholder="As your crew knows you"
            autoComplete="name"
            autoCapitalize="words"
            autoCorrect={false}
          />
        )}
        <FormText
          {...field}
          name="email"
          label="Email"
          placeholder="you@example.com"
          keyboard="email"
          autoComplete="username"
        />
        <FormText
          {...field}
          name="password"
          label="Password"
          placeholder={isNew ? 'At least 8 characters' : 'Your password'}
          secure
          autoComplete={isNew ? 'new-password' : 'current-password'}
          enterKeyHint="go"
        />
      </Section>
      <Stack gap="sm">
        <SubmitButton
          label={isNew ? 'Create account' : 'Sign in'}
          submission={submission}
        />
        <Button
          variant="plain"
          label={isNew ? 'I have an account' : 'New here? Sign up'}
          disabled={submission.busy}
          onPress={switchMode}
        />
      </Stack>
    </EntrancePage>
  );
}
