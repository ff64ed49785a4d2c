import type { Feature } from '@app/navigation/routes';

import { ImportScreen } from './screens/ImportScreen';

export const importing: Feature = {
  screens: [{ name: 'Import', path: 'import', component: ImportScreen }],
  menu: [
    {
      label: 'Import and export',
      icon: 'file-delimited',
      hue: 'green',
      group: 'Workspace',
      route: 'Import',
      permission: 'gear.view',
    },
  ],
};
