import {
  createIndex,
  createSyncedTable,
  createTable,
  type Schemaless,
} from './builder';

export async function up(db: Schemaless): Promise<void> {
  for (const grouping of ['locations', 'categories']) {
    await createSyncedTable(db, grouping, { name: 'text', nameKey: 'text' });
    await createIndex(db, grouping, ['workspaceId', 'nameKey'], {
      unique: true,
    });
  }
  await createSyncedTable(db, 'kits', { name: 'text' });

  await createSyncedTable(
    db,
    'items',
    {
      name: 'text',
      brand: 'text?',
      model: 'text?',
      category: 'text?',
      locationId: 'text?',
      serial: 'text?',
      assetTag: 'text',
      tagKey: 'text',
      searchKey: 'text',
      condition: 'text',
      value: 'bigint?',
      currency: 'text',
      photoKeys: 'text',
      ownership: 'text',
      rentalReturnDate: 'text?',
      sourceWorkspaceId: 'text?',
      sourceItemId: 'text?',
      kitId: 'text?',
      catalogRef: 'text?',
      needsRepair: 'integer',
      retired: 'integer',
      createdAt: 'bigint',
    },
    { clustered: true },
  );
  await createIndex(db, 'items', ['workspaceId', 'tagKey'], { unique: true });
  await createIndex(db, 'items', ['workspaceId', 'kitId'], {
    where: ['kitId', 'is not'],
  });

  await createSyncedTable(db, 'checkouts', {
    itemIds: 'text',
    openItemIds: 'text',
    kits: 'text',
    holderMemberId: 'text?',
    clientId: 'text?',
    partnerWorkspaceId: 'text?',
    outsideHolderName: 'text?',
    byMemberId: 'text',
    eventId: 'text?',
    bookingId: 'text?',
    outAt: 'bigint',
    dueAt: 'bigint',
    returnedAt: 'bigint?',
    outLat: 'double precision?',
    outLng: 'double precision?',
    undone: 'integer',
  });
  await createIndex(db, 'checkouts', ['workspaceId', 'rev', 'id'], {
    where: ['returnedAt', 'is'],
  });

  // Without it, a page of open checkouts reads past years of closed ones.
  await createIndex(db, 'checkouts', ['workspaceId', 'id'], {
    where: ['returnedAt', 'is'],
  });

  await createIndex(db, 'checkouts', ['workspaceId', 'holderMemberId'], {
    where: ['returnedAt', 'is'],
  });

  await createTable(
    db,
    'holdings',
    { workspaceId: 'text', itemId: 'text', checkoutId: 'text' },
    { key: ['workspaceId', 'itemId'], clustered: true },
  );
}
