import type {
  Actor,
  HistoryAction,
  HistoryDetails,
} from '@gear-tracker/domain';

import type { Db, Row } from '@server/db';
import type { Settings } from '@server/settings';

import type { Nudges } from './nudges';
import type { Turns } from './turns';
import type { Vault } from './vault';

export interface Services {
  db: Db;
  settings: Settings;
  vault: Vault;
  nudges: Nudges;
  turns: Turns;
  now(): number;
  /** The base of every link in mail. It never comes from a request. */
  publicUrl(): string;
}

/** All that a member who is limited to a scope may see. */
export interface Scope {
  itemIds: ReadonlySet<string>;
  eventIds: ReadonlySet<string>;
}

export interface ReadContext {
  /** In a write this is its transaction. Using `services.db` there would hang SQLite. */
  db: Db;
  services: Omit<Services, 'db'>;
  now: number;
  workspaceId: string;
  workspace: Pick<
    Row<'workspaces'>,
    'name' | 'plan' | 'currency' | 'timeZone' | 'revision' | 'epoch'
  >;
  actor: Actor & { userId: string; displayName: string };
  /** Null for a member who sees the whole workspace. */
  scope: Scope | null;
}

export interface HistoryDraft {
  action: HistoryAction;
  itemIds: readonly string[];
  checkout?: Pick<Row<'checkouts'>, 'id' | 'holderMemberId'>;
  previousCheckout?: Pick<Row<'checkouts'>, 'id' | 'holderMemberId'>;
  details?: HistoryDetails;
  at?: number;
  lat?: number | null;
  lng?: number | null;
}

export interface WriteContext extends ReadContext {
  /** Stamp every changed row with this. */
  rev: number;
  /** Appended to the history with the write. */
  history: HistoryDraft[];
  /** Kept with the idempotency key, for `POST /undo`. */
  undo?: unknown;
  /** Set when someone may have lost access, so that live connections are checked again. */
  accessChanged?: boolean;
}

export const seesItem = (
  { scope }: Pick<ReadContext, 'scope'>,
  itemId: string,
): boolean => !scope || scope.itemIds.has(itemId);

export const seesEvent = (
  { scope }: Pick<ReadContext, 'scope'>,
  eventId: string,
): boolean => !scope || scope.eventIds.has(eventId);
