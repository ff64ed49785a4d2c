import { type ReactElement, useCallback, useEffect } from 'react';

import type { User } from '@gear-tracker/domain';

import { Avatar, Button, Row, Section, Stack } from '@app/components';
import { useAccount } from '@app/store';
import type { InviteLink } from '@app/store/account/addresses';

import { EntrancePage } from '../components/EntrancePage';
import { SubmitButton } from '../components/SubmitButton';
import { closeInvite, otherServerOf } from '../invites';
import { useSubmission } from '../useSubmission';

/** An invite works once, so someone who was already signed in first sees which account it would go to. */
export function JoinScreen({
  invite,
  user,
}: {
  invite: InviteLink;
  user: User;
}): ReactElement {
  const account = useAccount();
  const otherServer = otherServerOf(account, invite);
  const joining = useSubmission(
    useCallback(async () => {
      await account.join(invite.token);
      await closeInvite(account);
    }, [account, invite.token]),
  );
  const { submit } = joining;
  const joinsAtOnce = invite.agreed && !otherServer;
  useEffect(() => {
    if (joinsAtOnce) submit();
  }, [joinsAtOnce, submit]);

  return (
    <EntrancePage
      title="Join your team"
      lead={
        otherServer
          ? `This invite is for another server, ${otherServer}. Sign out here to join there. Unsent changes stay on this device.`
          : 'You have been invited to a workspace. You will join with this account.'
      }
    >
      <Section>
        <Row
          title={user.displayName}
          subtitle={user.email}
          leading={<Avatar name={user.displayName} />}
        />
      </Section>
      <Stack gap="sm">
        {!otherServer && (
          <SubmitButton label="Join workspace" submission={joining} />
        )}
        <Button
          variant={otherServer ? 'filled' : 'plain'}
          label={otherServer ? 'Sign out and continue' : 'Use another account'}
          disabled={joining.busy}
          onPress={() => void account.signOut()}
        />
        <Button
          variant="plain"
          label="Not now"
          disabled={joining.busy}
          onPress={() => void closeInvite(account)}
        />
      </Stack>
    </EntrancePage>
  );
}
