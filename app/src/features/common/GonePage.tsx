import type { ReactElement } from 'react';

import { EmptyState, Page } from '@app/components';
import { useGo } from '@app/navigation/routes';

import { capitalized } from './time';

/** Where a link, or a screen left open, names a record that this device does not have. */
export function GonePage({ noun }: { noun: string }): ReactElement {
  const go = useGo();
  return (
    <Page title={capitalized(noun)}>
      <EmptyState
        icon="help-circle"
        title={`This ${noun} is not here`}
        message="It was deleted, is not shared with you, or has not reached this device yet."
        actions={[{ label: 'Go back', onPress: go.goBack }]}
      />
    </Page>
  );
}
