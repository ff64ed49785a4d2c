import type { ReactElement } from 'react';

import { EmptyState, Frame } from '@app/components';

export function StorageFailure({ error }: { error: Error }): ReactElement {
  return (
    <Frame>
      <EmptyState
        icon="alert-circle"
        title="This device's storage cannot be opened"
        message={`Gear Tracker keeps your work there. Free some space or allow site data, then open it again. (${error.message})`}
      />
    </Frame>
  );
}
