import { type ReactElement, useState } from 'react';

import { signInLinkMinutes } from '@gear-tracker/domain';

import { Button, Section, TextField } from '@app/components';
import { useAccount } from '@app/store';
import { readSignInLink } from '@app/store/account/addresses';

import { EntrancePage } from '../components/EntrancePage';
import type { MailedLink } from '../useCredentialsForm';

export function LinkMailedScreen({
  email,
  mailIsSetUp,
  onBack,
}: MailedLink & { onBack(): void }): ReactElement {
  const account = useAccount();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function take(typed: string): void {
    setText(typed);
    setError(undefined);
  }

  function open(): void {
    const signInLink = readSignInLink(text);
    if (signInLink) void account.change({ signInLink });
    else setError('Paste the whole link from the message.');
  }

  return (
    <EntrancePage
      title={mailIsSetUp ? 'Check your mail' : 'Mail is not set up'}
      lead={
        mailIsSetUp
          ? `A link is on its way to ${email}. It works once, for ${signInLinkMinutes} minutes.`
          : `Nothing was sent. Whoever runs this server finds your link in its mail folder. It works for ${signInLinkMinutes} minutes.`
      }
    >
      <Section>
        <TextField
          label="Sign-in link"
          placeholder="Open the link, or paste it here"
          keyboard="url"
          enterKeyHint="go"
          value={text}
          error={error}
          onChangeText={take}
          onSubmit={open}
        />
      </Section>
      {!!text && <Button large label="Continue" onPress={open} />}
      <Button variant="plain" label="Back" onPress={onBack} />
    </EntrancePage>
  );
}
