import {
  type BorrowRequest,
  type Share,
  toIso,
  toIsoOrNull,
} from '@gear-tracker/domain';

import { fromJson, type Row } from '@server/db';
import { type Collection, nothing } from '@server/spine/collection';

export const presentShare = (row: Row<'shares'>): Share => ({
  id: row.id,
  workspaceId: row.workspaceId,
  fromWorkspaceId: row.fromWorkspaceId,
  toWorkspaceId: row.toWorkspaceId,
  partnerName: row.partnerName,
  itemIds: fromJson(row.itemIds),
  status: row.status,
  codeExpiresAt: toIsoOrNull(row.codeExpiresAt),
});

export const presentRequest = (row: Row<'borrowRequests'>): BorrowRequest => ({
  id: row.id,
  workspaceId: row.workspaceId,
  shareId: row.shareId,
  fromWorkspaceId: row.fromWorkspaceId,
  toWorkspaceId: row.toWorkspaceId,
  partnerName: row.partnerName,
  itemIds: fromJson(row.itemIds),
  itemNames: fromJson(row.itemNames),
  lentItemIds: fromJson(row.lentItemIds),
  start: toIso(row.start),
  end: toIso(row.end),
  status: row.status,
});

export const shares: Collection<'shares'> = {
  kind: 'shares',
  noun: 'share',
  permission: 'gear.edit',
  inScope: () => nothing,
  isClosed: row => row.status === 'ended',
  present: (_context, rows) => rows.map(presentShare),
};

export const borrowRequests: Collection<'borrowRequests'> = {
  kind: 'borrowRequests',
  noun: 'borrow request',
  permission: 'gear.edit',
  inScope: () => nothing,
  present: (_context, rows) => rows.map(presentRequest),
};

export const sharingCollections = { shares, borrowRequests };
