import { type ReactElement, useEffect, useState } from 'react';

import type { Membership } from '@gear-tracker/domain';

import { FirstSync } from '@app/features/sync/components/FirstSync';
import { StorageFailure } from '@app/features/sync/components/StorageFailure';
import {
  type Replica,
  ReplicaProvider,
  selectWorkspace,
  useAccount,
  useSelect,
} from '@app/store';

import { Navigator } from './Navigator';

function OnceDownloaded({ name }: { name: string }): ReactElement {
  return useSelect(state => !!selectWorkspace(state)) ? (
    <Navigator />
  ) : (
    <FirstSync name={name} />
  );
}

/** Opens this device's copy of a workspace, and keeps it in sync while it is shown. */
export function Workspace({
  membership: { workspaceId, memberId, workspaceName },
}: {
  membership: Membership;
}): ReactElement | null {
  const account = useAccount();
  const [opened, setOpened] = useState<
    { replica: Replica } | { error: Error }
  >();

  useEffect(() => {
    const opening = account
      .openWorkspace({ workspaceId, memberId })
      .then(replica => {
        replica.goLive();
        setOpened({ replica });
        return replica;
      });
    opening.catch((error: Error) => setOpened({ error }));
    return () => void opening.then(replica => replica.close()).catch(() => {});
  }, [account, workspaceId, memberId]);

  if (!opened) return null;
  if ('error' in opened) return <StorageFailure error={opened.error} />;
  return (
    <ReplicaProvider replica={opened.replica}>
      <OnceDownloaded name={workspaceName} />
    </ReplicaProvider>
  );
}
