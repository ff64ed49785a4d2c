import {
  createIndex,
  createSyncedTable,
  createTable,
  type Schemaless,
} from './builder';

export async function up(db: Schemaless): Promise<void> {
  await createTable(
    db,
    'users',
    {
      id: 'text',
      email: 'text',
      displayName: 'text',
      passwordHash: 'text?',
      emailConfirmedAt: 'bigint?',
      createdAt: 'bigint',
    },
    { key: ['id'] },
  );
  await createIndex(db, 'users', ['email'], { unique: true });

  await createTable(
    db,
    'sessions',
    {
      id: 'text',
      userId: 'text',
      createdAt: 'bigint',
      mayResetUntil: 'bigint?',
    },
    { key: ['id'], parent: { column: 'userId', table: 'users' } },
  );
  await createIndex(db, 'sessions', ['userId']);

  await createTable(
    db,
    'refreshTokens',
    {
      hash: 'text',
      sessionId: 'text',
      generation: 'integer',
      expiresAt: 'bigint',
    },
    { key: ['hash'], parent: { column: 'sessionId', table: 'sessions' } },
  );
  await createIndex(db, 'refreshTokens', ['sessionId']);

  await createTable(
    db,
    'signInLinks',
    { hash: 'text', email: 'text', expiresAt: 'bigint' },
    { key: ['hash'] },
  );

  await createTable(
    db,
    'workspaces',
    {
      id: 'text',
      rev: 'bigint',
      revision: 'bigint',
      epoch: 'text',
      name: 'text',
      ownerId: 'text',
      plan: 'text',
      timeZone: 'text',
      currency: 'text',
      nextTagNumber: 'integer',
      createdAt: 'bigint',
    },
    { key: ['id'] },
  );

  await createSyncedTable(db, 'roles', {
    name: 'text',
    builtin: 'integer',
    permissions: 'text',
    limitedToScope: 'integer',
  });

  await createSyncedTable(db, 'members', {
    userId: 'text?',
    email: 'text',
    displayName: 'text',
    roleId: 'text',
    scopeEventIds: 'text',
    scopeItemIds: 'text',
    status: 'text',
    mutedReminders: 'text',
    inviteHash: 'text?',
    inviteExpiresAt: 'bigint?',
    invitedById: 'text?',
  });
  await createIndex(db, 'members', ['userId', 'workspaceId'], { unique: true });
  await createIndex(db, 'members', ['inviteHash'], {
    where: ['inviteHash', 'is not'],
  });
}
