import { createIndex, createTable, type Schemaless } from './builder';

export async function up(db: Schemaless): Promise<void> {
  await createTable(
    db,
    'mail',
    {
      id: 'text',
      sealedMessage: 'text',
      attempts: 'integer',
      sendAt: 'bigint',
      createdAt: 'bigint',
      topic: 'text?',
    },
    { key: ['id'] },
  );
  await createIndex(db, 'mail', ['sendAt']);
  await createIndex(db, 'mail', ['topic'], { where: ['topic', 'is not'] });

  await createTable(
    db,
    'reminderChecks',
    { workspaceId: 'text', revision: 'bigint', wakeAt: 'bigint' },
    { key: ['workspaceId'] },
  );
  await createTable(
    db,
    'reminded',
    { workspaceId: 'text', memberId: 'text', told: 'text' },
    { key: ['workspaceId', 'memberId'] },
  );

  // With these the reminder job reads only what is near its deadline.
  await createIndex(db, 'checkouts', ['workspaceId', 'dueAt'], {
    where: ['returnedAt', 'is'],
  });
  await createIndex(db, 'events', ['workspaceId', 'loadOutAt']);
  await createIndex(db, 'items', ['workspaceId', 'rentalReturnDate'], {
    where: ['rentalReturnDate', 'is not'],
  });
}
