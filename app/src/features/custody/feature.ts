import type { Feature } from '@app/navigation/routes';

import { ExtendScreen } from './screens/ExtendScreen';
import { FindingsScreen } from './screens/FindingsScreen';
import { HandOverScreen } from './screens/HandOverScreen';

export const custody: Feature = {
  screens: [
    {
      name: 'Findings',
      path: 'condition/:id/:purpose',
      component: FindingsScreen,
      modal: true,
    },
    { name: 'Extend', path: 'extend', component: ExtendScreen, modal: true },
    { name: 'HandOver', path: 'hand-over', component: HandOverScreen },
  ],
  menu: [],
};
