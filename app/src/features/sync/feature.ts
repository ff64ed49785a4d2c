import type { Feature } from '@app/navigation/routes';

import { SyncScreen } from './screens/SyncScreen';

export const sync: Feature = {
  screens: [{ name: 'Sync', path: 'sync', component: SyncScreen }],
  menu: [
    {
      label: 'Sync',
      icon: 'sync',
      hue: 'green',
      group: 'Workspace',
      route: 'Sync',
    },
  ],
};
