import { ItemHistoryScreen } from '@app/features/history/screens/ItemHistoryScreen';
import { MemberHistoryScreen } from '@app/features/history/screens/MemberHistoryScreen';
import { KitFormScreen } from '@app/features/kits/screens/KitFormScreen';
import { KitScreen } from '@app/features/kits/screens/KitScreen';
import { KitsScreen } from '@app/features/kits/screens/KitsScreen';
import type { Feature } from '@app/navigation/routes';

import { ItemDetailScreen } from './screens/ItemDetailScreen';
import { ItemFormScreen } from './screens/ItemFormScreen';

export const gear: Feature = {
  screens: [
    { name: 'Item', path: 'gear/:id', component: ItemDetailScreen },
    {
      name: 'ItemForm',
      path: 'gear/edit',
      component: ItemFormScreen,
      modal: true,
    },
    {
      name: 'ItemHistory',
      path: 'gear/:id/history',
      component: ItemHistoryScreen,
    },
    {
      name: 'MemberHistory',
      path: 'members/:id/history',
      component: MemberHistoryScreen,
    },
    { name: 'Kits', path: 'kits', component: KitsScreen },
    { name: 'Kit', path: 'kits/:id', component: KitScreen },
    {
      name: 'KitForm',
      path: 'kits/edit',
      component: KitFormScreen,
      modal: true,
    },
  ],
  menu: [
    {
      label: 'Kits',
      icon: 'briefcase',
      hue: 'orange',
      group: 'Production',
      route: 'Kits',
      permission: 'gear.view',
    },
  ],
};
