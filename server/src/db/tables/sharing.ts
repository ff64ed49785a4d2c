import type { BorrowRequest, Share } from '@gear-tracker/domain';

import type { Json, Synced } from './columns';

/** Both workspaces keep a row under the same id, so each syncs and deletes only its own. */
export interface SharingTables {
  shares: Synced & {
    fromWorkspaceId: string;
    toWorkspaceId: string | null;
    partnerName: string | null;
    itemIds: Json<string[]>;
    status: Share['status'];
    codeHash: string | null;
    codeExpiresAt: number | null;
  };
  borrowRequests: Synced & {
    shareId: string;
    fromWorkspaceId: string;
    toWorkspaceId: string;
    partnerName: string;
    itemIds: Json<string[]>;
    itemNames: Json<string[]>;
    lentItemIds: Json<string[]>;
    /** The lender's checkout, once the gear is handed over. */
    checkoutId: string | null;
    start: number;
    end: number;
    status: BorrowRequest['status'];
  };
}
