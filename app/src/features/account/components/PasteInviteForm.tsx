import { type ReactElement, useState } from 'react';

import { Section, TextField } from '@app/components';
import { useAccount } from '@app/store';
import { readPastedInvite } from '@app/store/account/addresses';

import { notAnInvite, otherServerOf } from '../invites';
import { useSubmission } from '../useSubmission';
import { SubmitButton } from './SubmitButton';

export function PasteInviteForm(): ReactElement {
  const account = useAccount();
  const [text, setText] = useState('');
  const submission = useSubmission(async () => {
    const invite = readPastedInvite(text);
    if (!invite) throw new Error(notAnInvite);
    await (otherServerOf(account, invite)
      ? account.change({ invite })
      : account.join(invite.token));
  });
  return (
    <>
      <Section>
        <TextField
          label="Invite link"
          placeholder="Paste the link or its token"
          keyboard="url"
          enterKeyHint="go"
          value={text}
          onChangeText={setText}
          error={submission.failure ?? undefined}
          onSubmit={submission.submit}
        />
      </Section>
      <SubmitButton
        label="Join workspace"
        submission={{ ...submission, failure: null }}
      />
    </>
  );
}
