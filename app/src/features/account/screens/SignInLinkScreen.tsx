import { type ReactElement, useState } from 'react';

import { Button, Stack } from '@app/components';
import { host } from '@app/platform/host';
import { links } from '@app/platform/links';
import { useAccount, useAccountState } from '@app/store';
import type { TokenLink } from '@app/store/account/addresses';

import { EntrancePage } from '../components/EntrancePage';
import { SubmitButton } from '../components/SubmitButton';
import { useSubmission } from '../useSubmission';
import { NewPasswordScreen } from './NewPasswordScreen';

/** Waits for a tap, so that a mail scanner which runs the page does not spend the link. */
export function SignInLinkScreen({ link }: { link: TokenLink }): ReactElement {
  const account = useAccount();
  const { me, serverUrl: present } = useAccountState();
  const [choosingPassword, setChoosingPassword] = useState(false);
  const serverUrl = host.fixedServerUrl ?? link.serverUrl ?? present ?? '';

  function close(): void {
    links.forget();
    void account.change({ signInLink: null });
  }

  async function signIn(resetting: boolean): Promise<void> {
    await account.signIn(
      { url: '/auth/magic/verify', body: { token: link.token } },
      serverUrl,
    );
    links.forget();
    if (resetting || !account.state.me?.hasPassword) setChoosingPassword(true);
    else close();
  }

  const signingIn = useSubmission(() => signIn(false));
  const resetting = useSubmission(() => signIn(true));
  const busy = signingIn.busy || resetting.busy;

  if (choosingPassword) return <NewPasswordScreen onDone={close} />;
  return (
    <EntrancePage
      title="Sign in with your link"
      lead={`Go on only if you asked ${serverUrl} for this link.${me ? ` It takes the place of your session as ${me.user.email}.` : ''}`}
    >
      <Stack gap="sm">
        <SubmitButton
          label="Sign in"
          submission={{
            ...signingIn,
            busy,
            failure: signingIn.failure ?? resetting.failure,
          }}
        />
        <Button
          variant="tinted"
          label="Choose a new password"
          disabled={busy}
          onPress={resetting.submit}
        />
        <Button
          variant="plain"
          label="Cancel"
          disabled={busy}
          onPress={close}
        />
      </Stack>
    </EntrancePage>
  );
}
