import {
  covers,
  isAdmin,
  type Permission,
  type Role,
} from '@gear-tracker/domain';

import { selectActor, sortedBy, useSelect } from '@app/store';

export const permissionWords: Record<
  Permission,
  { title: string; subtitle: string }
> = {
  'gear.view': {
    title: 'Use gear',
    subtitle: 'See, take and return it',
  },
  'gear.edit': {
    title: 'Edit gear',
    subtitle: 'Items, kits and repairs',
  },
  'checkout.any': {
    title: 'Any checkout',
    subtitle: 'Out and in for other people',
  },
  'event.edit': {
    title: 'Plan events',
    subtitle: 'Reservations, crew and tasks',
  },
  'rental.manage': {
    title: 'Rent out',
    subtitle: 'Clients, orders and invoices',
  },
  'members.manage': {
    title: 'Run the team',
    subtitle: 'Invites, roles and scopes',
  },
  'integrations.manage': {
    title: 'Link tools',
    subtitle: 'Asana and Basecamp',
  },
};

export function describeRole(role: Role): string {
  if (isAdmin(role)) return 'Everything';
  const rights = role.permissions
    .map(name => permissionWords[name].title)
    .join(' · ');
  return `${rights || 'No permissions'}${role.limitedToScope ? ', within a scope' : ''}`;
}

export function useRoles(): Role[] {
  const roles = useSelect(state => state.records.roles);
  return sortedBy(roles.values(), role => role.name);
}

export function useGivableRoles(): Role[] {
  const actor = useSelect(selectActor);
  return useRoles().filter(role => covers(actor, role));
}
