import type { ReactElement } from 'react';

import type { Membership } from '@gear-tracker/domain';

import { Button } from '@app/components';
import { useAccount } from '@app/store';

import { EntrancePage } from '../components/EntrancePage';

/** Tells someone who lost a workspace why another one is about to open. */
export function NoticeScreen({
  membership,
}: {
  membership: Membership;
}): ReactElement {
  const account = useAccount();
  return (
    <EntrancePage
      title="Your access changed"
      lead={`You are still a member of ${membership.workspaceName}.`}
    >
      <Button
        large
        label="Continue"
        onPress={() => void account.change({ notice: null })}
      />
    </EntrancePage>
  );
}
