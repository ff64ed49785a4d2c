import { createIndex, createSyncedTable, type Schemaless } from './builder';

export async function up(db: Schemaless): Promise<void> {
  await createSyncedTable(db, 'shares', {
    fromWorkspaceId: 'text',
    toWorkspaceId: 'text?',
    partnerName: 'text?',
    itemIds: 'text',
    status: 'text',
    codeHash: 'text?',
    codeExpiresAt: 'bigint?',
  });
  await createIndex(db, 'shares', ['codeHash'], {
    where: ['codeHash', 'is not'],
  });

  await createSyncedTable(db, 'borrowRequests', {
    shareId: 'text',
    fromWorkspaceId: 'text',
    toWorkspaceId: 'text',
    partnerName: 'text',
    itemIds: 'text',
    itemNames: 'text',
    lentItemIds: 'text',
    checkoutId: 'text?',
    start: 'bigint',
    end: 'bigint',
    status: 'text',
  });
}
