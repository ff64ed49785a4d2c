import type { ReactElement } from 'react';

import { EmptyState, Page } from '@app/components';

/** Where a link leads to a screen that this member's role may not use. */
export function LockedPage({ title }: { title: string }): ReactElement {
  return (
    <Page title={title}>
      <EmptyState
        icon="lock"
        title="Your role cannot do this"
        message="Ask an Admin."
      />
    </Page>
  );
}
