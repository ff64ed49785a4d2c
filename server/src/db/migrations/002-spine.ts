import { createIndex, createTable, type Schemaless } from './builder';

export async function up(db: Schemaless): Promise<void> {
  await createTable(
    db,
    'requests',
    {
      workspaceId: 'text',
      memberId: 'text',
      key: 'text',
      route: 'text',
      rev: 'bigint',
      status: 'integer',
      reply: 'text',
      undo: 'text?',
    },
    { key: ['workspaceId', 'memberId', 'key'] },
  );

  await createTable(
    db,
    'tombstones',
    { workspaceId: 'text', rev: 'bigint', id: 'text', kind: 'text' },
    { key: ['workspaceId', 'rev', 'id'], clustered: true },
  );

  await createTable(
    db,
    'history',
    {
      workspaceId: 'text',
      rev: 'bigint',
      seq: 'integer',
      action: 'text',
      actorId: 'text?',
      holderMemberId: 'text?',
      previousMemberId: 'text?',
      checkoutId: 'text?',
      previousCheckoutId: 'text?',
      itemIds: 'text',
      subject: 'text?',
      details: 'text',
      at: 'bigint',
      recordedAt: 'bigint',
      lat: 'double precision?',
      lng: 'double precision?',
    },
    { key: ['workspaceId', 'rev', 'seq'] },
  );
  for (const person of ['actorId', 'holderMemberId', 'previousMemberId']) {
    await createIndex(db, 'history', ['workspaceId', person, 'rev', 'seq'], {
      where: [person, 'is not'],
    });
  }

  await createTable(
    db,
    'itemHistory',
    {
      workspaceId: 'text',
      itemId: 'text',
      rev: 'bigint',
      seq: 'integer',
      wentOutAt: 'bigint?',
    },
    { key: ['workspaceId', 'itemId', 'rev', 'seq'], clustered: true },
  );
}
