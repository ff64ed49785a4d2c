import type { Feature } from '@app/navigation/routes';

import { LabelsScreen } from './screens/LabelsScreen';

export const labels: Feature = {
  screens: [{ name: 'Labels', path: 'labels', component: LabelsScreen }],
  menu: [
    {
      label: 'Labels',
      icon: 'printer',
      hue: 'gray',
      group: 'Production',
      route: 'Labels',
      permission: 'gear.view',
    },
  ],
};
