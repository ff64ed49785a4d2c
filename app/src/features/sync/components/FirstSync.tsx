import type { ReactElement } from 'react';

import {
  EmptyState,
  Frame,
  ProgressBar,
  Spinner,
  Stack,
} from '@app/components';
import { useAccount, useReplica, useSelect } from '@app/store';

/** Shown until this device has its first copy of the workspace. */
export function FirstSync({ name }: { name: string }): ReactElement {
  const account = useAccount();
  const { sync } = useReplica();
  const { problem, progress } = useSelect(state => state.sync);
  const label = `Downloading ${name}`;
  return (
    <Frame>
      <Stack padded grow center>
        {problem ? (
          <EmptyState
            icon="cloud-off-outline"
            title={`${name} is not on this device yet`}
            message={`It needs a connection once, and then works without one. ${problem}`}
            actions={[
              { label: 'Try again', onPress: sync },
              { label: 'Sign out', onPress: () => account.signOut() },
            ]}
          />
        ) : (
          <Spinner label={label} />
        )}
      </Stack>
      {progress !== null && (
        <Stack padded>
          <ProgressBar label={label} value={progress} />
        </Stack>
      )}
    </Frame>
  );
}
