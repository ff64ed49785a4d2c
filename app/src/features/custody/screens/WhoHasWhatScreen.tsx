import type { ReactElement } from 'react';

import { Page } from '@app/components';

export function WhoHasWhatScreen(): ReactElement {
  return <Page root title="WhoHasWhat" />;
}
