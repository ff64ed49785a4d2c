import { PasswordScreen } from '@app/features/account/screens/PasswordScreen';
import type { Feature } from '@app/navigation/routes';

import { InviteScreen } from './screens/InviteScreen';
import { MemberAccessScreen } from './screens/MemberAccessScreen';
import { MemberScreen } from './screens/MemberScreen';
import { MembersScreen } from './screens/MembersScreen';
import { RoleFormScreen } from './screens/RoleFormScreen';
import { RolesScreen } from './screens/RolesScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { WorkspaceFormScreen } from './screens/WorkspaceFormScreen';

export const team: Feature = {
  screens: [
    { name: 'Members', path: 'members', component: MembersScreen },
    { name: 'Invite', path: 'invite', component: InviteScreen, modal: true },
    { name: 'Member', path: 'members/:id', component: MemberScreen },
    {
      name: 'MemberAccess',
      path: 'members/:id/access',
      component: MemberAccessScreen,
      modal: true,
    },
    { name: 'Roles', path: 'roles', component: RolesScreen },
    { name: 'RoleForm', path: 'role', component: RoleFormScreen, modal: true },
    { name: 'Settings', path: 'settings', component: SettingsScreen },
    {
      name: 'WorkspaceForm',
      path: 'settings/workspace',
      component: WorkspaceFormScreen,
      modal: true,
    },
    {
      name: 'Password',
      path: 'settings/password',
      component: PasswordScreen,
      modal: true,
    },
  ],
  menu: [
    {
      label: 'Members',
      icon: 'account-group',
      hue: 'blue',
      group: 'Workspace',
      route: 'Members',
    },
    {
      label: 'Settings',
      icon: 'cog',
      hue: 'gray',
      group: 'Workspace',
      route: 'Settings',
    },
  ],
};
