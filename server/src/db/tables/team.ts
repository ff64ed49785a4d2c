import type {
  Member,
  Permission,
  Plan,
  ReminderKind,
} from '@gear-tracker/domain';

import type { Flag, Json, Synced } from './columns';

export interface TeamTables {
  users: {
    id: string;
    email: string;
    displayName: string;
    passwordHash: string | null;
    emailConfirmedAt: number | null;
    createdAt: number;
  };
  sessions: {
    id: string;
    userId: string;
    createdAt: number;
    /** A session begun with a link may set a password without the old one, until then. */
    mayResetUntil: number | null;
  };
  signInLinks: { hash: string; email: string; expiresAt: number };
  refreshTokens: {
    hash: string;
    sessionId: string;
    generation: number;
    expiresAt: number;
  };
  workspaces: {
    id: string;
    rev: number;
    /** Counts every write to the workspace. Raising it takes the workspace's lock. */
    revision: number;
    /** Changes with a restore, which makes every device start afresh. */
    epoch: string;
    name: string;
    ownerId: string;
    plan: Plan;
    timeZone: string;
    currency: string;
    nextTagNumber: number;
    createdAt: number;
  };
  roles: Synced & {
    name: string;
    builtin: Flag;
    permissions: Json<Permission[]>;
    limitedToScope: Flag;
  };
  members: Synced & {
    userId: string | null;
    email: string;
    displayName: string;
    roleId: string;
    scopeEventIds: Json<string[]>;
    scopeItemIds: Json<string[]>;
    status: Member['status'];
    mutedReminders: Json<ReminderKind[]>;
    inviteHash: string | null;
    inviteExpiresAt: number | null;
    /** The member who was shown the invite's link. */
    invitedById?: string | null;
  };
}
