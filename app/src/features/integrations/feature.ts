import type { Feature } from '@app/navigation/routes';

import { IntegrationsScreen } from './IntegrationsScreen';

export const integrations: Feature = {
  screens: [
    {
      name: 'Integrations',
      path: 'integrations',
      component: IntegrationsScreen,
    },
  ],
  menu: [
    {
      label: 'Integrations',
      icon: 'puzzle',
      hue: 'purple',
      group: 'Workspace',
      route: 'Integrations',
      permission: 'integrations.manage',
    },
  ],
};
