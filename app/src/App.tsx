import type { ReactElement } from 'react';

import { KitProvider, Page } from '@app/components';

export default function App(): ReactElement {
  return (
    <KitProvider>
      <Page root title="Production Gear Tracker" />
    </KitProvider>
  );
}
