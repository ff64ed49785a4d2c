import { type ReactElement, useState } from 'react';

import type { Invite } from '@gear-tracker/domain';

import { useCan } from '@app/store';

import { InviteForm } from '../components/InviteForm';
import { InviteReady } from '../components/InviteReady';
import { LockedPage } from '../components/LockedPage';

export function InviteScreen(): ReactElement {
  const [invite, setInvite] = useState<Invite>();
  if (!useCan('members.manage')) return <LockedPage title="Invite someone" />;
  return invite ? (
    <InviteReady invite={invite} />
  ) : (
    <InviteForm onInvited={setInvite} />
  );
}
