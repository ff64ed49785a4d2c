import type { Feature } from '@app/navigation/routes';

import { CategoriesScreen, LocationsScreen } from './screens/GroupingsScreen';
import { RepairHistoryScreen } from './screens/RepairHistoryScreen';
import { RepairsScreen } from './screens/RepairsScreen';

export const library: Feature = {
  screens: [
    { name: 'Repairs', path: 'repairs', component: RepairsScreen },
    {
      name: 'RepairHistory',
      path: 'gear/:id/repairs',
      component: RepairHistoryScreen,
    },
    { name: 'Categories', path: 'categories', component: CategoriesScreen },
    { name: 'Locations', path: 'locations', component: LocationsScreen },
  ],
  menu: [
    {
      label: 'Repairs',
      icon: 'wrench',
      hue: 'red',
      group: 'Production',
      route: 'Repairs',
      permission: 'gear.view',
    },
    {
      label: 'Categories',
      icon: 'shape',
      hue: 'purple',
      group: 'Workspace',
      route: 'Categories',
      permission: 'gear.edit',
    },
    {
      label: 'Locations',
      icon: 'map-marker',
      hue: 'green',
      group: 'Workspace',
      route: 'Locations',
      permission: 'gear.edit',
    },
  ],
};
