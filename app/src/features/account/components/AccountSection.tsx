import type { ReactElement } from 'react';

import { countOf } from '@gear-tracker/domain';

import { ActionRow, Avatar, Row, Section, useDialogs } from '@app/components';
import { useAttempt } from '@app/features/common/useAttempt';
import { links } from '@app/platform/links';
import {
  membershipOf,
  selectUnsentCount,
  useAccount,
  useAccountState,
  useSelect,
} from '@app/store';
import { readPastedInvite } from '@app/store/account/addresses';

import { notAnInvite } from '../invites';

export function AccountSection(): ReactElement | null {
  const account = useAccount();
  const state = useAccountState();
  const unsent = useSelect(
    whole => selectUnsentCount(whole) + whole.photos.length,
  );
  const { choose, confirm, prompt } = useDialogs();
  const attempt = useAttempt();
  if (!state.me) return null;
  const { user, memberships } = state.me;

  async function switchWorkspace(): Promise<void> {
    const workspaceId = await choose({
      title: 'Switch workspace',
      options: memberships.map(membership => ({
        id: membership.workspaceId,
        title: membership.workspaceName,
      })),
    });
    if (workspaceId) await account.change({ workspaceId });
  }

  async function joinAnother(): Promise<void> {
    const text = await prompt({
      title: 'Join another workspace',
      label: 'Invite link',
      confirmLabel: 'Join',
      keyboard: 'url',
      validate: typed => (readPastedInvite(typed) ? undefined : notAnInvite),
    });
    const invite = readPastedInvite(text ?? '');
    if (invite) await account.change({ invite: { ...invite, agreed: true } });
  }

  async function signOut(): Promise<void> {
    const agreed =
      !unsent ||
      (await confirm({
        title: `Sign out with ${countOf(unsent, 'unsent change')}?`,
        message:
          'Unsent changes stay on this device, and go out when you next sign in here. Until then your team cannot see them.',
        confirmLabel: 'Sign out',
        cancelLabel: 'Stay signed in',
        destructive: true,
      }));
    if (!agreed) return;
    links.forget();
    await account.signOut();
  }

  return (
    <Section title="Account">
      <Row
        title={user.displayName}
        subtitle={user.email}
        leading={<Avatar name={user.displayName} />}
      />
      {memberships.length > 1 && (
        <Row
          title="Switch workspace"
          subtitle={membershipOf(state)?.workspaceName}
          onPress={() => attempt(switchWorkspace)}
        />
      )}
      <ActionRow
        label="Join another workspace"
        onPress={() => attempt(joinAnother)}
      />
      <ActionRow
        label="Sign out"
        destructive
        onPress={() => attempt(signOut)}
      />
    </Section>
  );
}
