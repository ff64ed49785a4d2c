import type { ReactElement } from 'react';

import { Page } from '@app/components';

export function HomeScreen(): ReactElement {
  return <Page root title="Home" />;
}
