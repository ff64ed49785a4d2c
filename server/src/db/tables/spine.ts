import type {
  HistoryAction,
  HistoryDetails,
  RecordKind,
} from '@gear-tracker/domain';

import type { Json, Synced } from './columns';

export interface SpineTables {
  /** The first answer to each idempotency key. */
  requests: {
    workspaceId: string;
    memberId: string;
    key: string;
    route: string;
    rev: number;
    status: number;
    reply: string;
    /** What reversing the action takes, if it can be reversed. */
    undo: string | null;
  };
  tombstones: Synced & { kind: RecordKind };
  history: {
    workspaceId: string;
    rev: number;
    seq: number;
    action: HistoryAction;
    /** Null when another workspace acted. */
    actorId: string | null;
    holderMemberId: string | null;
    previousMemberId: string | null;
    checkoutId: string | null;
    previousCheckoutId: string | null;
    itemIds: Json<string[]>;
    /** The request, for a change that concerns no item. */
    subject: string | null;
    details: Json<HistoryDetails>;
    at: number;
    recordedAt: number;
    lat: number | null;
    lng: number | null;
  };
  /** Finds an item's rows in `history`. */
  itemHistory: {
    workspaceId: string;
    itemId: string;
    rev: number;
    seq: number;
    /** Set where a loan began, so that a late checkout finds newer loans without a join. */
    wentOutAt: number | null;
  };
}
