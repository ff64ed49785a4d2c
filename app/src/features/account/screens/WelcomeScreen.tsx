import { type ReactElement, useState } from 'react';

import { Banner, Button, FormText, Section, Stack } from '@app/components';
import { host } from '@app/platform/host';
import { useAccount, useAccountState } from '@app/store';

import { EntrancePage } from '../components/EntrancePage';
import { SubmitButton } from '../components/SubmitButton';
import { closeInvite } from '../invites';
import {
  type MailedLink,
  type Mode,
  useCredentialsForm,
} from '../useCredentialsForm';
import { LinkMailedScreen } from './LinkMailedScreen';

const submitLabels: Record<Mode, string> = {
  signIn: 'Sign in',
  signUp: 'Create account',
  link: 'Send link',
};

export function WelcomeScreen(): ReactElement {
  const account = useAccount();
  const { invite, lastEmail } = useAccountState();
  const [chosen, setMode] = useState<Mode>();
  const mode = chosen ?? (invite && !lastEmail ? 'signUp' : 'signIn');
  const [mailed, setMailed] = useState<MailedLink>();
  const { form, ...submission } = useCredentialsForm(mode, setMailed);
  const isNew = mode === 'signUp';
  const field = { control: form.control, onSubmit: submission.submit };

  function switchTo(next: Mode): void {
    form.clearErrors();
    submission.forgetFailure();
    setMode(next);
  }

  if (mailed)
    return <LinkMailedScreen {...mailed} onBack={() => setMailed(undefined)} />;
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
      <Section
        footer={
          mode === 'link'
            ? 'We mail you a link that signs you in and lets you choose a new password.'
            : undefined
        }
      >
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
        {mode !== 'link' && (
          <FormText
            {...field}
            name="password"
            label="Password"
            placeholder={isNew ? 'At least 8 characters' : 'Your password'}
            secure
            autoComplete={isNew ? 'new-password' : 'current-password'}
            enterKeyHint="go"
          />
        )}
      </Section>
      <Stack gap="sm">
        <SubmitButton label={submitLabels[mode]} submission={submission} />
        <Button
          variant="plain"
          label={isNew ? 'I have an account' : 'New here? Sign up'}
          disabled={submission.busy}
          onPress={() => switchTo(isNew ? 'signIn' : 'signUp')}
        />
        {!isNew && (
          <Button
            variant="plain"
            label={
              mode === 'link' ? 'Use my password' : 'No password, or forgot it?'
            }
            disabled={submission.busy}
            onPress={() => switchTo(mode === 'link' ? 'signIn' : 'link')}
          />
        )}
      </Stack>
    </EntrancePage>
  );
}
