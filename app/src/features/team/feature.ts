import type { Feature } from '@app/navigation/routes';

import { InviteScreen } from './screens/InviteScreen';
import { MembersScreen } from './screens/MembersScreen';

export const team: Feature = {
  screens: [
    { name: 'Members', path: 'members', component: MembersScreen },
    { name: 'Invite', path: 'invite', component: InviteScreen, modal: true },
  ],
  menu: [
    {
      label: 'Members',
      icon: 'account-group',
      hue: 'blue',
      group: 'Workspace',
      route: 'Members',
    },
  ],
};
