import type { Feature } from '@app/navigation/routes';

import { BorrowFormScreen } from './screens/BorrowFormScreen';
import { BorrowRequestScreen } from './screens/BorrowRequestScreen';
import { CollaboratorScreen } from './screens/CollaboratorScreen';
import { CollaboratorsScreen } from './screens/CollaboratorsScreen';
import { ShareCodeScreen } from './screens/ShareCodeScreen';

export const sharing: Feature = {
  screens: [
    {
      name: 'Collaborators',
      path: 'collaborators',
      component: CollaboratorsScreen,
    },
    {
      name: 'Collaborator',
      path: 'collaborators/:id',
      component: CollaboratorScreen,
    },
    {
      name: 'ShareCode',
      path: 'link-workspace',
      component: ShareCodeScreen,
      modal: true,
    },
    {
      name: 'BorrowForm',
      path: 'borrow/:shareId',
      component: BorrowFormScreen,
      modal: true,
    },
    {
      name: 'BorrowRequest',
      path: 'borrow-requests/:id',
      component: BorrowRequestScreen,
    },
  ],
  menu: [
    {
      label: 'Collaborators',
      icon: 'handshake',
      hue: 'blue',
      group: 'Business',
      route: 'Collaborators',
      permission: 'gear.edit',
    },
  ],
};
