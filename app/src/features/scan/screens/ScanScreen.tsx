import type { ReactElement } from 'react';

import { Page } from '@app/components';

export function ScanScreen(): ReactElement {
  return <Page root title="Scan" />;
}
