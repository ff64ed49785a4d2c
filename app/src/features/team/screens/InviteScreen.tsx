import { type ReactElement, useState } from 'react';

import type { Invite } from '@gear-tracker/domain';

import { EmptyState, Page } from '@app/components';
import { useCan } from '@app/store';

import { InviteForm } from '../components/InviteForm';
import { InviteReady } from '../components/InviteReady';

export function InviteScreen(): ReactElement {
  const [invite, setInvite] = useState<Invite>();
  if (!useCan('members.manage'))
    return (
      <Page title="Invite someone">
        <EmptyState
          icon="lock"
          title="Your role cannot invite"
          message="Ask an Admin to send the invite."
        />
      </Page>
    );
  return invite ? (
    <InviteReady invite={invite} />
  ) : (
    <InviteForm onInvited={setInvite} />
  );
}
