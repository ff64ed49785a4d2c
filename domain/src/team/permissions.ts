import { refuse } from '../basics';

export const permissions = [
  'gear.view',
  'gear.edit',
  'checkout.any',
  'event.edit',
  'rental.manage',
  'members.manage',
  'integrations.manage',
] as const;
export type Permission = (typeof permissions)[number];

/** What a role gives. */
export interface Grant {
  permissions: readonly Permission[];
  limitedToScope: boolean;
}

/** The member who is acting. */
export interface Actor extends Grant {
  memberId: string;
}

export const builtinRoles: readonly (Grant & { name: string })[] = [
  { name: 'Admin', permissions, limitedToScope: false },
  {
    name: 'Gear manager',
    permissions: ['gear.view', 'gear.edit', 'checkout.any'],
    limitedToScope: false,
  },
  {
    name: 'Producer',
    permissions: ['gear.view', 'event.edit'],
    limitedToScope: false,
  },
  { name: 'Crew', permissions: ['gear.view'], limitedToScope: false },
  { name: 'Freelancer', permissions: ['gear.view'], limitedToScope: true },
];

export const can = (grant: Grant, permission: Permission): boolean =>
  grant.permissions.includes(permission);

export const isAdmin = (grant: Grant): boolean =>
  !grant.limitedToScope &&
  permissions.every(permission => can(grant, permission));

/** Nobody gives more than they have, or changes someone who has more. */
export const covers = (own: Grant, other: Grant): boolean =>
  other.permissions.every(permission => can(own, permission)) &&
  (!own.limitedToScope || other.limitedToScope);

export function requireAdmin(grant: Grant): void {
  if (!isAdmin(grant)) throw refuse.forbidden('Only an Admin can do this.');
}

export function requireMayGive(own: Grant, role: Grant): void {
  if (!covers(own, role))
    throw refuse.forbidden('You cannot give more than your own role has.');
}

/** A role reaches people outside any one scope, so shaping roles takes a view of the whole team. */
export const mayShapeRoles = (grant: Grant): boolean =>
  can(grant, 'members.manage') && !grant.limitedToScope;

/** `active` is what each member who has joined would have after the change. */
export function requireAnAdmin(active: readonly Grant[]): void {
  if (!active.some(isAdmin))
    throw refuse.conflict(
      'last_admin',
      'A workspace needs an Admin. Make another member an Admin first.',
    );
}
